import { AbortError } from '../../src/utils/async';

/** Adds `reason` and `throwIfAborted`, which mtcute needs, to React Native's AbortSignal. */
export function installAbortReason(
  globals: Pick<typeof globalThis, 'AbortController' | 'AbortSignal'>,
): void {
  const { abort } = globals.AbortController.prototype;

  globals.AbortController.prototype.abort = function (reason: unknown = new AbortError()) {
    // The reason is set first, because `abort` calls the listeners synchronously.
    if (!this.signal.aborted) {
      Object.defineProperty(this.signal, 'reason', { value: reason, configurable: true });
    }
    abort.call(this, reason);
  };

  Object.assign(globals.AbortSignal.prototype, {
    throwIfAborted(this: AbortSignal) {
      if (this.aborted) throw this.reason;
    },
  });
}
