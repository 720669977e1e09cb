import { useStore } from 'zustand';
import type { RuleStatus } from '../services/backup/backup';
import { useEngine } from './useEngine';

/** Re-renders up to four times a second during a run. */
export function useBackupStatuses(): RuleStatus[] {
  return useStore(useEngine().backup.store, (state) => state.statuses);
}
