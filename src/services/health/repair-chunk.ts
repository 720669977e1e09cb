import { isAccountUsable, isAccountWritable } from '../accounts/account';
import { isStored } from '../catalog/file-view';
import type { ChunkRef } from '../catalog/model';
import { EngineError } from '../common/errors';
import type { Core } from '../core';
import { copyChunk } from '../transfers/replication/copy-chunk';
import { verifyReplica } from '../transfers/replication/verify-replica';
import { hasRoomForReplica } from './capacity';
import { listHolderIds, listRemovedAccountIds } from './chunks';

/** The chunk as the catalog has it now. Throws `fileRemoved` if its version is gone. */
export function readChunkState({ catalog, accounts }: Core, ref: ChunkRef) {
  const version = catalog.getVersion(ref.fileId, ref.versionId);
  const chunk = version?.chunks[ref.chunkIndex];
  if (!version || !chunk) throw new EngineError('fileRemoved');
  const holderIds = listHolderIds(chunk, listRemovedAccountIds(accounts));
  return { ...chunk, holderIds, requiredCopies: version.requiredCopies };
}

/** Verifies by hash each stored replica on a usable account. Returns how many are intact. */
export async function verifyStoredReplicas(
  core: Core,
  ref: ChunkRef,
  { signal, excludedAccountId }: { signal: AbortSignal; excludedAccountId?: string },
): Promise<number> {
  const replicas = readChunkState(core, ref).replicas.filter(
    (replica) =>
      isStored(replica) &&
      replica.accountId !== excludedAccountId &&
      isAccountUsable(core.accounts.getAccount(replica.accountId)),
  );
  let intactCount = 0;
  for (const replica of replicas) {
    const state = await verifyReplica(core, ref, replica, { depth: 'hash', signal });
    if (state === 'stored') intactCount++;
  }
  return intactCount;
}

function canAddReplica(core: Core, ref: ChunkRef): boolean {
  const chunk = readChunkState(core, ref);
  const candidates = core.accounts.listAccounts().filter(isAccountWritable);
  return chunk.holderIds.length < chunk.requiredCopies && hasRoomForReplica(candidates, chunk);
}

/**
 * Adds the replicas that the chunk lacks, as far as there is room. Its missing and damaged replicas
 * are removed only after another replica has just proved intact.
 */
export async function repairChunk(core: Core, ref: ChunkRef, signal: AbortSignal): Promise<void> {
  const { requiredCopies } = readChunkState(core, ref);
  let addedCount = 0;
  // Bounded, because an account that corrupts each new replica would otherwise be written forever.
  for (; addedCount < requiredCopies && canAddReplica(core, ref); addedCount++) {
    await copyChunk(core, ref, { signal });
  }
  if (readChunkState(core, ref).replicas.every(isStored)) return;
  if (addedCount === 0 && (await verifyStoredReplicas(core, ref, { signal })) === 0) return;
  for (const replica of readChunkState(core, ref).replicas) {
    if (!isStored(replica)) core.catalog.removeReplica(ref, replica.id);
  }
}
