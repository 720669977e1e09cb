import { sumSizes } from '../../utils/bytes';
import type { Catalog } from '../catalog/catalog';
import type { FolderStats } from '../catalog/folder-contents';
import type { Item } from '../catalog/items';
import { ROOT_FOLDER_ID, type Folder } from '../catalog/model';
import { listFolder } from '../catalog/sorting';

/** A top-level folder, or the root folder standing for the files directly in it. */
export interface RestoreSource {
  folder: Folder;
  items: Item[];
  stats: FolderStats;
}

/** Together the sources make up the whole pool. */
export function listRestoreSources(catalog: Catalog): RestoreSource[] {
  const order = { sortField: 'name', sortDescending: false } as const;
  const { folders, files } = listFolder(catalog, ROOT_FOLDER_ID, order);
  const sources = folders.map((folder): RestoreSource => ({
    folder,
    items: [folder],
    stats: catalog.getFolderStats(folder.id),
  }));
  const root = catalog.getFolder(ROOT_FOLDER_ID);
  if (root && files.length > 0) {
    const stats = { fileCount: files.length, folderCount: 0, sizeBytes: sumSizes(files) };
    sources.push({ folder: root, items: files, stats });
  }
  return sources;
}

export function sumSourceStats(sources: RestoreSource[]): FolderStats {
  const total = { fileCount: 0, folderCount: 0, sizeBytes: 0 };
  for (const { stats } of sources) {
    total.fileCount += stats.fileCount;
    total.folderCount += stats.folderCount;
    total.sizeBytes += stats.sizeBytes;
  }
  return total;
}
