import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import type { Tone } from './theme';
import { radii, sizes, spacing } from './tokens';
import { TONE_ICONS } from './tone-icons';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const FIRST_LINE_HEIGHT = 20;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps) {
  const { color, wash } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: wash }, style]}
    >
      <View style={[styles.icon, { height: FIRST_LINE_HEIGHT * Math.min(fontScale, 2) }]}>
        <Icon icon={icon} color={color} />
      </View>
      <View style={layoutStyles.rowText}>
        {title ? (
          <Text variant="small" weight={700} style={{ color }}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="small" weight={700} style={[layoutStyles.shrink, { color }]}>
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size={16} strokeWidth={2.5} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.row,
  },
  icon: { justifyContent: 'center' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginTop: -6,
    marginBottom: -spacing.md,
  },
});
