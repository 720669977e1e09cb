import { useSyncExternalStore } from 'react';
import type { Transfer } from '../services/transfers/transfer';
import { useEngine } from './useEngine';

/** Re-renders on each change of this transfer, progress included. */
export function useTransfer(transferId: string): Transfer | undefined {
  const { list } = useEngine().transfers;
  return useSyncExternalStore(list.changes.subscribe, () => list.getTransfer(transferId));
}
