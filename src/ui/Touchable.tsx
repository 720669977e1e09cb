import { use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { InertContext } from './InertView';
import { DISABLED_OPACITY, motion } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_IN_MS = 80;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks while pressed and fades while disabled. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps) {
  const isInert = use(InertContext);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled || isInert}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_IN_MS }))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
    />
  );
}
