import { expect, test } from 'vitest';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, createTestPool } from '../../support/test-pool';

function getOnlySource(device) {
  const [uri] = device.ports.files.listUris('file:///device');
  return device.ports.files.files.get(uri);
}

test('a file that grows mid-upload is sent again once it is stable', async () => {
  const { device, providers } = await createTestPool();
  const grownBytes = createBytes(6 * MIB, 'video');
  beforeDataPiece(providers[0], 2, () => (getOnlySource(device).bytes = grownBytes));

  const file = await device.uploadFile('a.mp4', createBytes(4 * MIB, 'video'));
  await device.engine.transfers.waitUntilIdle();

  expect(computeSha256(await device.downloadFile(file.id))).toBe(computeSha256(grownBytes));
  expect(providers[0].listDataPaths()).toHaveLength(1);
});

test('an edit that keeps the size and time is not stored as a mix', async () => {
  const { device, providers } = await createTestPool();
  const editedBytes = createBytes(5 * MIB, 'edited');
  beforeDataPiece(providers[0], 2, () => (getOnlySource(device).bytes = editedBytes));

  const file = await device.uploadFile('a.bin', createBytes(5 * MIB, 'original'));

  expect(computeSha256(await device.downloadFile(file.id))).toBe(computeSha256(editedBytes));
});

test('an edit made while the app was closed restarts the upload', async () => {
  const { device, providers } = await createTestPool([{ hasHash: false }]);
  beforeDataPiece(providers[0], 3, () => device.process.kill());
  const { id, fileId } = await device.enqueueUpload('a.bin', createBytes(5 * MIB, 'original'));
  await device.process.killed;
  const editedBytes = createBytes(5 * MIB, 'edited');
  getOnlySource(device).bytes = editedBytes;

  await device.restart();
  await device.engine.transfers.waitForTransfer(id);

  expect(computeSha256(await device.downloadFile(fileId))).toBe(computeSha256(editedBytes));
});

test('a vanished source fails alone', async () => {
  const { device } = await createTestPool();
  await device.engine.transfers.setPausedAll(true);
  const vanished = await device.enqueueUpload('a.bin', createBytes(KIB));
  const present = await device.enqueueUpload('b.bin', createBytes(KIB));
  await device.ports.files.deleteEntry(vanished.sourceUri);

  await device.engine.transfers.setPausedAll(false);
  await device.engine.transfers.waitUntilIdle();

  expect(device.getTransfer(vanished.id).error.code).toBe('sourceMissing');
  expect(device.getTransfer(present.id).state).toBe('done');
});
