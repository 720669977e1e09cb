import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../ports/device';
import { raceWithAbort, sleep, throwIfAborted } from '../../utils/async';
import { createThrottle } from '../../utils/throttle';
import { isAccountUsable } from '../accounts/account';
import { EngineError, toErrorInfo, type ErrorInfo } from '../common/errors';
import { createPersistedStore } from '../common/persisted-store';
import type { Core, Service } from '../core';
import type { ShareLinks } from '../sharing/share-links';
import { LARGE_BATCH_BYTES } from '../transfers/create-transfer';
import type { WaitReason } from '../transfers/transfer';
import type { ChunkRunner } from './chunk-runner';
import { ConditionalTask } from './conditional-task';
import { migrateChunk } from './migrate-chunk';
import { planMigration, type MigrationPlan } from './migration-plan';

const UPLOAD_POLL_INTERVAL_MS = 1000;
const PROGRESS_INTERVAL_MS = 150;

const migrationSchema = z.object({
  accountId: z.string(),
  totalBytes: z.number(),
  wifiOnly: z.boolean(),
  /** The account's `acceptsUploads` before the migration, which cancelling restores. */
  acceptedUploads: z.boolean(),
});
const savedSchema = z.object({ migration: migrationSchema.nullable().catch(null) });

export type MigrationWaitReason = Exclude<WaitReason, 'charging'>;

interface MigrationProgress {
  /** Null until a pass has scanned the catalog. */
  remainingBytes: number | null;
  waitReason: MigrationWaitReason | null;
  /** Why the latest pass stopped. It is retried by itself. */
  error: ErrorInfo | null;
  /** Above 0 when all else has been moved. Disconnecting is then left to the user. */
  unmovableFileCount: number;
}

const INITIAL_PROGRESS: MigrationProgress = {
  remainingBytes: null,
  waitReason: null,
  error: null,
  unmovableFileCount: 0,
};

/**
 * Moves every replica off one account, then disconnects it. Only the request is saved: what is left
 * to move is read from the catalog, so the migration continues after a restart.
 */
export class AccountMigration implements Service {
  readonly saved;
  readonly progress = createStore(() => INITIAL_PROGRESS);

