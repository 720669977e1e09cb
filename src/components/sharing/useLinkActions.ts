import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { ShareLink } from '../../services/sharing/share-link';
import { showConfirmDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';

/** No action rejects: a failure becomes a toast. */
export function useLinkActions(link: ShareLink, fileName: string) {
  const { t } = useTranslation();
  const { links, ports } = useEngine();

  const [copyLink] = useAsyncAction(async () => {
    await ports.sharing.copyText(await links.getUrl(link.id));
    showToast(t('links.copied'));
  });

  const [sendLink] = useAsyncAction(async () => {
    await ports.sharing.shareText(await links.getUrl(link.id));
  });

  const [revokeLink, isRevocationRunning] = useAsyncAction(async (onConfirmed?: () => void) => {
    const isConfirmed = await showConfirmDialog({
      icon: Unlink,
      title: t('links.revokeTitle'),
      message: t('links.revokeMessage', { name: fileName }),
      confirmLabel: t('links.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    if (await links.revokeLink(link.id)) showToast(t('links.revoked'));
    else showToast(t('links.revokePending'), { tone: 'warning' });
  });

  return { hasUrl: links.hasUrl(link.id), copyLink, sendLink, revokeLink, isRevocationRunning };
}
