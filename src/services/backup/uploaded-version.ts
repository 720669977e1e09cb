import type { Catalog } from '../catalog/catalog';
import type { FileItem, Version } from '../catalog/model';
import type { LocalSeen } from '../device-files/ledger';

/** The version, current or old, of a live file as which `upload` stored the content `sha256`. */
export function findUploadedVersion(
  catalog: Catalog,
  upload: LocalSeen['upload'],
  sha256: string,
): { file: FileItem; version: Version } | undefined {
  const file = upload?.sha256 === sha256 ? catalog.getFile(upload.fileId) : undefined;
  if (!file || !catalog.isFileLive(file)) return undefined;
  const version = catalog.getVersions(file.id).find((candidate) => candidate.sha256 === sha256);
  return version && { file, version };
}
