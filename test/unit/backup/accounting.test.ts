import { expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { getFoundCount } from '../../../src/services/backup/report';
import { MAX_QUEUED_FILE_COUNT } from '../../../src/services/backup/upload-window';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBackupPool, DIRECTORY_URI, DOCUMENTS_RULE } from '../../support/backup-harness';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests } from '../../support/test-pool';

function refuseUploads(provider, extension: string) {
  provider.beforeRequest = ({ operation, path }) => {
    if (operation === 'putChunk' && path.endsWith(extension))
      throw new StorageError('refused', 'Blocked type');
  };
}

/** Makes the library hand out temporary copies, as iOS does. Returns the count at each export. */
function exportAssetsAsCopies({ mediaLibrary, files }) {
  const directoryUri = files.getAppUri('cache', 'temporary');
  const openAsset = mediaLibrary.openAsset.bind(mediaLibrary);
  const copyCounts = [];
  mediaLibrary.openAsset = async (assetId, options) => {
    const result = await openAsset(assetId, options);
    if (result.status !== 'opened') return result;
    const uri = `${directoryUri}/${copyCounts.length}`;
    await files.copyFile(result.resources[0].uri, uri);
    copyCounts.push(files.listUris(directoryUri).length);
    return { ...result, resources: [{ ...result.resources[0], uri, isTemporary: true }] };
  };
  return copyCounts;
}

test('each file is counted under exactly one status, with the reason for a failure', async () => {
  const { harness, providers } = await createBackupPool();
  ['a.txt', 'b.txt', '.nomedia', 'c.exe'].forEach((name) => harness.writeFile(name, name));
  refuseUploads(providers[0], '.exe');

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.getStatus()).toMatchObject({
    counts: { backedUp: 2, waiting: 0, skipped: 1, failed: 1 },
    lastSuccessAt: null,
  });
  expect(harness.listReportItems('failed')).toMatchObject([
    { name: 'c.exe', outcome: { error: { code: 'providerRefused' } } },
  ]);
});

test('a failure keeps its reason across a restart', async () => {
  const { harness, device, providers } = await createBackupPool();
  harness.writeFile('c.exe', 'c');
  refuseUploads(providers[0], '.exe');
  await harness.runNewRule(DOCUMENTS_RULE);

  await device.restart();
  await harness.engine.backup.refreshCounts();

  expect(harness.listReportItems('failed')[0].outcome.error.code).toBe('providerRefused');
});

test('trashed and pending system files are skipped without an error', async () => {
  const { harness } = await createBackupPool();
  ['.trashed-1-a.jpg', '.pending-1-b.jpg', '.notes'].forEach((name) =>
    harness.writeFile(name, name),
  );

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.listPoolNames()).toEqual(['.notes']);
  expect(harness.getStatus()).toMatchObject({ state: 'upToDate', counts: { skipped: 2 } });
});

test('a run in which every request times out is waiting and not a success', async () => {
  const { harness, providers } = await createBackupPool();
  await harness.runNewRule();
  const { lastSuccessAt } = harness.getStatus();
  harness.takePhoto('a.jpg');
  providers[0].latencyMs = Infinity;

  await harness.engine.backup.backUpNow();

  expect(harness.getStatus()).toMatchObject({
    state: 'account',
    counts: { waiting: 1, failed: 0 },
    lastSuccessAt,
  });
});

test('a file that does not fit the pool fails, and smaller ones are still stored', async () => {
  const { harness } = await createBackupPool([{ quotaBytes: MIB }]);
  harness.writeFile('large.bin', createBytes(2 * MIB));
  harness.writeFile('small.bin', createBytes(KIB));

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.listPoolNames()).toEqual(['small.bin']);
  expect(harness.listReportItems('failed')[0].outcome.error.code).toBe('poolFull');
});

test('an unreadable subdirectory is a named failure', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('Private/a.txt', 'a');
  harness.ports.files.revokedUris.add(`${DIRECTORY_URI}/Private`);

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.listReportItems('failed')).toMatchObject([{ name: 'Private' }]);
});

