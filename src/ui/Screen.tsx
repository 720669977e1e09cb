import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useId, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  HasFooterContext,
  IsInTabsContext,
  useBottomClearance,
  useBottomInset,
  useBottomLayout,
} from './bottom-layout';
import { Entrance } from './Entrance';
import { FieldScrollContent, useFieldScroll } from './field-scroll';
import { layoutStyles } from './layout-styles';
import { spacing } from './tokens';
import { useRefreshControl } from './useRefreshControl';
import { createThemedStyles } from './useTheme';

/** On a shorter screen, such as above a keyboard in landscape, the footer would hide the fields. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 260;

interface ScrollBodyProps {
  children?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

interface ScreenProps extends ScrollBodyProps {
  header?: ReactNode;
  /** Stays above the keyboard, the tab bar and the home bar. */
  footer?: ReactNode;
  /** Set to false for a screen with its own list, which then pads by `useBottomClearance()`. */
  isScrollable?: boolean;
  /** Spans a tablet instead of keeping to a centred column. A tab always does. */
  isFullWidth?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth,
  contentStyle,
  ...bodyProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const widthStyle = use(IsInTabsContext) || isFullWidth ? null : layoutStyles.column;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isShort, setIsShort] = useState(false);
  const isFooterScrolled = isShort && isScrollable;
  const hasFooter = Boolean(footer) && !isFooterScrolled;
  usePublishedBarsHeight(hasFooter ? footerHeight : bottomInset);

  return (
    <View
      onLayout={(event) =>
        setIsShort(event.nativeEvent.layout.height < MIN_HEIGHT_FOR_FIXED_FOOTER)
      }
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View style={widthStyle}>{header}</View>
      <HasFooterContext value={hasFooter}>
        {isScrollable ? (
          <ScrollBody {...bodyProps} contentStyle={[widthStyle, contentStyle]}>
            {bodyProps.children}
            {isFooterScrolled && footer}
          </ScrollBody>
        ) : (
          <View style={[layoutStyles.fill, widthStyle, contentStyle]}>{bodyProps.children}</View>
        )}
      </HasFooterContext>
      {hasFooter && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footerBar, { paddingBottom: bottomInset }]}
        >
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

function ScrollBody({ children, onRefresh, isRefreshing = false, contentStyle }: ScrollBodyProps) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh, isRefreshing);
  const { scrollProps, contentProps } = useFieldScroll();
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      refreshControl={refreshControl}
    >
      <FieldScrollContent {...contentProps} style={styles.scrollContent}>
        <Entrance style={[styles.content, contentStyle]}>{children}</Entrance>
      </FieldScrollContent>
    </ScrollView>
  );
}

function usePublishedBarsHeight(height: number) {
  const screenId = useId();
  useFocusEffect(
    useCallback(() => {
      useBottomLayout.setState({ bars: { screenId, height } });
      // The next screen can gain focus before this one loses it.
      return () =>
        useBottomLayout.setState(({ bars }) => ({
          bars: bars?.screenId === screenId ? null : bars,
        }));
    }, [screenId, height]),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.list,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.line },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.list },
}));
