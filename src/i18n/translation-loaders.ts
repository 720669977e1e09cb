import type { LanguageCode } from './languages';

/** Metro evaluates a module at its first `require`, so only the language in use is loaded. */
export const TRANSLATION_LOADERS: Record<Exclude<LanguageCode, 'en'>, () => object> = {
  es: () => require('./locales/es.json'),
  pt: () => require('./locales/pt.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  ru: () => require('./locales/ru.json'),
  tr: () => require('./locales/tr.json'),
  id: () => require('./locales/id.json'),
  vi: () => require('./locales/vi.json'),
  hi: () => require('./locales/hi.json'),
  zh: () => require('./locales/zh.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  ar: () => require('./locales/ar.json'),
  fa: () => require('./locales/fa.json'),
  he: () => require('./locales/he.json'),
};
