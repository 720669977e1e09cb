import { AbortError, onAbort } from '../../../src/utils/async';

/** Stops waiting when `signal` aborts. The work continues, since other callers may share it. */
export function waitUnlessAborted<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = onAbort(signal, () => reject(new AbortError()));
    work.then(resolve, reject).finally(unsubscribe);
  });
}
