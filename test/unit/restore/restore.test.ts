import { describe, expect, test, vi } from 'vitest';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { FOLDER_KIND } from '../../../src/services/catalog/record';
import { listRestoreSources } from '../../../src/services/restore/restore-sources';
import { sleep } from '../../../src/utils/async';
import { joinUri } from '../../fakes/memory-file-system';
import { createBytes } from '../../support/bytes';
import { countDataRequests, createTestPool } from '../../support/test-pool';
import { deleteReplicas, startSecondDevice } from '../health/health-harness';

const DIRECTORY = { kind: 'directory', uri: 'file:///storage/Restored', name: 'Restored' } as const;
const LIBRARY = { kind: 'mediaLibrary' } as const;
const FILE_BYTES = 1000;

const createContent = (path) => createBytes(FILE_BYTES, path);

function uploadPath(device, path) {
  const names = path.split('/');
  const folder = ensureFolderPath(device.engine.catalog, ROOT_FOLDER_ID, names.slice(0, -1));
  return device.uploadFile(names.at(-1), createContent(path), { folderId: folder.id });
}

/** With several accounts, the files go to them in turn. */
async function createPoolWithPaths(paths, accountOptions = [{}]) {
  const pool = await createTestPool(accountOptions, { uploadRule: 'roundRobin' });
  for (const path of paths) await uploadPath(pool.device, path);
  await pool.device.engine.poolIndex.sync();
  return pool;
}

function startPoolRestore({ engine }, destination = DIRECTORY) {
  const items = listRestoreSources(engine.catalog).flatMap((source) => source.items);
  return engine.restore.startRestore(items, destination);
}

async function waitForSummary({ engine }) {
  await sleep(1000);
  return engine.restore.log.store.getState().summary;
}

async function restorePool(device, destination = DIRECTORY) {
  await startPoolRestore(device, destination);
  return waitForSummary(device);
}

function listRestoredPaths({ ports }) {
  return ports.files
    .listUris(DIRECTORY.uri)
    .map((uri) => decodeURIComponent(uri.slice(DIRECTORY.uri.length + 1)))
    .sort();
}

function listRenames({ engine }) {
  const entries = engine.restore.log.listEntries(({ savedName }) => savedName !== undefined);
  return entries.map(({ name, savedName }) => [name, savedName]);
}

const getRestoredUri = (path) => joinUri(DIRECTORY.uri, ...path.split('/'));

