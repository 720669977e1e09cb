import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getReplicaStatus, type ReplicaStatus } from '../services/placement/replica-status';
import { useEngine } from './useEngine';

/** The status of the file's current version. Re-renders only when one of its counts changes. */
export function useReplicaStatus(fileId: string): ReplicaStatus | undefined {
  const { catalog, accounts } = useEngine();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        catalog.changes.subscribe(onChange),
        accounts.store.subscribe(onChange),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [catalog, accounts],
  );
  const getStatus = useShallow((id: string) => {
    const [version] = catalog.getVersions(id);
    return version && getReplicaStatus(version, accounts.store.getState().accounts);
  });
  return useSyncExternalStore(subscribe, () => getStatus(fileId));
}
