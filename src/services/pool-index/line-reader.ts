import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Ports } from '../../ports';
import { MIB } from '../../utils/bytes';
import { EngineError } from '../common/errors';
import { MAX_INDEX_PAGE_BYTES } from '../common/limits';
import { createTimeSlicer } from '../common/time-slicer';
import { LINE_FEED } from './index-file';

const BLOCK_BYTES = MIB;

/** Reads a text file line by line, holding one block at a time. A loop over its lines does not block. */
export class LineReader {
  private block: Uint8Array = new Uint8Array();
  /** Where the unread part of `block` starts. On Hermes, a subarray costs as much as a copy. */
  private unreadIndex = 0;
  /** The file offset of the next block. */
  private offset = 0;
  private readonly yieldIfDue;

  constructor(
    private readonly ports: Pick<Ports, 'files' | 'clock'>,
    private readonly uri: string,
    private readonly sizeBytes: number,
  ) {
    this.yieldIfDue = createTimeSlicer(ports.clock);
  }

  /** The next non-blank line, trimmed of any byte order mark and carriage return, or null at the end. */
  async readLine(): Promise<string | null> {
    while (this.unreadIndex < this.block.length || this.offset < this.sizeBytes) {
      await this.yieldIfDue();
      const line = utf8toStringLoose(await this.readLineBytes()).trim();
      if (line !== '') return line;
    }
    return null;
  }

  private async readLineBytes(): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    while (!this.block.includes(LINE_FEED, this.unreadIndex) && this.offset < this.sizeBytes) {
      if (pieces.push(this.block.subarray(this.unreadIndex)) * BLOCK_BYTES > MAX_INDEX_PAGE_BYTES)
        throw new EngineError('importTooLarge');
      await this.yieldIfDue();
      this.block = await this.ports.files.readBytes(this.uri, {
        offset: this.offset,
        length: BLOCK_BYTES,
      });
      this.unreadIndex = 0;
      this.offset += BLOCK_BYTES;
    }
    const end = this.block.indexOf(LINE_FEED, this.unreadIndex) + 1 || this.block.length;
    pieces.push(this.block.subarray(this.unreadIndex, end));
    this.unreadIndex = end;
    return concatBytes(...pieces);
  }
}
