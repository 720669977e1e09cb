import type { Catalog } from '../catalog/catalog';
import { SYSTEM_FOLDER_ID, type FileItem } from '../catalog/model';

/** Leaves out the system files, which their pack stores rewrite once the pool has a password. */
function forEachUserFile(
  catalog: Catalog,
  visitFile: (file: FileItem, isPlain: boolean) => void,
): Promise<void> {
  return catalog.forEachFileInSlices((file) => {
    if (file.folderId === SYSTEM_FOLDER_ID) return;
    visitFile(file, !file.encrypted || catalog.getSummary(file.id).tags.includes('plainHistory'));
  });
}

/** The files, trashed ones included, of which any version is not encrypted. */
export async function listPlainFiles(catalog: Catalog): Promise<FileItem[]> {
  const files: FileItem[] = [];
  await forEachUserFile(catalog, ({ id }, isPlain) => {
    // `getFile` gives a `folderId` that exists, which an upload needs.
    const file = isPlain && catalog.getFile(id);
    if (file) files.push(file);
  });
  return files;
}

/** `plainBytes` is an estimate: it counts each file at the size of its current version. */
export async function getPlainFileStats(catalog: Catalog) {
  const stats = { fileCount: 0, plainCount: 0, plainBytes: 0 };
  await forEachUserFile(catalog, ({ sizeBytes }, isPlain) => {
    stats.fileCount++;
    if (!isPlain) return;
    stats.plainCount++;
    stats.plainBytes += sizeBytes;
  });
  return stats;
}
