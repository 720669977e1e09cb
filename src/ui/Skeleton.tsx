import { createContext, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { getProgressProps } from './progress';
import { radii, spacing } from './tokens';
import { useTheme } from './useTheme';

const SWEEP_MS = 1400;
const ROW_DELAY_MS = 60;

const SweepContext = createContext<SharedValue<number> | null>(null);

/** A loading placeholder. It drives one animation for all the `SkeletonBlock`s inside it. */
export function Skeleton(props: ViewProps) {
  const { t } = useTranslation();
  const sweep = useSharedValue(0);
  useEffect(() => {
    sweep.set(withRepeat(withTiming(1, { duration: SWEEP_MS, easing: Easing.linear }), -1));
  }, [sweep]);
  return (
    <SweepContext value={sweep}>
      <View {...getProgressProps(t('common.loading'), null)} {...props} />
    </SweepContext>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  rowIndex?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.badge,
  rowIndex = 0,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  const sweep = use(SweepContext);
  const sweepStyle = useAnimatedStyle(() => {
    const phase = (sweep?.get() ?? 0) - (rowIndex * ROW_DELAY_MS) / SWEEP_MS;
    return { opacity: 0.75 + 0.25 * Math.cos(2 * Math.PI * phase) };
  });
  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.line }, sweepStyle]}
    />
  );
}

/** The placeholder of a list whose rows have a tile and two lines of text. */
export function SkeletonList({ rowCount = 6, ...props }: ViewProps & { rowCount?: number }) {
  return (
    <Skeleton {...props}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <SkeletonBlock width={44} height={44} radius={radii.row} rowIndex={rowIndex} />
          <View style={styles.lines}>
            <SkeletonBlock
              width={rowIndex % 2 === 0 ? '70%' : '55%'}
              height={14}
              rowIndex={rowIndex}
            />
            <SkeletonBlock width="35%" height={10} rowIndex={rowIndex} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, height: 72 },
  lines: { flex: 1, gap: spacing.sm },
});
