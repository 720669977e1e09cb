import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base32nopad } from '@scure/base';
import type { CryptoPrimitives } from '../../ports/crypto';

/** An id in the form of `createId` that every device computes alike from `inputs`. */
export function deriveId(crypto: CryptoPrimitives, ...inputs: (string | number)[]): string {
  const hash = crypto
    .createHasher('sha256')
    .update(utf8ToBytes(JSON.stringify(inputs)))
    .digest();
  return base32nopad.encode(hash.subarray(0, 10)).toLowerCase();
}
