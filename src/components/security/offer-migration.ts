import { t } from 'i18next';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { getPlainFileStats } from '../../services/encryption-migration/plain-files';
import type { Engine } from '../../services/engine';
import { showConfirmDialog } from '../../ui/dialogs';

/** Offers to encrypt the files that are stored unencrypted, if there are any. */
export async function offerEncryptionMigration({
  catalog,
  encryptionMigration,
}: Engine): Promise<void> {
  const { plainCount, plainBytes } = await getPlainFileStats(catalog);
  if (plainCount === 0) return;
  const isConfirmed = await showConfirmDialog({
    icon: ShieldCheck,
    title: t('encryption.existing.offerTitle', { count: plainCount }),
    message: t('encryption.existing.offerMessage', { plainBytes }),
    confirmLabel: t('encryption.existing.confirm'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) await encryptionMigration.startMigration();
}
