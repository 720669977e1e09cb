import type { Ports } from '../../ports';
import { onAbort } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { ignoreExpectedError } from '../common/errors';

const MIN_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 12 * 3_600_000;

interface TaskDefinition {
  canRun(): boolean;
  run(signal: AbortSignal): Promise<void>;
}

/**
 * Unattended work that runs one pass at a time, and only while its conditions hold. A pass starts
 * in the foreground or during a scheduled background run, never in a process that is about to be
 * suspended.
 */
export class ConditionalTask {
  private readonly task = new CoalescedTask(() => this.runPass());
  private controller: AbortController | null = null;
  private backgroundSignal: AbortSignal | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly ports: Ports,
    private readonly definition: TaskDefinition,
  ) {}

  /** Resolves after a pass that starts after this call. Never rejects. */
  requestRun(): Promise<void> {
    return this.task.requestRun();
  }

  async runInBackground(signal: AbortSignal): Promise<void> {
    this.backgroundSignal = signal;
    const unsubscribe = onAbort(signal, () => {
      if (!this.ports.device.getState().isForeground) this.controller?.abort();
    });
    await this.requestRun();
    unsubscribe();
    this.backgroundSignal = null;
  }

  abortIfBlocked(): void {
    if (this.controller && !this.definition.canRun()) this.controller.abort();
  }

  /** Calls `retry` after a delay that doubles with each call, until `resetRetryDelay`. */
  scheduleRetry(retry: () => void): void {
    if (this.isStopped || this.retryTimer !== undefined) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      retry();
    }, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  resetRetryDelay(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.resetRetryDelay();
    this.controller?.abort();
    return this.task.waitUntilIdle();
  }

  private async runPass(): Promise<void> {
    const hasExecutionTime =
      this.ports.device.getState().isForeground || this.backgroundSignal?.aborted === false;
    if (this.isStopped || !hasExecutionTime || !this.definition.canRun()) return;
    this.controller = new AbortController();
    await this.definition.run(this.controller.signal).catch(ignoreExpectedError(this.ports));
    this.controller = null;
  }
}
