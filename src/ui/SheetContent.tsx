import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScrollContent, useFieldScroll } from './field-scroll';
import { IconButton } from './IconButton';
import { layoutStyles } from './layout-styles';
import { Text } from './Text';
import { spacing } from './tokens';
import { createThemedStyles } from './useTheme';

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a thumbnail. */
  leading?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for children that bring their own list. */
  hasOwnList?: boolean;
  children?: ReactNode;
}

/** The header, body and footer of a `Sheet`. */
export function SheetContent({
  title,
  subtitle,
  leading,
  footer,
  hasOwnList,
  onDismiss,
  children,
}: SheetContentProps & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scrollProps, contentProps } = useFieldScroll();
  const bottomPadding = useSafeAreaInsets().bottom + spacing.gutter;
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? footerHeight : bottomPadding;

  const header = (
    <View style={styles.header}>
      {leading}
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="bar" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={X}
        iconSize={20}
        tone="neutral"
        label={t('common.close')}
        onPress={onDismiss}
      />
    </View>
  );

  return (
    <>
      {hasOwnList ? (
        <View style={[layoutStyles.fill, { paddingBottom }]}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
          <FieldScrollContent {...contentProps}>
            {header}
            <View style={[styles.body, { paddingBottom }]}>{children}</View>
          </FieldScrollContent>
        </BottomSheetScrollView>
      )}
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.md,
    paddingBottom: spacing.md,
  },
  body: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
  },
}));
