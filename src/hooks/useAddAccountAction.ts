import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function useAddAccountAction() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: Plus,
    label: t('common.addAccount'),
    onPress: () => navigation.navigate('AddAccount'),
  };
}
