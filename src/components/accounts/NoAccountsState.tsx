import Cloud from 'lucide-react-native/icons/cloud';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../../ui/EmptyState';

export function NoAccountsState({ hasIcon = true }: { hasIcon?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={hasIcon ? Cloud : undefined}
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{
        icon: Plus,
        label: t('common.addAccount'),
        onPress: () => navigation.navigate('AddAccount'),
      }}
    />
  );
}
