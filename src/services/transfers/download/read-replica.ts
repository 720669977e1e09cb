import { isStorageError, type ByteRange } from '../../../ports/storage';
import { MIB, splitRange } from '../../../utils/bytes';
import { runPipeline } from '../../../utils/pipeline';
import { isAccountUsable } from '../../accounts/account';
import type { Chunk, ChunkRef, Replica } from '../../catalog/model';
import { EngineError, isEngineError } from '../../common/errors';
import type { TransferContext } from '../transfer-context';

/** Equals a WebDAV segment, so that no piece needs two requests. */
const PIECE_BYTES = 4 * MIB;
const PIECES_IN_FLIGHT = 3;

/** The provider served the replica, and its bytes are not the ones that were stored. */
export class DamagedReplicaError extends Error {
  override readonly name = 'DamagedReplicaError';
}

export async function readReplicaRange(
  { accounts, throughput }: TransferContext,
  replica: Replica,
  range: ByteRange,
  signal: AbortSignal | undefined,
): Promise<Uint8Array> {
  const { accountId, remoteId } = replica;
  if (!isAccountUsable(accounts.getAccount(accountId))) throw new EngineError('accountUnavailable');
  const recordBytes = throughput.startMeasurement(accountId);
  const fetchRange = () =>
    accounts.withConnection(accountId, ({ storage }) => storage.getChunk(remoteId, range, signal), {
      signal,
    });
  let bytes = await fetchRange();
  // A dropped connection can end a response early without an error.
  if (bytes.length !== range.length) bytes = await fetchRange();
  if (bytes.length !== range.length) throw new DamagedReplicaError();
  recordBytes(bytes.length);
  return bytes;
}

/** Passes the pieces of `range` to `onPiece` in order, while the following ones download. */
export function streamReplica(
  context: TransferContext,
  { replica, range, signal }: { replica: Replica; range: ByteRange; signal?: AbortSignal },
  onPiece: (bytes: Uint8Array) => unknown,
): Promise<void> {
  return runPipeline(splitRange(range.offset, range.offset + range.length, PIECE_BYTES), {
    windowSize: PIECES_IN_FLIGHT,
    signal,
    processItem: (pieceRange, pieceSignal) =>
      readReplicaRange(context, replica, pieceRange, pieceSignal),
    onResult: onPiece,
  });
}

/** Replicas marked missing or damaged come last: they are still tried, in case the mark is stale. */
function rankReplicas({ partScheduler }: TransferContext, chunk: Chunk): Replica[] {
  const getLoad = (replica: Replica) => partScheduler.getAccountLoad(replica.accountId);
  return [...chunk.replicas].sort(
    (a, b) =>
      Number(b.state === 'stored') - Number(a.state === 'stored') || getLoad(a) - getLoad(b),
  );
}

/**
 * Calls `read` with one replica after another until it succeeds, and marks each that turns out to
 * be missing or damaged. `read` must verify the bytes and throw DamagedReplicaError if they differ.
 */
export async function withGoodReplica<T>(
  context: TransferContext,
  ref: ChunkRef,
  read: (replica: Replica, chunk: Chunk) => Promise<T>,
): Promise<T> {
  const { catalog, accounts, ports } = context;
  const triedIds = new Set<string>();
  let unavailableError: unknown;
  let notConnectedError: unknown;
  for (;;) {
    // Read again each time, since a repair or a migration may have added a replica meanwhile.
    const chunk = catalog.getChunk(ref);
    if (!chunk) throw new EngineError('fileRemoved');
    const replica = rankReplicas(context, chunk).find(({ id }) => !triedIds.has(id));
    if (!replica) throw unavailableError ?? notConnectedError ?? new EngineError('noGoodReplica');
    triedIds.add(replica.id);

    const account = accounts.getAccount(replica.accountId);
    if (!account?.isSignedIn) {
      notConnectedError = new EngineError('accountNotConnected', { name: account?.label ?? '' });
      continue;
    }
    try {
      return await read(replica, chunk);
    } catch (error) {
      if (error instanceof DamagedReplicaError || isStorageError(error, 'missing')) {
        const state = error instanceof DamagedReplicaError ? 'damaged' : 'missing';
        catalog.updateReplica(ref, replica.id, { state, checkedAt: ports.clock.getTime() });
      } else if (isStorageError(error) || isEngineError(error, 'accountUnavailable')) {
        unavailableError ??= error;
      } else {
        throw error;
      }
    }
  }
}
