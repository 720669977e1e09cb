import { useSyncExternalStore } from 'react';
import type { OfflineStatus } from '../services/local-copies/offline-files';
import { useEngine } from './useEngine';

/** Null for a file that is not kept offline. */
export function useOfflineStatus(fileId: string): OfflineStatus | null {
  const { offlineFiles } = useEngine().localCopies;
  return useSyncExternalStore(offlineFiles.changes.subscribe, () => offlineFiles.getStatus(fileId));
}
