import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { ensureFolderPath } from '../../../src/services/catalog/folders';
import { ROOT_FOLDER_ID } from '../../../src/services/catalog/model';
import { decryptFrames, decryptMessage } from '../../../src/services/encryption/frames';
import { openWithPassword } from '../../../src/services/encryption/keyring-file';
import { getFrameStream } from '../../../src/services/transfers/frame-stream';
import { copyChunk } from '../../../src/services/transfers/replication/copy-chunk';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { testCrypto } from '../../support/test-device';
import { createTestPool } from '../../support/test-pool';
import {
  createEncryptedPool,
  findLeaks,
  listStoredObjects,
  PASSWORD,
  recordSentPieces,
} from './encrypted-pool';

const PHOTO_BYTES = createBytes(4 * KIB, 'photo');
const SECRETS = {
  content: PHOTO_BYTES.subarray(100, 116),
  name: 'passport-scan',
  folder: 'Immigration',
  sha256: createHash('sha256').update(PHOTO_BYTES).digest().subarray(0, 8),
  md5: createHash('md5').update(PHOTO_BYTES).digest(),
  thumbnail: createBytes(64, 'thumbnail'),
  recognizedText: 'Nationality Ruritanian',
};
/** Long enough for text recognition, pack uploads and index publication. */
const SETTLE_TIME_MS = 60_000;

async function finishBackgroundWork(device) {
  await sleep(SETTLE_TIME_MS);
  await device.engine.poolIndex.runMaintenance();
}

async function uploadPhoto(device) {
  const { ports, engine } = device;
  ports.thumbnailer.createThumbnail = async () => ({ bytes: SECRETS.thumbnail, durationMs: null });
  ports.textRecognizer.recognizeImageText = async () => SECRETS.recognizedText;
  await engine.preferences.update({
    textRecognitionEnabled: true,
    imageRecognitionConsent: 'granted',
  });
  const folder = ensureFolderPath(engine.catalog, ROOT_FOLDER_ID, [SECRETS.folder]);
  return device.uploadFile(`${SECRETS.name}.jpg`, PHOTO_BYTES, { folderId: folder.id });
}

/** Uploads the photo and copies it to the second account. Returns all that the providers received. */
async function recordPhotoTraffic({ device, providers }) {
  const pieces = recordSentPieces(providers);
  const file = await uploadPhoto(device);
  await copyChunk(
    device.engine,
    { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 },
    {},
  );
  await finishBackgroundWork(device);
  return [...pieces, ...providers.flatMap((provider) => provider.requests)];
}

test('without encryption the search finds every secret', async () => {
  const traffic = await recordPhotoTraffic(await createTestPool([{}, {}]));
  expect(findLeaks(traffic, SECRETS)).toEqual(Object.keys(SECRETS));
});

test('with encryption no byte or name that a provider receives holds a secret', async () => {
  const traffic = await recordPhotoTraffic(await createEncryptedPool([{}, {}]));
  expect(findLeaks(traffic, SECRETS)).toEqual([]);
});

test('no provider receives the password or the key', async () => {
  const { device, providers } = await createTestPool();
  const pieces = recordSentPieces(providers);
  await device.engine.keyring.setUp(PASSWORD);
  await finishBackgroundWork(device);
  const { id, key } = device.engine.keyring.getWriteKey();
  expect(findLeaks(pieces, { password: PASSWORD, key, keyId: id })).toEqual(['keyId']);
});

test('turning encryption off exposes no pending thumbnail or text of an encrypted file', async () => {
  const { device, providers } = await createEncryptedPool();
  const pieces = recordSentPieces(providers);
  await uploadPhoto(device);
  await device.engine.keyring.setEnabled(false, PASSWORD);
  await finishBackgroundWork(device);
  expect(findLeaks(pieces, SECRETS)).toEqual([]);
});

test('encrypting a used pool leaves no secret in any object, index or pack', async () => {
  const { device, providers } = await createTestPool([{}, {}], { copies: 2 });
  await uploadPhoto(device);
  await finishBackgroundWork(device);

  await device.engine.keyring.setUp(PASSWORD);
  await device.engine.encryptionMigration.startMigration();
  await finishBackgroundWork(device);

  expect(findLeaks(listStoredObjects(providers), SECRETS)).toEqual([]);
});

test('the old password and key file open no chunk or index file written after a change', async () => {
  const { device, providers } = await createEncryptedPool();
  const { keyring, catalog, poolIndex } = device.engine;
  const { writeKey: oldKey } = await openWithPassword(
    testCrypto,
    keyring.store.getState().keyFile,
    PASSWORD,
  );
  await keyring.changePassword(PASSWORD, 'new password');
  const pieces = recordSentPieces(providers);
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  await poolIndex.sync();

  const [{ keyId, chunks }] = catalog.getVersions(file.id);
  const stream = getFrameStream(device.engine, keyId, chunks[0]);
  const decryptPiece = ({ path, bytes }, key) => {
    if (path.includes('/data/')) return decryptFrames(testCrypto, { ...stream, key }, 0, bytes);
    const [checksumLine, headerLine] = bytes.toString('latin1').split('\n');
    const body = bytes.subarray(`${checksumLine}\n${headerLine}\n`.length);
    return decryptMessage(testCrypto, key, headerLine, body);
  };
  const written = pieces.filter(({ path }) => !path.includes('/keys-'));
  expect(written.filter((piece) => decryptPiece(piece, stream.key))).toEqual(written);
  expect(written.filter((piece) => decryptPiece(piece, oldKey))).toEqual([]);
});
