import { bytesToHex } from '@noble/hashes/utils.js';
import type { ProviderHasher } from '../../../ports/providers';
import { isStorageError, type ByteSource } from '../../../ports/storage';
import { isAccountWritable } from '../../accounts/account';
import type { Replica } from '../../catalog/model';
import { EngineError, isEngineError } from '../../common/errors';
import { DamagedReplicaError, hashReplica } from '../download/read-replica';
import { canCompareHashes, isMatchingObject } from '../replica-metadata';
import type { TransferContext } from '../transfer-context';
import { HashingSource } from './hashing-source';
import type { PendingReplica } from './pending-replica';

interface PutReplicaRequest {
  /** Its checkpoint and confirmed bytes are updated in place. */
  pending: PendingReplica;
  source: ByteSource;
  /** Reads the replica back if the provider reports no hash. */
  requiresHashCheck?: boolean;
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
 * Sends one chunk to one account, from its checkpoint if it has one, and checks the provider's
 * size and hash. Returns the replica and the SHA-256 of all of its bytes.
 */
export async function putReplica(
  context: TransferContext,
  { pending, source, requiresHashCheck, saveProgress, signal }: PutReplicaRequest,
): Promise<{ replica: Replica; sha256: string }> {
  const { ports, accounts, throughput } = context;
  const { id, accountId, path } = pending;
  if (!isAccountWritable(accounts.getAccount(accountId)))
    throw new EngineError('accountUnavailable');

  const sha256Hasher = ports.crypto.createHasher('sha256');
  let providerHasher: ProviderHasher | undefined;
  const hashingSource = new HashingSource(source, (bytes) => {
    sha256Hasher.update(bytes);
    providerHasher?.update(bytes);
  });
  const recordBytes = throughput.startMeasurement(accountId);
  const confirmBytes = (confirmedBytes: number) => {
    recordBytes(Math.max(0, confirmedBytes - pending.confirmedBytes));
    pending.confirmedBytes = confirmedBytes;
  };

  const object = await accounts
    .withConnection(
      accountId,
      ({ storage, createHasher }, resetRetries) => {
        providerHasher ??= createHasher?.();
        return storage.putChunk({
          path,
          signal,
          source: hashingSource,
          checkpoint: pending.checkpoint,
          onCheckpoint(checkpoint, confirmedBytes) {
            if (confirmedBytes > pending.confirmedBytes) resetRetries();
            confirmBytes(confirmedBytes);
            hashingSource.confirmBytes(confirmedBytes);
            pending.checkpoint = checkpoint;
            return saveProgress();
          },
        });
      },
      { signal },
    )
    .finally(() => hashingSource.waitForReads());

  await hashingSource.hashRemainingBytes();
  const expected = {
    storedBytes: source.sizeBytes,
    providerHash: providerHasher?.digest() ?? null,
  };
  if (!isMatchingObject(object, expected)) throw new EngineError('verificationFailed');
  confirmBytes(source.sizeBytes);

  const replica: Replica = {
    id,
    accountId,
    remoteId: object.remoteId,
    state: 'stored',
    checkedAt: ports.clock.getTime(),
    providerHash: expected.providerHash ?? object.hash,
  };
  const sha256 = bytesToHex(sha256Hasher.digest());
  if (requiresHashCheck && !canCompareHashes(object.hash, expected.providerHash)) {
    const storedHash = await hashReplica(context, replica, source.sizeBytes, signal).catch(
      (error: unknown) => (error instanceof DamagedReplicaError ? null : Promise.reject(error)),
    );
    if (storedHash !== sha256) throw new EngineError('verificationFailed');
  }
  return { replica, sha256 };
}
