import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatBytes, formatList, joinDetails } from '../../i18n/format';
import { IconTile } from '../../ui/IconTile';
import type { Tint } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';
import { sumSizes } from '../../utils/bytes';

const RING_SIZE = 120;
const RING_THICKNESS = 16;
const RING_RADIUS = (RING_SIZE - RING_THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ARC_GAP = 3;
/** Keeps a tiny group visible. */
const MIN_ARC_LENGTH = 8;
const CIRCLE = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  strokeWidth: RING_THICKNESS,
  fill: 'none',
};

export interface SpaceSegment {
  label: string;
  tone: Tint;
  sizeBytes: number;
}

export function SegmentRing({ segments }: { segments: SpaceSegment[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const lengthPerByte = (CIRCUMFERENCE - segments.length * MIN_ARC_LENGTH) / sumSizes(segments);
  const getArcLength = (arcs: SpaceSegment[]) =>
    arcs.length * MIN_ARC_LENGTH + sumSizes(arcs) * lengthPerByte;
  const gap = segments.length > 1 ? ARC_GAP : 0;
  const label = formatList(
    segments.map((segment) => joinDetails(segment.label, formatBytes(segment.sizeBytes))),
  );

  return (
    <View accessible role="img" aria-label={label || formatBytes(0)} style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.arcs]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          {segments.length === 0 && <Circle {...CIRCLE} stroke={colors.line} />}
          {segments.map((segment, index) => (
            <Circle
              {...CIRCLE}
              key={segment.label}
              stroke={segment.tone.color}
              strokeDasharray={[
                0,
                getArcLength(segments.slice(0, index)),
                getArcLength([segment]) - gap,
                CIRCUMFERENCE,
              ]}
            />
          ))}
        </Svg>
      </View>
      <IconTile icon={Sparkles} size={60} radius={radii.pill} iconSize={26} />
    </View>
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }, { rotate: '-90deg' }] },
}));
