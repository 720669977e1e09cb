import type { TextRange } from '../../utils/text-range';
import { foldSearchText } from './search-terms';

/** Short enough that the first match is on the first line, also in full-width scripts. */
const LEAD_LENGTH = 16;
const SNIPPET_LENGTH = 160;
const MAX_WORD_LENGTH = 128;
const WINDOW_LENGTH = 3 * MAX_WORD_LENGTH;
const CUT_SURROGATES = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;
const ELLIPSIS = '…';

export interface Snippet {
  text: string;
  highlights: TextRange[];
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}

/** Where `terms` occur in a short `text`, sorted and disjoint. A range includes trailing marks. */
export function findMatchRanges(text: string, terms: readonly string[]): TextRange[] {
  // One element for each UTF-16 unit of the folded text: the source character that it came from.
  const sourceRanges: TextRange[] = [];
  let range = { start: 0, end: 0 };
  for (const character of text) {
    const foldedLength = foldSearchText(character).length;
    if (foldedLength > 0) range = { start: range.end, end: range.end };
    range.end += character.length;
    sourceRanges.push(...Array<TextRange>(foldedLength).fill(range));
  }

  const folded = foldSearchText(text);
  const matchedRanges: TextRange[] = [];
  for (const term of terms) {
    for (let index = folded.indexOf(term); index >= 0; index = folded.indexOf(term, index + 1)) {
      matchedRanges.push(...sourceRanges.slice(index, index + term.length));
    }
  }
  return mergeRanges(matchedRanges);
}

/** Halves `text` down to one window first, because `findMatchRanges` is slow for a long text. */
function findFirstMatchOffset(text: string, term: string): number {
  let start = 0;
  let end = text.length;
  while (end - start > WINDOW_LENGTH) {
    const middle = Math.floor((start + end) / 2);
    if (foldSearchText(text.slice(start, middle + MAX_WORD_LENGTH)).includes(term)) {
      end = middle + MAX_WORD_LENGTH;
    } else {
      start = middle;
    }
  }
  return start + (findMatchRanges(text.slice(start, end), [term])[0]?.start ?? 0);
}

/** The part of `text` around the first of `terms` that occurs in it. Null if none does. */
export function createSnippet(text: string, terms: readonly string[]): Snippet | null {
  const folded = foldSearchText(text);
  const term = terms.find((candidate) => folded.includes(candidate));
  if (term === undefined) return null;

  const matchOffset = findFirstMatchOffset(text, term);
  let start = Math.max(0, matchOffset - LEAD_LENGTH);
  if (start > 0) start += text.slice(start, matchOffset).indexOf(' ') + 1;
  const end = start + SNIPPET_LENGTH;
  const excerpt = text.slice(start, end).replace(CUT_SURROGATES, '');
  const snippetText = (start > 0 ? ELLIPSIS : '') + excerpt + (end < text.length ? ELLIPSIS : '');
  return { text: snippetText, highlights: findMatchRanges(snippetText, terms) };
}
