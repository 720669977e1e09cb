import { isStorageError } from '../../../ports/storage';
import type { Chunk, ChunkRef, Replica, ReplicaState } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { DamagedReplicaError, hashReplica } from '../download/read-replica';
import { canCompareHashes, isMatchingObject } from '../replica-metadata';
import type { TransferContext } from '../transfer-context';

/**
 * `metadata` accepts the provider's size where it has no hash. `hash` then reads the bytes back.
 * `bytes` always reads them back.
 */
type VerificationDepth = 'metadata' | 'hash' | 'bytes';

interface VerifyOptions {
  depth: VerificationDepth;
  signal?: AbortSignal;
}

async function readBack(
  context: TransferContext,
  { storedBytes, sha256 }: Chunk,
  replica: Replica,
  signal: AbortSignal | undefined,
): Promise<ReplicaState> {
  const part = { accountId: replica.accountId, storedBytes, fileBytes: storedBytes };
  try {
    const actualHash = await context.partScheduler.runPart(
      { ...part, origin: 'user' },
      signal,
      () => hashReplica(context, replica, storedBytes, signal),
    );
    return actualHash === sha256 ? 'stored' : 'damaged';
  } catch (error) {
    if (isStorageError(error, 'missing')) return 'missing';
    if (error instanceof DamagedReplicaError) return 'damaged';
    throw error;
  }
}

async function determineState(
  context: TransferContext,
  chunk: Chunk,
  replica: Replica,
  { depth, signal }: VerifyOptions,
): Promise<ReplicaState> {
  const { accountId, remoteId, providerHash } = replica;
  // Always asked first: a provider may still serve the bytes of an object that is in its bin.
  const object = await context.accounts.withConnection(
    accountId,
    ({ storage }) => storage.stat(remoteId, signal),
    { signal },
  );
  if (!object) return 'missing';

  const isMetadataEnough =
    depth === 'metadata' || (depth === 'hash' && canCompareHashes(object.hash, providerHash));
  const isMatch = isMatchingObject(object, { storedBytes: chunk.storedBytes, providerHash });
  // Only the bytes can condemn a replica, and only the bytes can clear a condemned one.
  if (isMetadataEnough && isMatch && replica.state === 'stored') return 'stored';
  return readBack(context, chunk, replica, signal);
}

/**
 * Checks a replica at its provider and records a changed state. Rejects, recording nothing, when
 * the provider gives no definite answer.
 */
export async function verifyReplica(
  context: TransferContext,
  ref: ChunkRef,
  replica: Replica,
  options: VerifyOptions,
): Promise<ReplicaState> {
  const { catalog, ports } = context;
  const chunk = catalog.getChunk(ref);
  if (!chunk) throw new EngineError('fileRemoved');
  const state = await determineState(context, chunk, replica, options);
  if (state !== replica.state) {
    catalog.updateReplica(ref, replica.id, { state, checkedAt: ports.clock.getTime() });
  }
  return state;
}
