import type { Clock } from '../../ports/device';
import { splitRange } from '../../utils/bytes';
import { getFileKind, type FileKind } from '../catalog/file-kind';
import type { FileItem } from '../catalog/model';
import { createTimeSlicer } from '../common/time-slicer';
import { foldSearchText } from './search-terms';

/** Creating and sorting as many entries takes under 10 ms on Hermes. */
const BATCH_LENGTH = 1000;
const BLOCK_LENGTH = 128;

/** What a search compares for one live file. */
export interface FileEntry {
  file: FileItem;
  foldedName: string;
  /** From `TextIndex`. Kept here so that a search needs no lookup for each file. */
  words: string;
  kind: FileKind;
  time: number;
}

/** Consecutive entries. */
export interface EntryBlock {
  entries: FileEntry[];
  entriesWithText: FileEntry[];
  /** Joined by single spaces, so that one scan covers them all. */
  foldedNames: string;
}

/** The date that results are ordered and filtered by. */
export function getFileTime(file: FileItem): number {
  return file.capturedAt ?? file.modifiedAt;
}

function createEntry(file: FileItem): FileEntry {
  const foldedName = foldSearchText(file.name);
  return { file, foldedName, words: '', kind: getFileKind(file.mime), time: getFileTime(file) };
}

/** Builds lists of entries, newest first, without blocking the event loop. */
export class EntryListBuilder {
  private readonly yieldIfDue;

  constructor(clock: Clock) {
    this.yieldIfDue = createTimeSlicer(clock);
  }

  /** A merge sort, because `Array.sort` cannot yield. */
  async createEntries(files: readonly FileItem[]): Promise<FileEntry[]> {
    await this.yieldIfDue();
    if (files.length <= BATCH_LENGTH) {
      return files.map(createEntry).sort((left, right) => right.time - left.time);
    }
    const middle = Math.floor(files.length / 2);
    return this.mergeEntries(
      await this.createEntries(files.slice(0, middle)),
      await this.createEntries(files.slice(middle)),
    );
  }

  async mergeEntries(left: FileEntry[], right: FileEntry[]): Promise<FileEntry[]> {
    const merged: FileEntry[] = [];
    let rightIndex = 0;
    const appendEntry = (entry: FileEntry) => {
      for (let next = right[rightIndex]; next && next.time > entry.time; next = right[rightIndex]) {
        merged.push(next);
        rightIndex++;
      }
      merged.push(entry);
    };
    await this.forEachBlock(left, (block) => block.forEach(appendEntry));
    return merged.concat(right.slice(rightIndex));
  }

  async filterEntries(entries: FileEntry[], isKept: (entry: FileEntry) => boolean) {
    const keptEntries: FileEntry[] = [];
    await this.forEachBlock(entries, (block) => keptEntries.push(...block.filter(isKept)));
    return keptEntries;
  }

  /** Also sets the `words` of each entry. */
  async createBlocks(entries: FileEntry[], getWords: (sha256: string) => string) {
    const blocks: EntryBlock[] = [];
    await this.forEachBlock(entries, (block) => {
      block.forEach((entry) => (entry.words = getWords(entry.file.sha256)));
      blocks.push({
        entries: block,
        entriesWithText: block.filter(({ words }) => words !== ''),
        foldedNames: block.map(({ foldedName }) => foldedName).join(' '),
      });
    });
    return blocks;
  }

  private async forEachBlock(entries: FileEntry[], visitBlock: (block: FileEntry[]) => void) {
    for (const { offset, length } of splitRange(0, entries.length, BLOCK_LENGTH)) {
      visitBlock(entries.slice(offset, offset + length));
      await this.yieldIfDue();
    }
  }
}
