import { GIB, MIB } from '../../utils/bytes';
import { normalizeDigits } from '../../utils/digits';
import { EngineError } from '../common/errors';

export const MAX_LABEL_LENGTH = 60;

/** Zero-width spaces and direction marks, which text copied from a web page can contain. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

const ADDRESS_PATTERN = /^(?:([a-z][a-z\d]*)\s*(?::\s*\/+|\/\/))?([^/?#]*@)?([^/?#]*)([^?#]*)/i;
const PROTOCOLS_BY_SCHEME = new Map([
  ['https', 'https'],
  ['davs', 'https'],
  ['webdavs', 'https'],
  ['http', 'http'],
  ['dav', 'http'],
  ['webdav', 'http'],
]);

/** A number, then an optional unit such as "g", "gb", "gib", "go" or "гб". */
const SIZE_PATTERN = /^([\d.,]+)(?:([mgtмгт])(?:i?b|o|б)?)?$/;
const TIB = 1024 * GIB;
const BYTES_BY_UNIT_PREFIX: Record<string, number> = {
  m: MIB,
  g: GIB,
  t: TIB,
  м: MIB,
  г: GIB,
  т: TIB,
};
/** "1,500" is 1500 in English and 1.5 in German. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

export interface ServerAddress {
  /** Has a scheme, and no credentials, query, fragment or trailing slash. */
  url: string;
  hostname: string;
  /** From a `user:password@` prefix, or empty. */
  username: string;
  password: string;
}

/** An address without a scheme uses HTTPS. Throws `addressInvalid`. */
export function parseServerAddress(text: string): ServerAddress {
  const [, scheme = 'https', userInfo = '', typedHost = '', path = ''] =
    ADDRESS_PATTERN.exec(cleanText(text)) ?? [];
  const protocol = PROTOCOLS_BY_SCHEME.get(scheme.toLowerCase());
  const host = normalizeDigits(typedHost.normalize('NFKC')).replace(/\s/g, '').toLowerCase();
  if (!protocol || !host) throw new EngineError('addressInvalid');
  try {
    const url = new URL(`${protocol}://${userInfo.trimStart()}${host}${path}`);
    return {
      url: url.origin + url.pathname.replace(/\/+$/, ''),
      hostname: url.hostname,
      username: decodeURIComponent(url.username),
      password: decodeURIComponent(url.password),
    };
  } catch {
    throw new EngineError('addressInvalid');
  }
}

function parseNumber(text: string): number {
  if (AMBIGUOUS_NUMBER_PATTERN.test(text)) throw new EngineError('sizeAmbiguous');
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  const ungroupedText = groupSeparator ? text.replaceAll(groupSeparator, '') : text;
  return Number(ungroupedText.replace(',', '.'));
}

/**
 * Returns a byte count, or null for blank `text`. A number without a unit is a multiple of
 * `defaultUnitBytes`. Throws `sizeInvalid` or `sizeAmbiguous`.
 */
export function parseSize(text: string, defaultUnitBytes: number): number | null {
  const compactText = normalizeDigits(cleanText(text).normalize('NFKC').toLowerCase())
    .replace(/[\s'’٬]/g, '')
    .replace(/[٫،]/g, ',');
  if (compactText === '') return null;
  const [, numberText, unitPrefix = ''] = SIZE_PATTERN.exec(compactText) ?? [];
  if (!numberText) throw new EngineError('sizeInvalid');
  const unitBytes = BYTES_BY_UNIT_PREFIX[unitPrefix] ?? defaultUnitBytes;
  const byteCount = Math.round(parseNumber(numberText) * unitBytes);
  if (!Number.isSafeInteger(byteCount)) throw new EngineError('sizeInvalid');
  return byteCount;
}

/** Parses a manual quota in gigabytes. Blank `text` gives null, which means no quota. */
export function parseQuota(text: string): number | null {
  const quotaBytes = parseSize(text, GIB);
  if (quotaBytes === 0) throw new EngineError('quotaZero');
  return quotaBytes;
}
