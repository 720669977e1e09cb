import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatPlaybackTime } from '../../i18n/format';
import { clampProgress } from '../../ui/progress';
import { getSliderProps } from '../../ui/slider-props';
import { Text } from '../../ui/Text';
import { radii, sizes, spacing } from '../../ui/tokens';
import { createThemedStyles } from '../../ui/useTheme';
import type { Playback } from './usePlayback';

export const SKIP_SECONDS = 10;

const formatSeconds = (seconds: number) => formatPlaybackTime(Math.round(seconds) * 1000);

export function SeekBar({ playback: { position, duration, seekTo } }: { playback: Playback }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const [draggedPosition, setDraggedPosition] = useState<number | null>(null);
  const shownPosition = draggedPosition ?? position;
  const progress = clampProgress(shownPosition / duration);
  const getPositionAt = (x: number) => clampProgress(x / trackWidth) * duration;

  const drag = Gesture.Pan()
    .minDistance(1)
    .runOnJS(true)
    .onUpdate(({ x }) => setDraggedPosition(getPositionAt(x)))
    .onEnd(({ x }) => seekTo(getPositionAt(x)))
    .onFinalize(() => setDraggedPosition(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => seekTo(getPositionAt(x)));

  return (
    <View style={[styles.row, styles.seekBar]}>
      <Text variant="detail" color="secondary" style={styles.time}>
        {formatSeconds(shownPosition)}
      </Text>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          {...getSliderProps({
            label: t('preview.player.position'),
            value: Math.round(shownPosition),
            maxValue: Math.round(duration),
            valueText: formatSeconds(shownPosition),
            onStep: (step) => seekTo(position + step * SKIP_SECONDS),
          })}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[styles.row, styles.track]}
        >
          <View style={[styles.segment, styles.playedSegment, { flex: progress }]} />
          <View style={styles.thumb} />
          <View style={[styles.segment, { flex: 1 - progress }]} />
        </View>
      </GestureDetector>
      <Text variant="detail" color="secondary" style={styles.time}>
        {formatSeconds(duration)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, direction }) => ({
  // Playback runs from left to right in every language.
  row: { flexDirection: direction === 'rtl' ? 'row-reverse' : 'row', alignItems: 'center' },
  seekBar: { gap: spacing.md, paddingTop: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: sizes.touchTarget },
  segment: { height: 6, borderRadius: radii.pill, backgroundColor: colors.line },
  playedSegment: { backgroundColor: colors.accent },
  thumb: {
    zIndex: 1,
    width: 16,
    height: 16,
    marginHorizontal: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
