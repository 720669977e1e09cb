import { z } from 'zod';
import { clearDeletedFolders, resolveFolderCollisions } from '../catalog/folder-collisions';
import { EngineError } from '../common/errors';
import { createId } from '../common/ids';
import { createPersistedStore } from '../common/persisted-store';
import type { AccountSync } from './account-sync';
import { FormerPools } from './former-pools';
import type { IndexDependencies } from './index-dependencies';
import {
  discoverPools,
  readFolderFields,
  readKeyFiles,
  type DiscoveredPool,
} from './pool-discovery';

const savedSchema = z.object({
  poolId: z.string().nullable().catch(null),
  /** True from finding a pool until its index has been read. */
  isAdopting: z.boolean().catch(false),
  isPoolFound: z.boolean().catch(false),
  /** Pools that the user chose to leave separate. */
  ignoredPoolIds: z.array(z.string()).catch([]),
});

export interface OtherPool {
  poolId: string;
  accountIds: string[];
  isEncrypted: boolean;
  /** True once the user has chosen to leave it separate. */
  isIgnored: boolean;
}

/** The most recently used pool with files comes first. Empty pools go by id, so that devices agree. */
function comparePools(left: DiscoveredPool, right: DiscoveredPool): number {
  if (left.hasFiles !== right.hasFiles) return left.hasFiles ? -1 : 1;
  const ageDifference = left.hasFiles ? right.modifiedAt - left.modifiedAt : 0;
  return ageDifference || (left.poolId < right.poolId ? -1 : 1);
}

/** Decides which of the pools on the accounts this device belongs to. */
export class PoolSelection {
  readonly saved;
  /** The unencrypted index files of a pool that the user chose to merge. */
  approvedNames: string[] = [];

  private readonly formerPools;
  private readonly poolsByAccount = new Map<string, DiscoveredPool[]>();
  /** Adopted as holding files. One that then yields none is not adopted a second time. */
  private readonly triedPoolIds = new Set<string>();

  constructor(
    private readonly deps: IndexDependencies,
    private readonly signal: AbortSignal,
  ) {
    this.saved = createPersistedStore(deps.ports.keyValue, 'pool', savedSchema);
    this.formerPools = new FormerPools(deps);
  }

  async inspectAccount(accountId: string): Promise<void> {
    const { poolId, isAdopting } = this.saved.getState();
    const skippedPoolId = isAdopting || !this.deps.catalog.hasFiles() ? null : poolId;
    const pools = await discoverPools(this.deps, accountId, skippedPoolId, this.signal);
    this.poolsByAccount.set(accountId, pools);
  }

  /** Adopts a discovered pool, or creates one. A device that holds files never changes pool by itself. */
  async selectPool(): Promise<void> {
    const { poolId, isAdopting, ignoredPoolIds } = this.saved.getState();
    const pools = this.listDiscoveredPools();
    const isEveryAccountInspected = this.listAccountIds().every((id) =>
      this.poolsByAccount.has(id),
    );
    const isAdoptedPoolGone =
      isAdopting && isEveryAccountInspected && !pools.some((pool) => pool.poolId === poolId);
    if (poolId !== null && this.deps.catalog.hasFiles()) {
      if (isAdoptedPoolGone) await this.finishAdoption();
      return;
    }
    const untriedPools = pools.filter((pool) => !this.triedPoolIds.has(pool.poolId));
    // The catalog lacks the files of its own pool after the cache was lost.
    if (untriedPools.some((pool) => pool.poolId === poolId && pool.hasFiles)) return;
    const [best] = untriedPools
      .filter((pool) => pool.poolId !== poolId && !ignoredPoolIds.includes(pool.poolId))
      .sort(comparePools);

    if (poolId === null || isAdoptedPoolGone) {
      if (best) await this.adoptPool(best);
      else if (isEveryAccountInspected) await this.createPool();
    } else if (!isAdopting && best && (best.hasFiles || best.poolId < poolId)) {
      await this.adoptPool(best);
    }
  }

  finishAdoption(): Promise<void> {
    const { poolId } = this.saved.getState();
    const adopted = this.listDiscoveredPools().find(
      (pool) => pool.poolId === poolId && pool.hasFiles,
    );
    if (adopted) this.triedPoolIds.add(adopted.poolId);
    return this.saved.update({ isAdopting: false, isPoolFound: this.deps.catalog.hasFiles() });
  }

  createPool(): Promise<void> {
    return this.saved.update({
      poolId: `pool-${createId(this.deps.ports.crypto)}`,
      isAdopting: false,
    });
  }

