import { raceWithAbort, throwIfAborted } from '../../utils/async';
import { forEachBatch } from '../../utils/batches';
import { forEachConcurrently } from '../../utils/concurrency';
import { isAccountUsable } from '../accounts/account';
import type { FileItem } from '../catalog/model';
import { ignoreExpectedError } from '../common/errors';
import type { Core } from '../core';
import { getReplicaStatus, type ReplicaStatus } from '../placement/replica-status';
import { verifyReplica } from '../transfers/replication/verify-replica';

export const VERIFICATION_CONCURRENCY = 8;

export interface TaskOptions {
  signal?: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** The catalog's view of the file's current version. */
export function getFileReplicaStatus({ catalog, accounts }: Core, file: FileItem): ReplicaStatus {
  const version = catalog.getVersion(file.id, file.currentVersionId);
  return version
    ? getReplicaStatus(version, accounts.store.getState().accounts)
    : { heldCopies: 0, requiredCopies: 1 };
}

interface FileVerification {
  /** For each chunk, the accounts that have just proved by hash that they hold it. */
  accountIdsByChunk: string[][];
  /** The number of such accounts for the least replicated chunk. 0 for an empty file. */
  verifiedCopies: number;
}

/** Asks the providers about the current version. A replica without a definite answer does not count. */
export async function verifyFile(
  core: Core,
  file: FileItem,
  signal?: AbortSignal,
): Promise<FileVerification> {
  const { catalog, accounts, ports } = core;
  const accountIdsByChunk: string[][] = [];
  for (const chunk of catalog.getVersion(file.id, file.currentVersionId)?.chunks ?? []) {
    const ref = { fileId: file.id, versionId: file.currentVersionId, chunkIndex: chunk.index };
    const accountIds = new Set<string>();
    for (const replica of chunk.replicas) {
      if (replica.state !== 'stored' || !isAccountUsable(accounts.getAccount(replica.accountId)))
        continue;
      const state = await verifyReplica(core, ref, replica, { depth: 'hash', signal }).catch(
        ignoreExpectedError(ports),
      );
      throwIfAborted(signal);
      if (state === 'stored') accountIds.add(replica.accountId);
    }
    accountIdsByChunk.push([...accountIds]);
  }
  const counts = accountIdsByChunk.map((accountIds) => accountIds.length);
  return { accountIdsByChunk, verifiedCopies: counts.length > 0 ? Math.min(...counts) : 0 };
}

/**
 * Returns the items that pass `verifyItem`. Syncs last, so that `isFileUnchanged` also sees the
 * changes of other devices.
 */
export async function verifyItemsAndSync<T>(
  { poolIndex }: Core,
  items: readonly T[],
  { signal, onProgress }: TaskOptions,
  verifyItem: (item: T) => Promise<boolean>,
): Promise<T[]> {
  const verifiedItems: T[] = [];
  let checkedCount = 0;
  await forEachConcurrently(items, VERIFICATION_CONCURRENCY, async (item) => {
    if (await verifyItem(item)) verifiedItems.push(item);
    onProgress?.(++checkedCount / items.length);
  });
  await raceWithAbort(poolIndex.sync(), signal);
  return verifiedItems;
}

/** True if `file` is still live and its current version is the one that it had. */
export function isFileUnchanged({ catalog }: Core, file: FileItem): boolean {
  const latest = catalog.getFile(file.id);
  return latest?.currentVersionId === file.currentVersionId && catalog.isFileLive(latest);
}

/** The bytes that `verifyFile` downloads, because their providers give no hash. */
export async function computeReadBackBytes(
  { catalog }: Core,
  files: readonly FileItem[],
): Promise<number> {
  let totalBytes = 0;
  await forEachBatch(files, (batch) => {
    const chunks = batch.flatMap(
      (file) => catalog.getVersion(file.id, file.currentVersionId)?.chunks ?? [],
    );
    for (const { storedBytes, replicas } of chunks) {
      totalBytes +=
        storedBytes * replicas.filter(({ providerHash }) => providerHash === null).length;
    }
  });
  return totalBytes;
}
