import { isStorageError } from '../../../ports/storage';
import { isAccountWritable } from '../../accounts/account';
import type { Chunk, ChunkRef, Replica } from '../../catalog/model';
import { isEngineError } from '../../common/errors';
import { SpaceReservation } from '../../placement/space-reservation';
import { withGoodReplica } from '../download/read-replica';
import type { TransferContext } from '../transfer-context';
import { createPendingReplica } from '../upload/pending-replica';
import { isAccountFailure, isWorthResuming, putReplica } from '../upload/put-replica';
import type { PendingCopy } from './pending-copies';
import { ReplicaSource, SourceReadError } from './replica-source';

interface CopyOptions {
  excludedAccountIds?: readonly string[];
  signal?: AbortSignal;
}

interface CopyRequest {
  ref: ChunkRef;
  chunk: Chunk;
  sourceReplica: Replica;
  /** Grows by each target account that fails. */
  excludedAccountIds: string[];
  /** The target accounts on which a copy failed verification. Each gets one more attempt. */
  mismatchAccountIds: string[];
  signal: AbortSignal | undefined;
}

function getReadableName({ catalog }: TransferContext, ref: ChunkRef): string | null {
  const version = catalog.getVersion(ref.fileId, ref.versionId);
  const isReadable = version?.keyId === null && version.chunks.length === 1;
  return isReadable ? (catalog.getFile(ref.fileId)?.name ?? null) : null;
}

function listIneligibleAccountIds({ chunk, sourceReplica, excludedAccountIds }: CopyRequest) {
  const holders = [sourceReplica, ...chunk.replicas.filter(({ state }) => state === 'stored')];
  return [...holders.map(({ accountId }) => accountId), ...excludedAccountIds];
}

function canResumeCopy(context: TransferContext, request: CopyRequest, copy: PendingCopy): boolean {
  const { accountId } = copy.replica;
  return (
    isAccountWritable(context.accounts.getAccount(accountId)) &&
    !listIneligibleAccountIds(request).includes(accountId)
  );
}

function createCopy(context: TransferContext, request: CopyRequest): PendingCopy {
  const { placement } = context;
  const { ref, chunk } = request;
  const ineligibleIds = listIneligibleAccountIds(request);
  // An account that lost or damaged this chunk is used again only if there is no other.
  const formerHolderIds = chunk.replicas.map(({ accountId }) => accountId);
  const accountId =
    placement.chooseAccountId(chunk.storedBytes, [...ineligibleIds, ...formerHolderIds]) ??
    placement.chooseAccountId(chunk.storedBytes, ineligibleIds);
  if (!accountId) throw placement.createNoRoomError(chunk.storedBytes);
  const replica = createPendingReplica(context, accountId, {
    readableName: getReadableName(context, ref),
    usesNeutralExtension: request.mismatchAccountIds.includes(accountId),
    chunkOffset: 0,
  });
  return { ref, replica, blockDigests: [] };
}

async function sendCopy(
  context: TransferContext,
  { chunk, sourceReplica, signal }: CopyRequest,
  copy: PendingCopy,
): Promise<Replica> {
  const { pendingCopies } = context;
  pendingCopies.markRunning(copy);
  try {
    const source = new ReplicaSource(context, copy, chunk, sourceReplica);
    const { replica } = await putReplica(context, {
      pending: copy.replica,
      source,
      fileBytes: chunk.storedBytes,
      origin: 'system',
      saveProgress: () => pendingCopies.saveCopy(copy),
      signal,
    });
    source.assertIntact();
    return replica;
  } catch (error) {
    const isInterruption =
      signal?.aborted || error instanceof SourceReadError || isStorageError(error, 'unreachable');
    if (isInterruption && copy.replica.confirmedBytes > 0) pendingCopies.markInterrupted(copy);
    else await pendingCopies.discardCopy(copy);
    throw error;
  }
}

async function copyFromReplica(context: TransferContext, request: CopyRequest): Promise<Replica> {
  const { accounts, pendingCopies } = context;
  for (;;) {
    const previous = pendingCopies.findInterruptedCopy(request.ref);
    const isResumed = previous !== undefined && canResumeCopy(context, request, previous);
    const copy = isResumed ? previous : createCopy(context, request);
    const reservation = new SpaceReservation(accounts);
    reservation.reserveBytes(copy.replica.accountId, request.chunk.storedBytes);
    try {
      if (previous && !isResumed) await pendingCopies.discardCopy(previous);
      const replica = await sendCopy(context, request, copy);
      await pendingCopies.recordCopy(copy, replica);
      return replica;
    } catch (error) {
      if (error instanceof SourceReadError) throw error.original;
      // The earlier run may have sent the bad bytes, so this source gets a copy of its own.
      if (isResumed && isEngineError(error, 'sourceChanged')) continue;
      if (!isAccountFailure(error)) throw error;
      if (await isWorthResuming(context, copy.replica, error, request.signal)) throw error;
      const { accountId } = copy.replica;
      const isFirstMismatch =
        isEngineError(error, 'verificationFailed') &&
        !request.mismatchAccountIds.includes(accountId);
      if (isFirstMismatch) request.mismatchAccountIds.push(accountId);
      else request.excludedAccountIds.push(accountId);
    } finally {
      reservation.releaseAll();
    }
  }
}

/**
 * Copies a chunk's stored bytes, encrypted or not, from a replica that proves good to an eligible
 * account that has none, and records the new replica. An interrupted copy resumes from its
 * checkpoint. Rejects with `poolFull` or `accountUnavailable` when no account can take it.
 */
export function copyChunk(
  context: TransferContext,
  ref: ChunkRef,
  options: CopyOptions = {},
): Promise<Replica> {
  const { signal } = options;
  const excludedAccountIds = [...(options.excludedAccountIds ?? [])];
  return withGoodReplica(context, ref, (sourceReplica, chunk) =>
    copyFromReplica(context, {
      ref,
      chunk,
      sourceReplica,
      excludedAccountIds,
      mismatchAccountIds: [],
      signal,
    }),
  );
}
