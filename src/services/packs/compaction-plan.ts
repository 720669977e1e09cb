import { MAX_PACK_BYTES, MAX_PACK_VALUE_COUNT } from './pack-format';

/** Fewer small packs are not worth rewriting. */
const MIN_SMALL_PACK_COUNT = 8;

export interface PackUsage {
  id: string;
  sizeBytes: number;
  /** The values that a file refers to and that no later pack supersedes. */
  liveCount: number;
  /** True if the pack holds other values too, or is unencrypted in a pool with a password. */
  isStale: boolean;
}

function isSmallPack({ liveCount, sizeBytes }: PackUsage): boolean {
  return liveCount <= MAX_PACK_VALUE_COUNT / 2 && sizeBytes <= MAX_PACK_BYTES / 2;
}

function canMergePacks(packs: PackUsage[]): boolean {
  const sumField = (field: 'liveCount' | 'sizeBytes') =>
    packs.reduce((sum, pack) => sum + pack[field], 0);
  return sumField('liveCount') <= MAX_PACK_VALUE_COUNT && sumField('sizeBytes') <= MAX_PACK_BYTES;
}

/** Groups the packs that need rewriting, so that the live values of each group fit one pack. */
export function planCompaction(packs: PackUsage[]): PackUsage[][] {
  const livePacks = packs.filter(({ liveCount }) => liveCount > 0);
  const hasManySmallPacks = livePacks.filter(isSmallPack).length >= MIN_SMALL_PACK_COUNT;
  const groups: PackUsage[][] = [];
  for (const pack of livePacks) {
    if (!pack.isStale && !(hasManySmallPacks && isSmallPack(pack))) continue;
    const lastGroup = groups.at(-1);
    if (lastGroup && canMergePacks([...lastGroup, pack])) lastGroup.push(pack);
    else groups.push([pack]);
  }
  return groups;
}
