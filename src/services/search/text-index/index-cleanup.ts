import { millisecondsInMinute } from 'date-fns/constants';
import { createThrottle } from '../../../utils/throttle';
import { ignoreExpectedError } from '../../common/errors';
import type { Core, Service } from '../../core';
import type { TextIndex } from './text-index';

const CLEANUP_DELAY_MS = millisecondsInMinute;

/** Removes a deleted file's words from the stored index, even if Search is never opened again. */
export function createIndexCleanup({ ports, catalog }: Core, textIndex: TextIndex): Service {
  const timer = createThrottle(
    () => void textIndex.deleteStaleSegments().catch(ignoreExpectedError(ports)),
    CLEANUP_DELAY_MS,
  );
  const unsubscribe = catalog.changes.subscribe(timer.schedule);
  return {
    start: timer.schedule,
    stop() {
      unsubscribe();
      timer.cancel();
    },
  };
}
