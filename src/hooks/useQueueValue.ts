import { useCallback, useSyncExternalStore } from 'react';
import { useEngine } from './useEngine';

/** Follows a primitive value that depends on the queue or on the conditions that it waits for. */
export function useQueueValue<T extends string | number | boolean | null>(getValue: () => T): T {
  const { transfers, ports, accounts, poolIndex } = useEngine();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const sources = [
        transfers.list.summaryStore,
        transfers.controls,
        ports.device,
        accounts.availabilityChanges,
        poolIndex.store,
      ];
      const subscriptions = sources.map((source) => source.subscribe(onChange));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [transfers, ports, accounts, poolIndex],
  );
  return useSyncExternalStore(subscribe, getValue);
}
