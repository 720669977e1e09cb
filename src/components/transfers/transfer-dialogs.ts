import { t } from 'i18next';
import Signal from 'lucide-react-native/icons/signal';
import type { Core } from '../../services/core';
import {
  estimateNetworkBytes,
  needsMobileDataConsent,
} from '../../services/transfers/batch-prompts';
import { Transfers } from '../../services/transfers/transfers';
import { showConfirmDialog } from '../../ui/dialogs';

export async function confirmCancellation(transfers: Transfers, ids: string[]): Promise<void> {
  const isConfirmed = await showConfirmDialog({
    title: t('transfers.cancelTitle', { count: ids.length }),
    message: t('transfers.cancelMessage'),
    confirmLabel: t('transfers.cancelConfirm'),
    cancelLabel: t('transfers.cancelKeep'),
    isDestructive: true,
  });
  if (isConfirmed) await transfers.cancelTransfers(ids);
}

/** Asks whether the user's transfers that wait for Wi-Fi may run now. Does nothing if none waits. */
export async function confirmMobileData(core: Core): Promise<void> {
  const { transfers } = core;
  const waitingTransfers = transfers.list
    .listTransfers()
    .filter((transfer) => needsMobileDataConsent(transfers, transfer));
  if (waitingTransfers.length === 0) return;
  const isConfirmed = await showConfirmDialog({
    icon: Signal,
    title: t('transfers.mobileData.title'),
    message: t('transfers.mobileData.message', {
      sizeBytes: estimateNetworkBytes(core, waitingTransfers),
    }),
    confirmLabel: t('transfers.mobileData.confirm'),
    cancelLabel: t('transfers.mobileData.wait'),
  });
  const ids = waitingTransfers.map((transfer) => transfer.id);
  if (isConfirmed) await transfers.setConditions(ids, { wifiOnly: false });
}
