import { useMemo, type DependencyList } from 'react';
import type { Catalog } from '../services/catalog/catalog';
import { useCatalogRevision } from './useCatalogRevision';
import { useEngine } from './useEngine';

/**
 * Like `useMemo`, but also recomputes, up to four times a second, when a file or a folder changes.
 * A query that visits every file belongs in `useAsyncQuery`.
 */
export function useCatalogQuery<T>(compute: (catalog: Catalog) => T, deps: DependencyList): T {
  const { catalog } = useEngine();
  const revision = useCatalogRevision();
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- `deps` lists what `compute` reads.
  return useMemo(() => compute(catalog), [catalog, revision, ...deps]);
}
