import { AbortError, onAbort } from '../../../src/utils/async';

/** Stops waiting when `signal` aborts. The work continues, since other callers may share it. */
export function waitUnlessAborted<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onAbort(signal, () => reject(new AbortError()));
    work.then(resolve, reject).finally(unsubscribe);
  });
}

/** Gives `operation` a signal that follows `signal`, and that cancels its requests if it fails. */
export async function withCancellation<T>(
  signal: AbortSignal | undefined,
  operation: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const unsubscribe = onAbort(signal, () => controller.abort());
  try {
    return await operation(controller.signal);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    unsubscribe();
  }
}
