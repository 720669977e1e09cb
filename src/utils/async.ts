export class AbortError extends Error {
  override readonly name = 'AbortError';
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/** Calls `listener` when `signal` aborts, at once if it already has. Returns the unsubscriber. */
export function onAbort(signal: AbortSignal | undefined, listener: () => void): () => void {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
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

/** Lets rendering and input run during a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return sleep(0);
}
