import type { Unsubscribe } from '../../ports/device';
import { createThrottle } from '../../utils/throttle';
import type { Core, Service } from '../core';
import { isFinished, isListed } from '../transfers/transfer';

/** Uploads that follow each other within this delay share one refresh. */
const IDLE_DELAY_MS = 3000;

/** Reads the accounts' quotas again when the queue has drained after uploads. */
export function createQuotaRefresh({ transfers, accountMonitor }: Core): Service {
  let subscriptions: Unsubscribe[] = [];
  let isQuotaStale = false;
  const refresh = createThrottle(() => {
    isQuotaStale = false;
    void accountMonitor.refreshAccounts((account) => account.status === 'ok');
  }, IDLE_DELAY_MS);

  return {
    start() {
      subscriptions = [
        transfers.list.changes.subscribe((transfer) => {
          isQuotaStale ||=
            transfer.direction === 'up' && isFinished(transfer) && isListed(transfer);
        }),
        transfers.list.summaryStore.subscribe(({ counts }) => {
          if (counts.running > 0) refresh.cancel();
          else if (isQuotaStale) refresh.schedule();
        }),
      ];
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      refresh.cancel();
    },
  };
}
