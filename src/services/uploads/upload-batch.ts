import type { PickedDirectory, PickedFile } from '../../ports/sharing';
import { forEachBatch } from '../../utils/batches';
import { ensureFolderPath } from '../catalog/folders';
import type { ClashPolicy } from '../catalog/move';
import { sanitizeName } from '../catalog/names';
import { EngineError } from '../common/errors';
import { createTimeSlicer } from '../common/time-slicer';
import type { Core } from '../core';
import { isFinished, type Upload, type UploadRequest } from '../transfers/transfer';

export interface UploadSource extends PickedFile {
  folderId: string;
}

/** What already has a source's name in its folder: a stored file, or an unfinished upload. */
interface NameClash {
  fileId: string;
  transferId?: string;
}

/** Resolves to the user's choice for the sources with these names, or to null to upload nothing. */
export type ClashResolver = (names: string[]) => Promise<ClashPolicy | null>;

function getPathKey({ folderId, name }: { folderId: string; name: string }): string {
  return `${folderId}/${sanitizeName(name)}`;
}

/** Mirrors the tree of `directory` under `parentId`, and lists every file in it. */
export async function importDirectoryTree(
  { catalog, ports }: Core,
  directory: PickedDirectory,
  parentId: string,
): Promise<UploadSource[]> {
  const yieldIfDue = createTimeSlicer(ports.clock);
  const sources: UploadSource[] = [];
  const directories = [{ ...directory, parentId }];
  for (const current of directories) {
    await yieldIfDue();
    const entries = await ports.files.listDirectory(current.uri).catch(() => {
      throw new EngineError('pickedDirectoryUnreadable', { name: current.name });
    });
    const folderId = ensureFolderPath(catalog, current.parentId, [current.name]).id;
    for (const { uri, name, sizeBytes, isDirectory } of entries) {
      if (isDirectory) directories.push({ uri, name, parentId: folderId });
      else sources.push({ uri, name, sizeBytes, folderId, isCopy: false });
    }
  }
  return sources;
}

/** Only the first of several sources with one name clashes: the others are always kept. */
async function findNameClashes({ catalog, transfers }: Core, sources: UploadSource[]) {
  const uploadsByPath = new Map<string, Upload>();
  for (const transfer of transfers.list.listTransfers()) {
    if (transfer.direction === 'up' && transfer.origin === 'user' && !isFinished(transfer))
      uploadsByPath.set(getPathKey(transfer), transfer);
  }
  const clashes = new Map<UploadSource, NameClash>();
  const visitedPaths = new Set<string>();
  await forEachBatch(sources, (batch) => {
    for (const source of batch) {
      const path = getPathKey(source);
      const upload = uploadsByPath.get(path);
      const fileId = catalog.findFileByName(source.folderId, source.name)?.id ?? upload?.fileId;
      const transferId = upload?.fileId === fileId ? upload?.id : undefined;
      if (fileId && !visitedPaths.has(path)) clashes.set(source, { fileId, transferId });
      visitedPaths.add(path);
    }
  });
  return clashes;
}

export async function deletePickedCopies({ ports }: Core, files: PickedFile[]): Promise<void> {
  for (const file of files) if (file.isCopy) await ports.files.deleteEntry(file.uri);
}

function createRequest(source: UploadSource, fileId?: string): UploadRequest {
  const { uri, isCopy, name, folderId, sizeBytes } = source;
  return { sourceUri: uri, ownsSource: isCopy, name, folderId, sizeBytes, fileId };
}

/** Resolves to false, with nothing queued or deleted, if `resolveClashes` resolves to null. */
export async function enqueueSources(
  core: Core,
  sources: UploadSource[],
  resolveClashes: ClashResolver,
): Promise<boolean> {
  const clashes = await findNameClashes(core, sources);
  const clashingSources = [...clashes.keys()];
  const policy =
    clashes.size > 0 ? await resolveClashes(clashingSources.map(({ name }) => name)) : 'keepBoth';
  if (policy === null) return false;

  if (policy === 'skip') await deletePickedCopies(core, clashingSources);
  if (policy === 'replace') {
    // An older upload that finished later would become the current version.
    const transferIds = [...clashes.values()].flatMap(({ transferId }) => transferId ?? []);
    await core.transfers.cancelTransfers(transferIds);
  }
  const requests = sources
    .filter((source) => policy !== 'skip' || !clashes.has(source))
    .map((source) =>
      createRequest(source, policy === 'replace' ? clashes.get(source)?.fileId : undefined),
    );
  await core.transfers.enqueueUploads(requests);
  return true;
}
