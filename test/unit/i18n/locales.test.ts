// To check one language: npx vitest run test/unit/i18n/locales.test.ts -t 'locale de'
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { describe, expect, it } from 'vitest';
import { applyLocale } from '../../../src/i18n/i18n';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { TRANSLATION_LOADERS } from '../../../src/i18n/translation-loaders';

const SOURCE_DIRECTORIES = ['src', 'adapters', 'plugins'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}|<\/?\w+>/g;
const UNTRANSLATABLE_TERM =
  /\b(Tarn|Google Drive|OneDrive|Dropbox|Telegram|Nextcloud|WebDAV|S3|PDF|URL|Wi-Fi|[KMGT]B)\b/g;
const NON_LATIN_LANGUAGES = ['ru', 'hi', 'zh', 'ja', 'ko', 'ar', 'fa', 'he'];
/** A Latin-script language can share a short message with English, such as "Version" or "Smart cleanup". */
const MAX_SHARED_WORD_COUNT = 2;
const MAX_SHARED_MESSAGE_FRACTION = 0.08;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const english = Object.fromEntries(flattenMessages(i18next.getResourceBundle('en', 'translation')));

const getEnglishText = (key) => english[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
const listPlaceholders = (text) => [...new Set(text.match(PLACEHOLDER))].sort();

function countTranslatableWords(text) {
  return (
    text
      .replace(PLACEHOLDER, '')
      .replace(UNTRANSLATABLE_TERM, '')
      .match(/[a-z]{2,}/gi)?.length ?? 0
  );
}

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(english).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** A plural form that stands for exactly one number, such as the Arabic dual, can spell it out. */
function canOmitCount(language, key) {
  const category = key.match(PLURAL_SUFFIX)?.[1];
  if (!['zero', 'one', 'two'].includes(category)) return false;
  const rules = new Intl.PluralRules(language);
  return [0, 1, 2, 21].filter((count) => rules.select(count) === category).length === 1;
}

function readSourceCode() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((name) => /\.[jt]sx?$/.test(name))
      .map((name) => readFileSync(path.join(directory, name), 'utf8')),
  ).join('\n');
}

describe('locale en', () => {
  it('has no unused key', () => {
    const literals = new Set(readSourceCode().match(/(?<=['"])[\w.-]+(?=['"])/g));
    // An error is named in the source by its code alone, and a config plugin reads the prompts.
    const isUsed = (key) =>
      key.startsWith('permissionPrompts.') ||
      literals.has(key) ||
      literals.has(key.replace(/^errors\./, ''));
    expect(Object.keys(english).filter((key) => !isUsed(key.replace(PLURAL_SUFFIX, '')))).toEqual(
      [],
    );
  });

  it('has both forms of every plural', () => {
    expect(Object.keys(english).sort()).toEqual(listExpectedKeys('en').sort());
  });

  it('has plural forms for every message with a count', () => {
    const keysWithCount = Object.keys(english).filter((key) => english[key].includes('{{count}}'));
    expect(keysWithCount.filter((key) => !PLURAL_SUFFIX.test(key))).toEqual([]);
  });

  it('names every placeholder before a counted noun "count"', () => {
    const countedNoun =
      /{{(?!count|provider)\w+}} (accounts|characters|copies|days|files|items|levels|parts|versions)\b/;
    expect(Object.values(english).filter((text) => countedNoun.test(text))).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('locale %s', (language) => {
  const messages = Object.fromEntries(flattenMessages(TRANSLATION_LOADERS[language]()));
  const keys = Object.keys(messages);
  const expectedKeys = listExpectedKeys(language);
  const sharedKeys = keys.filter(
    (key) =>
      [english[key], getEnglishText(key)].includes(messages[key]) &&
      countTranslatableWords(messages[key]) > 0,
  );

  it('has every key and plural form', () => {
    expect(expectedKeys.filter((key) => !messages[key])).toEqual([]);
  });

  it('has no extra key', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('keeps every placeholder', () => {
    const mismatchedKeys = keys.filter((key) => {
      const isRequired = (placeholder) =>
        placeholder !== '{{count}}' || !canOmitCount(language, key);
      const actual = listPlaceholders(messages[key]).filter(isRequired);
      const expected = listPlaceholders(getEnglishText(key)).filter(isRequired);
      return actual.join() !== expected.join();
    });
    expect(mismatchedKeys).toEqual([]);
  });

  it('has no untranslated message', () => {
    const maxWordCount = NON_LATIN_LANGUAGES.includes(language) ? 0 : MAX_SHARED_WORD_COUNT;
    expect(
      sharedKeys.filter((key) => countTranslatableWords(messages[key]) > maxWordCount),
    ).toEqual([]);
  });

  it('shares few short messages with English', () => {
    expect(sharedKeys.length, sharedKeys.join(', ')).toBeLessThan(
      expectedKeys.length * MAX_SHARED_MESSAGE_FRACTION,
    );
  });
});

describe.each([
  ['ru', { 0: 'many', 1: 'one', 2: 'few', 5: 'many', 11: 'many', 21: 'one', 100: 'many' }],
  ['ar', { 0: 'zero', 1: 'one', 2: 'two', 5: 'few', 11: 'many', 21: 'many', 100: 'other' }],
])('locale %s plurals', (language, categoriesByCount) => {
  it.each(Object.entries(categoriesByCount))(
    'counts %s files with the form "%s"',
    (count, category) => {
      applyLocale({ language, formatTag: language });
      expect(
        i18next.t('common.fileCount', { count: Number(count), returnDetails: true }),
      ).toMatchObject({
        usedLng: language,
        exactUsedKey: `common.fileCount_${category}`,
      });
    },
  );
});
