import { expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { renameItem } from '../../../src/services/catalog/edits';
import { listTrash, purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { restoreVersion } from '../../../src/services/catalog/versions';
import { KIB, MIB } from '../../../src/utils/bytes';
import { BackupHarness, createBackupPool, DOCUMENTS_RULE } from '../../support/backup-harness';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, startTestDevice } from '../../support/test-pool';

async function reinstallApp(providers) {
  const harness = new BackupHarness(await startTestDevice(providers));
  await harness.device.connectAccount(providers[0]);
  return harness;
}

function trashOnlyFile(harness) {
  return trashItems(harness.engine.catalog, [{ type: 'file', id: harness.listPoolFiles()[0].id }]);
}

test('a photo keeps its bytes and its capture time', async () => {
  const { harness, device } = await createBackupPool();
  const bytes = createBytes(KIB);
  harness.takePhoto('a.jpg', { capturedAt: Date.UTC(2020, 4, 1) }, bytes);

  await harness.runNewRule();

  const [file] = harness.listPoolFiles();
  expect(await device.downloadFile(file.id)).toEqual(bytes);
  expect(file.capturedAt).toBe(Date.UTC(2020, 4, 1));
});

test('a directory keeps its structure below the target folder', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('Taxes/2025/return.pdf', 'return');

  await harness.runNewRule(DOCUMENTS_RULE);

  const path = harness.engine.catalog.tree.getPath(harness.listPoolFiles()[0].folderId);
  expect(path.map(({ name }) => name)).toEqual(['', 'Backup', 'Taxes', '2025']);
});

test('a rescan after a restart opens, reads and sends nothing', async () => {
  const { harness, device, providers } = await createBackupPool();
  harness.takePhotos(3);
  harness.writeFile('a.txt', 'a');
  await harness.runNewRule();
  await harness.runNewRule(DOCUMENTS_RULE);
  await device.restart();
  const openAsset = vi.spyOn(device.ports.mediaLibrary, 'openAsset');
  const readBytes = vi.spyOn(device.ports.files, 'readBytes');
  providers[0].requests.length = 0;

  await harness.engine.backup.backUpNow();

  expect(openAsset).not.toHaveBeenCalled();
  expect(readBytes.mock.calls.filter(([uri]) => !uri.startsWith('file:///app/'))).toEqual([]);
  expect(countDataRequests(providers[0], 'putChunk')).toBe(0);
});

test('photos with one timestamp and a photo dated years ago are all found', async () => {
  const { harness, device } = await createBackupPool();
  await harness.runNewRule();
  device.process.kill();
  harness.takePhotos(12, { capturedAt: 1e12, modifiedAt: 1e12 });
  harness.takePhoto('old.jpg', { capturedAt: Date.UTC(2019), modifiedAt: Date.UTC(2019) });

  await device.restart();
  await harness.fireSchedule();

  expect(harness.listPoolFiles()).toHaveLength(13);
});

test('a file whose time changed but whose bytes did not is not sent again', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('a.txt', 'same');
  await harness.runNewRule(DOCUMENTS_RULE);
  const files = harness.listPoolFiles();

  harness.writeFile('a.txt', 'same', 1e12);
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolFiles()).toEqual(files);
});

test('identical files are stored once and both count as backed up', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('a.txt', 'same');
  harness.writeFile('b.txt', 'same');

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.listPoolFiles()).toHaveLength(1);
  expect(harness.getStatus().counts.backedUp).toBe(2);
});

test('an edited document becomes a version, even of a renamed pool file', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('a.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);
  const [{ id }] = harness.listPoolFiles();
  renameItem(harness.engine.catalog, { type: 'file', id }, 'renamed.txt');

  harness.writeFile('a.txt', 'second');
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['renamed.txt']);
  expect(harness.engine.catalog.getVersions(id)).toHaveLength(2);
});

test('a version restored in the pool is not overridden by the unchanged local file', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('a.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);
  const [original] = harness.listPoolFiles();
  harness.writeFile('a.txt', 'second');
  await harness.engine.backup.backUpNow();

  restoreVersion(harness.engine.catalog, original.id, original.currentVersionId);
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolFiles().map(({ sha256 }) => sha256)).toEqual([original.sha256]);
});

