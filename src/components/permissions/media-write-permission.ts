import { t } from 'i18next';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { Permissions } from '../../ports/device';
import { showConfirmDialog } from '../../ui/dialogs';

/** Resolves to false, after offering the system settings, if adding to the library is denied. */
export async function requestMediaWritePermission(permissions: Permissions): Promise<boolean> {
  const status = await permissions.requestPermission('mediaWrite');
  if (status === 'granted' || status === 'unavailable') return true;

  const shouldOpenSettings = await showConfirmDialog({
    icon: ImageOff,
    tone: 'warning',
    title: t('permissions.mediaTitle'),
    message: t('files.save.libraryDenied'),
    confirmLabel: t('common.openSettings'),
  });
  if (shouldOpenSettings) await permissions.openSettings('mediaWrite');
  return false;
}
