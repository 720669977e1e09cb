import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useEngine } from './useEngine';

const INTERVAL_MS = 250;
/** A bulk edit replaces every visible row at each render, which would slow the edit down. */
const BULK_INTERVAL_MS = 1000;
const MIN_BULK_CHANGE_COUNT = 100;

/** Follows the first change at once and later ones at intervals, but none while unfocused. */
export function useCatalogRevision(): number {
  const { catalog } = useEngine();
  const navigation = use(NavigationContext);
  const [revision, setRevision] = useState(catalog.revision);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publishRevision(intervalMs: number) {
      if (timer !== undefined || navigation?.isFocused() === false) return;
      const publishedRevision = catalog.revision;
      setRevision(publishedRevision);
      timer = setTimeout(() => {
        timer = undefined;
        const changeCount = catalog.revision - publishedRevision;
        if (changeCount === 0) return;
        publishRevision(changeCount >= MIN_BULK_CHANGE_COUNT ? BULK_INTERVAL_MS : INTERVAL_MS);
      }, intervalMs);
    }
    const syncRevision = () => setRevision(catalog.revision);
    const unsubscribeFromChanges = catalog.changes.subscribe(() => publishRevision(INTERVAL_MS));
    const unsubscribeFromFocus = navigation?.addListener('focus', syncRevision);
    syncRevision();
    return () => {
      clearTimeout(timer);
      unsubscribeFromChanges();
      unsubscribeFromFocus?.();
    };
  }, [catalog, navigation]);
  return revision;
}
