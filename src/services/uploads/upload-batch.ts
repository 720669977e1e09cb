import type { DirectoryEntry } from '../../ports/file-system';
import type { PickedDirectory, PickedFile } from '../../ports/sharing';
import { forEachBatch } from '../../utils/batches';
import { yieldIfDue } from '../../utils/time-slicer';
import { assertDepthLimit, ensureFolderPath } from '../catalog/folders';
import type { ConflictPolicy } from '../catalog/move';
import { sanitizeName } from '../catalog/names';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { isFinished, type Upload, type UploadRequest } from '../transfers/transfer';

export interface UploadSource extends PickedFile {
  folderId: string;
}

/** What already has a source's name in its folder: a stored file, or an unfinished upload. */
interface NameConflict {
  fileId: string;
  transferId?: string;
}

/** Resolves to the user's choice for the sources with these names, or to null to upload nothing. */
export type ConflictResolver = (names: string[]) => Promise<ConflictPolicy | null>;

function getPathKey({ folderId, name }: { folderId: string; name: string }): string {
  return `${folderId}/${sanitizeName(name)}`;
}

/** Lists each directory's files, and rejects as soon as the tree exceeds a limit of the pool. */
async function scanDirectoryTree(
  { catalog, ports, transfers }: Core,
  top: PickedDirectory,
  parentId: string,
): Promise<{ path: string[]; files: DirectoryEntry[] }[]> {
  const findFolder = (folderId: string, name: string) =>
    catalog.findFolderByName(folderId, sanitizeName(name));
  const directories = [{ ...top, path: [top.name], folder: findFolder(parentId, top.name) }];
  const listings = [];
  let newFileCount = 0;
  for (const { uri, name, path, folder } of directories) {
    await yieldIfDue(ports.clock);
    assertDepthLimit(catalog, parentId, path.length);
    const entries = await ports.files.listDirectory(uri).catch(() => {
      throw new EngineError('pickedDirectoryUnreadable', { name });
    });
    const files = entries.filter(({ isDirectory }) => !isDirectory);
    // Each file that the folder already holds may be replaced or skipped.
    const existingCount = folder ? catalog.listFiles(folder.id).length : 0;
    newFileCount += Math.max(0, files.length - existingCount);
    transfers.assertFileLimit(newFileCount);
    listings.push({ path, files });
    for (const entry of entries.filter(({ isDirectory }) => isDirectory)) {
      const subfolder = folder && findFolder(folder.id, entry.name);
      directories.push({ ...entry, path: [...path, entry.name], folder: subfolder });
    }
  }
  return listings;
}

/** Mirrors the tree of `directory` under `parentId` and lists its files. A refused tree adds no folder. */
export async function importDirectoryTree(
  core: Core,
  directory: PickedDirectory,
  parentId: string,
): Promise<UploadSource[]> {
  const listings = await scanDirectoryTree(core, directory, parentId);
  const sources: UploadSource[] = [];
  for (const { path, files } of listings) {
    await yieldIfDue(core.ports.clock);
    const folderId = ensureFolderPath(core.catalog, parentId, path).id;
    for (const { uri, name, sizeBytes } of files) {
      sources.push({ uri, name, sizeBytes, folderId, isCopy: false });
    }
  }
  return sources;
}

/** Only the first of several sources with one name conflicts: the others are always kept. */
async function findNameConflicts({ catalog, transfers }: Core, sources: UploadSource[]) {
  const uploadsByPath = new Map<string, Upload>();
  for (const transfer of transfers.list.listTransfers()) {
    if (transfer.direction === 'up' && transfer.origin === 'user' && !isFinished(transfer))
      uploadsByPath.set(getPathKey(transfer), transfer);
  }
  const conflicts = new Map<UploadSource, NameConflict>();
  const visitedPaths = new Set<string>();
  await forEachBatch(sources, (batch) => {
    for (const source of batch) {
      const path = getPathKey(source);
      const upload = uploadsByPath.get(path);
      const fileId = catalog.findFileByName(source.folderId, source.name)?.id ?? upload?.fileId;
      const transferId = upload?.fileId === fileId ? upload?.id : undefined;
      if (fileId && !visitedPaths.has(path)) conflicts.set(source, { fileId, transferId });
      visitedPaths.add(path);
    }
  });
  return conflicts;
}

export async function deletePickedCopies({ ports }: Core, files: PickedFile[]): Promise<void> {
  for (const file of files) if (file.isCopy) await ports.files.deleteEntry(file.uri);
}

function createRequest(source: UploadSource, fileId?: string): UploadRequest {
  const { uri, isCopy, name, folderId, sizeBytes } = source;
  return { sourceUri: uri, ownsSource: isCopy, name, folderId, sizeBytes, fileId };
}

/** Resolves to false, with nothing queued or deleted, if `resolveConflicts` resolves to null. */
export async function enqueueSources(
  core: Core,
  sources: UploadSource[],
  resolveConflicts: ConflictResolver,
): Promise<boolean> {
  const { catalog, transfers } = core;
  // Rejects a batch that must exceed the file limit before the slow search for conflicts.
  const maxConflictCount = catalog.getTotals().fileCount + transfers.list.unfinishedUploadCount;
  transfers.assertFileLimit(sources.length - maxConflictCount);
  const conflicts = await findNameConflicts(core, sources);
  transfers.assertFileLimit(sources.length - conflicts.size);
  const conflictingSources = [...conflicts.keys()];
  const policy =
    conflicts.size > 0
      ? await resolveConflicts(conflictingSources.map(({ name }) => name))
      : 'keepBoth';
  if (policy === null) return false;

  if (policy === 'skip') await deletePickedCopies(core, conflictingSources);
  if (policy === 'replace') {
    // An older upload that finished later would become the current version.
    const transferIds = [...conflicts.values()].flatMap(({ transferId }) => transferId ?? []);
    await transfers.cancelTransfers(transferIds);
  }
  const requests = sources
    .filter((source) => policy !== 'skip' || !conflicts.has(source))
    .map((source) =>
      createRequest(source, policy === 'replace' ? conflicts.get(source)?.fileId : undefined),
    );
  await transfers.enqueueUploads(requests);
  return true;
}
