import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../src/ports/crypto';

const HASH_FUNCTIONS = { sha256, sha1, md5 };

/** The reference implementation, in pure JavaScript. */
export const nobleCrypto: CryptoPrimitives = {
  getRandomBytes: randomBytes,
  createHasher: (algorithm) => HASH_FUNCTIONS[algorithm].create(),
  encrypt: ({ key, nonce, associatedData }, plaintext) =>
    xchacha20poly1305(key, nonce, associatedData).encrypt(plaintext),
  decrypt({ key, nonce, associatedData }, ciphertext) {
    const cipher = xchacha20poly1305(key, nonce, associatedData);
    try {
      return cipher.decrypt(ciphertext);
    } catch {
      return null;
    }
  },
  deriveKey: (password, salt, params) => scryptAsync(password, salt, { ...params, dkLen: 32 }),
};
