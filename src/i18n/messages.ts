import type english from './locales/en.json';

export type Messages = typeof english;

export type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
