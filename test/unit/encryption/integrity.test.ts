import { describe, expect, test } from 'vitest';
import { FRAME_BYTES } from '../../../src/services/encryption/frames';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { createEncryptedPool } from './encrypted-pool';

/** Two chunks of three frames each. */
const BYTES = createBytes(4 * MIB + 2 * KIB);
const SHA256 = computeSha256(BYTES);

const joinFrames = (bytes, indexes) =>
  Buffer.concat(
    indexes.map((index) => bytes.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES)),
  );

/** Each returns the new bytes of the first chunk, or null to delete it. */
const DAMAGES = {
  'a flipped bit': (bytes) => bytes.with(FRAME_BYTES + 5, bytes[FRAME_BYTES + 5] ^ 1),
  'a dropped frame': (bytes) => joinFrames(bytes, [0, 2]),
  'a repeated frame': (bytes) => joinFrames(bytes, [0, 0, 2]),
  'a swapped frame': (bytes) => joinFrames(bytes, [1, 0, 2]),
  'a truncated frame': (bytes) => bytes.subarray(0, -1),
  'a chunk truncated at a frame boundary': (bytes) => joinFrames(bytes, [0, 1]),
  'a swapped chunk': (_, secondChunkBytes) => secondChunkBytes,
  'a dropped chunk': () => null,
};

/** Damages the replica of the first chunk that a download tries first. */
async function uploadDamagedFile(applyDamage, copies) {
  const settings = { copies, chunkMB: 3, parallelParts: 2 };
  const { device, providers, accountIds } = await createEncryptedPool(
    [{ hasHash: false }, { hasHash: false }],
    settings,
  );
  const file = await device.uploadFile('a.bin', BYTES);
  const listReplicas = (index) =>
    device.engine.catalog.getVersions(file.id)[0].chunks[index].replicas;
  const getObjects = ({ accountId }) => providers[accountIds.indexOf(accountId)].objects;
  const getObject = (replica) => getObjects(replica).get(replica.remoteId);

  const [replica] = listReplicas(0);
  const damagedBytes = applyDamage(getObject(replica).bytes, getObject(listReplicas(1)[0]).bytes);
  if (damagedBytes) getObject(replica).bytes = new Uint8Array(damagedBytes);
  else getObjects(replica).delete(replica.remoteId);
  return { device, file, listStates: () => listReplicas(0).map(({ state }) => state) };
}

describe.each(Object.entries(DAMAGES))('%s', (_, applyDamage) => {
  test('is marked, and another replica is used', async () => {
    const { device, file, listStates } = await uploadDamagedFile(applyDamage, 2);
    expect(computeSha256(await device.downloadFile(file.id))).toBe(SHA256);
    expect(listStates()).toEqual([expect.stringMatching(/damaged|missing/), 'stored']);
  });

  test('fails the download of a file with one replica', async () => {
    const { device, file } = await uploadDamagedFile(applyDamage, 1);
    await expect(device.downloadFile(file.id)).rejects.toThrow('noGoodReplica');
  });
});
