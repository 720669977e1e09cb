import { MIB } from '../../src/utils/bytes';
import { expect, test } from './support/fixtures';

test('the fake file system keeps unaligned, out-of-order writes across a restart', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(async (blockBytes) => {
    const { files } = window.tarn.engine.ports;
    const uri = files.getAppUri('data', 'a #1', 'part.bin');
    await files.writeBytes(uri, blockBytes + 2, Uint8Array.of(5, 6));
    await files.writeBytes(uri, blockBytes - 2, Uint8Array.of(1, 2, 3));
  }, MIB);
  await app.restart();

  const bytes = await page.evaluate(async (offset) => {
    const uri = window.tarn.engine.ports.files.getAppUri('data', 'a #1', 'part.bin');
    const response = await fetch(uri, { headers: { Range: `bytes=${offset}-` } });
    return [...new Uint8Array(await response.arrayBuffer())];
  }, MIB - 3);

  expect(bytes).toEqual([0, 1, 2, 3, 0, 5, 6]);
});
