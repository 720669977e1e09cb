import { hchacha } from '@noble/ciphers/chacha.js';
import { concatBytes, u32, u8, utf8ToBytes } from '@noble/ciphers/utils.js';
import type * as NodeCrypto from 'node:crypto';
import type { AeadParams, CryptoPrimitives, Hasher } from '../../src/ports/crypto';

/** The part of `node:crypto` that react-native-quick-crypto also implements. */
export type NativeCryptoModule = Pick<
  typeof NodeCrypto,
  'randomBytes' | 'createHash' | 'createCipheriv' | 'createDecipheriv' | 'scrypt'
>;

const CIPHER = 'chacha20-poly1305';
const TAG_BYTES = 16;
const KEY_BYTES = 32;
const CHACHA_CONSTANT = u32(utf8ToBytes('expand 32-byte k'));

/** OpenSSL lacks XChaCha20, which is ChaCha20 under a subkey derived from the nonce's first 16 bytes. */
function deriveSubkey({ key, nonce }: AeadParams): { subkey: Uint8Array; iv: Uint8Array } {
  const subkeyWords = new Uint32Array(8);
  // The copies guarantee the 4-byte alignment that a Uint32Array view requires.
  const keyWords = u32(new Uint8Array(key));
  const nonceWords = u32(new Uint8Array(nonce.subarray(0, 16)));
  hchacha(CHACHA_CONSTANT, keyWords, nonceWords, subkeyWords);
  return { subkey: u8(subkeyWords), iv: concatBytes(new Uint8Array(4), nonce.subarray(16)) };
}

export function createNativeCrypto(native: NativeCryptoModule): CryptoPrimitives {
  return {
    getRandomBytes: (length) => new Uint8Array(native.randomBytes(length)),

    createHasher(algorithm) {
      const hash = native.createHash(algorithm);
      const hasher: Hasher = {
        update(bytes) {
          hash.update(bytes);
          return hasher;
        },
        // A Buffer would differ from the reference's result: its `slice` does not copy.
        digest: () => new Uint8Array(hash.digest()),
      };
      return hasher;
    },

    encrypt(params, plaintext) {
      const { subkey, iv } = deriveSubkey(params);
      const cipher = native.createCipheriv(CIPHER, subkey, iv, { authTagLength: TAG_BYTES });
      cipher.setAAD(params.associatedData, { plaintextLength: plaintext.length });
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decrypt(params, ciphertext) {
      const plaintextLength = ciphertext.length - TAG_BYTES;
      if (plaintextLength < 0) return null;
      const { subkey, iv } = deriveSubkey(params);
      const decipher = native.createDecipheriv(CIPHER, subkey, iv, { authTagLength: TAG_BYTES });
      decipher.setAAD(params.associatedData, { plaintextLength });
      decipher.setAuthTag(ciphertext.subarray(plaintextLength));
      const plaintext = decipher.update(ciphertext.subarray(0, plaintextLength));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },

    deriveKey: (password, salt, params) =>
      new Promise((resolve, reject) => {
        // scrypt needs 128 * N * r bytes, which exceeds the default `maxmem` of 32 MiB.
        const options = { ...params, maxmem: 256 * params.N * params.r };
        native.scrypt(password, salt, KEY_BYTES, options, (error, key) =>
          error ? reject(error) : resolve(Uint8Array.from(key)),
        );
      }),
  };
}
