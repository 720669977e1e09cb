import type { Clock } from '../../ports/device';
import { AbortError, onAbort, throwIfAborted } from '../../utils/async';
import { MIB } from '../../utils/bytes';
import { getOrCreate } from '../../utils/maps';
import type { Accounts } from '../accounts/accounts';
import type { PoolSettings } from '../settings/pool-settings';
import { SMALL_FILE_BYTES, TRANSFER_ORIGINS, type TransferOrigin } from './transfer';

/** A part buffers the piece in flight and the next one. */
const MAX_PART_BUFFER_BYTES = 16 * MIB;
const MEMORY_BUDGET_BYTES = 112 * MIB;
/** Enough to keep one link busy, and little enough that a slow account cannot take the budget. */
const SMALL_BYTES_PER_ACCOUNT = 12 * MIB;
const MIN_PACED_BYTES = MIB / 2;
const MAX_PACING_DELAY_MS = 1000;
/** Below 1, so that pacing spreads the starts without limiting the speed. */
const PACING_FACTOR = 0.75;
const INITIAL_PART_DURATION_MS = 1000;

/** The transfer of one chunk to or from one account. */
export interface Part {
  accountId: string;
  storedBytes: number;
  fileBytes: number;
  origin: TransferOrigin;
}

/** `preview` has its own slots, so that it never waits for a long upload to end. */
type Lane = 'small' | 'large' | 'preview';

interface Waiter {
  bufferBytes: number;
  priority: number;
  start(): void;
}

interface PartQueue {
  accountId: string;
  lane: Lane;
  waiters: Waiter[];
  activeCount: number;
  activeBytes: number;
  lastPartDurationMs: number;
  pacingTimer?: ReturnType<typeof setTimeout>;
}

function getLane(part: Part): Lane {
  if (part.origin === 'preview') return 'preview';
  return part.fileBytes <= SMALL_FILE_BYTES ? 'small' : 'large';
}

/** Limits the parts in flight: by count, for each account, and by one shared memory budget. */
export class PartScheduler {
  private readonly queues = new Map<string, PartQueue>();

  constructor(
    private readonly clock: Clock,
    private readonly accounts: Accounts,
    private readonly settings: PoolSettings,
  ) {
    settings.store.subscribe(() => this.startWaiters());
  }

  async runPart<T>(part: Part, signal: AbortSignal | undefined, task: () => Promise<T>) {
    throwIfAborted(signal);
    const queue = this.getQueue(part.accountId, getLane(part));
    const bufferBytes = Math.min(part.storedBytes, MAX_PART_BUFFER_BYTES);
    await this.waitForSlot(queue, bufferBytes, TRANSFER_ORIGINS.indexOf(part.origin), signal);
    const startTime = this.clock.getMonotonicTime();
    try {
      return await task();
    } finally {
      queue.lastPartDurationMs = this.clock.getMonotonicTime() - startTime;
      queue.activeCount--;
      queue.activeBytes -= bufferBytes;
      if (queue.activeCount === 0) this.endPacingDelay(queue);
      this.startWaiters();
    }
  }

  /** The number of parts that are running on or waiting for the account. */
  getAccountLoad(accountId: string): number {
    return this.sumQueues((queue) =>
      queue.accountId === accountId ? queue.activeCount + queue.waiters.length : 0,
    );
  }

  hasSmallFileBacklog(accountId: string): boolean {
    return this.getQueue(accountId, 'small').waiters.length > 0;
  }

  private waitForSlot(
    queue: PartQueue,
    bufferBytes: number,
    priority: number,
    signal: AbortSignal | undefined,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = onAbort(signal, () => {
        queue.waiters.splice(queue.waiters.indexOf(waiter), 1);
        reject(new AbortError());
      });
      const start = () => {
        unsubscribe();
        resolve();
      };
      const waiter = { bufferBytes, priority, start };
      const predecessorIndex = queue.waiters.findLastIndex((other) => other.priority <= priority);
      queue.waiters.splice(predecessorIndex + 1, 0, waiter);
      this.startWaiters();
    });
  }

  private startWaiters(): void {
    for (;;) {
      const readyQueues = [...this.queues.values()].filter(
        (candidate) => candidate.waiters.length > 0 && this.hasFreeSlot(candidate),
      );
      // Smaller parts would otherwise take the memory that a preview waits for as it is freed.
      const previewQueues = readyQueues.filter(({ lane }) => lane === 'preview');
      // Serving the queue with the fewest active parts first spreads the slots over the accounts.
      const [queue] = (previewQueues.length > 0 ? previewQueues : readyQueues)
        .filter((candidate) => this.hasMemory(candidate))
        .sort((a, b) => a.activeCount - b.activeCount);
      const waiter = queue?.waiters.shift();
      if (!queue || !waiter) return;
      queue.activeCount++;
      queue.activeBytes += waiter.bufferBytes;
      this.startPacingDelay(queue, waiter.bufferBytes);
      waiter.start();
    }
  }

  /**
   * Parts that start together also end together, which leaves the link idle while the next ones are
   * prepared. So an account's starts are spread over the time that one part takes.
   */
  private startPacingDelay(queue: PartQueue, bufferBytes: number): void {
    if (queue.lane !== 'small' || bufferBytes < MIN_PACED_BYTES) return;
    const intervalMs = (queue.lastPartDurationMs * bufferBytes) / SMALL_BYTES_PER_ACCOUNT;
    const delayMs = Math.min(intervalMs * PACING_FACTOR, MAX_PACING_DELAY_MS);
    queue.pacingTimer = setTimeout(() => {
      this.endPacingDelay(queue);
      this.startWaiters();
    }, delayMs);
  }

  private endPacingDelay(queue: PartQueue): void {
    clearTimeout(queue.pacingTimer);
    queue.pacingTimer = undefined;
  }

  private hasMemory({ lane, waiters }: PartQueue): boolean {
    const bufferBytes = waiters[0]?.bufferBytes ?? 0;
    // No lane may take the whole budget, so that small and large files never starve each other.
    return (
      this.sumQueues((queue) => queue.activeBytes) + bufferBytes <= MEMORY_BUDGET_BYTES &&
      this.sumLane(lane, 'activeBytes') + bufferBytes <= MEMORY_BUDGET_BYTES - MAX_PART_BUFFER_BYTES
    );
  }

  private hasFreeSlot(queue: PartQueue): boolean {
    if (queue.lane !== 'small')
      return this.sumLane(queue.lane, 'activeCount') < this.settings.getParallelParts();
    return (
      queue.pacingTimer === undefined &&
      queue.activeBytes < SMALL_BYTES_PER_ACCOUNT &&
      queue.activeCount < (this.accounts.getAccount(queue.accountId)?.maxConcurrentRequests ?? 1)
    );
  }

  private sumLane(lane: Lane, field: 'activeCount' | 'activeBytes'): number {
    return this.sumQueues((queue) => (queue.lane === lane ? queue[field] : 0));
  }

  private sumQueues(getValue: (queue: PartQueue) => number): number {
    let sum = 0;
    for (const queue of this.queues.values()) sum += getValue(queue);
    return sum;
  }

  private getQueue(accountId: string, lane: Lane): PartQueue {
    return getOrCreate(this.queues, `${lane}/${accountId}`, () => ({
      accountId,
      lane,
      waiters: [],
      activeCount: 0,
      activeBytes: 0,
      lastPartDurationMs: INITIAL_PART_DURATION_MS,
    }));
  }
}
