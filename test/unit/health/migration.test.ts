import { describe, expect, test, vi } from 'vitest';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import { planMigration } from '../../../src/services/health/migration-plan';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece } from '../../support/test-pool';
import { addFile, createVersion } from '../catalog/catalog-harness';
import {
  CONTENT,
  corruptReplicas,
  countReplicaObjects,
  createPoolWithFile,
  deleteReplicas,
  startSecondDevice,
  waitForUnattendedWork,
} from './health-harness';

const getStatus = (device, accountId) => device.engine.accounts.getAccount(accountId).status;

async function migrateFirstAccount({ engine, accountIds }) {
  await engine.migration.startMigration(accountIds[0]);
  await waitForUnattendedWork();
}

describe('a migration', () => {
  test('moves current, old and trashed versions, then disconnects the account', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    const { device, engine, providers, accountIds, file } = pool;
    await device.uploadFile('a.bin', createBytes(10), { fileId: file.id });
    const trashed = await device.uploadFile('b.bin', createBytes(20));
    await trashItems(engine.catalog, [{ type: 'file', id: trashed.id }]);
    await migrateFirstAccount(pool);
    expect(countReplicaObjects(providers)).toEqual([0, 3]);
    expect(getStatus(device, accountIds[0])).toBe('removed');
  });

  test('leaves a pool that a new device opens from the remaining account', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    await migrateFirstAccount(pool);
    const secondDevice = await startSecondDevice(pool.providers, [pool.providers[1]]);
    expect(await secondDevice.downloadFile(pool.file.id)).toEqual(CONTENT);
  });

  test('keeps the required number of replicas', async () => {
    const pool = await createPoolWithFile([{}, {}, {}], 2);
    await migrateFirstAccount(pool);
    expect(countReplicaObjects(pool.providers)).toEqual([0, 1, 1]);
  });

  test('ends although two devices have each removed one of two replicas', async () => {
    const pool = await createPoolWithFile([{}, {}, {}], 2);
    const { device, engine, providers, accountIds, file } = pool;
    const ref = { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 };
    engine.catalog.setRequiredCopies(file.id, 1);
    for (const { id } of engine.catalog.getChunk(ref).replicas)
      engine.catalog.removeReplica(ref, id);
    // Without latency, a migration that repeats forever would keep virtual time from advancing.
    providers.forEach((provider) => (provider.latencyMs = 100));
    await migrateFirstAccount(pool);
    expect(getStatus(device, accountIds[0])).toBe('removed');
    expect(await device.downloadFile(file.id)).toEqual(CONTENT);
  });

  test('announces fewer replicas if every other account already has one', async () => {
    const { engine, accountIds } = await createPoolWithFile([{}, {}], 2);
    expect(await planMigration(engine, accountIds[0])).toMatchObject({
      shortfallBytes: 0,
      reducedFileCount: 1,
    });
  });

  test('is refused with a shortfall that is enough to make it fit', async () => {
    const pool = await createPoolWithFile(
      [{}, { quotaBytes: 100 * KIB }],
      1,
      createBytes(200 * KIB),
    );
    const { engine, providers, accountIds } = pool;
    const error = await engine.migration.startMigration(accountIds[0]).catch((thrown) => thrown);
    expect(error.code).toBe('otherAccountsFull');
    expect(error.params.missingBytes).toBeLessThan(150 * KIB);
    providers[1].quotaBytes += error.params.missingBytes + KIB;
    await migrateFirstAccount(pool);
    expect(countReplicaObjects(providers)).toEqual([0, 1]);
  });

  test('keeps the old replica if the new one does not read back intact', async () => {
    const pool = await createPoolWithFile([{}, { hasHash: false }], 1);
    const { device, providers, accountIds } = pool;
    providers[1].afterWrite = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/data/')) providers[1].flipBit(path);
    };
    await migrateFirstAccount(pool);
    expect(providers[0].listDataPaths()).toHaveLength(1);
    expect(getStatus(device, accountIds[0])).toBe('ok');
  });

  test('does not rely on an existing replica that is silently damaged', async () => {
    const pool = await createPoolWithFile([{}, { hasHash: false }], 2);
    corruptReplicas(pool.providers[1]);
    await migrateFirstAccount(pool);
    expect(getStatus(pool.device, pool.accountIds[0])).toBe('removed');
    expect(await pool.device.downloadFile(pool.file.id)).toEqual(CONTENT);
  });

  test('waits out an outage of the account that holds the other replica', async () => {
    const pool = await createPoolWithFile([{}, {}], 2);
    pool.providers[1].fault = 'unreachable';
    await migrateFirstAccount(pool);
    expect(countReplicaObjects(pool.providers)).toEqual([1, 1]);
    pool.providers[1].fault = null;
    await pool.engine.accountMonitor.refreshAccounts();
    await waitForUnattendedWork();
    expect(countReplicaObjects(pool.providers)).toEqual([0, 1]);
  });

  test('leaves the account connected if a file cannot be moved', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    deleteReplicas(pool.providers[0]);
    await migrateFirstAccount(pool);
    expect(pool.engine.migration.progress.getState().unmovableFileCount).toBe(1);
    expect(getStatus(pool.device, pool.accountIds[0])).toBe('ok');
  });

  test('keeps new uploads off the leaving account, even if they are switched on again', async () => {
    const { device, engine, providers, accountIds } = await createPoolWithFile([{}, {}], 1);
    await engine.migration.startMigration(accountIds[0]);
    providers[0].latencyMs = 5000;
    engine.accounts.updateAccount(accountIds[0], { acceptsUploads: true });
    const file = await device.uploadFile('b.bin', createBytes(10));
    expect(device.getReplicaAccountIds(file.id)).toEqual([[accountIds[1]]]);
  });

  test('also moves an upload that was already on its way to the account', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    pool.providers[0].afterWrite = ({ path }) => (path.includes('/b-') ? sleep(10_000) : undefined);
    await pool.device.enqueueUpload('b.bin', createBytes(10));
    await sleep(1000);
    await migrateFirstAccount(pool);
    expect(countReplicaObjects(pool.providers)).toEqual([0, 2]);
  });

  test('of 100 MB waits for Wi-Fi', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    const version = createVersion('x', [pool.accountIds[0]]);
    version.chunks[0].storedBytes = 100 * MIB;
    addFile(pool.engine.catalog, 'large.bin', { version, mime: 'application/octet-stream' });
    pool.device.ports.device.setState({ network: 'cellular' });
    await migrateFirstAccount(pool);
    expect(pool.engine.migration.progress.getState().waitReason).toBe('wifi');
    expect(countReplicaObjects(pool.providers)).toEqual([1, 0]);
  });

  test('that is cancelled returns the account to service', async () => {
    const pool = await createPoolWithFile([{}, {}], 1);
    beforeDataPiece(pool.providers[1], 1, () => pool.engine.migration.cancelMigration());
    await migrateFirstAccount(pool);
    expect(pool.engine.accounts.getAccount(pool.accountIds[0])).toMatchObject({
      status: 'ok',
      acceptsUploads: true,
    });
    expect(countReplicaObjects(pool.providers)).toEqual([1, 0]);
  });

  test('that is killed at any step finishes after the restart', async () => {
    for (let stepOffset = 1, wasKilled = true; wasKilled; stepOffset++) {
      const { device, engine, accountIds, file } = await createPoolWithFile([{}, {}], 1);
      await engine.migration.startMigration(accountIds[0]);
      device.process.killAtStep = device.process.stepCount + stepOffset;
      await sleep(100);
      wasKilled = device.process.isKilled;
      await device.restart();
      await sleep(100);
      expect(getStatus(device, accountIds[0]), `step ${stepOffset}`).toBe('removed');
      expect(await device.downloadFile(file.id)).toEqual(CONTENT);
      device.process.kill();
      vi.clearAllTimers();
    }
  });
});

describe('disconnecting without a migration', () => {
  test('makes exactly the announced files unavailable', async () => {
    const { device, engine, accountIds } = await createPoolWithFile([{}, {}], 1);
    await device.uploadFile('replicated.bin', createBytes(10), { copies: 2 });
    const { files } = (await engine.redundancy.computeExposure()).get(accountIds[0]);
    await engine.migration.disconnectAccount(accountIds[0]);
    await waitForUnattendedWork();
    expect(engine.redundancy.store.getState().filesByCondition.get('unavailable').files).toEqual(
      files,
    );
  });

  test('is undone by connecting the account again', async () => {
    const { device, engine, providers, accountIds, file } = await createPoolWithFile([{}, {}], 1);
    await engine.migration.disconnectAccount(accountIds[0]);
    await engine.healthCheck.runCheck({ depth: 'light' });
    await device.connectAccount(providers[0]);
    expect(await device.downloadFile(file.id)).toEqual(CONTENT);
  });
});
