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

/** Runs for each keystroke. Returns up to `MAX_MATCH_COUNT` files, preferring matches by name. */
export function matchFiles(
  blocks: readonly EntryBlock[],
  query: SearchQuery,
  overflowWords?: ReadonlyMap<string, string>,
): FileMatches {
  const nameMatches: FileItem[] = [];
  const textMatches: FileItem[] = [];
  for (const block of blocks) {
    if (nameMatches.length >= MAX_MATCH_COUNT) break;
    const needsTextMatches = nameMatches.length + textMatches.length < MAX_MATCH_COUNT;
    const textOnlyTerm = query.terms.find((term) => !block.foldedNames.includes(term));
    if (textOnlyTerm && !needsTextMatches) continue;

    const candidates = textOnlyTerm && !overflowWords ? block.entriesWithText : block.entries;
    candidates.forEach((entry) => {
      const words = overflowWords?.get(entry.file.sha256) ?? entry.words;
      if (textOnlyTerm && !words.includes(textOnlyTerm)) return;
      if (!passesFilters(entry, query)) return;
      let matches = nameMatches;
      for (const term of query.terms) {
        if (entry.foldedName.includes(term)) continue;
        if (!needsTextMatches || words === '' || !words.includes(term)) return;
        matches = textMatches;
      }
      matches.push(entry.file);
    });
  }
  nameMatches.splice(MAX_MATCH_COUNT);
  textMatches.splice(MAX_MATCH_COUNT - nameMatches.length);
  return { nameMatches, textMatches };
}
