import { nobleCrypto } from '../../adapters/crypto/noble-crypto';
import type { CryptoPrimitives } from '../../src/ports/crypto';

const WORKER_URL = '/vendor/scrypt-worker.js';

export const browserCrypto: CryptoPrimitives = {
  ...nobleCrypto,

  // On the main thread, @noble's `scheduler.yield` outranks timers and React's renders until it ends.
  deriveKey(...args) {
    const worker = new Worker(WORKER_URL);
    return new Promise<Uint8Array>((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = ({ message }) => reject(new Error(`The scrypt worker failed: ${message}`));
      worker.postMessage(args);
    }).finally(() => worker.terminate());
  },
};
