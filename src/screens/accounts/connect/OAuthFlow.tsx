import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { getProviderName } from '../../../components/accounts/provider-names';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { SignInMethod } from '../../../ports/providers';
import { isStorageError } from '../../../ports/storage';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { SettingsGroup } from '../../../ui/SettingsGroup';
import { SettingsRow } from '../../../ui/SettingsRow';
import { ConnectIntro } from './ConnectIntro';
import { ConnectLayout } from './ConnectLayout';
import { useConnectAccount, type ConnectTarget } from './useConnectAccount';

interface OAuthFlowProps {
  target: ConnectTarget;
  signIn: Extract<SignInMethod, { kind: 'oauth' }>;
}

export function OAuthFlow({ target, signIn }: OAuthFlowProps) {
  const { t } = useTranslation();
  const connector = useConnectAccount(target);
  const provider = getProviderName(target.type);
  const canWidenScope = signIn.hasWiderScope && isStorageError(connector.error, 'refused');

  const [authorizeAccount, isAuthorizing] = useAsyncAction(
    async (options?: { useWiderScope: boolean }) => {
      const result = await signIn.authorize(options).catch(connector.showFailure);
      if (result) await connector.connectAccount(result);
    },
  );

  const signInButton = (
    <Button
      label={t('connect.oauth.signIn')}
      isPending={isAuthorizing}
      onPress={authorizeAccount}
    />
  );
  return (
    <ConnectLayout connector={connector} footer={signInButton}>
      <ConnectIntro
        type={target.type}
        title={t('connect.oauth.title', { provider })}
        message={
          target.reconnectAccount
            ? t('connect.oauth.reconnectMessage', { name: target.reconnectAccount.displayName })
            : t('connect.oauth.message')
        }
      />
      {canWidenScope ? (
        <Notice
          tone="warning"
          title={t('connect.oauth.widerTitle')}
          message={t('connect.oauth.widerMessage', { provider })}
          action={{
            label: t('connect.oauth.widerConfirm'),
            onPress: () => authorizeAccount({ useWiderScope: true }),
          }}
        />
      ) : (
        <SettingsGroup>
          <SettingsRow
            icon={KeyRound}
            label={t('connect.oauth.password')}
            hint={t('connect.oauth.passwordHint')}
          />
          <SettingsRow
            icon={FolderLock}
            label={t('connect.oauth.scope')}
            hint={t('connect.oauth.scopeHint')}
          />
          <SettingsRow
            icon={Smartphone}
            label={t('connect.oauth.direct')}
            hint={t('connect.oauth.directHint')}
          />
        </SettingsGroup>
      )}
    </ConnectLayout>
  );
}
