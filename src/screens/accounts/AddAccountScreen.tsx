import { useTranslation } from 'react-i18next';
import { getProviderName } from '../../components/accounts/provider-names';
import { useAccount } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import type { ScreenProps } from '../../navigation/routes';
import { ErrorState } from '../../ui/ErrorState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { CodeFlow } from './connect/CodeFlow';
import { FormFlow } from './connect/FormFlow';
import { OAuthFlow } from './connect/OAuthFlow';
import { ProviderChooser } from './connect/ProviderChooser';

export function AddAccountScreen({ route: { params }, navigation }: ScreenProps<'AddAccount'>) {
  const { t } = useTranslation();
  const { ports } = useEngine();
  const reconnectAccount = useAccount(params?.reconnectAccountId);
  const type = reconnectAccount?.type ?? params?.providerType;
  if (!type) {
    return (
      <ProviderChooser
        onChoose={(providerType) => navigation.push('AddAccount', { providerType })}
      />
    );
  }

  const target = { type, reconnectAccount };
  const signIn = ports.providers.find((descriptor) => descriptor.type === type)?.signIn;
  switch (signIn?.kind) {
    case 'oauth':
      return <OAuthFlow target={target} signIn={signIn} />;
    case 'code':
      return <CodeFlow target={target} signIn={signIn} />;
    case 'form':
      return <FormFlow target={target} />;
    default:
      return (
        <Screen header={<Header title={getProviderName(type)} />}>
          <ErrorState title={t('connect.failedTitle')} message={t('errors.providerNotInBuild')} />
        </Screen>
      );
  }
}
