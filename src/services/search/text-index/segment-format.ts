/**
 * A segment file is a list of sections, each preceded by its byte length: the header, the text keys,
 * and the four fields of each block. It never leaves the device, so arrays keep their byte order.
 */
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf16fromStringLoose, utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { Clock } from '../../../ports/device';
import type { ByteSource } from '../../../ports/storage';
import { yieldIfDue } from '../../../utils/time-slicer';
import { isAsciiText } from '../../catalog/sorting';
import type { WordBlock } from './word-block';

/** Increment it when this layout or `foldSearchText` changes. Other versions are then rebuilt. */
const FORMAT_VERSION = 1;
const LENGTH_BYTES = 4;

const headerSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  sourceIds: z.array(z.string()),
  isFull: z.boolean(),
});

export interface SegmentHeader {
  /** The `ValueSource`s whose texts the segment holds. */
  sourceIds: string[];
  /** False if the segment may be merged with others. */
  isFull: boolean;
}

/** An immutable inverted index of some texts. */
export interface Segment {
  header: SegmentHeader;
  /** The `getValueKey` of each text. A posting is an index into this list. */
  textKeys: string[];
  blocks: WordBlock[];
}

function encodeSection({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  const lengthBytes = new Uint8Array(Uint32Array.of(byteLength).buffer);
  return concatBytes(lengthBytes, new Uint8Array(buffer, byteOffset, byteLength));
}

/** In ASCII or else UTF-16, as Hermes stores strings, so that a file's size is its size in memory. */
function encodeJson(value: unknown): Uint8Array {
  const json = JSON.stringify(value);
  return encodeSection(isAsciiText(json) ? latin1fromString(json) : utf16fromStringLoose(json));
}

/** The copy is aligned for any typed array, and does not keep the whole file in memory. */
function copyToBuffer(bytes: Uint8Array): ArrayBuffer {
  const copy = new Uint8Array(bytes.length);
  copy.set(bytes);
  return copy.buffer;
}

function decodeLength(bytes: Uint8Array): number {
  return new Uint32Array(copyToBuffer(bytes.subarray(0, LENGTH_BYTES)))[0] as number;
}

/** JSON starts with an ASCII character, which has a zero byte in UTF-16. */
function decodeJson(buffer: ArrayBuffer): unknown {
  const bytes = new Uint8Array(buffer);
  const isUtf16 = bytes.subarray(0, 2).includes(0);
  return JSON.parse(isUtf16 ? utf16toStringLoose(new Uint16Array(buffer)) : latin1toString(bytes));
}

export async function encodeSegment(
  { header, textKeys, blocks }: Segment,
  clock: Clock,
): Promise<Uint8Array> {
  const sections = [encodeJson({ version: FORMAT_VERSION, ...header }), encodeJson(textKeys)];
  for (const block of blocks) {
    await yieldIfDue(clock);
    sections.push(
      encodeJson(block.vocabulary),
      encodeSection(block.vocabularyEnds),
      encodeSection(block.postings),
      encodeSection(block.postingEnds),
    );
  }
  return concatBytes(...sections);
}

/** `bytes` must be an intact result of `encodeSegment`. */
export async function decodeSegment(bytes: Uint8Array, clock: Clock): Promise<Segment> {
  let offset = 0;
  function readSection(): ArrayBuffer {
    const start = offset + LENGTH_BYTES;
    offset = start + decodeLength(bytes.subarray(offset));
    return copyToBuffer(bytes.subarray(start, offset));
  }

  const header = headerSchema.parse(decodeJson(readSection()));
  const textKeys = decodeJson(readSection()) as string[];
  const blocks: WordBlock[] = [];
  while (offset < bytes.length) {
    await yieldIfDue(clock);
    blocks.push({
      vocabulary: decodeJson(readSection()) as string,
      vocabularyEnds: new Uint32Array(readSection()),
      postings: new Uint16Array(readSection()),
      postingEnds: new Uint16Array(readSection()),
    });
  }
  return { header, textKeys, blocks };
}

/** Rejects if the header is corrupt or has another version. */
export async function readSegmentHeader(file: ByteSource): Promise<SegmentHeader> {
  const headerLength = decodeLength(await file.read({ offset: 0, length: LENGTH_BYTES }));
  const range = { offset: LENGTH_BYTES, length: Math.min(headerLength, file.sizeBytes) };
  return headerSchema.parse(decodeJson(copyToBuffer(await file.read(range))));
}
