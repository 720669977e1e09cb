import { legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';
import { KIB } from './bytes';

/** Detection runs some thirty recognisers over the sample. */
const SAMPLE_BYTES = 4 * KIB;
const SAMPLE_LEAD_BYTES = 256;

function detectLegacyEncoding(bytes: Uint8Array): string {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte >= 0x80);
  const start = Math.max(0, firstNonAsciiIndex - SAMPLE_LEAD_BYTES);
  const encodings = analyse(bytes.subarray(start, start + SAMPLE_BYTES)).map(({ name }) =>
    normalizeEncoding(name),
  );
  return encodings.find((encoding) => encoding && encoding !== 'replacement') ?? 'windows-1252';
}

/**
 * Decodes a text file or its head: UTF-8, UTF-16 with a byte order mark, or a legacy code page.
 * The TextDecoder that Hermes has reads only UTF-8.
 */
export function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` accepts a last character that is cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return legacyHookDecode(bytes, detectLegacyEncoding(bytes));
  }
}
