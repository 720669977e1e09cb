import { useStore } from 'zustand';
import {
  confirmCancellation,
  confirmMobileData,
} from '../../components/transfers/transfer-dialogs';
import { useEngine } from '../../hooks/useEngine';
import { useQueueValue } from '../../hooks/useQueueValue';
import { useShowError } from '../../hooks/useShowError';
import { needsMobileDataConsent } from '../../services/transfers/batch-prompts';
import { countPending, countUnfinished } from '../../services/transfers/queue-counts';
import { retryTransfers } from '../../services/transfers/retry-transfers';

export type QueueState = ReturnType<typeof useQueueState>;

/** The state of the whole queue, and the actions that apply to all of it. */
export function useQueueState() {
  const engine = useEngine();
  const { transfers, transferRates } = engine;
  const { list } = transfers;
  const showError = useShowError();
  const summary = useStore(list.summaryStore);
  const isPausedAll = useStore(transfers.controls, (controls) => controls.isPausedAll);
  const { running, queued, paused } = summary.counts;

  const getNextTransfer = () => list.getTransfer(list.listIds('queued', 1)[0] ?? '');
  const waitReason = useQueueValue(() => {
    const transfer = getNextTransfer();
    return transfer ? transfers.getWaitReason(transfer) : null;
  });
  const canUseMobileData = useQueueValue(() =>
    needsMobileDataConsent(transfers, getNextTransfer()),
  );
  const timeLeftMs = useQueueValue(() => transferRates.getTimeLeftMs());
  const isPaused = isPausedAll || (running + queued === 0 && paused > 0);

  async function togglePause() {
    await transfers.setPausedAll(!isPaused);
    if (isPaused) await retryTransfers(engine, list.listIds('paused'));
  }

  function cancelUnfinished() {
    // Queued transfers are stopped first, so that none starts in the slot of a running one.
    // Each group is cancelled from its end, so that the rows in view change only once.
    const states = ['queued', 'running', 'paused', 'failed'] as const;
    return confirmCancellation(
      transfers,
      states.flatMap((state) => list.listIds(state).reverse()),
    );
  }

  return {
    summary,
    pendingCount: countPending(summary),
    unfinishedCount: countUnfinished(summary),
    isPaused,
    isPausedAll,
    /** Why the next queued transfer cannot start. */
    waitReason,
    canUseMobileData,
    timeLeftMs,
    togglePause: () => togglePause().catch(showError),
    retryFailed: () => retryTransfers(engine, list.listIds('failed')).catch(showError),
    cancelUnfinished: () => cancelUnfinished().catch(showError),
    requestMobileData: () => confirmMobileData(engine).catch(showError),
  };
}
