import { AbortError, raceWithAbort, throwIfAborted } from '../../utils/async';
import { forEachConcurrently } from '../../utils/concurrency';
import { yieldIfDue } from '../../utils/time-slicer';
import type { FileItem } from '../catalog/model';
import { EngineError } from '../common/errors';
import type { DeviceFilesContext } from '../device-files/context';
import { listFavorites } from '../device-files/favorites';
import {
  hashResources,
  isResourceUnchanged,
  withOpenFile,
  type OpenResource,
} from '../device-files/open-file';
import { isFinished } from '../transfers/transfer';
import { isFullyReplicated, type LocalCopy } from './local-copy';
import {
  getFileReplicaStatus,
  isFileUnchanged,
  VERIFICATION_CONCURRENCY,
  verifyFile,
  type TaskOptions,
} from './verify-file';

/** Bounds the age of a verification at the time of deletion. Each batch is one system prompt. */
const BATCH_SIZE = 1000;

type KeepReason = 'unverified' | 'onlyOnTelegram' | 'changed' | 'notDeletable' | 'stopped';

export interface DeletionResult {
  deleted: LocalCopy[];
  kept: { copy: LocalCopy; reason: KeepReason }[];
}

/** An abort keeps the remaining files, and the result still lists the deleted ones. */
interface DeletionOptions extends TaskOptions {
  /** True only if the user has agreed that Telegram may hold the only copy. */
  allowTelegramOnly?: boolean;
}

interface VerifiedCopy {
  copy: LocalCopy;
  /** The accounts that proved to hold each pool file. */
  proofs: { poolFile: FileItem; accountIds: string[] }[];
}

interface HashedCopy extends VerifiedCopy {
  /** The device's own files, as they were when hashed. Exported copies are not listed. */
  originals: OpenResource[];
}

class SafeDeletion {
  private readonly outcomes = new Map<LocalCopy, KeepReason | 'deleted'>();
  private completedStepCount = 0;

  constructor(
    private readonly context: DeviceFilesContext,
    private readonly copies: readonly LocalCopy[],
    private readonly options: DeletionOptions,
  ) {}

  async deleteCopies(): Promise<DeletionResult> {
    await this.context.ledger.ensureLoaded();
    try {
      await this.keepFavoriteAssets();
      for (let start = 0; start < this.copies.length; start += BATCH_SIZE) {
        this.completedStepCount = 2 * start;
        await this.deleteBatch(this.copies.slice(start, start + BATCH_SIZE));
      }
    } catch (error) {
      if (!(error instanceof AbortError)) throw error;
    }
    await this.context.ledger.flush();

    const result: DeletionResult = { deleted: [], kept: [] };
    for (const copy of this.copies) {
      const outcome = this.outcomes.get(copy) ?? 'stopped';
      if (outcome === 'deleted') result.deleted.push(copy);
      else result.kept.push({ copy, reason: outcome });
    }
    return result;
  }

  /** An asset may have become a favourite after it was listed. */
  private async keepFavoriteAssets(): Promise<void> {
    if (!this.copies.some(({ file }) => file.type === 'asset')) return;
    const favorites = await listFavorites(this.context.ports, this.options.signal);
    const favoriteKeys = new Set(favorites.map(({ key }) => key));
    for (const copy of this.copies) {
      if (favoriteKeys.has(copy.file.key)) this.outcomes.set(copy, 'changed');
    }
  }

  private async deleteBatch(batch: LocalCopy[]): Promise<void> {
    const verifiedCopies: VerifiedCopy[] = [];
    await forEachConcurrently(batch, VERIFICATION_CONCURRENCY, async (copy) => {
      const result = this.outcomes.get(copy) ?? (await this.verifyReplicas(copy));
      if (typeof result === 'string') this.outcomes.set(copy, result);
      else verifiedCopies.push(result);
      this.completeStep();
    });
    if (verifiedCopies.length === 0) return;

    // Publishes the index, and learns what another device has deleted.
    await raceWithAbort(this.context.poolIndex.sync(), this.options.signal);
    await this.pinPoolFiles(verifiedCopies);
    this.keepCopiesWithQueuedVersions(verifiedCopies);

    const assets = new Map<string, HashedCopy>();
    for (const verifiedCopy of verifiedCopies) {
      await yieldIfDue(this.context.ports.clock);
      const { file } = verifiedCopy.copy;
      const hashedCopy = await this.hashLocalBytes(verifiedCopy);
      if (!hashedCopy) this.outcomes.set(verifiedCopy.copy, 'changed');
      else if (file.type === 'asset') assets.set(file.asset.id, hashedCopy);
      else await this.deleteFile(file.uri, hashedCopy);
      this.completeStep();
    }
    await this.deleteAssets(assets);
  }

  private async verifyReplicas(copy: LocalCopy): Promise<VerifiedCopy | KeepReason> {
    const { context, options } = this;
    const isTelegram = (accountId: string) =>
      context.accounts.getAccount(accountId)?.type === 'telegram';
    const proofs: VerifiedCopy['proofs'] = [];
    for (const poolFile of copy.poolFiles) {
      throwIfAborted(options.signal);
      const { accountIdsByChunk, verifiedCopies } = await verifyFile(
        context,
        poolFile,
        options.signal,
      );
      if (verifiedCopies < getFileReplicaStatus(context, poolFile).requiredCopies)
        return 'unverified';
      const isOnlyOnTelegram = accountIdsByChunk.some((accountIds) => accountIds.every(isTelegram));
      if (isOnlyOnTelegram && !options.allowTelegramOnly) return 'onlyOnTelegram';
      proofs.push({ poolFile, accountIds: [...new Set(accountIdsByChunk.flat())] });
    }
    return { copy, proofs };
  }

