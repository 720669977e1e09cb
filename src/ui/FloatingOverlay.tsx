import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomLayout } from './bottom-layout';
import { Entrance } from './Entrance';
import { layoutStyles } from './layout-styles';
import { radii, spacing } from './tokens';
import { createThemedStyles } from './useTheme';

function setOverlayHeight(overlayHeight: number) {
  useBottomLayout.setState({ overlayHeight });
}

/** A card, at most half the screen high, above the focused screen's tab bar or footer. */
export function FloatingOverlay({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barsHeight = useBottomLayout((layout) => layout.bars?.height) ?? insets.bottom;
  useEffect(() => () => setOverlayHeight(0), []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Entrance
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
        style={[layoutStyles.column, styles.card, { marginBottom: barsHeight + spacing.sm }]}
      >
        {children}
      </Entrance>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  layer: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  card: {
    maxHeight: '50%',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
