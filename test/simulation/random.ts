import { createCipheriv, hash } from 'node:crypto';

/** A stream of random values that depends only on the seed. */
export class SeededRandom {
  private readonly keyStream;

  constructor(seed: number) {
    this.keyStream = createCipheriv(
      'aes-128-ctr',
      hash('md5', String(seed), 'buffer'),
      new Uint8Array(16),
    );
  }

  getBytes = (length: number) => new Uint8Array(this.keyStream.update(new Uint8Array(length)));

  /** From 0 up to but excluding `limit`. */
  getInteger(limit: number) {
    return this.keyStream.update(new Uint8Array(4)).readUInt32LE() % limit;
  }

  getBoolean() {
    return this.getInteger(2) === 1;
  }

  /** Returns undefined for an empty array. */
  pickOne<T>(values: readonly T[]): T {
    return values[this.getInteger(values.length || 1)];
  }
}
