import { StyleSheet, View } from 'react-native';
import { radii } from './tokens';
import { useTheme } from './useTheme';

interface StackedBarProps {
  segments: { value: number; color: string }[];
  /** The value of the whole bar. Defaults to the sum of the segments. */
  total?: number;
  /** Describes the chart for screen readers. */
  label: string;
  height?: number;
  trackColor?: string;
}

export function StackedBar({
  segments,
  total = 0,
  label,
  height = 16,
  trackColor,
}: StackedBarProps) {
  const { colors } = useTheme();
  const segmentSum = segments.reduce((sum, { value }) => sum + value, 0);
  const fullValue = Math.max(total, segmentSum);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.track, { height, backgroundColor: trackColor ?? colors.line }]}
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { width: `${(value / fullValue) * 100}%`, backgroundColor: color },
            ]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
  segment: { flexShrink: 1, minWidth: 3 },
});
