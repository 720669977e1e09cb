import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Account } from '../../services/accounts/account';
import { Notice } from '../../ui/Notice';

/** Explains an account's problem and offers its remedy. Renders nothing for a working account. */
export function AccountNotice({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [refreshPool, isRefreshing] = usePoolRefresh();
  const name = account.label;
  switch (account.status) {
    case 'needsReauth':
      return (
        <Notice
          icon={KeyRound}
          tone={account.isSignedIn ? 'danger' : 'warning'}
          message={
            account.isSignedIn
              ? t('accounts.notice.needsReauth', { name })
              : t('accounts.notice.notSignedIn', { name })
          }
          action={{
            label: t('accounts.reconnect'),
            onPress: () => navigation.navigate('AddAccount', { reconnectAccountId: account.id }),
          }}
        />
      );
    case 'unreachable':
      return (
        <Notice
          icon={CloudOff}
          tone="warning"
          message={t('accounts.notice.unreachable', { name })}
          action={{
            label: isRefreshing ? t('connect.progress.title') : t('common.tryAgain'),
            onPress: refreshPool,
          }}
        />
      );
    case 'full':
      return (
        <Notice
          tone="warning"
          message={t('accounts.notice.full', { name })}
          action={{
            label: t('accounts.notice.freeUp'),
            onPress: () => navigation.navigate('Cleanup'),
          }}
        />
      );
    default:
      return null;
  }
}
