import { beforeEach, describe, expect, test, vi } from 'vitest';
import { restoreItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { toFileRef } from '../catalog/catalog-harness';
import {
  connectProvider,
  createDevice,
  createProviders,
  getAccountId,
  publishFile,
  restartDevice,
  setUpPoolTests,
} from './pool-harness';

setUpPoolTests();

const DAY_MS = 86_400_000;
let provider, device, ref;

beforeEach(async () => {
  [provider] = createProviders(1);
  device = await createDevice(provider);
  ref = toFileRef(await publishFile(device, 'a.txt', [provider]));
});

const advanceDays = (days) => vi.setSystemTime(Date.now() + days * DAY_MS);

async function trashFile() {
  await trashItems(device.catalog, [ref]);
  await device.trash.purgeExpired();
}

async function isPurgedAfter(days) {
  advanceDays(days);
  await device.trash.purgeExpired();
  return device.catalog.isPurged(ref.id);
}

test.each([0, -365])(
  'an item trashed with the clock %i days off lasts 30 days',
  async (skewDays) => {
    device.ports.clockSkew.offsetMs = skewDays * DAY_MS;
    await trashFile();
    device.ports.clockSkew.offsetMs = 0;
    expect(await isPurgedAfter(29.9)).toBe(false);
    expect(await isPurgedAfter(0.2)).toBe(true);
  },
);

test('setting the clock forward shortens nothing', async () => {
  await trashFile();
  device.ports.clockSkew.offsetMs = 365 * DAY_MS;
  expect(await isPurgedAfter(10.5)).toBe(false);
  expect(device.trash.getDaysLeft(ref)).toBe(20);
});

test('an item trashed with the clock 5 days ahead lasts 35 days', async () => {
  device.ports.clockSkew.offsetMs = 5 * DAY_MS;
  await trashFile();
  device.ports.clockSkew.offsetMs = 0;
  expect(await isPurgedAfter(34.9)).toBe(false);
  expect(await isPurgedAfter(0.2)).toBe(true);
});

describe("after the only provider's clock jumps a year forward", () => {
  beforeEach(async () => {
    provider.afterWrite = ({ operation, path }) => {
      if (operation === 'putChunk') provider.objects.get(path).modifiedAt -= 365 * DAY_MS;
    };
    await trashFile();
    provider.afterWrite = undefined;
  });

  test('an item still lasts 30 days', async () => {
    expect(await isPurgedAfter(29.9)).toBe(false);
    expect(await isPurgedAfter(0.2)).toBe(true);
  });

  test("the days left follow the device's clock", async () => {
    await isPurgedAfter(10.5);
    expect(device.trash.getDaysLeft(ref)).toBe(20);
  });
});

test('a server whose clock was a year behind does not shorten the period', async () => {
  const [server] = createProviders(1);
  device = await createDevice(provider, server);
  server.afterWrite = ({ operation, path }) => {
    if (operation === 'putChunk') server.objects.get(path).modifiedAt -= 365 * DAY_MS;
  };
  await trashFile();
  server.afterWrite = undefined;
  expect(await isPurgedAfter(29.9)).toBe(false);
  expect(await isPurgedAfter(0.2)).toBe(true);
});

test('trashing again restarts the period', async () => {
  await trashFile();
  advanceDays(29);
  await restoreItems(device.catalog, [ref]);
  await trashFile();
  expect(await isPurgedAfter(29)).toBe(false);
});

test('an item that another device restored does not expire', async () => {
  await trashFile();
  await device.poolIndex.sync();
  const other = await createDevice(provider);
  await restoreItems(other.catalog, [ref]);
  await other.poolIndex.sync();
  expect(await isPurgedAfter(31)).toBe(false);
});

test('a restored item does not expire on a device that has read only an outdated index', async () => {
  const [outdatedProvider] = createProviders(1);
  await connectProvider(device, outdatedProvider);
  await trashFile();
  await device.poolIndex.sync();
  await device.accounts.removeAccount(getAccountId(outdatedProvider));
  await restoreItems(device.catalog, [ref]);
  await device.poolIndex.sync();
  device = await createDevice(outdatedProvider);
  expect(await isPurgedAfter(31)).toBe(false);
});

test('nothing expires while no provider answers', async () => {
  await trashFile();
  provider.fault = 'unreachable';
  expect(await isPurgedAfter(31)).toBe(false);
});

test('an expired item is deleted from the account after the next launch', async () => {
  device.trash.start();
  await trashItems(device.catalog, [ref]);
  await sleep(10_000);
  device = await restartDevice(device, () => advanceDays(31));
  device.poolIndex.start();
  device.trash.start();
  await sleep(60_000);
  expect(provider.listDataPaths()).toEqual([]);
});
