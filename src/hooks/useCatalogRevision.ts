import { useEffect, useState } from 'react';
import { useCatalogSubscription } from './useCatalogSubscription';
import { useEngine } from './useEngine';

/** The catalog's revision as of the last change that `useCatalogSubscription` reported. */
export function useCatalogRevision(): number {
  const { catalog } = useEngine();
  const subscribe = useCatalogSubscription();
  const [revision, setRevision] = useState(catalog.revision);
  useEffect(() => {
    const syncRevision = () => setRevision(catalog.revision);
    syncRevision();
    return subscribe(syncRevision);
  }, [catalog, subscribe]);
  return revision;
}
