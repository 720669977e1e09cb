import { expect, test } from 'vitest';
import { nobleCrypto } from '../../../adapters/crypto/noble-crypto';
import {
  decryptMessage,
  encryptMessage,
  FRAME_BYTES,
  FRAME_PLAINTEXT_BYTES,
  NONCE_PREFIX_BYTES,
} from '../../../src/services/encryption/frames';
import { computeSha256, createBytes } from '../../support/bytes';
import { testCrypto } from '../../support/test-device';

const KEY = createBytes(32);

test.each([0, 1, FRAME_PLAINTEXT_BYTES, FRAME_PLAINTEXT_BYTES + 1])(
  '%i bytes encrypted natively decrypt with the reference implementation',
  (sizeBytes) => {
    const plaintext = createBytes(sizeBytes);
    const message = encryptMessage(testCrypto, KEY, 'chunk-1', plaintext);
    expect(computeSha256(decryptMessage(nobleCrypto, KEY, 'chunk-1', message))).toBe(
      computeSha256(plaintext),
    );
  },
);

test.each([
  ['a dropped frame', ([first, , third]) => [first, third]],
  ['a dropped last frame', ([first, second]) => [first, second]],
  ['swapped frames', ([first, second, third]) => [second, first, third]],
  ['a truncated frame', ([first, second, third]) => [first, second, third.subarray(0, -1)]],
  ['a flipped bit', ([first, second, third]) => [first, second.with(9, second[9] ^ 1), third]],
])('a message with %s is refused', (_, tamper) => {
  const message = encryptMessage(
    testCrypto,
    KEY,
    'chunk-1',
    createBytes(3 * FRAME_PLAINTEXT_BYTES),
  );
  const body = message.subarray(NONCE_PREFIX_BYTES);
  const frames = [0, 1, 2].map((index) =>
    body.subarray(index * FRAME_BYTES, (index + 1) * FRAME_BYTES),
  );
  const tampered = Buffer.concat([message.subarray(0, NONCE_PREFIX_BYTES), ...tamper(frames)]);
  expect(decryptMessage(testCrypto, KEY, 'chunk-1', tampered)).toBeNull();
});

test('frames of another chunk are refused', () => {
  const message = encryptMessage(testCrypto, KEY, 'chunk-1', createBytes(10));
  expect(decryptMessage(testCrypto, KEY, 'chunk-2', message)).toBeNull();
});
