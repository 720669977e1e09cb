import { describe, expect, it } from 'vitest';
import { resolveLocale } from '../../../src/i18n/languages';

const createLocales = (...tags) => tags.map((languageTag) => ({ languageTag }));

describe('resolveLocale', () => {
  it('follows the first supported device language, with its region', () => {
    expect(resolveLocale(null, createLocales('sv-SE', 'pt-BR', 'en-US'))).toEqual({
      language: 'pt',
      formatTag: 'pt-BR',
    });
  });

  it('prefers the chosen language to the device language', () => {
    expect(resolveLocale('ja', createLocales('de-DE'))).toEqual({
      language: 'ja',
      formatTag: 'ja',
    });
  });

  it('falls back to English', () => {
    expect(resolveLocale('xx', createLocales('sv-SE')).language).toBe('en');
  });
});
