import { z } from 'zod';
import type { Row } from '../catalog/table';
import type { AccountSync } from './account-sync';
import { findRedundantFiles } from './former-index';
import type { IndexDependencies } from './index-dependencies';
import { IndexDirectory } from './index-directory';
import { isPlaintextName } from './index-file';
import type { DiscoveredPool } from './pool-discovery';

/** `modifiedAt` is the provider time of the pool's last write before it was last merged. */
const formerPoolSchema = z.object({ modifiedAt: z.number() });

/** The finished deletion of a former pool's unencrypted index on one account. */
const deletionSchema = z.object({
  /** That of the former pool's row, so that the next merge voids this one. */
  modifiedAt: z.number(),
  /** The files that stayed because they read as damaged. */
  damagedNames: z.array(z.string()),
});

type FormerPool = Row<z.infer<typeof formerPoolSchema>>;

function getIndexId(poolId: string, accountId: string): string {
  return `${poolId}/${accountId}`;
}

/** The pools that were merged into this one, and the unencrypted indexes that they left. */
export class FormerPools {
  private readonly pools;
  private readonly deletions;
  /** By index id. Limits reading an index to once for each merge and launch. */
  private readonly checks = new Map<string, { modifiedAt: number; isMerged: boolean }>();

  constructor(private readonly deps: IndexDependencies) {
    this.pools = deps.catalog.getTable('formerPools', formerPoolSchema);
    this.deletions = deps.catalog.getTable('formerIndexDeletions', deletionSchema);
  }

  recordMerge(poolId: string, modifiedAt: number): Promise<void> {
    this.pools.updateRow(poolId, { modifiedAt });
    return this.deps.catalog.flush();
  }

  /** False also for a former pool that was written to after the merge or has unmerged records. */
  isMerged({ poolId, accountId, modifiedAt }: DiscoveredPool): boolean {
    const pool = this.pools.getRow(poolId);
    if (!pool || modifiedAt > pool.modifiedAt) return false;
    return this.getCheck(pool, accountId)?.isMerged ?? true;
  }

  listUncheckedPools(accountId: string): FormerPool[] {
    return this.pools.listRows().filter((pool) => !this.getCheck(pool, accountId));
  }

  /**
   * Deletes the unencrypted index of `pool` on the account of `sync`. An index with any unmerged
   * record stays complete, because it must still rebuild the tree of the device that wrote it.
   */
  async deletePlainIndex(pool: FormerPool, sync: AccountSync): Promise<void> {
    const { accountId, signal } = sync.index;
    const { modifiedAt } = pool;
    const indexId = getIndexId(pool.id, accountId);
    const directory = new IndexDirectory(this.deps, accountId, pool.id, signal);
    // Oldest first, so that an interrupted deletion leaves the latest state of each record.
    const files = (await directory.listObjects()).files
      .filter(({ name }) => this.isDeletionCandidate(pool, indexId, name))
      .sort((left, right) => (left.modifiedAt ?? 0) - (right.modifiedAt ?? 0));

    const redundantFiles = await findRedundantFiles(this.deps, directory, files);
    if (redundantFiles && redundantFiles.length > 0) {
      await sync.confirmEncryptedIndex();
      for (const { remoteId } of redundantFiles) await directory.deleteObject(remoteId);
      const damagedNames = files
        .filter((file) => !redundantFiles.includes(file))
        .map(({ name }) => name);
      this.deletions.updateRow(indexId, { modifiedAt, damagedNames });
    }
    this.checks.set(indexId, { modifiedAt, isMerged: redundantFiles !== null });
  }

  /** A device that is still in `pool` republishes a deleted index, so deleting it again would loop. */
  private isDeletionCandidate(pool: FormerPool, indexId: string, name: string): boolean {
    const deletion = this.deletions.getRow(indexId);
    return deletion?.modifiedAt === pool.modifiedAt
      ? deletion.damagedNames.includes(name)
      : isPlaintextName(name);
  }

  private getCheck(pool: FormerPool, accountId: string): { isMerged: boolean } | undefined {
    const check = this.checks.get(getIndexId(pool.id, accountId));
    return check?.modifiedAt === pool.modifiedAt ? check : undefined;
  }
}
