/**
 * A segment file is a list of sections, each preceded by its byte length: the header, the text keys,
 * and the four fields of each block. It never leaves the device, so arrays keep their byte order.
 */
import { utf16fromStringLoose, utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { ByteSource } from '../../../ports/storage';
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

function encodeString(text: string): Uint8Array {
  return encodeSection(utf16fromStringLoose(text));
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

function decodeString(buffer: ArrayBuffer): string {
  return utf16toStringLoose(new Uint16Array(buffer));
}

function decodeHeader(buffer: ArrayBuffer): SegmentHeader {
  return headerSchema.parse(JSON.parse(decodeString(buffer)));
}

export async function encodeSegment(
  { header, textKeys, blocks }: Segment,
  yieldIfDue: () => Promise<void>,
): Promise<Uint8Array> {
  const sections = [
    encodeString(JSON.stringify({ version: FORMAT_VERSION, ...header })),
    encodeString(JSON.stringify(textKeys)),
  ];
  for (const block of blocks) {
    await yieldIfDue();
    sections.push(
      encodeString(block.vocabulary),
      encodeSection(block.vocabularyEnds),
      encodeSection(block.postings),
      encodeSection(block.postingEnds),
    );
  }
  return concatBytes(...sections);
}

/** `bytes` must be an intact result of `encodeSegment`. */
export async function decodeSegment(
  bytes: Uint8Array,
  yieldIfDue: () => Promise<void>,
): Promise<Segment> {
  let offset = 0;
  function readSection(): ArrayBuffer {
    const start = offset + LENGTH_BYTES;
    offset = start + decodeLength(bytes.subarray(offset));
    return copyToBuffer(bytes.subarray(start, offset));
  }

  const header = decodeHeader(readSection());
  const textKeys: string[] = JSON.parse(decodeString(readSection()));
  const blocks: WordBlock[] = [];
  while (offset < bytes.length) {
    await yieldIfDue();
    blocks.push({
      vocabulary: decodeString(readSection()),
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
  return decodeHeader(copyToBuffer(await file.read(range)));
}
