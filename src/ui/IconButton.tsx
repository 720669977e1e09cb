import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import type { Tone } from './theme';
import { radii, sizes } from './tokens';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'card' | 'wash' | 'filled';
  tone?: Tone;
  /** Overrides the icon's colour, for use on media or the gradient. */
  color?: string;
  iconSize?: number;
  iconFill?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  color,
  iconSize = variant === 'card' ? 20 : 22,
  iconFill,
  disabled,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const tint = tones[tone ?? 'accent'];
  const plainColor = tone ? tint.color : colors.text;
  const { backgroundColor, iconColor } = {
    plain: { backgroundColor: 'transparent', iconColor: plainColor },
    card: { backgroundColor: colors.card, iconColor: plainColor },
    wash: { backgroundColor: tint.wash, iconColor: tint.color },
    filled: { backgroundColor: tint.color, iconColor: colors.onAccent },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'card' && styles.raised, { backgroundColor }]}
    >
      <Icon icon={icon} size={iconSize} color={color ?? iconColor} fill={iconFill} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { boxShadow: shadows.card },
}));
