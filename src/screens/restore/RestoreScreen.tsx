import CloudDownload from 'lucide-react-native/icons/cloud-download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { reopenPrompt } from '../../components/restore/dismissed-prompts';
import { PoolStatusNotice } from '../../components/restore/PoolStatusNotice';
import { useAccounts } from '../../hooks/useAccounts';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { useEngine } from '../../hooks/useEngine';
import { usePoolRefresh } from '../../hooks/usePoolRefresh';
import { isAccountUsable } from '../../services/accounts/account';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { GuideLink } from '../guide/GuideLink';
import { RestoreProgress } from './RestoreProgress';
import { RestoreSelection } from './RestoreSelection';

export function RestoreScreen() {
  const { t } = useTranslation();
  const { summary } = useStore(useEngine().restore.log.store);
  const hasFiles = useCatalogQuery((catalog) => catalog.getTotals().fileCount > 0, []);
  if (summary) return <RestoreProgress summary={summary} />;

  const header = (
    <Header title={t('routes.restore')} actions={<GuideLink topic="recovery" variant="icon" />} />
  );
  if (hasFiles) return <RestoreSelection header={header} />;
  return (
    <Screen header={header}>
      <NoFilesState />
    </Screen>
  );
}

/** The pool is not known to be empty until an account's index has been read. */
function NoFilesState() {
  const { t } = useTranslation();
  const addAccountAction = useAddAccountAction();
  const accounts = useAccounts();
  const status = useStore(useEngine().poolIndex.store, (state) => state.status);
  const [refreshPool] = usePoolRefresh();
  if (status === 'ready' || accounts.length === 0) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('restore.emptyTitle')}
        message={t('restore.emptyMessage')}
        action={addAccountAction}
      />
    );
  }
  if (status === 'passwordNeeded') {
    return (
      <EmptyState
        icon={KeyRound}
        title={t('poolPrompts.password.title')}
        message={t('poolPrompts.password.message')}
        action={{ label: t('poolPrompts.password.action'), onPress: () => reopenPrompt(status) }}
      />
    );
  }
  if (status !== 'connecting') return <PoolStatusNotice />;
  if (accounts.some(isAccountUsable)) return <SkeletonList />;
  return <ErrorState message={t('errors.poolNotReady')} onRetry={refreshPool} />;
}
