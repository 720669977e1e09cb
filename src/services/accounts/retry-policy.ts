import type { Ports } from '../../ports';
import { isStorageError, StorageError } from '../../ports/storage';
import { sleep, throwIfAborted } from '../../utils/async';

export const MAX_RETRIES = 3;
/** A request waits out a backoff up to this long. After a longer one, its work moves or is requeued. */
export const MAX_INLINE_WAIT_MS = 60_000;
const MAX_THROTTLE_BACKOFF_MS = 3_600_000;

export function getRetryDelayMs(retryIndex: number): number {
  return 1000 * 2 ** retryIndex;
}

/** The retry and throttling state of one account, shared by all of its requests. */
export class RetryPolicy {
  private throttledUntil = 0;
  private throttleCount = 0;
  private longThrottleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'device'>,
    private readonly onThrottleChange: () => void,
  ) {}

  get isThrottled(): boolean {
    return this.longThrottleTimer !== undefined;
  }

  /** `request` calls `resetRetries` whenever it makes durable progress. */
  async runRequest<T>(
    request: (resetRetries: () => void) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    let retryCount = 0;
    const resetRetries = () => {
      retryCount = 0;
      this.throttleCount = 0;
    };
    for (;;) {
      await this.waitUntilAllowed(signal);
      try {
        const result = await request(resetRetries);
        resetRetries();
        return result;
      } catch (error) {
        throwIfAborted(signal);
        if (isStorageError(error, 'throttled')) {
          this.startBackoff(error.retryAfterMs ?? 0);
        } else if (isStorageError(error, 'unreachable') && retryCount < MAX_RETRIES) {
          await sleep(getRetryDelayMs(retryCount++), signal);
        } else {
          throw error;
        }
      }
    }
  }

  dispose(): void {
    clearTimeout(this.longThrottleTimer);
  }

  private async waitUntilAllowed(signal: AbortSignal | undefined): Promise<void> {
    const waitMs = this.throttledUntil - this.ports.clock.getMonotonicTime();
    if (waitMs > 0 && !this.isThrottled) await sleep(waitMs, signal);
    throwIfAborted(signal);
    if (this.isThrottled) {
      throw new StorageError('throttled', 'Rate limit exceeded', { retryAfterMs: waitMs });
    }
    if (this.ports.device.getState().network === 'offline') {
      throw new StorageError('unreachable', 'No network connection');
    }
  }

  private startBackoff(requestedMs: number): void {
    const now = this.ports.clock.getMonotonicTime();
    // Parallel requests that are rejected together escalate the backoff only once.
    if (now >= this.throttledUntil) this.throttleCount++;
    const backoffMs = Math.min(getRetryDelayMs(this.throttleCount - 1), MAX_THROTTLE_BACKOFF_MS);
    this.throttledUntil = Math.max(this.throttledUntil, now + Math.max(requestedMs, backoffMs));
    if (this.throttledUntil - now <= MAX_INLINE_WAIT_MS) return;

    clearTimeout(this.longThrottleTimer);
    this.longThrottleTimer = setTimeout(() => {
      this.longThrottleTimer = undefined;
      this.throttledUntil = 0;
      this.onThrottleChange();
    }, this.throttledUntil - now);
    this.onThrottleChange();
  }
}
