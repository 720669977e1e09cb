import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sumSizes } from '../../utils/bytes';
import type { LocalCopy } from '../cleanup/local-copy';
import { EngineError, ignoreExpectedError, isEngineError } from '../common/errors';
import type { WaitReason } from '../transfers/transfer';
import { findUnmetCondition } from '../transfers/wait-reason';
import type { BackupContext } from './context';
import { deleteAfterUpload } from './delete-after-upload';
import type { RuleHistory } from './history';
import { getFoundCount, RunReport, type FileCounts } from './report';
import { getSourceAccess, type BackupRule } from './rule';
import { runBackup } from './run-backup';

const RETRY_DELAY_MS = 5 * millisecondsInMinute;

/** `count` scans without reading or sending a file. */
export type RunMode = 'count' | 'scheduled' | 'manual';
export type RunPhase = 'idle' | 'scanning' | 'uploading';

interface ActiveRun {
  controller: AbortController;
  uploadController: AbortController;
}

/** The condition of the device or the pool that keeps `rule` from uploading, if any. */
export function findRuleWaitReason(context: BackupContext, rule: BackupRule): WaitReason | null {
  if (context.transfers.controls.getState().isPausedAll) return 'pausedAll';
  return findUnmetCondition(context, { ...rule, direction: 'up' });
}

/** Runs one rule, one run at a time, and keeps the results of the latest. */
export class RuleRunner {
  phase: RunPhase = 'idle';
  /** The report of the latest complete scan. */
  report: RunReport | null = null;
  freeUpCopies: LocalCopy[] = [];

  private partialReport: RunReport | null = null;
  private activeRun: ActiveRun | null = null;
  private lastRun: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: BackupContext,
    private readonly ruleId: string,
    private readonly listeners: { onProgress(): void; onRunEnd(): void },
  ) {}

  isRunning(): boolean {
    return this.activeRun !== null;
  }

  canUpload(): boolean {
    return this.activeRun?.uploadController.signal.aborted === false;
  }

  /** A rescan shows the previous counts until it has found more files than they cover. */
  getCounts(): FileCounts {
    const previous = this.report?.counts ?? this.context.histories.getHistory(this.ruleId).counts;
    const partial = this.partialReport?.counts;
    return {
      ...(partial && getFoundCount(partial) > getFoundCount(previous) ? partial : previous),
    };
  }

  /** Replaces the active run. */
  startRun(mode: RunMode): void {
    this.abortRun();
    const run = { controller: new AbortController(), uploadController: new AbortController() };
    if (mode === 'count') run.uploadController.abort();
    this.activeRun = run;
    this.phase = 'scanning';
    this.listeners.onProgress();
    this.lastRun = this.lastRun
      .then(() => this.executeRun(run, mode))
      .catch(this.context.ports.reportCrash)
      .then(() => {
        if (this.activeRun !== run) return;
        this.activeRun = null;
        this.phase = 'idle';
        this.listeners.onRunEnd();
      });
  }

  /** The uploads that are already queued stay there. */
  abortRun(): void {
    this.activeRun?.controller.abort();
    this.stopUploading();
  }

  stopUploading(): void {
    this.activeRun?.uploadController.abort();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeRun) await this.lastRun;
  }

  private async executeRun(run: ActiveRun, mode: RunMode): Promise<void> {
    const { ports, rules, histories } = this.context;
    const rule = rules.getRule(this.ruleId);
    if (!rule || run.controller.signal.aborted) return;
    const startedAt = ports.clock.getTime();
    let patch: Partial<RuleHistory>;
    try {
      patch = await this.runRule(rule, run, mode);
    } catch (error) {
      ignoreExpectedError(ports)(error);
      if (isEngineError(error, 'sourceNotPermitted'))
        patch = { access: 'none', lastScanAt: startedAt, freeUp: this.offerFreeUp([], mode) };
      else
        patch = run.uploadController.signal.aborted
          ? {}
          : { nextRunAt: ports.clock.getTime() + RETRY_DELAY_MS };
    }
    const hasRun = mode !== 'count' && patch.access !== 'none';
    const counts = this.getCounts();
    this.partialReport = null;
    await histories.updateHistory(rule.id, {
      ...patch,
      counts,
      ...(hasRun && { lastRunAt: ports.clock.getTime() }),
    });
  }

  private async runRule(
    rule: BackupRule,
    run: ActiveRun,
    mode: RunMode,
  ): Promise<Partial<RuleHistory>> {
    const { context } = this;
    const uploadSignal = run.uploadController.signal;
    const access = await getSourceAccess(context.ports, rule);
    if (access === 'none') throw new EngineError('sourceNotPermitted');
    await context.histories.updateHistory(rule.id, { access });

    const report = new RunReport();
    this.partialReport = report;
    const lastScanAt = context.ports.clock.getTime();
    const result = await runBackup(context, rule, {
      report,
      isManual: mode === 'manual',
      signal: run.controller.signal,
      uploadSignal,
      onProgress: this.listeners.onProgress,
      onScanEnd: () => {
        this.report = report;
        if (!uploadSignal.aborted && report.counts.waiting > 0) this.phase = 'uploading';
        this.listeners.onProgress();
      },
    });
    if (run.controller.signal.aborted) return { lastScanAt };
    const deletion = await deleteAfterUpload(context, result.backedUpFiles, uploadSignal);
    const patch = { lastScanAt, freeUp: this.offerFreeUp(deletion.remainingCopies, mode) };

    const now = context.ports.clock.getTime();
    const isComplete = report.counts.waiting + report.counts.failed === 0;
    // A scan that finds nothing to send is a success even if it could not have sent anything.
    const success = isComplete && { lastSuccessAt: now };
    if (uploadSignal.aborted) return { ...patch, ...success };
    const shouldRetrySoon = result.shouldRetrySoon || deletion.shouldRetrySoon;
    const delayMs = shouldRetrySoon ? RETRY_DELAY_MS : rule.intervalHours * millisecondsInHour;
    return { ...patch, ...success, nextRunAt: now + delayMs };
  }

  private offerFreeUp(copies: LocalCopy[], mode: RunMode): RuleHistory['freeUp'] {
    const { histories, rules, alerts } = this.context;
    const getSavedCount = (ruleId: string) => histories.getHistory(ruleId).freeUp.count;
    const addedCount = copies.length - getSavedCount(this.ruleId);
    if (addedCount > 0 && mode !== 'count') {
      const count = rules.listRules().reduce((sum, { id }) => sum + getSavedCount(id), addedCount);
      alerts.emit({ kind: 'freeUpReady', count });
    }
    this.freeUpCopies = copies;
    return { count: copies.length, sizeBytes: sumSizes(copies) };
  }
}
