import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { formatBytes, formatList, joinDetails } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { LegendItem } from '../../ui/StackedBar';
import { Text } from '../../ui/Text';
import type { Tint } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsNarrow } from '../../ui/useIsNarrow';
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

function SegmentRing({ segments }: { segments: SpaceSegment[] }) {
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

interface SpaceChartProps {
  deviceSegments: SpaceSegment[];
  poolSegments: SpaceSegment[];
  /** The progress of the search for local copies, or null when it has ended. */
  searchProgress: number | null;
}

/** The space that can be freed, by group. */
export function SpaceChart({ deviceSegments, poolSegments, searchProgress }: SpaceChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const segments = [...deviceSegments, ...poolSegments].filter(({ sizeBytes }) => sizeBytes > 0);
  const locations = [
    { title: t('cleanup.onDevice'), locationSegments: deviceSegments },
    { title: t('cleanup.inPool'), locationSegments: poolSegments },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={[styles.total, { flexBasis: hasLargeText ? '100%' : 0 }]}>
          <Hint text={t('cleanup.canBeFreed')} />
          <Text variant={isNarrow ? 'heading' : 'figure'}>{formatBytes(sumSizes(segments))}</Text>
        </View>
        <SegmentRing segments={segments} />
      </View>
      <View style={styles.locations}>
        {locations.map(({ title, locationSegments }) => (
          <View key={title} style={[styles.location, { flexBasis: isNarrow ? '100%' : '40%' }]}>
            <View accessible>
              <Hint text={title} />
              <Text variant="bar">{formatBytes(sumSizes(locationSegments))}</Text>
            </View>
            <View style={styles.legend}>
              {locationSegments.map(({ label, tone }) => (
                <LegendItem key={label} color={tone.color} label={label} />
              ))}
            </View>
          </View>
        ))}
      </View>
      {searchProgress !== null && (
        <View style={styles.search}>
          <Hint text={t('cleanup.searching')} />
          <ProgressBar label={t('cleanup.searching')} progress={searchProgress} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, direction }) => ({
  card: { gap: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.sheet },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  total: { flexGrow: 1 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arcs: { transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }, { rotate: '-90deg' }] },
  locations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  location: {
    flexGrow: 1,
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 6 },
  search: { gap: spacing.sm },
}));