  ignorePool(poolId: string): Promise<void> {
    return this.saved.update({ ignoredPoolIds: [...this.saved.getState().ignoredPoolIds, poolId] });
  }

  /** Moves this device, with all its records, into another pool. */
  async joinPool(poolId: string, password: string | undefined): Promise<void> {
    const { deps, signal } = this;
    const formerPoolId = this.saved.getState().poolId;
    const targets = await this.discoverPool(poolId);
    const [newestTarget] = targets.sort(comparePools);
    if (!newestTarget) throw new EngineError('poolNotReady');
    if (targets.some((pool) => pool.needsUpdate)) throw new EngineError('updateNeeded');

    const keyFiles = (
      await Promise.all(targets.map((pool) => readKeyFiles(deps, pool, signal)))
    ).flat();
    const isEncrypted = targets.some((pool) => pool.isEncrypted);
    const opened = isEncrypted ? await deps.keyring.openKeyFiles(keyFiles, password) : null;
    const folderFields = await readFolderFields(deps, newestTarget, opened?.keys, signal);
    await resolveFolderCollisions(deps.catalog, folderFields);

    this.approvedNames = targets.flatMap((pool) => pool.files.map(({ name }) => name));
    const hasFormerPool = formerPoolId !== null && formerPoolId !== poolId;
    // Recorded before the pool changes, so that a kill cannot leave the former index unknown.
    if (hasFormerPool) await this.formerPools.recordMerge(formerPoolId, 0);
    const ignoredPoolIds = this.saved.getState().ignoredPoolIds.filter((id) => id !== formerPoolId);
    await this.saved.update({ poolId, isAdopting: false, ignoredPoolIds });
    if (opened) await deps.keyring.addKeys(opened);
    if (!hasFormerPool) return;
    // This device may have published to the former pool until a moment ago, so it is listed last.
    const times = (await this.discoverPool(formerPoolId)).map((pool) => pool.modifiedAt);
    await this.formerPools.recordMerge(formerPoolId, Math.max(0, ...times));
  }

  /** Deletes the unencrypted indexes that former pools left on the account of `sync`. */
  async deleteFormerIndexes(sync: AccountSync): Promise<void> {
    const { accountId, poolId } = sync.index;
    for (const pool of this.formerPools.listUncheckedPools(accountId)) {
      if (pool.id === poolId || this.saved.getState().ignoredPoolIds.includes(pool.id)) continue;
      await this.formerPools.deletePlainIndex(pool, sync);
      await this.inspectAccount(accountId);
    }
  }

  /** Changes to a pool that was found or imported. */
  async switchPool(state: { poolId: string; isAdopting?: boolean }): Promise<void> {
    const { catalog } = this.deps;
    const isOtherPool = state.poolId !== this.saved.getState().poolId;
    if (isOtherPool && !catalog.hasFiles()) clearDeletedFolders(catalog);
    await Promise.all([catalog.flush(), this.saved.update(state)]);
  }

  /** A former pool is listed again if it may hold records that the merge did not include. */
  listOtherPools(): OtherPool[] {
    const { poolId: ownPoolId, ignoredPoolIds } = this.saved.getState();
    const pools = this.listDiscoveredPools().filter(
      (pool) => pool.hasFiles && pool.poolId !== ownPoolId && !this.formerPools.isMerged(pool),
    );
    return Array.from(new Set(pools.map((pool) => pool.poolId)), (poolId) => {
      const matches = pools.filter((pool) => pool.poolId === poolId);
      return {
        poolId,
        accountIds: matches.map((pool) => pool.accountId),
        isEncrypted: matches.some((pool) => pool.isEncrypted),
        isIgnored: ignoredPoolIds.includes(poolId),
      };
    });
  }

  /** The signed-in accounts, reachable or not. */
  listAccountIds(): string[] {
    return this.deps.accounts
      .listAccounts()
      .filter((account) => account.isSignedIn)
      .map(({ id }) => id);
  }

  private adoptPool({ poolId }: DiscoveredPool): Promise<void> {
    return this.switchPool({ poolId, isAdopting: true });
  }

  /** The pool's present index on each usable account that has one. */
  private async discoverPool(poolId: string): Promise<DiscoveredPool[]> {
    const discoveries = this.deps.accounts
      .listUsableAccounts()
      .map(({ id }) => discoverPools(this.deps, id, null, this.signal));
    return (await Promise.all(discoveries)).flat().filter((pool) => pool.poolId === poolId);
  }

  private listDiscoveredPools(): DiscoveredPool[] {
    return this.listAccountIds().flatMap((id) => this.poolsByAccount.get(id) ?? []);
  }
}
