import { ensureFolderPath } from '../catalog/folders';
import type { DeviceFile } from '../device-files/device-file';
import type { LocalSeen } from '../device-files/ledger';
import { getDeviceFileKind } from '../device-files/open-file';
import type { UploadRequest } from '../transfers/transfer';
import type { BackupContext } from './context';
import type { BackupRule } from './rule';
import { findUploadedVersion } from './uploaded-version';

type UploadTarget = Pick<UploadRequest, 'folderId' | 'fileId' | 'replacesVersionId'>;

/** Cameras and recorders reuse names, and the limit on versions would then erase a recording. */
function isRevisionOf(file: DeviceFile, previous: LocalSeen): boolean {
  if (previous.isPinned) return false;
  // After a failed attempt, `previous` has this photo's time but an earlier photo's `upload`.
  const hasOutdatedUpload =
    previous.upload !== undefined && previous.upload.sha256 !== previous.contents[0]?.sha256;
  const isLocationRestored =
    previous.incompleteReason === 'locationRedacted' &&
    previous.modifiedAt === file.modifiedAt &&
    !hasOutdatedUpload;
  const isDocument =
    file.type === 'file' && !['image', 'video', 'audio'].includes(getDeviceFileKind(file));
  return isLocationRestored || isDocument;
}

/** Decides whether new content repairs a pool file, becomes a version of one or becomes its own file. */
export function chooseUploadTarget(
  { catalog, rules }: BackupContext,
  rule: BackupRule,
  { file, sha256, previous }: { file: DeviceFile; sha256: string; previous: LocalSeen | undefined },
): UploadTarget {
  const lostFile = catalog.findFilesByHash(sha256).find((match) => catalog.isFileLive(match));
  if (lostFile) {
    return {
      folderId: lostFile.folderId,
      fileId: lostFile.id,
      replacesVersionId: lostFile.currentVersionId,
    };
  }

  const lostUpload = findUploadedVersion(catalog, previous?.upload, sha256);
  if (lostUpload) {
    const { folderId, id: fileId } = lostUpload.file;
    return { folderId, fileId, replacesVersionId: lostUpload.version.id };
  }

  const revised = previous && isRevisionOf(file, previous) ? previous : undefined;
  const linkedFile = revised?.upload && catalog.getFile(revised.upload.fileId);
  if (linkedFile && catalog.isFileLive(linkedFile))
    return { folderId: linkedFile.folderId, fileId: linkedFile.id };

  const directoryNames = file.type === 'file' ? [...file.directoryNames] : [];
  const folderId = ensureFolderPath(catalog, rules.resolveTargetFolderId(rule), directoryNames).id;
  // After a reinstall there is no link, only a file of this name with the previous content.
  const sameNameFile = catalog.findFileByName(folderId, file.name);
  const isPreviousContent =
    sameNameFile !== undefined && sameNameFile.sha256 === revised?.contents[0]?.sha256;
  return { folderId, fileId: isPreviousContent ? sameNameFile.id : undefined };
}
