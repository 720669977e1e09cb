import type { FileKind } from '../catalog/file-kind';
import type { FileItem } from '../catalog/model';
import type { TimeRange } from './date-filter';
import type { EntryBlock, FileEntry } from './file-entries';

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

function passesFilters({ time, kind }: FileEntry, { timeRange, kinds }: SearchQuery): boolean {
  if (timeRange && (time < timeRange.start || time >= timeRange.end)) return false;
  return !kinds || kinds.includes(kind);
}

function containsAllTerms(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term));
}

/**
 * The entries whose name has every term. No name that ends before the next occurrence of some term
 * can match, so the scan jumps to the last of those. Hermes is too slow to test each name.
 */
function matchNames({ entries, foldedNames }: EntryBlock, query: SearchQuery): FileEntry[] {
  const { terms } = query;
  const matches: FileEntry[] = [];
  let nextNameOffset = 0;
  let candidateOffset = findCandidateOffset(foldedNames, terms, 0);
  for (const entry of entries) {
    if (candidateOffset < 0) break;
    nextNameOffset += entry.foldedName.length + 1;
    if (nextNameOffset <= candidateOffset || !passesFilters(entry, query)) continue;
    if (containsAllTerms(entry.foldedName, terms)) matches.push(entry);
    candidateOffset = findCandidateOffset(foldedNames, terms, nextNameOffset);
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

function isTextMatch(foldedName: string, words: string, terms: readonly string[]): boolean {
  for (const term of terms) {
    if (words.indexOf(term) < 0 && foldedName.indexOf(term) < 0) return false;
  }
  return !containsAllTerms(foldedName, terms);
}

/** Runs for each keystroke. Returns up to `MAX_MATCH_COUNT` files, preferring matches by name. */
export function matchFiles(
  blocks: readonly EntryBlock[],
  query: SearchQuery,
  overflowWords?: ReadonlyMap<string, string>,
): FileMatches {
  const { terms } = query;
  const nameMatches: FileItem[] = [];
  const textMatches: FileItem[] = [];
  for (const block of blocks) {
    if (nameMatches.length >= MAX_MATCH_COUNT) break;
    for (const entry of matchNames(block, query)) nameMatches.push(entry.file);

    if (nameMatches.length + textMatches.length >= MAX_MATCH_COUNT) continue;
    for (const entry of overflowWords ? block.entries : block.entriesWithText) {
      const words = overflowWords?.get(entry.file.sha256) ?? entry.words;
      if (words === '' || !passesFilters(entry, query)) continue;
      if (isTextMatch(entry.foldedName, words, terms)) textMatches.push(entry.file);
    }
  }
  nameMatches.splice(MAX_MATCH_COUNT);
  textMatches.splice(MAX_MATCH_COUNT - nameMatches.length);
  return { nameMatches, textMatches };
}
