// SCAFFOLD
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../ui/Sheet';

export function ShareLinkSheet({ onClose }: { fileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('routes.sharedLinks')} onClose={onClose}>
      {null}
    </Sheet>
  );
}
