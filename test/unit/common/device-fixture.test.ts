/**
 * The fixture holds a device and its two accounts as release 1.0.0 left them: never regenerate or
 * edit it. Its pool is encrypted, and the app was killed while offline.
 */
import { describe, expect, test, vi } from 'vitest';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { listCorruptKeys } from '../../../src/services/common/corrupt-keys';
import { MemoryProvider } from '../../fakes/memory-provider';
import fixture from '../../fixtures/format-1/device.json';
import { BackupHarness } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { countDataRequests, startTestDevice } from '../../support/test-pool';

const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));
const decodeFile = ({ base64, modifiedAt }) => ({ bytes: decodeBase64(base64), modifiedAt });

function fillMap(map, values, decodeValue = structuredClone) {
  for (const [key, value] of Object.entries(values)) map.set(key, decodeValue(value));
}

function createProvider({ objects, uploadSessions }) {
  const provider = new MemoryProvider({ type: 'dropbox', pieceBytes: 1024, hasLinks: true });
  fillMap(provider.objects, objects, decodeFile);
  fillMap(provider.uploadSessions, uploadSessions, decodeBase64);
  return provider;
}

function startUpgradedDevice() {
  return startTestDevice(fixture.accounts.map(createProvider), (ports) => {
    vi.setSystemTime(fixture.time);
    fillMap(ports.keyValue.values, fixture.keyValue);
    fillMap(ports.secrets.values, fixture.secrets);
    fillMap(ports.files.files, fixture.files, decodeFile);
    for (const asset of fixture.assets) ports.mediaLibrary.assets.set(asset.id, asset);
  });
}

function findFileId({ engine }, name) {
  return engine.catalog.findFileByName(ROOT_FOLDER_ID, name)?.id;
}

describe('a device upgraded from release 1.0.0', () => {
  test('discards no stored value as corrupt', async () => {
    const { ports } = await startUpgradedDevice();
    expect(await listCorruptKeys(ports.keyValue)).toEqual([]);
  });

  test('keeps its preferences', async () => {
    const { engine } = await startUpgradedDevice();
    expect(engine.preferences.getState()).toMatchObject({ language: 'ar', themeMode: 'dark' });
  });

  test('downloads an encrypted file without a sign-in or the password', async () => {
    const device = await startUpgradedDevice();
    expect(await device.downloadFile(findFileId(device, 'unpublished.bin'))).toEqual(
      createBytes(300),
    );
  });

  test('publishes a rename that no account has received', async () => {
    const { providers } = await startUpgradedDevice();
    const otherDevice = await startTestDevice(providers);
    await otherDevice.connectAccount(providers[0]);
    await otherDevice.engine.keyring.unlock('fixture pässword');
    await otherDevice.engine.poolIndex.sync();
    expect(findFileId(otherDevice, 'unpublished.bin')).toBeDefined();
  });

  test('resumes a paused upload from its checkpoints', async () => {
    const device = await startUpgradedDevice();
    const { transfers } = device.engine;
    await transfers.resumeTransfers([fixture.pausedTransferId]);
    const { fileId } = await transfers.waitForTransfer(fixture.pausedTransferId);
    expect(countDataRequests(device.providers[0], 'putChunk')).toBe(1);
    expect(await device.downloadFile(fileId)).toEqual(createBytes(4000));
  });

  test('backs up only the photos taken since', async () => {
    const harness = new BackupHarness(await startUpgradedDevice());
    harness.takePhoto('new.jpg', { id: 'new-asset' });
    await harness.engine.backup.backUpNow();
    await harness.engine.backup.waitUntilIdle();
    expect(harness.listPoolNames().filter((name) => name.endsWith('.jpg'))).toEqual([
      'IMG_0.jpg',
      'IMG_1.jpg',
      'new.jpg',
    ]);
  });

  test('keeps its offline files', async () => {
    const device = await startUpgradedDevice();
    const uri = await device.engine.localCopies.findLocalUri(findFileId(device, 'offline.bin'));
    expect(device.ports.files.getBytes(uri)).toEqual(createBytes(200));
  });

  test('keeps the URLs of its links', async () => {
    const { engine } = await startUpgradedDevice();
    const urls = fixture.accounts.flatMap(({ links }) => Object.keys(links));
    expect([await engine.links.getUrl(fixture.linkId)]).toEqual(urls);
  });
});
