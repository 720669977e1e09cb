import { createStore } from 'zustand/vanilla';
import { sleep } from '../../utils/async';
import { CoalescedTask } from '../../utils/coalesced-task';
import { getOrCreate } from '../../utils/maps';
import { FILE_KIND } from '../catalog/record';
import { EngineError, ignoreExpectedError } from '../common/errors';
import type { AccountIndex } from './account-index';
import { AccountSync, type SyncCoordinator } from './account-sync';
import type { IndexDependencies } from './index-dependencies';
import { isCompletelyMerged } from './merge-index';
import { PoolSelection, type OtherPool } from './pool-selection';
import { SyncSchedule } from './sync-schedule';

/** Bounds the loops that repeat until nothing changes, which continuous edits would keep alive. */
const MAX_PASS_COUNT = 5;
const PROVIDER_CLOCK_RESOLUTION_MS = 1000;

export interface PoolIndexState {
  poolId: string | null;
  /**
   * `connecting`: no account's index has been read yet. `keysUnavailable`: the secure store failed
   * and is retried. `keysMissing`: an encrypted index was found without its key file.
   */
  status:
    'connecting' | 'ready' | 'passwordNeeded' | 'keysUnavailable' | 'keysMissing' | 'updateNeeded';
  /** True from adopting a pool that holds files until `acknowledgePoolFound`. */
  isPoolFound: boolean;
  /** Other pools with files on the signed-in accounts. They stay untouched unless merged. */
  otherPools: OtherPool[];
  /** The accounts of this encrypted pool on which an unencrypted index waits for `mergePlainIndexes`. */
  plainIndexAccountIds: string[];
}

/** Keeps the catalog and the index on every account in step. */
export class PoolIndex {
  readonly store = createStore<PoolIndexState>(() => ({
    poolId: null,
    status: 'connecting',
    isPoolFound: false,
    otherPools: [],
    plainIndexAccountIds: [],
  }));

  private readonly controller = new AbortController();
  private readonly selection: PoolSelection;
  private readonly schedule: SyncSchedule;
  /** By account id. */
  private readonly tasks = new Map<string, CoalescedTask>();
  private readonly syncs = new Map<string, AccountSync>();
  private readonly inspectedAccountIds = new Set<string>();
  private readonly coordinator: SyncCoordinator = {
    handleMerge: (index) => this.handleMerge(index),
    isWritable: () => this.getStatus() === 'ready',
    isConfirmed: (fileId, accountId) => this.hasReached(fileId, accountId, 'confirmedSequence'),
    deleteFormerIndexes: async (sync) => {
      await this.selection.deleteFormerIndexes(sync);
      this.updateStore();
    },
  };

  constructor(private readonly deps: IndexDependencies) {
    this.selection = new PoolSelection(deps, this.controller.signal);
    this.schedule = new SyncSchedule(deps, {
      syncPending: () => void this.syncAccounts(this.listPendingAccountIds()),
      refreshAll: () => {
        this.inspectedAccountIds.clear();
        void this.syncAccounts(this.listUsableAccountIds());
      },
    });
    this.selection.saved.subscribe((state, previous) => {
      if (state.poolId !== previous.poolId) this.discardSyncs(() => true);
      this.updateStore();
    });
    deps.keyring.store.subscribe(({ status }) => {
      if (status === 'locked') this.syncs.forEach((sync) => (sync.hasMerged = false));
      this.updateStore();
    });
  }

  async load(): Promise<void> {
    await this.selection.saved.load();
    this.updateStore();
  }

  start(): void {
    this.schedule.start();
  }

  /** Resolves when every request has ended. */
  async stop(): Promise<void> {
    this.schedule.stop();
    this.controller.abort();
    await Promise.all([
      ...Array.from(this.syncs.values(), (sync) => sync.stop()),
      ...Array.from(this.tasks.values(), (task) => task.waitUntilIdle()),
    ]);
  }

  /** Null while nothing may be written to the accounts; `store` tells why, and when that ends. */
  getWritablePoolId(): string | null {
    const { status, poolId } = this.store.getState();
    return status === 'ready' ? poolId : null;
  }

  /** An estimate. */
  getSnapshotBytes(): number {
    return this.deps.catalog.records.totalLength;
  }

  /** Merges from, then publishes to, every usable account. A failing account rejects nothing. */
  async sync(): Promise<void> {
    const syncIfBehind = async (accountId: string) => {
      const sync = this.syncs.get(accountId);
      const isBehind = sync
        ? sync.outcome !== 'failed' && !this.isPublished(sync)
        : this.inspectedAccountIds.has(accountId);
      if (isBehind) await this.syncAccounts([accountId]);
    };
    await this.syncAccounts(this.listUsableAccountIds());
    // Passes on to each account what was learnt from the others.
    await Promise.all(this.listUsableAccountIds().map(syncIfBehind));
  }

