import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { selectRemovableCopies } from '../../../src/services/cleanup/cleanup';
import { deleteLocalCopies } from '../../../src/services/cleanup/delete-local-copies';
import { KIB } from '../../../src/utils/bytes';
import {
  createBackupPool,
  DIRECTORY_URI,
  DOCUMENTS_RULE,
  findReplicaPath,
} from '../../support/backup-harness';
import { computeSha256, createBytes } from '../../support/bytes';
import { startTestDevice } from '../../support/test-pool';

const PHOTO_BYTES = createBytes(KIB);

async function findCopies({ engine }) {
  await engine.cleanup.searchDevice();
  return engine.cleanup.store.getState().copies;
}

/** The pool holds `pool.jpg`, and the library holds the same bytes as `local.jpg`. */
async function createMatchedPhoto(...args: Parameters<typeof createBackupPool>) {
  const pool = await createBackupPool(...args);
  const file = await pool.device.uploadFile('pool.jpg', PHOTO_BYTES);
  const asset = pool.harness.takePhoto('local.jpg', {}, PHOTO_BYTES);
  return { ...pool, file, asset, copies: await findCopies(pool.harness) };
}

async function expectKept({ harness, copies }, reason, options = {}) {
  const result = await deleteLocalCopies(harness.engine, copies, options);
  expect(result).toMatchObject({ deleted: [], kept: [{ reason }] });
  expect(harness.listDeviceNames()).toHaveLength(1);
}

describe('finding', () => {
  test('a local copy is matched by content, whatever its name', async () => {
    const { harness } = await createMatchedPhoto();
    harness.takePhoto('pool.jpg', {}, createBytes(KIB, 'other'));

    expect(await findCopies(harness)).toMatchObject([
      { file: { name: 'local.jpg' }, sizeBytes: KIB },
    ]);
  });

  test('a file whose size matches no pool file is not read', async () => {
    const { harness } = await createMatchedPhoto();
    const uri = harness.writeFile('a.bin', createBytes(2 * KIB));
    const readBytes = vi.spyOn(harness.ports.files, 'readBytes');
    await harness.engine.cleanup.addDirectory(DIRECTORY_URI);

    await findCopies(harness);

    expect(readBytes).not.toHaveBeenCalledWith(uri, expect.anything());
  });

  test('a file that is both an asset and in a granted directory is listed once', async () => {
    const { harness } = await createMatchedPhoto();
    await harness.engine.cleanup.addDirectory('file:///media');

    expect(await findCopies(harness)).toMatchObject([{ file: { type: 'asset' } }]);
  });

  test('a photo that matches only a trashed file is not offered', async () => {
    const { harness, file } = await createMatchedPhoto();
    await trashItems(harness.engine.catalog, [{ type: 'file', id: file.id }]);

    expect(await findCopies(harness)).toEqual([]);
  });

  test('a photo that is only on a disconnected account is not offered', async () => {
    const { harness, accountIds } = await createMatchedPhoto();
    await harness.engine.accounts.removeAccount(accountIds[0]);

    expect(await findCopies(harness)).toEqual([]);
  });

  test('favourites and files below the chosen age are left out', async () => {
    const { harness } = await createMatchedPhoto();
    const capturedAt = Date.now() - 31 * millisecondsInDay;
    harness.takePhoto('old.jpg', { capturedAt }, PHOTO_BYTES);
    harness.takePhoto('favourite.jpg', { capturedAt, isFavorite: true }, PHOTO_BYTES);

    const copies = selectRemovableCopies(await findCopies(harness), 30, Date.now());

    expect(copies).toMatchObject([{ file: { name: 'old.jpg' } }]);
  });

  test('a matched original serves as the local copy of its pool file', async () => {
    const { harness, file, asset } = await createMatchedPhoto();

    expect(await harness.engine.localCopies.findLocalUri(file.id)).toBe(asset.resources[0].uri);
  });
});

