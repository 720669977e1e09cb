import { beforeEach, describe, expect, test } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { removeOldVersions, restoreVersion } from '../../../src/services/catalog/versions';
import {
  addFile,
  addVersion,
  createReplica,
  createVersion,
  getChunkRef,
  listGarbageIds,
  listPaths,
  openCatalog,
  toFileRef,
  toFolderRef,
} from './catalog-harness';

let catalog;
beforeEach(async () => {
  catalog = await openCatalog();
});

const getRemoteId = (version) => version.chunks[0].replicas[0].remoteId;

describe('addVersion', () => {
  test('returns the version exactly as it was recorded', () => {
    const version = createVersion('hello', ['a', 'b']);
    expect(catalog.getVersions(addFile(catalog, 'a.txt', { version }).id)).toEqual([version]);
  });

  test('emits one change', () => {
    const file = addFile(catalog, 'a.txt');
    const changes = [];
    catalog.changes.subscribe((change) => changes.push(change));
    addVersion(catalog, file);
    expect(changes).toEqual([{ fileIds: [file.id], folderIds: [] }]);
  });

  test('a replay undoes no later edit', () => {
    const version = createVersion();
    const file = addFile(catalog, 'a.txt', { version });
    renameItem(catalog, toFileRef(file), 'b.txt');
    addVersion(catalog, file, version);
    expect(listPaths(catalog)).toEqual(['b.txt']);
    expect(catalog.getVersions(file.id)).toHaveLength(1);
  });

  test('a replay does not revive a purged version', async () => {
    const version = createVersion();
    const file = addFile(catalog, 'a.txt', { version });
    await purgeItems(catalog, [toFileRef(file)]);
    addVersion(catalog, file, version);
    expect(listPaths(catalog)).toEqual([]);
  });

  test('numbers a name that is taken in another Unicode form', () => {
    addFile(catalog, 'caf\u00e9.txt');
    expect(addFile(catalog, 'cafe\u0301.txt').name).toBe('caf\u00e9 (2).txt');
  });

  test.each(Object.entries({ trashItems, purgeItems }))(
    'falls back to the root after %s on its folder',
    async (_name, deleteItems) => {
      const folder = createFolder(catalog, ROOT_FOLDER_ID, 'Docs');
      await deleteItems(catalog, [toFolderRef(folder)]);
      addFile(catalog, 'a.txt', { folderId: folder.id });
      expect(listPaths(catalog)).toEqual(['a.txt']);
    },
  );

  test('restores a trashed file', async () => {
    const file = addFile(catalog, 'a.txt');
    await trashItems(catalog, [toFileRef(file)]);
    addVersion(catalog, file);
    expect(listPaths(catalog)).toEqual(['a.txt']);
  });

  test('creates one new file for a purged id, however often it is replayed', async () => {
    const file = addFile(catalog, 'a.txt');
    await purgeItems(catalog, [toFileRef(file)]);
    addVersion(catalog, file, addVersion(catalog, file));
    expect(listPaths(catalog)).toEqual(['a.txt']);
    expect(catalog.isPurged(file.id)).toBe(true);
  });

  test('keeps the last 10 versions and queues the oldest for deletion', () => {
    const oldest = createVersion();
    const file = addFile(catalog, 'a.txt', { version: oldest });
    const later = Array.from({ length: 10 }, () => addVersion(catalog, file));
    expect(catalog.getVersions(file.id)).toEqual(later.reverse());
    expect(listGarbageIds(catalog, file)).toEqual([getRemoteId(oldest)]);
  });

  test('a replacement takes the position and date of the version that it replaces', () => {
    const old = { ...createVersion('same'), createdAt: 5 };
    const file = addFile(catalog, 'a.txt', { version: old });
    const current = addVersion(catalog, file);
    const version = createVersion('same');
    addFile(catalog, 'ignored', { fileId: file.id, version, replacesVersionId: old.id });
    expect(catalog.getVersions(file.id)).toEqual([current, { ...version, createdAt: 5 }]);
    expect(listGarbageIds(catalog, file)).toEqual([getRemoteId(old)]);
  });

  test('a replacement of a purged version is queued for deletion', async () => {
    const file = addFile(catalog, 'a.txt');
    await purgeItems(catalog, [toFileRef(file)]);
    const version = createVersion();
    addFile(catalog, 'a.txt', {
      fileId: file.id,
      version,
      replacesVersionId: file.currentVersionId,
    });
    expect(listPaths(catalog)).toEqual([]);
    expect(listGarbageIds(catalog, file)).toContain(getRemoteId(version));
  });
});

test('restoring a version makes it current and keeps the others', () => {
  const file = addFile(catalog, 'a.txt', { modifiedAt: 7 });
  addVersion(catalog, file);
  restoreVersion(catalog, file.id, file.currentVersionId);
  expect(catalog.getFile(file.id)).toEqual(file);
  expect(catalog.getVersions(file.id)).toHaveLength(2);
});

test('removing old versions never removes the current one', () => {
  const file = addFile(catalog, 'a.txt');
  const current = addVersion(catalog, file);
  removeOldVersions(catalog, file.id, [file.currentVersionId, current.id]);
  expect(catalog.getVersions(file.id)).toEqual([current]);
});

describe('replicas', () => {
  test('stored bytes follow a migration', () => {
    const ref = getChunkRef(addFile(catalog, 'a.txt', { version: createVersion('12345', ['a']) }));
    const [original] = catalog.getChunk(ref).replicas;
    catalog.addReplica(ref, createReplica('b'));
    catalog.removeReplica(ref, original.id);
    expect([catalog.getStoredBytes('a'), catalog.getStoredBytes('b')]).toEqual([0, 5]);
  });

  test('the last stored replica cannot be removed', () => {
    const file = addFile(catalog, 'a.txt');
    const { replicas } = catalog.getChunk(getChunkRef(file));
    catalog.removeReplica(getChunkRef(file), replicas[0].id);
    expect(catalog.getChunk(getChunkRef(file)).replicas).toEqual(replicas);
    expect(listGarbageIds(catalog, file)).toEqual([]);
  });

  test('a replica added to a purged file is queued for deletion', async () => {
    const file = addFile(catalog, 'a.txt');
    await purgeItems(catalog, [toFileRef(file)]);
    const replica = createReplica('b');
    catalog.addReplica(getChunkRef(file), replica);
    expect(listGarbageIds(catalog, file)).toContain(replica.remoteId);
  });

  test('required copies apply to every version', () => {
    const file = addFile(catalog, 'a.txt');
    addVersion(catalog, file);
    catalog.setRequiredCopies(file.id, 3);
    expect(catalog.getVersions(file.id).map((version) => version.requiredCopies)).toEqual([3, 3]);
  });
});
