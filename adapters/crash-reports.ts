import * as Sentry from '@sentry/react-native';

const ERROR_CLASS_PATTERN = /^([A-Z][A-Za-z]*)?(Error|Exception)$/;

/** A Hermes frame inside the app's own bundle. */
const FRAME_PATTERN =
  /^ {4}at ([\w$.?]+) \((?:address at )?(?:.*\/)?(index\.android\.bundle|main\.jsbundle):(\d+):(\d+)\)$/;

/** Sentry's own parser would also turn lines of a multi-line message into frames. */
function parseFrames({ stack = '', message }: Error): Sentry.StackFrame[] {
  const frames: Sentry.StackFrame[] = [];
  for (const line of stack.replace(message, '').split('\n')) {
    const [, functionName, bundleName, lineNumber, column] = FRAME_PATTERN.exec(line) ?? [];
    if (!functionName) continue;
    // Sentry expects the outermost frame first, and columns from 1 where Hermes counts from 0.
    frames.unshift({
      function: functionName,
      filename: `app:///${bundleName}`,
      lineno: Number(lineNumber),
      colno: Number(column) + 1,
    });
  }
  return frames;
}

/** Builds a new event from an allowlist, so nothing that the SDK attaches can leave the device. */
function createBareEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent | null {
  if (!(error instanceof Error)) return null;
  const errorClass = ERROR_CLASS_PATTERN.test(error.name) ? error.name : 'Error';
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    release: event.release,
    platform: 'javascript',
    exception: { values: [{ type: errorClass, stacktrace: { frames: parseFrames(error) } }] },
  };
}

/** Returns the function that reports a caught error. Without a DSN, Sentry is never started. */
export function startCrashReports(
  dsn: string | undefined,
  release: string,
): (error: unknown) => void {
  if (!dsn) return () => {};
  Sentry.init({
    dsn,
    release,
    // The native SDK bypasses `beforeSend` and queues reports on disk.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [Sentry.reactNativeErrorHandlersIntegration()],
    beforeSend: (event, hint) => createBareEvent(event, hint.originalException),
  });
  return (error) => void Sentry.captureException(error);
}
