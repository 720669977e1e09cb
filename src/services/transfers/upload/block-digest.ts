import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../ports/crypto';

const DIGEST_BYTES = 8;

/**
 * Identifies a block's content by its Poly1305 tag, which is several times faster than SHA-256.
 * The key comes from the chunk's random id, and the digest never leaves the device.
 */
export function computeBlockDigest(
  crypto: CryptoPrimitives,
  chunkId: string,
  block: Uint8Array,
): string {
  const key = crypto.createHasher('sha256').update(utf8ToBytes(chunkId)).digest();
  const tag = crypto.encrypt(
    { key, nonce: new Uint8Array(24), associatedData: block },
    new Uint8Array(),
  );
  return bytesToHex(tag.subarray(0, DIGEST_BYTES));
}
