import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { sizes, spacing } from './tokens';

export const IsInTabsContext = createContext(false);

/** True inside a `Screen` whose footer already clears the tab bar and the home bar. */
export const HasFooterContext = createContext(false);

interface BottomLayout {
  /** The height of the floating overlay, or 0 while it is hidden. */
  overlayHeight: number;
  /** The height of the focused screen's bottom bars, which the overlay floats above. */
  bars: { screenId: string; height: number } | null;
}

export const useBottomLayout = create<BottomLayout>(() => ({ overlayHeight: 0, bars: null }));

/** The height that the home bar and, on a tab, the tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(IsInTabsContext) ? bottom + sizes.tabBar + sizes.tabBarOverhang : bottom;
}

/** The bottom padding that lets scrolling content clear the bars and the floating overlay. */
export function useBottomClearance(): number {
  const bottomInset = useBottomInset();
  const overlayHeight = useBottomLayout((layout) => layout.overlayHeight);
  return (use(HasFooterContext) ? 0 : bottomInset) + overlayHeight + spacing.gutter;
}