test('a withdrawn directory grant shows as permission needed', async () => {
  const { harness } = await createBackupPool();
  harness.ports.files.revokedUris.add(DIRECTORY_URI);

  await harness.runNewRule(DOCUMENTS_RULE);

  expect(harness.getStatus()).toMatchObject({ state: 'permissionNeeded', lastSuccessAt: null });
});

test('a mixed Download directory is never complete with only the media permission', async () => {
  const { harness } = await createBackupPool();
  harness.ports.system.downloadsDirectoryUri = DIRECTORY_URI;
  harness.ports.permissionStatuses.allFiles = 'denied';
  harness.writeFile('a.jpg', 'a');

  await harness.runNewRule({ kind: 'downloads', directoryUri: DIRECTORY_URI });

  expect(harness.getStatus()).toMatchObject({ state: 'permissionNeeded', lastSuccessAt: null });
});

test('with limited photo access, the selected photos are stored and the rule still says so', async () => {
  const { harness, device } = await createBackupPool();
  harness.ports.permissionStatuses.media = 'limited';
  harness.takePhotos(3);

  await harness.runNewRule();
  await device.restart();

  expect(harness.getStatus()).toMatchObject({ state: 'permissionNeeded', counts: { backedUp: 3 } });
});

test('granting the location permission stores the original as a version of the redacted photo', async () => {
  const { harness } = await createBackupPool();
  harness.ports.permissionStatuses.mediaLocation = 'denied';
  const asset = harness.takePhoto('a.jpg', { incompleteReason: 'locationRedacted' });
  await harness.runNewRule();

  const original = createBytes(KIB, 'with location');
  harness.ports.permissionStatuses.mediaLocation = 'granted';
  harness.ports.files.setFile(asset.resources[0].uri, original);
  asset.incompleteReason = null;
  await harness.engine.backup.backUpNow();

  expect(harness.listPoolFiles().map(({ sha256 }) => sha256)).toEqual([computeSha256(original)]);
});

function takeLivePhoto(harness) {
  const video = {
    role: 'pairedVideo',
    uri: 'file:///media/a.mov',
    name: 'a.mov',
    isTemporary: false,
  } as const;
  harness.ports.files.setFile(video.uri, createBytes(KIB, 'video'));
  harness.takePhoto('a.heic').resources.push(video);
}

test('both files of a Live Photo are restored', async () => {
  const { harness } = await createBackupPool();
  takeLivePhoto(harness);
  await harness.runNewRule();

  const destination = { kind: 'directory', uri: 'file:///saved', name: 'Saved' };
  await harness.engine.restore.startRestore(harness.listPoolFiles(), destination);
  await sleep(1000);

  const { files } = harness.ports;
  expect(files.getBytes('file:///saved/a.heic')).toEqual(createBytes(KIB, 'a.heic'));
  expect(files.getBytes('file:///saved/a.mov')).toEqual(createBytes(KIB, 'video'));
});

test("a request to back up a Live Photo's deleted video applies only once", async () => {
  const { harness } = await createBackupPool();
  const { backup, catalog } = harness.engine;
  const trashVideo = async () => {
    const { id } = harness.listPoolFiles().find(({ name }) => name === 'a.mov');
    await trashItems(catalog, [{ type: 'file', id }]);
    await backup.backUpNow();
  };
  takeLivePhoto(harness);
  const rule = await harness.runNewRule();
  await trashVideo();
  await backup.backUpAgain(rule.id, harness.listReportItems('skipped')[0].key);

  await trashVideo();

  expect(harness.listPoolNames()).toEqual(['a.heic']);
});

test('a Live Photo is not backed up until both its still and its video are stored', async () => {
  const { harness, providers } = await createBackupPool();
  takeLivePhoto(harness);
  refuseUploads(providers[0], '.heic');

  await harness.runNewRule();
  expect(harness.getStatus().counts).toMatchObject({ backedUp: 0, failed: 1 });

  providers[0].beforeRequest = undefined;
  await harness.fireSchedule();
  expect(harness.listPoolNames()).toEqual(['a.heic', 'a.mov']);
});

