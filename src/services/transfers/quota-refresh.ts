import type { Unsubscribe } from '../../ports/device';
import { createThrottle } from '../../utils/throttle';
import type { Account } from '../accounts/account';
import type { Core, Service } from '../core';
import { isListed, type Transfer } from './transfer';

/** Uploads that follow each other within this delay share one refresh. */
const IDLE_DELAY_MS = 3000;

function isStoppedUpload(transfer: Transfer): boolean {
  const { direction, state } = transfer;
  return direction === 'up' && isListed(transfer) && state !== 'queued' && state !== 'running';
}

function sumBytes(accounts: Account[], field: 'storedBytes' | 'inFlightBytes'): number {
  return accounts.reduce((sum, account) => sum + account[field], 0);
}

/**
 * Reads the quotas again once uploads have stopped. Between reads, usage is extrapolated from the
 * catalog, which omits a paused upload and counts another device's uploads a second time.
 */
export function createQuotaRefresh({ accounts, accountMonitor, transfers }: Core): Service {
  let subscriptions: Unsubscribe[] = [];
  let isQuotaStale = false;
  const refresh = createThrottle(() => {
    isQuotaStale = false;
    void accountMonitor.refreshAccounts((account) => account.status === 'ok');
  }, IDLE_DELAY_MS);

  function scheduleRefresh() {
    const isBusy =
      transfers.list.summaryStore.getState().counts.running > 0 ||
      sumBytes(accounts.store.getState().accounts, 'inFlightBytes') > 0;
    if (isBusy) refresh.cancel();
    else if (isQuotaStale) refresh.schedule();
  }

  return {
    start() {
      subscriptions = [
        transfers.list.changes.subscribe((transfer) => {
          isQuotaStale ||= isStoppedUpload(transfer);
        }),
        transfers.list.summaryStore.subscribe(scheduleRefresh),
        accounts.store.subscribe((state, previous) => {
          isQuotaStale ||=
            sumBytes(state.accounts, 'storedBytes') > sumBytes(previous.accounts, 'storedBytes');
          scheduleRefresh();
        }),
      ];
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      refresh.cancel();
    },
  };
}
