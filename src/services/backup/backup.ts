import { millisecondsInHour } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { waitForAbort } from '../../utils/async';
import { getOrCreate } from '../../utils/maps';
import { createThrottle } from '../../utils/throttle';
import type { LocalCopy } from '../cleanup/local-copy';
import { CrashGuard } from '../common/crash-guard';
import type { Service } from '../core';
import type { DeviceFilesContext } from '../device-files/context';
import type { WaitReason } from '../transfers/transfer';
import { BackupUploads } from './backup-uploads';
import type { BackupContext } from './context';
import { Histories, isRuleDue, isRuleStale, STALE_AFTER_MS, type RuleHistory } from './history';
import type { FileStatus, ReportItem } from './report';
import type { BackupRule } from './rule';
import { findRuleWaitReason, RuleRunner, type RunPhase } from './rule-runner';
import { Rules } from './rules';

const STORE_INTERVAL_MS = 250;
const CRASH_GUARD_OPTIONS = { storageKey: 'backup-open-attempts', maxCrashCount: 4 };

export interface RuleStatus extends RuleHistory {
  rule: BackupRule;
  phase: RunPhase;
  /** The unmet condition for uploading, whether or not any file is waiting. */
  waitReason: WaitReason | null;
  isStale: boolean;
}

interface BackupState {
  statuses: RuleStatus[];
  /** The rules of other devices that this one could resume. */
  offeredRules: BackupRule[];
}

/** Decides when each backup rule runs, and publishes the rules' status. */
export class Backup implements Service {
  readonly store = createStore<BackupState>(() => ({ statuses: [], offeredRules: [] }));
  readonly rules: Rules;

