import { expect, test } from 'vitest';
import { parseTerms } from '../../../src/services/search/search-terms';

test.each([
  ['a comma and a full stop', 'Marmot, hut. ', ['marmot', 'hut']],
  ['a wildcard', '*.txt', ['.txt']],
  ['an ideographic full stop', '東京。', ['東京']],
  ['an Arabic question mark', 'جبل؟', ['جبل']],
  ['punctuation inside a word', 'a:b.txt', ['a:b.txt']],
  ['nothing but punctuation', '?', ['?']],
])('parses a query with %s', (_description, queryText, expectedTerms) => {
  expect(parseTerms(queryText)).toEqual(expectedTerms);
});
