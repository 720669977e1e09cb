import { getOrCreate } from '../../utils/maps';
import { ignoreExpectedError, isEngineError } from '../common/errors';
import type { Core } from '../core';
import { planCompaction, type PackUsage } from './compaction-plan';
import { MAX_PACK_VALUE_COUNT, type PackValues } from './pack-format';
import { getValueKey, type PackIndex } from './pack-index';
import { getPackCopyCount, type PackTransfers } from './pack-transfers';

/** A value is live if it belongs to the current version of a file, also of a trashed one. */
async function measureUsage({ catalog, keyring }: Core, index: PackIndex): Promise<PackUsage[]> {
  // Listed before the files, so that no pack is newer than the keys that it is compared with.
  const packFiles = index.listPackIds().flatMap((id) => catalog.getFile(id) ?? []);
  const liveKeysByPack = new Map<string | undefined, Set<string>>();
  await index.prepareLookups();
  await catalog.forEachFileInSlices(({ sha256 }) => {
    const key = getValueKey(sha256);
    getOrCreate(liveKeysByPack, index.findPackId(key), () => new Set()).add(key);
  });

  const hasPassword = keyring.store.getState().status === 'unlocked';
  return packFiles.map(({ id, sizeBytes, encrypted }) => {
    const liveCount = liveKeysByPack.get(id)?.size ?? 0;
    const isStale = liveCount < index.countKeys(id) || (hasPassword && !encrypted);
    return { id, sizeBytes, liveCount, isStale };
  });
}

async function mergePacks(
  { catalog }: Core,
  index: PackIndex,
  packTransfers: PackTransfers,
  packIds: string[],
): Promise<void> {
  await catalog.prepareLookups();
  const liveValues: PackValues = new Map();
  for (const packId of packIds) {
    const values = await packTransfers.fetchPack(packId, { origin: 'system' }).catch((error) => {
      // Dropping a lost pack lets its values be derived again.
      if (isEngineError(error, 'noGoodReplica')) return [];
      throw error;
    });
    for (const [sha256, value] of values) {
      const isCurrent = index.findPackId(getValueKey(sha256)) === packId;
      if (isCurrent && catalog.findFilesByHash(sha256).length > 0) liveValues.set(sha256, value);
    }
  }
  // A file that was added meanwhile can revive more values than one pack holds.
  if (liveValues.size > MAX_PACK_VALUE_COUNT) return;
  if (liveValues.size > 0) await packTransfers.uploadPack(liveValues);
  for (const packId of packIds) await index.removePack(packId);
}

/**
 * Deletes unused packs, and rewrites the stale and the small ones. A pack goes only after a later
 * one holds its live values, so two devices that compact at once lose nothing.
 */
export async function compactPacks(core: Core, index: PackIndex, packTransfers: PackTransfers) {
  const { catalog, poolIndex, ports } = core;
  if (!index.hasPacks() || ports.device.getState().network !== 'wifi') return;

  const copyCount = getPackCopyCount(core);
  await catalog.mutateEach(index.listPackIds(), (id) => catalog.setRequiredCopies(id, copyCount));

  const localUsage = await measureUsage(core, index);
  if (!localUsage.some(({ isStale }) => isStale) && planCompaction(localUsage).length === 0) return;
  // A value looks unused if its pack was merged and its file was not.
  await poolIndex.sync();
  if (!poolIndex.isUpToDate()) return;

  const usage = await measureUsage(core, index);
  for (const { id } of usage.filter(({ liveCount }) => liveCount === 0)) await index.removePack(id);
  for (const group of planCompaction(usage)) {
    const packIds = group.map(({ id }) => id);
    await mergePacks(core, index, packTransfers, packIds).catch(ignoreExpectedError(ports));
  }
}
