import { getOrCreate } from '../../../utils/maps';
import { foldSearchText } from '../search-terms';

/** Folding neither adds nor removes it, and no term contains it. */
export const ENTRY_TERMINATOR = '\n';

export interface WordEntry {
  /** One word, or several separated by spaces. Contains no `ENTRY_TERMINATOR`. */
  words: string;
  /** The texts that contain `words`, as indexes within the segment. */
  postings: number[];
}

/** A part of an inverted index that is small enough to build or scan within one time slice. */
export interface WordBlock {
  /** The folded words of each entry and its `ENTRY_TERMINATOR`, so that one native scan covers all. */
  vocabulary: string;
  /** For each entry, its exclusive end offset in `vocabulary`. */
  vocabularyEnds: Uint32Array;
  postings: Uint16Array;
  /** For each entry, its exclusive end offset in `postings`. */
  postingEnds: Uint16Array;
}

/** Most words occur in one text only. Joining them by text saves memory, and matches in a scan. */
function joinUniqueWords(entries: readonly WordEntry[]): WordEntry[] {
  const joinedEntries: WordEntry[] = [];
  const uniqueWordsByText = new Map<number, string[]>();
  for (const entry of entries) {
    if (entry.postings.length > 1) joinedEntries.push(entry);
    else getOrCreate(uniqueWordsByText, entry.postings[0] as number, () => []).push(entry.words);
  }
  uniqueWordsByText.forEach((words, textIndex) => {
    joinedEntries.push({ words: words.join(' '), postings: [textIndex] });
  });
  return joinedEntries;
}

/** `wordEntries` must have fewer than 2^16 postings in total. */
export function createWordBlock(wordEntries: readonly WordEntry[]): WordBlock {
  const entries = joinUniqueWords(wordEntries);
  const vocabulary = foldSearchText(
    entries.map(({ words }) => words).join(ENTRY_TERMINATOR) + ENTRY_TERMINATOR,
  );
  const vocabularyEnds = new Uint32Array(entries.length);
  const postingEnds = new Uint16Array(entries.length);
  const postings = new Uint16Array(entries.reduce((sum, entry) => sum + entry.postings.length, 0));
  let vocabularyEnd = 0;
  let postingEnd = 0;
  entries.forEach((entry, entryIndex) => {
    vocabularyEnd = vocabulary.indexOf(ENTRY_TERMINATOR, vocabularyEnd) + 1;
    for (const textIndex of entry.postings) postings[postingEnd++] = textIndex;
    vocabularyEnds[entryIndex] = vocabularyEnd;
    postingEnds[entryIndex] = postingEnd;
  });
  return { vocabulary, vocabularyEnds, postings, postingEnds };
}

/** Sets `textFlags` to 1 for each text that has a word containing `term`. */
export function flagMatchingTexts(
  { vocabulary, vocabularyEnds, postings, postingEnds }: WordBlock,
  term: string,
  textFlags: Uint8Array,
): void {
  let entryIndex = 0;
  let matchOffset = vocabulary.indexOf(term);
  while (matchOffset >= 0) {
    while ((vocabularyEnds[entryIndex] as number) <= matchOffset) entryIndex++;
    const start = entryIndex === 0 ? 0 : (postingEnds[entryIndex - 1] as number);
    const end = postingEnds[entryIndex] as number;
    for (let offset = start; offset < end; offset++) {
      textFlags[postings[offset] as number] = 1;
    }
    matchOffset = vocabulary.indexOf(term, vocabularyEnds[entryIndex]);
  }
}
