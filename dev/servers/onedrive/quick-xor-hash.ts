import type { HashContent } from '../drive/upload-store';

const WIDTH_BITS = 160;
const SHIFT_BITS = 11;

/** QuickXorHash on a BigInt ring. Shares no code with the adapter, so each checks the other. */
export const computeQuickXorHash: HashContent = async (buffers) => {
  // Bytes that are 160 positions apart have the same bit offset.
  const columns = new Uint8Array(WIDTH_BITS);
  let length = 0;
  for await (const buffer of buffers) {
    for (let index = 0; index < buffer.length; index++) {
      const column = (length + index) % WIDTH_BITS;
      columns[column] = (columns[column] ?? 0) ^ (buffer[index] ?? 0);
    }
    length += buffer.length;
  }
  let ring = BigInt(length) << BigInt(WIDTH_BITS - 64);
  columns.forEach((byte, column) => {
    const shifted = BigInt(byte) << BigInt((column * SHIFT_BITS) % WIDTH_BITS);
    ring ^= BigInt.asUintN(WIDTH_BITS, shifted) | (shifted >> BigInt(WIDTH_BITS));
  });
  const bigEndian = Buffer.from(ring.toString(16).padStart(WIDTH_BITS / 4, '0'), 'hex');
  return bigEndian.reverse().toString('base64');
};
