import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatSpeed } from '../../i18n/format';
import { layoutStyles } from '../../ui/layout-styles';
import { useTheme } from '../../ui/useTheme';

const HEIGHT = 52;
const STROKE_WIDTH = 2;
/** A shorter history is padded with zeros, so that the line enters from the end of the graph. */
const MIN_SAMPLE_COUNT = 12;

/** Joins the samples with cubic curves that have horizontal tangents and so never overshoot. */
function createLinePath(samples: number[], peak: number, width: number): string {
  const padding = new Array<number>(Math.max(0, MIN_SAMPLE_COUNT - samples.length)).fill(0);
  const stepWidth = width / (padding.length + samples.length - 1);
  return [...padding, ...samples]
    .map((sample) => HEIGHT - STROKE_WIDTH - (sample / (peak || 1)) * (HEIGHT - 4 * STROKE_WIDTH))
    .map((y, index, yValues) => {
      const x = index * stepWidth;
      const controlX = x - stepWidth / 2;
      return index === 0
        ? `M0 ${y}`
        : `C${controlX} ${yValues[index - 1]} ${controlX} ${y} ${x} ${y}`;
    })
    .join('');
}

export function SpeedGraph({ samples }: { samples: number[] }) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const [width, setWidth] = useState(0);
  const peak = Math.max(0, ...samples);
  const linePath = createLinePath(samples, peak, width);
  return (
    <View
      accessible
      role="img"
      aria-label={t('transfers.speedGraph', { speed: formatSpeed(peak) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={direction === 'rtl' && layoutStyles.mirrored}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${linePath}V${HEIGHT}H0Z`} fill={colors.accent} fillOpacity={0.14} />
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
}
