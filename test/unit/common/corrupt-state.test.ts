import { expect, test } from 'vitest';
import { BackupHarness } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';
import { createEncryptedPool } from '../encryption/encrypted-pool';

const BYTES = createBytes(100);

const getAreaNames = ({ engine }) => engine.corruptState.store.getState().areaNames;

/** A device that has some state in every area but restore and encryption. */
async function createUsedDevice() {
  const { device } = await createTestPool([{}], { uploadRule: 'roundRobin' });
  const file = await device.uploadFile('a.bin', BYTES);
  await device.engine.localCopies.offlineFiles.addFiles([file.id]);
  await new BackupHarness(device).runNewRule();
  device.ports.device.setState({ network: 'offline' });
  await device.enqueueUpload('b.bin', BYTES);
  return device;
}

test.each([
  ['accounts', /^account-sessions$/],
  ['transfers', /^transfer-page\//],
  ['backup', /^backup-rules$/],
  ['offlineFiles', /^offline-page\//],
  ['settings', /^preferences$/],
])('corrupt state of %s is reported', async (areaName, keyPattern) => {
  const device = await createUsedDevice();

  await device.restartWithCorruptValues(keyPattern);

  expect(getAreaNames(device)).toEqual([areaName]);
});

test('intact state is not reported', async () => {
  const device = await createUsedDevice();

  await device.restart();

  expect(getAreaNames(device)).toEqual([]);
});

test('corrupt state that is rebuilt automatically is not reported', async () => {
  const device = await createUsedDevice();

  await device.restartWithCorruptValues(/^backup-history$/);

  expect(getAreaNames(device)).toEqual([]);
});

test('backup rules that are valid JSON but invalid rules are reported', async () => {
  const device = await createUsedDevice();
  device.ports.keyValue.values.set('backup-rules', JSON.stringify({ rules: [{ id: 'a' }] }));

  await device.restart();

  expect(getAreaNames(device)).toEqual(['backup']);
});

test('the report survives a restart', async () => {
  const device = await createUsedDevice();
  await device.restartWithCorruptValues(/^backup-rules$/);

  await device.restart();

  expect(getAreaNames(device)).toEqual(['backup']);
});

test('a dismissed report does not return', async () => {
  const device = await createUsedDevice();
  await device.restartWithCorruptValues(/^(backup-rules$|offline-page\/)/);

  await device.engine.corruptState.dismissReport();
  await device.restart();

  expect(getAreaNames(device)).toEqual([]);
});

test('corrupt preferences do not disable the app lock', async () => {
  const { device } = await createTestPool();
  await device.engine.preferences.update({ lockEnabled: true });

  await device.restartWithCorruptValues(/^preferences$/);

  expect(device.engine.appLock.store.getState().isLocked).toBe(true);
});

test('a corrupt keyring does not disable encryption', async () => {
  const { device } = await createEncryptedPool();

  await device.restartWithCorruptValues(/^keyring$/);

  expect(await device.uploadFile('a.bin', BYTES)).toMatchObject({ encrypted: true });
});
