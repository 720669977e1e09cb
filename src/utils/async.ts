export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

// Thousands of queued parts share one signal, and EventTarget removes a listener in linear time.
const abortListeners = new WeakMap<AbortSignal, Set<() => void>>();

/** Calls `listener` when `signal` aborts, at once if it already has. Returns the unsubscriber. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  if (!signal || signal.aborted) {
    if (signal) listener();
    return () => {};
  }
  const listeners = abortListeners.get(signal) ?? new Set();
  if (!abortListeners.has(signal)) {
    abortListeners.set(signal, listeners);
    signal.addEventListener('abort', () => listeners.forEach((callback) => callback()));
  }
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Runs `task` with its own controller, which also aborts when `parentSignal` does. */
export async function withChildController<T>(
  parentSignal: AbortSignal | undefined,
  task: (controller: AbortController) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const unsubscribe = onAbort(parentSignal, () => controller.abort());
  try {
    return await task(controller);
  } finally {
    unsubscribe();
  }
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => onAbort(signal, resolve));
}

/** Rejects as soon as `signal` aborts. The work behind `promise` continues. */
export function raceWithAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onAbort(signal, () => reject(new AbortError()));
    promise.finally(unsubscribe).then(resolve, reject);
  });
}

export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve();
    }, durationMs);
    const unsubscribe = onAbort(signal, () => {
      clearTimeout(timer);
      reject(new AbortError());
    });
  });
}

/** Resolves to false if `promise` is still pending after `timeoutMs`. Its work continues. */
export function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(() => resolve(true), reject);
  });
}

/** Lets rendering and input run during a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return sleep(0);
}

/**
 * Runs `tasks` concurrently. The first failure aborts the others, and is rethrown only after all
 * have settled, so that no task outlives the call.
 */
export async function runTaskGroup(
  parentSignal: AbortSignal | undefined,
  tasks: ((signal: AbortSignal) => Promise<unknown>)[],
): Promise<void> {
  const errors: unknown[] = [];
  await withChildController(parentSignal, (controller) => {
    const handleError = (error: unknown) => {
      errors.push(error);
      controller.abort();
    };
    return Promise.all(tasks.map((task) => task(controller.signal).catch(handleError)));
  });
  if (errors.length > 0) throw errors[0];
}
