import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Hint } from './Hint';
import { DisclosureIcon, Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { useSheet } from './Sheet';
import { Text } from './Text';
import { layoutStyles } from './layout-styles';
import type { Tint, Tone } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

interface SheetRowProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  disabled?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

export function SheetAction({
  icon,
  label,
  hint,
  disabled,
  onPress,
  isDestructive,
}: SheetRowProps & { isDestructive?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const sheet = useSheet();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      disabled={disabled}
      onPress={() => sheet.close(onPress)}
      style={[styles.row, isDestructive && styles.destructiveRow]}
    >
      <Icon icon={icon} color={colors[color]} />
      <View style={layoutStyles.rowText}>
        <Text weight={600} color={color}>
          {label}
        </Text>
        <Hint text={hint} />
      </View>
    </Touchable>
  );
}

export function SheetCreateAction({
  icon,
  label,
  hint,
  disabled,
  onPress,
  tone,
}: SheetRowProps & { tone?: Tone | Tint }) {
  const styles = useStyles();
  const sheet = useSheet();
  return (
    <Touchable
      disabled={disabled}
      onPress={() => sheet.close(onPress)}
      style={[styles.row, styles.createRow]}
    >
      <IconTile icon={icon} tone={tone} size={48} iconSize={24} />
      <RowText title={label} hint={hint} />
      <DisclosureIcon />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  destructiveRow: { backgroundColor: tones.danger.wash },
  createRow: { minHeight: 80 },
}));
