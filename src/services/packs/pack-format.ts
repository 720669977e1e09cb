/** The byte layout of a pack, as docs/format.md describes it. */
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { ByteRange } from '../../ports/storage';
import { MIB } from '../../utils/bytes';

export const MAX_PACK_VALUE_COUNT = 128;
export const MAX_PACK_BYTES = 2 * MIB;

/** "TPK1" in ASCII. */
const MAGIC_NUMBER = 0x54504b31;
const PREAMBLE_BYTES = 8;
const HASH_BYTES = 32;
const HEADER_ROW_BYTES = HASH_BYTES + 4;

const getHeaderLength = (valueCount: number) => PREAMBLE_BYTES + valueCount * HEADER_ROW_BYTES;

/** Contains the header of any pack. */
export const HEADER_RANGE = { offset: 0, length: getHeaderLength(MAX_PACK_VALUE_COUNT) };

/** Values by the SHA-256 of the file content that they were derived from. */
export type PackValues = Map<string, Uint8Array>;

export function encodePack(values: PackValues): Uint8Array {
  const header = new Uint8Array(getHeaderLength(values.size));
  const view = new DataView(header.buffer);
  view.setUint32(0, MAGIC_NUMBER);
  view.setUint32(4, values.size);
  Array.from(values).forEach(([sha256, value], index) => {
    const rowOffset = getHeaderLength(index);
    header.set(fromHex(sha256), rowOffset);
    view.setUint32(rowOffset + HASH_BYTES, value.length);
  });
  return concatBytes(header, ...values.values());
}

/** Returns the range of each value. `bytes` is a whole pack or its `HEADER_RANGE`. */
export function decodePackHeader(bytes: Uint8Array): Map<string, ByteRange> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (view.getUint32(0) !== MAGIC_NUMBER) throw new Error('The pack has an unknown magic number');
  const valueCount = view.getUint32(4);
  const ranges = new Map<string, ByteRange>();
  let offset = getHeaderLength(valueCount);
  for (let index = 0; index < valueCount; index++) {
    const rowOffset = getHeaderLength(index);
    const length = view.getUint32(rowOffset + HASH_BYTES);
    ranges.set(toHex(bytes.subarray(rowOffset, rowOffset + HASH_BYTES)), { offset, length });
    offset += length;
  }
  return ranges;
}

export function decodePack(bytes: Uint8Array): PackValues {
  const values: PackValues = new Map();
  for (const [sha256, { offset, length }] of decodePackHeader(bytes)) {
    values.set(sha256, bytes.subarray(offset, offset + length));
  }
  return values;
}
