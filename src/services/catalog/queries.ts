import { forEachInSlices } from '../common/time-slicer';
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
  for (const { id } of listFolderTree(catalog, ROOT_FOLDER_ID)) {
    if (!catalog.mayHaveFileAbove(id, field, threshold)) continue;
    // Files are listed roughly oldest first, so the reverse order raises the threshold early.
    for (const file of catalog.listFiles(id).reverse()) {
      if (file[field] <= threshold || candidates.push(file) < 2 * limit) continue;
      candidates = selectTop(candidates);
      threshold = candidates[limit - 1]?.[field] ?? threshold;
    }
  }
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
  return listFolderTree(catalog, ROOT_FOLDER_ID).flatMap(({ id }) =>
    catalog.listFiles(id).filter((file) => file.starred),
  );
}

/** Groups of live, non-empty files with one content, the most reclaimable first. */
export async function listDuplicateGroups(catalog: Catalog): Promise<DuplicateGroup[]> {
  await catalog.prepareLookups();
  const groups: DuplicateGroup[] = [];
  await forEachInSlices(catalog.ports.clock, catalog.listSameHashGroups(), (sameHashFiles) => {
    const files = sameHashFiles
      .filter((file) => file.sizeBytes > 0 && catalog.isFileLive(file))
      .sort((left, right) => left.createdAt - right.createdAt);
    const [, duplicate] = files;
    if (!duplicate) return;
    const reclaimableBytes = (files.length - 1) * duplicate.sizeBytes;
    groups.push({ sha256: duplicate.sha256, files, reclaimableBytes });
  });
  return groups.sort((left, right) => right.reclaimableBytes - left.reclaimableBytes);
}
