import { foldText, isAsciiText } from '../catalog/sorting';

/** Each term costs one scan of the index, and one bit of each text's 8-bit term mask. */
const MAX_TERM_COUNT = 8;
/** Variants that keyboards and writers use interchangeably. */
const CANONICAL_CHARACTERS: Record<string, string> = {
  ς: 'σ',
  '\u2018': "'",
  '\u2019': "'",
  '\u201c': '"',
  '\u201d': '"',
  '\u2010': '-',
  '\u2013': '-',
  // Arabic and Persian forms of heh, yeh, alef and kaf.
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u0671': '\u0627',
  '\u06a9': '\u0643',
};
/** The soft hyphen, tatweel, the rarer Arabic marks, joiners, direction marks and emoji styles. */
const IGNORED_CHARACTERS =
  '\\u0610-\\u061a\\u0670\\u06d6-\\u06ed\\ufe0e\\ufe0f\\u00ad\\u0640\\u200b-\\u200f\\u2066-\\u2069';
const VARIANT_PATTERN = new RegExp(
  `[${IGNORED_CHARACTERS}${Object.keys(CANONICAL_CHARACTERS).join('')}]`,
  'g',
);
/** Keyboards and dictation add it. Includes the Arabic, Devanagari and ideographic marks. */
const TRAILING_PUNCTUATION = /[.,;:!?\u060c\u061f\u0964\u3001\u3002]+$/;

/**
 * Folds each character independently of its neighbours, which `findMatchRanges` and the text index
 * rely on. Segment files store the result, so a change needs a new `FORMAT_VERSION` for them.
 */
export function foldSearchText(text: string): string {
  if (isAsciiText(text)) return text.toLowerCase();
  return foldText(text).replace(VARIANT_PATTERN, (variant) => CANONICAL_CHARACTERS[variant] ?? '');
}

/** The folded words of `queryText`, longest first, because a long term rules out the most files. */
export function parseTerms(queryText: string): string[] {
  const words = foldSearchText(queryText).match(/[^\s"*]+/g) ?? [];
  const terms = new Set(words.map((word) => word.replace(TRAILING_PUNCTUATION, '') || word));
  return [...terms].sort((left, right) => right.length - left.length).slice(0, MAX_TERM_COUNT);
}
