import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { raceWithAbort, withChildController } from '../../utils/async';
import { createThrottle } from '../../utils/throttle';
import { sumStoredBytes } from '../cleanup/stored-bytes';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import { LARGE_BATCH_BYTES } from '../transfers/create-transfer';
import type { RedundancyMonitor } from './redundancy-monitor';
import { ReplicaAudit, type CheckDepth } from './replica-audit';
import type { ReplicaRepair } from './replica-repair';

const PROGRESS_INTERVAL_MS = 100;

/** The counts are of replicas. */
const reportSchema = z.object({
  depth: z.enum(['light', 'deep']),
  finishedAt: z.number(),
  wasStopped: z.boolean(),
  checkedCount: z.int(),
  missingCount: z.int(),
  damagedCount: z.int(),
  repairedCount: z.int(),
  uncheckedAccountIds: z.array(z.string()),
});
const historySchema = z.object({ lastReport: reportSchema.nullable().catch(null) });

export type CheckReport = z.infer<typeof reportSchema>;

export interface CheckProgress {
  depth: CheckDepth;
  phase: 'preparing' | 'checking' | 'repairing';
  doneCount: number;
  totalCount: number;
}

interface CheckOptions {
  depth: CheckDepth;
  /** Without it, a deep check stops on mobile data, and a large repair is left for Wi-Fi. */
  allowsCellular?: boolean;
  signal?: AbortSignal;
}

/** Runs one file check at a time: finds missing and damaged replicas, then repairs them. */
export class HealthCheck implements Service {
  /** `progress` is null while no check runs. */
  readonly store = createStore<{ progress: CheckProgress | null }>(() => ({ progress: null }));
  readonly history;

  private pendingReport: Promise<CheckReport> | null = null;
  private controller: AbortController | undefined;
  private needsWifi = false;

  constructor(
    private readonly core: Core,
    private readonly redundancy: RedundancyMonitor,
    private readonly repair: ReplicaRepair,
  ) {
    this.history = createPersistedStore(core.ports.keyValue, 'health-check', historySchema);
  }

  load(): Promise<void> {
    return this.history.load();
  }

  stop(): Promise<void> {
    return this.stopCheck();
  }

  /** Joins the running check, if there is one. A stopped check also resolves to its report. */
  runCheck(options: CheckOptions): Promise<CheckReport> {
    this.pendingReport ??= withChildController(options.signal, (controller) => {
      this.controller = controller;
      this.needsWifi = options.depth === 'deep' && !options.allowsCellular;
      const abortIfBlocked = () => {
        if (!this.isNetworkAllowed()) controller.abort();
      };
      const unsubscribe = this.core.ports.device.subscribe(abortIfBlocked);
      abortIfBlocked();
      return this.checkAndRepair(options, controller.signal).finally(() => {
        unsubscribe();
        this.pendingReport = null;
        this.store.setState({ progress: null });
      });
    });
    return this.pendingReport;
  }

  async stopCheck(): Promise<void> {
    this.controller?.abort();
    await this.pendingReport;
  }

  private isNetworkAllowed(): boolean {
    return !this.needsWifi || this.core.ports.device.getState().network !== 'cellular';
  }

  private async checkAndRepair(options: CheckOptions, signal: AbortSignal): Promise<CheckReport> {
    const { depth } = options;
    let progress: CheckProgress = { depth, phase: 'preparing', doneCount: 0, totalCount: 0 };
    const storeUpdate = createThrottle(
      () => this.store.setState({ progress }),
      PROGRESS_INTERVAL_MS,
    );
    const setProgress = (phase: CheckProgress['phase'], doneCount: number, totalCount: number) => {
      progress = { depth, phase, doneCount, totalCount };
      storeUpdate.schedule();
    };
    const audit: ReplicaAudit = new ReplicaAudit(this.core, {
      depth,
      signal,
      onProgress: () => setProgress('checking', audit.checkedCount, audit.totalCount),
    });

    storeUpdate.flush();
    try {
      await raceWithAbort(this.refreshPool(depth), signal);
      await audit.checkReplicas();
      await this.repairChunks(options, signal, (doneCount, totalCount) =>
        setProgress('repairing', doneCount, totalCount),
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      storeUpdate.cancel();
    }
    return this.saveReport(audit, depth, signal.aborted);
  }

  /** A stale catalog would list replicas that another device has since moved or purged. */
  private async refreshPool(depth: CheckDepth): Promise<void> {
    const { accountMonitor, poolIndex } = this.core;
    await accountMonitor.refreshAccounts();
    if (depth === 'deep' && this.isNetworkAllowed()) await poolIndex.verifyIndexes();
    else await poolIndex.sync();
  }

  private async repairChunks(
    { allowsCellular }: CheckOptions,
    signal: AbortSignal,
    onProgress: (doneCount: number, totalCount: number) => void,
  ): Promise<void> {
    const chunks = await this.repair.listRepairableChunks();
    const totalBytes = sumStoredBytes(chunks);
    this.needsWifi = !allowsCellular && totalBytes >= LARGE_BATCH_BYTES;
    if (chunks.length === 0 || !this.isNetworkAllowed()) return;
    let doneCount = 0;
    onProgress(doneCount, chunks.length);
    await this.repair.repairChunks(chunks, signal, () => onProgress(++doneCount, chunks.length));
  }

  private async saveReport(audit: ReplicaAudit, depth: CheckDepth, wasStopped: boolean) {
    const lastReport: CheckReport = {
      depth,
      wasStopped,
      finishedAt: this.core.ports.clock.getTime(),
      checkedCount: audit.checkedCount,
      missingCount: audit.counts.missing,
      damagedCount: audit.counts.damaged,
      repairedCount: await audit.countReplacedReplicas(),
      uncheckedAccountIds: [...audit.uncheckedAccountIds],
    };
    await this.core.catalog.flush();
    await this.redundancy.flushAlert();
    await this.history.update({ lastReport });
    return lastReport;
  }
}
