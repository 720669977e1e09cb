import type { Catalog } from './catalog';
import { createTombstone } from './file-fields';
import { isStored, type FileView, type GarbageReplica } from './file-view';
import type { Replica } from './model';
import { FILE_KIND, FINAL_STAMP, type Field } from './record';

export interface Deletion {
  fileId: string;
  path: string;
  remoteId: string;
}

/**
 * True if this device published the file's record to the account and then read the account's index
 * again. Of two devices that each do so, at least one sees the other's change.
 */
type IsConfirmed = (accountId: string) => boolean;

/**
 * A removal is void if a concurrent one took what it relied on. So before its object is deleted, it
 * must be confirmed on the accounts that hold what is kept. Returns the fields that then make the
 * removal irreversible, or null if it is not confirmed yet.
 */
function finalizeRemoval(
  view: FileView,
  { chunk, path, replica, versionId }: GarbageReplica,
  isConfirmed: IsConfirmed,
): Field[] | null {
  const hasConfirmed = (replicas: Replica[]) =>
    replicas.some(({ accountId }) => isConfirmed(accountId));
  if (!chunk) return [];
  if (view.droppedVersions.some(({ version }) => version.id === versionId)) {
    const currentChunks = view.versions[0]?.version.chunks ?? [];
    const isSafe = currentChunks.every(({ replicas }) => hasConfirmed(replicas));
    return isSafe ? [createTombstone(`version/${versionId}`)] : null;
  }
  const isSafe = !isStored(replica) || hasConfirmed(chunk.replicas.filter(isStored));
  return isSafe ? [[`state/${path}`, FINAL_STAMP, 'missing']] : null;
}

/** Only a version that was moved can belong to more than one file. */
function collectReferencedIds(catalog: Catalog, fileIds: string[], accountId: string): Set<string> {
  const relatedFileIds = fileIds
    .flatMap((fileId) => Array.from(catalog.records.readFile(fileId).ownerIds.keys()))
    .flatMap((versionId) => catalog.movedVersions.listFileIds(versionId));
  const replicas = fileIds
    .concat(relatedFileIds)
    .flatMap((fileId) => catalog.getVersions(fileId))
    .flatMap((version) => version.chunks)
    .flatMap((chunk) => chunk.replicas);
  return new Set(
    replicas.filter((replica) => replica.accountId === accountId).map(({ remoteId }) => remoteId),
  );
}

/** Returns the objects of `fileIds` on the account that may be deleted once the catalog is flushed. */
export function beginDeletions(
  catalog: Catalog,
  fileIds: string[],
  accountId: string,
  isConfirmed: (fileId: string, accountId: string) => boolean,
): Deletion[] {
  const referencedIds = collectReferencedIds(catalog, fileIds, accountId);
  const deletions: Deletion[] = [];
  for (const fileId of fileIds) {
    const view = catalog.records.readFile(fileId);
    const fields: Field[] = [];
    for (const garbage of view.garbage) {
      const { path, replica } = garbage;
      if (replica.accountId !== accountId) continue;
      const finalFields = finalizeRemoval(view, garbage, (id) => isConfirmed(fileId, id));
      if (!finalFields) continue;
      fields.push(...finalFields);
      if (referencedIds.has(replica.remoteId)) fields.push(createTombstone(`replica/${path}`));
      else deletions.push({ fileId, path, remoteId: replica.remoteId });
    }
    catalog.writeFields(FILE_KIND, fileId, fields);
  }
  return deletions;
}

export function completeDeletion(catalog: Catalog, { fileId, path }: Deletion): void {
  catalog.writeFields(FILE_KIND, fileId, [createTombstone(`replica/${path}`)]);
}
