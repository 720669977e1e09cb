import { beforeEach, describe, expect, test } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import {
  listTrash,
  purgeItems,
  restoreItems,
  trashItems,
} from '../../../src/services/catalog/trash-bin';
import { exportIndex } from '../../../src/services/pool-index/export-index';
import { importIndex } from '../../../src/services/pool-index/import-index';
import { sleep } from '../../../src/utils/async';
import { addFile, listPaths, toFileRef, toFolderRef } from '../catalog/catalog-harness';
import { connectProvider, createDevice, createProviders, setUpPoolTests } from './pool-harness';

setUpPoolTests();

// Each device has its own pool. A folder's id comes from its path, so both pools use the same ids.
let remoteProvider, localProvider, remote, local;
beforeEach(async () => {
  [remoteProvider, localProvider] = createProviders(2);
  remote = await createDevice(remoteProvider);
  local = await createDevice(localProvider);
  addPhoto(remote, 'remote.jpg');
  await sleep(1);
});

const ensureCameraFolder = ({ catalog }) =>
  ensureFolderPath(catalog, ROOT_FOLDER_ID, ['Photos', 'Camera']);
const addPhoto = (device, name) =>
  addFile(device.catalog, name, { folderId: ensureCameraFolder(device).id });
const getPhotosRef = ({ catalog }) =>
  toFolderRef(catalog.findFolderByName(ROOT_FOLDER_ID, 'Photos'));
const DELETIONS = Object.entries({ trashed: trashItems, purged: purgeItems });

describe.each(DELETIONS)('a folder that an app without files has %s', (_state, deleteItems) => {
  beforeEach(async () => {
    ensureCameraFolder(local);
    await deleteItems(local.catalog, [getPhotosRef(local)]);
    for (const device of [local, remote]) await device.poolIndex.sync();
  });

  test('is intact in the pool that it adopts', async () => {
    await connectProvider(local, remoteProvider);
    await local.poolIndex.sync();
    expect(listPaths(local.catalog)).toEqual(['Photos/Camera/remote.jpg']);
  });

  test('is intact in the export that it imports', async () => {
    const { uri } = await exportIndex(remote);
    local.ports.files.setFile(uri, remote.ports.files.getBytes(uri));
    await importIndex(local, uri);
    expect(listPaths(local.catalog)).toEqual(['Photos/Camera/remote.jpg']);
  });
});

describe('merging two pools', () => {
  let localFile;
  beforeEach(() => {
    localFile = addPhoto(local, 'local.jpg');
  });

  async function mergePools(device = local, password?) {
    await remote.poolIndex.runMaintenance();
    await connectProvider(device, remoteProvider);
    await device.poolIndex.mergePool(remote.poolIndex.getWritablePoolId(), password);
    await remote.poolIndex.sync();
  }

  test('unites the folders that have one path', async () => {
    await mergePools();
    expect(remote.catalog.getFolderStats(ROOT_FOLDER_ID)).toMatchObject({
      fileCount: 2,
      folderCount: 2,
    });
  });

  test.each(DELETIONS)('keeps a folder that only the local pool has %s', async (_, deleteItems) => {
    await deleteItems(local.catalog, [getPhotosRef(local)]);
    await mergePools();
    expect(listPaths(remote.catalog)).toEqual(['Photos/Camera/remote.jpg']);
  });

  test.each(DELETIONS)('keeps a folder that only the other pool has %s', async (_, deleteItems) => {
    remote.ports.clockSkew.offsetMs = 1000;
    await deleteItems(remote.catalog, [getPhotosRef(remote)]);
    await mergePools();
    expect(listPaths(remote.catalog)).toEqual(['Photos/Camera/local.jpg']);
  });

  test('keeps a folder that an encrypted pool has purged', async () => {
    await purgeItems(remote.catalog, [getPhotosRef(remote)]);
    await remote.keyring.setUp('password');
    await mergePools(local, 'password');
    expect(listPaths(remote.catalog)).toEqual(['Photos/Camera/local.jpg']);
  });

  test("applies a rename only to its own pool's folder", async () => {
    renameItem(local.catalog, getPhotosRef(local), 'Work');
    await mergePools();
    expect(listPaths(remote.catalog)).toEqual([
      'Photos/Camera/remote.jpg',
      'Work/Camera/local.jpg',
    ]);
  });

  test('leaves a trashed folder restorable with its contents', async () => {
    await trashItems(local.catalog, [getPhotosRef(local)]);
    await mergePools();
    await restoreItems(remote.catalog, listTrash(remote.catalog));
    expect(listPaths(remote.catalog)).toContain('Photos (2)/Camera/local.jpg');
  });

  test('keeps an upload that ends during the merge out of the trash', async () => {
    remote.ports.clockSkew.offsetMs = 1000;
    await trashItems(remote.catalog, [getPhotosRef(remote)]);
    const unsubscribe = local.catalog.changes.subscribe(({ fileIds }) => {
      if (!fileIds.includes(localFile.id)) return;
      unsubscribe();
      addFile(local.catalog, 'late.jpg', { folderId: localFile.folderId });
    });
    await mergePools();
    expect(listPaths(remote.catalog)).toContain('Photos/Camera/late.jpg');
  });

  describe('again on a second device', () => {
    let secondDevice;
    beforeEach(async () => {
      renameItem(local.catalog, getPhotosRef(local), 'Work');
      await local.poolIndex.sync();
      secondDevice = await createDevice(localProvider);
      await mergePools();
    });

    test('adds no folder', async () => {
      await mergePools(secondDevice);
      expect(remote.catalog.getFolderStats(ROOT_FOLDER_ID).folderCount).toBe(4);
    });

    test('undoes no later move', async () => {
      await moveItems(remote.catalog, [toFileRef(localFile)], ROOT_FOLDER_ID);
      await sleep(1000);
      await mergePools(secondDevice);
      expect(listPaths(remote.catalog)).toContain('local.jpg');
    });
  });
});
