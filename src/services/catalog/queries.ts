import { concatArrays } from '../../utils/arrays';
import { createTimeSlicer, forEachInSlices } from '../common/time-slicer';
import type { Catalog } from './catalog';
import { listFolderTree } from './folders';
import { sortByKeyInSlices } from './key-sort';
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
  return concatArrays(listFolderTree(catalog, folderId).map(({ id }) => catalog.listFiles(id)));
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
    const files = catalog.listFiles(id);
    // Files are listed roughly oldest first, so the reverse order raises the threshold early.
    for (let index = files.length - 1; index >= 0; index--) {
      const file = files[index] as FileItem;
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
  return catalog.listTaggedFiles('starred').filter((file) => catalog.isFileLive(file));
}

/** The sizes of current versions, including those of trashed and system files. */
export async function collectFileSizes(catalog: Catalog): Promise<Set<number>> {
  const sizes = new Set<number>();
  await catalog.forEachFileInSlices(({ sizeBytes }) => sizes.add(sizeBytes));
  return sizes;
}

/** Groups of live, non-empty files with one content, the most reclaimable first. */
export async function listDuplicateGroups(catalog: Catalog): Promise<DuplicateGroup[]> {
  await catalog.prepareLookups();
  const groups: DuplicateGroup[] = [];
  await forEachInSlices(catalog.ports.clock, catalog.listSharedHashes(), (sha256) => {
    const files = catalog
      .findFilesByHash(sha256)
      .filter((file) => file.sizeBytes > 0 && catalog.isFileLive(file))
      .sort((left, right) => left.createdAt - right.createdAt);
    const [, duplicate] = files;
    if (!duplicate) return;
    const reclaimableBytes = (files.length - 1) * duplicate.sizeBytes;
    groups.push({ sha256, files, reclaimableBytes });
  });
  const getKey = ({ reclaimableBytes }: DuplicateGroup) => -reclaimableBytes;
  return sortByKeyInSlices(groups, { getKey }, createTimeSlicer(catalog.ports.clock));
}
