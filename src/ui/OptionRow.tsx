import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { CheckIndicator } from './Checkbox';
import { Hint } from './Hint';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

interface Option<T> {
  value: T;
  label: string;
  hint?: string;
  icon?: LucideIcon;
}

export interface OptionGroupProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, hint, icon, isSelected, onPress }: OptionRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {icon && <Icon icon={icon} color={isSelected ? colors.accent : colors.secondary} />}
      <View style={layoutStyles.fill}>
        <Text
          variant="label"
          weight={isSelected ? 700 : 500}
          color={isSelected ? 'accent' : 'text'}
        >
          {label}
        </Text>
        <Hint text={hint} />
      </View>
      <View style={styles.indicator}>{isSelected && <CheckIndicator isChecked isRound />}</View>
    </Touchable>
  );
}

export function OptionList<T>({ label, options, value, onChange }: OptionGroupProps<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.label}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: tones.accent.wash },
  indicator: { width: 22 },
}));
