import { expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

const PART_BUFFER_BYTES = 16 * MIB;
const BUDGET_BYTES = 112 * MIB;
const RESPONSE_DELAY_MS = 20_000;
const largeFileBytes = createBytes(24 * MIB);

/**
 * Starts transfers against accounts that have yet to answer. Returns the bytes that were read from
 * the device or requested from an account, all of which are outstanding.
 */
async function countOutstandingBytes({ device, providers }, startTransfers) {
  const spies = providers.map((provider) => vi.spyOn(provider, 'getChunk'));
  providers.forEach((provider) => (provider.latencyMs = RESPONSE_DELAY_MS));
  device.ports.files.bytesRead = 0;

  await startTransfers();
  await sleep(RESPONSE_DELAY_MS / 2);

  return spies
    .flatMap((spy) => spy.mock.calls)
    .reduce((sum, [, range]) => sum + range.length, device.ports.files.bytesRead);
}

function enqueueDownloads(device, fileId, count, origin = 'user') {
  const requests = Array.from({ length: count }, (_, index) => {
    const uri = device.ports.files.getAppUri('cache', `${origin}-${index}`);
    return { fileId, origin, destination: { kind: 'appFile', uri } };
  });
  return device.engine.transfers.enqueueDownloads(requests);
}

test.each(['plain', 'encrypted'])('an upload holds only a part of its %s chunk', async (mode) => {
  const pool = await createTestPool([{ pieceBytes: 5 * MIB }], { boost: true });
  if (mode === 'encrypted') await pool.device.engine.keyring.setUp('a long password');

  const outstandingBytes = await countOutstandingBytes(pool, () =>
    pool.device.enqueueUpload('a.bin', largeFileBytes),
  );

  expect(outstandingBytes).toBeGreaterThanOrEqual(5 * MIB);
  expect(outstandingBytes).toBeLessThanOrEqual(PART_BUFFER_BYTES);
});

test('a download holds only a part of its chunk', async () => {
  const pool = await createTestPool([{ hasHash: false }]);
  const file = await pool.device.uploadFile('a.bin', largeFileBytes);

  const outstandingBytes = await countOutstandingBytes(pool, () =>
    enqueueDownloads(pool.device, file.id, 1),
  );

  expect(outstandingBytes).toBeGreaterThanOrEqual(MIB);
  expect(outstandingBytes).toBeLessThanOrEqual(PART_BUFFER_BYTES);
});

test('uploads, downloads and previews share one budget', async () => {
  const pool = await createTestPool([{ hasHash: false, pieceBytes: 8 * MIB }], { boost: true });
  const { device } = pool;
  const file = await device.uploadFile('a.bin', largeFileBytes.subarray(0, 16 * MIB));

  const outstandingBytes = await countOutstandingBytes(pool, async () => {
    await device.enqueueUpload('large.bin', largeFileBytes);
    await device.enqueueUpload('small.bin', largeFileBytes.subarray(0, 4 * MIB));
    await enqueueDownloads(device, file.id, 10);
    await enqueueDownloads(device, file.id, 10, 'preview');
  });

  expect(outstandingBytes).toBeGreaterThan(BUDGET_BYTES / 2);
  expect(outstandingBytes).toBeLessThanOrEqual(BUDGET_BYTES);
});

test('a stream of small files does not keep a preview waiting for the budget', async () => {
  const { device, accountIds } = await createTestPool([{}], { boost: true });
  const runParts = (count, origin, sizeBytes, durationMs) => {
    const part = { accountId: accountIds[0], origin, storedBytes: sizeBytes, fileBytes: sizeBytes };
    return Array.from({ length: count }, () =>
      device.engine.partScheduler.runPart(part, undefined, () => sleep(durationMs)),
    );
  };
  runParts(6, 'user', 100 * MIB, 3_600_000);
  const smallParts = runParts(100, 'backup', 3 * MIB, 1000);

  const [preview] = runParts(1, 'preview', 100 * MIB, 0);

  const firstToEnd = await Promise.race([preview.then(() => 'preview'), smallParts[20]]);
  expect(firstToEnd).toBe('preview');
});
