import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** The themed `refreshControl` of a scroll view. Without `onRefresh` there is none. */
export function useRefreshControl(onRefresh: (() => void) | undefined, isRefreshing: boolean) {
  const { colors } = useTheme();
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