test('a file that the provider rejects as too large is not sent again after a restart', async () => {
  const { harness, device, providers } = await createBackupPool();
  harness.takePhoto('a.jpg');
  beforeDataPiece(providers[0], 1, () => {
    throw new StorageError('tooLarge', 'Payload too large');
  });
  await harness.runNewRule();

  await device.restart();
  await harness.fireSchedule();

  expect(harness.listReportItems('failed')).toMatchObject([
    { outcome: { error: { code: 'providerTooLarge' } } },
  ]);
  expect(countDataRequests(providers[0], 'putChunk')).toBe(1);
});

test('an original that is only in iCloud waits visibly on mobile data', async () => {
  const { harness } = await createBackupPool();
  harness.ports.device.setState({ network: 'cellular' });
  harness.takePhoto('a.jpg', { isInCloud: true });

  await harness.runNewRule({ wifiOnly: false });

  expect(harness.listReportItems('waiting')).toMatchObject([
    { outcome: { error: { code: 'sourceInCloud' } } },
  ]);
});

test('with little free space, originals are fetched from iCloud one at a time and deleted', async () => {
  const { harness } = await createBackupPool();
  const { files } = harness.ports;
  files.capacityBytes = 500 * MIB;
  harness.takePhotos(20, { isInCloud: true });
  const copyCounts = exportAssetsAsCopies(harness.ports);

  await harness.runNewRule();

  expect(harness.listPoolFiles()).toHaveLength(20);
  expect(Math.max(...copyCounts)).toBe(1);
  expect(files.listUris(files.getAppUri('cache', 'temporary'))).toEqual([]);
});

test('an export that fails on a nearly full device names the lack of space', async () => {
  const { harness } = await createBackupPool();
  harness.ports.files.capacityBytes = MIB;
  harness.takePhoto('a.jpg');
  vi.spyOn(harness.ports.mediaLibrary, 'openAsset').mockRejectedValue(new Error('ENOSPC'));

  await harness.runNewRule();

  expect(harness.listReportItems('failed')[0].outcome.error.code).toBe('deviceFull');
});

/** Makes each page of the library take half a second, and counts the assets listed so far. */
function delayAssetPages({ mediaLibrary }) {
  const listAssets = mediaLibrary.listAssets.bind(mediaLibrary);
  const scan = { listedCount: 0 };
  mediaLibrary.listAssets = async (...args) => {
    await sleep(500);
    const page = await listAssets(...args);
    scan.listedCount += page.assets.length;
    return page;
  };
  return scan;
}

test('a scan reports the files that it has found so far', async () => {
  const { harness } = await createBackupPool();
  harness.ports.device.setState({ network: 'cellular' });
  harness.takePhotos(3000);
  const scan = delayAssetPages(harness.ports);

  await harness.saveRule();
  while (scan.listedCount < 1500) await sleep(100);

  const foundCount = getFoundCount(harness.getStatus().counts);
  expect(foundCount).toBeGreaterThan(0);
  expect(foundCount).toBeLessThan(3000);
});

test('20,000 tiny files start uploading during the scan, through a bounded queue', async () => {
  const { harness, providers } = await createBackupPool();
  for (let index = 0; index < 20_000; index++)
    harness.takePhoto(`${index}.jpg`, {}, new TextEncoder().encode(`${index}`));
  const scan = delayAssetPages(harness.ports);
  let listedCountAtFirstUpload;
  providers[0].beforeRequest = ({ path }) => {
    if (!path.includes('/data/')) return;
    listedCountAtFirstUpload ??= scan.listedCount;
    return new Promise(() => {});
  };

  await harness.saveRule();
  while (harness.getStatus().phase !== 'uploading') await sleep(1000);

  expect(listedCountAtFirstUpload).toBeLessThan(5000);
  expect(harness.getStatus().counts.waiting).toBe(20_000);
  expect(harness.engine.transfers.list.listTransfers()).toHaveLength(MAX_QUEUED_FILE_COUNT);
});
