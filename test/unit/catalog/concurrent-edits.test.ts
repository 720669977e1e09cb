import { beforeEach, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { renameItem, setStarred } from '../../../src/services/catalog/edits';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import { purgeItems, restoreItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { removeOldVersions, restoreVersion } from '../../../src/services/catalog/versions';
import {
  addFile,
  addVersion,
  createReplica,
  createVersion,
  forkCatalog,
  getChunkRef,
  listGarbageIds,
  listPaths,
  openCatalog,
  syncCatalogs,
  toFileRef,
  toFolderRef,
} from './catalog-harness';

const HOUR_MS = 3_600_000;
let left, right, folder, file, ref, replicas;

beforeEach(async () => {
  left = await openCatalog();
  folder = ensureFolderPath(left, ROOT_FOLDER_ID, ['A']);
  file = addFile(left, 'a.txt', {
    folderId: folder.id,
    version: createVersion('x', ['one', 'two']),
  });
  ref = getChunkRef(file);
  replicas = left.getChunk(ref).replicas;
  right = await forkCatalog(left);
});

test('edits to different fields of one file all survive', async () => {
  await setStarred(left, [file.id], true);
  await moveItems(left, [toFileRef(file)], ROOT_FOLDER_ID);
  renameItem(right, toFileRef(file), 'b.txt');
  right.removeReplica(ref, replicas[0].id);
  syncCatalogs(left, right);
  expect(left.getFile(file.id)).toMatchObject({
    starred: true,
    name: 'b.txt',
    folderId: ROOT_FOLDER_ID,
  });
  expect(left.getChunk(ref).replicas).toEqual([replicas[1]]);
});

test('a device with a slow clock overrides an edit that it has seen', () => {
  right.ports.clockSkew.offsetMs = -HOUR_MS;
  renameItem(left, toFileRef(file), 'first');
  syncCatalogs(left, right);
  renameItem(right, toFileRef(file), 'a second');
  syncCatalogs(left, right);
  expect(listPaths(left)).toEqual(['A/a second']);
});

test('a later check time does not clear a concurrent finding of damage', () => {
  right.ports.clockSkew.offsetMs = HOUR_MS;
  left.updateReplica(ref, replicas[0].id, { state: 'damaged' });
  right.updateReplica(ref, replicas[0].id, { state: 'stored', checkedAt: 5 });
  syncCatalogs(left, right);
  expect(left.getChunk(ref).replicas[0]).toMatchObject({ state: 'damaged', checkedAt: 5 });
});

test('two devices that each remove a different replica remove neither', () => {
  left.removeReplica(ref, replicas[0].id);
  right.removeReplica(ref, replicas[1].id);
  syncCatalogs(left, right);
  expect(left.getChunk(ref).replicas).toEqual(replicas);
  expect(listGarbageIds(left, file)).toEqual([]);
});

test('a removal is void if the other replica turns out to be damaged', () => {
  left.removeReplica(ref, replicas[0].id);
  right.updateReplica(ref, replicas[1].id, { state: 'damaged' });
  syncCatalogs(left, right);
  expect(left.getChunk(ref).replicas).toContainEqual(replicas[0]);
});

describe('after two devices each remove a different version', () => {
  beforeEach(() => {
    addVersion(left, file);
    syncCatalogs(left, right);
    removeOldVersions(left, file.id);
    restoreVersion(right, file.id, file.currentVersionId);
    removeOldVersions(right, file.id);
    syncCatalogs(left, right);
  });

  test('neither is removed', () => {
    expect(left.getVersions(file.id)).toHaveLength(2);
    expect(listGarbageIds(left, file)).toEqual([]);
  });

  test('replacing a namesake with the file keeps its content', async () => {
    const { sha256 } = left.getFile(file.id);
    addFile(left, 'a.txt');
    await moveItems(left, [toFileRef(file)], ROOT_FOLDER_ID, 'replace');
    expect(left.findFilesByHash(sha256)).toMatchObject([{ folderId: ROOT_FOLDER_ID }]);
  });
});

test('a migration follows a version that was concurrently moved to another file', async () => {
  const target = addFile(left, 'a.txt');
  await moveItems(left, [toFileRef(file)], ROOT_FOLDER_ID, 'replace');
  const migrated = createReplica('three');
  right.addReplica(ref, migrated);
  for (const { id } of replicas) right.removeReplica(ref, id);
  syncCatalogs(left, right);
  expect(left.getChunk({ ...ref, fileId: target.id }).replicas).toEqual([migrated]);
});

describe('purge', () => {
  test('is final against a later restore', async () => {
    await trashItems(left, [toFileRef(file)]);
    syncCatalogs(left, right);
    right.ports.clockSkew.offsetMs = HOUR_MS;
    await purgeItems(left, [toFileRef(file)]);
    await restoreItems(right, [toFileRef(file)]);
    restoreVersion(right, file.id, file.currentVersionId);
    syncCatalogs(left, right);
    expect(right.isPurged(file.id)).toBe(true);
  });

  test('leaves an unseen version as a live, named file', async () => {
    left.ports.clockSkew.offsetMs = HOUR_MS;
    const unseen = addVersion(right, file);
    await trashItems(left, [toFileRef(file)]);
    await purgeItems(left, [toFileRef(file)]);
    syncCatalogs(left, right);
    expect(listPaths(left)).toEqual(['A/a.txt']);
    expect(left.getVersions(file.id)).toEqual([unseen]);
  });

  test('of a folder leaves its unseen files and subfolders in the root', async () => {
    addFile(right, 'b.txt', { folderId: folder.id });
    addFile(right, 'c.txt', { folderId: ensureFolderPath(right, folder.id, ['B']).id });
    await purgeItems(left, [toFolderRef(folder)]);
    syncCatalogs(left, right);
    expect(listPaths(left)).toEqual(['B/c.txt', 'b.txt']);
    expect(left.findFileByName(ROOT_FOLDER_ID, 'b.txt').folderId).toBe(ROOT_FOLDER_ID);
  });
});

describe('folders', () => {
  test('the same path created on two devices is one folder', () => {
    for (const [catalog, name] of [
      [left, 'b'],
      [right, 'c'],
    ]) {
      addFile(catalog, name, { folderId: ensureFolderPath(catalog, folder.id, ['B', 'C']).id });
    }
    syncCatalogs(left, right);
    expect(left.getFolderStats(folder.id)).toMatchObject({ fileCount: 3, folderCount: 2 });
  });

  test('of two moves that form a cycle, the earlier one stands', async () => {
    const other = ensureFolderPath(left, ROOT_FOLDER_ID, ['B']);
    syncCatalogs(left, right);
    right.ports.clockSkew.offsetMs = HOUR_MS;
    await moveItems(left, [toFolderRef(folder)], other.id);
    await moveItems(right, [toFolderRef(other)], folder.id);
    syncCatalogs(left, right);
    expect([listPaths(left), listPaths(right)]).toEqual([['B/A/a.txt'], ['B/A/a.txt']]);
  });
});

describe('tables', () => {
  const schema = z.object({ label: z.string(), order: z.number() });
  const getTable = (catalog) => catalog.getTable('rows', schema);

  beforeEach(() => {
    getTable(left).updateRow('row', { label: 'old', order: 0 });
    syncCatalogs(left, right);
  });

  test('saving a whole row overrides only the fields that changed', () => {
    right.ports.clockSkew.offsetMs = HOUR_MS;
    getTable(left).updateRow('row', { label: 'new' });
    getTable(right).updateRow('row', { label: 'old', order: 1 });
    syncCatalogs(left, right);
    expect(getTable(right).listRows()).toEqual([{ id: 'row', label: 'new', order: 1 }]);
  });

  test('a concurrent edit does not undo a removal', () => {
    getTable(left).removeRow('row');
    getTable(right).updateRow('row', { order: 1 });
    syncCatalogs(left, right);
    expect(getTable(right).getRow('row')).toBeUndefined();
  });

  test('a removed row can be added again', () => {
    getTable(left).removeRow('row');
    getTable(left).updateRow('row', { label: 'again' });
    expect(getTable(left).getRow('row')).toMatchObject({ label: 'again' });
  });
});
