import { useStore } from 'zustand';
import type { Preferences } from '../services/settings/preferences';
import { useEngine } from './useEngine';
import { useShowError } from './useShowError';

export function usePreferences<T>(selector: (preferences: Preferences) => T): T {
  return useStore(useEngine().preferences, selector);
}

/** Returns a function that applies a patch at once and shows an error if it cannot be saved. */
export function useUpdatePreferences(): (patch: Partial<Preferences>) => void {
  const { preferences } = useEngine();
  const showError = useShowError();
  return (patch) => void preferences.update(patch).catch(showError);
}
