import { isStorageError } from '../../../ports/storage';
import type { Chunk, ChunkRef, Replica, ReplicaState } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { hashReplica } from '../download/hash-replica';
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

interface VerificationTarget {
  replica: Replica;
  chunk: Chunk;
  keyId: string | null;
}

async function readBack(
  context: TransferContext,
  target: VerificationTarget,
  signal: AbortSignal | undefined,
): Promise<ReplicaState> {
  try {
    const sha256 = await hashReplica(context, { ...target, origin: 'user', signal });
    return sha256 === target.chunk.sha256 ? 'stored' : 'damaged';
  } catch (error) {
    if (isStorageError(error, 'missing')) return 'missing';
    throw error;
  }
}

async function determineState(
  context: TransferContext,
  target: VerificationTarget,
  { depth, signal }: VerifyOptions,
): Promise<ReplicaState> {
  const { replica, chunk } = target;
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
  // Only a read-back may mark a replica as damaged, or restore its `stored` state.
  if (isMetadataEnough && isMatch && replica.state === 'stored') return 'stored';
  return readBack(context, target, signal);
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
  const version = catalog.getVersion(ref.fileId, ref.versionId);
  const chunk = version?.chunks[ref.chunkIndex];
  if (!version || !chunk) throw new EngineError('fileRemoved');
  const state = await determineState(context, { replica, chunk, keyId: version.keyId }, options);
  if (state !== replica.state) {
    catalog.updateReplica(ref, replica.id, { state, checkedAt: ports.clock.getTime() });
  }
  return state;
}
