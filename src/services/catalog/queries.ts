import { getOrCreate } from '../../utils/maps';
import type { Catalog } from './catalog';
import { listFolderTree } from './folders';
import { ROOT_FOLDER_ID, type FileItem } from './model';

export interface DuplicateGroup {
  sha256: string;
  /** The oldest first. */
  files: FileItem[];
  /** The size of all the files but one. */
  reclaimableBytes: number;
}

/** The files below `folderId` that are not trashed and are under no trashed subfolder. */
export function listLiveFiles(catalog: Catalog, folderId = ROOT_FOLDER_ID): FileItem[] {
  const files: FileItem[] = [];
  for (const folder of listFolderTree(catalog, folderId)) {
    catalog.listFiles(folder.id).forEach((file) => files.push(file));
  }
  return files;
}

/** Sorts only the files that beat the lowest value kept so far, instead of the whole pool. */
function listTopFiles(
  catalog: Catalog,
  field: 'createdAt' | 'sizeBytes',
  limit: number,
): FileItem[] {
  const selectTop = (files: FileItem[]) =>
    files.sort((a, b) => b[field] - a[field]).slice(0, limit);
  let candidates: FileItem[] = [];
  let threshold = -Infinity;
  // Files are listed roughly oldest first, so the reverse order raises the threshold early.
  listLiveFiles(catalog)
    .reverse()
    .forEach((file) => {
      if (file[field] <= threshold || candidates.push(file) < 2 * limit) return;
      candidates = selectTop(candidates);
      threshold = candidates[limit - 1]?.[field] ?? threshold;
    });
  return selectTop(candidates);
}

/** The most recently added first. */
export function listRecentFiles(catalog: Catalog, limit: number): FileItem[] {
  return listTopFiles(catalog, 'createdAt', limit);
}

export function listLargestFiles(catalog: Catalog, limit: number): FileItem[] {
  return listTopFiles(catalog, 'sizeBytes', limit);
}

export function listStarredFiles(catalog: Catalog): FileItem[] {
  return listLiveFiles(catalog).filter((file) => file.starred);
}

/** Groups of live, non-empty files with one content, the most reclaimable first. */
export function listDuplicateGroups(catalog: Catalog): DuplicateGroup[] {
  const firstFiles = new Map<string, FileItem>();
  const groups = new Map<string, DuplicateGroup>();
  listLiveFiles(catalog).forEach((file) => {
    const { sha256, sizeBytes } = file;
    const first = getOrCreate(firstFiles, sha256, () => file);
    if (first === file || sizeBytes === 0) return;
    const group = getOrCreate(groups, sha256, () => ({
      sha256,
      files: [first],
      reclaimableBytes: 0,
    }));
    group.files.push(file);
    group.reclaimableBytes += sizeBytes;
  });
  groups.forEach(({ files }) => files.sort((left, right) => left.createdAt - right.createdAt));
  return Array.from(groups.values()).sort((a, b) => b.reclaimableBytes - a.reclaimableBytes);
}
