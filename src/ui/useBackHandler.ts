import { useEffect, useEffectEvent } from 'react';
import { useViews } from './useViews';

/** The order in which the layers are drawn, whichever of them opened last. */
const Z_INDEXES = { screen: 0, sheet: 1, dialog: 2, lock: 3 };

const enabledHandlers = new Set<{ zIndex: number }>();

/** Consumes Android's back button while `isEnabled`, unless a higher layer has a handler. */
export function useBackHandler(
  onBack: () => void,
  isEnabled: boolean,
  layer: keyof typeof Z_INDEXES = 'screen',
): void {
  const { backHandler } = useViews();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const handler = { zIndex: Z_INDEXES[layer] };
    enabledHandlers.add(handler);
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      if ([...enabledHandlers].some(({ zIndex }) => zIndex > handler.zIndex)) return false;
      handleBack();
      return true;
    });
    return () => {
      enabledHandlers.delete(handler);
      subscription.remove();
    };
  }, [isEnabled, layer, backHandler]);
}
