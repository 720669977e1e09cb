import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { showDiscardDialog } from '../ui/dialogs';

/**
 * Asks for confirmation before the screen is left while `hasUnsavedChanges`. Call the returned
 * function after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave = isDisabledRef.current || (await showDiscardDialog());
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
