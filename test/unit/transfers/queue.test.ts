import { expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, createTestPool } from '../../support/test-pool';

const HOUR_MS = 3_600_000;

test('a paused upload stays paused after a restart and resumes from its checkpoint', async () => {
  const { device, providers } = await createTestPool();
  const { id } = await device.enqueueUpload('a.bin', createBytes(5 * MIB));
  beforeDataPiece(providers[0], 3, () => device.engine.transfers.pauseTransfers([id]));
  await device.engine.transfers.waitUntilIdle();
  await device.restart();
  expect(device.getTransfer(id)).toMatchObject({ state: 'paused', bytesDone: 2 * MIB });

  await device.engine.transfers.resumeTransfers([id]);
  await device.engine.transfers.waitForTransfer(id);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(6);
});

test('cancelling leaves nothing on the accounts', async () => {
  const { device, providers } = await createTestPool([{}, {}], { copies: 2, chunkMB: 3 });
  const { id } = await device.enqueueUpload('a.bin', createBytes(12 * MIB));
  beforeDataPiece(providers[0], 8, () => device.engine.transfers.cancelTransfers([id]));

  await expect(device.engine.transfers.waitForTransfer(id)).rejects.toMatchObject({
    name: 'AbortError',
  });
  await sleep(1000);

  expect(
    providers.flatMap((provider) => [
      ...provider.listDataPaths(),
      ...provider.uploadSessions.keys(),
    ]),
  ).toEqual([]);
});

test('an upload cancelled offline is deleted after a restart with a network', async () => {
  const { device, providers } = await createTestPool();
  const { id } = await device.enqueueUpload('a.bin', createBytes(4 * MIB));
  beforeDataPiece(providers[0], 3, () => device.ports.device.setState({ network: 'offline' }));
  await device.engine.transfers.waitUntilIdle();
  await device.engine.transfers.cancelTransfers([id]);
  expect(providers[0].uploadSessions.size).toBe(1);

  device.process.kill();
  device.ports.device.setState({ network: 'wifi' });
  await device.restart();
  await device.engine.transfers.waitUntilIdle();

  expect(providers[0].uploadSessions.size).toBe(0);
});

test('cancelling an upload that never started does not touch the file system', async () => {
  const { device } = await createTestPool();
  await device.engine.transfers.setPausedAll(true);
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  const deleteEntry = vi.spyOn(device.ports.files, 'deleteEntry');

  await device.engine.transfers.cancelTransfers([id]);

  expect(deleteEntry).not.toHaveBeenCalled();
});

test('cancelling uploads that wait for a slot sends no request for them', async () => {
  const { device, providers, accountIds } = await createTestPool();
  const { accounts, transfers } = device.engine;
  providers[0].latencyMs = 10_000;
  const uploads = await Promise.all(
    Array.from({ length: 16 }, (_, n) => device.enqueueUpload(`${n}.bin`, createBytes(n + 1))),
  );
  await sleep(1000);

  await transfers.cancelTransfers(uploads.map(({ id }) => id));
  await transfers.waitUntilIdle();

  const { maxConcurrentRequests } = accounts.getAccount(accountIds[0]);
  expect(countDataRequests(providers[0], 'delete')).toBe(maxConcurrentRequests);
});

test('the queue holds while offline', async () => {
  const { device, providers } = await createTestPool();
  device.ports.device.setState({ network: 'offline' });
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(HOUR_MS);
  expect(device.engine.transfers.getWaitReason(device.getTransfer(id))).toBe('offline');
  expect(countDataRequests(providers[0], 'putChunk')).toBe(0);
});

test('a Wi-Fi-only upload stops at once on cellular and keeps its progress', async () => {
  const { device, providers } = await createTestPool();
  beforeDataPiece(providers[0], 2, () => device.ports.device.setState({ network: 'cellular' }));
  const { id } = await device.enqueueUpload('a.bin', createBytes(4 * MIB), { wifiOnly: true });
  await sleep(HOUR_MS);
  expect(device.getTransfer(id)).toMatchObject({ state: 'queued', bytesDone: MIB });

  device.ports.device.setState({ network: 'wifi' });
  await device.engine.transfers.waitForTransfer(id);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(5);
});

test('a large batch waits for Wi-Fi until mobile data is allowed', async () => {
  const { device } = await createTestPool();
  const { transfers } = device.engine;
  device.ports.device.setState({ network: 'cellular' });
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB), { sizeBytes: 100 * MIB });
  expect(transfers.getWaitReason(device.getTransfer(id))).toBe('wifi');

  await transfers.setConditions([id], { wifiOnly: false });

  expect((await transfers.waitForTransfer(id)).state).toBe('done');
});

