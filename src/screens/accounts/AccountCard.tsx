import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { formatAccountUsage, formatFreeSpace } from '../../components/accounts/account-usage';
import { AccountStatusBadge } from '../../components/accounts/AccountStatusBadge';
import { AccountUsageBar } from '../../components/accounts/AccountUsageBar';
import { getAccountSubtitle } from '../../components/accounts/provider-names';
import { AccountIcon } from '../../components/accounts/ProviderIcon';
import { useAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout-styles';
import { NameText } from '../../ui/NameText';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useTheme } from '../../ui/useTheme';

export function AccountCard({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const engine = useEngine();
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const index = accounts.findIndex(({ id }) => id === accountId);
  const account = accounts[index];
  if (!account) return null;

  const moveActions = [
    { name: 'moveUp', label: t('accounts.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('accounts.moveDown'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < accounts.length);

  const runMoveAction = (actionName: string) => {
    const targetIndex = moveActions.find(({ name }) => name === actionName)?.targetIndex;
    if (targetIndex === undefined) return;
    const orderedIds = accounts.map(({ id }) => id).filter((id) => id !== accountId);
    orderedIds.splice(targetIndex, 0, accountId);
    engine.accounts.reorderAccounts(orderedIds);
    AccessibilityInfo.announceForAccessibility(
      t('accounts.moved', {
        name: account.label,
        position: targetIndex + 1,
        total: accounts.length,
      }),
    );
  };

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityActions={moveActions}
        onAccessibilityAction={(event) => runMoveAction(event.nativeEvent.actionName)}
        onPress={() => navigation.navigate('AccountDetail', { accountId })}
        style={[styles.button, accounts.length > 1 && styles.buttonBesideHandle]}
      >
        <View style={styles.heading}>
          <AccountIcon account={account} />
          <View style={layoutStyles.rowText}>
            <NameText name={account.label} variant="row" style={styles.label} />
            <View style={styles.details}>
              <Text
                variant="detail"
                color="secondary"
                numberOfLines={1}
                style={layoutStyles.shrink}
              >
                {getAccountSubtitle(account)}
              </Text>
              <AccountStatusBadge account={account} />
            </View>
          </View>
        </View>
        <AccountUsageBar account={account} />
        <View style={[styles.details, styles.figures]}>
          <Text variant="detail" color="secondary">
            {formatAccountUsage(account)}
          </Text>
          <Text variant="detail" color="secondary">
            {formatFreeSpace(account)}
          </Text>
        </View>
      </Touchable>
      {accounts.length > 1 && (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} color={colors.outline} />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  button: {
    flex: 1,
    gap: spacing.sm,
    paddingVertical: 14,
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
  },
  buttonBesideHandle: { paddingEnd: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  label: { alignSelf: 'flex-start' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  figures: { justifyContent: 'space-between' },
  handle: { width: 48, height: 72, alignItems: 'center', justifyContent: 'center' },
});
