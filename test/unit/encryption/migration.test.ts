import { describe, expect, test } from 'vitest';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { getPlainFileStats } from '../../../src/services/encryption-migration/plain-files';
import { SMALL_FILE_BYTES } from '../../../src/services/transfers/transfer';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, createTestPool } from '../../support/test-pool';
import { PASSWORD } from './encrypted-pool';

const BYTES = createBytes(3 * KIB);
const SETTLE_TIME_MS = 60_000;

/** A pool that got its password after `a.bin` was uploaded. */
async function createUsedPool(accountOptions = [{}], settings = {}, bytes = BYTES) {
  const pool = await createTestPool(accountOptions, settings);
  const file = await pool.device.uploadFile('a.bin', bytes);
  await pool.device.engine.keyring.setUp(PASSWORD);
  await pool.device.engine.poolIndex.runMaintenance();
  return { ...pool, file };
}

async function finishMigration({ engine }) {
  await engine.encryptionMigration.waitUntilIdle();
  await engine.transfers.waitUntilIdle();
  await engine.poolIndex.runMaintenance();
}

async function runMigration(device) {
  await device.engine.encryptionMigration.startMigration();
  await finishMigration(device);
}

const countPlainFiles = async (device) =>
  (await getPlainFileStats(device.engine.catalog)).plainCount;
const listDataPaths = (providers) => providers.flatMap((provider) => provider.listDataPaths());
const listPlainPaths = (providers) =>
  listDataPaths(providers).filter((path) => path.endsWith('.bin'));
const listAppUris = (device) => device.ports.files.listUris('file:///app');
const listErrorCodes = (device) =>
  device.engine.encryptionMigration.store.getState().failures.map(({ error }) => error.code);

test('a file is encrypted and keeps its name, dates and content', async () => {
  const { device, file } = await createUsedPool();
  await sleep(1000);
  await runMigration(device);
  const expectedFile = { ...file, encrypted: true, currentVersionId: expect.any(String) };
  expect(device.engine.catalog.getFile(file.id)).toEqual(expectedFile);
  expect(await device.downloadFile(file.id)).toEqual(BYTES);
});

test('a plain old version of an encrypted file is encrypted in its position', async () => {
  const { device, file } = await createUsedPool();
  const edited = await device.uploadFile('a.bin', createBytes(KIB), { fileId: file.id });
  expect(await countPlainFiles(device)).toBe(1);
  await runMigration(device);
  expect(device.engine.catalog.getVersions(file.id)).toMatchObject([
    { id: edited.currentVersionId },
    { sha256: file.sha256, keyId: expect.any(String) },
  ]);
});

test('a trashed file is encrypted and stays trashed', async () => {
  const { device, file } = await createUsedPool();
  await trashItems(device.engine.catalog, [{ type: 'file', id: file.id }]);
  await runMigration(device);
  expect(device.engine.catalog.getFile(file.id)).toMatchObject({
    encrypted: true,
    trashedAt: expect.any(Number),
  });
});

test('an empty file is encrypted', async () => {
  const { device } = await createUsedPool([{}], {}, new Uint8Array());
  await runMigration(device);
  expect(await countPlainFiles(device)).toBe(0);
});

test('a file that is on the device is not downloaded', async () => {
  const { device, providers, file } = await createUsedPool();
  await device.engine.localCopies.fetchLocalUri(file.id);
  await runMigration(device);
  expect(await countPlainFiles(device)).toBe(0);
  expect(countDataRequests(providers[0], 'getChunk')).toBe(1);
});

test('a file that is purged during its upload stays purged', async () => {
  const { device, providers, file } = await createUsedPool([{ pieceBytes: KIB }]);
  const refs = [{ type: 'file', id: file.id }];
  await trashItems(device.engine.catalog, refs);
  beforeDataPiece(providers[0], 2, () => purgeItems(device.engine.catalog, refs));
  await runMigration(device);
  expect(listDataPaths(providers)).toEqual([]);
});

test('the device needs room for only one large file', async () => {
  const { device } = await createTestPool([{ hasHash: false }]);
  for (const name of ['a.bin', 'b.bin']) {
    await device.uploadFile(name, new Uint8Array(SMALL_FILE_BYTES + 1), { ownsSource: true });
  }
  await device.engine.keyring.setUp(PASSWORD);
  const fileCounts = [];
  device.engine.transfers.list.changes.subscribe(() => fileCounts.push(listAppUris(device).length));
  await runMigration(device);
  expect(Math.max(...fileCounts)).toBe(1);
});

test('a pool with room for only one more file is encrypted completely', async () => {
  const { device } = await createTestPool([{ quotaBytes: 4.5 * MIB }]);
  for (const name of ['a.bin', 'b.bin', 'c.bin'])
    await device.uploadFile(name, createBytes(MIB, name));
  await device.engine.keyring.setUp(PASSWORD);
  await runMigration(device);
  expect(await countPlainFiles(device)).toBe(0);
});

