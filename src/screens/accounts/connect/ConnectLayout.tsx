import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProviderName } from '../../../components/accounts/provider-names';
import { translateError } from '../../../i18n/errors';
import { Header } from '../../../ui/Header';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ConnectProgress } from './ConnectProgress';
import type { AccountConnector } from './useConnectAccount';

interface ConnectLayoutProps {
  connector: AccountConnector;
  footer: ReactNode;
  children: ReactNode;
}

/** Shows the sign-in controls below the last failure, or the progress of the connection test. */
export function ConnectLayout({ connector, footer, children }: ConnectLayoutProps) {
  const { t } = useTranslation();
  const { target, phase, error } = connector;
  const subtitle =
    target.reconnectAccount &&
    t('connect.reconnectSubtitle', { name: target.reconnectAccount.label });
  const header = <Header title={getProviderName(target.type)} subtitle={subtitle} />;
  if (phase !== 'signIn') {
    return (
      <Screen key="progress" header={header}>
        <ConnectProgress type={target.type} phase={phase} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      {error !== null && (
        <Notice tone="danger" title={t('connect.failedTitle')} message={translateError(error)} />
      )}
      {children}
    </Screen>
  );
}
