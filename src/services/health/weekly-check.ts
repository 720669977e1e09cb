import { millisecondsInDay, millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { Unsubscribe } from '../../ports/device';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import { ConditionalTask } from './conditional-task';
import type { CheckReport, HealthCheck } from './health-check';

const INTERRUPTED_CHECK_DELAY_MS = 6 * millisecondsInHour;

/** `dueAt` is null until the pool has a file. */
const savedSchema = z.object({ dueAt: z.number().nullable().catch(null) });

/** Runs a light check on Wi-Fi one week after the last complete check. */
export class WeeklyCheck implements Service {
  private readonly saved;
  private readonly task: ConditionalTask;
  private isScheduleEnabled = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly healthCheck: HealthCheck,
  ) {
    this.saved = createPersistedStore(core.ports.keyValue, 'weekly-check', savedSchema);
    this.task = new ConditionalTask(core.ports, {
      canRun: () =>
        core.ports.device.getState().network === 'wifi' &&
        core.poolIndex.getWritablePoolId() !== null,
      run: (signal) => this.runIfDue(signal),
    });
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  start(): void {
    const { accounts, poolIndex, ports } = this.core;
    this.subscriptions = [
      // Each periodic index sync updates `accounts.store`, so no timer is needed.
      ...[accounts.store, poolIndex.store, ports.device].map((store) =>
        store.subscribe(() => this.applySchedule()),
      ),
      this.healthCheck.history.subscribe(({ lastReport }) => {
        if (lastReport) this.postponeCheck(this.getDelayAfter(lastReport)).catch(ports.reportCrash);
      }),
    ];
    this.applySchedule();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  runBackgroundWork(signal: AbortSignal): Promise<void> {
    return this.task.runInBackground(signal);
  }

  private applySchedule(): void {
    const { catalog, ports } = this.core;
    if (!catalog.hasFiles()) return;
    if (!this.isScheduleEnabled) {
      this.isScheduleEnabled = true;
      ports.background.setScheduleEnabled(true).catch(ports.reportCrash);
    }
    // A check is never more than a week away, also after the device's clock was set back.
    const dueAt = this.saved.getState().dueAt ?? Infinity;
    if (dueAt - ports.clock.getTime() > millisecondsInWeek) {
      this.postponeCheck(millisecondsInWeek).catch(ports.reportCrash);
    }
    this.task.abortIfBlocked();
    if (this.isDue()) void this.task.requestRun();
  }

  private isDue(): boolean {
    return this.core.ports.clock.getTime() >= (this.saved.getState().dueAt ?? Infinity);
  }

  private async runIfDue(signal: AbortSignal): Promise<void> {
    if (!this.isDue()) return;
    // Saved first, so that a check that the system keeps killing does not start at every launch.
    await this.postponeCheck(INTERRUPTED_CHECK_DELAY_MS);
    await this.healthCheck.runCheck({ depth: 'light', signal });
  }

  private getDelayAfter({ wasStopped, uncheckedAccountIds }: CheckReport): number {
    if (wasStopped) return INTERRUPTED_CHECK_DELAY_MS;
    const hadOutage = uncheckedAccountIds.some(
      (id) => this.core.accounts.getAccount(id)?.isSignedIn,
    );
    return hadOutage ? millisecondsInDay : millisecondsInWeek;
  }

  private postponeCheck(delayMs: number): Promise<void> {
    return this.saved.update({ dueAt: this.core.ports.clock.getTime() + delayMs });
  }
}
