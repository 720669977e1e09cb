import type { Clock } from '../../ports/device';
import { splitRange } from '../../utils/bytes';
import { yieldIfDue } from '../../utils/time-slicer';
import { getFileKind, type FileKind } from '../catalog/file-kind';
import { getFileTime } from '../catalog/file-time';
import { sortByKeyInSlices } from '../catalog/key-sort';
import type { FileItem } from '../catalog/model';
import { foldSearchText } from './search-terms';

const MAX_BLOCK_LENGTH = 128;
const NEWEST_FIRST = { getKey: (file: FileItem) => -getFileTime(file) };

/** What a search compares for some consecutive live files, newest first. */
export interface FileBlock {
  files: FileItem[];
  /** One for each file. */
  kinds: FileKind[];
  /** Joined by single spaces, so that one scan covers them all. */
  foldedNames: string;
  /** The offset of each name in `foldedNames`, and then the offset that a further one would have. */
  nameOffsets: number[];
  /** The files that have a text. Kept here to spare each query a lookup for each file. */
  texts: { fileIndex: number; textId: number }[];
}

/** Builds lists of blocks, newest first, without blocking the event loop. */
export class BlockBuilder {
  constructor(
    private readonly clock: Clock,
    private readonly getTextId: (sha256: string) => number | undefined,
  ) {}

  async createBlocks(files: readonly FileItem[]): Promise<FileBlock[]> {
    const sortedFiles = await sortByKeyInSlices(this.clock, files, NEWEST_FIRST);
    // Equal lengths, so that a block that overflows again and again leaves no tiny ones behind.
    const blockLength = Math.ceil(files.length / Math.ceil(files.length / MAX_BLOCK_LENGTH));
    const blocks: FileBlock[] = [];
    for (const { offset, length } of splitRange(0, files.length, blockLength)) {
      await yieldIfDue(this.clock);
      blocks.push(this.createBlock(sortedFiles.slice(offset, offset + length)));
    }
    return blocks;
  }

  /** Rebuilds only the blocks that lose one of `removedIds` or gain one of `addedFiles`. */
  async replaceFiles(
    blocks: readonly FileBlock[],
    removedIds: ReadonlySet<string>,
    addedFiles: readonly FileItem[],
  ): Promise<FileBlock[]> {
    if (blocks.length === 0) return this.createBlocks(addedFiles);
    const unplacedFiles = await sortByKeyInSlices(this.clock, addedFiles, NEWEST_FIRST);
    const newBlocks: FileBlock[] = [];
    for (const [index, block] of blocks.entries()) {
      await yieldIfDue(this.clock);
      const nextFile = blocks[index + 1]?.files[0];
      const minTime = nextFile ? getFileTime(nextFile) : -Infinity;
      const olderIndex = unplacedFiles.findIndex((file) => getFileTime(file) < minTime);
      const gainedFiles = unplacedFiles.splice(0, olderIndex === -1 ? Infinity : olderIndex);
      const keptFiles = block.files.filter(({ id }) => !removedIds.has(id));
      if (gainedFiles.length === 0 && keptFiles.length === block.files.length)
        newBlocks.push(block);
      else newBlocks.push(...(await this.createBlocks(keptFiles.concat(gainedFiles))));
    }
    return newBlocks;
  }

  /** Returns `blocks` with the ids that `getTextId` gives now. */
  async replaceTexts(blocks: readonly FileBlock[]): Promise<FileBlock[]> {
    const newBlocks: FileBlock[] = [];
    for (const block of blocks) {
      await yieldIfDue(this.clock);
      newBlocks.push({ ...block, texts: this.listTexts(block.files) });
    }
    return newBlocks;
  }

  private createBlock(files: FileItem[]): FileBlock {
    const names = files.map(({ name }) => foldSearchText(name));
    let offset = 0;
    const nameOffsets = [0].concat(names.map(({ length }) => (offset += length + 1)));
    const kinds = files.map(({ mime }) => getFileKind(mime));
    const texts = this.listTexts(files);
    return { files, kinds, foldedNames: names.join(' '), nameOffsets, texts };
  }

  private listTexts(files: readonly FileItem[]): FileBlock['texts'] {
    const texts: FileBlock['texts'] = [];
    files.forEach(({ sha256 }, fileIndex) => {
      const textId = this.getTextId(sha256);
      if (textId !== undefined) texts.push({ fileIndex, textId });
    });
    return texts;
  }
}
