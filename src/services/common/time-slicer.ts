import type { Clock } from '../../ports/device';
import { yieldToEventLoop } from '../../utils/async';

const SLICE_MS = 15;

/** Returns a function to await in a long loop: it yields only when the time slice is used up. */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStart = clock.getMonotonicTime();
  return async function yieldIfDue() {
    if (clock.getMonotonicTime() - sliceStart < SLICE_MS) return;
    await yieldToEventLoop();
    sliceStart = clock.getMonotonicTime();
  };
}
