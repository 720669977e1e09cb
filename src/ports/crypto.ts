export type HashAlgorithm = 'sha256' | 'sha1' | 'md5';

export interface Hasher {
  update(bytes: Uint8Array): Hasher;
  digest(): Uint8Array;
}

export interface AeadParams {
  /** 32 bytes. */
  key: Uint8Array;
  /** 24 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

interface ScryptParams {
  N: number;
  r: number;
  p: number;
}

/** The primitives that are too slow in interpreted JavaScript. */
export interface CryptoPrimitives {
  getRandomBytes(length: number): Uint8Array;
  createHasher(algorithm: HashAlgorithm): Hasher;
  /** XChaCha20-Poly1305. Returns the ciphertext followed by the 16-byte tag. */
  encrypt(params: AeadParams, plaintext: Uint8Array): Uint8Array;
  /** Returns null when authentication fails. */
  decrypt(params: AeadParams, ciphertext: Uint8Array): Uint8Array | null;
  /** scrypt with a 32-byte output. Does not block the JavaScript thread. */
  deriveKey(password: Uint8Array, salt: Uint8Array, params: ScryptParams): Promise<Uint8Array>;
}
