import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Ports } from '../../ports';
import { KIB, MIB } from '../../utils/bytes';
import { yieldIfDue } from '../../utils/time-slicer';
import { EngineError } from '../common/errors';
import { MAX_INDEX_PAGE_BYTES } from '../common/limits';
import { LINE_FEED } from './index-file';

/** Merging the records of one block takes about one time slice on Hermes. */
const BLOCK_BYTES = 32 * KIB;
/** A multiple of `BLOCK_BYTES`. Each read of the file has a high fixed cost. */
const BUFFER_BYTES = MIB;

/** Reads a text file line by line, holding one buffer at a time. A loop over its lines does not block. */
export class LineReader {
  private buffer: Uint8Array = new Uint8Array();
  private lines: string[] = [];
  /** The bytes after the last line feed that was read. */
  private partialLine: Uint8Array[] = [];
  /** The file offset of the next block. */
  private offset = 0;

  constructor(
    private readonly ports: Pick<Ports, 'files' | 'clock'>,
    private readonly uri: string,
    private readonly sizeBytes: number,
  ) {}

  /** The next non-blank line, trimmed of any byte order mark and carriage return, or null at the end. */
  async readLine(): Promise<string | null> {
    while (this.lines.length === 0 && this.offset < this.sizeBytes) await this.decodeBlock();
    return this.lines.shift() ?? null;
  }

  private async readBlock(): Promise<Uint8Array> {
    const startIndex = this.offset % BUFFER_BYTES;
    if (startIndex === 0) {
      const range = { offset: this.offset, length: BUFFER_BYTES };
      this.buffer = await this.ports.files.readBytes(this.uri, range);
    }
    this.offset += BLOCK_BYTES;
    return this.buffer.subarray(startIndex, startIndex + BLOCK_BYTES);
  }

  private async decodeBlock(): Promise<void> {
    if (this.partialLine.length * BLOCK_BYTES > MAX_INDEX_PAGE_BYTES) {
      throw new EngineError('importTooLarge');
    }
    await yieldIfDue(this.ports.clock);
    const block = await this.readBlock();
    const endIndex = this.offset < this.sizeBytes ? block.lastIndexOf(LINE_FEED) : block.length;
    if (endIndex === -1) {
      this.partialLine.push(block);
      return;
    }
    const text = utf8toStringLoose(concatBytes(...this.partialLine, block.subarray(0, endIndex)));
    this.partialLine = [block.subarray(endIndex)];
    this.lines = text
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => line !== '');
  }
}
