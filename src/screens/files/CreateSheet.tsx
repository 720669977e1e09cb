// SCAFFOLD
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../ui/Sheet';

export function CreateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return <Sheet title={t('routes.create')} onClose={onClose} />;
}
