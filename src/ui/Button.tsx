import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import type { Theme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';
import { useTheme } from './useTheme';

export type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'dangerSecondary';

/** A labelled action that a component renders as a button. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isPending?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant) {
  return {
    primary: { backgroundColor: colors.accent, color: colors.onAccent },
    secondary: { backgroundColor: tones.accent.wash, color: colors.accent },
    outline: { backgroundColor: colors.card, color: colors.text },
    ghost: { backgroundColor: 'transparent', color: colors.accent },
    danger: { backgroundColor: colors.danger, color: colors.onAccent },
    dangerSecondary: { backgroundColor: tones.danger.wash, color: colors.danger },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isPending = false,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const { backgroundColor, color } = getButtonColors(theme, variant);
  const borderColor = variant === 'outline' ? theme.colors.border : backgroundColor;
  // A large label needs the icon's width.
  const hasLargeText = useHasLargeText();
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[size], { backgroundColor, borderColor }, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isPending && !hasLargeText && (
        <Icon icon={icon} size={isSmall ? 16 : 20} color={color} />
      )}
      <Text
        variant={isSmall ? 'small' : 'row'}
        weight={600}
        isCentered
        style={[layoutStyles.shrink, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: 48, paddingHorizontal: spacing.lg },
  large: { minHeight: 56, paddingHorizontal: spacing.list, borderRadius: radii.card },
});
