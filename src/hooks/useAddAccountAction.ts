import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { ButtonAction } from '../ui/Button';

export function useAddAccountAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return { label: t('common.addAccount'), onPress: () => navigation.navigate('AddAccount') };
}
