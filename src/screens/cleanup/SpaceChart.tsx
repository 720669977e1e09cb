import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBytes } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Legend } from '../../ui/Legend';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { createThemedStyles } from '../../ui/useTheme';
import { sumSizes } from '../../utils/bytes';
import { SegmentRing, type SpaceSegment } from './SegmentRing';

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
            <Legend
              items={locationSegments.map(({ label, tone }) => ({ label, color: tone.color }))}
            />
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

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, borderRadius: radii.sheet },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  total: { flexGrow: 1 },
  locations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  location: {
    flexGrow: 1,
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.inset,
  },
  search: { gap: spacing.sm },
}));
