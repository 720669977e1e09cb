import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tint, Tone } from './theme';
import { spacing } from './tokens';
import { useGridTileStyle } from './useGridTileStyle';

interface CountTileProps {
  icon: LucideIcon;
  tone?: Tone | Tint;
  value: string;
  label: string;
  onPress?: () => void;
  testID?: string;
}

export function CountTile({ icon, tone, value, label, ...cardProps }: CountTileProps) {
  const gridTileStyle = useGridTileStyle();
  return (
    <Card accessible {...cardProps} style={[gridTileStyle, styles.tile]}>
      <IconTile icon={icon} tone={tone} size={38} />
      <View>
        <Text variant="heading">{value}</Text>
        <Text variant="detail" color="secondary">
          {label}
        </Text>
      </View>
    </Card>
  );
}

/** Lays `CountTile`s out in two columns. */
export function CountTileGrid({ children }: PropsWithChildren) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { gap: spacing.md, padding: spacing.lg },
});
