import { useCallback, useSyncExternalStore } from 'react';
import type { Transfer } from '../services/transfers/transfer';
import { useEngine } from './useEngine';

/** Re-renders on each change of this transfer, progress included. */
export function useTransfer(transferId: string): Transfer | undefined {
  const { list } = useEngine().transfers;
  return useSyncExternalStore(list.changes.subscribe, () => list.getTransfer(transferId));
}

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
