import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { selectTint } from './theme';
import { radii, spacing } from './tokens';
import { createThemedStyles, useTheme } from './useTheme';

const DISC_SIZE = 285;
const FLOAT_TIMING = { duration: 2400, easing: Easing.inOut(Easing.sin) };
const DOTS = [
  { top: '10%', start: '20%', width: 10 },
  { top: '72%', start: '91%', width: 7 },
  { top: '14%', start: '84%', width: 9 },
  { top: '62%', start: '4%', width: 6 },
  { top: '86%', start: '14%', width: 8 },
] as const;

/** Floats `children` on a disc, which scales down to fit the space that is left for it. */
export function WelcomeArt({ children }: PropsWithChildren) {
  const { folderTints } = useTheme();
  const styles = useStyles();
  const [availableSize, setAvailableSize] = useState(0);
  const scale = Math.min(1, availableSize / (DISC_SIZE + 2 * spacing.gutter));

  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withRepeat(withTiming(-spacing.sm, FLOAT_TIMING), -1, true));
  }, [offset]);
  const floatStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setAvailableSize(Math.min(layout.width, layout.height))
      }
      style={styles.container}
    >
      {DOTS.map((dot, index) => (
        <View
          key={index}
          style={[styles.dot, dot, { backgroundColor: selectTint(folderTints, index).color }]}
        />
      ))}
      <View style={[styles.disc, { transform: [{ scale }] }]}>
        <Animated.View style={floatStyle}>{children}</Animated.View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  container: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  dot: { position: 'absolute', aspectRatio: 1, borderRadius: radii.pill, opacity: 0.6 },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.wash,
  },
}));
