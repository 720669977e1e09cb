import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EncryptionSetupSheet } from '../../components/security/EncryptionSetupSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow, SwitchRow } from '../../ui/SettingsRow';
import { showSheet } from '../../ui/sheets';
import { promptPasswordNeeded } from '../restore/pool-dialogs';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { EncryptionFacts } from './EncryptionFacts';
import { EncryptionHero } from './EncryptionHero';
import { ExistingFiles } from './ExistingFiles';
import { promptToDisableEncryption, promptToEnableEncryption } from './password-prompts';

export function EncryptionScreen() {
  const { t } = useTranslation();
  const engine = useEngine();
  const keyringState = useStore(engine.keyring.store);
  const { status, isEnabled } = keyringState;
  const [unlockKeys, isUnlocking] = useAsyncAction(() => promptPasswordNeeded(engine));
  const [retryKeys, isRetrying] = useAsyncAction(() => engine.poolIndex.sync());
  const [setEnabled] = useAsyncAction((value: boolean) =>
    value ? promptToEnableEncryption(engine) : promptToDisableEncryption(engine),
  );

  const footersByStatus = {
    none: (
      <Button
        label={t('encryption.setUp')}
        onPress={() => showSheet((onClose) => <EncryptionSetupSheet onClose={onClose} />)}
      />
    ),
    locked: (
      <Button label={t('encryption.enterPassword')} isPending={isUnlocking} onPress={unlockKeys} />
    ),
    unavailable: <Button label={t('common.tryAgain')} isPending={isRetrying} onPress={retryKeys} />,
    unlocked: undefined,
  };

  return (
    <Screen header={<Header title={t('routes.encryption')} />} footer={footersByStatus[status]}>
      <EncryptionHero keyringState={keyringState} />
      {status === 'unlocked' && isEnabled && <ExistingFiles />}
      {status === 'unlocked' && (
        <SettingsGroup title={t('routes.settings')}>
          <SwitchRow
            icon={Lock}
            label={t('encryption.encryptNewFiles')}
            value={isEnabled}
            onChange={setEnabled}
          />
          <SettingsRow
            icon={KeyRound}
            label={t('encryption.changePassword')}
            onPress={() => showSheet((onClose) => <ChangePasswordSheet onClose={onClose} />)}
          />
        </SettingsGroup>
      )}
      <EncryptionFacts />
    </Screen>
  );
}
