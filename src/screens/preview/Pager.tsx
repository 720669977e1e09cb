import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion, spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

const ACTIVATION_DISTANCE = 16;
/** A release is treated as if the drag continued at its velocity for this long. */
const FLING_SECONDS = 0.25;
const PAGE_CHANGE_FRACTION = 0.3;
/** How far, in pages, the first and the last page can be dragged past their end. */
const OVERSCROLL_FRACTION = 0.08;
const SNAP_ANIMATION = { duration: motion.durationMs, easing: Easing.out(Easing.cubic) };

export interface PageContext {
  isActive: boolean;
  size: { width: number; height: number };
  /** For content that takes horizontal drags itself. */
  setSwipeEnabled: (isEnabled: boolean) => void;
}

interface PagerProps {
  pageKeys: string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPage: (key: string, page: PageContext) => ReactNode;
}

/** Swipes through any number of pages, and mounts only the current one and its neighbours. */
export function Pager({ pageKeys, index, onIndexChange, renderPage }: PagerProps) {
  const { direction } = useTheme();
  const [size, setSize] = useState<PageContext['size']>();
  const [isSwipeEnabled, setSwipeEnabled] = useState(true);
  /** The fractional index of the page in view. */
  const position = useSharedValue(index);
  const pageStride = ((size?.width ?? 0) + spacing.lg) * (direction === 'rtl' ? -1 : 1);
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(pageKeys.length - 1, index + 1);

  useEffect(() => position.set(withTiming(index, SNAP_ANIMATION)), [position, index]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedPosition = index - translationX / pageStride;
      position.set(
        clamp(draggedPosition, minIndex - OVERSCROLL_FRACTION, maxIndex + OVERSCROLL_FRACTION),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = -(translationX + velocityX * FLING_SECONDS) / pageStride;
      const step =
        isCompleted && Math.abs(distance) > PAGE_CHANGE_FRACTION ? Math.sign(distance) : 0;
      const nextIndex = clamp(index + step, minIndex, maxIndex);
      position.set(withTiming(nextIndex, SNAP_ANIMATION));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.pager} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        {size &&
          pageKeys.slice(minIndex, maxIndex + 1).map((key, offset) => {
            const isActive = minIndex + offset === index;
            return (
              <Page
                key={key}
                index={minIndex + offset}
                position={position}
                stride={pageStride}
                isActive={isActive}
              >
                {renderPage(key, { isActive, size, setSwipeEnabled })}
              </Page>
            );
          })}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  position: SharedValue<number>;
  stride: number;
  isActive: boolean;
  children: ReactNode;
}

function Page({ index, position, stride, isActive, children }: PageProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, styles.page, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Disables swiping while `isLocked` and the calling component is mounted. */
export function useSwipeLock({ setSwipeEnabled }: PageContext, isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) return;
    setSwipeEnabled(false);
    return () => setSwipeEnabled(true);
  }, [setSwipeEnabled, isLocked]);
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { overflow: 'hidden' },
});
