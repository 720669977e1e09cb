// SCAFFOLD
import { useTranslation } from 'react-i18next';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

export function AccountDetailScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('routes.accounts')} />} />;
}
