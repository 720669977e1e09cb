/** The values of text packs, as docs/format.md describes them. */
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Core } from '../core';
import { PackStore } from '../packs/pack-store';

/** About twenty pages. Folding as much text stays within one time slice on Hermes. */
export const MAX_TEXT_LENGTH = 50_000;

const KANA_OR_HAN = '[\\u3001-\\u30ff\\u3400-\\u9fff]';
/** Line wrapping and recognisers put spaces inside Chinese and Japanese words. */
const SPACE_INSIDE_WORD = new RegExp(`(${KANA_OR_HAN}) (?=${KANA_OR_HAN})`, 'g');
const SPACES_AND_CONTROLS = /[\s\0-\x1f]+/g;

export function createTextPacks(core: Core): PackStore {
  return new PackStore(core, { kind: 'text', directory: 'data', maxCacheBytes: Infinity });
}

export function encodeTextValue(text: string): Uint8Array {
  const line = text.slice(0, MAX_TEXT_LENGTH).replace(SPACES_AND_CONTROLS, ' ').trim();
  return utf8fromStringLoose(line.replace(SPACE_INSIDE_WORD, '$1'));
}

export function decodeTextValue(value: Uint8Array): string {
  return utf8toStringLoose(value);
}
