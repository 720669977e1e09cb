import { isStorageError } from '../../../ports/storage';
import { runTaskGroup, sleep } from '../../../utils/async';
import { getRetryDelayMs, MAX_RETRIES } from '../../accounts/retry-policy';
import type { Replica } from '../../catalog/model';
import { EngineError, isEngineError } from '../../common/errors';
import type { SpaceReservation } from '../../placement/space-reservation';
import { hashReplica } from '../download/hash-replica';
import { isMatchingObject } from '../replica-metadata';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import type { ChunkReader } from './chunk-reader';
import { createPendingReplica, type PendingReplica } from './pending-replica';
import { isAccountFailure, isWorthResuming, putReplica } from './put-replica';
import type { ChunkProgress, UploadProgress } from './upload-progress';

export interface UploadRun {
  upload: Upload;
  progress: UploadProgress;
  reservation: SpaceReservation;
  onPartStart(): Promise<void>;
  onProgress(): void;
}

/** For these errors, the accounts' statuses decide whether the upload waits or the pool is full. */
function isReflectedInStatus(error: unknown): boolean {
  return (
    isStorageError(error, 'full') ||
    isStorageError(error, 'auth') ||
    isEngineError(error, 'accountUnavailable')
  );
}

/** Stores one chunk on its accounts. An account that fails hands its replica to the next. */
export class ChunkUpload {
  private readonly chunk: ChunkProgress;
  private readonly failuresByAccountId = new Map<string, unknown>();
  /** Replicas that this run stored or checked. */
  private readonly verifiedReplicas = new Set<PendingReplica>();

  constructor(
    private readonly context: TransferContext,
    private readonly run: UploadRun,
    private readonly reader: ChunkReader,
  ) {
    this.chunk = reader.chunk;
    for (const { accountId } of this.chunk.replicas) {
      run.reservation.reserveBytes(accountId, reader.storedBytes);
    }
  }

  /** Places one more replica if the chunk has fewer than `replicaCount` and an account has room. */
  placeReplica(replicaCount: number): void {
    if (this.chunk.replicas.length >= replicaCount) return;
    const accountId = this.chooseAccountId();
    if (accountId) this.addReplica(accountId);
    else if (replicaCount === 1)
      throw this.context.placement.createNoRoomError(this.reader.storedBytes);
  }

  /** Succeeds if at least one replica is stored. Failed replicas keep their checkpoints. */
  async storeReplicas(signal: AbortSignal): Promise<void> {
    await runTaskGroup(
      signal,
      this.chunk.replicas.map(
        (pending) => (groupSignal) => this.storeWithFailover(pending, groupSignal),
      ),
    );
    this.assertStored();
  }

  /** Deletes the replicas that cannot be recorded, once no other chunk is still uploading. */
  async dropUnusableReplicas(): Promise<void> {
    this.assertStored();
    for (const pending of this.chunk.replicas.filter((replica) => !this.isUsable(replica))) {
      await this.dropReplica(pending);
    }
  }

  /** The user may have disconnected the account after the replica was stored. */
  private isUsable(pending: PendingReplica): boolean {
    const account = this.context.accounts.getAccount(pending.accountId);
    return this.verifiedReplicas.has(pending) && account?.isSignedIn === true;
  }

  private assertStored(): void {
    if (this.chunk.replicas.some((replica) => this.isUsable(replica))) return;
    const specificFailure = [...this.failuresByAccountId.values()].find(
      (error) => !isReflectedInStatus(error),
    );
    throw specificFailure ?? this.context.placement.createNoRoomError(this.reader.storedBytes);
  }

