import { expect, test } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece, createTestPool, startTestDevice } from '../../support/test-pool';

const MINUTE_MS = 60_000;

function getUsedMebibytes(device) {
  return Math.round(device.engine.accounts.listAccounts()[0].usedBytes / MIB);
}

test('the stored chunks of a paused upload count as used space', async () => {
  const settings = { chunkMB: 1, parallelParts: 1 };
  const { device, providers } = await createTestPool([{ quotaBytes: 10 * MIB }], settings);
  const { id } = await device.enqueueUpload('a.bin', createBytes(3 * MIB));
  beforeDataPiece(providers[0], 3, () => device.engine.transfers.pauseTransfers([id]));

  await sleep(MINUTE_MS);

  expect(getUsedMebibytes(device)).toBe(2);
});

test("another device's upload counts once when the quota is read before the index", async () => {
  const { device, providers } = await createTestPool([{ quotaBytes: 10 * MIB }]);
  const otherDevice = await startTestDevice(providers);
  await otherDevice.connectAccount(providers[0]);
  await otherDevice.uploadFile('a.bin', createBytes(MIB));
  await otherDevice.engine.poolIndex.sync();

  await device.engine.accountMonitor.refreshAccounts();
  await device.engine.poolIndex.sync();
  await sleep(MINUTE_MS);

  expect(getUsedMebibytes(device)).toBe(1);
});
