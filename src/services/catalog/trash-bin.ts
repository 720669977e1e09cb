import type { Catalog } from './catalog';
import { createTombstone } from './file-fields';
import { assertTreeFits, getParentId, listFolderTree } from './folders';
import { sortByKey } from './key-sort';
import { ROOT_FOLDER_ID, type FileItem, type Folder, type ItemRef } from './model';
import { FILE_KIND, FOLDER_KIND, INITIAL_STAMP, type Field } from './record';

/** Something that the user trashed. A trashed folder's contents are not listed separately. */
export interface TrashItem extends ItemRef {
  name: string;
  trashedAt: number;
  sizeBytes: number;
}

/** The most recently trashed first. */
export function listTrash(catalog: Catalog): TrashItem[] {
  const items: TrashItem[] = [];
  catalog.tree.listFolders().forEach(({ id, name, trashedAt }) => {
    if (trashedAt === null) return;
    const { sizeBytes } = catalog.getFolderStats(id);
    items.push({ type: 'folder', id, name, trashedAt, sizeBytes });
  });
  for (const { id, name, trashedAt, sizeBytes } of catalog.listTaggedFiles('trashed')) {
    if (trashedAt !== null) items.push({ type: 'file', id, name, trashedAt, sizeBytes });
  }
  return sortByKey(items, { getKey: ({ trashedAt }) => -trashedAt });
}

export function trashItems(catalog: Catalog, refs: ItemRef[]): Promise<void> {
  const trashed = catalog.ports.clock.getTime();
  return catalog.mutateEach(refs, (ref) => {
    if (catalog.getItem(ref)?.trashedAt === null)
      catalog.writeValues(ref.type, ref.id, { trashed });
  });
}

function findRestoreFolderId(catalog: Catalog, item: FileItem | Folder): string {
  const ancestors = catalog.tree.getPath(getParentId(item)).reverse();
  return ancestors.find(({ id }) => catalog.isFolderWritable(id))?.id ?? ROOT_FOLDER_ID;
}

/**
 * An item returns to its nearest ancestor that is still live, numbered if its name is taken.
 * Rejects with `folderTooDeep` at the first folder that no longer fits; earlier ones stay restored.
 */
export function restoreItems(catalog: Catalog, refs: ItemRef[]): Promise<void> {
  // Ancestors come first, so that an item restored along with its folder returns to that folder.
  const getDepth = ({ id }: ItemRef) => catalog.tree.getPath(id).length;
  const orderedRefs = refs
    .filter(({ type }) => type === 'folder')
    .sort((left, right) => getDepth(left) - getDepth(right))
    .concat(refs.filter(({ type }) => type === 'file'));

  return catalog.mutateEach(orderedRefs, (ref) => {
    const item = catalog.getItem(ref);
    if (!item) return;
    const parent = findRestoreFolderId(catalog, item);
    const hasMoved = parent !== getParentId(item);
    if (item.trashedAt === null && !hasMoved) return;
    if (ref.type === 'folder') assertTreeFits(catalog, ref.id, parent);
    const name = catalog.getUniqueName(parent, item.name, ref.type);
    catalog.writeValues(ref.type, ref.id, {
      trashed: null,
      ...(hasMoved && { parent }),
      ...(name !== item.name && { name }),
    });
  });
}

/** Ends only the versions that this device has seen. Any other leaves the file live. */
function purgeFile(catalog: Catalog, fileId: string): void {
  const { versions, droppedVersions } = catalog.records.readFile(fileId);
  if (versions.length === 0) return;
  const stamp = catalog.records.clock.createStamp();
  const fields: Field[] = [
    ['name', stamp, null],
    ['trashed', stamp, null],
  ];
  for (const { version } of versions.concat(droppedVersions)) {
    fields.push(createTombstone(`version/${version.id}`));
    fields.push([`purged/${version.id}`, INITIAL_STAMP, version.sha256]);
  }
  catalog.writeFields(FILE_KIND, fileId, fields);
}

/** Deletes forever. Whatever was trashed separately inside a purged folder stays in the trash. */
export async function purgeItems(catalog: Catalog, refs: ItemRef[]): Promise<void> {
  const folders = refs.flatMap(({ type, id }) =>
    type === 'folder' ? listFolderTree(catalog, id) : [],
  );
  const files = [
    ...refs.filter(({ type }) => type === 'file'),
    ...folders.flatMap(({ id }) => catalog.listFiles(id)),
  ];
  // Contents go before their folders, so that an interruption spills nothing into the root.
  await catalog.mutateEach(files, ({ id }) => purgeFile(catalog, id));
  await catalog.mutateEach(folders.reverse(), ({ id }) =>
    catalog.writeFields(FOLDER_KIND, id, [createTombstone('name')]),
  );
}
