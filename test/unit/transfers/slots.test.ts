import { expect, test } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { countDataRequests, createTestPool } from '../../support/test-pool';

const HOUR_MS = 3_600_000;
const LARGE_FILE_BYTES = createBytes(9 * MIB);
const HASHLESS = { hasHash: false };

/** Runs large parts that take an hour each, and tracks the labels of those that hold a slot. */
async function createPartRunner(accountCount: number, parallelParts: number) {
  const { device, accountIds } = await createTestPool(Array(accountCount).fill({}), {
    parallelParts,
  });
  const runner = { runningLabels: new Set(), peakCount: 0, startParts };
  async function startParts(labels: string[], accountIndex: number, origin = 'user') {
    const sizes = { storedBytes: 100 * MIB, fileBytes: 100 * MIB };
    const part = { ...sizes, accountId: accountIds[accountIndex], origin };
    for (const label of labels) {
      void device.engine.partScheduler.runPart(part, undefined, async (signal) => {
        runner.peakCount = Math.max(runner.peakCount, runner.runningLabels.add(label).size);
        await sleep(HOUR_MS, signal).finally(() => runner.runningLabels.delete(label));
      });
    }
    await sleep(1000);
  }
  return runner;
}

test('an account that holds every slot gives half to another', async () => {
  const runner = await createPartRunner(2, 4);
  await runner.startParts(['a1', 'a2', 'a3', 'a4'], 0);
  await runner.startParts(['b1', 'b2', 'b3'], 1);
  expect(runner.runningLabels).toEqual(new Set(['a1', 'a2', 'b1', 'b2']));
});

test("the user's parts take the slots of a backup on the same account", async () => {
  const runner = await createPartRunner(1, 2);
  await runner.startParts(['backup1', 'backup2'], 0, 'backup');
  await runner.startParts(['user1', 'user2'], 0);
  expect(runner.runningLabels).toEqual(new Set(['user1', 'user2']));
});

test("the user's part gets a slot when each is held by a backup on another account", async () => {
  const runner = await createPartRunner(3, 2);
  await runner.startParts(['backup1'], 0, 'backup');
  await runner.startParts(['backup2'], 1, 'backup');
  await runner.startParts(['user'], 2);
  expect(runner.runningLabels).toEqual(new Set(['backup1', 'user']));
});

test("the user's parts on a slow account leave a slot to a backup on another", async () => {
  const runner = await createPartRunner(2, 2);
  await runner.startParts(['user1', 'user2'], 0);
  await runner.startParts(['backup1', 'backup2'], 1, 'backup');
  expect(runner.runningLabels).toEqual(new Set(['user1', 'backup1']));
});

test('preemption never exceeds the parallel parts', async () => {
  const runner = await createPartRunner(2, 2);
  await runner.startParts(['backup1', 'backup2'], 0, 'backup');
  await runner.startParts(['user1', 'user2'], 1);
  expect(runner.peakCount).toBe(2);
});

test('large files that wait for a slow account do not keep later ones from starting', async () => {
  const settings = { uploadRule: 'roundRobin', parallelParts: 2 };
  const { device, providers } = await createTestPool([HASHLESS, HASHLESS], settings);
  providers[0].latencyMs = 20_000;
  for (const n of [1, 2, 3, 4]) await device.enqueueUpload(`${n}.bin`, LARGE_FILE_BYTES);
  await sleep(10_000);
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([0, 2]);
});

test('slow accounts that hold every slot give one to a fast account', async () => {
  const settings = { uploadRule: 'roundRobin', parallelParts: 2 };
  const { device, providers } = await createTestPool([HASHLESS, HASHLESS, HASHLESS], settings);
  providers.forEach((provider, index) => (provider.latencyMs = [20_000, 20_000, 100][index]));
  for (const n of [1, 2, 3, 4, 5, 6]) await device.enqueueUpload(`${n}.bin`, LARGE_FILE_BYTES);
  await sleep(20_000);
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([0, 0, 2]);
});

test('a fast account takes its slot back from one that proves slow', async () => {
  const settings = { uploadRule: 'roundRobin', parallelParts: 1 };
  const { device, providers } = await createTestPool([HASHLESS, HASHLESS], settings);
  providers.forEach((provider, index) => (provider.latencyMs = [2000, 20_000][index]));
  for (const n of [1, 2]) await device.enqueueUpload(`${n}.bin`, LARGE_FILE_BYTES);
  await sleep(40_000);
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([1, 0]);
});

test('equally slow accounts preempt each other only once', async () => {
  const settings = { copies: 2, parallelParts: 1 };
  const { device, providers } = await createTestPool([HASHLESS, HASHLESS], settings);
  providers.forEach((provider) => (provider.latencyMs = 20_000));
  await device.uploadFile('a.bin', LARGE_FILE_BYTES);
  expect(providers.map((provider) => countDataRequests(provider, 'putChunk'))).toEqual([9 + 1, 9]);
});

test('a preempted upload sends again only the piece that was in flight', async () => {
  const { device, providers } = await createTestPool([HASHLESS], { parallelParts: 1 });
  providers[0].latencyMs = 1000;
  const backup = await device.enqueueUpload('backup.bin', LARGE_FILE_BYTES, { origin: 'backup' });
  await sleep(4500);

  await device.uploadFile('user.bin', LARGE_FILE_BYTES);
  expect(device.getTransfer(backup.id).bytesDone).toBe(4 * MIB);
  await device.engine.transfers.waitForTransfer(backup.id);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(9 + 9 + 1);
});

test('a preempted download of an encrypted file ends intact', async () => {
  const { device, providers } = await createTestPool([HASHLESS], { parallelParts: 1 });
  const { keyring, transfers } = device.engine;
  await keyring.setUp('a long password');
  const bytes = createBytes(14 * MIB);
  const file = await device.uploadFile('a.bin', bytes);
  providers[0].latencyMs = 1000;
  const destination = { kind: 'appFile', uri: device.ports.files.getAppUri('cache', 'a.bin') };
  const [id] = await transfers.enqueueDownloads([
    { fileId: file.id, destination, origin: 'restore' },
  ]);
  await sleep(1500);

  await device.uploadFile('user.bin', LARGE_FILE_BYTES);
  expect(device.getTransfer(id).state).toBe('running');
  await transfers.waitForTransfer(id);

  expect(computeSha256(device.ports.files.getBytes(destination.uri))).toBe(computeSha256(bytes));
});

test("an account's photos start one after another, and then run together", async () => {
  const { device, accountIds } = await createTestPool();
  const part = {
    accountId: accountIds[0],
    storedBytes: 3 * MIB,
    fileBytes: 3 * MIB,
    origin: 'user',
  };
  const startTimes = [];
  const runPart = () =>
    device.engine.partScheduler.runPart(part, undefined, () => {
      startTimes.push(Date.now());
      return sleep(1000);
    });

  await Promise.all(Array.from({ length: 4 }, runPart));

  expect(startTimes.map((time) => time - startTimes[0])).toEqual([0, 187, 374, 561]);
});