describe('a restore to a directory', () => {
  test('of the whole pool rebuilds the tree with identical bytes', async () => {
    const paths = ['A/B/deep.bin', 'A/a.bin', 'top.bin'];
    const { device } = await createPoolWithPaths(paths);
    await restorePool(device);
    expect(listRestoredPaths(device)).toEqual(paths);
    expect(paths.map((path) => device.ports.files.getBytes(getRestoredUri(path)))).toEqual(
      paths.map(createContent),
    );
  });

  test('of one folder leaves the rest out', async () => {
    const { device } = await createPoolWithPaths(['A/a.bin', 'B/b.bin', 'top.bin']);
    const { catalog, restore } = device.engine;
    await restore.startRestore([catalog.findFolderByName(ROOT_FOLDER_ID, 'B')], DIRECTORY);
    await waitForSummary(device);
    expect(listRestoredPaths(device)).toEqual(['B/b.bin']);
  });

  test('is refused with the missing space before it creates anything', async () => {
    const { device } = await createPoolWithPaths(['A/a.bin', 'A/b.bin']);
    vi.spyOn(device.ports.files, 'getFreeBytes').mockResolvedValue(1500);
    await expect(startPoolRestore(device)).rejects.toMatchObject({
      code: 'deviceFull',
      params: { missingBytes: 500 },
    });
    expect(await device.ports.files.listDirectory(DIRECTORY.uri)).toEqual([]);
  });

  test('skips an identical file, which needs neither space nor a download', async () => {
    const { device, providers } = await createPoolWithPaths(['A/a.bin']);
    device.ports.files.setFile(getRestoredUri('A/a.bin'), createContent('A/a.bin'));
    vi.spyOn(device.ports.files, 'getFreeBytes').mockResolvedValue(0);
    expect((await restorePool(device)).counts).toMatchObject({ saved: 0, skipped: 1 });
    expect(countDataRequests(providers[0], 'getChunk')).toBe(0);
  });

  test('overwrites no different file, and reports the new name', async () => {
    const { device } = await createPoolWithPaths(['a.bin']);
    device.ports.files.setFile(getRestoredUri('a.bin'), createContent('other'));
    await restorePool(device);
    expect(device.ports.files.getBytes(getRestoredUri('a.bin'))).toEqual(createContent('other'));
    expect(listRenames(device)).toEqual([['a.bin', 'a (2).bin']]);
  });

  test('gives two files with one safe name distinct names', async () => {
    const { device } = await createPoolWithPaths(['a:b.bin', 'a_b.bin']);
    await restorePool(device);
    expect(listRestoredPaths(device)).toEqual(['a_b (2).bin', 'a_b.bin']);
  });

  test('reports the name under which each of two such files was saved', async () => {
    const names = ['a:b.bin', 'a_b.bin'];
    const { device } = await createPoolWithPaths(names);
    await restorePool(device);
    const savedNames = Object.fromEntries(listRenames(device));
    const readSavedBytes = (name) =>
      device.ports.files.getBytes(getRestoredUri(savedNames[name] ?? name));
    expect(names.map(readSavedBytes)).toEqual(names.map(createContent));
  });

  test('gives two folders with one safe name distinct directories', async () => {
    const { device } = await createPoolWithPaths(['a:b/1.bin', 'a_b/2.bin']);
    await restorePool(device);
    expect(listRestoredPaths(device)).toEqual(['a_b (2)/1.bin', 'a_b/2.bin']);
    expect(listRenames(device)).toEqual([['a:b', 'a_b (2)']]);
  });

  test('that is repeated reuses the directories of folders that differ only in case', async () => {
    const { device } = await createPoolWithPaths(['Trips/a.bin', 'trips/a.bin']);
    await restorePool(device);
    expect((await restorePool(device)).counts).toMatchObject({ saved: 0, skipped: 2 });
  });

  test('numbers a directory whose name a device file has', async () => {
    const { device } = await createPoolWithPaths(['A/a.bin']);
    device.ports.files.setFile(getRestoredUri('A'), createContent('other'));
    await restorePool(device);
    expect(listRestoredPaths(device)).toEqual(['A', 'A (2)/a.bin']);
  });

  test.each([
    ['..', '._'],
    ['../../up', '.._.._up'],
    ['/root', '_root'],
  ])('keeps a folder that the index names %s inside the destination', async (name, safeName) => {
    const { device } = await createPoolWithPaths(['A/a.bin']);
    const { catalog } = device.engine;
    catalog.writeValues(FOLDER_KIND, catalog.findFolderByName(ROOT_FOLDER_ID, 'A').id, { name });
    await restorePool(device);
    expect(listRestoredPaths(device)).toEqual([`${safeName}/a.bin`]);
  });

  test('that is killed at any step saves each file exactly once', async () => {
    const paths = ['A/a.bin', 'b.bin'];
    for (let stepOffset = 1, wasKilled = true; wasKilled; stepOffset++) {
      const { device } = await createPoolWithPaths(paths);
      await startPoolRestore(device);
      device.process.killAtStep = device.process.stepCount + stepOffset;
      await sleep(100);
      wasKilled = device.process.isKilled;
      await device.restart();
      const { counts } = await waitForSummary(device);
      expect(counts.saved + counts.skipped, `step ${stepOffset}`).toBe(2);
      expect(listRestoredPaths(device)).toEqual(paths);
      device.process.kill();
      vi.clearAllTimers();
    }
  });

  test('that is stopped does not continue after a restart', async () => {
    const { device } = await createPoolWithPaths(['a.bin']);
    device.ports.device.setState({ network: 'offline' });
    await restorePool(device);
    await device.engine.restore.stopRestore();
    device.ports.device.setState({ network: 'wifi' });
    await device.restart();
    expect((await waitForSummary(device)).counts).toMatchObject({ cancelled: 1, saved: 0 });
  });
});

test('the report survives a restart, with the cause of each failure', async () => {
  const { device, providers } = await createPoolWithPaths(['a:b.bin', 'lost.bin'], [{}, {}]);
  deleteReplicas(providers[1]);
  await restorePool(device);
  await device.restart();
  expect(device.engine.restore.log.listEntries(() => true)).toMatchObject([
    { name: 'a:b.bin', state: 'saved', savedName: 'a_b.bin' },
    { name: 'lost.bin', state: 'failed', error: { code: 'noGoodReplica' } },
  ]);
});