  private readonly context: BackupContext;
  private readonly runners = new Map<string, RuleRunner>();
  private readonly storeUpdate = createThrottle(() => this.updateStore(), STORE_INTERVAL_MS);
  private subscriptions: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: DeviceFilesContext) {
    this.rules = new Rules(context);
    this.context = {
      ...context,
      rules: this.rules,
      histories: new Histories(context.ports),
      uploads: new BackupUploads(context),
      crashGuard: new CrashGuard(context.ports.keyValue, CRASH_GUARD_OPTIONS),
    };
  }

  async load(): Promise<void> {
    const { rules, histories, crashGuard } = this.context;
    await Promise.all([rules.load(), histories.load(), crashGuard.load()]);
  }

  start(): void {
    const { ports, accounts, poolIndex, transfers } = this.context;
    const conditionSources = [
      ports.device,
      accounts.availabilityChanges,
      poolIndex.store,
      transfers.controls,
    ];
    this.subscriptions = [
      ...conditionSources.map((source) => source.subscribe(() => this.applyConditions())),
      this.rules.changes.subscribe(() => this.storeUpdate.schedule()),
    ];
    this.applyConditions();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.runners.forEach((runner) => runner.abortRun());
    await this.waitUntilIdle();
    clearTimeout(this.timer);
    this.storeUpdate.cancel();
  }

  /** Adds, edits or resumes a rule, and starts it. Resolves when it is saved. */
  async saveRule(rule: BackupRule): Promise<void> {
    const { transfers, histories } = this.context;
    const previous = this.rules.getRule(rule.id);
    await this.stopRunner(rule.id);
    if (previous && previous.directoryUri !== rule.directoryUri) await this.discardResults(rule.id);
    await Promise.all([
      histories.updateHistory(rule.id, { nextRunAt: 0 }),
      this.rules.saveRule(rule),
    ]);
    const { wifiOnly, chargingOnly } = rule;
    await transfers.setConditions(this.listTransferIds(rule.id), { wifiOnly, chargingOnly });
    this.getRunner(rule.id).startRun(
      findRuleWaitReason(this.context, rule) ? 'count' : 'scheduled',
    );
    this.storeUpdate.flush();
  }

  /** Cancels the rule's unfinished uploads. What it has stored stays in the pool. */
  async removeRule(ruleId: string): Promise<void> {
    await this.rules.removeRule(ruleId);
    await this.stopRunner(ruleId);
    await this.discardResults(ruleId);
    this.storeUpdate.flush();
  }

  /** Runs the rules now, or as soon as their conditions are met. Resolves when the runs have ended. */
  async backUpNow(ruleIds = this.rules.listRules().map(({ id }) => id)): Promise<void> {
    void this.context.accountMonitor.probeUnreachableAccounts();
    for (const rule of ruleIds.flatMap((id) => this.rules.getRule(id) ?? [])) {
      await this.context.histories.updateHistory(rule.id, { nextRunAt: 0 });
      this.getRunner(rule.id).startRun(findRuleWaitReason(this.context, rule) ? 'count' : 'manual');
    }
    await this.waitUntilIdle();
  }

  /** Backs up a file that is skipped because the user deleted it from the pool. */
  backUpAgain(ruleId: string, key: string): Promise<void> {
    this.context.ledger.updateEntry(key, { isRequested: true });
    return this.backUpNow([ruleId]);
  }

  /** Counts the files of each idle rule again, without reading or sending any. */
  async refreshCounts(): Promise<void> {
    const idleRunners = this.listRunners().filter((runner) => !runner.isRunning());
    idleRunners.forEach((runner) => runner.startRun('count'));
    await Promise.all(idleRunners.map((runner) => runner.waitUntilIdle()));
  }

  /** Null until the rule's source has been scanned in this process. */
  listFiles(ruleId: string, status: FileStatus): ReportItem[] | null {
    return this.runners.get(ruleId)?.report?.listItems(status) ?? null;
  }

  /** The backed-up files of delete-after-upload rules that await the user's confirmation. */
  listFreeUpCopies(): LocalCopy[] {
    return this.listRunners()
      .flatMap((runner) => runner.freeUpCopies)
      .filter(({ file }) => this.context.ledger.getCurrentEntry(file));
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(Array.from(this.runners.values(), (runner) => runner.waitUntilIdle()));
  }

  async runBackgroundWork(signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    // A run that began on screen may outlive the task, under Android's foreground service.
    const ownRunners = this.listRunners().filter((runner) => !runner.canUpload());
    this.startDueRuns();
    await Promise.race([this.waitUntilIdle(), waitForAbort(signal)]);
    if (!this.context.ports.device.getState().isForeground) {
      ownRunners.forEach((runner) => runner.abortRun());
      await Promise.all(ownRunners.map((runner) => runner.waitUntilIdle()));
    }
    await this.alertIfStale();
  }

  private getRunner(ruleId: string): RuleRunner {
    const listeners = {
      onProgress: this.storeUpdate.schedule,
      onRunEnd: () => this.handleRunEnd(),
    };
    return getOrCreate(this.runners, ruleId, () => new RuleRunner(this.context, ruleId, listeners));
  }

  private listRunners(): RuleRunner[] {
    return this.rules.listRules().map(({ id }) => this.getRunner(id));
  }

  private listTransferIds(ruleId: string): string[] {
    return this.context.uploads.listUploads(ruleId).map(({ id }) => id);
  }

  private stopRunner(ruleId: string): Promise<void> {
    const runner = this.getRunner(ruleId);
    runner.abortRun();
    return runner.waitUntilIdle();
  }

  private async discardResults(ruleId: string): Promise<void> {
    this.runners.delete(ruleId);
    await this.context.transfers.cancelTransfers(this.listTransferIds(ruleId));
    await this.context.histories.removeHistory(ruleId);
  }

  private applyConditions(): void {
    const { ports, uploads } = this.context;
    for (const rule of this.rules.listRules()) {
      if (findRuleWaitReason(this.context, rule)) this.getRunner(rule.id).stopUploading();
    }
    uploads.handleConditionsChange();
    // In the background, the system grants execution time only to the scheduled task.
    if (ports.device.getState().isForeground) this.startDueRuns();
    this.scheduleNextCheck();
    this.storeUpdate.flush();
  }

  private startDueRuns(): void {
    const now = this.context.ports.clock.getTime();
    for (const rule of this.rules.listRules()) {
      const runner = this.getRunner(rule.id);
      const history = this.context.histories.getHistory(rule.id);
      if (!isRuleDue(rule, history, now) || runner.canUpload()) continue;
      const isCountOutdated =
        Math.abs(now - (history.lastScanAt ?? 0)) >= rule.intervalHours * millisecondsInHour;
      if (!findRuleWaitReason(this.context, rule)) runner.startRun('scheduled');
      else if (isCountOutdated && !runner.isRunning()) runner.startRun('count');
    }
  }

  private handleRunEnd(): void {
    this.scheduleNextCheck();
    this.storeUpdate.flush();
    this.alertIfStale().catch(this.context.ports.reportCrash);
  }

  private scheduleNextCheck(): void {
    clearTimeout(this.timer);
    const now = this.context.ports.clock.getTime();
    const delays = this.rules
      .listRules()
      .map(({ id }) => this.context.histories.getHistory(id).nextRunAt - now);
    if (delays.length === 0) return;
    const delayMs = Math.min(millisecondsInHour, ...delays.filter((delay) => delay > 0));
    this.timer = setTimeout(() => this.applyConditions(), delayMs);
  }

  /** Repeats the alert every three days for as long as a rule stays behind. */
  private async alertIfStale(): Promise<void> {
    const { ports, histories, alerts } = this.context;
    const now = ports.clock.getTime();
    const staleRules = this.rules.listRules().filter(({ id }) => {
      const history = histories.getHistory(id);
      const isAlertDue = now - (history.lastStaleAlertAt ?? 0) >= STALE_AFTER_MS;
      return isAlertDue && isRuleStale(history, now) && !this.getRunner(id).isRunning();
    });
    if (staleRules.length > 0) alerts.emit({ kind: 'backupStale' });
    await Promise.all(
      staleRules.map(({ id }) => histories.updateHistory(id, { lastStaleAlertAt: now })),
    );
  }

  private updateStore(): void {
    const { ports, catalog, histories } = this.context;
    const statuses = this.rules.listRules().map((rule): RuleStatus => {
      const runner = this.getRunner(rule.id);
      const history = histories.getHistory(rule.id);
      return {
        ...history,
        rule,
        phase: runner.phase,
        counts: runner.getCounts(),
        waitReason: findRuleWaitReason(this.context, rule),
        isStale: isRuleStale(history, ports.clock.getTime()),
      };
    });
    const hadRules = this.store.getState().statuses.length > 0;
    const hasRules = statuses.length > 0;
    if (hasRules !== hadRules) {
      // The periodic health check needs the schedule for as long as the pool has files.
      ports.background.setScheduleEnabled(hasRules || catalog.hasFiles()).catch(ports.reportCrash);
    }
    this.store.setState({ statuses, offeredRules: this.rules.listOfferedRules() });
  }
}
