import type { Version } from '../catalog/model';

/** The space that all replicas of `versions` take. */
export function getVersionStoredBytes(versions: readonly Version[]): number {
  return versions
    .flatMap(({ chunks }) => chunks)
    .reduce((sum, { storedBytes, replicas }) => {
      return sum + storedBytes * replicas.filter(({ state }) => state !== 'missing').length;
    }, 0);
}

export function sumStoredBytes(items: readonly { storedBytes: number }[]): number {
  return items.reduce((sum, { storedBytes }) => sum + storedBytes, 0);
}
