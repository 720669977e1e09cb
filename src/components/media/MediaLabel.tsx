import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { applyAlpha } from '../../ui/color';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { createThemedStyles, useTheme } from '../../ui/useTheme';

interface MediaLabelProps {
  text?: string;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A dark pill that stays legible over any picture. */
export function MediaLabel({ text, icon, style }: MediaLabelProps) {
  const { colors } = useTheme();
  return (
    <View style={[useStyles().label, style]}>
      {icon && <Icon icon={icon} size={10} color={colors.onGradient} fill={colors.onGradient} />}
      {text ? (
        <Text variant="badge" color="onGradient" maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: applyAlpha(colors.media, 0.62),
    pointerEvents: 'none',
  },
}));
