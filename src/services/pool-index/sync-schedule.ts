import type { Unsubscribe } from '../../ports/device';
import { createThrottle } from '../../utils/throttle';
import type { IndexDependencies } from './index-dependencies';

/** Leaves time for the requests within the 10 s in which a change must be published. */
const PUBLISH_DELAY_MS = 4000;
const REFRESH_INTERVAL_MS = 5 * 60_000;
const MIN_RETRY_DELAY_MS = 5000;

interface SyncActions {
  /** Syncs the accounts that lack a change or whose last sync did not finish. */
  syncPending(): void;
  /** Syncs every account and looks for other pools again. */
  refreshAll(): void;
}

/** Decides when the index is synced. */
export class SyncSchedule {
  private subscriptions: Unsubscribe[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(
    private readonly deps: IndexDependencies,
    private readonly actions: SyncActions,
  ) {}

  start(): void {
    const { accounts, catalog, keyring, ports } = this.deps;
    const { syncPending, refreshAll } = this.actions;
    const publish = createThrottle(syncPending, PUBLISH_DELAY_MS);
    const refreshTimer = setInterval(refreshAll, REFRESH_INTERVAL_MS);
    this.subscriptions = [
      publish.cancel,
      () => clearInterval(refreshTimer),
      catalog.records.changes.subscribe(publish.schedule),
      accounts.availabilityChanges.subscribe(syncPending),
      keyring.store.subscribe(({ status }) => status !== 'locked' && refreshAll()),
      ports.device.subscribe((state, previous) => {
        const hasEnteredForeground = state.isForeground && !previous.isForeground;
        if (hasEnteredForeground || state.network !== previous.network) refreshAll();
        // The system may suspend the app before the delay ends.
        else if (previous.isForeground && !state.isForeground) publish.flush();
      }),
    ];
    refreshAll();
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.retryTimer);
  }

  /** The delay doubles until the periodic refresh takes over. */
  scheduleRetry(): void {
    const isStarted = this.subscriptions.length > 0;
    if (!isStarted || this.retryTimer || this.retryDelayMs > REFRESH_INTERVAL_MS) return;
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.actions.syncPending();
    }, this.retryDelayMs);
    this.retryDelayMs *= 2;
  }

  resetRetryDelay(): void {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
  }
}
