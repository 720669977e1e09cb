import type english from './locales/en.json';

export type Messages = typeof english;