describe('deleting', () => {
  test('a new device can restore a file the moment that it is deleted', async () => {
    const { harness, device, providers, file, copies } = await createMatchedPhoto();

    await deleteLocalCopies(harness.engine, copies);
    device.process.kill();

    const newDevice = await startTestDevice(providers);
    await newDevice.connectAccount(providers[0]);
    expect(harness.listDeviceNames()).toEqual([]);
    expect(await newDevice.downloadFile(file.id)).toEqual(PHOTO_BYTES);
  });

  test('a file is kept if one of its two replicas has vanished', async () => {
    const pool = await createMatchedPhoto([{}, {}], { copies: 2 });
    pool.providers[1].objects.delete(findReplicaPath(pool.providers[1], 'pool'));

    await expectKept(pool, 'unverified');
  });

  test.each([true, false])(
    'a file is kept if its replica is damaged (provider hash: %s)',
    async (hasHash) => {
      const pool = await createMatchedPhoto([{ hasHash }]);
      pool.providers[0].flipBit(findReplicaPath(pool.providers[0], 'pool'));

      await expectKept(pool, 'unverified');
    },
  );

  test('a file is kept if its account does not answer', async () => {
    const pool = await createMatchedPhoto();
    pool.providers[0].fault = 'unreachable';

    await expectKept(pool, 'unverified');
  });

  test('a file is kept if one account refuses the index that lists it', async () => {
    const pool = await createMatchedPhoto([{}, {}], { copies: 2 });
    pool.providers[1].beforeRequest = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/index/'))
        throw new StorageError('refused', 'Read-only');
    };

    await expectKept(pool, 'unverified');
  });

  test('a file is kept if another device has trashed it since it was listed', async () => {
    const pool = await createMatchedPhoto();
    await pool.device.engine.poolIndex.sync();
    const otherDevice = await startTestDevice(pool.providers);
    await otherDevice.connectAccount(pool.providers[0]);
    await trashItems(otherDevice.engine.catalog, [{ type: 'file', id: pool.file.id }]);
    await otherDevice.engine.poolIndex.sync();

    await expectKept(pool, 'unverified');
  });

  test('a file is kept if it is edited during verification, even with the same size and time', async () => {
    const pool = await createMatchedPhoto();
    pool.providers[0].beforeRequest = () => {
      pool.device.ports.files.files.get(pool.asset.resources[0].uri).bytes = createBytes(
        KIB,
        'edited',
      );
    };

    await expectKept(pool, 'changed');
  });

  test('a photo is kept if it is edited while the rest of its batch is being hashed', async () => {
    const { harness } = await createBackupPool();
    const { files } = harness.ports;
    harness.takePhotos(2);
    await harness.runNewRule();
    const copies = await findCopies(harness);
    const readBytes = files.readBytes.bind(files);
    let firstHashedUri;
    vi.spyOn(files, 'readBytes').mockImplementation((uri, range) => {
      firstHashedUri ??= uri;
      if (uri !== firstHashedUri) files.setFile(firstHashedUri, createBytes(2 * KIB));
      return readBytes(uri, range);
    });

    await deleteLocalCopies(harness.engine, copies);

    expect(files.listUris('file:///media')).toEqual([firstHashedUri]);
  });

  test('a photo is kept if it has gained an edit since it was listed', async () => {
    const pool = await createMatchedPhoto();
    pool.asset.incompleteReason = 'edited';

    await expectKept(pool, 'changed');
  });

  test('a photo is kept if it has become a favourite since it was listed', async () => {
    const pool = await createMatchedPhoto();
    pool.harness.ports.mediaLibrary.assets.set(pool.asset.id, { ...pool.asset, isFavorite: true });

    await expectKept(pool, 'changed');
  });

  test('a file that only Telegram holds is deleted only with consent', async () => {
    const pool = await createMatchedPhoto([{ type: 'telegram' }]);
    await expectKept(pool, 'onlyOnTelegram');

    await deleteLocalCopies(pool.harness.engine, pool.copies, { allowTelegramOnly: true });
    expect(pool.harness.listDeviceNames()).toEqual([]);
  });

  test('a declined system prompt frees nothing', async () => {
    const pool = await createMatchedPhoto();
    pool.device.ports.mediaLibrary.acceptsDeletion = false;

    await expectKept(pool, 'stopped');
  });

  test('stopping keeps the files that are not deleted yet', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expectKept(await createMatchedPhoto(), 'stopped', options);
  });

  test('a deletion that the system ignores is not counted as freed', async () => {
    const { harness } = await createBackupPool();
    harness.writeFile('a.bin', 'a');
    await harness.runNewRule(DOCUMENTS_RULE);
    vi.spyOn(harness.ports.files, 'deleteEntry').mockResolvedValue();

    await expectKept({ harness, copies: await findCopies(harness) }, 'notDeletable');
  });

  test('a photo whose deletion fails silently is not counted as freed', async () => {
    const pool = await createMatchedPhoto();
    vi.spyOn(pool.harness.ports.mediaLibrary, 'deleteAssets').mockResolvedValue(true);

    await expectKept(pool, 'notDeletable');
  });
});

describe('a document with the same content as a backed-up one', () => {
  const EDITED_BYTES = createBytes(KIB, 'edited');

  /** The pool holds the content of both files as `draft.bin`. */
  async function backUpIdenticalDocuments() {
    const { harness } = await createBackupPool();
    harness.writeFile('draft.bin', PHOTO_BYTES);
    harness.writeFile('signed.bin', PHOTO_BYTES);
    await harness.runNewRule(DOCUMENTS_RULE);
    return harness;
  }

  async function deleteSignedDocument(harness) {
    const copies = (await findCopies(harness)).filter(({ file }) => file.name === 'signed.bin');
    return deleteLocalCopies(harness.engine, copies);
  }

  function listPoolHashes(harness) {
    return harness.listPoolFiles().map(({ sha256 }) => sha256);
  }

  test('stays a current version if the other is edited after the deletion', async () => {
    const harness = await backUpIdenticalDocuments();
    await deleteSignedDocument(harness);
    harness.writeFile('draft.bin', EDITED_BYTES, Date.now());

    await harness.engine.backup.backUpNow();

    expect(listPoolHashes(harness)).toContain(computeSha256(PHOTO_BYTES));
  });

  test('stays a current version if the other was edited before the deletion', async () => {
    const harness = await backUpIdenticalDocuments();
    harness.writeFile('draft.bin', EDITED_BYTES, Date.now());
    await deleteSignedDocument(harness);

    await harness.engine.backup.backUpNow();

    expect(listPoolHashes(harness)).toContain(computeSha256(PHOTO_BYTES));
  });

  test('is kept while a new version of its pool file is queued', async () => {
    const harness = await backUpIdenticalDocuments();
    const [{ id: fileId }] = harness.listPoolFiles();
    await harness.engine.transfers.setPausedAll(true);
    await harness.device.enqueueUpload('draft.bin', EDITED_BYTES, { fileId });

    const result = await deleteSignedDocument(harness);

    expect(result).toMatchObject({ deleted: [], kept: [{ reason: 'unverified' }] });
  });
});
