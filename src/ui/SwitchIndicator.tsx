import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion, radii } from './tokens';
import { createThemedStyles, useTheme } from './useTheme';

const THUMB_TRAVEL = 20;

/** Drawn here because the system's switch mirrors by the device's language, not the app's. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const onOffset = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? onOffset : 0, motion.spring) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onAccent },
}));
