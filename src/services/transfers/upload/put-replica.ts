import type { ProviderHasher } from '../../../ports/providers';
import { isStorageError, type RemoteObject } from '../../../ports/storage';
import { isAccountWritable } from '../../accounts/account';
import type { Replica } from '../../catalog/model';
import { EngineError, isEngineError } from '../../common/errors';
import type { Part } from '../part-scheduler';
import { canCompareHashes, isMatchingObject } from '../replica-metadata';
import type { TransferContext } from '../transfer-context';
import { HashingSource, type AbortableSource } from './hashing-source';
import type { PendingReplica } from './pending-replica';

interface PutReplicaRequest extends Pick<Part, 'fileBytes' | 'origin'> {
  /** Its checkpoint and confirmed bytes are updated in place. */
  pending: PendingReplica;
  /** Read from its first byte to its last, also when the upload resumes. */
  source: AbortableSource;
  /** Awaited whenever the part gets a slot, before anything is read. */
  onStart?(): Promise<void>;
  /** Receives each byte of `source` once, in order. */
  onBytes?(bytes: Uint8Array): void;
  saveProgress(): Promise<void>;
  signal: AbortSignal | undefined;
}

/** True if the failure is particular to one account, so that another may still take the chunk. */
export function isAccountFailure(error: unknown): boolean {
  return (
    isStorageError(error) ||
    isEngineError(error, 'accountUnavailable') ||
    isEngineError(error, 'verificationFailed')
  );
}

/**
 * True if `pending` failed with `error` after sending some bytes, and no account answers. Moving it
 * would discard those bytes for nothing, since the network itself is down.
 */
export async function isWorthResuming(
  { accounts }: TransferContext,
  pending: PendingReplica,
  error: unknown,
  signal: AbortSignal | undefined,
): Promise<boolean> {
  if (!isStorageError(error, 'unreachable') || pending.confirmedBytes === 0) return false;
  for (const { id } of accounts.listAccounts().filter(isAccountWritable)) {
    try {
      await accounts.withConnection(id, ({ storage }) => storage.quota(signal), { signal });
      return false;
    } catch (probeError) {
      if (!isStorageError(probeError)) throw probeError;
    }
  }
  return true;
}

/**
 * Waits for a slot, sends one chunk to one account, from its checkpoint if it has one, and checks
 * the provider's size and hash.
 */
export async function putReplica(
  { ports, accounts, partScheduler, throughput }: TransferContext,
  request: PutReplicaRequest,
): Promise<{ replica: Replica; isHashConfirmed: boolean }> {
  const { pending, source, fileBytes, origin } = request;
  const { id, accountId, path } = pending;
  const storedBytes = source.sizeBytes;
  let providerHasher: ProviderHasher | undefined;
  const hashingSource = new HashingSource(source, (bytes) => {
    providerHasher?.update(bytes);
    request.onBytes?.(bytes);
  });

  async function sendRemainder(signal: AbortSignal): Promise<RemoteObject> {
    const recordBytes = throughput.startMeasurement(accountId);
    const confirmBytes = (confirmedBytes: number) => {
      recordBytes(Math.max(0, confirmedBytes - pending.confirmedBytes));
      pending.confirmedBytes = confirmedBytes;
    };
    const object = await accounts.withConnection(
      accountId,
      ({ storage, createHasher }, resetRetries) => {
        providerHasher ??= createHasher?.();
        return storage.putChunk({
          path,
          signal,
          source: { sizeBytes: storedBytes, read: (range) => hashingSource.read(range, signal) },
          checkpoint: pending.checkpoint,
          onCheckpoint(checkpoint, confirmedBytes) {
            if (confirmedBytes > pending.confirmedBytes) resetRetries();
            confirmBytes(confirmedBytes);
            hashingSource.confirmBytes(confirmedBytes, signal);
            pending.checkpoint = checkpoint;
            return request.saveProgress();
          },
        });
      },
      { signal },
    );
    confirmBytes(storedBytes);
    return object;
  }

  const part = { accountId, storedBytes, fileBytes, origin };
  const object = await partScheduler.runPart(part, request.signal, async (signal) => {
    await request.onStart?.();
    if (!isAccountWritable(accounts.getAccount(accountId)))
      throw new EngineError('accountUnavailable');
    const sentObject = await sendRemainder(signal).finally(() => hashingSource.endReadAhead());
    await hashingSource.hashRemainingBytes(signal);
    return sentObject;
  });

  const providerHash = providerHasher?.digest() ?? null;
  if (!isMatchingObject(object, { storedBytes, providerHash }))
    throw new EngineError('verificationFailed');
  const replica: Replica = {
    id,
    accountId,
    remoteId: object.remoteId,
    state: 'stored',
    checkedAt: ports.clock.getTime(),
    providerHash: providerHash ?? object.hash,
  };
  return { replica, isHashConfirmed: canCompareHashes(object.hash, providerHash) };
}
