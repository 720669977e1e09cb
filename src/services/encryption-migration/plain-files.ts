import type { Catalog } from '../catalog/catalog';
import { SYSTEM_FOLDER_ID, type FileItem } from '../catalog/model';

/** Leaves out the system files, which their pack stores rewrite once the pool has a password. */
function listUserFiles(catalog: Catalog): FileItem[] {
  return catalog.listAllFiles().filter(({ folderId }) => folderId !== SYSTEM_FOLDER_ID);
}

function selectPlainFiles(catalog: Catalog, files: FileItem[]): FileItem[] {
  const entries = catalog.records.getTaggedEntries('plainHistory');
  const plainHistoryIds = new Set(Array.from(entries, ({ id }) => id));
  return files.filter((file) => !file.encrypted || plainHistoryIds.has(file.id));
}

/** The files, trashed ones included, of which any version is not encrypted. */
export function listPlainFiles(catalog: Catalog): FileItem[] {
  return selectPlainFiles(catalog, listUserFiles(catalog));
}

/** `plainBytes` is an estimate: it counts each file at the size of its current version. */
export function getPlainFileStats(catalog: Catalog) {
  const files = listUserFiles(catalog);
  const plainFiles = selectPlainFiles(catalog, files);
  return {
    fileCount: files.length,
    plainCount: plainFiles.length,
    plainBytes: plainFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  };
}
