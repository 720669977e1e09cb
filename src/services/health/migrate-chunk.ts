import type { ChunkRef } from '../catalog/model';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { copyChunk } from '../transfers/replication/copy-chunk';
import { verifyReplica } from '../transfers/replication/verify-replica';
import { listMigrationTargets } from './migration-plan';
import { readChunkState, verifyStoredReplicas } from './repair-chunk';

interface MigrateOptions {
  /** The migration's source account. */
  accountId: string;
  signal: AbortSignal;
}

/** True if the chunk would lack a replica without the account, and another account could hold it. */
function needsReplacement(core: Core, ref: ChunkRef, accountId: string): boolean {
  const { holderIds, requiredCopies } = readChunkState(core, ref);
  return (
    holderIds.filter((id) => id !== accountId).length < requiredCopies &&
    listMigrationTargets(core, accountId).some(({ id }) => !holderIds.includes(id))
  );
}

async function addVerifiedReplica(
  core: Core,
  ref: ChunkRef,
  { accountId, signal }: MigrateOptions,
): Promise<void> {
  const replica = await copyChunk(core, ref, { excludedAccountIds: [accountId], signal });
  if ((await verifyReplica(core, ref, replica, { depth: 'hash', signal })) !== 'stored') {
    core.catalog.removeReplica(ref, replica.id);
    throw new EngineError('verificationFailed');
  }
}

/**
 * Removes the chunk's replicas from the account, after a replica on another account has just been
 * verified by hash. Safe to repeat after an interruption at any step.
 */
export async function migrateChunk(
  core: Core,
  ref: ChunkRef,
  { accountId, signal }: MigrateOptions,
): Promise<void> {
  const intactCount = await verifyStoredReplicas(core, ref, {
    signal,
    excludedAccountId: accountId,
  });
  if (intactCount === 0 || needsReplacement(core, ref, accountId)) {
    await addVerifiedReplica(core, ref, { accountId, signal });
  }
  for (const replica of readChunkState(core, ref).replicas) {
    if (replica.accountId === accountId) core.catalog.removeReplica(ref, replica.id);
  }
  // If another device has removed the other replicas, no removal takes effect without a new one.
  if (readChunkState(core, ref).holderIds.includes(accountId)) {
    await addVerifiedReplica(core, ref, { accountId, signal });
  }
}
