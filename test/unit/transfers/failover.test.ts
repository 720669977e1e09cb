import { expect, test } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, createTestPool } from '../../support/test-pool';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

test('a split file is completed elsewhere when one of its accounts fills up', async () => {
  const settings = { uploadRule: 'roundRobin', chunkMB: (2 * KIB) / MIB };
  const { device, providers } = await createTestPool([{ pieceBytes: KIB }, {}], settings);
  beforeDataPiece(providers[0], 4, () => (providers[0].fault = 'full'));
  const bytes = createBytes(8 * KIB);

  const file = await device.uploadFile('a.bin', bytes);

  expect(computeSha256(await device.downloadFile(file.id))).toBe(computeSha256(bytes));
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([1, 3]);
});

test('a file is cut smaller when its account fills up and no other takes it whole', async () => {
  const accountOptions = [
    { quotaBytes: 9 * MIB },
    { quotaBytes: 3 * MIB },
    { quotaBytes: 3 * MIB },
  ];
  const { device, providers, accountIds } = await createTestPool(accountOptions);
  beforeDataPiece(providers[0], 2, () => (providers[0].fault = 'full'));

  const file = await device.uploadFile('a.bin', createBytes(4 * MIB));

  expect(device.getReplicaAccountIds(file.id).flat().sort()).toEqual(accountIds.slice(1).sort());
});

test('an outage of every account does not discard the bytes already sent', async () => {
  const accountOptions = [{ pieceBytes: 100 * KIB }, { pieceBytes: 100 * KIB }];
  const { device, providers } = await createTestPool(accountOptions);
  const setFault = (fault) => providers.forEach((provider) => (provider.fault = fault));
  beforeDataPiece(providers[0], 9, () => setFault('unreachable'));
  const { id } = await device.enqueueUpload('a.bin', createBytes(1000 * KIB));
  await sleep(MINUTE_MS / 3);

  setFault(null);
  await sleep(HOUR_MS);

  expect(device.getTransfer(id).state).toBe('done');
  expect(providers[0].receivedBytes + providers[1].receivedBytes).toBeLessThan(1100 * KIB);
});

test('an upload returns to an account that recovered while a dead one was being tried', async () => {
  const { device, providers } = await createTestPool([{}, {}]);
  providers[0].fault = 'unreachable';
  providers[1].latencyMs = HOUR_MS;
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(MINUTE_MS / 6);

  providers[0].fault = null;
  await sleep(HOUR_MS);

  expect(device.getTransfer(id).state).toBe('done');
});

test('the retry of a refused upload uses a new name', async () => {
  const { device, providers } = await createTestPool();
  const { transfers } = device.engine;
  let refusedPath;
  providers[0].beforeRequest = ({ operation, path }) => {
    if (operation === 'putChunk' && path.includes('/data/') && path === (refusedPath ??= path))
      throw new StorageError('refused', 'Name already exists');
  };
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await transfers.waitUntilIdle();

  await transfers.resumeTransfers([id]);

  expect(await transfers.waitForTransfer(id)).toMatchObject({ state: 'done', attempts: 2 });
});

test('an upload whose stored chunk was disconnected fails if no other account has room', async () => {
  const accountOptions = [{ quotaBytes: 6 * MIB }, { quotaBytes: 6 * MIB }];
  const settings = { chunkMB: 5, parallelParts: 1, uploadRule: 'customOrder' };
  const { device, providers, accountIds } = await createTestPool(accountOptions, settings);
  const { accounts, transfers } = device.engine;
  beforeDataPiece(providers[1], 2, () => transfers.setPausedAll(true));
  const { id } = await device.enqueueUpload('a.bin', createBytes(10 * MIB));
  await transfers.waitUntilIdle();

  await accounts.removeAccount(accountIds[0]);
  await transfers.setPausedAll(false);
  await sleep(HOUR_MS);

  expect(device.getTransfer(id)).toMatchObject({ state: 'failed', error: { code: 'poolFull' } });
});

test('an upload that waits for a signed-out account starts once another has room', async () => {
  const { device, providers } = await createTestPool([{}, { quotaBytes: MIB }]);
  providers[0].fault = 'auth';
  const { id } = await device.enqueueUpload('a.bin', createBytes(MIB));
  await sleep(MINUTE_MS);

  providers[1].quotaBytes = 2 * MIB;
  await device.engine.accountMonitor.refreshAccounts();
  await sleep(MINUTE_MS);

  expect(device.getTransfer(id).state).toBe('done');
});
