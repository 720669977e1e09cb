import type { Ports } from '../../../ports';
import { Emitter } from '../../../utils/emitter';
import type { Catalog } from '../../catalog/catalog';
import type { ChunkRef, Replica } from '../../catalog/model';
import { readJsonByPrefix, type BatchedWriter } from '../../common/batched-writer';
import type { AbandonedUploads } from '../upload/abandoned-uploads';
import type { PendingReplica } from '../upload/pending-replica';

const KEY_PREFIX = 'pending-copy/';

/** A chunk on its way from one account to another. */
export interface PendingCopy {
  ref: ChunkRef;
  replica: PendingReplica;
  /** A digest of each source block read so far. Every later read of the block must match it. */
  blockDigests: string[];
}

/** The durable state of the copies that repairs and migrations have started. */
export class PendingCopies {
  /** Fires when a copy stops unfinished. */
  readonly interruptions = new Emitter();
  private readonly interrupted = new Set<PendingCopy>();
  private readonly running = new Set<PendingCopy>();

  constructor(
    private readonly ports: Ports,
    private readonly catalog: Catalog,
    private readonly abandonedUploads: AbandonedUploads,
    private readonly writer: BatchedWriter,
  ) {}

  async load(): Promise<void> {
    const copies = await readJsonByPrefix<PendingCopy>(this.ports.keyValue, KEY_PREFIX);
    for (const copy of copies.values()) {
      // The catalog may already refer to a stored replica, so it is recorded and never discarded.
      if (copy.replica.stored) await this.recordCopy(copy, copy.replica.stored);
      else this.interrupted.add(copy);
    }
  }

  listInterruptedCopies(): PendingCopy[] {
    return [...this.interrupted];
  }

  listReplicaIds(): string[] {
    return [...this.interrupted, ...this.running].map(({ replica }) => replica.id);
  }

  findInterruptedCopy({ fileId, versionId, chunkIndex }: ChunkRef): PendingCopy | undefined {
    return this.listInterruptedCopies().find(
      ({ ref }) =>
        ref.versionId === versionId && ref.chunkIndex === chunkIndex && ref.fileId === fileId,
    );
  }

  markRunning(copy: PendingCopy): void {
    this.interrupted.delete(copy);
    this.running.add(copy);
  }

  markInterrupted(copy: PendingCopy): void {
    this.running.delete(copy);
    this.interrupted.add(copy);
    this.interruptions.emit();
  }

  saveCopy(copy: PendingCopy): Promise<void> {
    return this.writer.writeJson(KEY_PREFIX + copy.replica.id, () => copy);
  }

  /** Adds the verified replica to the catalog. Idempotent, so it is safe to repeat after a crash. */
  async recordCopy(copy: PendingCopy, replica: Replica): Promise<void> {
    copy.replica.stored = replica;
    await this.saveCopy(copy);
    this.catalog.addReplica(copy.ref, replica);
    await this.catalog.flush();
    await this.removeCopy(copy);
  }

  /** Forgets the copy, then deletes what it sent. */
  async discardCopy(copy: PendingCopy): Promise<void> {
    await this.removeCopy(copy);
    await this.abandonedUploads.abandonReplicas([copy.replica]);
  }

  private removeCopy(copy: PendingCopy): Promise<void> {
    this.interrupted.delete(copy);
    this.running.delete(copy);
    return this.writer.writeJson(KEY_PREFIX + copy.replica.id, () => null);
  }
}
