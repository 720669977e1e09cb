import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountNotice } from '../../components/accounts/AccountNotice';
import { CorruptStateNotice } from '../../components/CorruptStateNotice';
import { MigrationNotice } from '../../components/health/MigrationNotice';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { formatList } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';

export function PoolNotices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failingAccounts = useAccounts().filter((account) => account.status !== 'ok');
  const underReplicatedCount = useStore(
    useEngine().redundancy.store,
    ({ summary }) => summary?.underReplicatedCount ?? 0,
  );
  const [firstAccount] = failingAccounts;
  return (
    <>
      <PoolStatusNotice />
      <CorruptStateNotice />
      <MigrationNotice />
      {failingAccounts.length > 1 ? (
        <Notice
          tone="warning"
          title={t('home.attentionTitle', { count: failingAccounts.length })}
          message={formatList(failingAccounts.map((account) => account.label))}
          action={{ label: t('home.review'), onPress: () => navigation.navigate('Accounts') }}
        />
      ) : (
        firstAccount && <AccountNotice account={firstAccount} />
      )}
      {underReplicatedCount > 0 && (
        <Notice
          tone="warning"
          message={t('home.underReplicated', { count: underReplicatedCount })}
          action={{ label: t('home.review'), onPress: () => navigation.navigate('Health') }}
        />
      )}
    </>
  );
}
