import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gradient } from './Gradient';
import { radii } from './tokens';
import { createThemedStyles } from './useTheme';

/** The accent gradient card. Its text uses the `onGradient` colour. */
export function HeroCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      <View style={[StyleSheet.absoluteFill, styles.background]}>
        <Gradient />
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gradient, shadows }) => ({
  card: {
    padding: 28,
    borderRadius: radii.hero,
    backgroundColor: gradient[0],
    boxShadow: shadows.hero,
  },
  background: { overflow: 'hidden', borderRadius: radii.hero, pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.onGradient },
  topCircle: { top: -36, end: -32, width: 140, height: 140, opacity: 0.1 },
  bottomCircle: { bottom: -110, start: -60, width: 220, height: 220, opacity: 0.05 },
}));
