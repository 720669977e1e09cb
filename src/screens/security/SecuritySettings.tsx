import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SettingsRow, SwitchRow } from '../../ui/SettingsRow';
import { usePlainFileStats } from './usePlainFileStats';

export function SecuritySettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appLock, keyring } = useEngine();
  const { status, isEnabled } = useStore(keyring.store);
  const { plainCount } = usePlainFileStats();
  const lockEnabled = usePreferences((preferences) => preferences.lockEnabled);
  const [setLockEnabled] = useAsyncAction((value: boolean) =>
    appLock.setEnabled(value, value ? t('lock.turnOn') : t('lock.turnOff')),
  );

  function getEncryptionHint() {
    if (status === 'locked') return t('encryption.state.lockedTitle');
    return isEnabled && plainCount > 0
      ? t('encryption.existing.plainCount', { count: plainCount })
      : undefined;
  }

  return (
    <SettingsGroup title={t('settings.security')}>
      <SettingsRow
        icon={ShieldCheck}
        tone="success"
        label={t('routes.encryption')}
        value={isEnabled ? t('common.on') : t('common.off')}
        hint={getEncryptionHint()}
        onPress={() => navigation.navigate('Encryption')}
      />
      <SwitchRow
        icon={FingerprintPattern}
        tone="success"
        label={t('lock.label')}
        hint={t('lock.hint')}
        value={lockEnabled}
        onChange={setLockEnabled}
      />
    </SettingsGroup>
  );
}
