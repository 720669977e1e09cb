import { concatArrays } from '../../utils/arrays';
import { forEachInSlices } from '../../utils/time-slicer';
import type { Catalog } from './catalog';
import { listFolderTree } from './folders';
import { sortByKey, sortByKeyInSlices } from './key-sort';
import { ROOT_FOLDER_ID, type FileItem } from './model';
import { FILE_KIND } from './record';
import type { UpperBounds } from './record-entry';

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

/** Reads pages by their upper bound, and stops at one that cannot beat the files kept so far. */
function listTopFiles(catalog: Catalog, field: keyof UpperBounds, limit: number): FileItem[] {
  const pages = sortByKey(catalog.records.listPages(FILE_KIND), {
    getKey: ({ upperBounds }) => upperBounds[field],
    isDescending: true,
  });
  const selectTop = (files: FileItem[]) =>
    sortByKey(files, { getKey: (file) => -file[field] }).slice(0, limit);
  let candidates: FileItem[] = [];
  let threshold = -Infinity;
  for (const page of pages) {
    if (page.upperBounds[field] <= threshold) break;
    const pageFiles = catalog.records.getPageFiles(page);
    // Of files that tie, the one that was added later comes first.
    for (let index = pageFiles.length - 1; index >= 0; index--) {
      const storedFile = pageFiles[index];
      const file = storedFile && storedFile[field] > threshold && catalog.getFile(storedFile.id);
      if (!file || !catalog.isFileLive(file) || candidates.push(file) < 2 * limit) continue;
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
  return sortByKeyInSlices(catalog.ports.clock, groups, { getKey });
}
