import { createStore } from 'zustand/vanilla';
import type { Locale } from './languages';

/** The locale in use. Only `applyLocale` changes it. */
export const localeStore = createStore<Locale>(() => ({ language: 'en', formatTag: 'en' }));
