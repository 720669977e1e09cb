import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { TileGradient } from '../../ui/Gradient';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { selectTint } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useGridTileStyle } from '../../ui/useGridTileStyle';
import { useTheme } from '../../ui/useTheme';

interface ShortcutTileProps {
  icon: LucideIcon;
  /** An index into the theme's `folderTints`. */
  tintIndex: number;
  label: string;
  hint: string;
  onPress: () => void;
}

export function ShortcutTile({ icon, tintIndex, label, hint, onPress }: ShortcutTileProps) {
  const { colors, folderTints } = useTheme();
  const { color } = selectTint(folderTints, tintIndex);
  const gridTileStyle = useGridTileStyle();
  return (
    <Card
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[gridTileStyle, styles.tile]}
    >
      <TileGradient color={color} />
      <IconTile icon={icon} tone={{ color: colors.onGradient, wash: color }} />
      <View style={styles.text}>
        <Text variant="row">{label}</Text>
        <Hint text={hint} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.md, padding: spacing.lg },
  text: { gap: 2 },
});
