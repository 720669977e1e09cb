import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { createId } from '../../../src/services/common/ids';
import { deleteOrphans, findOrphans } from '../../../src/services/health/orphans';
import { createReadableName } from '../../../src/services/transfers/upload/pending-replica';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { testCrypto } from '../../support/test-device';
import { advanceClocks, createPoolWithFile, startSecondDevice } from './health-harness';

async function createSweepPool() {
  const pool = await createPoolWithFile([{}, {}], 1);
  const poolId = pool.engine.poolIndex.getWritablePoolId();
  function addObject(
    relativePath = `data/0/${createId(testCrypto)}`,
    provider = pool.providers[0],
  ) {
    const path = `${poolId}/${relativePath}`;
    provider.objects.set(path, { bytes: createBytes(100), modifiedAt: Date.now() });
    return path;
  }
  return { ...pool, addObject };
}

async function listOrphanPaths(engine) {
  return (await findOrphans(engine)).orphans.map(({ remoteId }) => remoteId);
}

const advanceDays = (dayCount) => advanceClocks(dayCount * millisecondsInDay);

test('the sweep deletes week-old orphans and no replica', async () => {
  const { engine, providers, addObject } = await createSweepPool();
  const replicaPaths = providers[0].listDataPaths();
  addObject();
  addObject(`data/1/${createReadableName('a b.JPG', createId(testCrypto))}`);
  advanceDays(7);
  expect(await deleteOrphans(engine, (await findOrphans(engine)).orphans)).toBe(200);
  expect(providers[0].listDataPaths()).toEqual(replicaPaths);
});

test('searching and checking delete no orphan', async () => {
  const { engine, providers, addObject } = await createSweepPool();
  const path = addObject();
  advanceDays(8);
  await findOrphans(engine);
  await engine.healthCheck.runCheck({ depth: 'deep' });
  expect(providers[0].objects.has(path)).toBe(true);
});

describe('an object is no orphan', () => {
  test("before a week has passed, whatever the device's clock says", async () => {
    const { device, engine, addObject } = await createSweepPool();
    addObject();
    advanceDays(6);
    device.ports.clockSkew.offsetMs = 365 * millisecondsInDay;
    expect(await listOrphanPaths(engine)).toEqual([]);
  });

  test("if it only looks old because its provider's clock is behind", async () => {
    const { engine, providers, addObject } = await createSweepPool();
    const backdateObject = (path) => {
      const object = providers[0].objects.get(path);
      if (object) object.modifiedAt -= 30 * millisecondsInDay;
    };
    providers[0].afterWrite = ({ path }) => backdateObject(path);
    backdateObject(addObject());
    expect(await listOrphanPaths(engine)).toEqual([]);
  });

  test('if its name is not that of a replica', async () => {
    const { engine, addObject } = await createSweepPool();
    addObject('data/0/notes.txt');
    advanceDays(8);
    expect(await listOrphanPaths(engine)).toEqual([]);
  });

  test('if it belongs to a paused upload', async () => {
    const { device, engine, providers } = await createSweepPool();
    engine.settings.update({ chunkMB: 0.1 });
    const upload = await device.enqueueUpload('split.bin', createBytes(200 * KIB));
    providers[0].afterWrite = () => void engine.transfers.pauseTransfers([upload.id]);
    providers[0].latencyMs = 10;
    await engine.transfers.waitUntilIdle();
    advanceDays(8);
    await device.restart();
    expect(device.getTransfer(upload.id).state).toBe('paused');
    expect(providers[0].listDataPaths().length).toBeGreaterThan(1);
    expect(await listOrphanPaths(device.engine)).toEqual([]);
  });

  test("if only another account's index refers to it", async () => {
    const { device, engine, providers } = await createSweepPool();
    device.ports.device.setState({ network: 'offline' });
    const secondDevice = await startSecondDevice(providers, [providers[1]]);
    await secondDevice.uploadFile('b.bin', createBytes(10));
    await secondDevice.engine.poolIndex.sync();
    advanceDays(8);
    device.ports.device.setState({ network: 'wifi' });
    expect(await listOrphanPaths(engine)).toEqual([]);
  });
});

test('a quarantined index file protects the older objects of every account', async () => {
  const { engine, providers, addObject } = await createSweepPool();
  addObject();
  addObject('index/damaged-changes-aaaaaaaaaaaaaaaa.txt', providers[1]);
  advanceDays(2);
  const laterPath = addObject();
  advanceDays(8);
  expect(await findOrphans(engine)).toMatchObject({
    orphans: [{ remoteId: laterPath }],
    withheldCount: 1,
  });
});

test('a quarantined index file protects older objects after the pool is encrypted', async () => {
  const { engine, providers, addObject } = await createSweepPool();
  addObject();
  const quarantinedPath = addObject('index/damaged-changes-aaaaaaaaaaaaaaaa.txt');
  await engine.keyring.setUp('password');
  await engine.poolIndex.runMaintenance();
  advanceDays(8);
  expect(providers[0].objects.has(quarantinedPath)).toBe(false);
  expect(await findOrphans(engine)).toMatchObject({ orphans: [], withheldCount: 1 });
});

test('an index file that was truncated to nothing protects older objects', async () => {
  const { engine, providers, addObject } = await createSweepPool();
  addObject();
  providers[0].objects.get(addObject('index/changes-aaaaaaaaaaaaaaaa.txt')).bytes =
    new Uint8Array();
  await engine.poolIndex.sync();
  advanceDays(8);
  await engine.poolIndex.runMaintenance();
  expect(await findOrphans(engine)).toMatchObject({ orphans: [], withheldCount: 1 });
});

test('an orphan that a record claims before the deletion is kept', async () => {
  const { engine, providers } = await createSweepPool();
  const secondDevice = await startSecondDevice(providers);
  await secondDevice.uploadFile('b.bin', createBytes(10));
  secondDevice.process.kill();
  advanceDays(8);
  const { orphans } = await findOrphans(engine);
  await secondDevice.restart();
  expect(orphans).toHaveLength(1);
  expect(await deleteOrphans(engine, orphans)).toBe(0);
});

describe('the search is refused', () => {
  const REFUSAL = { code: 'indexesUnverified' };

  test('while an account is unreachable', async () => {
    const { engine, providers } = await createSweepPool();
    providers[1].fault = 'unreachable';
    await expect(findOrphans(engine)).rejects.toMatchObject(REFUSAL);
  });

  test('while an account is not signed in to', async () => {
    const { providers } = await createSweepPool();
    const { engine } = await startSecondDevice(providers, [providers[0]]);
    await expect(findOrphans(engine)).rejects.toMatchObject(REFUSAL);
  });

  test('while an index file is damaged', async () => {
    const { engine, providers } = await createSweepPool();
    providers[1].flipBit(
      [...providers[1].objects.keys()].find((path) => path.includes('/changes-')),
    );
    await expect(findOrphans(engine)).rejects.toMatchObject(REFUSAL);
  });
});
