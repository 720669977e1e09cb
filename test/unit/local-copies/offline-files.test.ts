import { describe, expect, test } from 'vitest';
import { renameItem } from '../../../src/services/catalog/edits';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { createTestPool } from '../../support/test-pool';

const CONTENT = Uint8Array.of(1, 2, 3);
const NEW_CONTENT = Uint8Array.of(4, 5);
const SHARED_URI = 'file:///app/shared/Offline/map.pdf';

const waitUntilSettled = () => sleep(5000);

async function createPoolWithFile() {
  const { device } = await createTestPool();
  const { id } = await device.uploadFile('map.pdf', CONTENT);
  const { files } = device.ports;
  return {
    device,
    files,
    fileId: id,
    fileRef: { type: 'file', id } as const,
    offlineFiles: device.engine.localCopies.offlineFiles,
    listAppUris: () => files.listUris('file:///app'),
    readLocalBytes: async () => files.getBytes(await device.engine.localCopies.findLocalUri(id)),
  };
}

async function createPoolWithOfflineFile() {
  const pool = await createPoolWithFile();
  await pool.offlineFiles.addFiles([pool.fileId]);
  await waitUntilSettled();
  return pool;
}

async function setFileManagerEnabled(device, fileManagerEnabled, platform = 'ios') {
  device.ports.system.platform = platform;
  const sharedDirectoryNames = { inbox: 'Uploads', offline: 'Offline' };
  await device.engine.preferences.update({ fileManagerEnabled, sharedDirectoryNames });
  await waitUntilSettled();
}

describe('an offline file', () => {
  test('becomes available again after its record is corrupted', async () => {
    const { device, fileId } = await createPoolWithOfflineFile();
    await device.restartWithCorruptValues(/^offline-page\//);
    await waitUntilSettled();
    expect(device.engine.localCopies.offlineFiles.getStatus(fileId)).toBe('available');
  });

  test('is readable with no network after a restart and a cleared cache', async () => {
    const { device, readLocalBytes } = await createPoolWithOfflineFile();
    device.ports.device.setState({ network: 'offline' });
    await device.restart();
    await device.engine.localCopies.clearCache();
    expect(await readLocalBytes()).toEqual(CONTENT);
  });

  test('is taken from the cache when there is no network', async () => {
    const { device, fileId, offlineFiles } = await createPoolWithFile();
    await device.engine.localCopies.fetchLocalUri(fileId);
    device.ports.device.setState({ network: 'offline' });
    await offlineFiles.addFiles([fileId]);
    expect(offlineFiles.getStatus(fileId)).toBe('available');
  });

  test('finishes downloading after a restart', async () => {
    const { device, fileId, offlineFiles, listAppUris } = await createPoolWithFile();
    device.ports.device.setState({ network: 'offline' });
    await offlineFiles.addFiles([fileId]);
    await device.restart();
    device.ports.device.setState({ network: 'wifi' });
    await waitUntilSettled();
    expect(device.engine.localCopies.offlineFiles.getStatus(fileId)).toBe('available');
    expect(listAppUris()).toHaveLength(1);
  });

  test('follows a rename with no network', async () => {
    const { device, fileRef, listAppUris } = await createPoolWithOfflineFile();
    device.ports.device.setState({ network: 'offline' });
    renameItem(device.engine.catalog, fileRef, 'route.pdf');
    await waitUntilSettled();
    expect(listAppUris()).toEqual([expect.stringMatching(/\/route\.pdf$/)]);
  });

  test('is replaced by a new version', async () => {
    const { device, fileId, listAppUris, readLocalBytes } = await createPoolWithOfflineFile();
    await device.uploadFile('map.pdf', NEW_CONTENT, { fileId });
    await waitUntilSettled();
    expect(await readLocalBytes()).toEqual(NEW_CONTENT);
    expect(listAppUris()).toHaveLength(1);
  });

  test('waits for Wi-Fi before downloading a new version', async () => {
    const { device, fileId, offlineFiles } = await createPoolWithOfflineFile();
    device.ports.device.setState({ network: 'cellular' });
    await device.uploadFile('map.pdf', NEW_CONTENT, { fileId });
    await waitUntilSettled();
    expect(offlineFiles.getStatus(fileId)).toBe('pending');
  });

  test('is unlisted but kept while it is in the trash', async () => {
    const { device, fileRef, offlineFiles, listAppUris } = await createPoolWithOfflineFile();
    await trashItems(device.engine.catalog, [fileRef]);
    await waitUntilSettled();
    expect(offlineFiles.listLiveFiles()).toEqual([]);
    expect(listAppUris()).toHaveLength(1);
  });

  test('is deleted when the file is purged', async () => {
    const { device, fileRef, listAppUris } = await createPoolWithOfflineFile();
    await purgeItems(device.engine.catalog, [fileRef]);
    await waitUntilSettled();
    expect(listAppUris()).toEqual([]);
  });

  test('is deleted when the user removes it', async () => {
    const { fileId, offlineFiles, listAppUris } = await createPoolWithOfflineFile();
    await offlineFiles.removeFiles([fileId]);
    expect(listAppUris()).toEqual([]);
  });

  test('is unmarked when the user cancels its download', async () => {
    const { device, fileId, offlineFiles } = await createPoolWithFile();
    const { transfers } = device.engine;
    device.ports.device.setState({ network: 'offline' });
    await offlineFiles.addFiles([fileId]);
    await transfers.cancelTransfers([transfers.list.listTransfers().at(-1).id]);
    await waitUntilSettled();
    expect(offlineFiles.getStatus(fileId)).toBeNull();
  });
});

describe('the shared directory', () => {
  test('holds an offline file only while the file manager setting is on', async () => {
    const { device, files } = await createPoolWithOfflineFile();
    await setFileManagerEnabled(device, true);
    expect(files.listUris('file:///app/shared/Offline')).toEqual([SHARED_URI]);
    await setFileManagerEnabled(device, false);
    expect(files.listUris('file:///app/shared/Offline')).toEqual([]);
  });

  test('is unused on Android', async () => {
    const { device, files } = await createPoolWithOfflineFile();
    await setFileManagerEnabled(device, true, 'android');
    expect(files.listUris('file:///app/shared/Offline')).toEqual([]);
  });

  test('does not hold a trashed file', async () => {
    const { device, files, fileRef } = await createPoolWithOfflineFile();
    await setFileManagerEnabled(device, true);
    await trashItems(device.engine.catalog, [fileRef]);
    await waitUntilSettled();
    expect(files.listUris('file:///app/shared/Offline')).toEqual([]);
  });

  test("keeps the user's edit of a copy and stores the pool's content beside it", async () => {
    const { device, files, readLocalBytes } = await createPoolWithOfflineFile();
    await setFileManagerEnabled(device, true);
    files.setFile(SHARED_URI, Uint8Array.of(7, 7, 7));
    await device.restart();
    await waitUntilSettled();
    expect(files.getBytes(SHARED_URI)).toEqual(Uint8Array.of(7, 7, 7));
    expect(await readLocalBytes()).toEqual(CONTENT);
  });
});
