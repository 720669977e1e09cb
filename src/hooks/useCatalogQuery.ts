import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useMemo, useState, type DependencyList } from 'react';
import type { Catalog } from '../services/catalog/catalog';
import { useEngine } from './useEngine';

const MIN_INTERVAL_MS = 250;
/** A query may scan the whole pool, so the interval grows with it: 3 s at 100,000 files. */
const INTERVAL_MS_PER_FILE = 0.03;

function getDefaultInterval(catalog: Catalog): number {
  return Math.max(MIN_INTERVAL_MS, catalog.getTotals().recordCount * INTERVAL_MS_PER_FILE);
}

/** Follows the first change at once and later ones at intervals, but none while unfocused. */
function useThrottledRevision(catalog: Catalog, intervalMs?: number): number {
  const navigation = use(NavigationContext);
  const [revision, setRevision] = useState(catalog.revision);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publishRevision() {
      if (timer !== undefined || navigation?.isFocused() === false) return;
      const publishedRevision = catalog.revision;
      setRevision(publishedRevision);
      timer = setTimeout(
        () => {
          timer = undefined;
          if (catalog.revision !== publishedRevision) publishRevision();
        },
        intervalMs ?? getDefaultInterval(catalog),
      );
    }
    const syncRevision = () => setRevision(catalog.revision);
    const unsubscribeFromChanges = catalog.changes.subscribe(publishRevision);
    const unsubscribeFromFocus = navigation?.addListener('focus', syncRevision);
    syncRevision();
    return () => {
      clearTimeout(timer);
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [catalog, navigation, intervalMs]);
  return revision;
}

/** Like `useMemo`, but also recomputes, at a bounded rate, when a file or a folder changes. */
export function useCatalogQuery<T>(
  compute: (catalog: Catalog) => T,
  deps: DependencyList,
  intervalMs?: number,
): T {
  const { catalog } = useEngine();
  const revision = useThrottledRevision(catalog, intervalMs);
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- `deps` lists what `compute` reads.
  return useMemo(() => compute(catalog), [catalog, revision, ...deps]);
}
