import { raceWithAbort, throwIfAborted, withChildController } from '../../utils/async';
import { MIB } from '../../utils/bytes';
import { Emitter } from '../../utils/emitter';
import { getOrCreate } from '../../utils/maps';
import type { Accounts } from '../accounts/accounts';
import type { PoolSettings } from '../settings/pool-settings';
import { PartQueue, selectSlotHolders, type Lane, type SlotRequest } from './part-queue';
import type { ThroughputMeter } from './throughput-meter';
import { SMALL_FILE_BYTES, TRANSFER_ORIGINS, type TransferOrigin } from './transfer';

/** A part buffers the piece in flight and the next one. */
const MAX_PART_BUFFER_BYTES = 16 * MIB;
const MEMORY_BUDGET_BYTES = 112 * MIB;
/** So many smaller parts run at once that they keep the link busy without pacing. */
const MIN_PACED_BYTES = MIB / 2;
/** No lane may take the whole budget, so that small and large files never starve each other. */
const LANE_BUDGET_BYTES = MEMORY_BUDGET_BYTES - MAX_PART_BUFFER_BYTES;
/** Enough to keep one link busy, and little enough that a slow account cannot take the budget. */
const SMALL_BYTES_PER_ACCOUNT = 12 * MIB;
const SPEED_CHECK_INTERVAL_MS = 15_000;

/** The transfer of one chunk to or from one account. */
export interface Part {
  accountId: string;
  storedBytes: number;
  fileBytes: number;
  origin: TransferOrigin;
}

type PartTask<T> = (partSignal: AbortSignal) => Promise<T>;

export function getLane({ origin, fileBytes }: Pick<Part, 'origin' | 'fileBytes'>): Lane {
  if (origin === 'preview') return 'preview';
  return fileBytes <= SMALL_FILE_BYTES ? 'small' : 'large';
}

/** Limits the parts in flight: by count, for each account, and by one shared memory budget. */
export class PartScheduler {
  /** Fires when the last part of a lane on an account ends. */
  readonly emptiedQueues = new Emitter();

  private readonly queues = new Map<string, PartQueue>();
  private nextSequenceNumber = 0;

  constructor(
    private readonly accounts: Accounts,
    private readonly settings: PoolSettings,
    private readonly throughput: ThroughputMeter,
  ) {
    settings.store.subscribe(() => this.allocateSlots());
  }

  /**
   * Runs `task` once the part has a slot. If the slot is needed for another part, the task's signal
   * aborts, and the task is called again when it gets one back. So it must resume where it stopped.
   */
  async runPart<T>(part: Part, signal: AbortSignal | undefined, task: PartTask<T>): Promise<T> {
    const sequenceNumber = this.nextSequenceNumber++;
    for (;;) {
      throwIfAborted(signal);
      const completion = await withChildController(signal, (controller) =>
        this.runInSlot(part, sequenceNumber, controller, task),
      );
      if (completion) return completion.result;
    }
  }

  /** The number of parts that are running on or waiting for the account. */
  getAccountLoad(accountId: string): number {
    return this.sumQueues((queue) => (queue.accountId === accountId ? queue.partCount : 0));
  }

  /** True if the account has enough parts in `lane` to keep it busy. */
  isAccountBusy(accountId: string, lane: Lane): boolean {
    const queue = this.getQueue(accountId, lane);
    return lane === 'small' ? queue.waiting.length > 0 : queue.partCount > 0;
  }

  /** Resolves to null if `controller` aborts before `task` completes. */
  private async runInSlot<T>(
    part: Part,
    sequenceNumber: number,
    controller: AbortController,
    task: PartTask<T>,
  ): Promise<{ result: T } | null> {
    const { signal } = controller;
    const queue = this.getQueue(part.accountId, getLane(part));
    let start = () => {};
    const slot = new Promise<void>((resolve) => (start = resolve));
    const request: SlotRequest = {
      bufferBytes: Math.min(part.storedBytes, MAX_PART_BUFFER_BYTES),
      priority: TRANSFER_ORIGINS.indexOf(part.origin),
      sequenceNumber,
      start,
      preempt: () => controller.abort(),
    };
    queue.addRequest(request);
    this.allocateSlots();
    try {
      await raceWithAbort(slot, signal);
      throwIfAborted(signal);
      return { result: await this.runTask(queue, part, signal, task) };
    } catch (error) {
      if (!signal.aborted) throw error;
      return null;
    } finally {
      queue.removeRequest(request);
      this.allocateSlots();
      if (queue.partCount === 0) this.emptiedQueues.emit();
    }
  }

