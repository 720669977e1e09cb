import type { FileItem, Folder, ItemRef } from './model';

export type Item = FileItem | Folder;

export function isFile(item: Item): item is FileItem {
  return 'folderId' in item;
}

export function toItemRef(item: Item): ItemRef {
  return { type: isFile(item) ? 'file' : 'folder', id: item.id };
}
