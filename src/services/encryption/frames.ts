import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { AeadParams, CryptoPrimitives } from '../../ports/crypto';
import { MIB } from '../../utils/bytes';

const TAG_BYTES = 16;
export const NONCE_PREFIX_BYTES = 19;
/** An encrypted frame is exactly 1 MiB, so that upload pieces and ranged reads hold whole frames. */
export const FRAME_BYTES = MIB;
export const FRAME_PLAINTEXT_BYTES = FRAME_BYTES - TAG_BYTES;

export interface FrameStream {
  key: Uint8Array;
  /** Random, and never used for different plaintext. */
  noncePrefix: Uint8Array;
  /** Authenticated with every frame: a chunk's id, or the purpose of a message. */
  context: string;
  plaintextBytes: number;
}

function countFrames(plaintextBytes: number): number {
  return Math.max(1, Math.ceil(plaintextBytes / FRAME_PLAINTEXT_BYTES));
}

export function getEncryptedSize(plaintextBytes: number): number {
  return plaintextBytes + countFrames(plaintextBytes) * TAG_BYTES;
}

/** The most plaintext that fits in `encryptedBytes`. */
export function getPlaintextSize(encryptedBytes: number): number {
  return encryptedBytes - Math.ceil(encryptedBytes / FRAME_BYTES) * TAG_BYTES;
}

/** The nonce holds the frame's index and a last-frame flag, which exposes reordering and truncation. */
function getFrameParams(stream: FrameStream, frameIndex: number): AeadParams {
  const nonce = new Uint8Array(24);
  nonce.set(stream.noncePrefix);
  new DataView(nonce.buffer).setUint32(NONCE_PREFIX_BYTES, frameIndex);
  nonce[23] = frameIndex === countFrames(stream.plaintextBytes) - 1 ? 1 : 0;
  return { key: stream.key, nonce, associatedData: utf8ToBytes(stream.context) };
}

export function encryptFrame(
  crypto: CryptoPrimitives,
  stream: FrameStream,
  frameIndex: number,
  plaintext: Uint8Array,
): Uint8Array {
  return crypto.encrypt(getFrameParams(stream, frameIndex), plaintext);
}

/** Decrypts consecutive whole frames. Returns null if any of them is not authentic. */
export function decryptFrames(
  crypto: CryptoPrimitives,
  stream: FrameStream,
  firstFrameIndex: number,
  ciphertext: Uint8Array,
): Uint8Array | null {
  if (ciphertext.length <= FRAME_BYTES)
    return crypto.decrypt(getFrameParams(stream, firstFrameIndex), ciphertext);
  const plaintexts: Uint8Array[] = [];
  for (let offset = 0; offset < ciphertext.length; offset += FRAME_BYTES) {
    const params = getFrameParams(stream, firstFrameIndex + offset / FRAME_BYTES);
    const plaintext = crypto.decrypt(params, ciphertext.subarray(offset, offset + FRAME_BYTES));
    if (!plaintext) return null;
    plaintexts.push(plaintext);
  }
  return concatBytes(...plaintexts);
}

/** Encrypts an in-memory message as its nonce prefix followed by its frames. */
export function encryptMessage(
  crypto: CryptoPrimitives,
  key: Uint8Array,
  context: string,
  plaintext: Uint8Array,
): Uint8Array {
  const noncePrefix = crypto.getRandomBytes(NONCE_PREFIX_BYTES);
  const stream = { key, noncePrefix, context, plaintextBytes: plaintext.length };
  const frames = Array.from({ length: countFrames(plaintext.length) }, (_, frameIndex) => {
    const offset = frameIndex * FRAME_PLAINTEXT_BYTES;
    const framePlaintext = plaintext.subarray(offset, offset + FRAME_PLAINTEXT_BYTES);
    return encryptFrame(crypto, stream, frameIndex, framePlaintext);
  });
  return concatBytes(noncePrefix, ...frames);
}

/** Returns null if `message` is not authentic. */
export function decryptMessage(
  crypto: CryptoPrimitives,
  key: Uint8Array,
  context: string,
  message: Uint8Array,
): Uint8Array | null {
  if (message.length < NONCE_PREFIX_BYTES + TAG_BYTES) return null;
  const noncePrefix = message.subarray(0, NONCE_PREFIX_BYTES);
  const ciphertext = message.subarray(NONCE_PREFIX_BYTES);
  const plaintextBytes = getPlaintextSize(ciphertext.length);
  return decryptFrames(crypto, { key, noncePrefix, context, plaintextBytes }, 0, ciphertext);
}
