/**
 * A folder's id comes from its path, so unrelated pools use the same ids. Merged as they are, one
 * pool's records would rename, trash or purge the other's folders. These functions prevent that,
 * and must run before the catalog merges the records of another pool.
 */
import { forEachInSlices } from '../../utils/time-slicer';
import type { Catalog } from './catalog';
import { deriveId } from './derived-id';
import {
  FieldReader,
  FILE_KIND,
  FOLDER_KIND,
  mergeFields,
  type Field,
  type IndexRecord,
} from './record';

const EDITABLE_KEYS = ['parent', 'name', 'trashed'];

/** Merges another pool's record into `fieldsById` if it is a folder's. */
export function collectFolderFields(
  fieldsById: Map<string, Field[]>,
  [kind, id, fields]: IndexRecord,
): void {
  if (kind === FOLDER_KIND) fieldsById.set(id, mergeFields(fieldsById.get(id) ?? [], fields));
}

/** For a catalog without files, whose trashed and purged folders hold nothing. */
export function clearDeletedFolders(catalog: Catalog): void {
  const folderIds = Array.from(catalog.records.getEntries(FOLDER_KIND).keys());
  const deletedIds = folderIds.filter((id) => !catalog.isFolderWritable(id));
  catalog.batchChanges(() =>
    deletedIds.forEach((id) => catalog.records.clearRecord(FOLDER_KIND, id)),
  );
}

function isCreatedTwice(left: FieldReader, right: FieldReader): boolean {
  return (
    left.hasField('created') &&
    right.hasField('created') &&
    left.getValue('created', 0) !== right.getValue('created', 0)
  );
}

/** True if the two folders were created separately and an edit has made them differ. */
function isCollision(localFields: Field[], otherFields: Field[]): boolean {
  const local = new FieldReader(localFields);
  const other = new FieldReader(otherFields);
  const isDifferent = (key: string) => local.getValue(key, null) !== other.getValue(key, null);
  return isCreatedTwice(local, other) && EDITABLE_KEYS.some(isDifferent);
}

/** By present id. Every device of the pool derives the same ones. */
function deriveNewIds(catalog: Catalog, collidingIds: Set<string>): Map<string, string> {
  const folders = catalog.tree
    .listFolders()
    .filter((folder) => catalog.tree.getPath(folder.id).some(({ id }) => collidingIds.has(id)));
  return new Map(
    folders.map(({ id, createdAt }) => [id, deriveId(catalog.ports.crypto, id, createdAt)]),
  );
}

function replaceParentId(fields: Field[], newIds: Map<string, string>): Field[] {
  return fields.map(([key, stamp, value]) => {
    const newParentId = key === 'parent' ? newIds.get(value as string) : undefined;
    return [key, stamp, newParentId ?? value];
  });
}

/** Uses the lowest stamp that wins, so that a second device's merge undoes no later move. */
function reparentFile(catalog: Catalog, fileId: string, newIds: Map<string, string>): void {
  const reader = new FieldReader(catalog.records.readFields(FILE_KIND, fileId));
  const newParentId = newIds.get(reader.getValue('parent', ''));
  if (newParentId === undefined) return;
  catalog.writeFields(FILE_KIND, fileId, [['parent', reader.getStamp('parent') + 1, newParentId]]);
}

/** Gives new ids to the folders that collide with one of `otherFieldsById`, and to their subfolders. */
export async function resolveFolderCollisions(
  catalog: Catalog,
  otherFieldsById: Map<string, Field[]>,
): Promise<void> {
  const { records } = catalog;
  const collidingIds = new Set<string>();
  await forEachInSlices(catalog.ports.clock, Array.from(otherFieldsById), ([id, otherFields]) => {
    if (isCollision(records.readFields(FOLDER_KIND, id), otherFields)) collidingIds.add(id);
  });
  const newIds = deriveNewIds(catalog, collidingIds);
  await catalog.mutateEach(Array.from(newIds), ([id, newId]) =>
    catalog.writeFields(
      FOLDER_KIND,
      newId,
      replaceParentId(records.readFields(FOLDER_KIND, id), newIds),
    ),
  );

  const { sequence } = records;
  const fileIds: string[] = [];
  await catalog.forEachFileInSlices(({ id, folderId }) => {
    if (newIds.has(folderId)) fileIds.push(id);
  });
  await catalog.mutateEach(fileIds, (id) => reparentFile(catalog, id, newIds));

  catalog.batchChanges(() => {
    // An upload may have ended since the scan began.
    for (const entry of records.listEntriesSince(sequence)) {
      const file = records.getEntryFile(entry);
      if (file && newIds.has(file.folderId)) reparentFile(catalog, file.id, newIds);
    }
    for (const id of [...newIds.keys(), ...collidingIds]) records.clearRecord(FOLDER_KIND, id);
  });
  await catalog.flush();
}

/** By former id: the ids that `resolveFolderCollisions` has assigned, over any number of merges. */
async function findAssignedIds(
  { ports, records }: Catalog,
  formerFieldsById: Map<string, Field[]>,
): Promise<Map<string, string>> {
  const newIds = new Map<string, string>();
  await forEachInSlices(ports.clock, Array.from(formerFieldsById), ([id, fields]) => {
    const createdAt = new FieldReader(fields).getValue('created', 0);
    let newId = deriveId(ports.crypto, id, createdAt);
    while (records.getEntries(FOLDER_KIND).has(newId)) {
      newIds.set(id, newId);
      newId = deriveId(ports.crypto, newId, createdAt);
    }
  });
  return newIds;
}

/** True if the catalog contains each folder of a former pool as `resolveFolderCollisions` left it. */
export async function containsFolders(
  catalog: Catalog,
  formerFieldsById: Map<string, Field[]>,
): Promise<boolean> {
  const { ports, records } = catalog;
  const newIds = await findAssignedIds(catalog, formerFieldsById);
  let isContained = true;
  await forEachInSlices(ports.clock, Array.from(formerFieldsById), ([id, fields]) => {
    const former = new FieldReader(fields);
    const stored = new FieldReader(records.readFields(FOLDER_KIND, id));
    // A purged folder that collides is discarded instead of getting a new id.
    const isDiscarded = former.getValue('name', null) === null && isCreatedTwice(former, stored);
    isContained &&=
      isDiscarded ||
      records.containsRecord([FOLDER_KIND, id, fields]) ||
      records.containsRecord([FOLDER_KIND, newIds.get(id) ?? id, replaceParentId(fields, newIds)]);
  });
  return isContained;
}
