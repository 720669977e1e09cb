import type { Clock } from '../../ports/device';
import { splitRange } from '../../utils/bytes';
import { getFileKind, type FileKind } from '../catalog/file-kind';
import type { FileItem } from '../catalog/model';
import { mergeInSlices, sortInSlices } from '../common/sliced-sort';
import { createTimeSlicer, mapInSlices } from '../common/time-slicer';
import { foldSearchText } from './search-terms';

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

const NEWEST_FIRST = {
  sortRun: (entries: FileEntry[]) => entries.sort((left, right) => right.time - left.time),
  isBefore: (left: FileEntry, right: FileEntry) => left.time > right.time,
};

/** Builds lists of entries, newest first, without blocking the event loop. */
export class EntryListBuilder {
  private readonly yieldIfDue;

  constructor(clock: Clock) {
    this.yieldIfDue = createTimeSlicer(clock);
  }

  async createEntries(files: readonly FileItem[]): Promise<FileEntry[]> {
    const entries = await mapInSlices(files, createEntry, this.yieldIfDue);
    return sortInSlices(entries, NEWEST_FIRST, this.yieldIfDue);
  }

  mergeEntries(left: FileEntry[], right: FileEntry[]): Promise<FileEntry[]> {
    return mergeInSlices(left, right, NEWEST_FIRST, this.yieldIfDue);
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
