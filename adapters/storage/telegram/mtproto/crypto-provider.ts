import {
  BaseCryptoProvider,
  type IAesCtr,
  type ICryptoProvider,
  type IEncryptionScheme,
} from '@mtcute/core/utils.js';
import { decompressSync, unzlibSync } from 'fflate';
import type * as NodeCrypto from 'node:crypto';
import { decryptIge, encryptIge } from './aes-ige';

/** The part of `node:crypto` that MTProto needs. react-native-quick-crypto implements it too. */
export type MtprotoCryptoModule = Pick<
  typeof NodeCrypto,
  'createCipheriv' | 'createHash' | 'createHmac' | 'pbkdf2' | 'randomBytes'
>;

/** mtcute's primitives. Results are plain Uint8Arrays, because a Buffer's `slice` does not copy. */
export class MtprotoCryptoProvider extends BaseCryptoProvider implements ICryptoProvider {
  constructor(private readonly native: MtprotoCryptoModule) {
    super();
  }

  sha1(data: Uint8Array): Uint8Array {
    return new Uint8Array(this.native.createHash('sha1').update(data).digest());
  }

  sha256(data: Uint8Array): Uint8Array {
    return new Uint8Array(this.native.createHash('sha256').update(data).digest());
  }

  hmacSha256(data: Uint8Array, key: Uint8Array): Uint8Array {
    return new Uint8Array(this.native.createHmac('sha256', key).update(data).digest());
  }

  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterations: number,
    keyLength = 64,
    algorithm = 'sha512',
  ): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      this.native.pbkdf2(password, salt, iterations, keyLength, algorithm, (error, key) =>
        error ? reject(error) : resolve(new Uint8Array(key)),
      );
    });
  }

  createAesCtr(key: Uint8Array, iv: Uint8Array): IAesCtr {
    const cipher = this.native.createCipheriv('aes-256-ctr', key, iv);
    return { process: (data) => new Uint8Array(cipher.update(data)) };
  }

  createAesIge(key: Uint8Array, iv: Uint8Array): IEncryptionScheme {
    return {
      encrypt: (plaintext) => encryptIge(this.native, key, iv, plaintext),
      decrypt: (ciphertext) => decryptIge(key, iv, ciphertext),
    };
  }

  /** Null sends a request uncompressed. On Hermes, gzip would limit uploads to about 1.5 MB/s. */
  gzip(): null {
    return null;
  }

  gunzip(data: Uint8Array): Uint8Array {
    return decompressSync(data);
  }

  inflate(data: Uint8Array, maxSize: number): Uint8Array {
    const output = unzlibSync(data, { out: new Uint8Array(maxSize + 1) });
    if (output.length > maxSize) throw new Error(`The inflated data exceeds maxSize=${maxSize}.`);
    return output;
  }

  randomFill(buffer: Uint8Array): void {
    buffer.set(this.native.randomBytes(buffer.length));
  }
}
