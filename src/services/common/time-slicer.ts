import type { Clock } from '../../ports/device';
import { yieldToEventLoop } from '../../utils/async';

const SLICE_MS = 15;
const ITEMS_PER_CLOCK_READ = 50;

/** Returns a function to await in a long loop: it yields only when the time slice is used up. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStart = clock.getMonotonicTime();
  return async function yieldIfDue() {
    if (clock.getMonotonicTime() - sliceStart < SLICE_MS) return;
    await yieldToEventLoop();
    sliceStart = clock.getMonotonicTime();
  };
}

/** A synchronous loop over any number of items that yields whenever its time slice is used up. */
export async function forEachInSlices<T>(
  clock: Clock,
  items: readonly T[],
  processItem: (item: T) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(clock);
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_READ) {
    await yieldIfDue();
    items.slice(start, start + ITEMS_PER_CLOCK_READ).forEach((item) => processItem(item));
  }
}
