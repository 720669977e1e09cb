import { expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { testCrypto } from '../../support/test-device';
import { beforeDataPiece, createTestPool } from '../../support/test-pool';
import { createEncryptedPool, PASSWORD } from './encrypted-pool';

const BYTES = createBytes(4 * MIB, 'original');

async function killUploadAtThirdPiece({ device, providers }) {
  beforeDataPiece(providers[0], 3, () => device.process.kill());
  const upload = await device.enqueueUpload('a.bin', BYTES);
  await device.process.killed;
  return upload;
}

test('an encrypted upload that is killed resumes inside its chunk', async () => {
  const { device, providers } = await createEncryptedPool();
  const { id, fileId } = await killUploadAtThirdPiece({ device, providers });

  await device.restart();
  await device.engine.transfers.waitForTransfer(id);

  const resentBytes = providers[0].receivedBytes - BYTES.length;
  expect(resentBytes / providers[0].pieceBytes).toBeCloseTo(1, 1);
  expect(computeSha256(await device.downloadFile(fileId))).toBe(computeSha256(BYTES));
});

test.each([
  ['a confirmed frame', 0],
  ['the frame in flight', 2.5 * MIB],
  ['the whole file', null],
])('an undated edit of %s never reuses a nonce', async (_, byteOffset) => {
  const { device, providers } = await createEncryptedPool();
  using encrypt = vi.spyOn(testCrypto, 'encrypt');
  const { id, fileId, sourceUri } = await killUploadAtThirdPiece({ device, providers });
  const editedBytes =
    byteOffset === null
      ? createBytes(BYTES.length, 'edited')
      : BYTES.with(byteOffset, BYTES[byteOffset] ^ 1);
  device.ports.files.files.get(sourceUri).bytes = editedBytes;

  await device.restart();
  await device.engine.transfers.waitForTransfer(id);

  const nonces = new Set(encrypt.mock.calls.map(([{ nonce }]) => `${nonce}`));
  const pairs = new Set(
    encrypt.mock.calls.map(([{ nonce }, bytes]) => `${nonce} ${computeSha256(bytes)}`),
  );
  expect(pairs.size).toBe(nonces.size);
  expect(computeSha256(await device.downloadFile(fileId))).toBe(computeSha256(editedBytes));
});

test('a paused plain upload is encrypted if a password was set meanwhile', async () => {
  const { device, providers } = await createTestPool();
  const { transfers, keyring, catalog } = device.engine;
  beforeDataPiece(providers[0], 2, () => transfers.setPausedAll(true));
  const { id, fileId } = await device.enqueueUpload('a.bin', BYTES);
  await transfers.waitUntilIdle();

  await keyring.setUp(PASSWORD);
  await transfers.setPausedAll(false);
  await transfers.waitForTransfer(id);
  await transfers.waitUntilIdle();

  expect(catalog.getFile(fileId).encrypted).toBe(true);
  expect(providers[0].uploadSessions.size).toBe(0);
});

test('a running plain upload sends no further piece once a password is set', async () => {
  const { device, providers } = await createTestPool();
  const countPlainPieces = () =>
    providers[0].requests.filter(
      ({ operation, path }) => operation === 'putChunk' && path.includes('/diary-'),
    ).length;
  providers[0].latencyMs = 1000;
  const { id } = await device.enqueueUpload('diary.bin', BYTES);
  await sleep(500);

  await device.engine.keyring.setUp(PASSWORD);
  await device.engine.transfers.waitForTransfer(id);

  expect(countPlainPieces()).toBe(1);
});

test('a plain overwrite of an encrypted file leaves both versions readable', async () => {
  const { device } = await createEncryptedPool();
  const [originalBytes, editedBytes] = [createBytes(KIB, 'original'), createBytes(KIB, 'edited')];
  const original = await device.uploadFile('a.bin', originalBytes);

  await device.engine.keyring.setEnabled(false, PASSWORD);
  const edited = await device.uploadFile('a.bin', editedBytes, { fileId: original.id });

  expect([original.encrypted, edited.encrypted]).toEqual([true, false]);
  expect(await device.downloadFile(original.id)).toEqual(editedBytes);
  expect(await device.downloadFile(original.id, original.currentVersionId)).toEqual(originalBytes);
});
