/**
 * Adds to hermes-engine-cli 0.12 only what the app has on a phone, so that code that needs any other
 * API fails here as it would there.
 */
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { installAbortReason } from '../../adapters/phone/abort-reason';
import { decodeBinaryString } from './binary-string';
import { eventLoop } from './event-loop';

function defineMethod(target: object, name: string, value: unknown): void {
  Object.defineProperty(target, name, { value, writable: true, configurable: true });
}

function getElementAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

function settleAll(promises: Iterable<unknown>) {
  return Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason: unknown) => ({ status: 'rejected', reason }),
      ),
    ),
  );
}

class TextEncoder {
  encode(text: string): Uint8Array {
    return decodeBinaryString(unescape(encodeURIComponent(text)));
  }
}

// Built into the newer Hermes that React Native ships.
for (const type of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  defineMethod(type.prototype, 'at', getElementAt);
}
defineMethod(Promise, 'allSettled', settleAll);
Object.assign(globalThis, { TextEncoder });

// Installed by React Native. `performance.now` leaves out the idle time that the event loop skips.
Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  console: { assert() {} },
  process: { env: { NODE_ENV: 'production' } },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
  setTimeout: (callback: () => void, delayMs = 0) => eventLoop.addTimer(callback, delayMs, null),
  setInterval: (callback: () => void, delayMs = 0) =>
    eventLoop.addTimer(callback, delayMs, delayMs),
  clearTimeout: (id: number) => eventLoop.removeTimer(id),
  clearInterval: (id: number) => eventLoop.removeTimer(id),
});
Date.now = () => eventLoop.getTime();

// Installed by Expo.
Object.assign(globalThis, { TextDecoder });
Object.assign(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });

// Installed by adapters/phone/polyfills.ts, there from a secure source.
function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}
Object.assign(globalThis, { crypto: { getRandomValues } });
installAbortReason(globalThis);