  private runTask<T>(
    queue: PartQueue,
    { storedBytes }: Part,
    signal: AbortSignal,
    task: PartTask<T>,
  ): Promise<T> {
    if (queue.lane !== 'small') return this.runWithSpeedChecks(queue, () => task(signal));
    if (storedBytes < MIN_PACED_BYTES) return task(signal);
    return queue.pacer.runTask(SMALL_BYTES_PER_ACCOUNT / storedBytes, signal, () => task(signal));
  }

  private async runWithSpeedChecks<T>(queue: PartQueue, task: () => Promise<T>): Promise<T> {
    const updateSpeed = () => {
      queue.bytesPerSecond = this.throughput.getBytesPerSecond(queue.accountId);
    };
    const timer = setInterval(() => {
      updateSpeed();
      this.allocateSlots();
    }, SPEED_CHECK_INTERVAL_MS);
    const result = await task().finally(() => clearInterval(timer));
    updateSpeed();
    return result;
  }

  private allocateSlots(): void {
    const slotHolders = new Set([...this.rebalanceLane('large'), ...this.rebalanceLane('preview')]);
    for (;;) {
      const readyQueues = [...this.queues.values()].filter((queue) =>
        this.canStartNextPart(queue, slotHolders),
      );
      const queue = this.findQueueWithMemory(readyQueues);
      if (!queue) return;
      queue.startNextRequest();
    }
  }

  /** Preempts the running parts that are no longer entitled to a slot, and returns those that are. */
  private rebalanceLane(lane: Lane): SlotRequest[] {
    const queues = [...this.queues.values()].filter((queue) => queue.lane === lane);
    if (queues.every(({ waiting }) => waiting.length === 0)) return [];
    const slotHolders = selectSlotHolders(queues, this.settings.getParallelParts());
    for (const request of queues.flatMap(({ running }) => [...running])) {
      if (!slotHolders.includes(request)) request.preempt();
    }
    return slotHolders;
  }

  private canStartNextPart(queue: PartQueue, slotHolders: Set<SlotRequest>): boolean {
    const { accountId, lane, waiting, running, runningBytes } = queue;
    if (!waiting[0]) return false;
    if (lane === 'small') {
      const maxCount = this.accounts.getAccount(accountId)?.maxConcurrentRequests ?? 1;
      return runningBytes < SMALL_BYTES_PER_ACCOUNT && running.size < maxCount;
    }
    // A preempted part keeps its slot until it has stopped.
    const runningCount = this.sumQueues((other) => (other.lane === lane ? other.running.size : 0));
    return slotHolders.has(waiting[0]) && runningCount < this.settings.getParallelParts();
  }

  /** Previews, and then idle queues, have the first claim: busy ones would take memory as it is freed. */
  private findQueueWithMemory(queues: PartQueue[]): PartQueue | undefined {
    const previewQueues = queues.filter(({ lane }) => lane === 'preview');
    const idleQueues = queues.filter(({ running }) => running.size === 0);
    return [previewQueues, idleQueues, queues]
      .find((candidates) => candidates.length > 0)
      ?.sort((a, b) => a.running.size - b.running.size)
      .find((queue) => this.hasMemory(queue));
  }

  private hasMemory({ lane, waiting }: PartQueue): boolean {
    const bufferBytes = waiting[0]?.bufferBytes ?? 0;
    const totalBytes = this.sumQueues((queue) => queue.runningBytes);
    const laneBytes = this.sumQueues((queue) => (queue.lane === lane ? queue.runningBytes : 0));
    return (
      totalBytes + bufferBytes <= MEMORY_BUDGET_BYTES &&
      laneBytes + bufferBytes <= LANE_BUDGET_BYTES
    );
  }

  private sumQueues(getValue: (queue: PartQueue) => number): number {
    let sum = 0;
    for (const queue of this.queues.values()) sum += getValue(queue);
    return sum;
  }

  private getQueue(accountId: string, lane: Lane): PartQueue {
    return getOrCreate(this.queues, `${lane}/${accountId}`, () => new PartQueue(accountId, lane));
  }
}
