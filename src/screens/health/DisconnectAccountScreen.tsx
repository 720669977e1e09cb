import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { DisconnectOptions } from './DisconnectOptions';
import { MigrationView } from './MigrationView';

export function DisconnectAccountScreen({ route, navigation }: ScreenProps<'DisconnectAccount'>) {
  const { t } = useTranslation();
  const engine = useEngine();
  const { accountId } = route.params;
  const account = useAccount(accountId);
  const { migration } = useStore(engine.migration.saved);

  if (account && migration?.accountId === accountId) {
    return <MigrationView account={account} totalBytes={migration.totalBytes} />;
  }
  if (account) return <DisconnectOptions account={account} />;

  function closeAccountScreens() {
    const isOverDetail = navigation.getState().routes.at(-2)?.name === 'AccountDetail';
    navigation.pop(isOverDetail ? 2 : 1);
  }
  const name = engine.accounts.getAccount(accountId)?.label ?? '';
  return (
    <Screen header={<Header title={t('disconnect.title')} onBack={closeAccountScreens} />}>
      <EmptyState
        icon={Unplug}
        tone="success"
        title={t('disconnect.doneTitle', { name })}
        message={t('disconnect.doneMessage')}
        action={{ label: t('common.done'), onPress: closeAccountScreens }}
      />
    </Screen>
  );
}
