import { millisecondsInMinute } from 'date-fns/constants';
import type { Billing, PurchaseResult } from '../../ports/billing';
import type { Unsubscribe } from '../../ports/device';
import type { Core, Service } from '../core';

export type RestoreResult = 'restored' | 'notFound' | 'unreachable';

const PENDING_POLL_INTERVAL_MS = millisecondsInMinute;

/**
 * Saves the ad-free upgrade in `preferences.adFree`, so that it also applies offline. The value is
 * never cleared, because a store with no signed-in account also reports no purchase.
 */
export class Purchase implements Service {
  private unsubscribe: Unsubscribe | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly core: Core) {}

  start(): void {
    const { device } = this.core.ports;
    this.unsubscribe = device.subscribe((state, previous) => {
      const hasChanged =
        state.isForeground !== previous.isForeground || state.network !== previous.network;
      if (hasChanged) void this.refreshOwnership();
    });
    void this.refreshOwnership();
  }

  stop(): void {
    this.unsubscribe?.();
    clearInterval(this.pollTimer);
  }

  async buyUpgrade(): Promise<PurchaseResult> {
    const result = await this.getBilling().purchase();
    if (result === 'purchased') await this.grantUpgrade();
    if (result === 'pending')
      this.pollTimer ??= setInterval(() => void this.refreshOwnership(), PENDING_POLL_INTERVAL_MS);
    return result;
  }

  async restoreUpgrade(): Promise<RestoreResult> {
    const isOwned = await this.getBilling()
      .restore()
      .catch(() => null);
    if (isOwned === null) return 'unreachable';
    if (!isOwned) return 'notFound';
    await this.grantUpgrade();
    return 'restored';
  }

  private getBilling(): Billing {
    const { billing } = this.core.ports;
    if (!billing) throw new Error('ports.billing is null, so the upgrade must not be offered');
    return billing;
  }

  /** Also runs when ad-free, since the query is what retries a failed acknowledgement. */
  private async refreshOwnership(): Promise<void> {
    const { billing, device, reportCrash } = this.core.ports;
    const { isForeground, network } = device.getState();
    if (!billing || !isForeground || network === 'offline') return;
    const isOwned = await billing.isAdFree().catch(() => false);
    if (isOwned) await this.grantUpgrade().catch(reportCrash);
  }

  private async grantUpgrade(): Promise<void> {
    const { preferences } = this.core;
    clearInterval(this.pollTimer);
    if (!preferences.getState().adFree) await preferences.update({ adFree: true });
  }
}
