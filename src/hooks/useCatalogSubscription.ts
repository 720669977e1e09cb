import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { useEngine } from './useEngine';

const INTERVAL_MS = 250;
/** A bulk edit replaces every visible row at each render, which would slow the edit down. */
const BULK_INTERVAL_MS = 1000;
const MIN_BULK_CHANGE_COUNT = 100;

/**
 * Returns a `subscribe` function that reports the first change of the catalog at once, later ones
 * at intervals, and those made while the screen is hidden when it is shown again.
 */
export function useCatalogSubscription(): (onChange: () => void) => () => void {
  const { catalog } = useEngine();
  const navigation = use(NavigationContext);
  return useCallback(
    (onChange) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function reportChange(intervalMs: number) {
        if (timer !== undefined || navigation?.isFocused() === false) return;
        const reportedRevision = catalog.revision;
        onChange();
        timer = setTimeout(() => {
          timer = undefined;
          const changeCount = catalog.revision - reportedRevision;
          if (changeCount === 0) return;
          reportChange(changeCount >= MIN_BULK_CHANGE_COUNT ? BULK_INTERVAL_MS : INTERVAL_MS);
        }, intervalMs);
      }
      const unsubscribeFromChanges = catalog.changes.subscribe(() => reportChange(INTERVAL_MS));
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        clearTimeout(timer);
        unsubscribeFromChanges();
        unsubscribeFromFocus?.();
      };
    },
    [catalog, navigation],
  );
}
