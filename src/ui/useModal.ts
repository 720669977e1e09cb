import { use, useEffect } from 'react';
import { create } from 'zustand';
import { InertContext } from './InertView';
import { useBackHandler } from './useBackHandler';

/** The number of open sheets and dialogs. */
export const useModalCount = create<number>(() => 0);

/** Counts the calling component as an open modal, which Android's back button dismisses. */
export function useModal(onDismiss: () => void): void {
  // A modal that opens behind the lock screen must not take the back button from it.
  useBackHandler(onDismiss, !use(InertContext));
  useEffect(() => {
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);
}
