/** Takes an array, because Hermes limits the argument count. A single block is not copied. */
export function joinBytes(blocks: Uint8Array[]): Uint8Array {
  if (blocks.length === 1 && blocks[0]) return blocks[0];
  const result = new Uint8Array(blocks.reduce((sum, block) => sum + block.length, 0));
  let offset = 0;
  for (const block of blocks) {
    result.set(block, offset);
    offset += block.length;
  }
  return result;
}
