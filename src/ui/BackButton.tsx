import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} iconSize={24} label={t('common.back')} onPress={onPress} />;
}
