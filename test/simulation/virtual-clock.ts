import { setImmediate as flushMicrotasks } from 'node:timers/promises';

const START_TIME = Date.UTC(2027, 0, 1);
const MAX_WAIT_MS = 6 * 3_600_000;

/** Replaces the global timers and `Date.now`. Timers fire in a deterministic order. */
export class VirtualClock {
  private now = START_TIME;
  private nextId = 1;
  private readonly timers = new Map<
    number,
    { time: number; callback: () => void; intervalMs?: number }
  >();

  /** Returns the function that restores the real ones. */
  install() {
    const realTimers = { setTimeout, setInterval, clearTimeout, clearInterval };
    const realNow = Date.now;
    const clearTimer = (id) => this.timers.delete(id);
    Date.now = () => this.now;
    Object.assign(globalThis, {
      setTimeout: (callback, delayMs) => this.addTimer(callback, delayMs),
      setInterval: (callback, delayMs) => this.addTimer(callback, delayMs, delayMs),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
    });
    return () => {
      Date.now = realNow;
      Object.assign(globalThis, realTimers);
    };
  }

  /** Fires timers until `task` settles. */
  async runUntilSettled(task: Promise<void>) {
    let isSettled = false;
    let waitedMs = 0;
    void Promise.allSettled([task]).then(() => (isSettled = true));
    for (await flushMicrotasks(); !isSettled; await flushMicrotasks()) {
      if (this.timers.size === 0 || waitedMs > MAX_WAIT_MS)
        throw new Error('The task never settled');
      waitedMs += this.fireNextTimer();
    }
    return task;
  }

  private addTimer(callback, delayMs = 0, intervalMs?) {
    this.timers.set(this.nextId, {
      time: this.now + Math.max(0, Math.round(delayMs)),
      callback,
      intervalMs,
    });
    return this.nextId++;
  }

  /** Returns how far the clock advanced. */
  private fireNextTimer() {
    const [id, timer] = [...this.timers].reduce((first, entry) =>
      entry[1].time < first[1].time ? entry : first,
    );
    const elapsedMs = timer.time - this.now;
    this.now = timer.time;
    if (timer.intervalMs) timer.time += timer.intervalMs;
    else this.timers.delete(id);
    timer.callback();
    return elapsedMs;
  }
}
