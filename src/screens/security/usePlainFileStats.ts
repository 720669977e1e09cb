import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { getPlainFileStats } from '../../services/encryption-migration/plain-files';

export function usePlainFileStats() {
  return useCatalogQuery(getPlainFileStats, []);
}
