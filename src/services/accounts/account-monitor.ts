import type { Ports } from '../../ports';
import type { Unsubscribe } from '../../ports/device';
import { ignoreExpectedError } from '../common/errors';
import type { Account } from './account';
import type { Accounts } from './accounts';

const MIN_PROBE_DELAY_MS = 15_000;
const MAX_PROBE_DELAY_MS = 30 * 60_000;

interface ProbeState {
  timer: ReturnType<typeof setTimeout> | undefined;
  delayMs: number;
  dueAt: number;
}

/** Keeps quotas and statuses current, so that a full or unreachable account recovers by itself. */
export class AccountMonitor {
  private readonly probes = new Map<string, ProbeState>();
  private readonly controller = new AbortController();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly ports: Ports,
    private readonly accounts: Accounts,
  ) {}

  start(): void {
    this.subscriptions = [
      this.accounts.availabilityChanges.subscribe(() => this.scheduleProbes()),
      this.ports.device.subscribe((state, previous) => {
        const hasEnteredForeground = state.isForeground && !previous.isForeground;
        if (hasEnteredForeground || state.network !== previous.network) void this.refreshAccounts();
      }),
    ];
    void this.refreshAccounts();
  }

  stop(): void {
    this.controller.abort();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.probes.forEach((probe) => clearTimeout(probe.timer));
  }

  /** Never rejects: a failure shows as the account's status. */
  async refreshAccounts(filter: (account: Account) => boolean = () => true): Promise<void> {
    // Rejected credentials are not tried again, because repeated failed logins lock an account.
    const accounts = this.accounts
      .listAccounts()
      .filter((account) => account.status !== 'needsReauth' && filter(account));
    await Promise.all(accounts.map((account) => this.refreshQuota(account.id)));
    this.scheduleProbes();
  }

  /** For a user's retry, which must not wait for the next scheduled probe. Never rejects. */
  probeUnreachableAccounts(): Promise<void> {
    return this.refreshAccounts(({ status }) => status === 'unreachable');
  }

  private async refreshQuota(accountId: string): Promise<void> {
    const { signal } = this.controller;
    await this.accounts
      .withConnection(accountId, ({ storage }) => storage.quota(signal), { signal })
      .then((quota) => this.accounts.recordQuota(accountId, quota))
      .catch(ignoreExpectedError(this.ports));
  }

  private scheduleProbes(): void {
    if (this.controller.signal.aborted || this.ports.device.getState().network === 'offline')
      return;
    for (const { id, status } of this.accounts.listAccounts()) {
      if (status === 'unreachable' && !this.probes.get(id)?.timer) this.scheduleProbe(id);
    }
  }

  private scheduleProbe(accountId: string): void {
    const now = this.ports.clock.getMonotonicTime();
    const previous = this.probes.get(accountId);
    // The delay also grows for an account that answers probes but keeps failing transfers.
    const hasFailedRecently = previous && now - previous.dueAt < MAX_PROBE_DELAY_MS;
    const delayMs = hasFailedRecently
      ? Math.min(previous.delayMs * 2, MAX_PROBE_DELAY_MS)
      : MIN_PROBE_DELAY_MS;
    const probe: ProbeState = {
      delayMs,
      dueAt: now + delayMs,
      timer: setTimeout(async () => {
        await this.refreshAccounts(
          ({ id, status }) => id === accountId && status === 'unreachable',
        );
        probe.timer = undefined;
        this.scheduleProbes();
      }, delayMs),
    };
    this.probes.set(accountId, probe);
  }
}
