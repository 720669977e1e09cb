import type { ViewStyle } from 'react-native';
import { useHasLargeText } from './useHasLargeText';
import { useIsWide } from './useIsWide';

/** Sizes a tile in a wrapping row: four columns on a wide screen, one with large text, or else two. */
export function useGridTileStyle(): ViewStyle {
  const hasLargeText = useHasLargeText();
  if (useIsWide()) return { flexGrow: 1, flexBasis: '20%' };
  return { flexGrow: 1, flexBasis: hasLargeText ? '100%' : '40%' };
}
