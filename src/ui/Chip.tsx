import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import type { OptionGroupProps } from './OptionRow';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={15} color={colors[color]} />}
        <Text variant="badge" color={color} isCentered style={layoutStyles.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling single choice. It includes the list gutter. */
export function ChipStrip<T>({
  label,
  options,
  value,
  onChange,
  style,
}: OptionGroupProps<T> & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { alignItems: 'center', gap: spacing.sm, minHeight: 48, paddingHorizontal: spacing.list },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
