import { beforeEach, describe, expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { renameItem } from '../../../src/services/catalog/edits';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { listPaths, toFolderRef } from '../catalog/catalog-harness';
import {
  connectProvider,
  createDevice,
  createProviders,
  getAccountId,
  listIndexPaths,
  publishFile,
  readStoredText,
  recoverProvider,
  restartDevice,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

const PASSWORD = 'password';

// `local` leaves its unencrypted pool, the former one, for the pool of `remote`.
let localProvider, remoteProvider, local, remote, formerPoolId;
beforeEach(async () => {
  [localProvider, remoteProvider] = createProviders(2);
  remote = await createDevice(remoteProvider);
  await publishFile(remote, 'remote.txt');
  local = await createDevice(localProvider);
  await publishFile(local, 'secret.txt', [localProvider]);
  formerPoolId = local.poolIndex.getWritablePoolId();
});

const listFormerPaths = (provider = localProvider) =>
  listIndexPaths(provider).filter((path) => path.startsWith(formerPoolId));

async function syncUntilIdle(device) {
  await device.poolIndex.runMaintenance();
  await sleep(1000);
}

async function setPassword(device) {
  await device.keyring.setUp(PASSWORD);
  await syncUntilIdle(device);
}

async function mergePools(device = local) {
  await connectProvider(device, remoteProvider);
  await device.poolIndex.mergePool(remote.poolIndex.getWritablePoolId(), PASSWORD);
  await syncUntilIdle(device);
}

describe('no file name stays readable', () => {
  test('after merging into an encrypted pool', async () => {
    await setPassword(remote);
    await mergePools();
    expect(readStoredText(localProvider)).not.toContain('secret.txt');
  });

  test('after setting a password on the merged pool', async () => {
    await mergePools();
    await setPassword(local);
    expect(readStoredText(localProvider)).not.toContain('secret.txt');
  });

  test('after a device that did not merge sets the password', async () => {
    await mergePools();
    await remote.poolIndex.sync();
    await setPassword(remote);
    expect(readStoredText(remoteProvider)).not.toContain('secret.txt');
  });

  test('on an account that is connected later', async () => {
    await setPassword(remote);
    await local.accounts.removeAccount(getAccountId(localProvider));
    await mergePools();
    await connectProvider(local, localProvider);
    await syncUntilIdle(local);
    expect(readStoredText(localProvider)).not.toContain('secret.txt');
  });

  test('after a merge that was interrupted once the device had changed pool', async () => {
    await setPassword(remote);
    vi.spyOn(local.keyring, 'addKeys').mockRejectedValue(new Error('Killed'));
    await expect(mergePools()).rejects.toThrow('Killed');
    local = await restartDevice(local);
    await local.poolIndex.sync();
    await local.keyring.unlock(PASSWORD);
    await syncUntilIdle(local);
    expect(readStoredText(localProvider)).not.toContain('secret.txt');
  });

  test('after an interrupted deletion and a restart', async () => {
    await mergePools();
    const lastPath = listFormerPaths().at(-1);
    localProvider.beforeRequest = ({ operation, path }) => {
      if (operation === 'delete' && path === lastPath) throw new StorageError('refused', 'Locked');
    };
    await setPassword(local);
    expect(listFormerPaths()).toContain(lastPath);
    local = await restartDevice(local);
    recoverProvider(local, localProvider);
    await syncUntilIdle(local);
    expect(listFormerPaths()).toEqual([]);
  });

  test.each([
    ['renamed', (catalog, [ref]) => renameItem(catalog, ref, 'Work')],
    ['trashed', trashItems],
    ['purged', purgeItems],
  ])('if the former pool had %s a folder that both pools created', async (_state, editItems) => {
    for (const device of [remote, local]) {
      ensureFolderPath(device.catalog, ROOT_FOLDER_ID, ['Photos', 'Camera']);
      await syncUntilIdle(device);
    }
    const folder = local.catalog.findFolderByName(ROOT_FOLDER_ID, 'Photos');
    await editItems(local.catalog, [toFolderRef(folder)]);
    await setPassword(remote);
    await mergePools();
    expect(listFormerPaths()).toEqual([]);
  });
});

test("the former pool's replicas stay", async () => {
  const replicaPath = `${formerPoolId}/data/0/replica`;
  localProvider.objects.set(replicaPath, { bytes: new Uint8Array(1), modifiedAt: Date.now() });
  await setPassword(remote);
  await mergePools();
  expect(localProvider.listDataPaths()).toContain(replicaPath);
});

test('a damaged file of the former index stays, since its records are unknown', async () => {
  await mergePools();
  const [damagedPath] = listFormerPaths();
  localProvider.objects.get(damagedPath).bytes[20] ^= 1;
  await setPassword(local);
  expect(listFormerPaths()).toEqual([damagedPath]);
});

describe('the former index stays', () => {
  let expectedPaths;
  beforeEach(async () => {
    await mergePools();
    expectedPaths = listFormerPaths();
  });

  test('while the merged pool has no password', () => {
    expect(readStoredText(localProvider, expectedPaths)).toContain('secret.txt');
  });

  test('on an account that refuses the encrypted snapshot', async () => {
    localProvider.beforeRequest = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/snapshot-'))
        throw new StorageError('refused', 'Locked');
    };
    await setPassword(local);
    expect(listFormerPaths()).toEqual(expectedPaths);
  });

  test('once the user keeps that pool separate', async () => {
    await local.poolIndex.keepPoolSeparate(formerPoolId);
    await setPassword(local);
    expect(listFormerPaths()).toEqual(expectedPaths);
  });
});

describe('with a second device in the former pool', () => {
  let secondDevice;
  beforeEach(async () => {
    secondDevice = await createDevice(localProvider);
    await mergePools();
  });

  test.each([
    ['file', () => publishFile(secondDevice, 'late.txt')],
    ['folder', () => ensureFolderPath(secondDevice.catalog, ROOT_FOLDER_ID, ['Late'])],
  ])('an index with an unmerged %s stays complete', async (_kind, addItem) => {
    await addItem();
    await syncUntilIdle(secondDevice);
    const expectedPaths = listFormerPaths();
    await setPassword(local);
    expect(listFormerPaths()).toEqual(expectedPaths);
  });

  test('unmerged records are offered for merging even if they predate the merge', async () => {
    await publishFile(secondDevice, 'late.txt');
    for (const path of listFormerPaths()) localProvider.objects.get(path).modifiedAt = 1;
    await setPassword(local);
    expect(local.poolIndex.store.getState().otherPools).toMatchObject([{ poolId: formerPoolId }]);
  });

  test('the index that it republishes is not deleted again', async () => {
    await setPassword(local);
    await syncUntilIdle(secondDevice);
    await syncUntilIdle(await restartDevice(local));
    expect(readStoredText(localProvider, listFormerPaths())).toContain('secret.txt');
  });

  describe('that merges after the deletion', () => {
    beforeEach(async () => {
      await setPassword(local);
      await publishFile(secondDevice, 'late.txt');
      await mergePools(secondDevice);
    });

    test('no file is lost', async () => {
      await local.poolIndex.sync();
      expect(listPaths(local.catalog)).toEqual(['late.txt', 'remote.txt', 'secret.txt']);
    });

    test('the index that it republished is deleted', () => {
      expect(listFormerPaths()).toEqual([]);
    });
  });
});
