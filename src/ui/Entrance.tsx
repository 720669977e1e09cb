import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion, spacing } from './tokens';

/** Fades its children in as they rise, unless the device asks for reduced motion. */
export function Entrance({ style, ...props }: ViewProps) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const timing = { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) };
    progress.set(withTiming(1, timing));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));
  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
