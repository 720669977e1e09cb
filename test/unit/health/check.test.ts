import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { reuploadFiles } from '../../../src/services/health/reupload';
import { sleep } from '../../../src/utils/async';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';
import { addFile, createVersion } from '../catalog/catalog-harness';
import {
  advanceClocks,
  CONTENT,
  corruptReplicas,
  countReplicaObjects,
  createPoolWithFile,
  deleteReplicas,
  listReplicaStates,
  startSecondDevice,
  waitForUnattendedWork,
} from './health-harness';

const LIGHT = { depth: 'light' } as const;
const DEEP = { depth: 'deep' } as const;

describe('the light check', () => {
  test('covers 10,000 replicas in under 100 requests', async () => {
    const { device, providers, accountIds } = await createTestPool([
      { hasHash: false },
      { hasHash: false },
    ]);
    const { catalog, healthCheck, poolIndex } = device.engine;
    for (let index = 0; index < 5000; index++) {
      const version = createVersion('x', accountIds);
      for (const replica of version.chunks[0].replicas) {
        replica.remoteId = `${poolIndex.getWritablePoolId()}/data/${Math.floor(index / 4000)}/${replica.id}`;
        const { objects } = providers[accountIds.indexOf(replica.accountId)];
        objects.set(replica.remoteId, { bytes: new Uint8Array(1), modifiedAt: 0 });
      }
      addFile(catalog, `${index}.bin`, { version, mime: 'application/octet-stream' });
    }
    await poolIndex.runMaintenance();
    providers.forEach(({ requests }) => requests.splice(0));

    expect(await healthCheck.runCheck(LIGHT)).toMatchObject({
      checkedCount: 10_000,
      missingCount: 0,
    });
    expect(providers.flatMap(({ requests }) => requests).length).toBeLessThan(100);
  });

  test('replaces a missing replica on another account', async () => {
    const { engine, providers } = await createPoolWithFile([{}, {}, {}], 2);
    deleteReplicas(providers[0]);
    expect(await engine.healthCheck.runCheck(LIGHT)).toMatchObject({
      missingCount: 1,
      repairedCount: 1,
    });
    expect(countReplicaObjects(providers)).toEqual([0, 1, 1]);
  });

  test('deletes a damaged replica once it has been replaced', async () => {
    const { engine, providers } = await createPoolWithFile([{}, {}, {}], 2);
    corruptReplicas(providers[0]);
    expect(await engine.healthCheck.runCheck(LIGHT)).toMatchObject({
      damagedCount: 1,
      repairedCount: 1,
    });
    await engine.poolIndex.runMaintenance();
    expect(countReplicaObjects(providers)).toEqual([0, 1, 1]);
  });

  test('repairs an encrypted file so that the new replica alone decrypts', async () => {
    const { device, providers } = await createTestPool([{}, {}], { copies: 2 });
    await device.engine.keyring.setUp('password');
    const file = await device.uploadFile('a.bin', CONTENT);
    deleteReplicas(providers[0]);
    await device.engine.healthCheck.runCheck(LIGHT);
    deleteReplicas(providers[1]);
    expect(await device.downloadFile(file.id)).toEqual(CONTENT);
  });

  test('changes no record of a healthy pool', async () => {
    const { engine } = await createPoolWithFile([{}, {}], 2);
    const { sequence } = engine.catalog.records;
    await engine.healthCheck.runCheck(LIGHT);
    expect(engine.catalog.records.sequence).toBe(sequence);
  });

  test('does not repair a replica whose listed size is wrong and whose hash is right', async () => {
    const { engine, providers } = await createPoolWithFile([{}, {}], 2);
    const describeObject = providers[0].describeObject.bind(providers[0]);
    providers[0].describeObject = (path, object) => ({
      ...describeObject(path, object),
      ...(path.includes('/data/') && { sizeBytes: CONTENT.length + 100 }),
    });
    expect(await engine.healthCheck.runCheck(LIGHT)).toMatchObject({
      checkedCount: 2,
      damagedCount: 0,
      repairedCount: 0,
    });
  });

  test('confirms by stat what a listing lacks', async () => {
    const { engine, providers } = await createPoolWithFile([{}], 1);
    const listDirectory = providers[0].list.bind(providers[0]);
    providers[0].list = async (path) =>
      path.includes('/data') ? { objects: [], directoryNames: [] } : listDirectory(path);
    expect(await engine.healthCheck.runCheck(LIGHT)).toMatchObject({
      checkedCount: 1,
      missingCount: 0,
    });
  });

  test.each(['unreachable', 'refused', 'missing', 'auth'] as const)(
    'marks nothing when a listing fails as %s',
    async (kind) => {
      const { device, engine, providers, accountIds, file } = await createPoolWithFile([{}, {}], 2);
      deleteReplicas(providers[0]);
      providers[0].beforeRequest = ({ operation, path }) => {
        if (operation === 'list' && path.includes('/data')) throw new StorageError(kind, kind);
      };
      const report = await engine.healthCheck.runCheck(LIGHT);
      expect(report).toMatchObject({ checkedCount: 1, uncheckedAccountIds: [accountIds[0]] });
      expect(listReplicaStates(device, file)).toEqual(['stored', 'stored']);
    },
  );

  test('reports an account that this device is not signed in to as unchecked', async () => {
    const { providers, accountIds } = await createPoolWithFile([{}, {}], 1);
    const { engine } = await startSecondDevice(providers, [providers[1]]);
    const report = await engine.healthCheck.runCheck(LIGHT);
    expect(report).toMatchObject({ missingCount: 0, uncheckedAccountIds: [accountIds[0]] });
  });

  test("clears the mark of a replica that came back from the provider's trash", async () => {
    const { device, engine, providers, file } = await createPoolWithFile([{}], 1);
    const [path] = providers[0].listDataPaths();
    const object = providers[0].objects.get(path);
    deleteReplicas(providers[0]);
    await engine.healthCheck.runCheck(LIGHT);
    providers[0].objects.set(path, object);
    await engine.healthCheck.runCheck(LIGHT);
    expect(listReplicaStates(device, file)).toEqual(['stored']);
  });

  test('keeps its report across a restart', async () => {
    const { device, engine } = await createPoolWithFile([{}], 1);
    const report = await engine.healthCheck.runCheck(LIGHT);
    await device.restart();
    expect(device.engine.healthCheck.history.getState().lastReport).toEqual(report);
  });
});

