import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEngine } from '../../hooks/useEngine';
import type { Account } from '../../services/accounts/account';
import type { FileItem } from '../../services/catalog/model';
import { showConfirmDialog } from '../../ui/dialogs';

/** Asks for consent, then links to a plain copy. Unmounting cancels it. */
export function usePlainCopyLink(file: FileItem) {
  const { t } = useTranslation();
  const { links, ports } = useEngine();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  const cancelCopy = () => controllerRef.current?.abort();
  useEffect(() => () => controllerRef.current?.abort(), []);

  function requestConsent(account: Account): Promise<boolean> {
    const paragraphs: string[] = [
      t('links.consent.message', { name: account.label, sizeBytes: file.sizeBytes }),
    ];
    if (ports.device.getState().network === 'cellular')
      paragraphs.push(t('links.consent.mobileData'));
    return showConfirmDialog({
      icon: LockOpen,
      tone: 'warning',
      title: t('links.consent.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('links.consent.confirm'),
    });
  }

  const [startCopy] = useAsyncAction(async (account: Account) => {
    if (!(await requestConsent(account))) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    await links
      .createPlainCopyLink(file.id, { accountId: account.id, signal, onProgress: setProgress })
      .finally(() => setProgress(null));
  });

  return { progress, startCopy, cancelCopy };
}
