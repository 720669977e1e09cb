import { expect, test } from 'vitest';
import { purgeItems } from '../../../src/services/catalog/trash-bin';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, createTestPool } from '../../support/test-pool';

const HOUR_MS = 3_600_000;
/** Five pieces, also when encrypted. */
const BYTES = createBytes(5 * MIB - KIB);

/** One chunk with its only replica on `source`. Neither account reports hashes. */
async function storeOneChunk({ bytes = BYTES, pieceBytes = MIB, copies = 1, password = '' } = {}) {
  const accountOptions = Array(2).fill({ hasHash: false, pieceBytes });
  const { device, providers, accountIds } = await createTestPool(accountOptions, { copies });
  const { accounts, keyring } = device.engine;
  if (password) await keyring.setUp(password);
  accounts.updateAccount(accountIds[1], { acceptsUploads: false });
  const file = await device.uploadFile('a.bin', bytes);
  accounts.updateAccount(accountIds[1], { acceptsUploads: true });
  const startMigration = () => device.engine.migration.startMigration(accountIds[0]);
  return { device, file, source: providers[0], target: providers[1], startMigration };
}

function hashDataObjects(provider) {
  return provider.listDataPaths().map((path) => computeSha256(provider.objects.get(path).bytes));
}

test.each(['', 'a long password'])(
  'a killed repair resumes inside its chunk (password: "%s")',
  async (password) => {
    const { device, source, target } = await storeOneChunk({ copies: 2, password });
    beforeDataPiece(target, 4, () => device.process.kill());
    await device.process.killed;

    await device.restart();
    await sleep(HOUR_MS);

    expect(hashDataObjects(target)).toEqual(hashDataObjects(source));
    expect(countDataRequests(target, 'putChunk')).toBe(5 + 1);
  },
);

test('a paused migration resumes inside its chunk', async () => {
  const { device, source, target, startMigration } = await storeOneChunk();
  beforeDataPiece(target, 4, () => device.engine.transfers.setPausedAll(true));
  await startMigration();
  await sleep(HOUR_MS);

  await device.engine.transfers.setPausedAll(false);
  await sleep(HOUR_MS);

  expect(source.listDataPaths()).toEqual([]);
  expect(countDataRequests(target, 'putChunk')).toBe(5 + 1);
});

test('an outage of every account does not discard what a repair has sent', async () => {
  const { source, target } = await storeOneChunk({ copies: 2 });
  beforeDataPiece(target, 4, () => (source.fault = target.fault = 'unreachable'));
  await sleep(HOUR_MS);

  source.fault = target.fault = null;
  await sleep(HOUR_MS);

  expect(hashDataObjects(target)).toEqual([computeSha256(BYTES)]);
  expect(target.receivedBytes).toBeLessThan(6 * MIB);
});

test('a repair that sent wrong bytes before a kill starts again', async () => {
  const { device, source, target } = await storeOneChunk({ copies: 2 });
  const [sourcePath] = source.listDataPaths();
  source.flipBit(sourcePath);
  beforeDataPiece(target, 3, () => device.process.kill());
  await device.process.killed;
  source.flipBit(sourcePath);

  await device.restart();
  await sleep(HOUR_MS);

  expect(hashDataObjects(target)).toEqual([computeSha256(BYTES)]);
});

test('cancelling a migration deletes its partial copy', async () => {
  const { device, target, startMigration } = await storeOneChunk();
  beforeDataPiece(target, 4, () => device.engine.migration.cancelMigration());
  await startMigration();
  await sleep(HOUR_MS);
  expect([...target.listDataPaths(), ...target.uploadSessions.keys()]).toEqual([]);
});

test('purging a file deletes the partial copy of its interrupted repair', async () => {
  const { device, file, target } = await storeOneChunk({ copies: 2 });
  beforeDataPiece(target, 4, () => device.ports.device.setState({ network: 'cellular' }));
  await sleep(HOUR_MS);
  expect(target.uploadSessions.size).toBe(1);

  await purgeItems(device.engine.catalog, [{ type: 'file', id: file.id }]);
  await sleep(HOUR_MS);

  expect(target.uploadSessions.size).toBe(0);
});

test('a kill at every step of a repair leaves exactly one new replica', async () => {
  const bytes = createBytes(2 * KIB);
  let stepCount = 1;
  for (; ; stepCount++) {
    const { device, file, target } = await storeOneChunk({ bytes, pieceBytes: KIB, copies: 2 });
    await device.engine.poolIndex.sync();
    device.process.killAtStep = device.process.stepCount + stepCount;
    await sleep(4000);
    if (!device.process.isKilled) break;

    await device.restart();
    await sleep(10_000);

    expect(hashDataObjects(target)).toEqual([computeSha256(bytes)]);
    expect(device.getReplicaAccountIds(file.id).flat()).toHaveLength(2);
    device.process.kill();
  }
  expect(stepCount).toBeGreaterThan(10);
});
