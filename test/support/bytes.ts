import { createCipheriv, createHash } from 'node:crypto';

/** Incompressible bytes that depend only on `seed`. */
export function createBytes(sizeBytes: number, seed: string | number = sizeBytes): Uint8Array {
  const key = createHash('md5').update(String(seed)).digest();
  const cipher = createCipheriv('aes-128-ctr', key, new Uint8Array(16));
  return new Uint8Array(cipher.update(new Uint8Array(sizeBytes)));
}

/** Comparing hashes is much faster than comparing large arrays with `toEqual`. */
export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