describe('the deep check', () => {
  test('finds a flipped bit that the metadata hides', async () => {
    const { engine, providers } = await createPoolWithFile([{ hasHash: false }, {}], 2);
    corruptReplicas(providers[0]);
    expect(await engine.healthCheck.runCheck(LIGHT)).toMatchObject({ damagedCount: 0 });
    expect(await engine.healthCheck.runCheck(DEEP)).toMatchObject({
      damagedCount: 1,
      repairedCount: 1,
    });
  });

  test('reports progress while a slow account is being read', async () => {
    const { engine, providers } = await createPoolWithFile([{}, {}], 2);
    providers[0].beforeRequest = ({ path }) => (path.includes('/data/') ? sleep(5000) : undefined);
    const check = engine.healthCheck.runCheck(DEEP);
    await sleep(2000);
    expect(engine.healthCheck.store.getState().progress).toMatchObject({
      doneCount: 1,
      totalCount: 2,
    });
    await check;
  });

  test.each([
    ['on request', ({ engine }) => void engine.healthCheck.stopCheck()],
    ['on a switch to mobile data', ({ ports }) => ports.device.setState({ network: 'cellular' })],
  ])('stops %s and marks nothing', async (_, interruptCheck) => {
    const { device, engine, providers, file } = await createPoolWithFile([{}], 1);
    providers[0].beforeRequest = ({ operation, path }) => {
      if (operation === 'getChunk' && path.includes('/data/')) interruptCheck(device);
    };
    expect(await engine.healthCheck.runCheck(DEEP)).toMatchObject({
      wasStopped: true,
      checkedCount: 0,
    });
    expect(listReplicaStates(device, file)).toEqual(['stored']);
  });
});

describe('a file with no good replica', () => {
  async function createUnrepairableFile() {
    const pool = await createPoolWithFile([{}, {}], 2);
    const onAlert = vi.fn();
    pool.engine.alerts.subscribe(onAlert);
    deleteReplicas(pool.providers[0]);
    corruptReplicas(pool.providers[1]);
    await pool.engine.healthCheck.runCheck(LIGHT);
    return { ...pool, onAlert };
  }

  test('is listed as unrepairable', async () => {
    const { engine, file } = await createUnrepairableFile();
    const { files } = engine.redundancy.store.getState().filesByCondition.get('unrepairable');
    expect(files).toMatchObject([{ id: file.id }]);
  });

  test('raises one alert, however often it is checked', async () => {
    const { engine, onAlert } = await createUnrepairableFile();
    await engine.healthCheck.runCheck(LIGHT);
    expect(onAlert.mock.calls).toEqual([[{ kind: 'filesUnrepairable', count: 1 }]]);
  });

  test('keeps its damaged object', async () => {
    const { providers } = await createUnrepairableFile();
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([0, 1]);
  });

  test('is uploaded again from the device, in place of its lost version', async () => {
    const { device, engine, file } = await createUnrepairableFile();
    await device.addOriginalFile(file.sha256, CONTENT);
    expect(await reuploadFiles(engine, [file])).toBe(1);
    await engine.transfers.waitUntilIdle();
    expect(engine.catalog.getVersions(file.id)).toHaveLength(1);
    expect(await device.downloadFile(file.id)).toEqual(CONTENT);
  });

  test('is not replaced by a device file with other content', async () => {
    const { device, engine, file } = await createUnrepairableFile();
    await device.addOriginalFile(file.sha256, createBytes(CONTENT.length, 'edited'));
    expect(await reuploadFiles(engine, [file])).toBe(0);
  });
});

describe('the weekly check', () => {
  async function reopenAfterDays(dayCount, deviceState = {}) {
    const { device, providers } = await createPoolWithFile([{}, {}], 2);
    await waitForUnattendedWork();
    deleteReplicas(providers[0]);
    device.process.kill();
    advanceClocks(dayCount * millisecondsInDay);
    device.ports.device.setState(deviceState);
    await device.restart();
    await waitForUnattendedWork();
    return { device, getReport: () => device.engine.healthCheck.history.getState().lastReport };
  }

  test('does not run after six days', async () => {
    expect((await reopenAfterDays(6)).getReport()).toBeNull();
  });

  test('finds and repairs a missing replica after seven days', async () => {
    expect((await reopenAfterDays(7)).getReport()).toMatchObject({
      depth: 'light',
      repairedCount: 1,
    });
  });

  test('waits for Wi-Fi', async () => {
    expect((await reopenAfterDays(7, { network: 'cellular' })).getReport()).toBeNull();
  });

  test('runs within a scheduled background run', async () => {
    const { device, getReport } = await reopenAfterDays(7, { isForeground: false });
    await device.engine.runBackgroundTask(new AbortController().signal);
    expect(getReport()).toMatchObject({ repairedCount: 1 });
  });
});
