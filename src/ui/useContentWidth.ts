import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInTabsContext } from './bottom-layout';
import { sizes } from './tokens';

/** The width of a `Screen`'s body, including its gutters. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const safeWidth = useWindowDimensions().width - 2 * Math.max(left, right);
  return use(IsInTabsContext) ? safeWidth : Math.min(safeWidth, sizes.maxContentWidth);
}
