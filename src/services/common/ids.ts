import { base32nopad } from '@scure/base';
import type { CryptoPrimitives } from '../../ports/crypto';

/** 80 random bits as 16 lowercase characters, which stay unique on case-insensitive providers. */
export function createId(crypto: CryptoPrimitives): string {
  return base32nopad.encode(crypto.getRandomBytes(10)).toLowerCase();
}
