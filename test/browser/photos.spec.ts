import { expect, test } from './support/fixtures';
import { uploadPhotos } from './support/media';
import { dragPointer } from './support/pointer';

const NAMES = ['lake.jpg', 'forest.jpg', 'coast.jpg'];

test('a new phone with one account shows Photos and requests no original', async ({
  app,
  page,
  secondApp,
  servers,
}) => {
  await app.open({ accounts: ['webdav-1', 'webdav-2'], settings: { uploadRule: 'roundRobin' } });
  await uploadPhotos(app, NAMES);
  await page.evaluate(() => window.tarn.engine.thumbnailPacks.flush());
  await app.syncIndex();
  await page.close();
  await servers.clearTraffic();

  await secondApp.open({ accounts: ['webdav-2'] });
  await secondApp.page.getByRole('button', { name: 'Not now' }).click();
  await secondApp.navigateTo('Photos');
  for (const name of NAMES) {
    const thumbnail = secondApp.page.getByRole('button', { name, exact: true }).locator('img');
    await expect(thumbnail).toHaveJSProperty('naturalWidth', 384);
  }
  const { requests } = await servers.getTraffic();
  const dataUrls = requests
    .filter(({ method, url }) => method === 'GET' && url.includes('/data/'))
    .map(({ url }) => url);
  expect(dataUrls).toEqual([expect.stringMatching(/thumbnails-.*\.pack$/)]);
});

test('a long press saves a photo to the photo library', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.setPermission('media', 'granted');
  const file = await app.uploadFile({ name: 'lake.jpg', sizeBytes: 2000 });
  await app.navigateTo('Photos');

  await page.getByRole('button', { name: 'lake.jpg', exact: true }).click({ delay: 900 });
  await page.getByRole('button', { name: 'Save to phone' }).click();
  await page.getByRole('button', { name: 'Photo library' }).click();
  await expect(page.getByText('Saved lake.jpg to your phone')).toBeVisible();
  const [savedFile] = await app.device.listFiles();
  expect(await app.device.hashFile(savedFile.path)).toBe(file.sha256);
});

test('saving to the photo library without permission offers the system settings', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.setPermission('mediaWrite', 'denied');
  await app.uploadFile({ name: 'lake.jpg', sizeBytes: 2000 });
  await app.navigateTo('Photos');

  await page.getByRole('button', { name: 'lake.jpg', exact: true }).click({ delay: 900 });
  await page.getByRole('button', { name: 'Save to phone' }).click();
  await page.getByRole('button', { name: 'Photo library' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await app.device.listFiles()).toEqual([]);
});

test('a whole day can be selected and moved to the trash', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await uploadPhotos(app, NAMES);
  await app.navigateTo('Photos');

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Select all from Wed, Jun 19, 2024' }).click();
  await expect(page.getByRole('checkbox', { name: 'forest.jpg' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'coast.jpg' }).click();
  await page.getByRole('button', { name: 'Move to trash' }).click();
  await expect(page.getByRole('button', { name: /^\w+\.jpg$/ })).toHaveAccessibleName('lake.jpg');
});

test('the grid is never blank while scrubbing through 50,000 photos', async ({ app, page }) => {
  await app.open({});
  await app.fillCatalog({ fileCount: 50_000, kind: 'photo' });
  await app.navigateTo('Photos');
  await expect(page.getByText('50,000 photos')).toBeVisible();
  const scrubber = page.getByRole('slider', { name: 'Jump to a month' });
  const cells = page.locator('[aria-label^="IMG_"]').filter({ visible: true });
  const countCellsInView = () =>
    cells.evaluateAll(
      (elements) =>
        elements.map((cell) => cell.getBoundingClientRect().y).filter((y) => y > 0 && y < 844)
          .length,
    );
  const getTopHeading = () => page.evaluate(() => document.elementFromPoint(60, 92).textContent);

  for (const targetY of [400, 830, 200]) {
    const previousMonth = await scrubber.getAttribute('aria-valuetext');
    await scrubber.hover();
    const { y } = await scrubber.boundingBox();
    await dragPointer(page, [378, y + 24], [378, targetY]);
    await page.mouse.up();
    await expect(scrubber).not.toHaveAttribute('aria-valuetext', previousMonth);

    // The first rows of the month scroll away, and its heading stays.
    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 300);
    await expect(async () => {
      const [month, year] = (await scrubber.getAttribute('aria-valuetext')).split(' ');
      expect(await getTopHeading()).toMatch(new RegExp(`${month.slice(0, 3)} \\d+, ${year}`));
      expect(await countCellsInView()).toBeGreaterThanOrEqual(10);
    }).toPass({ timeout: 30_000 });
    expect(await cells.count()).toBeLessThan(100);
  }
});

test('the grid stays at its month when the device is rotated', async ({ app, page }) => {
  await app.open({});
  await app.fillCatalog({ fileCount: 5000, kind: 'photo' });
  await app.navigateTo('Photos');
  const scrubber = page.getByRole('slider', { name: 'Jump to a month' });
  const firstPhoto = page.getByRole('button', { name: 'IMG_1.jpg' });
  await scrubber.hover();
  const { y } = await scrubber.boundingBox();
  await dragPointer(page, [378, y + 24], [378, 450]);
  await page.mouse.up();
  await expect(firstPhoto).not.toBeInViewport();
  const month = (await scrubber.getAttribute('aria-valuetext')).slice(0, 3);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await scrubber.boundingBox()).x).toBeGreaterThan(390);
  await expect(page.getByRole('heading', { name: month }).first()).toBeVisible();
});
