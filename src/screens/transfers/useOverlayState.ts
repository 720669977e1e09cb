import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { isUnderReplicatedUpload } from '../../components/transfers/useTransferStatus';
import { useEngine } from '../../hooks/useEngine';
import { isLargeUpload } from '../../services/transfers/batch-prompts';
import { countUnfinished } from '../../services/transfers/queue-counts';
import { isListed } from '../../services/transfers/transfer';

const SUCCESS_VISIBLE_MS = 5000;

/** A hidden overlay returns when the user queues something, the queue restarts or a transfer fails. */
export function useOverlayState() {
  const { transfers } = useEngine();
  const [isHidden, setIsHidden] = useState(false);
  const [hasUnderReplicatedUpload, setHasUnderReplicatedUpload] = useState(false);
  const [boostOffer, setBoostOffer] = useState<'none' | 'open' | 'declined'>('none');
  const isIdle = useStore(transfers.list.summaryStore, countUnfinished) === 0;

  const handleBatch = useEffectEvent((ids: readonly string[]) => {
    const firstTransfer = transfers.list.getTransfer(ids[0] ?? '');
    if (!firstTransfer || !isListed(firstTransfer)) return;
    if (firstTransfer.origin !== 'backup') setIsHidden(false);
    if (boostOffer === 'none' && isLargeUpload(transfers, ids)) setBoostOffer('open');
  });

  useEffect(() => {
    const subscriptions = [
      transfers.enqueuedBatches.subscribe((ids) => handleBatch(ids)),
      transfers.list.summaryStore.subscribe((summary, previous) => {
        if (countUnfinished(summary) === 0) {
          setBoostOffer((offer) => (offer === 'open' ? 'none' : offer));
        } else if (countUnfinished(previous) === 0) {
          setIsHidden(false);
        }
      }),
      transfers.list.changes.subscribe((transfer) => {
        if (!isListed(transfer)) return;
        if (transfer.state === 'failed') setIsHidden(false);
        if (isUnderReplicatedUpload(transfer)) setHasUnderReplicatedUpload(true);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [transfers]);

  useEffect(() => {
    if (!isIdle) return;
    const timer = setTimeout(() => {
      setIsHidden(true);
      setHasUnderReplicatedUpload(false);
    }, SUCCESS_VISIBLE_MS);
    return () => clearTimeout(timer);
    // A small upload can finish between two summaries, and then only `isHidden` changes.
  }, [isIdle, isHidden]);

  return {
    isHidden,
    hasUnderReplicatedUpload,
    isBoostOffered: boostOffer === 'open',
    hideOverlay: () => setIsHidden(true),
    declineBoost: () => setBoostOffer('declined'),
  };
}

export type OverlayState = ReturnType<typeof useOverlayState>;