  private readonly task: ConditionalTask;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly core: Core,
    private readonly chunkRunner: ChunkRunner,
    private readonly links: ShareLinks,
  ) {
    this.saved = createPersistedStore(core.ports.keyValue, 'migration', savedSchema);
    this.task = new ConditionalTask(core.ports, {
      canRun: () => this.migration !== null && this.getWaitReason() === null,
      run: (signal) => this.runPass(signal),
    });
  }

  private get migration() {
    return this.saved.getState().migration;
  }

  load(): Promise<void> {
    return this.saved.load();
  }

  start(): void {
    const { accounts, poolIndex, ports, transfers } = this.core;
    const sources = [
      accounts.availabilityChanges,
      poolIndex.store,
      ports.device,
      transfers.controls,
    ];
    this.subscriptions = sources.map((source) => source.subscribe(() => this.resumeMigration()));
    this.resumeMigration();
  }

  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.task.stop();
  }

  runBackgroundWork(signal: AbortSignal): Promise<void> {
    return this.task.runInBackground(signal);
  }

  /** Resolves once the request is durable. Rejects, changing nothing, if the others lack room. */
  async startMigration(accountId: string): Promise<void> {
    const { accounts, accountMonitor, poolIndex } = this.core;
    await accountMonitor.refreshAccounts();
    await poolIndex.sync();
    const { totalBytes, shortfallBytes } = await planMigration(this.core, accountId);
    if (this.migration) {
      const name = accounts.getAccount(this.migration.accountId)?.label ?? '';
      throw new EngineError('migrationRunning', { name });
    }
    const account = accounts.getAccount(accountId);
    if (!account?.isSignedIn) throw new EngineError('accountUnavailable');
    if (shortfallBytes > 0) {
      throw new EngineError('otherAccountsFull', { missingBytes: shortfallBytes });
    }
    const wifiOnly = totalBytes >= LARGE_BATCH_BYTES;
    this.progress.setState({ ...INITIAL_PROGRESS, remainingBytes: totalBytes });
    await this.saved.update({
      migration: { accountId, totalBytes, wifiOnly, acceptedUploads: account.acceptsUploads },
    });
    this.resumeMigration();
  }

  /** Applies the current conditions, and retries at once after an error. */
  resumeMigration(): void {
    const { accounts, ports } = this.core;
    if (!this.migration) return;
    const account = accounts.getAccount(this.migration.accountId);
    if (!account || account.status === 'removed') {
      // Also completes a removal that a crash interrupted.
      this.completeMigration(this.migration.accountId).catch(ports.reportCrash);
      return;
    }
    // The flag travels with the index, so other devices stop uploading to the account too.
    if (account.acceptsUploads) accounts.updateAccount(account.id, { acceptsUploads: false });
    this.progress.setState({ waitReason: this.getWaitReason() });
    this.task.abortIfBlocked();
    void this.task.requestRun();
  }

  async allowCellular(): Promise<void> {
    if (!this.migration) return;
    await this.saved.update({ migration: { ...this.migration, wifiOnly: false } });
    this.resumeMigration();
  }

  /** What has been moved stays where it is now. */
  async cancelMigration(): Promise<void> {
    if (!this.migration) return;
    const { accountId, acceptedUploads } = this.migration;
    await this.endMigration();
    this.core.accounts.updateAccount(accountId, { acceptsUploads: acceptedUploads });
    await this.core.catalog.flush();
  }

  /** Moves nothing. The account's replicas stay recorded, so connecting it again brings them back. */
  async disconnectAccount(accountId: string): Promise<void> {
    const { accounts, poolIndex } = this.core;
    if (this.migration?.accountId === accountId) await this.endMigration();
    // Another device may have created a link since the last sync.
    await poolIndex.sync();
    await this.links.revokeAccountLinks(accountId);
    // The account keeps an index that lists everything stored on it.
    await poolIndex.sync();
    await accounts.removeAccount(accountId);
  }

  private async completeMigration(accountId: string): Promise<void> {
    await this.core.accounts.removeAccount(accountId);
    await this.endMigration();
  }

  private async endMigration(): Promise<void> {
    const save = this.saved.update({ migration: null });
    this.task.abortIfBlocked();
    this.task.resetRetryDelay();
    await save;
  }

  private getWaitReason(): MigrationWaitReason | null {
    const { accounts, poolIndex, ports, transfers } = this.core;
    const { network } = ports.device.getState();
    if (!this.migration) return null;
    if (transfers.controls.getState().isPausedAll) return 'pausedAll';
    if (network === 'offline') return 'offline';
    if (this.migration.wifiOnly && network !== 'wifi') return 'wifi';
    if (!isAccountUsable(accounts.getAccount(this.migration.accountId))) return 'account';
    return poolIndex.getWritablePoolId() === null ? 'pool' : null;
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    if (!this.migration) return;
    this.progress.setState({ error: null, unmovableFileCount: 0 });
    try {
      await this.migrateAccount(this.migration.accountId, signal);
    } catch (error) {
      if (signal.aborted) return;
      this.progress.setState({ error: toErrorInfo(error) });
      this.task.scheduleRetry(() => this.resumeMigration());
      throw error;
    }
  }

  /** Repeats until a scan finds nothing, since running uploads and merges can still add replicas. */
  private async migrateAccount(accountId: string, signal: AbortSignal): Promise<void> {
    const { accounts, catalog, poolIndex } = this.core;
    const isReceivingUploads = () => (accounts.getAccount(accountId)?.inFlightBytes ?? 0) > 0;
    for (;;) {
      while (isReceivingUploads()) await sleep(UPLOAD_POLL_INTERVAL_MS, signal);
      // Publishes the moves made so far, and only then deletes the old objects.
      await raceWithAbort(poolIndex.runMaintenance(), signal);
      const isPublished = poolIndex.isUpToDate();
      const storedBytes = catalog.getStoredBytes(accountId);
      const plan = await planMigration(this.core, accountId);
      throwIfAborted(signal);
      this.progress.setState({ remainingBytes: plan.totalBytes });

      if (plan.chunks.length > 0) {
        await this.migrateChunks(accountId, plan, signal);
        continue;
      }
      if (!isPublished) throw new EngineError('poolNotReady');
      this.progress.setState({ unmovableFileCount: plan.unmovableFileCount });
      if (plan.unmovableFileCount > 0) return;

      const activeLinkCount = await this.links.revokeAccountLinks(accountId);
      throwIfAborted(signal);
      // Without the account's credentials, a link could never be revoked.
      if (activeLinkCount > 0) throw new EngineError('providerRefused');
      if (isReceivingUploads() || storedBytes !== catalog.getStoredBytes(accountId)) continue;
      return this.completeMigration(accountId);
    }
  }

  private async migrateChunks(accountId: string, plan: MigrationPlan, signal: AbortSignal) {
    let remainingBytes = plan.totalBytes;
    const progressUpdate = createThrottle(
      () => this.progress.setState({ remainingBytes }),
      PROGRESS_INTERVAL_MS,
    );
    const errors = await this.chunkRunner
      .processChunks(plan.chunks, signal, async ({ ref, storedBytes }) => {
        await migrateChunk(this.core, ref, { accountId, signal });
        remainingBytes -= storedBytes;
        progressUpdate.schedule();
      })
      .finally(progressUpdate.flush);
    if (errors.length > 0) throw errors[0];
  }
}