test('a request that times out is retried three times before the transfer fails', async () => {
  const { device, providers } = await createTestPool();
  providers[0].latencyMs = HOUR_MS;
  await expect(device.uploadFile('a.bin', createBytes(KIB))).rejects.toMatchObject({
    code: 'providerUnreachable',
  });
  expect(countDataRequests(providers[0], 'putChunk')).toBe(4);
});

test('a transfer that failed in an outage is retried when the account recovers', async () => {
  const { device, providers } = await createTestPool();
  providers[0].fault = 'unreachable';
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(HOUR_MS);
  providers[0].fault = null;
  await sleep(HOUR_MS);
  expect(device.getTransfer(id).state).toBe('done');
});

test('repeated rate-limit waits are observed and use none of the retries', async () => {
  const { device, providers } = await createTestPool();
  let waitCount = 0;
  providers[0].beforeRequest = ({ path }) => {
    if (path.includes('/data/') && waitCount++ < 4)
      throw new StorageError('throttled', 'FLOOD_PREMIUM_WAIT_15', { retryAfterMs: 15_000 });
  };
  const startedAt = Date.now();

  const file = await device.uploadFile('a.bin', createBytes(KIB));

  expect(file.sizeBytes).toBe(KIB);
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(4 * 15_000);
});

test('a dead account is probed with backoff while the others take the queue', async () => {
  const { device, providers } = await createTestPool([{}, {}], { uploadRule: 'roundRobin' });
  providers[0].fault = 'unreachable';
  await Promise.all(
    Array.from({ length: 500 }, (_, n) => device.enqueueUpload(`${n}.bin`, createBytes(n + 1))),
  );
  await sleep(HOUR_MS);
  const firstHourRequestCount = providers[0].requests.length;
  await sleep(5 * HOUR_MS);

  expect(providers[1].listDataPaths()).toHaveLength(500);
  expect(firstHourRequestCount).toBeLessThan(120);
  expect(providers[0].requests.length - firstHourRequestCount).toBeLessThanOrEqual(44);
});

test('a slow account does not delay uploads to another', async () => {
  const { device, providers } = await createTestPool([{}, {}], { uploadRule: 'roundRobin' });
  providers[0].latencyMs = 20_000;
  await Promise.all(
    Array.from({ length: 200 }, (_, n) => device.enqueueUpload(`${n}.bin`, createBytes(n + 1))),
  );
  await sleep(5000);
  expect(providers.map((provider) => provider.listDataPaths().length)).toEqual([0, 100]);
});

test('a small file does not wait behind a large one', async () => {
  const { device } = await createTestPool([{ latencyMs: 1000 }], { parallelParts: 1 });
  const large = await device.enqueueUpload('large.bin', createBytes(9 * MIB));
  await device.uploadFile('small.bin', createBytes(KIB));
  expect(device.getTransfer(large.id).state).toBe('running');
});

test('boost raises the parallel parts of a running upload at once', async () => {
  const { device, providers } = await createTestPool([{}], { chunkMB: 1, parallelParts: 2 });
  providers[0].latencyMs = 10_000;
  await device.enqueueUpload('a.bin', createBytes(12 * MIB));
  await sleep(1000);
  expect(countDataRequests(providers[0], 'putChunk')).toBe(2);

  device.engine.settings.update({ boost: true });
  await sleep(1000);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(6);
});

test('a preview downloads while everything else is paused', async () => {
  const { device } = await createTestPool();
  const { transfers } = device.engine;
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  await transfers.setPausedAll(true);
  const destination = { kind: 'appFile', uri: device.ports.files.getAppUri('cache', 'a.bin') };
  const [id] = await transfers.enqueueDownloads([
    { fileId: file.id, destination, origin: 'preview' },
  ]);
  expect((await transfers.waitForTransfer(id)).state).toBe('done');
});

test('a finished queue leaves no journal entries', async () => {
  const { device } = await createTestPool([{}], { chunkMB: 1 });
  const file = await device.uploadFile('a.bin', createBytes(2 * MIB));
  await device.downloadFile(file.id);
  await device.engine.transfers.waitUntilIdle();
  expect(
    (await device.ports.keyValue.listKeys()).filter((key) => key.startsWith('transfer-')),
  ).toEqual([]);
});

test('an upload that is paused and at once resumed is stored once', async () => {
  const { device, providers } = await createTestPool([{ pieceBytes: KIB }]);
  const { transfers } = device.engine;
  const { id } = await device.enqueueUpload('a.bin', createBytes(5 * KIB));
  beforeDataPiece(providers[0], 3, () => {
    void transfers.pauseTransfers([id]);
    void transfers.resumeTransfers([id]);
  });

  await transfers.waitForTransfer(id);

  expect(providers[0].listDataPaths()).toHaveLength(1);
  expect(countDataRequests(providers[0], 'putChunk')).toBeLessThanOrEqual(6);
});
