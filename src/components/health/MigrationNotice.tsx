import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Notice } from '../../ui/Notice';

/** Links to the running migration, if there is one. With `accountId`, only to that account's. */
export function MigrationNotice({ accountId }: { accountId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { migration } = useStore(useEngine().migration.saved);
  const account = useAccount(migration?.accountId);
  if (!account || (accountId !== undefined && accountId !== account.id)) return null;
  return (
    <Notice
      icon={ArrowRightLeft}
      message={t('disconnect.inProgress', { name: account.label })}
      action={{
        label: t('disconnect.showProgress'),
        onPress: () => navigation.navigate('DisconnectAccount', { accountId: account.id }),
      }}
    />
  );
}
