import { useWindowDimensions, type ViewStyle } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Sizes a tile in a wrapping row: two columns, or one when the device's text is large. */
export function useGridTileStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%' };
}
