import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../../hooks/useSelection';
import { IconButton } from '../../ui/IconButton';

export function SelectButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="card"
      icon={SquareCheck}
      label={t('common.select')}
      onPress={selection.startSelection}
    />
  );
}
