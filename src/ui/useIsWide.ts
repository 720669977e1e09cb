import { useWindowDimensions } from 'react-native';
import { useContentWidth } from './useContentWidth';

const MIN_WIDE_WIDTH = 720;

/** True when the screen's body has room for two phone-sized columns at the current font scale. */
export function useIsWide(): boolean {
  return useContentWidth() / useWindowDimensions().fontScale >= MIN_WIDE_WIDTH;
}
