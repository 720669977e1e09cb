import { useTheme } from './useTheme';
import { useViews } from './useViews';

/** The themed `refreshControl` of a scroll view. Without `onRefresh` there is none. */
export function useRefreshControl(onRefresh: (() => void) | undefined, isRefreshing: boolean) {
  const { colors } = useTheme();
  const { RefreshControl } = useViews();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