describe('a restore whose first log page is corrupt', () => {
  const FILE_COUNT = 203;

  /** The entries name no file of the pool, so each one that is processed fails at once. */
  async function createDeviceWithCorruptPage() {
    const { device } = await createTestPool();
    const entries = Array.from({ length: FILE_COUNT }, (_, index) => {
      return { type: 'file', id: `id-${index}`, name: `${index}.bin`, state: 'pending' } as const;
    });
    await device.engine.restore.log.beginJob({ id: 'job', directoryName: 'Restored' }, entries);
    await device.restartWithCorruptValues(/^restore-page\/0$/);
    return device;
  }

  test('reports that entries were lost, and keeps its total', async () => {
    const device = await createDeviceWithCorruptPage();
    expect(await waitForSummary(device)).toMatchObject({
      hasLostEntries: true,
      fileCount: FILE_COUNT,
    });
  });

  test('keeps each entry of the later page exactly once across restarts', async () => {
    const device = await createDeviceWithCorruptPage();
    await waitForSummary(device);
    await device.restart();
    expect((await waitForSummary(device)).counts).toMatchObject({ failed: 3, pending: 0 });
  });
});

test('a failed file can be retried', async () => {
  const { device, providers } = await createPoolWithPaths(['a.bin']);
  providers[0].fault = 'refused';
  expect((await restorePool(device)).counts.failed).toBe(1);
  providers[0].fault = null;
  await device.engine.restore.retryFailedFiles();
  expect((await waitForSummary(device)).counts).toMatchObject({ failed: 0, saved: 1 });
});

describe('on a new device that is signed in to one account', () => {
  async function createNewDevice() {
    const pool = await createPoolWithPaths(['a.bin', 'b.bin'], [{}, {}, {}]);
    return { ...pool, device: await startSecondDevice(pool.providers, [pool.providers[0]]) };
  }

  test('the other accounts are listed with the files that wait on each', async () => {
    const { device, accountIds } = await createNewDevice();
    expect(await device.engine.restore.listAwaitedAccounts()).toMatchObject([
      { account: { id: accountIds[1] }, fileCount: 1 },
      { account: { id: accountIds[2] }, fileCount: 0 },
    ]);
  });

  test('a file on another account waits instead of failing', async () => {
    const { device } = await createNewDevice();
    expect((await restorePool(device)).counts).toMatchObject({ saved: 1, waiting: 1, failed: 0 });
  });

  test('a waiting file continues after the sign-in, also after a restart', async () => {
    const { device, providers } = await createNewDevice();
    await restorePool(device);
    await device.restart();
    await device.connectAccount(providers[1]);
    await waitForSummary(device);
    expect(listRestoredPaths(device)).toEqual(['a.bin', 'b.bin']);
  });
});

describe('a restore to the photo library', () => {
  test('saves only photos and videos', async () => {
    const { device } = await createPoolWithPaths(['A/a.jpg', 'A/b.mp4', 'A/c.bin']);
    expect((await restorePool(device, LIBRARY)).counts.saved).toBe(2);
  });

  test('saves a photo once although the app is killed as the library takes it', async () => {
    const { device } = await createPoolWithPaths(['a.jpg']);
    const { mediaLibrary } = device.ports;
    const saveAsset = mediaLibrary.saveAsset.bind(mediaLibrary);
    const saveSpy = vi.spyOn(mediaLibrary, 'saveAsset').mockImplementationOnce(async (uri) => {
      await saveAsset(uri);
      device.process.kill();
    });
    await startPoolRestore(device, LIBRARY);
    await device.process.killed;

    await device.restart();

    expect((await waitForSummary(device)).counts).toMatchObject({ saved: 1 });
    expect(saveSpy).toHaveBeenCalledOnce();
  });

  test('skips what the library already has', async () => {
    const { device } = await createPoolWithPaths(['a.jpg']);
    await restorePool(device, LIBRARY);
    expect((await restorePool(device, LIBRARY)).counts).toMatchObject({ saved: 0, skipped: 1 });
  });

  test('saves a different photo that has the name of an asset', async () => {
    const { device } = await createPoolWithPaths(['A/a.jpg']);
    await restorePool(device, LIBRARY);
    await uploadPath(device, 'B/a.jpg');
    expect((await restorePool(device, LIBRARY)).counts).toMatchObject({ saved: 1, skipped: 1 });
  });
});
