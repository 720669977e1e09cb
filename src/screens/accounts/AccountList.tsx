import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { UploadRuleRow } from '../../components/accounts/UploadRuleRow';
import { useEngine } from '../../hooks/useEngine';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { useBottomClearance } from '../../ui/bottom-layout';
import { Hint } from '../../ui/Hint';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { spacing } from '../../ui/tokens';
import { useRefreshControl } from '../../ui/useRefreshControl';
import { AccountCard } from './AccountCard';

function renderAccount({ item }: { item: string }) {
  return <AccountCard accountId={item} />;
}

export function AccountList({ accountIds }: { accountIds: string[] }) {
  const { t } = useTranslation();
  const { accounts } = useEngine();
  const [refreshPool, isRefreshing] = usePoolRefresh();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(refreshPool, isRefreshing);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={refreshControl}
    >
      <Sortable.Grid
        customHandle
        data={accountIds}
        renderItem={renderAccount}
        rowGap={spacing.md}
        scrollableRef={scrollRef}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ data }) => accounts.reorderAccounts(data)}
      />
      {accountIds.length > 1 && (
        <>
          <Hint text={t('accounts.reorderHint')} style={styles.hint} />
          <SettingsGroup>
            <UploadRuleRow />
          </SettingsGroup>
        </>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.list },
  hint: { paddingHorizontal: spacing.xs },
});
