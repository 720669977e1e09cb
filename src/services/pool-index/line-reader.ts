import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { FileSystem } from '../../ports/file-system';
import { yieldToEventLoop } from '../../utils/async';
import { KIB } from '../../utils/bytes';
import { EngineError } from '../common/errors';
import { MAX_INDEX_PAGE_BYTES } from '../common/limits';
import { LINE_FEED } from './index-file';

const BLOCK_BYTES = 64 * KIB;

/** Reads a text file line by line, holding one line at a time. */
export class LineReader {
  private block: Uint8Array = new Uint8Array();
  private offset = 0;

  constructor(
    private readonly files: FileSystem,
    private readonly uri: string,
    private readonly sizeBytes: number,
  ) {}

  /** The next non-blank line, trimmed of any byte order mark and carriage return, or null at the end. */
  async readLine(): Promise<string | null> {
    while (this.block.length > 0 || this.offset < this.sizeBytes) {
      const line = utf8toStringLoose(await this.readLineBytes()).trim();
      if (line !== '') return line;
    }
    return null;
  }

  private async readLineBytes(): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    while (!this.block.includes(LINE_FEED) && this.offset < this.sizeBytes) {
      if (pieces.push(this.block) * BLOCK_BYTES > MAX_INDEX_PAGE_BYTES)
        throw new EngineError('importTooLarge');
      if (this.offset > 0) await yieldToEventLoop();
      this.block = await this.files.readBytes(this.uri, {
        offset: this.offset,
        length: BLOCK_BYTES,
      });
      this.offset += BLOCK_BYTES;
    }
    const end = this.block.indexOf(LINE_FEED) + 1 || this.block.length;
    pieces.push(this.block.subarray(0, end));
    this.block = this.block.subarray(end);
    return concatBytes(...pieces);
  }
}
