import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CryptoPrimitives } from '../../../ports/crypto';

const DIGEST_BYTES = 8;
const KEY_BYTES = 32;
const ZERO_NONCE = new Uint8Array(24);
const EMPTY_PLAINTEXT = new Uint8Array();

interface BlockDigestsOptions {
  /** A random id, which keys the digests. */
  id: string;
  /** By block index. New digests are added in place. */
  digests: string[];
  saveDigests(): Promise<void>;
}

/**
 * Detects a source that returns different bytes for the same block, even across restarts. A digest
 * is a Poly1305 tag, which is several times faster than SHA-256, and never leaves the device.
 */
export class BlockDigests {
  private readonly key = new Uint8Array(KEY_BYTES);
  private savedCount = 0;

  constructor(
    private readonly crypto: CryptoPrimitives,
    private readonly options: BlockDigestsOptions,
  ) {
    this.key.set(utf8ToBytes(options.id));
  }

  /** Records the digest of a block's first read. Returns false if a later read differs. */
  checkBlock(blockIndex: number, block: Uint8Array): boolean {
    const params = { key: this.key, nonce: ZERO_NONCE, associatedData: block };
    const tag = this.crypto.encrypt(params, EMPTY_PLAINTEXT);
    const digest = bytesToHex(tag.subarray(0, DIGEST_BYTES));
    return digest === (this.options.digests[blockIndex] ??= digest);
  }

  /** Must resolve before any of the first `blockCount` blocks leaves the device. */
  async ensureSaved(blockCount: number): Promise<void> {
    if (blockCount <= this.savedCount) return;
    const digestCount = this.options.digests.length;
    await this.options.saveDigests();
    this.savedCount = digestCount;
  }
}
