import { beforeEach, describe, expect, test } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { DAMAGE_GRACE_PERIOD_MS } from '../../../src/services/pool-index/compact-index';
import { sleep } from '../../../src/utils/async';
import { addFile, hashText, listPaths } from '../catalog/catalog-harness';
import {
  createDevice,
  createProviders,
  getStatus,
  listIndexPaths,
  publishFile,
  readStoredText,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

let first, second;
beforeEach(() => {
  [first, second] = createProviders(2);
});

const listRebuiltPaths = async (provider) => listPaths((await createDevice(provider)).catalog);
const countPageWrites = () =>
  first.requests.filter(
    ({ operation, path }) => operation === 'putChunk' && path.includes('/page-'),
  ).length;

async function publishUntilFold(device) {
  for (const initialCount = countPageWrites(); countPageWrites() === initialCount;) {
    await publishFile(device, `${device.catalog.revision}.txt`);
  }
}

describe('folding', () => {
  let device;
  beforeEach(async () => {
    device = await createDevice(first);
  });

  test('deletes absorbed files one generation later', async () => {
    const [oldestPath] = listIndexPaths(first);
    await publishUntilFold(device);
    expect(first.objects.has(oldestPath)).toBe(true);
    await publishUntilFold(device);
    expect(first.objects.has(oldestPath)).toBe(false);
    expect(await listRebuiltPaths(first)).toEqual(listPaths(device.catalog));
  });

  test('spares a new device the absorbed files', async () => {
    await publishUntilFold(device);
    first.requests.length = 0;
    expect(await listRebuiltPaths(first)).toEqual(listPaths(device.catalog));
    expect(first.requests.filter(({ operation }) => operation === 'getChunk').length).toBeLessThan(
      10,
    );
  });

  test('a damaged snapshot falls back to the previous generation', async () => {
    await publishUntilFold(device);
    await publishUntilFold(device);
    first.flipBit(listIndexPaths(first, 'page-').at(-1), 500);
    expect(await listRebuiltPaths(first)).toEqual(listPaths(device.catalog));
  });

  test('a device that missed several generations catches up and keeps its own change', async () => {
    const absent = await createDevice(first);
    addFile(absent.catalog, 'offline.txt');
    for (let generation = 0; generation < 3; generation++) await publishUntilFold(device);
    await absent.poolIndex.sync();
    expect(await listRebuiltPaths(first)).toEqual([...listPaths(device.catalog), 'offline.txt']);
  });

  test('a stalled snapshot does not delay a change', async () => {
    let isPublishedDuringFold = false;
    first.beforeRequest = async ({ path }) => {
      if (!path.includes('/page-')) return;
      addFile(device.catalog, 'urgent.txt');
      await device.poolIndex.sync();
      isPublishedDuringFold = readStoredText(first).includes('urgent.txt');
    };
    await publishUntilFold(device);
    expect(isPublishedDuringFold).toBe(true);
  });

  test('a snapshot that fails deletes no earlier file', async () => {
    await publishUntilFold(device);
    const paths = listIndexPaths(first);
    first.beforeRequest = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/snapshot-'))
        throw new StorageError('refused', 'Forbidden');
    };
    await publishUntilFold(device);
    expect(listIndexPaths(first)).toEqual(expect.arrayContaining(paths));
  });
});

describe('damage', () => {
  test('index files deleted at the provider are published again', async () => {
    const device = await createDevice(first);
    await publishFile(device, 'a.txt');
    for (const path of listIndexPaths(first)) first.objects.delete(path);
    await device.poolIndex.sync();
    expect(await listRebuiltPaths(first)).toEqual(['a.txt']);
  });

  test('a new device heals a damaged account from another', async () => {
    await publishFile(await createDevice(first, second), 'a.txt');
    first.flipBit(listIndexPaths(first).at(-1), 200);
    await createDevice(first, second);
    expect(await listRebuiltPaths(first)).toEqual(['a.txt']);
  });

  test('a file that is still being uploaded is left alone and merged once complete', async () => {
    const reader = await createDevice(first);
    await publishFile(await createDevice(first), 'a.txt');
    const object = first.objects.get(listIndexPaths(first).at(-1));
    const { bytes } = object;
    object.bytes = bytes.slice(0, 100);
    await reader.poolIndex.runMaintenance();
    await reader.poolIndex.runMaintenance();
    object.bytes = bytes;
    await reader.poolIndex.sync();
    expect(listPaths(reader.catalog)).toEqual(['a.txt']);
  });

  test('a file that stays damaged is quarantined, which makes its writer publish again', async () => {
    first.hasHash = false;
    const [reader, writer] = [await createDevice(first), await createDevice(first)];
    await publishFile(writer, 'a.txt');
    first.flipBit(listIndexPaths(first).at(-1), 200);
    await reader.poolIndex.sync();
    await sleep(DAMAGE_GRACE_PERIOD_MS);
    for (const device of [reader, writer, reader]) await device.poolIndex.runMaintenance();
    expect(listIndexPaths(first, 'damaged-')).toHaveLength(1);
    expect(listPaths(reader.catalog)).toEqual(['a.txt']);
  });
});

describe('verifyIndexes', () => {
  let device;
  beforeEach(async () => {
    first.hasHash = false;
    device = await createDevice(first, second);
    await publishFile(device, 'a.txt');
  });

  test('is true when every account is read undamaged', async () => {
    expect(await device.poolIndex.verifyIndexes()).toBe(true);
  });

  test('finds and heals damage that no listing shows', async () => {
    first.flipBit(listIndexPaths(first).at(-1), 200);
    expect(await device.poolIndex.verifyIndexes()).toBe(false);
    expect(await listRebuiltPaths(first)).toEqual(['a.txt']);
  });

  test('is false when an account is unreachable', async () => {
    second.fault = 'unreachable';
    expect(await device.poolIndex.verifyIndexes()).toBe(false);
  });

  test('is false when an account of the pool is not signed in', async () => {
    expect(await (await createDevice(first)).poolIndex.verifyIndexes()).toBe(false);
  });
});

describe('a later format', () => {
  const CONTENT = '{"version":2}\nunknown';
  let device;

  function storeIndexFile(checksum) {
    const path = `${device.poolIndex.getWritablePoolId()}/index/changes-aaaaaaaaaaaaaaaa.txt`;
    first.objects.set(path, {
      bytes: Buffer.from(`tarn-index ${checksum}\n${CONTENT}`),
      modifiedAt: Date.now(),
    });
  }

  beforeEach(async () => {
    device = await createDevice(first);
  });

  test('stops all writing and is left untouched', async () => {
    storeIndexFile(hashText(CONTENT));
    const paths = listIndexPaths(first);
    await publishFile(device, 'a.txt');
    await sleep(DAMAGE_GRACE_PERIOD_MS);
    await device.poolIndex.runMaintenance();
    expect([getStatus(device), device.poolIndex.getWritablePoolId()]).toEqual([
      'updateNeeded',
      null,
    ]);
    expect(listIndexPaths(first)).toEqual(paths);
  });

  test('is not inferred from a damaged header', async () => {
    storeIndexFile(hashText(CONTENT.replace('2', '1')));
    await device.poolIndex.sync();
    expect(getStatus(device)).toBe('ready');
  });
});
