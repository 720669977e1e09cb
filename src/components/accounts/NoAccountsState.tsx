import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { useAddAccountAction } from '../../hooks/useAddAccountAction';
import { EmptyState } from '../../ui/EmptyState';

export function NoAccountsState({ hasIcon = true }: { hasIcon?: boolean }) {
  const { t } = useTranslation();
  const addAccountAction = useAddAccountAction();
  return (
    <EmptyState
      icon={hasIcon ? Cloud : undefined}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={addAccountAction}
    />
  );
}
