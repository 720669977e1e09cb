import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports/device';
import { CoalescedTask } from '../../utils/coalesced-task';
import { createThrottle } from '../../utils/throttle';
import { FileScan, groupLiveFilesBySummary, type FileGroup } from '../catalog/file-scan';
import { mayLackReplicas, type FileSummary } from '../catalog/file-summary';
import type { FileItem } from '../catalog/model';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import { listRemovedAccountIds } from './chunks';
import { assessFile, type FileAssessment, type FileCondition } from './file-condition';

const MIN_REFRESH_DELAY_MS = 250;
/** Grouping visits every degraded file, so the delay grows with them: 10 s at 100,000. */
const REFRESH_DELAY_MS_PER_FILE = 0.1;
/** Files that are found unrepairable within this time share one alert. */
const ALERT_DELAY_MS = 60_000;

const savedSchema = z.object({ alertedCount: z.int().catch(0) });

/** The live files that could not be read without one account. */
export interface Exposure extends FileGroup {
  /** True if each of the files already requires another replica. */
  isTopUpPending: boolean;
}

/** Covers live files only. */
interface RedundancyState {
  /** Null until the first scan has ended. */
  summary: {
    underReplicatedCount: number;
    unavailableCount: number;
    unrepairableCount: number;
  } | null;
  filesByCondition: Map<FileCondition, FileGroup>;
}

/** The accounts that are the only holder of some chunk of the current version. */
function listSoleHolderIds({ holderGroups }: FileSummary, removedAccountIds: string[]): string[] {
  const accountIds = holderGroups
    .map((holderIds) => holderIds.filter((id) => !removedAccountIds.includes(id)))
    .flatMap((holderIds) => (holderIds.length === 1 ? holderIds : []));
  return [...new Set(accountIds)];
}

/** Knows, from the catalog alone, which files lack replicas and which depend on one account. */
export class RedundancyMonitor implements Service {
  readonly store = createStore<RedundancyState>(() => ({
    summary: null,
    filesByCondition: new Map(),
  }));
  readonly assessments: FileScan<FileAssessment>;

  private readonly saved;
  private readonly refreshTask = new CoalescedTask(() => this.updateStore());
  private readonly alertThrottle = createThrottle(() => this.alertIfWorse(), ALERT_DELAY_MS);
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly core: Core) {
    const { catalog, accounts, ports } = core;
    this.saved = createPersistedStore(ports.keyValue, 'redundancy', savedSchema);
    this.assessments = new FileScan(catalog, {
      listAccountIds: () => listRemovedAccountIds(accounts),
      isCandidate: mayLackReplicas,
      deriveValue: assessFile,
    });
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  start(): void {
    const { catalog, accounts } = this.core;
    this.subscriptions = [
      catalog.changes.subscribe(() => this.scheduleRefresh()),
      accounts.availabilityChanges.subscribe(() => this.scheduleRefresh()),
    ];
    this.scheduleRefresh();
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.refreshTimer);
    await this.refreshTask.waitUntilIdle();
    this.alertThrottle.cancel();
  }

  refreshSummary(): Promise<void> {
    return this.refreshTask.requestRun();
  }

  /** Emits a pending alert now, for work after which the process may be suspended. */
  async flushAlert(): Promise<void> {
    await this.refreshSummary();
    this.alertThrottle.flush();
  }

  /** By account id. An account on which no file depends has no entry. */
  async computeExposure(): Promise<Map<string, Exposure>> {
    const removedAccountIds = listRemovedAccountIds(this.core.accounts);
    const groups = await groupLiveFilesBySummary(this.core.catalog, (summary) =>
      listSoleHolderIds(summary, removedAccountIds),
    );
    await this.assessments.refreshValues();
    const lacksReplicas = ({ id }: FileItem) =>
      (this.assessments.values.get(id)?.condition ?? 'healthy') !== 'healthy';
    const exposures = new Map<string, Exposure>();
    groups.forEach((group, accountId) =>
      exposures.set(accountId, { ...group, isTopUpPending: group.files.every(lacksReplicas) }),
    );
    return exposures;
  }

  private scheduleRefresh(): void {
    const delayMs = this.assessments.values.size * REFRESH_DELAY_MS_PER_FILE;
    this.refreshTimer ??= setTimeout(
      () => {
        this.refreshTimer = undefined;
        this.refreshSummary().catch(this.core.ports.reportCrash);
      },
      Math.max(MIN_REFRESH_DELAY_MS, delayMs),
    );
  }

  private async updateStore(): Promise<void> {
    const filesByCondition = await this.assessments.groupLiveFiles(({ condition }) => [condition]);
    const countFiles = (key: FileCondition) => filesByCondition.get(key)?.files.length ?? 0;
    const summary = {
      underReplicatedCount: countFiles('underReplicated'),
      unavailableCount: countFiles('unavailable'),
      unrepairableCount: countFiles('unrepairable'),
    };
    this.store.setState({ summary, filesByCondition });
    const { alertedCount } = this.saved.getState();
    if (summary.unrepairableCount > alertedCount) this.alertThrottle.schedule();
    if (summary.unrepairableCount < alertedCount) this.saveAlertedCount(summary.unrepairableCount);
  }

  private alertIfWorse(): void {
    const count = this.store.getState().summary?.unrepairableCount ?? 0;
    if (count <= this.saved.getState().alertedCount) return;
    this.core.alerts.emit({ kind: 'filesUnrepairable', count });
    this.saveAlertedCount(count);
  }

  private saveAlertedCount(alertedCount: number): void {
    this.saved.update({ alertedCount }).catch(this.core.ports.reportCrash);
  }
}
