import type { Unsubscribe } from '../../ports/device';
import { raceWithAbort } from '../../utils/async';
import { createThrottle } from '../../utils/throttle';
import { forEachInSlices } from '../../utils/time-slicer';
import { isAccountWritable } from '../accounts/account';
import { hasGainedSpace } from '../accounts/space';
import type { Core, Service } from '../core';
import { hasRoomForReplica } from './capacity';
import type { ChunkRunner } from './chunk-runner';
import { ConditionalTask } from './conditional-task';
import type { DegradedChunk } from './file-condition';
import type { RedundancyMonitor } from './redundancy-monitor';
import { repairChunk } from './repair-chunk';

const PASS_DELAY_MS = 3000;

/**
 * Tops up under-replicated chunks and replaces bad replicas, unasked and on Wi-Fi. It is driven by
 * events, and makes no request unless some chunk has both a source and somewhere to go.
 */
export class ReplicaRepair implements Service {
  private readonly task: ConditionalTask;
  private readonly nextPass = createThrottle(() => void this.task.requestRun(), PASS_DELAY_MS);
  /** The degraded files whose records changed since the last pass. */
  private readonly changedFileIds = new Set<string>();
  /** True after a change to the accounts, which can make any degraded file repairable. */
  private needsFullPass = true;
  /** Files that a pass attempted and left repairable. They wait for the retry delay. */
  private readonly deferredFileIds = new Set<string>();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly redundancy: RedundancyMonitor,
    private readonly chunkRunner: ChunkRunner,
  ) {
    this.task = new ConditionalTask(core.ports, {
      canRun: () =>
        core.ports.device.getState().network === 'wifi' &&
        core.poolIndex.getWritablePoolId() !== null &&
        !core.transfers.controls.getState().isPausedAll,
      run: (signal) => this.runPass(signal),
    });
  }

  start(): void {
    const { accounts, poolIndex, ports, transfers } = this.core;
    this.subscriptions = [
      this.redundancy.assessments.changes.subscribe((fileId) => {
        this.changedFileIds.add(fileId);
        this.schedulePass();
      }),
      accounts.availabilityChanges.subscribe(() => this.retryAllFiles()),
      accounts.store.subscribe((state, previous) => {
        if (!hasGainedSpace(state.accounts, previous.accounts, ({ freeBytes }) => freeBytes))
          return;
        this.needsFullPass = true;
        this.schedulePass();
      }),
      ...[ports.device, poolIndex.store, transfers.controls].map((store) =>
        store.subscribe(() => {
          this.task.abortIfBlocked();
          this.schedulePass();
        }),
      ),
    ];
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    await this.task.stop();
    this.nextPass.cancel();
  }

  runBackgroundWork(signal: AbortSignal): Promise<void> {
    return this.task.runInBackground(signal);
  }

  /**
   * The chunks on which a repair can make progress now; by default those of every file. The order
   * is random, so that two devices that repair at the same time rarely copy the same chunk.
   */
  async listRepairableChunks(fileIds?: string[]): Promise<DegradedChunk[]> {
    const { accounts, ports } = this.core;
    const { assessments } = this.redundancy;
    await assessments.refreshValues();
    const usableAccounts = accounts.listUsableAccounts();
    const writableAccounts = usableAccounts.filter(isAccountWritable);
    const isRepairable = (chunk: DegradedChunk) =>
      usableAccounts.some(({ id }) => chunk.holderIds.includes(id)) &&
      (chunk.hasBadReplica || hasRoomForReplica(writableAccounts, chunk));

    const buckets = Array.from({ length: 256 }, (): DegradedChunk[] => []);
    await forEachInSlices(ports.clock, fileIds ?? [...assessments.values.keys()], (fileId) => {
      const chunks = assessments.values.get(fileId)?.degradedChunks ?? [];
      for (const chunk of chunks.filter(isRepairable)) {
        const [bucketIndex = 0] = ports.crypto.getRandomBytes(1);
        buckets[bucketIndex]?.push(chunk);
      }
    });
    return buckets.flat();
  }

  /** Rejects only if `signal` aborts. A chunk that fails stays degraded. */
  async repairChunks(chunks: DegradedChunk[], signal: AbortSignal, onChunkDone?: () => void) {
    await this.chunkRunner.processChunks(chunks, signal, ({ ref }) =>
      repairChunk(this.core, ref, signal).finally(onChunkDone),
    );
  }

  private schedulePass(): void {
    const hasWork = this.needsFullPass || this.changedFileIds.size > 0;
    if (hasWork && this.redundancy.assessments.values.size > 0) this.nextPass.schedule();
  }

  private retryAllFiles(): void {
    this.deferredFileIds.clear();
    this.needsFullPass = true;
    this.schedulePass();
  }

  private takeDueFileIds(): string[] {
    const { values } = this.redundancy.assessments;
    const fileIds = Array.from(this.needsFullPass ? values.keys() : this.changedFileIds);
    this.needsFullPass = false;
    this.changedFileIds.clear();
    return fileIds.filter((fileId) => !this.deferredFileIds.has(fileId));
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    await this.redundancy.assessments.refreshValues();
    const chunks = await this.listRepairableChunks(this.takeDueFileIds());
    if (chunks.length === 0) return;
    try {
      // Another device may have made these repairs already.
      await raceWithAbort(this.core.poolIndex.sync(), signal);
      await this.repairChunks(chunks, signal);
    } finally {
      if (signal.aborted) this.retryAllFiles();
    }

    const attemptedFileIds = [...new Set(chunks.map(({ ref }) => ref.fileId))];
    for (const { ref } of await this.listRepairableChunks(attemptedFileIds)) {
      this.deferredFileIds.add(ref.fileId);
    }
    if (this.deferredFileIds.size === 0) this.task.resetRetryDelay();
    else this.task.scheduleRetry(() => this.retryAllFiles());
    await this.redundancy.flushAlert();
  }
}
