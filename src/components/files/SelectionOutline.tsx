import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../ui/useTheme';

/** Drawn over a selected tile, so that selecting changes no layout. */
export function SelectionOutline({ radius }: { radius: number }) {
  return <View style={[StyleSheet.absoluteFill, useStyles().outline, { borderRadius: radius }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 2, borderColor: colors.accent },
}));
