import { bytesToHex } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../src/ports/crypto';
import type { ProviderHasher } from '../../../src/ports/providers';
import { MIB } from '../../../src/utils/bytes';

const BLOCK_BYTES = 4 * MIB;

/** Dropbox's content hash: the SHA-256 of the concatenated SHA-256s of 4 MiB blocks. */
export function createContentHasher(crypto: CryptoPrimitives): ProviderHasher {
  const overallHasher = crypto.createHasher('sha256');
  let blockHasher = crypto.createHasher('sha256');
  let blockLength = 0;

  function finishBlock(): void {
    overallHasher.update(blockHasher.digest());
    blockHasher = crypto.createHasher('sha256');
    blockLength = 0;
  }

  return {
    update(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        const slice = bytes.subarray(offset, offset + BLOCK_BYTES - blockLength);
        blockHasher.update(slice);
        blockLength += slice.length;
        offset += slice.length;
        if (blockLength === BLOCK_BYTES) finishBlock();
      }
    },

    digest() {
      if (blockLength > 0) finishBlock();
      return `dropbox:${bytesToHex(overallHasher.digest())}`;
    },
  };
}
