import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { resolveTint, type Tint, type Tone } from './theme';
import { radii, spacing } from './tokens';
import { useTheme } from './useTheme';

interface BadgeProps {
  label: string;
  tone?: Tone | Tint;
  icon?: LucideIcon;
  /** Read instead of an abbreviated `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, accessibilityLabel, style }: BadgeProps) {
  const { color, wash } = resolveTint(useTheme(), tone);
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.badge, { backgroundColor: wash }, style]}
    >
      {icon && <Icon icon={icon} size={12} strokeWidth={2.5} color={color} />}
      <Text
        variant="badge"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[layoutStyles.shrink, { color }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 2,
    paddingHorizontal: 7,
    borderRadius: radii.badge,
  },
});
