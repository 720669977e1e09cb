import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion, radii } from './tokens';
import { createThemedStyles, useTheme } from './useTheme';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.72;

/** Drawn here because the system's switch mirrors by the device's language, not the app's. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const onOffset = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? onOffset : 0, motion.spring) },
      { scale: withSpring(isOn ? 1 : OFF_THUMB_SCALE, motion.spring) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 48,
    padding: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  activeTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.onAccent },
}));
