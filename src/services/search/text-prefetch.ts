import { CoalescedTask } from '../../utils/coalesced-task';
import { createThrottle } from '../../utils/throttle';
import { ignoreExpectedError } from '../common/errors';
import type { Core, Service } from '../core';
import type { PackStore } from '../packs/pack-store';

const PREFETCH_DELAY_MS = 10_000;

/** Downloads other devices' text packs over Wi-Fi, so that a search works at once and offline. */
export function createTextPrefetch({ ports }: Core, packs: PackStore): Service {
  const controller = new AbortController();
  const task = new CoalescedTask(() => packs.prefetchPacks(controller.signal));
  const timer = createThrottle(
    () => void task.requestRun().catch(ignoreExpectedError(ports)),
    PREFETCH_DELAY_MS,
  );
  const unsubscribe = packs.changes.subscribe(timer.schedule);
  return {
    start() {
      if (packs.listPackIds().length > 0) timer.schedule();
    },
    stop() {
      unsubscribe();
      timer.cancel();
      controller.abort();
    },
  };
}
