import { t } from 'i18next';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {
  WAIT_REASON_KEYS,
  type TransferStatus,
} from '../../components/transfers/useTransferStatus';
import type { QueueState } from './useQueueState';

/** The overlay's headline. */
export function describeQueue(
  { summary, isPaused, pendingCount, waitReason }: QueueState,
  hasUnderReplicatedUpload: boolean,
): TransferStatus {
  const { running, queued, failed, done } = summary.counts;
  if (pendingCount > 0) {
    if (isPaused)
      return { icon: CirclePause, tone: 'warning', text: t('transfers.overlay.paused') };
    if (waitReason === 'offline')
      return { icon: WifiOff, tone: 'warning', text: t('transfers.banner.offline') };
    if (waitReason && running === 0)
      return { icon: Clock, tone: 'warning', text: t(WAIT_REASON_KEYS[waitReason]) };
    const text = t('transfers.overlay.running', { count: running + queued });
    return { icon: ArrowDownUp, tone: 'accent', text };
  }
  if (failed > 0)
    return {
      icon: CircleAlert,
      tone: 'danger',
      text: t('transfers.overlay.failed', { count: failed }),
    };
  if (hasUnderReplicatedUpload)
    return { icon: TriangleAlert, tone: 'warning', text: t('transfers.status.underReplicated') };
  return { icon: CircleCheck, tone: 'success', text: t('transfers.overlay.done', { count: done }) };
}
