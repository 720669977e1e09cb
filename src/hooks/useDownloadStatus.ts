import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileItem } from '../services/catalog/model';
import type { Transfer } from '../services/transfers/transfer';
import { useEngine } from './useEngine';

/** What to show of a download that the user is waiting for. `transfer` is absent until it is queued. */
export function useDownloadStatus(file: FileItem, transfer: Transfer | undefined) {
  const { t } = useTranslation();
  const { transfers, ports } = useEngine();
  const waitReason = useSyncExternalStore(ports.device.subscribe, () => {
    if (ports.device.getState().network === 'offline') return 'offline';
    return transfer ? transfers.getWaitReason(transfer) : null;
  });
  const usedBytes = transfer?.bytesDone ?? 0;

  function getStatusText() {
    if (waitReason === 'offline') return t('files.download.offline');
    if (waitReason === 'wifi') return t('files.download.wifi');
    if (waitReason) return t('errors.accountUnavailable');
    return t('common.usedOfTotal', { usedBytes, totalBytes: file.sizeBytes });
  }

  return {
    progress: usedBytes > 0 || waitReason ? usedBytes / file.sizeBytes : null,
    statusText: getStatusText(),
    isWaiting: waitReason !== null,
    mobileDataAction:
      transfer && waitReason === 'wifi'
        ? {
            label: t('files.download.useMobileData'),
            onPress: () => void transfers.setConditions([transfer.id], { wifiOnly: false }),
          }
        : null,
  };
}
