import { millisecondsInHour } from 'date-fns/constants';

/** The CLI's own `setTimeout` ignores its delay, and runs its callbacks in order. */
const queueTask = globalThis.setTimeout;
const getRealTime = Date.now;

/** Intervals would keep a deadlocked program running forever. */
const MAX_SKIPPED_MS = 24 * millisecondsInHour;

interface Timer {
  id: number;
  dueTime: number;
  intervalMs: number | null;
  callback(): void;
}

/** Timers for the Hermes CLI. Whenever none is due, the clock skips ahead to the next one. */
class EventLoop {
  /** The longest that one timer and its microtasks have held the thread. */
  longestTaskMs = 0;

  private readonly timers = new Map<number, Timer>();
  private lastTimerId = 0;
  private skippedMs = 0;
  private taskStartTime = getRealTime();
  private isStopped = false;

  getTime(): number {
    return getRealTime() + this.skippedMs;
  }

  addTimer(callback: () => void, delayMs: number, intervalMs: number | null): number {
    const id = ++this.lastTimerId;
    this.timers.set(id, { id, dueTime: this.getTime() + delayMs, intervalMs, callback });
    return id;
  }

  removeTimer(id: number): void {
    this.timers.delete(id);
  }

  start(): void {
    queueTask(() => this.runNextTimer());
  }

  stop(): void {
    this.isStopped = true;
  }

  private runNextTimer(): void {
    if (this.isStopped) return;
    if (this.timers.size === 0 || this.skippedMs > MAX_SKIPPED_MS) {
      throw new Error(`The main promise is still pending after ${this.skippedMs} ms of idle time`);
    }
    const now = getRealTime();
    this.longestTaskMs = Math.max(this.longestTaskMs, now - this.taskStartTime);
    this.taskStartTime = now;

    const timer = Array.from(this.timers.values()).reduce((earliest, other) =>
      other.dueTime < earliest.dueTime ? other : earliest,
    );
    this.skippedMs += Math.max(0, timer.dueTime - this.getTime());
    if (timer.intervalMs === null) this.timers.delete(timer.id);
    else timer.dueTime = this.getTime() + timer.intervalMs;
    this.start();
    timer.callback();
  }
}

export const eventLoop = new EventLoop();
