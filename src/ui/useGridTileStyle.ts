import type { ViewStyle } from 'react-native';
import { useHasLargeText } from './useHasLargeText';

/** Sizes a tile in a wrapping row: two columns, or one when the device's text is large. */
export function useGridTileStyle(): ViewStyle {
  return { flexGrow: 1, flexBasis: useHasLargeText() ? '100%' : '40%' };
}
