import { expect, onTestFinished, test } from 'vitest';
import { createS3Descriptor } from '../../../adapters/storage/s3/descriptor';
import { startS3Server } from '../../../dev/servers/s3/server';
import { MIB } from '../../../src/utils/bytes';
import { DRIVES, startDriveFixture } from '../../contract/drive-fixture';
import { startLocalFixture } from '../../contract/storage-fixture';
import { computeSha256, createBytes } from '../../support/bytes';
import { testCrypto, TestDevice } from '../../support/test-device';

/** Connects the real adapters to Google Drive, OneDrive, Dropbox and S3 servers, in that order. */
async function createMixedPool(adapterFetch) {
  const s3Descriptor = createS3Descriptor({ fetch: adapterFetch, crypto: testCrypto });
  const drives = await Promise.all(DRIVES.map((drive) => startDriveFixture(drive, adapterFetch)));
  const fixtures = [...drives, await startLocalFixture(startS3Server, () => s3Descriptor)];
  const device = new TestDevice([]);
  device.ports.providers = [...drives.map((drive) => drive.createDescriptor()), s3Descriptor];
  await device.restart();
  onTestFinished(async () => {
    await device.engine.stop();
    await Promise.all(fixtures.map((fixture) => fixture.close()));
  });
  for (const { account } of fixtures) await device.engine.accounts.connectAccount(account);
  await device.engine.poolIndex.sync();
  return { device, drives };
}

test('three copies are stored while a token expires, one account throttles and one fills up', async () => {
  const statuses = new Set();
  const { device, drives } = await createMixedPool(async (url, init) => {
    const response = await fetch(url, init);
    statuses.add(response.status);
    if (response.status === 429) await dropbox.setFault(null);
    return response;
  });
  const [googleDrive, oneDrive, dropbox] = drives;
  device.engine.settings.update({ copies: 3, uploadRule: 'customOrder', parallelParts: 1 });
  const unsubscribe = device.engine.transfers.list.changes.subscribe(({ bytesDone }) => {
    if (bytesDone === 0) return;
    unsubscribe();
    googleDrive.server.expireAccessTokens(googleDrive.account.id);
    oneDrive.setFault('full');
    dropbox.setFault('throttled');
  });

  const bytes = createBytes(12 * MIB);
  const file = await device.uploadFile('a.bin', bytes);
  await device.engine.accountMonitor.refreshAccounts();

  const [accountIds] = device.getReplicaAccountIds(file.id);
  const providerTypes = accountIds.map((id) => device.engine.accounts.getAccount(id).type);
  expect(providerTypes.sort()).toEqual(['dropbox', 'googleDrive', 's3']);
  expect([...statuses]).toEqual(expect.arrayContaining([401, 429, 507]));
  expect(computeSha256(await device.downloadFile(file.id))).toBe(computeSha256(bytes));
});
