import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createContentHasher } from '../../../adapters/storage/dropbox/content-hasher';
import { createQuickXorHasher } from '../../../adapters/storage/onedrive/quick-xor-hasher';
import { computeContentHash } from '../../../dev/servers/dropbox/resources';
import { computeQuickXorHash } from '../../../dev/servers/onedrive/quick-xor-hash';
import { MIB, splitRange } from '../../../src/utils/bytes';
import { nativeCrypto } from '../../contract/storage-fixture';

function hashInSlices(hasher, bytes, sliceBytes) {
  for (const { offset, length } of splitRange(0, bytes.length, sliceBytes)) {
    hasher.update(bytes.subarray(offset, offset + length));
  }
  return hasher.digest();
}

describe('QuickXorHash', () => {
  // Test vectors from rclone's quickxorhash package (MIT licence).
  it.each([
    ['Sg==', 'SgAAAAAAAAAAAAAAAQAAAAAAAAA='],
    ['2fuxhBJXtpWFe8dOfdGeHw==', 'O9tHLAghgSvYohKFyMMxnNCHaHg='],
    [
      'Mb7EGva2rEE5fENDL85P+BsapHEEjv2/siVhKjvAQe02feExVOQSkfmuYzU/kTF1MaKjPmKF/w+cbvwfdWL8aQ==',
      'n1anP5NfvD4XDYWIeRPW3ZkPv1Y=',
    ],
  ])('matches published vector %#', (input, expected) => {
    const bytes = Buffer.from(input, 'base64');
    expect(hashInSlices(createQuickXorHasher(), bytes, bytes.length)).toBe(`quickxor:${expected}`);
  });

  it("matches the server's implementation for any length, alignment and slice size", async () => {
    const property = fc.asyncProperty(
      fc.uint8Array({ maxLength: 2000, size: 'max' }),
      fc.integer({ min: 1, max: 2000 }),
      async (bytes, sliceBytes) => {
        const expected = await computeQuickXorHash([Buffer.from(bytes)]);
        expect(hashInSlices(createQuickXorHasher(), bytes, sliceBytes)).toBe(
          `quickxor:${expected}`,
        );
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});

describe("Dropbox's content hash", () => {
  it.each([1, 4 * MIB - 1, 4 * MIB, 4 * MIB + 1, 9 * MIB])(
    "matches the server's implementation for %i bytes",
    async (sizeBytes) => {
      const bytes = Buffer.alloc(sizeBytes, 'pattern');
      const expected = await computeContentHash([bytes]);
      expect(hashInSlices(createContentHasher(nativeCrypto), bytes, MIB + 16)).toBe(
        `dropbox:${expected}`,
      );
    },
  );
});
