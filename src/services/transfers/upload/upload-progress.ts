import type { FileStat } from '../../../ports/file-system';
import type { Upload } from '../transfer';
import type { TransferContext } from '../transfer-context';
import type { PendingReplica } from './pending-replica';

const PLAN_ENTRY = 'plan';

export interface UploadPlan {
  /** The transfer as it was queued, which restores it if its page of the queue is corrupt. */
  upload: Upload;
  versionId: string;
  poolId: string;
  keyId: string | null;
  requiredCopies: number;
  chunkCount: number;
  /** The source as it was when the upload began. */
  stat: FileStat;
  /** The whole file's hash, once it has been read to the end. */
  sha256: string | null;
  /** True once every chunk is stored. From then on the upload is recorded, never discarded. */
  isComplete: boolean;
}

export interface ChunkProgress {
  id: string;
  index: number;
  nonce: string | null;
  /** A digest of each source block read so far. Every later read of the block must match it. */
  blockDigests: string[];
  /** The hash of the chunk's plaintext. It is saved before the plan's `sha256`. */
  sha256: string | null;
  replicas: PendingReplica[];
}

/** No byte is sent before its block has a digest, and an open upload session has a checkpoint. */
function mayExistRemotely(chunk: ChunkProgress, replica: PendingReplica): boolean {
  return chunk.blockDigests.length > 0 || replica.checkpoint !== null;
}

/** An upload's entries in the progress journal. */
export class UploadProgress {
  constructor(
    private readonly context: TransferContext,
    private readonly transferId: string,
    readonly plan: UploadPlan,
    readonly chunks: ChunkProgress[],
  ) {}

  static load(context: TransferContext, transferId: string): UploadProgress | null {
    const journal = context.progressJournal;
    const plan = journal.getEntry<UploadPlan>(transferId, PLAN_ENTRY);
    if (!plan) return null;
    const chunks = Array.from({ length: plan.chunkCount }).flatMap(
      (_, index) => journal.getEntry<ChunkProgress>(transferId, `${plan.versionId}-${index}`) ?? [],
    );
    // Chunks are missing only if the first save was interrupted, before anything was sent.
    if (chunks.length < plan.chunkCount) return null;
    return new UploadProgress(context, transferId, plan, chunks);
  }

  listReplicas(): PendingReplica[] {
    return this.chunks.flatMap((chunk) => chunk.replicas);
  }

  saveChunk(chunk: ChunkProgress): Promise<void> {
    const name = `${this.plan.versionId}-${chunk.index}`;
    return this.context.progressJournal.saveEntry(this.transferId, name, chunk);
  }

  /** Must resolve before anything is sent. The plan is unchanged, so the order does not matter. */
  async saveEntries(): Promise<void> {
    await Promise.all([this.saveChunks(), this.savePlan()]);
  }

  /** Saves the chunks first: the plan's `sha256` and `isComplete` imply that they are durable. */
  async updatePlan(patch: Partial<UploadPlan>): Promise<void> {
    await this.saveChunks();
    Object.assign(this.plan, patch);
    await this.savePlan();
  }

  /** Removes the replica from the journal, then deletes what it sent. */
  async discardReplica(chunk: ChunkProgress, replica: PendingReplica): Promise<void> {
    chunk.replicas = chunk.replicas.filter((other) => other !== replica);
    await this.saveChunk(chunk);
    await this.abandonReplicas(chunk, [replica]);
  }

  /** Removes the upload from the journal, then deletes what it sent. */
  async discard(): Promise<void> {
    await this.context.progressJournal.removeEntry(this.transferId, PLAN_ENTRY);
    await Promise.all(this.chunks.map((chunk) => this.abandonReplicas(chunk, chunk.replicas)));
    await this.context.progressJournal.removeTransfer(this.transferId);
  }

  /** Skips replicas that never started: on WebDAV and Telegram, each deletion lists a directory. */
  private abandonReplicas(chunk: ChunkProgress, replicas: PendingReplica[]): Promise<void> {
    return this.context.abandonedUploads.abandonReplicas(
      replicas.filter((replica) => mayExistRemotely(chunk, replica)),
    );
  }

  private saveChunks(): Promise<unknown> {
    return Promise.all(this.chunks.map((chunk) => this.saveChunk(chunk)));
  }

  private savePlan(): Promise<void> {
    return this.context.progressJournal.saveEntry(this.transferId, PLAN_ENTRY, this.plan);
  }
}
