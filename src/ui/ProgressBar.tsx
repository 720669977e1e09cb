import { I18nManager, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { layoutStyles } from './layout-styles';
import { clampProgress, getProgressProps } from './progress';
import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** From 0 to 1, or null while the total is unknown. */
  progress: number | null;
  label: string;
  height?: number;
  color?: string;
  trackColor?: string;
}

export function ProgressBar({ progress, label, height = 6, color, trackColor }: ProgressBarProps) {
  const { colors, direction } = useTheme();
  const isMotionReduced = useReducedMotion();
  // Bar fills by the device's direction, which can differ from the app's.
  const isMirrored = (direction === 'rtl') !== I18nManager.getConstants().isRTL;
  return (
    <View {...getProgressProps(label, progress)} style={isMirrored && layoutStyles.mirrored}>
      <Bar
        progress={clampProgress(progress ?? 0)}
        indeterminate={progress === null && !isMotionReduced}
        // Bar's spring would run on the JavaScript thread, on every frame of a transfer.
        animated={false}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={color ?? colors.accent}
        unfilledColor={trackColor ?? colors.line}
      />
    </View>
  );
}
