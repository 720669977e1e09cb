import { base64 } from '@scure/base';
import type { ProviderHasher } from '../../../src/ports/providers';

const DIGEST_BYTES = 20;
const SHIFT_BITS = 11;
/** Input bytes this far apart are XORed in at the same bit offset. */
const BLOCK_BYTES = DIGEST_BYTES * 8;
const WORD_BYTES = 4;
const BLOCK_WORDS = BLOCK_BYTES / WORD_BYTES;

/** XORs the 160-byte blocks of `bytes` into one. On Hermes, words are far faster than bytes. */
function foldBlocks(bytes: Uint8Array): Uint8Array {
  // A Uint32Array view requires 4-byte alignment.
  const aligned = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = Math.floor(aligned.length / BLOCK_BYTES) * BLOCK_WORDS;
  const words = new Uint32Array(aligned.buffer, aligned.byteOffset, wordCount);

  const block = new Uint8Array(BLOCK_BYTES);
  block.set(aligned.subarray(wordCount * WORD_BYTES));
  const blockWords = new Uint32Array(block.buffer);
  for (let column = 0; column < BLOCK_WORDS; column++) {
    let word = blockWords[column] ?? 0;
    for (let index = column; index < wordCount; index += BLOCK_WORDS) word ^= words[index] ?? 0;
    blockWords[column] = word;
  }
  return block;
}

/**
 * OneDrive's QuickXorHash: input byte `i` is XORed into a 160-bit ring at bit `11 * i`, and the
 * little-endian input length into the last 8 bytes.
 */
export function createQuickXorHasher(): ProviderHasher {
  const ring = new Uint8Array(DIGEST_BYTES);
  let totalBytes = 0;

  function xorRingByte(index: number, value: number): void {
    ring[index % DIGEST_BYTES] = (ring[index % DIGEST_BYTES] ?? 0) ^ value;
  }

  return {
    update(bytes) {
      foldBlocks(bytes).forEach((byte, index) => {
        const bitOffset = ((totalBytes + index) % BLOCK_BYTES) * SHIFT_BITS;
        const byteIndex = Math.floor(bitOffset / 8);
        const shifted = byte << (bitOffset % 8);
        xorRingByte(byteIndex, shifted & 0xff);
        xorRingByte(byteIndex + 1, shifted >> 8);
      });
      totalBytes += bytes.length;
    },

    digest() {
      const digest = ring.slice();
      const tail = new DataView(digest.buffer, DIGEST_BYTES - 8);
      tail.setBigUint64(0, tail.getBigUint64(0, true) ^ BigInt(totalBytes), true);
      return `quickxor:${base64.encode(digest)}`;
    },
  };
}
