import { millisecondsInMinute } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBackupPool, DIRECTORY_URI, DOCUMENTS_RULE } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { countDataRequests } from '../../support/test-pool';

const DELETING_RULE = { deleteLocalAfter: true };

test('a file is deleted once every required replica is stored', async () => {
  const { harness } = await createBackupPool([{}, {}], { copies: 2 });
  harness.takePhoto('a.jpg');

  await harness.runNewRule(DELETING_RULE);

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
  expect(harness.listDeviceNames()).toEqual([]);
});

test('an under-replicated file is kept', async () => {
  const { harness } = await createBackupPool([{}], { copies: 2 });
  harness.takePhoto('a.jpg');

  await harness.runNewRule(DELETING_RULE);

  expect(harness.listDeviceNames()).toEqual(['a.jpg']);
});

test('files that the provider stored empty stay on the device and are retried', async () => {
  const { harness, device, providers } = await createBackupPool();
  harness.takePhotos(3);
  providers[0].afterWrite = ({ operation, path }) => {
    if (operation === 'putChunk' && /IMG_[01]/.test(path))
      providers[0].objects.get(path).bytes = new Uint8Array();
  };

  await harness.runNewRule(DELETING_RULE);
  expect(harness.listDeviceNames()).toEqual(['IMG_0.jpg', 'IMG_1.jpg']);

  providers[0].afterWrite = undefined;
  await harness.fireSchedule();
  expect(harness.listPoolFiles()).toHaveLength(3);
  for (const { id, name } of harness.listPoolFiles())
    expect(await device.downloadFile(id)).toEqual(createBytes(KIB, name));
});

test.each(['DSC_0001.JPG', 'scan.pdf'])(
  '11 files named %s, each freed in turn, stay 11 files',
  async (name) => {
    const { harness } = await createBackupPool();
    await harness.runNewRule({ ...DOCUMENTS_RULE, ...DELETING_RULE });

    for (let index = 0; index < 11; index++) {
      harness.writeFile(name, createBytes(KIB, index));
      await harness.engine.backup.backUpNow();
      expect(harness.listDeviceNames()).toEqual([]);
    }

    expect(harness.listPoolFiles()).toHaveLength(11);
  },
);

test('11 photos that reuse one name and asset id, each freed in turn, stay 11 files', async () => {
  const { harness } = await createBackupPool();
  await harness.runNewRule(DELETING_RULE);

  for (let index = 0; index < 11; index++) {
    harness.takePhoto('DSC_0001.JPG', { id: 'reused' }, createBytes(KIB, index));
    await harness.engine.backup.backUpNow();
    expect(harness.listDeviceNames()).toEqual([]);
  }

  expect(harness.listPoolFiles()).toHaveLength(11);
});

test.each([
  { kind: 'a favourite', overrides: { isFavorite: true } },
  {
    kind: 'a photo read without its location',
    overrides: { incompleteReason: 'locationRedacted' },
  },
  { kind: 'an edit stored without its original', overrides: { incompleteReason: 'edited' } },
])('$kind is backed up but neither deleted nor offered', async ({ overrides }) => {
  const { harness } = await createBackupPool();
  harness.takePhoto('a.jpg', overrides);

  await harness.runNewRule(DELETING_RULE);

  expect(harness.listDeviceNames()).toEqual(['a.jpg']);
  expect(harness.getStatus()).toMatchObject({ counts: { backedUp: 1 }, freeUp: { count: 0 } });
});

test('a favourite that a directory rule finds is neither deleted nor offered', async () => {
  const { harness } = await createBackupPool();
  const uri = harness.writeFile('a.jpg', 'favourite');
  const resources = [{ role: 'primary' as const, uri, name: 'a.jpg', isTemporary: false }];
  harness.takePhoto('a.jpg', { isFavorite: true, resources });
  harness.writeFile('b.jpg', 'other');

  await harness.runNewRule({ ...DOCUMENTS_RULE, ...DELETING_RULE });

  expect(harness.ports.files.listUris(DIRECTORY_URI)).toEqual([uri]);
  expect(harness.engine.backup.listFreeUpCopies()).toEqual([]);
});

test('where deletion needs a prompt, files wait for the user, who is told once', async () => {
  const { harness } = await createBackupPool();
  const alerts = harness.recordAlerts();
  harness.ports.mediaLibrary.deletionNeedsPrompt = true;
  harness.takePhotos(2);

  await harness.runNewRule(DELETING_RULE);
  await harness.fireSchedule();

  expect(harness.listDeviceNames()).toHaveLength(2);
  expect(alerts).toEqual([{ kind: 'freeUpReady', count: 2 }]);
});

test('a file that the system refuses to delete is not read back at every run', async () => {
  const { harness, providers } = await createBackupPool([{ hasHash: false }]);
  harness.takePhoto('a.jpg');
  vi.spyOn(harness.ports.mediaLibrary, 'deleteAssets').mockRejectedValue(new Error('Read-only'));
  await harness.runNewRule(DELETING_RULE);

  await harness.fireSchedule();

  expect(countDataRequests(providers[0], 'getChunk')).toBe(1);
});

test('a file that only Telegram holds waits for the user', async () => {
  const { harness } = await createBackupPool([{ type: 'telegram' }]);
  harness.takePhoto('a.jpg');

  await harness.runNewRule(DELETING_RULE);

  expect(harness.listDeviceNames()).toEqual(['a.jpg']);
  expect(harness.engine.backup.listFreeUpCopies()).toHaveLength(1);
});

test('a file saved from the pool to the device is not deleted unasked', async () => {
  const { harness, device } = await createBackupPool();
  await device.uploadFile('a.jpg', createBytes(KIB));
  harness.takePhoto('a.jpg', {}, createBytes(KIB));

  await harness.runNewRule(DELETING_RULE);

  expect(harness.listDeviceNames()).toEqual(['a.jpg']);
});

test('a file that was written moments ago is deleted only after it has been idle', async () => {
  const { harness } = await createBackupPool();
  harness.writeFile('recording.m4a', 'audio', Date.now());

  await harness.runNewRule({ ...DOCUMENTS_RULE, ...DELETING_RULE });
  expect(harness.listDeviceNames()).toEqual(['recording.m4a']);

  await sleep(6 * millisecondsInMinute);
  expect(harness.listDeviceNames()).toEqual([]);
});
