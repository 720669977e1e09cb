/** Runs a task one call at a time. All requests made during a run share the single next run. */
export class CoalescedTask {
  private lastRun: Promise<void> = Promise.resolve();
  private queuedRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  requestRun(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.waitUntilIdle().then(() => {
        this.queuedRun = null;
        return this.task();
      });
      this.lastRun = this.queuedRun;
    }
    return this.queuedRun;
  }

  /** Resolves when the runs requested so far have ended. Their callers receive any failure. */
  waitUntilIdle(): Promise<void> {
    return this.lastRun.catch(() => undefined);
  }
}
