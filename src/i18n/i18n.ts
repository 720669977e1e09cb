import './plural-rules';
import i18next, { type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText } from './bidi';
import { formatBytes, formatNumber } from './format';
import type { Locale } from './languages';
import { localeStore } from './locale-store';
import english from './locales/en.json';
import type { Messages } from './messages';
import { TRANSLATION_LOADERS } from './translation-loaders';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Localises each number, shows a `…Bytes` placeholder as a size, and isolates each string. */
const placeholderFormatter: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value, _format, _language, options) {
    if (typeof value === 'string') return isolateText(value);
    if (typeof value !== 'number') return value;
    return options?.interpolationkey?.endsWith('Bytes') ? formatBytes(value) : formatNumber(value);
  },
};

void i18next
  .use(placeholderFormatter)
  .use(initReactI18next)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });

/** Switches messages and formats synchronously, loading the language on its first use. */
export function applyLocale({ language, formatTag }: Locale): void {
  const current = localeStore.getState();
  if (current.language === language && current.formatTag === formatTag) return;
  if (language !== 'en' && !i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  }
  localeStore.setState({ language, formatTag });
  void i18next.changeLanguage(language);
}