  /**
   * Stops later backups from adding versions to these pool files, since old versions are dropped in
   * the end. Saved first, so that it also covers a path that is reused after a crash.
   */
  private async pinPoolFiles(verifiedCopies: VerifiedCopy[]): Promise<void> {
    const { ledger } = this.context;
    const hashes = new Set(
      verifiedCopies.flatMap(({ copy }) => copy.poolFiles.map(({ sha256 }) => sha256)),
    );
    for (const sha256 of hashes) await ledger.pinEntries(sha256);
    await ledger.flush();
  }

  /** A pin does not stop an upload that is already queued from making the content an old version. */
  private keepCopiesWithQueuedVersions(verifiedCopies: VerifiedCopy[]): void {
    const fileIds = new Set<string>();
    for (const transfer of this.context.transfers.list.listTransfers()) {
      const addsVersion = transfer.direction === 'up' && !transfer.replacesVersionId;
      if (addsVersion && !isFinished(transfer)) fileIds.add(transfer.fileId);
    }
    for (const { copy } of verifiedCopies) {
      if (copy.poolFiles.some(({ id }) => fileIds.has(id))) this.outcomes.set(copy, 'unverified');
    }
  }

  /** Returns null unless the device file consists of exactly the bytes that were verified. */
  private async hashLocalBytes(verifiedCopy: VerifiedCopy): Promise<HashedCopy | null> {
    const { ports } = this.context;
    const { file, poolFiles } = verifiedCopy.copy;
    try {
      return await withOpenFile(ports, file, async ({ resources, incompleteReason }) => {
        const contents = await hashResources(ports, resources, this.options.signal);
        const isIdentical =
          incompleteReason === null &&
          contents.length === poolFiles.length &&
          contents.every(({ sha256 }, index) => sha256 === poolFiles[index]?.sha256);
        if (isIdentical) {
          return {
            ...verifiedCopy,
            originals: resources.filter(({ isTemporary }) => !isTemporary),
          };
        }
        // Lets the next backup see a change that kept the file's size and time.
        this.context.ledger.updateEntry(file.key, {
          contents,
          incompleteReason: incompleteReason ?? undefined,
        });
        return null;
      });
    } catch (error) {
      if (error instanceof EngineError) return null;
      throw error;
    }
  }

  /** The last check before deleting. Records why the copy is kept if it fails. */
  private async confirmDeletable({ copy, proofs, originals }: HashedCopy): Promise<boolean> {
    const { context } = this;
    for (const original of originals) {
      if (!(await isResourceUnchanged(context.ports, original))) this.outcomes.set(copy, 'changed');
    }
    const isStored = proofs.every(
      ({ poolFile, accountIds }) =>
        isFileUnchanged(context, poolFile) &&
        isFullyReplicated(context, poolFile) &&
        context.poolIndex.isFilePublished(poolFile.id, accountIds),
    );
    if (!isStored) this.outcomes.set(copy, 'unverified');
    throwIfAborted(this.options.signal);
    return !this.outcomes.has(copy);
  }

  private async deleteFile(uri: string, hashedCopy: HashedCopy): Promise<void> {
    const { files } = this.context.ports;
    if (!(await this.confirmDeletable(hashedCopy))) return;
    const isDeleted = await files
      .deleteEntry(uri)
      .then(async () => (await files.statFile(uri)) === null)
      .catch(() => false);
    this.recordDeletion(hashedCopy.copy, isDeleted);
  }

  private async deleteAssets(assets: Map<string, HashedCopy>): Promise<void> {
    for (const [assetId, hashedCopy] of assets) {
      if (!(await this.confirmDeletable(hashedCopy))) assets.delete(assetId);
    }
    if (assets.size === 0) return;
    const isAccepted = await this.context.ports.mediaLibrary
      .deleteAssets([...assets.keys()])
      .catch(() => null);
    // A declined prompt is not followed by the next batch's prompt.
    if (isAccepted === false) throw new AbortError();
    for (const [assetId, { copy }] of assets) {
      this.recordDeletion(copy, isAccepted === true && (await this.confirmAssetDeleted(assetId)));
    }
  }

  /** Android 10 and older, which show no prompt, also report a failed deletion as a success. */
  private async confirmAssetDeleted(assetId: string): Promise<boolean> {
    const { mediaLibrary } = this.context.ports;
    if (mediaLibrary.deletionNeedsPrompt) return true;
    const result = await mediaLibrary.openAsset(assetId, { allowNetwork: false }).catch(() => null);
    return result?.status === 'missing';
  }

  private recordDeletion(copy: LocalCopy, isDeleted: boolean): void {
    this.outcomes.set(copy, isDeleted ? 'deleted' : 'notDeletable');
    if (isDeleted) this.context.ledger.removeEntry(copy.file.key);
    else this.context.ledger.updateEntry(copy.file.key, { hasDeletionFailed: true });
  }

  /** Each copy has two steps: verifying its replicas and hashing its local bytes. */
  private completeStep(): void {
    this.options.onProgress?.(++this.completedStepCount / (2 * this.copies.length));
  }
}

/**
 * The only function that deletes the user's own files from the device. A file is deleted only if
 * every required replica has just been verified by hash, an index that lists it is on the accounts
 * of those replicas, and its local bytes, hashed last, are the stored ones.
 */
export function deleteLocalCopies(
  context: DeviceFilesContext,
  copies: readonly LocalCopy[],
  options: DeletionOptions = {},
): Promise<DeletionResult> {
  return new SafeDeletion(context, copies, options).deleteCopies();
}
