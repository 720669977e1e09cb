import { raceWithAbort, waitWithTimeout } from './async';

const INITIAL_DURATION_MS = 1000;
const MAX_INTERVAL_MS = 1000;
/** Below 1, so that pacing spreads the starts without limiting the speed. */
const PACING_FACTOR = 0.75;

/**
 * Requests that start together on one link also end together, which leaves the link idle until the
 * next ones begin. This spreads their starts over the time that one of them takes.
 */
export class StartPacer {
  private nextTurn: Promise<unknown> = Promise.resolve();
  private lastDurationMs = INITIAL_DURATION_MS;

  /**
   * `concurrency` is the number of such tasks that run at once. The next task starts after this
   * one's share of the time, or when this one ends if that is sooner.
   */
  runTask<T>(
    concurrency: number,
    signal: AbortSignal | undefined,
    task: () => Promise<T>,
  ): Promise<T> {
    const turn = this.nextTurn;
    const result = raceWithAbort(turn, signal).then(() => this.measureTask(task));
    const ended = Promise.allSettled([result]);
    this.nextTurn = turn.then(() => {
      const intervalMs = (PACING_FACTOR * this.lastDurationMs) / concurrency;
      return waitWithTimeout(ended, Math.min(intervalMs, MAX_INTERVAL_MS));
    });
    return result;
  }

  private async measureTask<T>(task: () => Promise<T>): Promise<T> {
    const startTime = performance.now();
    const result = await task();
    this.lastDurationMs = performance.now() - startTime;
    return result;
  }
}