test('a different photo at the same path becomes its own file', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('DSC_0001.JPG', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);

  harness.writeFile('DSC_0001.JPG', 'second');
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['DSC_0001 (2).JPG', 'DSC_0001.JPG']);
});

test('a redacted photo at a reused path becomes its own file after a failed attempt', async () => {
  const { harness, providers } = await createBackupPool();
  harness.ports.permissionStatuses.mediaLocation = 'denied';
  harness.writeFile('DSC_0001.JPG', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);
  harness.writeFile('DSC_0001.JPG', 'second', Date.UTC(2020));
  beforeDataPiece(providers[0], 1, () => {
    throw new StorageError('refused', 'Upload failed');
  });
  await harness.engine.backup.backUpNow();

  await harness.engine.backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['DSC_0001 (2).JPG', 'DSC_0001.JPG']);
});

test('two encodings of one accent name one file', async () => {
  const { harness } = await createBackupPool();
  const uri = harness.writeFile('cafe\u0301.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);

  await harness.ports.files.deleteEntry(uri);
  harness.writeFile('caf\u00e9.txt', 'second');
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['caf\u00e9.txt']);
});

test('a file whose name changes only in the encoding of an accent is not sent again', async () => {
  const { harness, providers } = await createBackupPool();
  const uri = harness.writeFile('cafe\u0301.txt', 'menu');
  await harness.runNewRule(DOCUMENTS_RULE);
  await harness.ports.files.deleteEntry(uri);
  harness.writeFile('caf\u00e9.txt', 'menu');

  await harness.engine.backup.backUpNow();

  expect(countDataRequests(providers[0], 'putChunk')).toBe(1);
});

test('a video that grows mid-upload is stored once, whole, and its original is kept', async () => {
  const { harness, providers } = await createBackupPool();
  const wholeVideo = createBytes(4 * MIB, 'video');
  harness.writeFile('a.mp4', createBytes(3 * MIB, 'video'), Date.now());
  beforeDataPiece(providers[0], 2, () => harness.writeFile('a.mp4', wholeVideo, Date.now()));

  await harness.runNewRule({ ...DOCUMENTS_RULE, deleteLocalAfter: true });
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolFiles().map(({ sha256 }) => sha256)).toEqual([computeSha256(wholeVideo)]);
  expect(harness.listDeviceNames()).toEqual(['a.mp4']);
});

test('after a reinstall, assets with new ids are matched by hash and none is sent', async () => {
  const { harness, providers } = await createBackupPool();
  harness.takePhotos(20);
  await harness.runNewRule();
  await harness.engine.poolIndex.sync();
  const reinstalled = await reinstallApp(providers);
  harness.listPoolNames().forEach((name) => reinstalled.takePhoto(name, { id: `new-${name}` }));
  providers[0].requests.length = 0;

  await reinstalled.runNewRule();

  expect(reinstalled.getStatus().counts.backedUp).toBe(20);
  const writes = providers[0].requests.filter(({ operation }) => operation === 'putChunk');
  expect(writes.filter(({ path }) => path.endsWith('.jpg'))).toEqual([]);
});

