import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { NoAccountsState } from '../../components/accounts/NoAccountsState';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { GuideLink } from '../guide/GuideLink';
import { AccountList } from './AccountList';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const accountIds = useStore(
    useEngine().accounts.store,
    useShallow(({ accounts }) => accounts.map((account) => account.id)),
  );
  if (accountIds.length === 0) {
    return (
      <Screen header={<Header title={t('routes.accounts')} />}>
        <NoAccountsState />
      </Screen>
    );
  }
  const header = (
    <Header
      title={t('routes.accounts')}
      subtitle={t('common.accountCount', { count: accountIds.length })}
      actions={
        <>
          <GuideLink topic="pooling" variant="icon" />
          <IconButton
            variant="filled"
            icon={Plus}
            label={t('common.addAccount')}
            onPress={() => navigation.navigate('AddAccount')}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header} isScrollable={false}>
      <AccountList accountIds={accountIds} />
    </Screen>
  );
}
