import type { Account } from '../accounts/account';
import type { ChunkRef } from '../catalog/model';
import { sumStoredBytes } from '../cleanup/stored-bytes';
import type { Core } from '../core';
import { computeShortfallBytes, listTargetAccounts, type PlannedReplica } from './capacity';
import { forEachChunk, listHolderIds, listRemovedAccountIds } from './chunks';

export interface MigrationPlan {
  /** The chunks that have a stored replica on the source account. */
  chunks: { ref: ChunkRef; storedBytes: number }[];
  totalBytes: number;
  /** How much more space the other accounts need. */
  shortfallBytes: number;
  /** Live files that will have fewer replicas than required, since every other account has one. */
  reducedFileCount: number;
  /** Live files that cannot be moved, because a chunk has only bad replicas. */
  unmovableFileCount: number;
}

export function listMigrationTargets(core: Core, sourceAccountId: string): Account[] {
  return listTargetAccounts(core).filter(({ id }) => id !== sourceAccountId);
}

/** Works out, from the catalog alone, what moving everything off the account takes. */
export async function planMigration(core: Core, accountId: string): Promise<MigrationPlan> {
  const { accounts, catalog } = core;
  const targets = listMigrationTargets(core, accountId);
  const removedAccountIds = listRemovedAccountIds(accounts);
  const signedInAccounts = accounts.listAccounts().filter(({ isSignedIn }) => isSignedIn);
  const chunks: MigrationPlan['chunks'] = [];
  const newReplicas: PlannedReplica[] = [];
  const reducedFileIds = new Set<string>();
  const unmovableFileIds = new Set<string>();
  const addIfLive = (fileIds: Set<string>, { fileId, versionId }: ChunkRef) => {
    const file = catalog.getFile(fileId);
    if (file?.currentVersionId === versionId && catalog.isFileLive(file)) fileIds.add(fileId);
  };

  await forEachChunk(catalog, (chunk, ref, { requiredCopies }) => {
    if (!chunk.replicas.some((replica) => replica.accountId === accountId)) return;
    const holderIds = listHolderIds(chunk, removedAccountIds);
    if (holderIds.length === 0) addIfLive(unmovableFileIds, ref);
    if (!holderIds.includes(accountId)) return;

    chunks.push({ ref, storedBytes: chunk.storedBytes });
    const otherHolderIds = holderIds.filter((id) => id !== accountId);
    const canVerifyElsewhere = signedInAccounts.some(({ id }) => otherHolderIds.includes(id));
    const isUnderReplicated = otherHolderIds.length < requiredCopies;
    const hasTarget = targets.some(({ id }) => !holderIds.includes(id));
    if (!canVerifyElsewhere || (isUnderReplicated && hasTarget)) {
      newReplicas.push({ storedBytes: chunk.storedBytes, holderIds });
    } else if (isUnderReplicated) {
      addIfLive(reducedFileIds, ref);
    }
  });
  return {
    chunks,
    totalBytes: sumStoredBytes(chunks),
    shortfallBytes: await computeShortfallBytes(core, targets, newReplicas),
    reducedFileCount: reducedFileIds.size,
    unmovableFileCount: unmovableFileIds.size,
  };
}
