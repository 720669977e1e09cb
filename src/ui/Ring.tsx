import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clampProgress, getProgressProps } from './progress';
import { createThemedStyles, useTheme } from './useTheme';

interface RingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  thickness?: number;
  color?: string;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function Ring({
  progress,
  label,
  size = 120,
  thickness = size / 10,
  color,
  children,
}: RingProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: 'none' };
  return (
    <View
      {...getProgressProps(label, progress)}
      style={[styles.ring, { width: size, height: size, padding: thickness }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.arc]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={color ?? colors.accent}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }, { rotate: '-90deg' }] },
}));
