import { beforeEach, describe, expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { sleep } from '../../../src/utils/async';
import { listPaths } from '../catalog/catalog-harness';
import {
  connectProvider,
  createDevice,
  createProviders,
  getAccountId,
  getStatus,
  listIndexPaths,
  publishFile,
  recoverProvider,
  restartDevice,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

let used, unused, original, poolId;
beforeEach(async () => {
  [used, unused] = createProviders(2);
  original = await createDevice(used);
  await publishFile(original, 'a.txt');
  poolId = original.poolIndex.getWritablePoolId();
});

const getState = (device) => device.poolIndex.store.getState();

test('an empty app adopts the pool that it finds, and says so until acknowledged', async () => {
  const device = await createDevice(used);
  expect(getState(device)).toMatchObject({ poolId, status: 'ready', isPoolFound: true });
  await device.poolIndex.acknowledgePoolFound();
  expect(getState(device).isPoolFound).toBe(false);
});

test.each([
  ['root listing', ({ operation, path }) => operation === 'list' && path === ''],
  ['index listing', ({ operation, path }) => operation === 'list' && path.endsWith('/index')],
  ['index download', ({ operation, path }) => operation === 'getChunk' && path.includes('/index/')],
])('a failed %s never starts an empty pool', async (_description, shouldFail) => {
  const device = await createDevice();
  for (const provider of [used, unused]) await connectProvider(device, provider);
  used.beforeRequest = (request) => {
    if (shouldFail(request)) throw new StorageError('unreachable', 'Timeout');
  };
  await device.poolIndex.sync();
  expect(device.poolIndex.getWritablePoolId()).toBeNull();
  expect(listIndexPaths(unused)).toEqual([]);

  recoverProvider(device, used);
  await device.poolIndex.sync();
  expect(listPaths((await createDevice(unused)).catalog)).toEqual(['a.txt']);
});

test('an app that started an empty pool adopts a used one that it finds later', async () => {
  const device = await createDevice(unused, used);
  expect(getState(device)).toMatchObject({ poolId, isPoolFound: true, otherPools: [] });
  expect(listPaths((await createDevice(unused)).catalog)).toEqual(['a.txt']);
});

test('two devices that start empty pools at once settle on one', async () => {
  const devices = [await createDevice(), await createDevice()];
  for (const device of devices) await connectProvider(device, unused);
  unused.latencyMs = 10;
  for (let round = 0; round < 2; round++)
    await Promise.all(devices.map(({ poolIndex }) => poolIndex.sync()));
  expect(getState(devices[0])).toEqual({ ...getState(devices[1]), status: 'ready' });
});

describe('two pools that hold files', () => {
  let device;
  beforeEach(async () => {
    device = await createDevice(unused);
    await publishFile(device, 'b.txt');
    await connectProvider(device, used);
  });

  test('stay separate until the user merges them', async () => {
    const paths = listIndexPaths(used);
    await device.poolIndex.sync();
    expect(getState(device).otherPools).toEqual([
      { poolId, accountIds: [getAccountId(used)], isEncrypted: false, isIgnored: false },
    ]);
    expect(listPaths(device.catalog)).toEqual(['b.txt']);
    expect(listIndexPaths(used).filter((path) => path.startsWith(poolId))).toEqual(paths);
  });

  test('once merged, are one pool for every device', async () => {
    await device.poolIndex.mergePool(poolId);
    await original.poolIndex.sync();
    for (const member of [device, original, await createDevice(unused)]) {
      expect(listPaths(member.catalog)).toEqual(['a.txt', 'b.txt']);
      expect(getState(member)).toMatchObject({ poolId, otherPools: [] });
    }
  });

  test('once merged, a lost cache is rebuilt from the merged pool', async () => {
    await device.poolIndex.mergePool(poolId);
    device = await restartDevice(device, () => device.ports.keyValue.values.delete('catalog.root'));
    await device.poolIndex.sync();
    expect(listPaths(device.catalog)).toEqual(['a.txt', 'b.txt']);
  });

  test('a change published during the merge does not list the former pool again', async () => {
    await original.keyring.setUp('theirs');
    await original.poolIndex.runMaintenance();
    const openKeyFiles = device.keyring.openKeyFiles.bind(device.keyring);
    vi.spyOn(device.keyring, 'openKeyFiles').mockImplementation(async (...args) => {
      await sleep(1000);
      await publishFile(device, 'c.txt');
      return openKeyFiles(...args);
    });
    await device.poolIndex.mergePool(poolId, 'theirs');
    device = await restartDevice(device);
    await device.poolIndex.sync();
    expect(getState(device).otherPools).toEqual([]);
  });

  test('the choice to keep them separate survives a restart', async () => {
    await device.poolIndex.keepPoolSeparate(poolId);
    device = await restartDevice(device);
    await device.poolIndex.sync();
    expect(getState(device).otherPools).toMatchObject([{ poolId, isIgnored: true }]);
  });

  test('a wrong password for the other pool changes nothing', async () => {
    await original.keyring.setUp('theirs');
    await original.poolIndex.runMaintenance();
    await expect(device.poolIndex.mergePool(poolId, 'wrong')).rejects.toThrow('passwordWrong');
    expect(getState(device)).toMatchObject({
      status: 'ready',
      otherPools: [{ poolId, isEncrypted: true }],
    });
  });

  test('merging two encrypted pools keeps the keys of both', async () => {
    await original.keyring.setUp('theirs');
    await original.poolIndex.runMaintenance();
    await device.keyring.setUp('ours');
    const keys = [original, device].map(({ keyring }) => keyring.getWriteKey());
    await device.poolIndex.mergePool(poolId, 'theirs');
    await original.poolIndex.sync();
    expect(getStatus(original)).toBe('ready');
    for (const { id, key } of keys) expect(original.keyring.getKey(id)).toEqual(key);
  });
});

test('a user without the password can start a new pool beside the old one', async () => {
  await original.keyring.setUp('forgotten');
  await original.poolIndex.runMaintenance();
  const paths = listIndexPaths(used);
  const device = await createDevice(used);
  await device.poolIndex.startNewPool();
  expect(getState(device)).toMatchObject({
    status: 'ready',
    otherPools: [{ poolId, isIgnored: true }],
  });
  expect(listIndexPaths(used).filter((path) => path.startsWith(poolId))).toEqual(paths);
});
