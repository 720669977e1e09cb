import { expect, test } from './support/fixtures';

test('with the sample', async ({ app, page, captureScreen }) => {
  const searchBox = page.getByRole('searchbox');
  await app.open({ sample: ['documents'] });
  await app.navigateTo('Search');
  await captureScreen('recognition-off');

  await app.device.updateSettings({ network: 'cellular', isCharging: true });
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await captureScreen('offer');

  await page.getByRole('button', { name: 'Allow' }).click();
  await app.navigateTo('Settings');
  await page.getByRole('progressbar', { name: 'Waiting for Wi-Fi' }).scrollIntoViewIfNeeded();
  await captureScreen('settings');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.device.updateSettings({ network: 'wifi' });
  await page.evaluate(() => window.tarn.engine.textRecognition.recognizePendingFiles());
  await searchBox.fill('ho');
  await expect(page.getByText('Inside files')).toBeVisible();
  await captureScreen('results');
  await searchBox.fill('السماء');
  await expect(page.getByTestId('highlight')).toHaveText(['السماء']);
  await captureScreen('right-to-left-snippet');

  await page.getByRole('button', { name: /^Date/ }).click();
  await captureScreen('date-filter');
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen('no-results');
});
