import { expect, test } from './support/fixtures';

test('a failed start', async ({ app, page, guard, captureScreen }) => {
  guard.allowProblem(/isStorageReadable/);
  await app.open({});
  await app.device.updateSettings({ isStorageReadable: false });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('startup');
});

test('a crashed screen', async ({ app, page, guard, captureScreen }) => {
  guard.allowProblem(/getFolderStats/);
  await app.open({});
  await page.evaluate(() => (window.tarn.engine.catalog.getFolderStats = undefined));
  await app.navigateTo('Files');
  await expect(page.getByRole('button', { name: 'Back to Home' })).toBeVisible();
  await captureScreen('crash');
});
