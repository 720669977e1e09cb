import type { RuleStatus } from '../services/backup/backup';
import { useEngine } from './useEngine';
import { useFocusedStore } from './useFocusedStore';

/** Re-renders up to four times a second during a run. */
export function useBackupStatuses(): RuleStatus[] {
  return useFocusedStore(useEngine().backup.store, (state) => state.statuses);
}
