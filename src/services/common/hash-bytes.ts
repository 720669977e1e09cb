import { bytesToHex } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../ports/crypto';

/** The hex SHA-256 of `bytes`. */
export function hashBytes(crypto: CryptoPrimitives, bytes: Uint8Array): string {
  return bytesToHex(crypto.createHasher('sha256').update(bytes).digest());
}
