/** Reads single entries of a ZIP file by range. fflate's own readers go through the whole file. */
import { Inflate, strFromU8 } from 'fflate';
import type { ByteSource } from '../../../ports/storage';
import { KIB, splitRange } from '../../../utils/bytes';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
/** About 6,000 entries. */
const MAX_DIRECTORY_BYTES = 512 * KIB;
const READ_BYTES = 64 * KIB;
/** Deflate expands data 1,032 times at most, so one step yields about 1 MiB at most. */
const INFLATE_STEP_BYTES = KIB;

export interface ZipEntry {
  path: string;
  isCompressed: boolean;
  storedBytes: number;
  headerOffset: number;
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  const bytes = await source.read({ offset, length });
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readCentralDirectory(source: ByteSource): Promise<DataView> {
  const tailLength = Math.min(source.sizeBytes, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(source, source.sizeBytes - tailLength, tailLength);
  for (let offset = tail.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    const directoryBytes = tail.getUint32(offset + 12, true);
    const directoryOffset = tail.getUint32(offset + 16, true);
    if (directoryBytes > MAX_DIRECTORY_BYTES) {
      throw new Error(
        `The central directory has ${directoryBytes} bytes, above ${MAX_DIRECTORY_BYTES}`,
      );
    }
    return readView(source, directoryOffset, directoryBytes);
  }
  throw new Error('The file has no ZIP end record');
}

/** Rejects when `source` is not a well-formed ZIP file. */
export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(source);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    const pathLength = directory.getUint16(offset + 28, true);
    const extraLength = directory.getUint16(offset + 30, true);
    const commentLength = directory.getUint16(offset + 32, true);
    const pathOffset = directory.byteOffset + offset + DIRECTORY_HEADER_BYTES;
    entries.push({
      path: strFromU8(new Uint8Array(directory.buffer, pathOffset, pathLength), true),
      isCompressed: directory.getUint16(offset + 10, true) !== STORED_METHOD,
      storedBytes: directory.getUint32(offset + 20, true),
      headerOffset: directory.getUint32(offset + 42, true),
    });
    offset += DIRECTORY_HEADER_BYTES + pathLength + extraLength + commentLength;
  }
  return entries;
}

/** Yields the entry's content in small pieces, so that the caller can stop at any size. */
export async function* readZipEntry(source: ByteSource, entry: ZipEntry) {
  const header = await readView(source, entry.headerOffset, LOCAL_HEADER_BYTES);
  const pathLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const start = entry.headerOffset + LOCAL_HEADER_BYTES + pathLength + extraLength;
  const end = Math.min(start + entry.storedBytes, source.sizeBytes);

  const pieces: Uint8Array[] = [];
  const inflater = new Inflate((piece) => pieces.push(piece));
  for (const range of splitRange(start, end, READ_BYTES)) {
    const bytes = await source.read(range);
    for (const { offset, length } of splitRange(0, bytes.length, INFLATE_STEP_BYTES)) {
      const input = bytes.subarray(offset, offset + length);
      if (entry.isCompressed) inflater.push(input, range.offset + offset + length === end);
      else pieces.push(input);
      yield* pieces.splice(0);
    }
  }
}
