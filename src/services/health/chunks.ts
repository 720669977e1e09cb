import { forEachInSlices } from '../../utils/time-slicer';
import type { Accounts } from '../accounts/accounts';
import type { Catalog } from '../catalog/catalog';
import { isStored } from '../catalog/file-view';
import type { Chunk, ChunkRef, Version } from '../catalog/model';
import { FILE_KIND } from '../catalog/record';

export function listRemovedAccountIds(accounts: Accounts): string[] {
  return accounts
    .listAccounts({ includeRemoved: true })
    .filter(({ status }) => status === 'removed')
    .map(({ id }) => id);
}

/**
 * The accounts that have a stored replica of the chunk. An account that is unreachable, or that
 * this device is not signed in to, is still a holder: only removing it ends that.
 */
export function listHolderIds(chunk: Chunk, removedAccountIds: readonly string[]): string[] {
  const accountIds = chunk.replicas.filter(isStored).map(({ accountId }) => accountId);
  return [...new Set(accountIds)].filter((accountId) => !removedAccountIds.includes(accountId));
}

export function getChunkKey({ fileId, versionId, chunkIndex }: ChunkRef): string {
  return `${fileId}/${versionId}/${chunkIndex}`;
}

/** Visits every chunk of every version, including those of trashed and system files. */
export function forEachChunk(
  catalog: Catalog,
  visitChunk: (chunk: Chunk, ref: ChunkRef, version: Version) => void,
): Promise<void> {
  const fileIds = Array.from(catalog.records.getEntries(FILE_KIND).keys());
  return forEachInSlices(catalog.ports.clock, fileIds, (fileId) => {
    for (const version of catalog.getVersions(fileId)) {
      for (const chunk of version.chunks) {
        visitChunk(chunk, { fileId, versionId: version.id, chunkIndex: chunk.index }, version);
      }
    }
  });
}
