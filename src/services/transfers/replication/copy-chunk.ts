import type { ByteSource } from '../../../ports/storage';
import type { Chunk, ChunkRef, Replica } from '../../catalog/model';
import { SpaceReservation } from '../../placement/space-reservation';
import { DamagedReplicaError, readReplicaRange, withGoodReplica } from '../download/read-replica';
import type { TransferContext } from '../transfer-context';
import { createPendingReplica, type ReplicaNaming } from '../upload/pending-replica';
import { isAccountFailure, putReplica } from '../upload/put-replica';

interface CopyOptions {
  excludedAccountIds?: readonly string[];
  signal?: AbortSignal;
}

interface CopyRequest {
  ref: ChunkRef;
  chunk: Chunk;
  sourceReplica: Replica;
  targetAccountId: string;
  signal: AbortSignal | undefined;
}

/** Carries a source account's failure through the upload without being charged to the target. */
class SourceReadError extends Error {
  constructor(readonly original: unknown) {
    super('Reading the source replica failed');
  }
}

function getNaming({ catalog }: TransferContext, ref: ChunkRef): ReplicaNaming {
  const version = catalog.getVersion(ref.fileId, ref.versionId);
  const isReadable = version?.keyId === null && version.chunks.length === 1;
  const readableName = isReadable ? (catalog.getFile(ref.fileId)?.name ?? null) : null;
  return { readableName, chunkOffset: 0 };
}

async function copyToAccount(context: TransferContext, request: CopyRequest): Promise<Replica> {
  const { catalog, abandonedUploads, partScheduler } = context;
  const { ref, chunk, sourceReplica, targetAccountId: accountId, signal } = request;
  const { storedBytes } = chunk;
  const source: ByteSource = {
    sizeBytes: storedBytes,
    read: (range) =>
      readReplicaRange(context, sourceReplica, range, signal).catch((error: unknown) => {
        throw new SourceReadError(error);
      }),
  };
  const pending = createPendingReplica(context, accountId, getNaming(context, ref));
  const saveProgress = () => abandonedUploads.trackReplica(pending);
  const reservation = new SpaceReservation(context.accounts);
  reservation.reserveBytes(accountId, storedBytes);

  let replica: Replica;
  try {
    const part = { accountId, storedBytes, fileBytes: storedBytes, origin: 'system' as const };
    replica = await partScheduler.runPart(part, signal, async () => {
      await saveProgress();
      const result = await putReplica(context, { pending, source, saveProgress, signal });
      if (result.sha256 !== chunk.sha256) throw new DamagedReplicaError();
      return result.replica;
    });
    // Untracked first: a crash here leaves an orphan, and never a recorded replica that is deleted.
    await abandonedUploads.untrackReplica(pending);
  } catch (error) {
    await abandonedUploads.abandonReplicas([pending]);
    throw error;
  } finally {
    reservation.releaseAll();
  }
  catalog.addReplica(ref, replica);
  await catalog.flush();
  return replica;
}

/**
 * Copies a chunk's stored bytes, encrypted or not, from a replica that proves good to an eligible
 * account that has none, and records the new replica. Rejects with `poolFull` or
 * `accountUnavailable` when no account can take it.
 */
export function copyChunk(
  context: TransferContext,
  ref: ChunkRef,
  { excludedAccountIds = [], signal }: CopyOptions = {},
): Promise<Replica> {
  const { placement } = context;
  const failedAccountIds: string[] = [];
  return withGoodReplica(context, ref, async (sourceReplica, chunk) => {
    const chooseAccountWithout = (replicas: Replica[]) =>
      placement.chooseAccountId(chunk.storedBytes, [
        ...replicas.map((replica) => replica.accountId),
        ...excludedAccountIds,
        ...failedAccountIds,
      ]);
    for (;;) {
      // An account that lost or damaged this chunk is used again only if there is no other.
      const goodReplicas = chunk.replicas.filter((replica) => replica.state === 'stored');
      const targetAccountId =
        chooseAccountWithout(chunk.replicas) ??
        chooseAccountWithout([sourceReplica, ...goodReplicas]);
      if (!targetAccountId) throw placement.createNoRoomError(chunk.storedBytes);
      try {
        return await copyToAccount(context, { ref, chunk, sourceReplica, targetAccountId, signal });
      } catch (error) {
        if (error instanceof SourceReadError) throw error.original;
        if (!isAccountFailure(error)) throw error;
        failedAccountIds.push(targetAccountId);
      }
    }
  });
}
