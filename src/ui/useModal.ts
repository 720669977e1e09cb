import { useEffect } from 'react';
import { create } from 'zustand';
import { useBackHandler } from './useBackHandler';

/** The number of open sheets and dialogs. */
export const useModalCount = create<number>(() => 0);

/** Counts the calling component as an open modal, which Android's back button dismisses. */
export function useModal(layer: 'sheet' | 'dialog', onDismiss: () => void): void {
  useBackHandler(onDismiss, true, layer);
  useEffect(() => {
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);
}
