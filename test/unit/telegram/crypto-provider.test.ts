import * as nodeCrypto from 'node:crypto';
import { deflateSync, gzipSync } from 'node:zlib';
import { ctr, ecb } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { describe, expect, it } from 'vitest';
import { MtprotoCryptoProvider } from '../../../adapters/storage/telegram/mtproto/crypto-provider';

const provider = new MtprotoCryptoProvider(nodeCrypto);

/** mtcute passes views at arbitrary byte offsets. */
const createUnalignedBytes = (length) => randomBytes(length + 1).subarray(1);
const xorBytes = (left, right) => left.map((byte, index) => byte ^ right[index]);

const key = createUnalignedBytes(32);
const iv = createUnalignedBytes(32);
const data = createUnalignedBytes(1000);

/** IGE by its definition, one block at a time. */
function encryptIgeWithNoble(plaintext) {
  const ciphertext = new Uint8Array(plaintext.length);
  let previousOutput = iv.subarray(0, 16);
  let previousInput = iv.subarray(16);
  for (let offset = 0; offset < plaintext.length; offset += 16) {
    const input = plaintext.subarray(offset, offset + 16);
    const block = ecb(key, { disablePadding: true }).encrypt(xorBytes(input, previousOutput));
    previousOutput = xorBytes(block, previousInput);
    previousInput = input;
    ciphertext.set(previousOutput, offset);
  }
  return ciphertext;
}

describe('MtprotoCryptoProvider', () => {
  describe.each([16, 32, 48, 4096])('AES-IGE of %i bytes', (length) => {
    const plaintext = createUnalignedBytes(length);
    const ciphertext = encryptIgeWithNoble(plaintext);

    it('encrypts as @noble does', () => {
      expect(provider.createAesIge(key, iv).encrypt(plaintext)).toEqual(ciphertext);
    });

    it("decrypts @noble's ciphertext", () => {
      expect(provider.createAesIge(key, iv).decrypt(ciphertext)).toEqual(plaintext);
    });
  });

  it('continues the AES-CTR key stream across calls', () => {
    const counter = iv.subarray(0, 16);
    const cipher = provider.createAesCtr(key, counter);
    const pieces = [cipher.process(data.subarray(0, 7)), cipher.process(data.subarray(7))];
    expect(concatBytes(...pieces)).toEqual(ctr(key, counter).encrypt(data));
  });

  it('derives 64 bytes with PBKDF2-SHA512 by default', async () => {
    const expected = pbkdf2(sha512, data, key, { c: 10, dkLen: 64 });
    expect(await provider.pbkdf2(data, key, 10)).toEqual(expected);
  });

  it.each([
    ['sha1', sha1(data)],
    ['sha256', sha256(data)],
    ['hmacSha256', hmac(sha256, key, data)],
  ])('computes %s as @noble does', (method, expected) => {
    expect(provider[method](data, key)).toEqual(expected);
  });

  it('decompresses gzip', () => {
    expect(provider.gunzip(gzipSync(data))).toEqual(data);
  });

  it('refuses to inflate beyond maxSize', () => {
    expect(() => provider.inflate(deflateSync(new Uint8Array(1000)), 999)).toThrow('maxSize');
  });

  it('decompresses zlib', () => {
    expect(provider.inflate(deflateSync(data), 2000)).toEqual(data);
  });
});
