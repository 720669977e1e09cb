import { selectionAsync } from 'expo-haptics';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore, type StoreApi } from 'zustand';
import { formatDate } from '../../i18n/format';
import { useBottomClearance } from '../../ui/bottom-layout';
import { Icon } from '../../ui/Icon';
import { getSliderProps } from '../../ui/slider-props';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import type { GridMonth } from './grid-rows';

const THUMB_HEIGHT = 48;

interface MonthScrubberProps {
  /** Two or more, the latest first. Each takes an equal share of the track. */
  months: GridMonth[];
  /** The index of the month in view. */
  indexStore: StoreApi<number>;
  onSelect: (monthIndex: number) => void;
}

export function MonthScrubber({ months, indexStore, onSelect }: MonthScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const bottom = useBottomClearance();
  const lastIndex = months.length - 1;
  const monthIndex = Math.min(useStore(indexStore), lastIndex);
  const monthName = formatDate(months[monthIndex]?.date ?? 0, 'month', 'UTC');
  const [maxOffset, setMaxOffset] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const thumbOffset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);

  useEffect(() => {
    if (!isDragging) thumbOffset.set(withTiming((monthIndex / lastIndex) * maxOffset));
  }, [thumbOffset, isDragging, monthIndex, lastIndex, maxOffset]);

  /** Reads the thumb's latest offset, so that a slow render skips months instead of queueing them. */
  function selectDraggedMonth() {
    const index = Math.round((thumbOffset.get() / maxOffset) * lastIndex);
    if (index === indexStore.getState()) return;
    onSelect(index);
    void selectionAsync();
  }

  const drag = Gesture.Pan()
    .minDistance(1)
    .onBegin(() => {
      dragStartOffset.set(thumbOffset.get());
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ translationY }) => {
      thumbOffset.set(clamp(dragStartOffset.get() + translationY, 0, maxOffset));
      scheduleOnRN(selectDraggedMonth);
    })
    .onFinalize(() => scheduleOnRN(setIsDragging, false));
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateY: thumbOffset.get() }] }));

  return (
    <View
      onLayout={({ nativeEvent }) => setMaxOffset(nativeEvent.layout.height - THUMB_HEIGHT)}
      style={[styles.track, { bottom }]}
    >
      <GestureDetector gesture={drag}>
        <Animated.View
          {...getSliderProps({
            label: t('photos.scrubber'),
            value: monthIndex,
            maxValue: lastIndex,
            valueText: monthName,
            onStep: (step) => onSelect(clamp(monthIndex + step, 0, lastIndex)),
          })}
          style={[styles.thumb, thumbStyle]}
        >
          {isDragging && (
            <View style={styles.bubble}>
              <Text variant="row" color="onAccent" numberOfLines={1}>
                {monthName}
              </Text>
            </View>
          )}
          <View style={[styles.handle, isDragging && styles.activeHandle]}>
            <Icon
              icon={ChevronsUpDown}
              size={16}
              color={isDragging ? colors.onAccent : colors.secondary}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  thumb: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    // Keeps the bubble clear of the finger.
    gap: spacing.xxl,
    minWidth: sizes.touchTarget,
    height: THUMB_HEIGHT,
  },
  bubble: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.sheet,
  },
  handle: {
    width: 26,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  activeHandle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
