import { isStorageError } from '../../ports/storage';
import { throwIfAborted } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { EngineError, ignoreExpectedError, isEngineError } from '../common/errors';
import { AccountIndex } from './account-index';
import { compactIndex } from './compact-index';
import { DeletionQueue } from './deletion-queue';
import type { IndexDependencies } from './index-dependencies';
import { isPlaintextName } from './index-file';
import { isCompletelyMerged, mergeIndex } from './merge-index';
import { publishIndex } from './publish-index';

const COMPACTION_RETRY_DELAY_MS = 10 * 60_000;
const BLOCKERS = ['updateNeeded', 'keysMissing', 'passwordNeeded'] as const;

/** What the sync of one account needs from the pool as a whole. */
export interface SyncCoordinator {
  handleMerge(index: AccountIndex): Promise<void>;
  isWritable(): boolean;
  isConfirmed(fileId: string, accountId: string): boolean;
  deleteFormerIndexes(sync: AccountSync): Promise<void>;
}

/** Keeps one account's index of one pool current. Deleting and compacting never delay publishing. */
export class AccountSync {
  readonly index: AccountIndex;
  /** Why the account's index could not be read although the account answered. */
  blocker: (typeof BLOCKERS)[number] | null = null;
  /** True once the index has been read since the app started or the pool was last locked. */
  hasMerged = false;
  /** How far the latest sync got. */
  outcome: 'failed' | 'merged' | 'published' = 'failed';

  private readonly controller = new AbortController();
  private readonly deletionQueue: DeletionQueue;
  private readonly syncTask = new CoalescedTask(() => this.runSync());
  private readonly deletionTask = new CoalescedTask(() => this.runDeletions());
  private compaction: Promise<void> | null = null;
  private compactionFailedAt = -Infinity;
  private compactionCount = 0;
  private shouldReadAgain = false;

  constructor(
    private readonly deps: IndexDependencies,
    private readonly coordinator: SyncCoordinator,
    accountId: string,
    poolId: string,
  ) {
    this.index = new AccountIndex(deps, accountId, poolId, this.controller.signal);
    this.deletionQueue = new DeletionQueue(this.index, coordinator.isConfirmed);
  }

  /** Merges, then publishes. Never rejects: `outcome` holds the result. */
  sync({ shouldReadAgain = false } = {}): Promise<void> {
    this.shouldReadAgain ||= shouldReadAgain;
    return this.syncTask.requestRun();
  }

  /** Never rejects: whatever is not deleted stays queued. */
  deleteGarbage(): Promise<void> {
    return this.deletionTask.requestRun();
  }

  /** Rejects with `poolNotReady` unless the account lists every present record in encrypted files. */
  async confirmEncryptedIndex(): Promise<void> {
    const { sequence } = this.deps.catalog.records;
    if (this.index.publishedSequence < sequence) await this.sync();
    // A sync confirms only what was published before it began.
    await this.sync();
    const isConfirmed = this.outcome === 'published' && this.index.confirmedSequence >= sequence;
    if (!isConfirmed || !this.isCompletelyEncrypted()) throw new EngineError('poolNotReady');
  }

  async waitUntilIdle(): Promise<void> {
    await this.syncTask.waitUntilIdle();
    await Promise.all([this.deletionTask.waitUntilIdle(), this.compaction]);
    await this.syncTask.waitUntilIdle();
  }

  stop(): Promise<void> {
    this.controller.abort();
    return this.waitUntilIdle();
  }

  private async runSync(): Promise<void> {
    const { index } = this;
    let outcome: AccountSync['outcome'] = 'failed';
    try {
      throwIfAborted(index.signal);
      await index.load();
      if (this.shouldReadAgain) index.resetProgress();
      this.shouldReadAgain = false;
      const compactionCount = this.compactionCount;
      await this.readIndex();
      outcome = 'merged';
      if (!this.coordinator.isWritable()) return;

      const isPublished = await publishIndex(index);
      if (this.deletionQueue.needsConfirmation()) await this.readIndex();
      await index.save();
      if (!isPublished) return;
      outcome = 'published';
      this.deps.accounts.markSynced(index.accountId);
      // A listing that a compaction overlapped would start the same compaction again.
      if (compactionCount === this.compactionCount) this.startCompaction();
    } catch (error) {
      this.blocker = BLOCKERS.find((code) => isEngineError(error, code)) ?? this.blocker;
      ignoreExpectedError(this.deps.ports)(error);
    } finally {
      this.outcome = outcome;
    }
  }

  private async readIndex(): Promise<void> {
    await mergeIndex(this.index).catch((error: unknown) => {
      // Another device deleted a listed file, so a new listing will show what replaced it.
      if (isStorageError(error, 'missing')) return mergeIndex(this.index);
      throw error;
    });
    // Transfers start once the pool is ready, and recording an upload reads its whole folder.
    await this.deps.catalog.prepareFiles();
    throwIfAborted(this.index.signal);
    this.blocker = null;
    this.hasMerged = true;
    await this.coordinator.handleMerge(this.index);
  }

  private async runDeletions(): Promise<void> {
    if (!this.coordinator.isWritable()) return;
    await this.deletionQueue.deleteGarbage().catch(ignoreExpectedError(this.deps.ports));
  }

  private isCompletelyEncrypted(): boolean {
    const { index } = this;
    return (
      this.deps.keyring.getIndexKey() !== null &&
      isCompletelyMerged(index) &&
      !Array.from(index.mergedFiles.keys()).some(isPlaintextName)
    );
  }

  /** Returns true if it changed this pool's index directory. */
  private async runCompaction(): Promise<boolean> {
    if (await compactIndex(this.index)) return true;
    if (this.isCompletelyEncrypted()) await this.coordinator.deleteFormerIndexes(this);
    return false;
  }

  private startCompaction(): void {
    const { ports } = this.deps;
    const now = ports.clock.getMonotonicTime();
    if (this.compaction || now - this.compactionFailedAt < COMPACTION_RETRY_DELAY_MS) return;
    this.compaction = this.runCompaction()
      .then((hasChanged) => {
        if (!hasChanged) return;
        this.compactionCount++;
        void this.sync();
      })
      .catch((error: unknown) => {
        // A pool that was locked meanwhile is compacted as soon as it is unlocked.
        if (this.coordinator.isWritable()) this.compactionFailedAt = ports.clock.getMonotonicTime();
        ignoreExpectedError(ports)(error);
      })
      .finally(() => {
        this.compaction = null;
      });
  }
}
