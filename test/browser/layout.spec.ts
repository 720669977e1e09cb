import { expect, test } from './support/fixtures';

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('Home shows the recent files beside the pool', async ({ app, page }) => {
    await app.open({ accounts: ['webdav-1'] });

    await app.uploadFile({ name: 'Notes.txt', text: 'Hello' });

    const poolBox = await page.getByRole('group', { name: 'Your pool' }).boundingBox();
    const headingBox = await page.getByRole('heading', { name: 'Recent files' }).boundingBox();
    expect(headingBox.x).toBeGreaterThan(poolBox.x + poolBox.width);
  });

  test('the photo grid spans the window', async ({ app, page }) => {
    await app.open({});
    await app.fillCatalog({ fileCount: 5000, kind: 'photo' });

    await app.navigateTo('Photos');

    const scrubberBox = await page.getByRole('slider', { name: 'Jump to a month' }).boundingBox();
    expect(scrubberBox.x + scrubberBox.width).toBe(page.viewportSize().width);
  });
});

test('a section heading keeps the case of an account name', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile({ name: 'Notes.txt', text: 'Hello' });
  await page.getByRole('button', { name: 'Home NAS' }).click();
  await page.getByRole('button', { name: 'Disconnect' }).click();

  await page.getByRole('radio', { name: 'Disconnect without moving' }).click();

  const heading = page.getByRole('heading', { name: 'Only on' });
  await expect(heading).toHaveText('Only on Home NAS', { useInnerText: true });
});
