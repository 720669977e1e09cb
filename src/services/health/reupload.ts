import type { FileItem } from '../catalog/model';
import { hashFile } from '../common/hash-file';
import type { Core } from '../core';
import type { LocalCopies } from '../local-copies/local-copies';
import { isFinished, type UploadRequest } from '../transfers/transfer';

type ReuploadDependencies = Core & { localCopies: LocalCopies };

/** Returns null unless the device has the file's exact content. */
async function createReuploadRequest(
  { catalog, localCopies, ports }: ReuploadDependencies,
  { id: fileId, name, folderId, sizeBytes, sha256, currentVersionId }: FileItem,
): Promise<UploadRequest | null> {
  const sourceUri = await localCopies.findLocalUri(fileId);
  if (!sourceUri || (await ports.files.statFile(sourceUri))?.sizeBytes !== sizeBytes) return null;
  if ((await hashFile(ports, { uri: sourceUri, sizeBytes })) !== sha256) return null;
  const copies = catalog.getVersion(fileId, currentVersionId)?.requiredCopies;
  return {
    fileId,
    name,
    folderId,
    sizeBytes,
    sourceUri,
    copies,
    replacesVersionId: currentVersionId,
  };
}

/**
 * Replaces the current version of each of `files` whose content is still on the device. Returns how
 * many are being uploaded.
 */
export async function reuploadFiles(
  deps: ReuploadDependencies,
  files: FileItem[],
): Promise<number> {
  const queuedVersionIds = new Set(
    deps.transfers.list
      .listTransfers()
      .filter((transfer) => transfer.state !== 'failed' && !isFinished(transfer))
      .map((transfer) => transfer.direction === 'up' && transfer.replacesVersionId),
  );
  const unqueuedFiles = files.filter((file) => !queuedVersionIds.has(file.currentVersionId));
  const requests: UploadRequest[] = [];
  for (const file of unqueuedFiles) {
    const request = await createReuploadRequest(deps, file);
    if (request) requests.push(request);
  }
  await deps.transfers.enqueueUploads(requests);
  return files.length - unqueuedFiles.length + requests.length;
}
