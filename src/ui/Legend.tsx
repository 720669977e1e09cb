import { StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import type { ColorName } from './theme';
import { radii, spacing } from './tokens';

interface LegendItemProps {
  color: string;
  label: string;
  /** Outlines a dot whose `color` is too faint by itself. */
  outlineColor?: string;
  textColor?: ColorName;
}

export function LegendItem({
  color,
  label,
  outlineColor,
  textColor = 'secondary',
}: LegendItemProps) {
  return (
    <View style={styles.legendItem}>
      <View
        style={[
          styles.dot,
          { backgroundColor: color, borderColor: outlineColor, borderWidth: outlineColor ? 1 : 0 },
        ]}
      />
      <Text variant="badge" color={textColor} numberOfLines={2} style={layoutStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

/** The key of a chart, which wraps onto as many lines as it needs. */
export function Legend({ items }: { items: LegendItemProps[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ color, outlineColor, label }) => (
        <LegendItem key={label} color={color} outlineColor={outlineColor} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: 6 },
  legendItem: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
