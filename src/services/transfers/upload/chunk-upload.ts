import { isStorageError } from '../../../ports/storage';
import { runTaskGroup, sleep } from '../../../utils/async';
import { isAccountWritable } from '../../accounts/account';
import { getRetryDelayMs, MAX_RETRIES } from '../../accounts/retry-policy';
import type { Replica } from '../../catalog/model';
import { EngineError, isEngineError } from '../../common/errors';
import type { SpaceReservation } from '../../placement/space-reservation';
import { isMatchingObject } from '../replica-metadata';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import type { ChunkReader } from './chunk-reader';
import { createPendingReplica, type PendingReplica } from './pending-replica';
import { isAccountFailure, putReplica } from './put-replica';
import type { ChunkProgress, UploadProgress } from './upload-progress';

export interface UploadRun {
  upload: Upload;
  progress: UploadProgress;
  reservation: SpaceReservation;
  markRunning(): Promise<void>;
  onProgress(): void;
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
      (error) => !isStorageError(error, 'full') && !isEngineError(error, 'accountUnavailable'),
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
        await this.storeReplica(pending, signal);
        this.verifiedReplicas.add(pending);
        return;
      } catch (error) {
        if (!isAccountFailure(error)) throw error;
        let accountId: string | undefined = pending.accountId;
        if (isEngineError(error, 'verificationFailed') && retryCount < MAX_RETRIES) {
          await sleep(getRetryDelayMs(retryCount++), signal);
        } else {
          this.failuresByAccountId.set(accountId, error);
          // Moving discards the bytes already sent, for nothing if the network itself is down.
          const isResumable = isStorageError(error, 'unreachable') && pending.confirmedBytes > 0;
          if (isResumable && !(await this.isAnyAccountReachable(signal))) return;
          accountId = this.chooseAccountId();
        }
        if (!accountId) return;
        const failedReplica = pending;
        pending = this.addReplica(accountId);
        await this.dropReplica(failedReplica);
      }
    }
  }

  private async isAnyAccountReachable(signal: AbortSignal): Promise<boolean> {
    const { accounts } = this.context;
    for (const { id } of accounts.listAccounts().filter(isAccountWritable)) {
      try {
        await accounts.withConnection(id, ({ storage }) => storage.quota(signal), { signal });
        return true;
      } catch (error) {
        if (!isStorageError(error)) throw error;
      }
    }
    return false;
  }

  private storeReplica(pending: PendingReplica, signal: AbortSignal): Promise<void> {
    const part = {
      accountId: pending.accountId,
      storedBytes: this.reader.storedBytes,
      fileBytes: this.run.progress.plan.stat.sizeBytes,
      origin: this.run.upload.origin,
    };
    return this.context.partScheduler.runPart(part, signal, () =>
      pending.stored
        ? this.recheckReplica(pending.stored, signal)
        : this.sendReplica(pending, signal),
    );
  }

  private async sendReplica(pending: PendingReplica, signal: AbortSignal): Promise<void> {
    const saveProgress = async () => {
      await this.run.progress.saveChunk(this.chunk);
      this.run.onProgress();
    };
    await this.run.markRunning();
    const source = this.reader.createStoredSource(signal);
    // The replaced version is deleted on the strength of this replica, so its size is not proof enough.
    const requiresHashCheck = this.run.upload.replacesVersionId !== undefined;
    const request = { pending, source, requiresHashCheck, saveProgress, signal };
    const result = await putReplica(this.context, request);
    pending.stored = result.replica;
    pending.checkpoint = null;
    this.chunk.sha256 = result.sha256;
    await saveProgress();
  }

  /** A replica stored by an earlier run may have been deleted while the upload was paused. */
  private async recheckReplica(replica: Replica, signal: AbortSignal): Promise<void> {
    const object = await this.context.accounts.withConnection(
      replica.accountId,
      ({ storage }) => storage.stat(replica.remoteId, signal),
      { signal },
    );
    const expected = { storedBytes: this.reader.storedBytes, providerHash: replica.providerHash };
    if (!object || !isMatchingObject(object, expected)) throw new EngineError('verificationFailed');
  }

  private chooseAccountId(): string | undefined {
    const usedIds = this.chunk.replicas.map((replica) => replica.accountId);
    const excludedIds = [...usedIds, ...this.failuresByAccountId.keys()];
    return this.context.placement.chooseAccountId(this.reader.storedBytes, excludedIds);
  }

  private addReplica(accountId: string): PendingReplica {
    const { keyId, chunkCount } = this.run.progress.plan;
    const pending = createPendingReplica(this.context, accountId, {
      readableName: keyId === null && chunkCount === 1 ? this.run.upload.name : null,
      chunkOffset: this.reader.range.offset,
    });
    this.chunk.replicas.push(pending);
    this.run.reservation.reserveBytes(accountId, this.reader.storedBytes);
    return pending;
  }

  private async dropReplica(pending: PendingReplica): Promise<void> {
    this.chunk.replicas = this.chunk.replicas.filter((replica) => replica !== pending);
    this.run.reservation.releaseBytes(pending.accountId, this.reader.storedBytes);
    await this.run.progress.saveChunk(this.chunk);
    await this.context.abandonedUploads.abandonReplicas([pending]);
  }
}
