import { expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { computePoolSpace } from '../../../src/services/accounts/space';
import { sleep } from '../../../src/utils/async';
import { GIB, KIB, MIB } from '../../../src/utils/bytes';
import { MemoryProvider } from '../../fakes/memory-provider';
import { createBytes } from '../../support/bytes';
import { createTestPool, startTestDevice } from '../../support/test-pool';

const HOUR_MS = 3_600_000;

const getFirstAccount = (device) => device.engine.accounts.listAccounts()[0];

test('the pool total sums quotas and leaves unlimited accounts out', async () => {
  const { device } = await createTestPool([{ quotaBytes: 15 * GIB }, { quotaBytes: 5 * GIB }, {}]);
  expect(computePoolSpace(device.engine.accounts.listAccounts())).toMatchObject({
    totalBytes: 20 * GIB,
    hasUnlimited: true,
  });
});

test('Google Drive keeps 250 MB free by default', async () => {
  const { device } = await createTestPool([{ type: 'googleDrive', quotaBytes: GIB }]);
  expect(getFirstAccount(device).freeBytes / MIB).toBeCloseTo(1024 - 250, 0);
});

test('a manual quota caps an account that reports none', async () => {
  const { device, accountIds } = await createTestPool();
  device.engine.accounts.updateAccount(accountIds[0], { manualQuotaBytes: GIB });
  await device.uploadFile('a.bin', createBytes(KIB));
  expect(getFirstAccount(device)).toMatchObject({ quotaBytes: GIB, usedBytes: KIB });
});

test('the test write is deleted', async () => {
  const { providers } = await createTestPool();
  expect(providers[0].requests).toContainEqual({
    operation: 'putChunk',
    path: expect.stringMatching(/^probe-/),
  });
  expect((await providers[0].list('')).objects).toEqual([]);
});

test('rejected credentials are not saved', async () => {
  const provider = new MemoryProvider();
  const device = await startTestDevice([provider]);
  provider.fault = 'auth';
  await expect(device.connectAccount(provider)).rejects.toMatchObject({ kind: 'auth' });
  expect(device.ports.secrets.values.size).toBe(0);
});

test('connecting waits for a short rate limit to end', async () => {
  const provider = new MemoryProvider();
  const device = await startTestDevice([provider]);
  provider.fault = 'throttled';
  setTimeout(() => (provider.fault = null), 3000);
  await device.connectAccount(provider);
  expect(getFirstAccount(device).status).toBe('ok');
});

test('connecting fails under a rate limit that never ends', async () => {
  const provider = new MemoryProvider();
  const device = await startTestDevice([provider]);
  provider.fault = 'throttled';
  await expect(device.connectAccount(provider)).rejects.toMatchObject({ kind: 'throttled' });
});

test('connecting fails without a retry when the provider requests a long delay', async () => {
  const provider = new MemoryProvider();
  const device = await startTestDevice([provider]);
  const error = new StorageError('throttled', 'Rate limit exceeded', { retryAfterMs: HOUR_MS });
  provider.beforeRequest = vi.fn().mockRejectedValueOnce(error);
  await expect(device.connectAccount(provider)).rejects.toBe(error);
});

test('one server under a second address is refused', async () => {
  const { device, providers } = await createTestPool();
  await expect(
    device.connectAccount(providers[0], { identity: 'other-address' }),
  ).rejects.toMatchObject({
    code: 'accountAlreadyConnected',
  });
});

test('reconnecting as someone else is refused and writes nothing there', async () => {
  const { device, providers, accountIds } = await createTestPool();
  providers.push(new MemoryProvider());
  await expect(
    device.connectAccount(providers[1], { reconnectAccountId: accountIds[0] }),
  ).rejects.toMatchObject({
    code: 'accountMismatch',
  });
  expect(providers[1].objects.size).toBe(0);
});

test('a revoked grant raises one alert', async () => {
  const { device, providers, accountIds } = await createTestPool();
  const alerts = [];
  device.engine.alerts.subscribe((alert) => alerts.push(alert));
  providers[0].fault = 'auth';
  await Promise.all([1, 2, 3].map((n) => device.enqueueUpload(`${n}.bin`, createBytes(n))));
  await sleep(HOUR_MS);
  expect(alerts).toMatchObject([{ kind: 'accountNeedsReauth', accountId: accountIds[0] }]);
});

test('reconnecting loses no queued work', async () => {
  const { device, providers, accountIds } = await createTestPool();
  providers[0].fault = 'auth';
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(HOUR_MS);
  providers[0].fault = null;
  await device.connectAccount(providers[0], { reconnectAccountId: accountIds[0] });
  expect((await device.engine.transfers.waitForTransfer(id)).state).toBe('done');
});

test('a full account recovers when the app returns to the foreground', async () => {
  const { device, providers } = await createTestPool();
  providers[0].fault = 'full';
  await device.uploadFile('a.bin', createBytes(KIB)).catch(() => {});
  expect(getFirstAccount(device).status).toBe('full');

  providers[0].fault = null;
  device.ports.device.setState({ isForeground: false });
  device.ports.device.setState({ isForeground: true });
  await sleep(1000);

  expect(getFirstAccount(device).status).toBe('ok');
});

test('an account that is rate-limited for a day backs off and then resumes', async () => {
  const { device, providers } = await createTestPool();
  providers[0].fault = 'throttled';
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(24 * HOUR_MS);
  expect(getFirstAccount(device).status).toBe('ok');
  expect(providers[0].requests.length).toBeLessThan(200);

  providers[0].fault = null;

  expect((await device.engine.transfers.waitForTransfer(id)).state).toBe('done');
});

test('a locked secure store does not sign an account out', async () => {
  const { device } = await createTestPool();
  device.ports.secrets.isAvailable = false;
  await device.restart();
  await sleep(60_000);
  device.ports.secrets.isAvailable = true;
  await sleep(HOUR_MS);
  expect(getFirstAccount(device).status).toBe('ok');
});

test("a new device keeps the pool's label for an account", async () => {
  const { device, providers, accountIds } = await createTestPool();
  device.engine.accounts.updateAccount(accountIds[0], { label: 'Attic NAS' });
  await device.engine.poolIndex.sync();
  const newDevice = await startTestDevice(providers);
  await newDevice.connectAccount(providers[0]);
  expect(getFirstAccount(newDevice).label).toBe('Attic NAS');
});

test('a new device can connect to an account that is full', async () => {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  await device.engine.poolIndex.sync();
  providers[0].fault = 'full';
  const newDevice = await startTestDevice(providers);
  await newDevice.connectAccount(providers[0]);
  expect(await newDevice.downloadFile(file.id)).toEqual(createBytes(KIB));
});

test('connecting a removed account again brings its files back', async () => {
  const { device, providers, accountIds } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  await device.engine.accounts.removeAccount(accountIds[0]);
  await expect(device.downloadFile(file.id)).rejects.toMatchObject({ code: 'accountNotConnected' });
  await device.connectAccount(providers[0]);
  expect(await device.downloadFile(file.id)).toEqual(createBytes(KIB));
});

test('an account removed as empty returns if another device had just stored a file there', async () => {
  const { device, providers, accountIds } = await createTestPool([{}, {}], {
    uploadRule: 'customOrder',
  });
  await device.engine.poolIndex.sync();
  const otherDevice = await startTestDevice(providers);
  for (const provider of providers) await otherDevice.connectAccount(provider);
  const file = await otherDevice.uploadFile('a.bin', createBytes(KIB));

  await device.engine.accounts.removeAccount(accountIds[0]);
  await device.engine.poolIndex.sync();
  await otherDevice.engine.poolIndex.sync();

  expect(await otherDevice.downloadFile(file.id)).toEqual(createBytes(KIB));
});
