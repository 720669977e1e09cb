import { forEachInSlices } from '../../utils/time-slicer';
import type { Catalog } from './catalog';
import { sortByKey } from './key-sort';
import type { FileItem } from './model';
import { getNameKey } from './sorting';

/** A smaller folder opens quickly enough with none of its sort keys cached. */
const MIN_FOLDER_FILE_COUNT = 5000;
/** About 3 MB of keys. */
const MAX_KEY_COUNT = 30_000;

/** Caches the sort keys of large folders, which are half the work of first opening one. */
export async function cacheNameKeys(catalog: Catalog): Promise<void> {
  const { clock } = catalog.ports;
  const fileLists: FileItem[][] = [];
  await forEachInSlices(clock, catalog.tree.listFolders(), ({ id }) => {
    const files = catalog.listFiles(id);
    if (files.length >= MIN_FOLDER_FILE_COUNT) fileLists.push(files);
  });
  let keyCount = 0;
  for (const files of sortByKey(fileLists, { getKey: ({ length }) => length })) {
    keyCount += files.length;
    if (keyCount > MAX_KEY_COUNT) return;
    await forEachInSlices(clock, files, ({ name }) => getNameKey(name));
  }
}
