import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Like `useStore`, but a screen that is hidden re-renders only when it is shown again. */
export function useFocusedStore<State, T>(
  store: StoreApi<State>,
  selector: (state: State) => T,
): T {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() !== false) onChange();
      });
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus?.();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
