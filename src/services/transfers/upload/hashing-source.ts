import type { ByteRange } from '../../../ports/storage';
import { yieldToEventLoop } from '../../../utils/async';
import { MIB, splitRange } from '../../../utils/bytes';

const HASH_ONLY_READ_BYTES = 4 * MIB;

export interface AbortableSource {
  sizeBytes: number;
  read(range: ByteRange, signal: AbortSignal): Promise<Uint8Array>;
}

/**
 * Feeds each byte of `source` to `onBytes` exactly once and in order, even when the adapter
 * resumes in the middle or reads a range again. Reads the next piece while the current one is sent.
 */
export class HashingSource {
  private hashedBytes = 0;
  private confirmedBytes: number | undefined;
  private currentRange: ByteRange | null = null;
  private lastRead: Promise<unknown> = Promise.resolve();
  private readAhead: { range: ByteRange; bytes: Promise<Uint8Array> } | null = null;

  constructor(
    private readonly source: AbortableSource,
    private readonly onBytes: (bytes: Uint8Array) => void,
  ) {}

  async read(range: ByteRange, signal: AbortSignal): Promise<Uint8Array> {
    const { readAhead } = this;
    const isHit =
      readAhead?.range.offset === range.offset && readAhead.range.length === range.length;
    this.readAhead = null;
    this.currentRange = null;
    const bytes = await (isHit ? readAhead.bytes : this.queueRead(range, signal));

    this.currentRange = range;
    this.confirmBytes(this.confirmedBytes ?? range.offset, signal);
    return bytes;
  }

  /** Reads ahead once all earlier pieces are confirmed, so that at most two are in memory. */
  confirmBytes(confirmedBytes: number, signal: AbortSignal): void {
    this.confirmedBytes = confirmedBytes;
    const { currentRange } = this;
    if (!currentRange || currentRange.offset > confirmedBytes || this.readAhead) return;

    const offset = currentRange.offset + currentRange.length;
    const range = { offset, length: Math.min(currentRange.length, this.source.sizeBytes - offset) };
    if (range.length <= 0) return;
    // The adapter sends its request before this work takes the thread.
    this.lastRead = this.lastRead.then(yieldToEventLoop);
    this.readAhead = { range, bytes: this.queueRead(range, signal) };
  }

  /** Feeds the bytes that the adapter never asked for, because an earlier run had sent them. */
  hashRemainingBytes(signal: AbortSignal): Promise<void> {
    return this.hashUpTo(this.source.sizeBytes, signal);
  }

  /** Releases the piece that was read ahead, and resolves when no read is running. */
  async endReadAhead(): Promise<void> {
    this.readAhead = null;
    this.currentRange = null;
    await this.lastRead;
  }

  private queueRead(range: ByteRange, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = this.lastRead.then(async () => {
      await this.hashUpTo(range.offset, signal);
      return this.readAndHash(range, signal);
    });
    // Drops the result, so that the chain keeps no piece alive.
    this.lastRead = bytes.then(
      () => {},
      () => {},
    );
    return bytes;
  }

  private async hashUpTo(offset: number, signal: AbortSignal): Promise<void> {
    for (const range of splitRange(this.hashedBytes, offset, HASH_ONLY_READ_BYTES)) {
      await this.readAndHash(range, signal);
    }
  }

  private async readAndHash(range: ByteRange, signal: AbortSignal): Promise<Uint8Array> {
    const bytes = await this.source.read(range, signal);
    const newBytes = bytes.subarray(this.hashedBytes - range.offset);
    this.onBytes(newBytes);
    this.hashedBytes += newBytes.length;
    return bytes;
  }
}
