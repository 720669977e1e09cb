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

test('loading the sample twice adds nothing', async ({ app, page }) => {
  const getContents = () =>
    page.evaluate(async () => ({
      totals: window.tarn.engine.catalog.getFolderStats('root'),
      deviceFiles: await window.tarn.device.listFiles(),
    }));
  await page.goto('/?sample');
  await page.waitForURL('/', { timeout: 150_000 });
  await expect(page.getByRole('group', { name: 'Your pool' })).toContainText('5 accounts');
  const contents = await getContents();

  await app.loadSample();

  expect(contents.totals.sizeBytes).toBeGreaterThan(5 * MIB);
  expect(await getContents()).toEqual(contents);
});

test('a second tab takes the fake device over', async ({ app, page, context }) => {
  await app.open();

  await (await context.newPage()).goto('/');

  await expect(page.getByText('Tarn is open in another tab.')).toBeVisible();
});

test('the control API refuses a page that is not on loopback', async ({ request }) => {
  const headers = { Origin: 'https://example.com' };

  const response = await request.post('/control/reset', { headers, data: [] });

  expect(response.status()).toBe(403);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('wiping the device forgets an account that the panel connected', async ({ page }) => {
    await page.goto('/');
    const accountRow = page.getByRole('group', { name: 'Home NAS' });
    await accountRow.getByRole('button', { name: 'Connect' }).click();
    await expect(accountRow).toContainText('Connected');

    await page.getByRole('button', { name: 'Wipe the phone' }).click();

    await expect(accountRow.getByRole('button', { name: 'Connect' })).toBeVisible();
  });
});
