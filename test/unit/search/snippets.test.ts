import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTerms } from '../../../src/services/search/search-terms';
import { createSnippet } from '../../../src/services/search/snippets';
import { decodeTextValue, encodeTextValue } from '../../../src/services/search/text-value';

function listHighlights(text, queryText) {
  const snippet = createSnippet(decodeTextValue(encodeTextValue(text)), parseTerms(queryText));
  return snippet?.highlights.map(({ start, end }) => snippet.text.slice(start, end));
}

test.each([
  ['case', 'The MARMOT sleeps', 'marmot', ['MARMOT']],
  ['accents in the text', 'Crème brûlée', 'brulee', ['brûlée']],
  ['accents in the query', 'Creme brulee', 'brûlée', ['brulee']],
  ['a decomposed accent at the end', 'un cafe\u0301 noir', 'café', ['cafe\u0301']],
  ['a sharp s before and in the match', 'Große Straße 5', 'strasse', ['Straße']],
  ['half of a ligature', 'ﬁnal oﬃce', 'off', ['oﬃ']],
  ['Turkish i', 'İSTANBUL Işık', 'istanbul isik', ['İSTANBUL', 'Işık']],
  ['a Greek final sigma', 'ΚΟΣΜΟΣ', 'ΚΟΣ', ['ΚΟΣ']],
  ['full-width letters', 'ＴＯＫＹＯ２０２０', 'tokyo2020', ['ＴＯＫＹＯ２０２０']],
  ['half-width kana', '東京ｶﾞｲﾄﾞ', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['Arabic vowel marks', 'ذَهَبَ إِلَى الْمَدْرَسَةِ', 'مدرسة', ['مَدْرَسَةِ']],
  ['tatweel', 'مـــرحبا بك', 'مرحبا', ['مـــرحبا']],
  ['Persian letter forms', 'کتاب فارسی', 'فارسي', ['فارسی']],
  ['Hebrew vowel marks', 'שָׁלוֹם עוֹלָם', 'עולם', ['עוֹלָם']],
  ['Japanese without spaces', '春になったら京都で桜を見たい。', '京都', ['京都']],
  ['a Chinese word across lines', '我们明天去北\n京开会', '北京', ['北京']],
  ['Korean', '서울 여행 계획', '여행', ['여행']],
  ['emoji before the match', '🥐🥐 buns', 'buns', ['buns']],
  ['a typographic apostrophe', 'Anna’s list', "anna's", ['Anna’s']],
  ['pattern characters', 'abc a.c (1)', 'a.c (1)', ['a.c', '(1)']],
  ['overlapping terms', 'waterfall', 'water erfall', ['waterfall']],
])('highlights the match with %s', (_, text, queryText, expected) => {
  expect(listHighlights(text, queryText)).toEqual(expected);
});

test('has no snippet for a text without the terms', () => {
  expect(createSnippet('Kingfisher Trail', ['marmot'])).toBeNull();
});

test('cuts a long text at a word shortly before the match', () => {
  const { text } = createSnippet(`${'word '.repeat(500)}marmot${' word'.repeat(500)}`, ['marmot']);
  expect(text).toMatch(/^…(word ){1,3}marmot word .*…$/);
});

test('highlights the match after any text whose length changes in folding', () => {
  const unit = fc.constantFrom('ß', 'ﬃ', 'e\u0301', 'بَ', '한', '𝐀', '🥐', ' ', 'x');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 2000, size: 'max' }), (prefix) => {
      expect(listHighlights(`${prefix}Märmot${prefix}`, 'marmot')).toEqual(['Märmot']);
    }),
    { seed: 1, numRuns: 100 },
  );
});
