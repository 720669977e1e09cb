import { waitForAbort, waitWithTimeout } from '../utils/async';
import { ignoreExpectedError } from './common/errors';
import type { Core, Service } from './core';
import { waitForResponsiveAccounts } from './pool-index/responsive-accounts';

/** How long an expired background run may take to stop its work and publish the index. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Starts and stops the services, and runs them with no screen when the system schedules it. */
export class Lifecycle {
  private readonly services: Service[];
  private startup: Promise<void> | undefined;
  private hasBeenForeground = false;

  constructor(
    private readonly core: Core,
    features: Service[],
  ) {
    // Each service comes after the ones that it reads.
    this.services = [
      core.preferences,
      core.catalog,
      core.accounts,
      core.keyring,
      core.poolIndex,
      core.accountMonitor,
      core.transfers,
      ...features,
    ];
  }

  /** Idempotent. After a failure, the next call tries again. */
  start(): Promise<void> {
    this.startup ??= this.startServices().catch((error: unknown) => {
      this.startup = undefined;
      throw error;
    });
    return this.startup;
  }

  async stop(): Promise<void> {
    for (const service of [...this.services].reverse()) await service.stop?.();
    await this.core.catalog.flush();
  }

  /** Resolves when all work has ended or `signal` has stopped it, and the index is published. */
  async runBackgroundTask(signal: AbortSignal): Promise<void> {
    await this.start();
    const work = this.runDueWork(signal);
    try {
      await Promise.race([work, waitForAbort(signal)]);
      await waitWithTimeout(work, SHUTDOWN_TIMEOUT_MS);
    } finally {
      await this.core.catalog.flush();
    }
  }

  private async runDueWork(signal: AbortSignal): Promise<void> {
    const { ports, accountMonitor, poolIndex, transfers } = this.core;
    transfers.setSuspended(false);
    const expiry = waitForAbort(signal).then(async () => {
      if (this.canOutliveTask()) return;
      transfers.setSuspended(true);
      await transfers.waitUntilIdle();
    });
    const refresh = Promise.all([accountMonitor.refreshAccounts(), poolIndex.sync()]);
    await waitForResponsiveAccounts(poolIndex, refresh, signal);
    await Promise.all(
      this.services.map((service) =>
        service.runBackgroundWork?.(signal).catch(ignoreExpectedError(ports)),
      ),
    );
    await Promise.race([transfers.waitUntilIdle(), expiry]);
    await poolIndex.sync();
    if (!signal.aborted) await poolIndex.runMaintenance();
  }

  /** On Android, a runtime that has shown a screen continues under the foreground service. */
  private canOutliveTask(): boolean {
    const { device, system } = this.core.ports;
    return (
      device.getState().isForeground || (system.platform === 'android' && this.hasBeenForeground)
    );
  }

  private async startServices(): Promise<void> {
    for (const service of this.services) await service.load?.();
    for (const service of this.services) service.start?.();

    const { device } = this.core.ports;
    this.hasBeenForeground = device.getState().isForeground;
    device.subscribe(({ isForeground }, previous) => {
      if (!isForeground || previous.isForeground) return;
      this.hasBeenForeground = true;
      this.core.transfers.setSuspended(false);
    });
  }
}
