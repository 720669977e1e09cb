import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from './Entrance';
import { FieldScrollContent, useFieldScroll } from './field-scroll';
import { IconTile } from './IconTile';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import type { Tone } from './theme';
import { radii, spacing } from './tokens';
import { useModal } from './useModal';
import { createThemedStyles } from './useTheme';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

interface DialogProps extends DialogContent {
  onDismiss: () => void;
  children: ReactNode;
}

/** The frame of a dialog. Present it with `showDialog`. */
export function Dialog({ title, message, icon, tone, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;
  const { scrollProps, contentProps } = useFieldScroll();
  useModal('dialog', onDismiss);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={layoutStyles.fill}
    >
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.scrollContent}
      >
        <FieldScrollContent {...contentProps} style={[styles.content, { paddingVertical }]}>
          <Entrance style={styles.card}>
            {icon && <IconTile icon={icon} tone={tone} size={48} iconSize={24} />}
            <View style={styles.text}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="secondary">{message}</Text> : null}
            </View>
            {children}
          </Entrance>
        </FieldScrollContent>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.list,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.sheet,
  },
  text: { gap: spacing.sm },
}));
