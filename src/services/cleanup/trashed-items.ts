import { yieldIfDue } from '../../utils/time-slicer';
import { listLiveFiles } from '../catalog/queries';
import { listTrash, purgeItems, type TrashItem } from '../catalog/trash-bin';
import type { Core } from '../core';
import { getVersionStoredBytes } from './stored-bytes';

export interface SizedTrashItem extends TrashItem {
  /** Covers every version and replica. */
  storedBytes: number;
}

/** The largest first. */
export async function listSizedTrash({ catalog, ports }: Core): Promise<SizedTrashItem[]> {
  const items: SizedTrashItem[] = [];
  for (const item of listTrash(catalog)) {
    let storedBytes = 0;
    for (const { id } of item.type === 'file' ? [item] : listLiveFiles(catalog, item.id)) {
      storedBytes += getVersionStoredBytes(catalog.getVersions(id));
      await yieldIfDue(ports.clock);
    }
    items.push({ ...item, storedBytes });
  }
  return items.sort((left, right) => right.storedBytes - left.storedBytes);
}

/** Returns the purged items. One that was restored after it was listed is left alone. */
export async function purgeTrashedItems(
  { catalog }: Core,
  items: readonly SizedTrashItem[],
): Promise<SizedTrashItem[]> {
  const trashedItems = items.filter((item) => catalog.getItem(item)?.trashedAt === item.trashedAt);
  await purgeItems(catalog, trashedItems);
  return trashedItems;
}
