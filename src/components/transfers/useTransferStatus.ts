import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { useQueueValue } from '../../hooks/useQueueValue';
import { translateErrorInfo } from '../../i18n/errors';
import { formatBytes, formatSpeed, joinDetails } from '../../i18n/format';
import type { Transfer } from '../../services/transfers/transfer';
import type { Tone } from '../../ui/theme';

export const WAIT_REASON_KEYS = {
  pausedAll: 'transfers.status.paused',
  offline: 'transfers.status.offline',
  wifi: 'transfers.status.wifi',
  charging: 'transfers.status.charging',
  account: 'transfers.status.account',
  pool: 'transfers.status.pool',
} as const;

export interface TransferStatus {
  text: string;
  tone: Tone;
  icon: LucideIcon;
}

export function useTransferStatus(transfer: Transfer): TransferStatus {
  const { t } = useTranslation();
  const { transfers, transferRates } = useEngine();
  const waitReason = useQueueValue(() => transfers.getWaitReason(transfer));
  const bytesPerSecond = useQueueValue(() => transferRates.getBytesPerSecond(transfer.id));
  const { bytesDone, bytesTotal } = transfer;
  const directionIcon = transfer.direction === 'up' ? ArrowUp : ArrowDown;
  const sizeText =
    bytesDone > 0 && transfer.state !== 'done'
      ? t('common.usedOfTotal', { usedBytes: bytesDone, totalBytes: bytesTotal })
      : formatBytes(bytesTotal);

  function describeResult(): string {
    if (transfer.direction === 'up') return t('transfers.status.uploaded');
    if (transfer.result?.wasAlreadyPresent) return t('transfers.status.alreadyPresent');
    const name = transfer.result?.savedName ?? transfer.name;
    return name === transfer.name
      ? t('transfers.status.saved')
      : t('transfers.status.savedAs', { name });
  }

  switch (transfer.state) {
    case 'running': {
      const speedText = bytesPerSecond !== null && formatSpeed(bytesPerSecond);
      return { icon: directionIcon, tone: 'accent', text: joinDetails(sizeText, speedText) };
    }
    case 'queued': {
      const reasonText = t(waitReason ? WAIT_REASON_KEYS[waitReason] : 'transfers.status.queued');
      return { icon: directionIcon, tone: 'neutral', text: joinDetails(reasonText, sizeText) };
    }
    case 'paused':
    case 'cancelled':
      return {
        icon: Pause,
        tone: 'warning',
        text: joinDetails(t('transfers.status.paused'), sizeText),
      };
    case 'failed': {
      const text = transfer.error ? translateErrorInfo(transfer.error) : t('errors.unexpected');
      return { icon: CircleAlert, tone: 'danger', text };
    }
    case 'done':
      return isUnderReplicatedUpload(transfer)
        ? { icon: TriangleAlert, tone: 'warning', text: t('transfers.status.underReplicated') }
        : { icon: Check, tone: 'success', text: joinDetails(describeResult(), sizeText) };
  }
}

export function isUnderReplicatedUpload(transfer: Transfer | undefined): boolean {
  return transfer?.direction === 'up' && transfer.isUnderReplicated === true;
}
