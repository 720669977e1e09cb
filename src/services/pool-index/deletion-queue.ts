import { isStorageError } from '../../ports/storage';
import { throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { beginDeletions, completeDeletion, type Deletion } from '../catalog/garbage';
import type { RecordEntry } from '../catalog/record-entry';
import type { AccountIndex } from './account-index';
import { INDEX_REQUEST_CONCURRENCY } from './index-directory';

const FILES_PER_BATCH = 50;
const REFUSAL_RETRY_DELAY_MS = 10 * 60_000;

/**
 * Deletes one account's objects that have left the catalog. The queue is the records themselves, so
 * it survives a restart, and any device that is signed in to the account can finish it.
 */
export class DeletionQueue {
  /** The sequence number at which each entry had no garbage on this account. */
  private readonly skippedSequences = new Map<RecordEntry, number>();
  /** By remote id: the monotonic time at which the provider last refused to delete the object. */
  private readonly refusalTimes = new Map<string, number>();

  constructor(
    private readonly index: AccountIndex,
    private readonly isConfirmed: (fileId: string, accountId: string) => boolean,
  ) {}

  /** True if a removal waits for the account's index to be read after it was published. */
  needsConfirmation(): boolean {
    const { deletableSequence, offeredSequence } = this.index;
    return this.listEntries().some(
      ({ sequence }) => sequence > deletableSequence && sequence <= offeredSequence,
    );
  }

  async deleteGarbage(): Promise<void> {
    const { accountId, deps, signal } = this.index;
    const entries = this.listEntries().filter((entry) => this.isDue(entry));
    let deletionCount = 0;
    for (let start = 0; start < entries.length; start += FILES_PER_BATCH) {
      if (start > 0) await yieldToEventLoop();
      throwIfAborted(signal);
      deletionCount += await this.deleteBatch(entries.slice(start, start + FILES_PER_BATCH));
    }
    if (deletionCount > 0 && deps.accounts.getAccount(accountId)?.status === 'full') {
      const quota = await deps.accounts.withConnection(
        accountId,
        ({ storage }) => storage.quota(signal),
        { signal },
      );
      deps.accounts.recordQuota(accountId, quota);
    }
  }

  private listEntries(): RecordEntry[] {
    return Array.from(this.index.deps.catalog.records.getTaggedEntries('garbage'));
  }

  private isDue(entry: RecordEntry): boolean {
    return (
      entry.sequence <= this.index.deletableSequence &&
      this.skippedSequences.get(entry) !== entry.sequence
    );
  }

  private async deleteBatch(entries: RecordEntry[]): Promise<number> {
    const { accountId, deps } = this.index;
    const { catalog } = deps;
    const fileIds: string[] = [];
    // An entry may have changed while the earlier batches ran.
    for (const entry of entries.filter((candidate) => this.isDue(candidate))) {
      const { garbage } = catalog.records.readFile(entry.id);
      if (garbage.some(({ replica }) => replica.accountId === accountId)) fileIds.push(entry.id);
      else this.skippedSequences.set(entry, entry.sequence);
    }
    const deletions = catalog.batchChanges(() =>
      beginDeletions(catalog, fileIds, accountId, this.isConfirmed),
    );
    await catalog.flush();
    await forEachConcurrently(deletions, INDEX_REQUEST_CONCURRENCY, (deletion) =>
      this.deleteObject(deletion),
    );
    return deletions.length;
  }

  /** One object that the provider refuses to delete holds up no other. */
  private async deleteObject(deletion: Deletion): Promise<void> {
    const { catalog, ports } = this.index.deps;
    const now = ports.clock.getMonotonicTime();
    if (now - (this.refusalTimes.get(deletion.remoteId) ?? -Infinity) < REFUSAL_RETRY_DELAY_MS)
      return;
    try {
      await this.index.directory.deleteObject(deletion.remoteId);
      completeDeletion(catalog, deletion);
    } catch (error) {
      if (!isStorageError(error, 'refused')) throw error;
      this.refusalTimes.set(deletion.remoteId, now);
    }
  }
}
