import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { StorageError } from '../../../src/ports/storage';
import { trashItems } from '../../../src/services/catalog/trash-bin';
import {
  findFilesBelowCopies,
  raiseRequiredCopies,
  requireSecondReplicas,
} from '../../../src/services/health/required-copies';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { countDataRequests } from '../../support/test-pool';
import {
  addAccount,
  CONTENT,
  corruptReplicas,
  countReplicaObjects,
  createPoolWithFile,
  listReplicaStates,
  startSecondDevice,
  waitForUnattendedWork,
} from './health-harness';

const LARGE_CONTENT = createBytes(200 * KIB);
const SMALL_ACCOUNT = { quotaBytes: 100 * KIB };

describe('an under-replicated file', () => {
  test('is counted after a restart', async () => {
    const { device } = await createPoolWithFile([{}], 2);
    await device.restart();
    await waitForUnattendedWork();
    expect(device.engine.redundancy.store.getState().summary.underReplicatedCount).toBe(1);
  });

  test('is topped up when an account is added', async () => {
    const { device, providers } = await createPoolWithFile([{}], 2);
    await waitForUnattendedWork();
    await addAccount(device);
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1]);
  });

  test('is topped up when an account gains space', async () => {
    const { engine, providers } = await createPoolWithFile([{}, SMALL_ACCOUNT], 2, LARGE_CONTENT);
    await waitForUnattendedWork();
    providers[1].quotaBytes = MIB;
    await engine.accountMonitor.refreshAccounts();
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1]);
  });

  test('is topped up only on Wi-Fi', async () => {
    const { device, providers } = await createPoolWithFile([{}], 2);
    device.ports.device.setState({ network: 'cellular' });
    await addAccount(device);
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 0]);
    device.ports.device.setState({ network: 'wifi' });
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1]);
  });

  test('is not topped up while all transfers are paused', async () => {
    const { device, engine, providers } = await createPoolWithFile([{}], 2);
    await engine.transfers.setPausedAll(true);
    await addAccount(device);
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 0]);
  });

  test('causes no repair pass while no account has room', async () => {
    const { engine } = await createPoolWithFile([{}, SMALL_ACCOUNT], 2, LARGE_CONTENT);
    await waitForUnattendedWork();
    const listRepairableChunks = vi.spyOn(engine.replicaRepair, 'listRepairableChunks');
    await sleep(millisecondsInHour);
    expect(listRepairableChunks).not.toHaveBeenCalled();
  });

  test('is retried with backoff on an account that keeps refusing it', async () => {
    const { device } = await createPoolWithFile([{}], 2);
    const { provider } = await addAccount(device, { quotaBytes: MIB });
    provider.beforeRequest = ({ operation, path }) => {
      if (operation === 'putChunk' && path.includes('/data/'))
        throw new StorageError('refused', 'No');
    };
    await sleep(millisecondsInHour);
    // At once, then after 1, 2, 4, 8 and 16 minutes.
    expect(countDataRequests(provider, 'putChunk')).toBe(6);
  });
});

describe('a replica is not copied again', () => {
  test('while its account is unreachable', async () => {
    const { engine, providers } = await createPoolWithFile([{}, {}, {}], 2);
    providers[0].fault = 'unreachable';
    await engine.healthCheck.runCheck({ depth: 'light' });
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1, 0]);
  });

  test('by a device that is not signed in to its account', async () => {
    const { providers } = await createPoolWithFile([{}, {}, {}], 2);
    await startSecondDevice(providers, providers.slice(1));
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1, 0]);
  });
});

test('a replica on a disconnected account is replaced', async () => {
  const { engine, providers, accountIds } = await createPoolWithFile([{}, {}, {}], 2);
  await engine.migration.disconnectAccount(accountIds[0]);
  await waitForUnattendedWork();
  expect(countReplicaObjects(providers)).toEqual([1, 1, 1]);
});

test('a replica that a download marked damaged is replaced', async () => {
  const { device, providers, accountIds, file } = await createPoolWithFile([{}, {}], 2);
  const [[firstReadAccountId]] = device.getReplicaAccountIds(file.id);
  corruptReplicas(providers[accountIds.indexOf(firstReadAccountId)]);
  await device.downloadFile(file.id);
  expect(listReplicaStates(device, file)).toEqual(['damaged', 'stored']);
  await waitForUnattendedWork();
  expect(listReplicaStates(device, file)).toEqual(['stored', 'stored']);
});

test('the first scan after a restart parses no healthy record', async () => {
  const { device } = await createPoolWithFile([{}, {}], 2);
  await device.restart();
  const getVersions = vi.spyOn(device.engine.catalog, 'getVersions');
  await device.engine.redundancy.refreshSummary();
  expect(getVersions).not.toHaveBeenCalled();
});

describe('exposure', () => {
  test('counts the live files that exist only on an account', async () => {
    const { device, engine, accountIds, file } = await createPoolWithFile([{}, {}], 1);
    await device.uploadFile('replicated.bin', createBytes(10), { copies: 2 });
    const trashed = await device.uploadFile('trashed.bin', createBytes(20));
    await trashItems(engine.catalog, [{ type: 'file', id: trashed.id }]);
    expect([...(await engine.redundancy.computeExposure())]).toMatchObject([
      [accountIds[0], { files: [{ id: file.id }], sizeBytes: CONTENT.length }],
    ]);
  });

  test('counts a split file for each account that alone holds one of its chunks', async () => {
    const { device, engine, accountIds } = await createPoolWithFile([{}, {}], 2);
    engine.settings.update({ uploadRule: 'roundRobin', chunkMB: 0.1, copies: 1 });
    const { id } = await device.uploadFile('split.bin', LARGE_CONTENT);
    const exposures = await engine.redundancy.computeExposure();
    expect(accountIds.map((accountId) => exposures.get(accountId).files)).toMatchObject([
      [{ id }],
      [{ id }],
    ]);
  });

  test('ends after a second replica is required, also across a restart', async () => {
    const { device, engine, accountIds, file } = await createPoolWithFile([{}, {}], 1);
    await requireSecondReplicas(engine, accountIds[0], [file]);
    await device.restart();
    await waitForUnattendedWork();
    expect((await device.engine.redundancy.computeExposure()).size).toBe(0);
  });

  test.each([
    ['noOtherAccount', [{}]],
    ['otherAccountsFull', [{}, SMALL_ACCOUNT]],
  ])('cannot be ended with %s', async (code, accountOptions) => {
    const { engine, accountIds, file } = await createPoolWithFile(accountOptions, 1, LARGE_CONTENT);
    await expect(requireSecondReplicas(engine, accountIds[0], [file])).rejects.toMatchObject({
      code,
    });
  });
});

describe('raising the copies of existing files', () => {
  test('names the space that it takes', async () => {
    const { engine } = await createPoolWithFile([{}], 1);
    expect((await findFilesBelowCopies(engine, 3)).sizeBytes).toBe(2 * CONTENT.length);
  });

  test('adds the replicas', async () => {
    const { engine, providers, file } = await createPoolWithFile([{}, {}, {}], 1);
    await raiseRequiredCopies(engine, [file], 3);
    await waitForUnattendedWork();
    expect(countReplicaObjects(providers)).toEqual([1, 1, 1]);
  });

  test('never lowers a requirement', async () => {
    const { engine, file } = await createPoolWithFile([{}], 3);
    await raiseRequiredCopies(engine, [file], 2);
    expect(engine.catalog.getVersions(file.id)[0].requiredCopies).toBe(3);
  });
});
