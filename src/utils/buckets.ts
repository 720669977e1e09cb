const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 2 ** 31 - 1;

/** Maps `key` to a stable index from 0 to `bucketCount - 1`. */
export function getBucketIndex(key: string, bucketCount: number): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % bucketCount;
}
