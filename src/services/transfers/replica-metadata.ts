import type { RemoteObject } from '../../ports/storage';

function getAlgorithm(hash: string): string {
  return hash.slice(0, hash.indexOf(':'));
}

export function canCompareHashes(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && getAlgorithm(a) === getAlgorithm(b);
}

/** The hash decides where there is one, because OneDrive misreports the size of some photos. */
export function isMatchingObject(
  object: RemoteObject,
  expected: { storedBytes: number; providerHash: string | null },
): boolean {
  return canCompareHashes(object.hash, expected.providerHash)
    ? object.hash === expected.providerHash
    : object.sizeBytes === expected.storedBytes;
}
