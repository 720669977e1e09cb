import { expect, test } from './support/fixtures';

test('Home names the area whose local state was corrupt until the user dismisses it', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await page.evaluate(() => window.tarn.engine.ports.keyValue.setMany([['backup-rules', '{']]));
  await app.restart();
  const notice = page.getByText('Please check: Backup.');
  await expect(notice).toBeVisible();

  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(notice).toBeHidden();
});
