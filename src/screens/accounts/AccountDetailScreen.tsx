import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { AccountNotice } from '../../components/accounts/AccountNotice';
import { getAccountSubtitle } from '../../components/accounts/provider-names';
import { AccountExposureCard } from '../../components/health/AccountExposureCard';
import { useAccount } from '../../hooks/useAccounts';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { isolateText } from '../../i18n/bidi';
import { formatRelativeTime } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow } from '../../ui/SettingsRow';
import { AccountSettingsGroup } from './AccountSettingsGroup';
import { AccountSpaceCard } from './AccountSpaceCard';

export function AccountDetailScreen({ route, navigation }: ScreenProps<'AccountDetail'>) {
  const { t } = useTranslation();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const [refreshPool, isRefreshing] = usePoolRefresh();
  if (!account) {
    return (
      <Screen header={<Header title={t('routes.accounts')} />}>
        <EmptyState
          icon={Unplug}
          title={t('accounts.detail.goneTitle')}
          message={t('accounts.detail.goneMessage')}
          action={{
            label: t('common.addAccount'),
            onPress: () => navigation.replace('AddAccount'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header title={isolateText(account.label)} subtitle={getAccountSubtitle(account)} />}
      onRefresh={refreshPool}
      isRefreshing={isRefreshing}
    >
      <AccountNotice account={account} />
      <AccountSpaceCard account={account} />
      <AccountSettingsGroup account={account} />
      <AccountExposureCard accountId={accountId} />
      <SettingsGroup title={t('accounts.detail.connection')}>
        <SettingsRow
          icon={UserRound}
          label={t('accounts.detail.signedInAs')}
          hint={isolateText(account.displayName)}
        />
        <SettingsRow
          icon={Clock}
          label={t('accounts.detail.lastSync')}
          value={
            account.lastSyncAt === null
              ? t('accounts.detail.neverSynced')
              : formatRelativeTime(account.lastSyncAt)
          }
        />
        <SettingsRow
          icon={RefreshCw}
          label={t('accounts.reconnect')}
          onPress={() => navigation.navigate('AddAccount', { reconnectAccountId: accountId })}
        />
        <SettingsRow
          icon={Unplug}
          tone="danger"
          label={t('accounts.detail.disconnect')}
          hint={t('accounts.detail.disconnectHint')}
          onPress={() => navigation.navigate('DisconnectAccount', { accountId })}
        />
      </SettingsGroup>
    </Screen>
  );
}
