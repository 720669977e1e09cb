import type { Account } from '../accounts/account';
import { isStored } from '../catalog/file-view';
import type { Chunk, Version } from '../catalog/model';

export interface ReplicaStatus {
  /** The number of accounts that hold the least replicated chunk, up to `requiredCopies`. */
  heldCopies: number;
  requiredCopies: number;
}

export function isChunkHeldBy(chunk: Chunk, account: Pick<Account, 'id' | 'status'>): boolean {
  return (
    account.status !== 'removed' &&
    chunk.replicas.some((replica) => replica.accountId === account.id && isStored(replica))
  );
}

/** Missing and damaged replicas, and those on removed or unlisted accounts, do not count. */
export function getReplicaStatus(
  { chunks, requiredCopies }: Version,
  accounts: readonly Account[],
): ReplicaStatus {
  const heldCopies = chunks.reduce(
    (minCount, chunk) =>
      Math.min(minCount, accounts.filter((account) => isChunkHeldBy(chunk, account)).length),
    requiredCopies,
  );
  return { heldCopies, requiredCopies };
}
