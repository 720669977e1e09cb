import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { AccountSummary } from '../../components/health/AccountSummary';
import { useAsyncQuery } from '../../hooks/useAsyncQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Account } from '../../services/accounts/account';
import type { Engine } from '../../services/engine';
import { Button } from '../../ui/Button';
import { SectionTitle } from '../../ui/SectionTitle';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { spacing } from '../../ui/tokens';

const queryAwaitedAccounts = ({ restore }: Engine) => restore.listAwaitedAccounts();

function formatWaitingCount(count: number): string {
  return count > 0 ? t('restore.accounts.waiting', { count }) : t('restore.accounts.noneWaiting');
}

/** The pool's accounts that this device is not signed in to, each with a sign-in button. */
export function AwaitedAccountGroup() {
  const navigation = useAppNavigation();
  const awaitedAccounts = useAsyncQuery(queryAwaitedAccounts);
  if (!awaitedAccounts?.length) return null;

  function openSignIn({ id, status, type }: Account) {
    const params = status === 'removed' ? { providerType: type } : { reconnectAccountId: id };
    navigation.push('AddAccount', params);
  }
  return (
    <SettingsGroup title={t('restore.accounts.title')} hint={t('restore.accounts.hint')}>
      {awaitedAccounts.map(({ account, fileCount }) => (
        <AccountSummary
          key={account.id}
          account={account}
          hint={formatWaitingCount(fileCount)}
          style={styles.row}
        >
          <Button
            variant="secondary"
            size="small"
            label={t('restore.accounts.signIn')}
            accessibilityLabel={t('restore.accounts.signInTo', { name: account.label })}
            onPress={() => openSignIn(account)}
          />
        </AccountSummary>
      ))}
    </SettingsGroup>
  );
}

/** The same accounts without controls, for a dialog. */
export function AwaitedAccountList() {
  const awaitedAccounts = useAsyncQuery(queryAwaitedAccounts);
  if (!awaitedAccounts?.length) return null;
  return (
    <View style={styles.list}>
      <SectionTitle title={t('restore.accounts.title')} />
      {awaitedAccounts.map(({ account, fileCount }) => (
        <AccountSummary key={account.id} account={account} hint={formatWaitingCount(fileCount)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 70, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  list: { gap: spacing.md },
});
