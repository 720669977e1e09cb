import type { Clock } from '../ports/device';
import { yieldToEventLoop } from './async';

const SLICE_MS = 15;
const ITEMS_PER_CLOCK_READ = 50;
const MAPPED_ITEMS_PER_CLOCK_READ = 500;

interface TimeSlice {
  startTime: number;
}

/** Loops that run in one task of the event loop share its slice, or their slices would add up. */
const currentSlices = new WeakMap<Clock, TimeSlice>();

function startSlice(clock: Clock): TimeSlice {
  const slice = { startTime: clock.getMonotonicTime() };
  currentSlices.set(clock, slice);
  setTimeout(() => {
    if (currentSlices.get(clock) === slice) currentSlices.delete(clock);
  });
  return slice;
}

/** Await it in a long loop: it yields only when the current task has used up its time slice. */
export async function yieldIfDue(clock: Clock): Promise<void> {
  const { startTime } = currentSlices.get(clock) ?? startSlice(clock);
  if (clock.getMonotonicTime() - startTime < SLICE_MS) return;
  await yieldToEventLoop();
  startSlice(clock);
}

/** A synchronous loop over any number of items that yields whenever its time slice is used up. */
export async function forEachInSlices<T>(
  clock: Clock,
  items: readonly T[],
  processItem: (item: T) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_READ) {
    await yieldIfDue(clock);
    items.slice(start, start + ITEMS_PER_CLOCK_READ).forEach((item) => processItem(item));
  }
}

/** For a cheap `mapItem`. */
export async function mapInSlices<T, Result>(
  clock: Clock,
  items: readonly T[],
  mapItem: (item: T, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    if (index % MAPPED_ITEMS_PER_CLOCK_READ === 0) await yieldIfDue(clock);
    results[index] = mapItem(items[index] as T, index);
  }
  return results;
}
