import { use, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ButtonAction } from './Button';
import { applyAlpha } from './color';
import { IconTile } from './IconTile';
import { InertContext } from './InertView';
import { Text } from './Text';
import type { Tone } from './theme';
import { motion, radii, sizes, spacing } from './tokens';
import { TONE_ICONS } from './tone-icons';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from './useTheme';

const SHORT_DURATION_MS = 3200;
const LONG_DURATION_MS = 6000;

interface ToastOptions {
  tone?: Tone;
  action?: ButtonAction;
}

/** Replaces the current toast. A warning, an error or a toast with an action stays longer. */
export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  const needsAttention = action !== undefined || tone === 'danger' || tone === 'warning';
  Toast.show({
    type: 'pill',
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, tone, action },
  });
}

const TOAST_CONFIG: ToastConfig = {
  pill: ({ props, isVisible }) => <ToastPill {...props} isVisible={isVisible} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast type="pill" config={TOAST_CONFIG} topOffset={top + spacing.md} />;
}

interface ToastPillProps extends ToastOptions {
  message: string;
  tone: Tone;
  isVisible: boolean;
}

function ToastPill({ message, tone, action, isVisible }: ToastPillProps) {
  const { colors, graphicColors } = useTheme();
  const styles = useStyles();

  const shouldAnnounce = !use(InertContext) && isVisible;
  useEffect(() => {
    if (shouldAnnounce) AccessibilityInfo.announceForAccessibility(message);
  }, [shouldAnnounce, message]);

  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  const [wasVisible, setWasVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWasVisible(isVisible), motion.durationMs);
    return () => clearTimeout(timer);
  }, [isVisible]);
  if (!isVisible && !wasVisible) return null;

  return (
    <View role="status" style={styles.pill}>
      <IconTile
        icon={TONE_ICONS[tone]}
        tone={{ color: colors.onAccent, wash: graphicColors[tone] }}
        size={32}
        radius={radii.pill}
        iconSize={18}
      />
      <Text variant="small" weight={500} color="onGradient" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          disabled={!isVisible}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="small" weight={700} color="onGradient" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 480,
    minHeight: 52,
    marginHorizontal: spacing.lg,
    paddingStart: 10,
    paddingEnd: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.toast,
    boxShadow: shadows.sheet,
  },
  message: { flexShrink: 1, paddingVertical: 10, paddingStart: 10, paddingEnd: 14 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: 140,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: applyAlpha(colors.onGradient, 0.14),
  },
}));