  /** Syncs, and also waits for remote deletions and folding, which otherwise run in the background. */
  async runMaintenance(): Promise<void> {
    const { records } = this.deps.catalog;
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
      const { sequence } = records;
      await this.sync();
      await Promise.all(Array.from(this.syncs.values(), (sync) => sync.waitUntilIdle()));
      if (records.sequence === sequence) return;
    }
  }

  /** True if the latest sync read every usable account, and there is at least one. */
  isUpToDate(): boolean {
    const outcomes = this.listUsableAccountIds().map(
      (id) => this.syncs.get(id)?.outcome ?? 'failed',
    );
    return this.getStatus() === 'ready' && outcomes.length > 0 && !outcomes.includes('failed');
  }

  /** Like `isUpToDate`, but also false while any account of the pool is not usable. */
  hasReadEveryAccount(): boolean {
    const accountCount = this.deps.accounts.listAccounts().length;
    return this.isUpToDate() && this.listUsableAccountIds().length === accountCount;
  }

  /** True if, as of the latest sync, each account's index lists the file as it is now. */
  isFilePublished(fileId: string, accountIds: string[]): boolean {
    return accountIds.every(
      (id) =>
        this.syncs.get(id)?.outcome !== 'failed' &&
        this.hasReached(fileId, id, 'publishedSequence'),
    );
  }

  /**
   * Downloads every account's index afresh and republishes what it lacks. Resolves to true only if
   * every account of the pool is signed in and was read completely and undamaged.
   */
  async verifyIndexes(): Promise<boolean> {
    await this.sync();
    const syncs = this.listUsableAccountIds().flatMap((id) => this.syncs.get(id) ?? []);
    await Promise.all(syncs.map((sync) => sync.sync({ shouldReadAgain: true })));
    this.handleSyncEnd();
    const verifiedIds = syncs
      .filter((sync) => sync.outcome !== 'failed' && isCompletelyMerged(sync.index))
      .map((sync) => sync.index.accountId);
    return (
      this.isUpToDate() &&
      this.deps.accounts.listAccounts().every(({ id }) => verifiedIds.includes(id))
    );
  }

  acknowledgePoolFound(): Promise<void> {
    return this.selection.saved.update({ isPoolFound: false });
  }

  /** Merges with one of `otherPools`. An encrypted one needs its password, which then serves both. */
  async mergePool(poolId: string, password?: string): Promise<void> {
    await this.sync();
    if (this.getStatus() !== 'ready') throw new EngineError('poolNotReady');
    await this.selection.joinPool(poolId, password);
    // A new device adopts the pool that was written last, which must not tie with the former one.
    await sleep(PROVIDER_CLOCK_RESOLUTION_MS);
    await this.sync();
  }

  keepPoolSeparate(poolId: string): Promise<void> {
    return this.selection.ignorePool(poolId);
  }

  /** For a user who cannot open the pool that was found: leaves it untouched and starts another. */
  async startNewPool(): Promise<void> {
    const { poolId, isAdopting } = this.selection.saved.getState();
    if (poolId === null || !isAdopting || this.deps.catalog.hasFiles()) return;
    await this.selection.ignorePool(poolId);
    await this.selection.createPool();
    await this.deps.keyring.retainAccounts([]);
    await this.sync();
  }

  async mergePlainIndexes(): Promise<void> {
    this.syncs.forEach(({ index }) =>
      index.unapprovedNames.forEach((name) => index.approvedNames.add(name)),
    );
    await this.sync();
  }

  /** True if records of `poolId` can be imported without mixing two pools that hold files. */
  canImportPool(poolId: string): boolean {
    const saved = this.selection.saved.getState();
    return saved.poolId === poolId || !(saved.isAdopting || this.deps.catalog.hasFiles());
  }

  adoptImportedPool(poolId: string): Promise<void> {
    return this.selection.switchPool({ poolId });
  }

  private listUsableAccountIds(): string[] {
    if (this.deps.ports.device.getState().network === 'offline') return [];
    return this.deps.accounts.listUsableAccounts().map(({ id }) => id);
  }

  private listPendingAccountIds(): string[] {
    return this.listUsableAccountIds().filter((id) => {
      const sync = this.syncs.get(id);
      return !sync || !this.isPublished(sync) || sync.index.damagedFiles.size > 0;
    });
  }

  private isPublished({ outcome, index }: AccountSync): boolean {
    return (
      outcome === 'published' && index.publishedSequence === this.deps.catalog.records.sequence
    );
  }

  private hasReached(
    fileId: string,
    accountId: string,
    progress: 'publishedSequence' | 'confirmedSequence',
  ): boolean {
    const entry = this.deps.catalog.records.getEntries(FILE_KIND).get(fileId);
    return (
      entry !== undefined && entry.sequence <= (this.syncs.get(accountId)?.index[progress] ?? 0)
    );
  }

  private async syncAccounts(accountIds: string[]): Promise<void> {
    const signedInIds = this.selection.listAccountIds();
    this.discardSyncs((id) => !signedInIds.includes(id));
    this.updateStore();
    const runs = accountIds.map((id) =>
      getOrCreate(this.tasks, id, () => new CoalescedTask(() => this.syncAccount(id))).requestRun(),
    );
    runs.push(this.deps.keyring.retainAccounts(signedInIds));
    await Promise.all(runs.map((run) => run.catch(ignoreExpectedError(this.deps.ports))));
  }

  private async syncAccount(accountId: string): Promise<void> {
    if (this.controller.signal.aborted || !this.listUsableAccountIds().includes(accountId)) return;
    try {
      if (!this.inspectedAccountIds.has(accountId) || !this.deps.catalog.hasFiles()) {
        this.inspectedAccountIds.delete(accountId);
        await this.selection.inspectAccount(accountId);
        this.inspectedAccountIds.add(accountId);
      }
      await this.selection.selectPool();
      const { poolId } = this.selection.saved.getState();
      if (poolId === null || this.controller.signal.aborted) return;
      await getOrCreate(this.syncs, accountId, () => this.createSync(accountId, poolId)).sync();
    } finally {
      this.handleSyncEnd();
    }
  }

  private createSync(accountId: string, poolId: string): AccountSync {
    const sync = new AccountSync(this.deps, this.coordinator, accountId, poolId);
    for (const name of this.selection.approvedNames) sync.index.approvedNames.add(name);
    return sync;
  }

  private discardSyncs(isObsolete: (accountId: string) => boolean): void {
    this.syncs.forEach((sync, accountId) => {
      if (!isObsolete(accountId)) return;
      void sync.stop();
      this.syncs.delete(accountId);
    });
  }

  private async handleMerge(index: AccountIndex): Promise<void> {
    if (this.selection.saved.getState().isAdopting && index.listing.files.length > 0) {
      await this.selection.finishAdoption();
    }
    if (this.getStatus() === 'ready') this.deps.accounts.registerAccounts();
    this.updateStore();
  }

  private handleSyncEnd(): void {
    this.updateStore();
    const syncs = this.listUsableAccountIds().map((id) => this.syncs.get(id));
    // A deletion on one account can be waiting for the sync of another.
    for (const sync of syncs) void sync?.deleteGarbage();
    const isSettled = syncs.every(
      (sync) => sync?.outcome === 'published' && sync.index.damagedFiles.size === 0,
    );
    if (isSettled) this.schedule.resetRetryDelay();
    else this.schedule.scheduleRetry();
  }

  private getStatus(): PoolIndexState['status'] {
    const syncs = Array.from(this.syncs.values());
    const keyringStatus = this.deps.keyring.store.getState().status;
    if (syncs.some(({ blocker }) => blocker === 'updateNeeded')) return 'updateNeeded';
    if (keyringStatus === 'locked') return 'passwordNeeded';
    if (keyringStatus === 'unavailable') return 'keysUnavailable';
    if (keyringStatus === 'none' && syncs.some(({ blocker }) => blocker === 'keysMissing'))
      return 'keysMissing';
    const hasMerged = syncs.some((sync) => sync.hasMerged);
    return hasMerged && !this.selection.saved.getState().isAdopting ? 'ready' : 'connecting';
  }

  private updateStore(): void {
    const { poolId, isPoolFound } = this.selection.saved.getState();
    const status = this.getStatus();
    const state: PoolIndexState = {
      poolId,
      status,
      isPoolFound,
      otherPools: status === 'ready' ? this.selection.listOtherPools() : [],
      plainIndexAccountIds: Array.from(this.syncs.values())
        .filter(({ index }) => index.unapprovedNames.length > 0)
        .map(({ index }) => index.accountId),
    };
    if (JSON.stringify(state) !== JSON.stringify(this.store.getState())) this.store.setState(state);
  }
}
