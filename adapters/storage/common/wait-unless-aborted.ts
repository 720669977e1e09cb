import { AbortError, onAbort } from '../../../src/utils/async';

/** Stops waiting when `signal` aborts, and leaves `sharedWork` running for its other callers. */
export function waitUnlessAborted<T>(sharedWork: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onAbort(signal, () => reject(new AbortError()));
    sharedWork.then(resolve, reject).finally(unsubscribe);
  });
}
