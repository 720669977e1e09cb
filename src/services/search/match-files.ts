import type { Clock } from '../../ports/device';
import { forEachInSlices } from '../../utils/time-slicer';
import type { FileKind } from '../catalog/file-kind';
import { getFileTime } from '../catalog/file-time';
import type { FileItem } from '../catalog/model';
import type { TimeRange } from './date-filter';
import type { FileBlock } from './file-blocks';

/** Lets a search for a common word stop early. */
export const MAX_MATCH_COUNT = 2000;

export interface SearchQuery {
  /** From `parseTerms`. Without any, every file that passes the filters matches. */
  terms: readonly string[];
  kinds?: readonly FileKind[];
  timeRange?: TimeRange;
}

/** Each list is ordered newest first. */
export interface FileMatches {
  /** Every term is in the name. */
  nameMatches: FileItem[];
  /** Every term is in the name or the text, and some only in the text. */
  textMatches: FileItem[];
}

/** The file at `fileIndex`, if it passes the filters of `query`. */
function getFilteredFile(block: FileBlock, fileIndex: number, { kinds, timeRange }: SearchQuery) {
  if (kinds && !kinds.includes(block.kinds[fileIndex] as FileKind)) return undefined;
  const file = block.files[fileIndex];
  if (!file || !timeRange) return file;
  const time = getFileTime(file);
  return time >= timeRange.start && time < timeRange.end ? file : undefined;
}

/**
 * The files whose name has every term. No name that ends before the next occurrence of some term
 * can match, so the scan jumps to the last of those. Hermes is too slow to test each name.
 */
function matchNames(block: FileBlock, query: SearchQuery): FileItem[] {
  const { foldedNames, nameOffsets } = block;
  const fileCount = block.files.length;
  const matches: FileItem[] = [];
  let candidateOffset = findCandidateOffset(foldedNames, query.terms, 0);
  for (let fileIndex = 0; fileIndex < fileCount && candidateOffset >= 0; fileIndex++) {
    const nextNameOffset = nameOffsets[fileIndex + 1] ?? 0;
    const file = candidateOffset < nextNameOffset && getFilteredFile(block, fileIndex, query);
    if (!file) continue;
    candidateOffset = findCandidateOffset(foldedNames, query.terms, nameOffsets[fileIndex] ?? 0);
    // A term that starts in this name also ends there, since a term has no space.
    if (candidateOffset >= 0 && candidateOffset < nextNameOffset) matches.push(file);
  }
  return matches;
}

/** The greatest offset at which a term first occurs from `start` on, or -1 if one does not. */
function findCandidateOffset(text: string, terms: readonly string[], start: number): number {
  let candidateOffset = start;
  for (const term of terms) {
    const offset = text.indexOf(term, start);
    if (offset < 0) return -1;
    if (offset > candidateOffset) candidateOffset = offset;
  }
  return candidateOffset;
}

/** The files that have every term in their name or their text, but not all in their name. */
function matchTexts(block: FileBlock, query: SearchQuery, termMasks: Uint8Array): FileItem[] {
  const { foldedNames, nameOffsets } = block;
  const matches: FileItem[] = [];
  for (const { fileIndex, textId } of block.texts) {
    const termMask = termMasks[textId];
    if (!termMask) continue;
    const foldedName = foldedNames.slice(nameOffsets[fileIndex], nameOffsets[fileIndex + 1]);
    if (!isTextMatch(foldedName, termMask, query.terms)) continue;
    const file = getFilteredFile(block, fileIndex, query);
    if (file) matches.push(file);
  }
  return matches;
}

function isTextMatch(foldedName: string, termMask: number, terms: readonly string[]): boolean {
  let needsText = false;
  for (let termIndex = 0; termIndex < terms.length; termIndex++) {
    if (foldedName.includes(terms[termIndex] as string)) continue;
    if (!(termMask & (1 << termIndex))) return false;
    needsText = true;
  }
  return needsText;
}

async function collectMatches(
  clock: Clock,
  blocks: readonly FileBlock[],
  maxCount: number,
  matchBlock: (block: FileBlock) => FileItem[],
): Promise<FileItem[]> {
  const matches: FileItem[] = [];
  await forEachInSlices(clock, blocks, (block) => {
    if (matches.length < maxCount) matches.push(...matchBlock(block));
  });
  return matches.slice(0, maxCount);
}

/**
 * Runs for each keystroke. Returns up to `MAX_MATCH_COUNT` files, preferring matches by name.
 * `getTermMasks` returns the result of `TermMatcher.matchTerms` for `query.terms`.
 */
export async function matchFiles(
  clock: Clock,
  allBlocks: readonly FileBlock[],
  query: SearchQuery,
  getTermMasks: () => Promise<Uint8Array>,
): Promise<FileMatches> {
  const blocks = allBlocks.filter(
    (block) => query.kinds?.some((kind) => block.kinds.includes(kind)) ?? true,
  );
  const nameMatches = await collectMatches(clock, blocks, MAX_MATCH_COUNT, (block) =>
    matchNames(block, query),
  );
  const remainingCount = MAX_MATCH_COUNT - nameMatches.length;
  if (remainingCount === 0 || query.terms.length === 0) return { nameMatches, textMatches: [] };

  const termMasks = await getTermMasks();
  const textMatches = await collectMatches(clock, blocks, remainingCount, (block) =>
    matchTexts(block, query, termMasks),
  );
  return { nameMatches, textMatches };
}
