import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  HasFooterContext,
  useBottomClearance,
  useBottomInset,
  useBottomLayout,
} from './bottom-layout';
import { Entrance } from './Entrance';
import { layoutStyles } from './layout-styles';
import { spacing } from './tokens';
import { useRefreshControl } from './useRefreshControl';
import { createThemedStyles } from './useTheme';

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
}

export function Screen({ header, footer, isScrollable = true, ...bodyProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  usePublishedBarsHeight(hasFooter ? footerHeight : bottomInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) },
      ]}
    >
      <View style={layoutStyles.column}>{header}</View>
      <HasFooterContext value={hasFooter}>
        {isScrollable ? (
          <ScrollBody {...bodyProps} />
        ) : (
          <View style={[layoutStyles.fill, layoutStyles.column, bodyProps.contentStyle]}>
            {bodyProps.children}
          </View>
        )}
      </HasFooterContext>
      {hasFooter && (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ paddingBottom: bottomInset }}
        >
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function ScrollBody({ children, onRefresh, isRefreshing = false, contentStyle }: ScrollBodyProps) {
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh, isRefreshing);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      refreshControl={refreshControl}
    >
      <Entrance style={[layoutStyles.column, styles.content, contentStyle]}>{children}</Entrance>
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
  footer: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.list },
}));
