import type { Clock } from '../../ports/device';
import { FINAL_STAMP } from './record';

/** Follows the device clock but never runs behind a stamp that it has seen. Only orders changes. */
export class LogicalClock {
  lastStamp = 0;

  constructor(private readonly clock: Clock) {}

  createStamp(): number {
    this.lastStamp = Math.max(this.lastStamp + 1, Math.floor(this.clock.getTime()));
    return this.lastStamp;
  }

  observeStamp(stamp: number): void {
    if (stamp !== FINAL_STAMP && stamp > this.lastStamp) this.lastStamp = stamp;
  }
}
