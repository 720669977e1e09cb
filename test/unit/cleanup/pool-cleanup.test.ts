import { expect, test } from 'vitest';
import { setStarred } from '../../../src/services/catalog/edits';
import { restoreItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { restoreVersion } from '../../../src/services/catalog/versions';
import {
  chooseDuplicates,
  listDuplicateSets,
  trashDuplicates,
} from '../../../src/services/cleanup/duplicates';
import { deleteOldVersions, listOldVersions } from '../../../src/services/cleanup/old-versions';
import { sumStoredBytes } from '../../../src/services/cleanup/stored-bytes';
import { listSizedTrash, purgeTrashedItems } from '../../../src/services/cleanup/trashed-items';
import { verifyFile } from '../../../src/services/cleanup/verify-file';
import { AbortError } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBackupPool, findReplicaPath } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { startSecondDevice } from '../health/health-harness';

async function createDuplicates() {
  const pool = await createBackupPool();
  const first = await pool.device.uploadFile('first.bin', createBytes(KIB));
  const second = await pool.device.uploadFile('second.bin', createBytes(KIB));
  return { ...pool, engine: pool.device.engine, first, second };
}

function sumReplicaBytes(providers) {
  const objects = providers.flatMap((provider) =>
    provider.listDataPaths().map((path) => provider.objects.get(path)),
  );
  return objects.reduce((sum, { bytes }) => sum + bytes.length, 0);
}

test('the oldest duplicate is kept and the other goes to the trash', async () => {
  const { harness, engine, second } = await createDuplicates();
  const [set] = await listDuplicateSets(engine);

  await trashDuplicates(engine, [chooseDuplicates(set)]);

  expect(harness.listPoolNames()).toEqual(['first.bin']);
  expect(engine.catalog.getFile(second.id).trashedAt).not.toBeNull();
});

test('a duplicate with a plain name is kept over an older one with a numbered name', async () => {
  const { device } = await createBackupPool();
  await device.uploadFile('lease (1).bin', createBytes(KIB));
  await device.uploadFile('lease.bin', createBytes(KIB));

  const [set] = await listDuplicateSets(device.engine);

  expect(chooseDuplicates(set).kept.name).toBe('lease.bin');
});

test('the star of a trashed duplicate moves to the kept one', async () => {
  const { engine, first, second } = await createDuplicates();
  await setStarred(engine.catalog, [second.id], true);
  const [set] = await listDuplicateSets(engine);

  await trashDuplicates(engine, [chooseDuplicates(set, first.id)]);

  expect(engine.catalog.getFile(first.id).starred).toBe(true);
});

test('a damaged duplicate cannot be chosen over a sound one', async () => {
  const { engine, providers, first, second } = await createDuplicates();
  providers[0].flipBit(findReplicaPath(providers[0], 'first'));
  await verifyFile(engine, first);

  const [set] = await listDuplicateSets(engine);

  expect(chooseDuplicates(set, first.id).kept.id).toBe(second.id);
});

test('nothing is trashed if the kept duplicate turns out to be damaged', async () => {
  const { engine, providers } = await createDuplicates();
  const [set] = await listDuplicateSets(engine);
  providers[0].flipBit(findReplicaPath(providers[0], 'first'));

  expect(await trashDuplicates(engine, [chooseDuplicates(set)])).toEqual([]);
});

test('the last live duplicate is never trashed', async () => {
  const { harness, engine, first } = await createDuplicates();
  const [set] = await listDuplicateSets(engine);
  await trashItems(engine.catalog, [{ type: 'file', id: first.id }]);

  await trashDuplicates(engine, [chooseDuplicates(set)]);

  expect(harness.listPoolNames()).toEqual(['second.bin']);
});

test('stopping during the final sync trashes no duplicate', async () => {
  const { harness, engine, providers } = await createDuplicates();
  const [set] = await listDuplicateSets(engine);
  const controller = new AbortController();
  providers[0].beforeRequest = ({ path }) => {
    if (path.includes('/index')) controller.abort();
  };

  const result = trashDuplicates(engine, [chooseDuplicates(set)], { signal: controller.signal });

  await expect(result).rejects.toThrow(AbortError);
  expect(harness.listPoolNames()).toEqual(['first.bin', 'second.bin']);
});

test('the bytes reported for old versions and the trash are those that the accounts regain', async () => {
  const { device, providers } = await createBackupPool([{}, {}], { copies: 2 });
  const { engine } = device;
  const { id: fileId } = await device.uploadFile('a.bin', createBytes(KIB));
  await device.uploadFile('a.bin', createBytes(2 * KIB), { fileId });
  const trashed = await device.uploadFile('b.bin', createBytes(4 * KIB));
  await device.uploadFile('b.bin', createBytes(8 * KIB), { fileId: trashed.id });
  await trashItems(engine.catalog, [{ type: 'file', id: trashed.id }]);
  const previousBytes = sumReplicaBytes(providers);

  const deletedItems = [
    ...(await deleteOldVersions(engine, await listOldVersions(engine))),
    ...(await purgeTrashedItems(engine, await listSizedTrash(engine))),
  ];
  await engine.poolIndex.runMaintenance();

  expect(sumStoredBytes(deletedItems)).toBe(26 * KIB);
  expect(previousBytes - sumReplicaBytes(providers)).toBe(26 * KIB);
});

test('old versions are kept if the current version is lost', async () => {
  const { device, providers } = await createBackupPool();
  const { id: fileId } = await device.uploadFile('old.bin', createBytes(KIB));
  await device.uploadFile('new.bin', createBytes(2 * KIB), { fileId });
  providers[0].objects.delete(findReplicaPath(providers[0], 'new'));

  await deleteOldVersions(device.engine, await listOldVersions(device.engine));

  expect(device.engine.catalog.getVersions(fileId)).toHaveLength(2);
});

test('an old version that another device has made current is not deleted', async () => {
  const { device, providers } = await createBackupPool();
  const original = await device.uploadFile('a.bin', createBytes(KIB));
  await device.uploadFile('a.bin', createBytes(2 * KIB), { fileId: original.id });
  await device.engine.poolIndex.sync();
  const items = await listOldVersions(device.engine);
  const secondDevice = await startSecondDevice(providers);
  restoreVersion(secondDevice.engine.catalog, original.id, original.currentVersionId);
  await secondDevice.engine.poolIndex.sync();

  await deleteOldVersions(device.engine, items);
  await device.engine.poolIndex.sync();

  expect(device.engine.catalog.getFile(original.id).sha256).toBe(original.sha256);
});

test('an item restored after the trash was listed is not purged', async () => {
  const { harness, engine, first } = await createDuplicates();
  const refs = [{ type: 'file' as const, id: first.id }];
  await trashItems(engine.catalog, refs);
  const items = await listSizedTrash(engine);
  await restoreItems(engine.catalog, refs);

  await purgeTrashedItems(engine, items);

  expect(harness.listPoolNames()).toContain('first.bin');
});