describe('the plain objects are kept', () => {
  test('if too few accounts accept the encrypted replicas', async () => {
    const { device, providers, accountIds } = await createUsedPool([{}, {}], { copies: 2 });
    device.engine.accounts.updateAccount(accountIds[1], { acceptsUploads: false });
    await runMigration(device);
    expect(listErrorCodes(device)).toEqual(['tooFewCopies']);
    expect(listPlainPaths(providers)).toHaveLength(2);
  });

  test('if an account fills up during the upload', async () => {
    const { device, providers } = await createUsedPool([{}, {}], { copies: 2 });
    beforeDataPiece(providers[1], 1, () => (providers[1].fault = 'full'));
    await runMigration(device);
    expect(listErrorCodes(device)).toEqual(['tooFewCopies']);
    expect(listPlainPaths(providers)).toHaveLength(2);
  });

  test('if a provider that reports no hash stores wrong bytes', async () => {
    const { device, providers } = await createUsedPool([{ hasHash: false }]);
    providers[0].afterWrite = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/data/')) providers[0].flipBit(path);
    };
    await runMigration(device);
    expect(listErrorCodes(device)).toEqual(['verificationFailed']);
    expect(listPlainPaths(providers)).toHaveLength(1);
  });

  test('if the temporary file is corrupted before its upload', async () => {
    const { device, providers } = await createUsedPool();
    device.engine.transfers.list.changes.subscribe(({ sourceUri, state }) => {
      if (sourceUri && state === 'queued')
        device.ports.files.setFile(sourceUri, createBytes(BYTES.length, 'corrupt'));
    });
    await runMigration(device);
    expect(listErrorCodes(device)).toEqual(['downloadCorrupt']);
    expect(listPlainPaths(providers)).toHaveLength(1);
  });
});

describe('interruptions', () => {
  test('a kill at every fifth step loses nothing and leaves no plain object or temporary file', async () => {
    let stepCount = 1;
    for (; ; stepCount += 5) {
      const accountOptions = [{ pieceBytes: 2 * KIB }, { pieceBytes: 2 * KIB, hasHash: false }];
      const { device, providers, file } = await createUsedPool(accountOptions, { copies: 2 });
      await device.engine.encryptionMigration.startMigration();
      device.process.killAtStep = device.process.stepCount + stepCount;
      await Promise.race([
        device.process.killed,
        device.engine.encryptionMigration.waitUntilIdle(),
      ]);
      if (!device.process.isKilled) break;

      await device.restart();
      await finishMigration(device);

      expect(listDataPaths(providers)).toHaveLength(2);
      expect([...listPlainPaths(providers), ...listAppUris(device)]).toEqual([]);
      expect(Buffer.compare(await device.downloadFile(file.id), BYTES)).toBe(0);
      device.process.kill();
    }
    expect(stepCount).toBeGreaterThan(50);
  });

  test('a killed upload resumes without a second download', async () => {
    const { device, providers } = await createUsedPool([{ pieceBytes: KIB }]);
    beforeDataPiece(providers[0], 3, () => device.process.kill());
    await device.engine.encryptionMigration.startMigration();
    await device.process.killed;
    await device.restart();
    await finishMigration(device);
    expect(await countPlainFiles(device)).toBe(0);
    expect(countDataRequests(providers[0], 'getChunk')).toBe(1);
  });

  test('an unreadable file holds up no other', async () => {
    const { device, providers } = await createTestPool();
    await device.uploadFile('damaged.bin', createBytes(KIB));
    providers[0].flipBit(listDataPaths(providers)[0]);
    const intact = await device.uploadFile('intact.bin', BYTES);
    await device.engine.keyring.setUp(PASSWORD);
    await runMigration(device);
    expect(listErrorCodes(device)).toEqual(['noGoodReplica']);
    expect(device.engine.catalog.getFile(intact.id).encrypted).toBe(true);
  });

  test('a failed file is tried again when its account returns', async () => {
    const { device, providers } = await createUsedPool();
    providers[0].fault = 'unreachable';
    await runMigration(device);
    providers[0].fault = null;
    await device.engine.accountMonitor.refreshAccounts();
    await sleep(SETTLE_TIME_MS);
    expect(await countPlainFiles(device)).toBe(0);
  });

  test('mobile data is used only once the user allows it', async () => {
    const { device } = await createUsedPool();
    device.ports.device.setState({ network: 'cellular' });
    await device.engine.encryptionMigration.startMigration();
    await sleep(SETTLE_TIME_MS);
    expect(await countPlainFiles(device)).toBe(1);
    await device.engine.encryptionMigration.allowMobileData();
    await finishMigration(device);
    expect(await countPlainFiles(device)).toBe(0);
  });

  test.each([
    ['cancelling', (engine) => engine.encryptionMigration.cancelMigration()],
    ['turning encryption off', (engine) => engine.keyring.setEnabled(false, PASSWORD)],
  ])('%s discards the upload in progress', async (_, interrupt) => {
    const { device, providers, file } = await createUsedPool([{ pieceBytes: KIB, latencyMs: 50 }]);
    beforeDataPiece(providers[0], 2, () => interrupt(device.engine));
    await device.engine.encryptionMigration.startMigration();
    await sleep(SETTLE_TIME_MS);
    expect(device.engine.catalog.getFile(file.id)).toEqual(file);
    expect([...providers[0].uploadSessions.keys(), ...listAppUris(device)]).toEqual([]);
  });
});
