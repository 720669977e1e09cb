export type Direction = 'ltr' | 'rtl';

/** Selects the font. `latin` also covers Cyrillic, and `cjk` uses the system's font. */
export type Script = 'latin' | 'arabic' | 'hebrew' | 'devanagari' | 'cjk';

export const LANGUAGES = {
  en: { name: 'English', direction: 'ltr', script: 'latin' },
  es: { name: 'Español', direction: 'ltr', script: 'latin' },
  pt: { name: 'Português', direction: 'ltr', script: 'latin' },
  fr: { name: 'Français', direction: 'ltr', script: 'latin' },
  de: { name: 'Deutsch', direction: 'ltr', script: 'latin' },
  ru: { name: 'Русский', direction: 'ltr', script: 'latin' },
  tr: { name: 'Türkçe', direction: 'ltr', script: 'latin' },
  id: { name: 'Bahasa Indonesia', direction: 'ltr', script: 'latin' },
  vi: { name: 'Tiếng Việt', direction: 'ltr', script: 'latin' },
  hi: { name: 'हिन्दी', direction: 'ltr', script: 'devanagari' },
  zh: { name: '简体中文', direction: 'ltr', script: 'cjk' },
  ja: { name: '日本語', direction: 'ltr', script: 'cjk' },
  ko: { name: '한국어', direction: 'ltr', script: 'cjk' },
  ar: { name: 'العربية', direction: 'rtl', script: 'arabic' },
  fa: { name: 'فارسی', direction: 'rtl', script: 'arabic' },
  he: { name: 'עברית', direction: 'rtl', script: 'hebrew' },
} as const satisfies Record<string, { name: string; direction: Direction; script: Script }>;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export interface Locale {
  language: LanguageCode;
  /** The BCP 47 tag for numbers and dates: the device's regional variant, if it has one. */
  formatTag: string;
}

function findLanguage(languageTag: string | null): LanguageCode | undefined {
  return LANGUAGE_CODES.find((code) => code === languageTag?.split('-')[0]);
}

/** A null `preferredLanguage` selects the first supported language in `deviceLocales`. */
export function resolveLocale(
  preferredLanguage: string | null,
  deviceLocales: { languageTag: string }[],
): Locale {
  const deviceTags = deviceLocales.map((locale) => locale.languageTag);
  const language = [preferredLanguage, ...deviceTags].map(findLanguage).find(Boolean) ?? 'en';
  return {
    language,
    formatTag: deviceTags.find((tag) => findLanguage(tag) === language) ?? language,
  };
}
