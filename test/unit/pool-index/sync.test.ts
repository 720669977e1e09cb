import { beforeEach, describe, expect, test } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { renameItem } from '../../../src/services/catalog/edits';
import { sleep } from '../../../src/utils/async';
import { addFile, listPaths, listRecordLines, toFileRef } from '../catalog/catalog-harness';
import {
  connectProvider,
  createDevice,
  createProviders,
  getAccountId,
  publishFile,
  readStoredText,
  recoverProvider,
  restartDevice,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

let first, second, device;
beforeEach(async () => {
  [first, second] = createProviders(2);
  device = await createDevice(first, second);
});

const listRebuiltPaths = async (provider) => listPaths((await createDevice(provider)).catalog);

describe('once started', () => {
  beforeEach(async () => {
    device.poolIndex.start();
    await device.poolIndex.sync();
  });

  test('a change reaches every account within 10 s, even while more changes follow', async () => {
    for (let elapsedSeconds = 0; elapsedSeconds < 10; elapsedSeconds++) {
      addFile(device.catalog, `photo-${elapsedSeconds}`);
      await sleep(1000);
    }
    for (const provider of [first, second]) expect(readStoredText(provider)).toContain('photo-0');
  });

  test('a slow account holds up no other', async () => {
    first.latencyMs = 29_000;
    for (const name of ['one.txt', 'two.txt']) {
      addFile(device.catalog, name);
      await sleep(10_000);
      expect(readStoredText(second)).toContain(name);
    }
  });

  test('an account that was unreachable catches up', async () => {
    first.fault = 'unreachable';
    await publishFile(device, 'a.txt');
    recoverProvider(device, first);
    await sleep(1000);
    expect(readStoredText(first)).toContain('a.txt');
  });

  test('a refused publish is retried', async () => {
    first.fault = 'refused';
    await publishFile(device, 'a.txt');
    await sleep(10_000);
    first.fault = null;
    await sleep(30_000);
    expect(readStoredText(first)).toContain('a.txt');
  });

  test.each([
    ['the foreground', { isForeground: false }, { isForeground: true }],
    ['the network', { network: 'offline' }, { network: 'wifi' }],
  ])('it merges on returning to %s', async (_description, before, after) => {
    device.ports.device.setState(before);
    await publishFile(await createDevice(first), 'a.txt');
    device.ports.device.setState(after);
    await sleep(1000);
    expect(listPaths(device.catalog)).toEqual(['a.txt']);
  });

  test('two idle devices converge and then stop writing', async () => {
    const other = await createDevice(first, second);
    other.ports.clockSkew.offsetMs = -3_600_000;
    other.poolIndex.start();
    addFile(device.catalog, 'a.jpg');
    addFile(other.catalog, 'b.jpg');
    await sleep(6 * 60_000);
    const { receivedBytes } = first;
    await sleep(30 * 60_000);
    expect(listPaths(device.catalog)).toEqual(['a.jpg', 'b.jpg']);
    expect(listRecordLines(other.catalog)).toEqual(listRecordLines(device.catalog));
    expect(first.receivedBytes).toBe(receivedBytes);
  });
});

test('a change learnt through one account is passed on to the others', async () => {
  await publishFile(await createDevice(first), 'a.txt');
  first.latencyMs = 100;
  await device.poolIndex.sync();
  expect(await listRebuiltPaths(second)).toEqual(['a.txt']);
});

test('a new account receives the whole index', async () => {
  await publishFile(device, 'a.txt');
  const [third] = createProviders(1);
  device = await restartDevice(device);
  await connectProvider(device, third);
  await device.poolIndex.sync();
  expect(await listRebuiltPaths(third)).toEqual(['a.txt']);
});

describe('in a pool of many files', () => {
  let files;
  beforeEach(async () => {
    files = Array.from({ length: 300 }, (_, index) => addFile(device.catalog, `${index}.jpg`));
    await device.poolIndex.runMaintenance();
    first.receivedBytes = second.receivedBytes = 0;
  });

  test('a rename costs one listing and one small write, also after a restart', async () => {
    device = await restartDevice(device);
    await device.poolIndex.sync();
    first.requests.length = 0;
    renameItem(device.catalog, toFileRef(files[0]), 'renamed.jpg');
    await device.poolIndex.sync();
    expect(first.requests.map(({ operation }) => operation)).toEqual(['list', 'putChunk']);
    expect(first.receivedBytes).toBeLessThan(2000);
  });

  test('a new device sends back nothing of what it reads', async () => {
    expect((await createDevice(first, second)).catalog.getTotals().fileCount).toBe(files.length);
    expect(first.receivedBytes + second.receivedBytes).toBeLessThan(2000);
  });
});

test('a lost response to a write loses nothing', async () => {
  first.afterWrite = () => {
    first.afterWrite = undefined;
    throw new StorageError('unreachable', 'Response lost');
  };
  await publishFile(device, 'a.txt');
  expect(await listRebuiltPaths(first)).toEqual(['a.txt']);
});

test.each(['catalog.root', 'catalog.page.'])(
  'a corrupt %s in the cache is rebuilt from the accounts',
  async (prefix) => {
    await publishFile(device, 'a.txt');
    const { values } = device.ports.keyValue;
    device = await restartDevice(device, () => {
      for (const key of values.keys()) if (key.startsWith(prefix)) values.set(key, '{');
    });
    await device.poolIndex.sync();
    expect(listPaths(device.catalog)).toEqual(['a.txt']);
  },
);

test('a cache that was rolled back is brought up to date from the accounts', async () => {
  const { values } = device.ports.keyValue;
  const backup = [...values].filter(([key]) => key.startsWith('catalog.'));
  await publishFile(device, 'a.txt');
  device = await restartDevice(device, () =>
    backup.forEach(([key, value]) => values.set(key, value)),
  );
  await device.poolIndex.sync();
  expect(listPaths(device.catalog)).toEqual(['a.txt']);
});

describe('isFilePublished', () => {
  const listResults = (file) =>
    [first, second].map((provider) =>
      device.poolIndex.isFilePublished(file.id, [getAccountId(provider)]),
    );

  test('is false until the account has taken the index', async () => {
    const file = addFile(device.catalog, 'a.txt');
    expect(listResults(file)).toEqual([false, false]);
    second.fault = 'full';
    await device.poolIndex.sync();
    expect(listResults(file)).toEqual([true, false]);
  });

  test('is false if the account stored other bytes than were sent', async () => {
    second.afterWrite = ({ operation, path }) => operation === 'putChunk' && second.flipBit(path);
    expect(listResults(await publishFile(device, 'a.txt'))).toEqual([true, false]);
  });
});

test.each(['first', 'last'])(
  'two concurrent uploads survive when the device that is an hour slow publishes %s',
  async (position) => {
    const slowDevice = await createDevice(first, second);
    slowDevice.ports.clockSkew.offsetMs = -3_600_000;
    addFile(device.catalog, 'a.jpg');
    addFile(slowDevice.catalog, 'b.jpg');

    const publishers = position === 'first' ? [slowDevice, device] : [device, slowDevice];
    for (const publisher of publishers) await publisher.poolIndex.sync();

    expect(listPaths((await createDevice(first)).catalog)).toEqual(['a.jpg', 'b.jpg']);
  },
);
