import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { GUIDE_TOPICS, type GuideTopic } from './topics';

interface GuideLinkProps {
  topic: GuideTopic;
  /** `icon` fits a header's actions. */
  variant?: 'link' | 'icon';
}

export function GuideLink({ topic, variant = 'link' }: GuideLinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const buttonProps = {
    icon: CircleQuestionMark,
    label: t(GUIDE_TOPICS[topic].titleKey),
    onPress: () => navigation.navigate('GuideTopic', { topic }),
  };
  if (variant === 'icon') return <IconButton {...buttonProps} variant="card" />;
  return <Button {...buttonProps} variant="ghost" size="small" />;
}
