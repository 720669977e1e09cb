import { beforeEach, expect, test } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { createFolder } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { moveItems } from '../../../src/services/catalog/move';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import { removeOldVersions, restoreVersion } from '../../../src/services/catalog/versions';
import { sleep } from '../../../src/utils/async';
import {
  addFile,
  addVersion,
  getChunkRef,
  listGarbageIds,
  toFileRef,
} from '../catalog/catalog-harness';
import {
  createDevice,
  createProviders,
  getAccountId,
  publishFile,
  readStoredText,
  recoverProvider,
  restartDevice,
  setUpPoolTests,
  storeVersion,
} from './pool-harness';

setUpPoolTests();

let first, second, device, file;
beforeEach(async () => {
  [first, second] = createProviders(2);
  device = await createDevice(first, second);
  file = await publishFile(device, 'a.txt', [first, second]);
});

const countObjects = () => [first, second].map((provider) => provider.listDataPaths().length);
const purgeFile = (purged = file) => purgeItems(device.catalog, [toFileRef(purged)]);

function removeReplicaFrom({ catalog }, provider) {
  const { replicas } = catalog.getChunk(getChunkRef(file));
  catalog.removeReplica(
    getChunkRef(file),
    replicas.find(({ accountId }) => accountId === getAccountId(provider)).id,
  );
}

test('an object is deleted only after its account holds the purge', async () => {
  const purgeStates = [];
  first.beforeRequest = ({ operation }) => {
    if (operation === 'delete') purgeStates.push(readStoredText(first).includes('"purged/'));
  };
  device.poolIndex.start();
  await purgeFile();
  await sleep(60_000);
  expect(purgeStates).toEqual([true]);
  expect(countObjects()).toEqual([0, 0]);
  expect(listGarbageIds(device.catalog, file)).toEqual([]);
});

test('nothing is deleted from an account that refuses the index', async () => {
  first.beforeRequest = ({ operation }) => {
    if (operation === 'putChunk') throw new StorageError('refused', 'Forbidden');
  };
  await purgeFile();
  await device.poolIndex.runMaintenance();
  expect(countObjects()).toEqual([1, 0]);
});

test('a deletion is retried after an outage and a restart', async () => {
  first.fault = 'unreachable';
  await purgeFile();
  await device.poolIndex.runMaintenance();
  device = await restartDevice(device);
  recoverProvider(device, first);
  await device.poolIndex.runMaintenance();
  expect(countObjects()).toEqual([0, 0]);
});

test('another device finishes the deletions of a lost one', async () => {
  first.fault = 'unreachable';
  await purgeFile();
  await device.poolIndex.runMaintenance();
  first.fault = null;
  await (await createDevice(second, first)).poolIndex.runMaintenance();
  expect(countObjects()).toEqual([0, 0]);
});

test('an object that cannot be deleted holds up no other and stays queued', async () => {
  const [lockedPath] = first.listDataPaths();
  first.beforeRequest = ({ path }) => {
    if (path === lockedPath) throw new StorageError('refused', 'Locked');
  };
  await purgeFile();
  await purgeFile(await publishFile(device, 'b.txt', [first]));
  await device.poolIndex.runMaintenance();
  expect(first.listDataPaths()).toEqual([lockedPath]);
  expect(listGarbageIds(device.catalog, file)).toEqual([lockedPath]);
});

test('full accounts have their objects deleted first, and then take the index', async () => {
  for (const provider of [first, second]) provider.quotaBytes = provider.getUsedBytes();
  await purgeFile();
  await device.poolIndex.runMaintenance();
  expect(countObjects()).toEqual([0, 0]);
  expect(device.accounts.getAccount(getAccountId(first)).status).toBe('ok');
  expect((await createDevice(first)).catalog.isPurged(file.id)).toBe(true);
});

test('a removed replica is deleted', async () => {
  removeReplicaFrom(device, first);
  await device.poolIndex.runMaintenance();
  expect(countObjects()).toEqual([0, 1]);
});

test('a removed old version is deleted', async () => {
  addVersion(device.catalog, file, storeVersion([first]));
  removeOldVersions(device.catalog, file.id);
  await device.poolIndex.runMaintenance();
  expect(countObjects()).toEqual([1, 0]);
});

test.each([0, 15, 35, 80, 200])(
  'devices that remove different replicas %i ms apart keep one',
  async (delayMs) => {
    const other = await createDevice(first, second);
    [first.latencyMs, second.latencyMs] = [10, 17];
    removeReplicaFrom(device, first);
    removeReplicaFrom(other, second);
    await Promise.all([
      device.poolIndex.runMaintenance(),
      sleep(delayMs).then(() => other.poolIndex.runMaintenance()),
    ]);
    await device.poolIndex.runMaintenance();
    const listedIds = device.catalog
      .getChunk(getChunkRef(file))
      .replicas.map(({ remoteId }) => remoteId);
    expect(listedIds).not.toEqual([]);
    expect([...first.listDataPaths(), ...second.listDataPaths()].sort()).toEqual(listedIds.sort());
  },
);

test('devices that share no account cannot delete both replicas', async () => {
  for (const provider of [first, second]) {
    const isolated = await createDevice(provider);
    removeReplicaFrom(isolated, provider);
    await isolated.poolIndex.runMaintenance();
  }
  expect(countObjects()).toEqual([1, 1]);
});

test('devices that share no account cannot delete both versions', async () => {
  const edited = await publishFile(device, 'b.txt', [first]);
  const { id: secondVersionId } = addVersion(device.catalog, edited, storeVersion([second]));
  await device.poolIndex.sync();
  for (const [provider, keptVersionId] of [
    [first, secondVersionId],
    [second, edited.currentVersionId],
  ]) {
    const isolated = await createDevice(provider);
    restoreVersion(isolated.catalog, edited.id, keptVersionId);
    removeOldVersions(isolated.catalog, edited.id);
    await isolated.poolIndex.runMaintenance();
  }
  expect(countObjects()).toEqual([2, 2]);
});

test('an object that another file also refers to is not deleted', async () => {
  const other = await createDevice(first, second);
  const targets = [];
  for (const [{ catalog }, name] of [
    [device, 'A'],
    [other, 'B'],
  ]) {
    const folderId = createFolder(catalog, ROOT_FOLDER_ID, name).id;
    targets.push(addFile(catalog, 'a.txt', { folderId }));
    await moveItems(catalog, [toFileRef(file)], folderId, 'replace');
  }
  await other.poolIndex.sync();
  await purgeFile(targets[0]);
  await device.poolIndex.runMaintenance();
  expect(device.catalog.getFile(targets[1].id).sha256).toBe(file.sha256);
  expect(countObjects()).toEqual([1, 1]);
});
