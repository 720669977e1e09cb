import { useStore } from 'zustand';
import { useEngine } from './useEngine';

export function useIsLocked(): boolean {
  return useStore(useEngine().appLock.store, ({ isLocked }) => isLocked);
}
