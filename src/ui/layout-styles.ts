import { StyleSheet } from 'react-native';
import { sizes } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** The lines of text between a row's icon and its trailing control. */
  rowText: { flex: 1, gap: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
  /** Full width on a phone, centred on a tablet. */
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
