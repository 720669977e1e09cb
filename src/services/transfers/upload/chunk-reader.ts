import { bytesToHex } from '@noble/hashes/utils.js';
import type { Ports } from '../../../ports';
import { isSameStat, type FileStat } from '../../../ports/file-system';
import type { ByteRange } from '../../../ports/storage';
import { throwIfAborted } from '../../../utils/async';
import { yieldIfDue } from '../../../utils/time-slicer';
import { EngineError } from '../../common/errors';
import { encryptFrame, FRAME_BYTES, FRAME_PLAINTEXT_BYTES } from '../../encryption/frames';
import { getChunkRange, getStoredSize } from '../../placement/plan-chunks';
import { getFrameStream } from '../frame-stream';
import type { TransferContext } from '../transfer-context';
import { BlockDigests } from './block-digests';
import type { AbortableSource } from './hashing-source';
import type { ChunkProgress, UploadProgress } from './upload-progress';

export async function statSource(ports: Ports, uri: string): Promise<FileStat> {
  const stat = await ports.files.statFile(uri).catch(() => {
    throw new EngineError('sourceUnreadable');
  });
  if (!stat) throw new EngineError('sourceMissing');
  return stat;
}

/**
 * Reads one chunk of a local file, a block at a time. The first read of a block records its digest
 * and every later read must match. So all replicas and the hashes see the same bytes, even
 * across restarts, and a nonce never encrypts two different plaintexts.
 */
export class ChunkReader {
  readonly range: ByteRange;
  readonly storedBytes: number;
  private readonly frameStream;
  private readonly blockBytes: number;
  private readonly digests: BlockDigests;

  constructor(
    private readonly context: TransferContext,
    private readonly sourceUri: string,
    private readonly progress: UploadProgress,
    readonly chunk: ChunkProgress,
  ) {
    const { stat, chunkCount, keyId } = progress.plan;
    this.range = getChunkRange(stat.sizeBytes, chunkCount, chunk.index);
    this.storedBytes = getStoredSize(this.range.length, keyId !== null);
    this.frameStream = getFrameStream(context, keyId, { ...chunk, sizeBytes: this.range.length });
    this.blockBytes = keyId === null ? FRAME_BYTES : FRAME_PLAINTEXT_BYTES;
    this.digests = new BlockDigests(context.ports.crypto, {
      id: chunk.id,
      digests: chunk.blockDigests,
      saveDigests: () => progress.saveChunk(chunk),
    });
  }

  /** Sets and returns the chunk's `sha256`. */
  async hashPlaintext(signal: AbortSignal, onBlock?: (block: Uint8Array) => void): Promise<string> {
    const hasher = this.context.ports.crypto.createHasher('sha256');
    for (let blockIndex = 0; blockIndex * this.blockBytes < this.range.length; blockIndex++) {
      const block = await this.readBlock(blockIndex, signal);
      hasher.update(block);
      onBlock?.(block);
    }
    this.chunk.sha256 = bytesToHex(hasher.digest());
    return this.chunk.sha256;
  }

  /** The chunk as it is stored: encrypted, if the upload is. */
  createStoredSource(): AbortableSource {
    return { sizeBytes: this.storedBytes, read: (range, signal) => this.readStored(range, signal) };
  }

  async assertSourceUnchanged(): Promise<void> {
    const stat = await statSource(this.context.ports, this.sourceUri);
    if (!isSameStat(stat, this.progress.plan.stat)) throw new EngineError('sourceChanged');
  }

  private async readStored(range: ByteRange, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.min(range.length, this.storedBytes - range.offset));
    let blockIndex = Math.floor(range.offset / FRAME_BYTES);
    for (let filledBytes = 0; filledBytes < bytes.length; blockIndex++) {
      const block = await this.readBlock(blockIndex, signal);
      const frame = this.frameStream
        ? encryptFrame(this.context.ports.crypto, this.frameStream, blockIndex, block)
        : block;
      const start = (range.offset + filledBytes) % FRAME_BYTES;
      const slice = frame.subarray(start, start + bytes.length - filledBytes);
      bytes.set(slice, filledBytes);
      filledBytes += slice.length;
    }
    await this.assertSourceUnchanged();
    await this.digests.ensureSaved(blockIndex);
    return bytes;
  }

  private async readBlock(blockIndex: number, signal: AbortSignal): Promise<Uint8Array> {
    const { files } = this.context.ports;
    if (blockIndex > 0) await yieldIfDue(this.context.ports.clock);
    throwIfAborted(signal);

    const start = blockIndex * this.blockBytes;
    const length = Math.min(this.blockBytes, this.range.length - start);
    const block = await files
      .readBytes(this.sourceUri, { offset: this.range.offset + start, length })
      .catch(async () => {
        await this.assertSourceUnchanged();
        throw new EngineError('sourceUnreadable');
      });

    if (block.length !== length || !this.digests.checkBlock(blockIndex, block))
      throw new EngineError('sourceChanged');
    return block;
  }
}
