import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import * as nodeCrypto from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createNativeCrypto } from '../../../adapters/crypto/native-crypto';
import { nobleCrypto } from '../../../adapters/crypto/noble-crypto';

const nativeCrypto = createNativeCrypto(nodeCrypto);

/** draft-irtf-cfrg-xchacha-03, appendix A.3.1. */
const AEAD_VECTOR = {
  params: {
    key: hexToBytes('808182838485868788898a8b8c8d8e8f909192939495969798999a9b9c9d9e9f'),
    nonce: hexToBytes('404142434445464748494a4b4c4d4e4f5051525354555657'),
    associatedData: hexToBytes('50515253c0c1c2c3c4c5c6c7'),
  },
  plaintext: utf8ToBytes(
    "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, sunscreen would be it.",
  ),
  ciphertext: hexToBytes(
    'bd6d179d3e83d43b9576579493c0e939572a1700252bfaccbed2902c21396cbb' +
      '731c7f1b0b4aa6440bf3a82f4eda7e39ae64c6708c54c216cb96b72e1213b452' +
      '2f8c9ba40db5d945b11b69b982c1bb9e3f3fac2bc369488f76b2383565d3fff9' +
      '21f9664c97637da9768812f615c68b13b52e' +
      'c0875924c1c7987947deafd8780acf49',
  ),
};

describe.each([
  ['noble', nobleCrypto],
  ['native', nativeCrypto],
])('%s primitives', (_name, crypto) => {
  const { params, plaintext, ciphertext } = AEAD_VECTOR;

  it('encrypts the published XChaCha20-Poly1305 vector', () => {
    expect(crypto.encrypt(params, plaintext)).toEqual(ciphertext);
  });

  it('decrypts the published XChaCha20-Poly1305 vector', () => {
    expect(crypto.decrypt(params, ciphertext)).toEqual(plaintext);
  });

  it('rejects a flipped bit in any byte', () => {
    for (const index of ciphertext.keys()) {
      expect(crypto.decrypt(params, ciphertext.with(index, ciphertext[index] ^ 1))).toBeNull();
    }
  });

  it('rejects different associated data', () => {
    expect(
      crypto.decrypt({ ...params, associatedData: new Uint8Array(12) }, ciphertext),
    ).toBeNull();
  });

  it('rejects a ciphertext shorter than its tag', () => {
    expect(crypto.decrypt(params, ciphertext.subarray(0, 15))).toBeNull();
  });

  it('derives the scrypt vector of RFC 7914', async () => {
    const key = await crypto.deriveKey(utf8ToBytes('password'), utf8ToBytes('NaCl'), {
      N: 1024,
      r: 8,
      p: 16,
    });
    expect(bytesToHex(key)).toBe(
      'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162',
    );
  });

  it.each([
    ['sha256', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
    ['sha1', 'a9993e364706816aba3e25717850c26c9cd0d89d'],
    ['md5', '900150983cd24fb0d6963f7d28e17f72'],
  ])('gives the published %s digest of "abc" over two updates', (algorithm, expectedHex) => {
    const hasher = crypto
      .createHasher(algorithm)
      .update(utf8ToBytes('a'))
      .update(utf8ToBytes('bc'));
    expect(hasher.digest()).toEqual(hexToBytes(expectedHex));
  });
});

describe('noble and native primitives', () => {
  const createUnalignedView = (minLength, maxLength) =>
    fc
      .uint8Array({ minLength, maxLength, size: 'max' })
      .map((bytes) => Uint8Array.of(255, ...bytes, 255).subarray(1, -1));

  it('agree on unaligned views of larger buffers', () => {
    const paramsArbitrary = fc.record({
      key: createUnalignedView(32, 32),
      nonce: createUnalignedView(24, 24),
      associatedData: createUnalignedView(0, 64),
    });
    const property = fc.property(
      paramsArbitrary,
      createUnalignedView(0, 300),
      (params, plaintext) => {
        const ciphertext = nobleCrypto.encrypt(params, plaintext);
        expect(nativeCrypto.encrypt(params, plaintext)).toEqual(ciphertext);
        expect(nativeCrypto.decrypt(params, ciphertext)).toEqual(plaintext);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  it('agree on an empty message', () => {
    const { params } = AEAD_VECTOR;
    expect(nativeCrypto.encrypt(params, new Uint8Array())).toEqual(
      nobleCrypto.encrypt(params, new Uint8Array()),
    );
  });

  it('derive the same key at a cost above the default memory limit', async () => {
    const inputs = [utf8ToBytes('pässword'), utf8ToBytes('salt'), { N: 2 ** 15, r: 8, p: 1 }];
    expect(await nativeCrypto.deriveKey(...inputs)).toEqual(await nobleCrypto.deriveKey(...inputs));
  });
});
