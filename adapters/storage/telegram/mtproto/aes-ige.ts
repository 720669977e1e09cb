import { unsafe as aesBlock } from '@noble/ciphers/aes.js';
import { concatBytes, u32, u8 } from '@noble/ciphers/utils.js';
import type * as NodeCrypto from 'node:crypto';

/*
 * AES-256 in IGE mode: c[i] = E(p[i] ^ c[i-1]) ^ p[i-1]. The 32-byte `iv` is c[-1], then p[-1].
 * Inputs are whole blocks.
 */
const BLOCK_BYTES = 16;
const BLOCK_WORDS = 4;

/**
 * With y[i] = c[i] ^ p[i-1], IGE becomes y[i] = E(p[i] ^ p[i-2] ^ y[i-1]). That is CBC between
 * two XOR passes, so it takes one native call.
 */
export function encryptIge(
  native: Pick<typeof NodeCrypto, 'createCipheriv'>,
  key: Uint8Array,
  iv: Uint8Array,
  plaintext: Uint8Array,
): Uint8Array {
  const previousPlaintext = u32(concatBytes(iv.subarray(BLOCK_BYTES), plaintext));
  const input = previousPlaintext.slice(BLOCK_WORDS);
  xorInPlace(input.subarray(BLOCK_WORDS), previousPlaintext);

  const cipher = native.createCipheriv('aes-256-cbc', key, iv.subarray(0, BLOCK_BYTES));
  // `update` returns every whole block. `final` would only append padding.
  const output = copyToWords(cipher.update(u8(input)));
  xorInPlace(output, previousPlaintext);
  return u8(output);
}

/** No standard mode chains through the inverse cipher, so decryption runs in JavaScript. */
export function decryptIge(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array {
  const roundKeys = aesBlock.expandKeyDecLE(key);
  // Both arrays start with block -1, so the block before `index` always exists.
  const input = u32(concatBytes(iv.subarray(0, BLOCK_BYTES), ciphertext));
  const output = new Uint32Array(input.length);
  output.set(copyToWords(iv.subarray(BLOCK_BYTES)));

  for (let index = BLOCK_WORDS, length = input.length; index < length; index += BLOCK_WORDS) {
    const previous = index - BLOCK_WORDS;
    const { s0, s1, s2, s3 } = aesBlock.decrypt(
      roundKeys,
      (input[index] ?? 0) ^ (output[previous] ?? 0),
      (input[index + 1] ?? 0) ^ (output[previous + 1] ?? 0),
      (input[index + 2] ?? 0) ^ (output[previous + 2] ?? 0),
      (input[index + 3] ?? 0) ^ (output[previous + 3] ?? 0),
    );
    output[index] = s0 ^ (input[previous] ?? 0);
    output[index + 1] = s1 ^ (input[previous + 1] ?? 0);
    output[index + 2] = s2 ^ (input[previous + 2] ?? 0);
    output[index + 3] = s3 ^ (input[previous + 3] ?? 0);
  }
  return u8(output.slice(BLOCK_WORDS));
}

/** The copy guarantees the 4-byte alignment that a Uint32Array requires. */
function copyToWords(bytes: Uint8Array): Uint32Array {
  return u32(new Uint8Array(bytes));
}

function xorInPlace(target: Uint32Array, mask: Uint32Array): void {
  for (let index = 0, length = target.length; index < length; index++) {
    target[index] = (target[index] ?? 0) ^ (mask[index] ?? 0);
  }
}
