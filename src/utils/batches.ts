import { yieldToEventLoop } from './async';

/** Small enough that parsing and rewriting as many index records takes under 50 ms on Hermes. */
const BATCH_SIZE = 100;

/** Processes the first batch synchronously, and yields to the event loop before each later one. */
export async function forEachBatch<T>(
  items: readonly T[],
  processBatch: (batch: T[]) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await yieldToEventLoop();
    processBatch(items.slice(start, start + BATCH_SIZE));
  }
}
