import type { ByteSource } from '../ports/storage';

export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

/** Splits `[start, end)` into consecutive ranges of at most `maxLength` bytes. */
export function* splitRange(start: number, end: number, maxLength: number) {
  for (let offset = start; offset < end; offset += maxLength) {
    yield { offset, length: Math.min(maxLength, end - offset) };
  }
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: async ({ offset, length }) => bytes.subarray(offset, offset + length),
  };
}

export function sumSizes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
