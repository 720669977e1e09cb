import { bytesToHex } from '@noble/hashes/utils.js';
import type { ByteRange } from '../../../ports/storage';
import { splitRange } from '../../../utils/bytes';
import { yieldIfDue } from '../../../utils/time-slicer';
import type { Chunk, Replica } from '../../catalog/model';
import { EngineError } from '../../common/errors';
import { FRAME_BYTES } from '../../encryption/frames';
import { createChunkDecoder } from '../download/chunk-decoder';
import { DamagedReplicaError, readReplicaRange } from '../download/read-replica';
import type { TransferContext } from '../transfer-context';
import { BlockDigests } from '../upload/block-digests';
import type { AbortableSource } from '../upload/hashing-source';
import type { PendingCopy } from './pending-copies';

/** Carries a source account's failure through the upload without being charged to the target. */
export class SourceReadError extends Error {
  constructor(readonly original: unknown) {
    super('Reading the source replica failed');
  }
}

/**
 * A stored replica as the source of `copy`. A read rejects with `sourceChanged` if an earlier run of
 * the copy sent different bytes.
 */
export class ReplicaSource implements AbortableSource {
  readonly sizeBytes: number;
  private readonly decodeBytes;
  private readonly digests;
  private readonly hasher;
  private hashedBlockCount = 0;

  constructor(
    private readonly context: TransferContext,
    copy: PendingCopy,
    private readonly chunk: Chunk,
    private readonly replica: Replica,
  ) {
    const { catalog, pendingCopies, ports } = context;
    const version = catalog.getVersion(copy.ref.fileId, copy.ref.versionId);
    if (!version) throw new EngineError('fileRemoved');
    this.sizeBytes = chunk.storedBytes;
    this.decodeBytes = createChunkDecoder(context, version.keyId, chunk);
    this.hasher = ports.crypto.createHasher('sha256');
    this.digests = new BlockDigests(ports.crypto, {
      id: chunk.id,
      digests: copy.blockDigests,
      saveDigests: () => pendingCopies.saveCopy(copy),
    });
  }

  async read(range: ByteRange, signal: AbortSignal): Promise<Uint8Array> {
    const start = range.offset - (range.offset % FRAME_BYTES);
    const endBlockIndex = Math.ceil((range.offset + range.length) / FRAME_BYTES);
    const end = Math.min(endBlockIndex * FRAME_BYTES, this.sizeBytes);
    const blockRange = { offset: start, length: end - start };
    const bytes = await readReplicaRange(this.context, this.replica, blockRange, signal).catch(
      (error: unknown) => {
        throw new SourceReadError(error);
      },
    );

    for (const { offset, length } of splitRange(0, bytes.length, FRAME_BYTES)) {
      await yieldIfDue(this.context.ports.clock);
      this.checkBlock((start + offset) / FRAME_BYTES, bytes.subarray(offset, offset + length));
    }
    await this.digests.ensureSaved(endBlockIndex);
    return bytes.subarray(range.offset - start, range.offset - start + range.length);
  }

  /** Throws DamagedReplicaError unless the blocks that were read make up the chunk. */
  assertIntact(): void {
    if (bytesToHex(this.hasher.digest()) !== this.chunk.sha256) throw new DamagedReplicaError();
  }

  private checkBlock(blockIndex: number, block: Uint8Array): void {
    if (blockIndex === this.hashedBlockCount) {
      this.hasher.update(this.decodeBytes(blockIndex * FRAME_BYTES, block));
      this.hashedBlockCount++;
    }
    if (!this.digests.checkBlock(blockIndex, block)) throw new EngineError('sourceChanged');
  }
}