test('a document edited after a reinstall becomes a version', async () => {
  const { harness, providers } = await createBackupPool();
  harness.writeFile('a.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);
  await harness.engine.poolIndex.sync();
  const reinstalled = await reinstallApp(providers);
  reinstalled.writeFile('a.txt', 'first');
  await reinstalled.runNewRule(DOCUMENTS_RULE);

  reinstalled.writeFile('a.txt', 'second');
  await reinstalled.engine.backup.backUpNow();

  expect(reinstalled.engine.catalog.getVersions(harness.listPoolFiles()[0].id)).toHaveLength(2);
});

test('a trashed photo is skipped with its reason', async () => {
  const { harness } = await createBackupPool();
  harness.takePhoto('a.jpg');
  await harness.runNewRule();

  await trashOnlyFile(harness);
  await harness.engine.backup.backUpNow();

  expect(harness.listReportItems('skipped')).toMatchObject([
    { name: 'a.jpg', outcome: { reason: 'deletedFromPool' } },
  ]);
});

test('a purged photo is sent again only when the user asks', async () => {
  const { harness } = await createBackupPool();
  const { catalog, backup } = harness.engine;
  harness.takePhoto('a.jpg');
  const rule = await harness.runNewRule();
  await trashOnlyFile(harness);
  await purgeItems(catalog, listTrash(catalog));

  await backup.backUpNow();
  expect(harness.listPoolNames()).toEqual([]);

  await backup.backUpAgain(rule.id, harness.listReportItems('skipped')[0].key);
  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test('a photo whose only account was disconnected is stored again in the same file', async () => {
  const { harness, device } = await createBackupPool([{}, {}]);
  harness.takePhoto('a.jpg');
  await harness.runNewRule();
  const [file] = harness.listPoolFiles();

  await harness.engine.accounts.removeAccount(device.getReplicaAccountIds(file.id)[0][0]);
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
  expect(computeSha256(await device.downloadFile(file.id))).toBe(file.sha256);
});

test('a document stored as an old version is stored again when that version is lost', async () => {
  const { harness, device, accountIds } = await createBackupPool([{}, {}], {
    uploadRule: 'customOrder',
  });
  const { accounts, backup, catalog } = harness.engine;
  harness.writeFile('a.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);
  const [{ id: fileId }] = harness.listPoolFiles();
  accounts.updateAccount(accountIds[0], { acceptsUploads: false });
  await device.uploadFile('a.txt', new TextEncoder().encode('second'), { fileId });

  await accounts.removeAccount(accountIds[0]);
  await backup.backUpNow();

  const contents = await Promise.all(
    catalog.getVersions(fileId).map(({ id }) => device.downloadFile(fileId, id)),
  );
  expect(contents.map((bytes) => new TextDecoder().decode(bytes))).toEqual(['second', 'first']);
});

test('a trashed target folder is replaced by a new one', async () => {
  const { harness } = await createBackupPool();
  const { catalog, backup } = harness.engine;
  harness.takePhoto('a.jpg');
  await harness.runNewRule();
  await trashItems(catalog, [{ type: 'folder', id: harness.listPoolFiles()[0].folderId }]);

  harness.takePhoto('b.jpg');
  await backup.backUpNow();

  expect(harness.listPoolNames()).toEqual(['b.jpg']);
  expect(catalog.getFolder(harness.listPoolFiles()[0].folderId).name).toBe('Backup');
});

test('a reinstall whose first listing fails sends nothing until it has adopted the old pool', async () => {
  const { harness, providers } = await createBackupPool();
  harness.takePhoto('a.jpg');
  await harness.runNewRule();
  await harness.engine.poolIndex.sync();
  providers[0].beforeRequest = ({ operation, path }) => {
    if (operation === 'list' && path.startsWith('pool-'))
      throw new StorageError('refused', 'Listing failed');
  };
  const reinstalled = await reinstallApp(providers);
  reinstalled.takePhoto('a.jpg');

  await reinstalled.runNewRule();
  expect(reinstalled.getStatus().state).toBe('pool');

  providers[0].beforeRequest = undefined;
  await reinstalled.fireSchedule();
  expect(reinstalled.getStatus().state).toBe('upToDate');
  expect(reinstalled.listPoolNames()).toEqual(['a.jpg']);
});

test('a plain edit of an encrypted document leaves both versions readable', async () => {
  const { harness, device } = await createBackupPool();
  const { keyring, catalog, backup } = harness.engine;
  await keyring.setUp('correct horse');
  harness.writeFile('a.txt', 'first');
  await harness.runNewRule(DOCUMENTS_RULE);

  await keyring.setEnabled(false, 'correct horse');
  harness.writeFile('a.txt', 'second');
  await backup.backUpNow();

  const [file] = harness.listPoolFiles();
  const contents = await Promise.all(
    catalog.getVersions(file.id).map(({ id }) => device.downloadFile(file.id, id)),
  );
  expect(contents.map((bytes) => new TextDecoder().decode(bytes))).toEqual(['second', 'first']);
});
