import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { getPlainFileStats } from '../../services/encryption-migration/plain-files';
import type { Engine } from '../../services/engine';

const NO_FILES = { fileCount: 0, plainCount: 0, plainBytes: 0 };

const queryStats = ({ catalog }: Engine) => getPlainFileStats(catalog);

/** Every count is 0 until the pool has been read. */
export function usePlainFileStats() {
  return useAsyncQuery(queryStats) ?? NO_FILES;
}
