import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { Hint } from '../../ui/Hint';
import { Ring } from '../../ui/Ring';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/useIsNarrow';

/** The ring has a fixed size, so the text inside it can grow only this much. */
const RING_TEXT_SCALE = 1.2;

interface RingCardProps {
  label: string;
  figure: string;
  detail?: string;
  /** From 0 to 1. */
  progress: number;
  ringLabel?: string;
  ringColor?: string;
  children?: ReactNode;
}

/** A figure beside a ring, above any further content. */
export function RingCard({ label, figure, detail, progress, children, ...ring }: RingCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible style={styles.text}>
          <Text variant="detail" color="secondary">
            {label}
          </Text>
          <Text variant={isNarrow ? 'page' : 'figure'}>{figure}</Text>
          <Hint text={detail} />
        </View>
        <Ring progress={progress} label={label} size={isNarrow ? 104 : 120} color={ring.ringColor}>
          <Text variant={isNarrow ? 'title' : 'heading'} maxFontSizeMultiplier={RING_TEXT_SCALE}>
            {formatPercent(progress)}
          </Text>
          {ring.ringLabel ? (
            <Text
              variant="badge"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={RING_TEXT_SCALE}
            >
              {ring.ringLabel}
            </Text>
          ) : null}
        </Ring>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, borderRadius: radii.sheet },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
