import { AbortError, onAbort } from '../../../src/utils/async';

/** Lets one caller stop waiting for work that other callers share, without cancelling the work. */
export function rejectOnAbort<T>(promise: Promise<T>, signal: AbortSignal | undefined): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onAbort(signal, () => reject(new AbortError()));
    promise.then(resolve, reject).finally(unsubscribe);
  });
}
