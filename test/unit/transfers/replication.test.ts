import { expect, test, vi } from 'vitest';
import { copyChunk } from '../../../src/services/transfers/replication/copy-chunk';
import { verifyReplica } from '../../../src/services/transfers/replication/verify-replica';
import { MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { countDataRequests, createTestPool } from '../../support/test-pool';

/** One chunk with its only replica on the first account. */
async function storeOneChunk(accountOptions = [{}, {}]) {
  const pool = await createTestPool(accountOptions, { uploadRule: 'customOrder' });
  const { engine } = pool.device;
  const file = await pool.device.uploadFile('a.bin', createBytes(2 * MIB));
  const ref = { fileId: file.id, versionId: file.currentVersionId, chunkIndex: 0 };
  const [replica] = engine.catalog.getChunk(ref).replicas;
  return { ...pool, engine, ref, replica };
}

test('a copied chunk reads back intact from the other account', async () => {
  const { engine, ref, accountIds } = await storeOneChunk();
  const replica = await copyChunk(engine, ref);
  expect(replica.accountId).toBe(accountIds[1]);
  expect(await verifyReplica(engine, ref, replica, { depth: 'bytes' })).toBe('stored');
});

test('a damaged replica is never copied', async () => {
  const { engine, ref, replica, providers } = await storeOneChunk();
  providers[0].flipBit(replica.remoteId);
  await expect(copyChunk(engine, ref)).rejects.toMatchObject({ code: 'noGoodReplica' });
  await engine.transfers.waitUntilIdle();
  expect(providers[1].listDataPaths()).toEqual([]);
});

test("a source account's outage does not change the target's status", async () => {
  const { engine, ref, providers } = await storeOneChunk();
  providers[0].fault = 'unreachable';
  await copyChunk(engine, ref).catch(() => {});
  expect(engine.accounts.listAccounts().map(({ status }) => status)).toEqual(['unreachable', 'ok']);
});

test("verifying by hash trusts the provider's hash", async () => {
  const { engine, ref, replica, providers } = await storeOneChunk();
  expect(await verifyReplica(engine, ref, replica, { depth: 'hash' })).toBe('stored');
  expect(countDataRequests(providers[0], 'getChunk')).toBe(0);
});

test('verifying by hash reads the bytes back where the provider has no hash', async () => {
  const { engine, ref, replica, providers } = await storeOneChunk([{ hasHash: false }]);
  providers[0].flipBit(replica.remoteId);
  expect(await verifyReplica(engine, ref, replica, { depth: 'hash' })).toBe('damaged');
});

test('the content hash decides when the provider reports a wrong size', async () => {
  const { engine, ref, replica, providers } = await storeOneChunk();
  const object = await providers[0].stat(replica.remoteId);
  providers[0].stat = async () => ({ ...object, sizeBytes: object.sizeBytes + 18_000 });
  expect(await verifyReplica(engine, ref, replica, { depth: 'metadata' })).toBe('stored');
});

test('one short response does not mark a replica damaged', async () => {
  const { engine, ref, replica, providers } = await storeOneChunk();
  vi.spyOn(providers[0], 'getChunk').mockResolvedValueOnce(new Uint8Array(1));
  expect(await verifyReplica(engine, ref, replica, { depth: 'bytes' })).toBe('stored');
});

test.each(['unreachable', 'auth', 'refused'])(
  'a verification that fails as %s does not mark the replica missing',
  async (kind) => {
    const { engine, ref, replica, providers } = await storeOneChunk();
    providers[0].fault = kind;
    await expect(verifyReplica(engine, ref, replica, { depth: 'hash' })).rejects.toMatchObject({
      kind,
    });
    expect(engine.catalog.getChunk(ref).replicas[0].state).toBe('stored');
  },
);
