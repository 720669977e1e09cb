import { isStorageError, type StorageProvider } from '../../ports/storage';
import { sleep } from '../../utils/async';
import { MAX_INLINE_WAIT_MS } from './retry-policy';

const MAX_RETRY_COUNT = 10;
const DEFAULT_DELAY_MS = 1000;

async function retryWhileThrottled<T>(request: () => Promise<T>): Promise<T> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await request();
    } catch (error) {
      if (!isStorageError(error, 'throttled') || retryCount === MAX_RETRY_COUNT) throw error;
      const delayMs = error.retryAfterMs ?? DEFAULT_DELAY_MS;
      if (delayMs > MAX_INLINE_WAIT_MS) throw error;
      await sleep(delayMs);
    }
  }
}

/**
 * Retries throttled requests during sign-in, where any other failure must show at once. A long
 * Telegram chat list always causes flood waits, and its scan resumes only on the same connection.
 */
export function withThrottleRetry(storage: StorageProvider): StorageProvider {
  return {
    putChunk: (...args) => retryWhileThrottled(() => storage.putChunk(...args)),
    getChunk: (...args) => retryWhileThrottled(() => storage.getChunk(...args)),
    stat: (...args) => retryWhileThrottled(() => storage.stat(...args)),
    delete: (...args) => retryWhileThrottled(() => storage.delete(...args)),
    quota: (...args) => retryWhileThrottled(() => storage.quota(...args)),
    list: (...args) => retryWhileThrottled(() => storage.list(...args)),
  };
}
