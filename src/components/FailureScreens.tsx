import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Logo } from '../ui/Logo';
import { WelcomeLayout } from '../ui/WelcomeLayout';

const LOGO_SIZE = 132;

interface StartupFailureScreenProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function StartupFailureScreen({ isRetrying, onRetry }: StartupFailureScreenProps) {
  const { t } = useTranslation();
  return (
    <WelcomeLayout
      art={<Logo size={LOGO_SIZE} />}
      title={t('failure.startupTitle')}
      message={t('failure.startupMessage')}
    >
      <Button size="large" label={t('common.tryAgain')} isPending={isRetrying} onPress={onRetry} />
    </WelcomeLayout>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <WelcomeLayout
      art={<Logo size={LOGO_SIZE} />}
      title={t('failure.crashTitle')}
      message={t('failure.crashMessage')}
    >
      <Button size="large" label={t('failure.backToHome')} onPress={resetErrorBoundary} />
    </WelcomeLayout>
  );
}