  private async storeWithFailover(
    firstReplica: PendingReplica,
    signal: AbortSignal,
  ): Promise<void> {
    let pending = firstReplica;
    let retryCount = 0;
    for (;;) {
      try {
        if (pending.stored) await this.recheckReplica(pending.stored, signal);
        else await this.sendReplica(pending, signal);
        this.verifiedReplicas.add(pending);
        return;
      } catch (error) {
        if (!isAccountFailure(error)) throw error;
        let accountId: string | undefined = pending.accountId;
        if (isEngineError(error, 'verificationFailed') && retryCount < MAX_RETRIES) {
          await sleep(getRetryDelayMs(retryCount++), signal);
        } else {
          this.failuresByAccountId.set(accountId, error);
          if (await isWorthResuming(this.context, pending, error, signal)) return;
          accountId = this.chooseAccountId();
        }
        if (!accountId) {
          // The provider may refuse this name or session for good, so a retry gets new ones.
          if (isStorageError(error, 'refused')) await this.dropReplica(pending);
          return;
        }
        const failedReplica = pending;
        const isRetry = accountId === failedReplica.accountId;
        pending = this.addReplica(accountId, { usesNeutralExtension: isRetry });
        await this.dropReplica(failedReplica);
      }
    }
  }

  private async sendReplica(pending: PendingReplica, signal: AbortSignal): Promise<void> {
    const { upload, progress } = this.run;
    const saveProgress = async () => {
      await progress.saveChunk(this.chunk);
      this.run.onProgress();
    };
    const { replica, isHashConfirmed } = await putReplica(this.context, {
      pending,
      source: this.reader.createStoredSource(),
      fileBytes: progress.plan.stat.sizeBytes,
      origin: upload.origin,
      onStart: this.run.onPartStart,
      saveProgress,
      signal,
    });
    // Recording deletes the replaced version, so a size check is insufficient.
    if (upload.replacesVersionId && !isHashConfirmed) await this.readReplicaBack(replica, signal);
    pending.stored = replica;
    pending.checkpoint = null;
    await saveProgress();
  }

  private async readReplicaBack(replica: Replica, signal: AbortSignal): Promise<void> {
    const { range, storedBytes } = this.reader;
    const sha256 = await hashReplica(this.context, {
      replica,
      chunk: { ...this.chunk, sizeBytes: range.length, storedBytes },
      keyId: this.run.progress.plan.keyId,
      origin: this.run.upload.origin,
      signal,
    });
    if (sha256 === null || sha256 !== this.chunk.sha256)
      throw new EngineError('verificationFailed');
  }

  /** A replica stored by an earlier run may have been deleted while the upload was paused. */
  private async recheckReplica(replica: Replica, signal: AbortSignal): Promise<void> {
    const { accounts, partScheduler } = this.context;
    const { accountId, remoteId } = replica;
    const part = { accountId, storedBytes: 0, fileBytes: 0, origin: this.run.upload.origin };
    const object = await partScheduler.runPart(part, signal, async () => {
      await this.run.onPartStart();
      return accounts.withConnection(accountId, ({ storage }) => storage.stat(remoteId, signal), {
        signal,
      });
    });
    const expected = { storedBytes: this.reader.storedBytes, providerHash: replica.providerHash };
    if (!object || !isMatchingObject(object, expected)) throw new EngineError('verificationFailed');
  }

  private chooseAccountId(): string | undefined {
    const usedIds = this.chunk.replicas.map((replica) => replica.accountId);
    const excludedIds = [...usedIds, ...this.failuresByAccountId.keys()];
    return this.context.placement.chooseAccountId(this.reader.storedBytes, excludedIds);
  }

  private addReplica(accountId: string, { usesNeutralExtension = false } = {}): PendingReplica {
    const { keyId, chunkCount } = this.run.progress.plan;
    const pending = createPendingReplica(this.context, accountId, {
      readableName: keyId === null && chunkCount === 1 ? this.run.upload.name : null,
      usesNeutralExtension,
      chunkOffset: this.reader.range.offset,
    });
    this.chunk.replicas.push(pending);
    this.run.reservation.reserveBytes(accountId, this.reader.storedBytes);
    return pending;
  }

  private dropReplica(pending: PendingReplica): Promise<void> {
    this.run.reservation.releaseBytes(pending.accountId, this.reader.storedBytes);
    return this.run.progress.discardReplica(this.chunk, pending);
  }
}
