import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import { retryTransfers } from '../../services/transfers/retry-transfers';
import type { Transfer } from '../../services/transfers/transfer';
import { IconButton } from '../../ui/IconButton';
import { confirmCancellation } from './transfer-dialogs';

/** Pauses, resumes or retries an unfinished transfer. */
export function TransferToggleButton({ transfer: { id, name, state } }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const engine = useEngine();
  const showError = useShowError();
  const isStopped = state === 'paused' || state === 'failed';
  const restartAction =
    state === 'failed'
      ? { icon: RotateCcw, label: t('transfers.item.retry', { name }) }
      : { icon: Play, label: t('transfers.item.resume', { name }) };
  const action = isStopped
    ? restartAction
    : { icon: Pause, label: t('transfers.item.pause', { name }) };
  const toggleTransfer = () =>
    isStopped ? retryTransfers(engine, [id]) : engine.transfers.pauseTransfers([id]);
  return (
    <IconButton
      {...action}
      variant="wash"
      iconSize={18}
      onPress={() => toggleTransfer().catch(showError)}
    />
  );
}

/** Asks first if progress would be lost. */
export function TransferCancelButton({
  transfer: { id, name, bytesDone },
}: {
  transfer: Transfer;
}) {
  const { t } = useTranslation();
  const { transfers } = useEngine();
  const showError = useShowError();
  const cancelTransfer = () =>
    bytesDone > 0 ? confirmCancellation(transfers, [id]) : transfers.cancelTransfers([id]);
  return (
    <IconButton
      icon={X}
      variant="wash"
      tone="neutral"
      iconSize={18}
      label={t('transfers.item.cancel', { name })}
      onPress={() => cancelTransfer().catch(showError)}
    />
  );
}
