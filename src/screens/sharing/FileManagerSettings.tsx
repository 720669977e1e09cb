import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { showConfirmDialog } from '../../ui/dialogs';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { SwitchRow } from '../../ui/SettingsRow';

export function FileManagerSettings() {
  const { t } = useTranslation();
  const isIos = useEngine().ports.system.platform === 'ios';
  const isEnabled = usePreferences((preferences) => preferences.fileManagerEnabled);
  const isLockEnabled = usePreferences((preferences) => preferences.lockEnabled);
  const sharedDirectoryNames = usePreferences(
    (preferences) => preferences.sharedDirectoryNames,
  ) ?? {
    inbox: t('fileManager.inboxName'),
    offline: t('fileManager.offlineName'),
  };
  const updatePreferences = useUpdatePreferences();

  async function setEnabled(fileManagerEnabled: boolean) {
    if (fileManagerEnabled && isLockEnabled) {
      const isConfirmed = await showConfirmDialog({
        icon: LockOpen,
        tone: 'warning',
        title: t('fileManager.confirmTitle'),
        message: t('fileManager.confirmMessage'),
        confirmLabel: t('fileManager.confirm'),
      });
      if (!isConfirmed) return;
    }
    updatePreferences({ fileManagerEnabled, sharedDirectoryNames });
  }

  return (
    <SettingsGroup title={t('fileManager.title')} hint={t('fileManager.outsideLock')}>
      <SwitchRow
        icon={FolderOpen}
        label={isIos ? t('fileManager.iosLabel') : t('fileManager.androidLabel')}
        hint={
          isIos
            ? t('fileManager.iosHint', { name: sharedDirectoryNames.inbox })
            : t('fileManager.androidHint')
        }
        value={isEnabled}
        onChange={setEnabled}
      />
    </SettingsGroup>
  );
}
