import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const RECOGNITION_TIMEOUT_MS = 60_000;
const PASSWORD = 'correct horse battery';
/** Each word occurs only inside that file of the sample. */
const SAMPLE_MATCHES = [
  { word: 'Kingfisher', name: 'IMG_1986', snippet: 'Kingfisher Trail' },
  { word: 'marmot', name: 'Hiking itinerary', snippet: 'marmot on the high meadow' },
  { word: 'dishwasher', name: 'Warranty scan', snippet: 'dishwasher is covered' },
  { word: 'cardamom', name: 'Sunday buns', snippet: 'crushed cardamom' },
  { word: 'Allotment', name: 'Household budget', snippet: 'Groceries Allotment' },
];

const getResult = (page: Page, name: string) =>
  page.getByTestId('search-results').getByRole('button').filter({ hasText: name });

async function expectSampleMatches(page: Page) {
  for (const { word, name, snippet } of SAMPLE_MATCHES) {
    await page.getByRole('searchbox').fill(word.toLowerCase());
    await expect(getResult(page, name)).toContainText(snippet, { timeout: RECOGNITION_TIMEOUT_MS });
    await expect(getResult(page, name).getByTestId('highlight')).toHaveText(word);
  }
}

test('finds words inside a photo, PDFs and documents once the user agrees', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open({ sample: ['documents'], preferences: { textRecognitionEnabled: true } });
  await app.device.updateSettings({ isCharging: true });
  await app.navigateTo('Search');
  await page.getByRole('button', { name: 'Allow' }).click();
  await expectSampleMatches(page);
});

test('a new device finds the words of an encrypted pool without recognising them', async ({
  app,
  page,
  secondApp,
}) => {
  test.slow();
  await app.open({
    accounts: ['webdav-1'],
    preferences: { textRecognitionEnabled: true, imageRecognitionConsent: 'granted' },
  });
  await app.device.updateSettings({ isCharging: true });
  await page.evaluate((password) => window.tarn.engine.keyring.setUp(password), PASSWORD);
  await app.loadSample(['documents']);
  await app.navigateTo('Search');
  await expectSampleMatches(page);
  await page.evaluate(() => window.tarn.engine.textPacks.flush());
  await app.syncIndex();

  await secondApp.open({ accounts: ['webdav-1'], preferences: { textRecognitionEnabled: false } });
  await secondApp.page.evaluate(
    (password) => window.tarn.engine.keyring.unlock(password),
    PASSWORD,
  );
  await secondApp.syncIndex();
  await secondApp.page.evaluate(() => window.tarn.engine.poolIndex.acknowledgePoolFound());
  await secondApp.restart();
  await secondApp.navigateTo('Search');
  await expectSampleMatches(secondApp.page);
});

test('a tap opens exactly the chosen one of the filtered results', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  const file = await app.uploadFile({ name: 'Café menu.txt', text: 'Soup' });
  await app.uploadFile({ name: 'Cafe bill.txt', text: 'Total' });
  await app.uploadFile({ name: 'Cafe photos.zip', sizeBytes: 100 });
  await app.navigateTo('Search');
  await page.getByRole('searchbox').pressSequentially('cafe');
  await expect(page.getByText('3 results')).toBeVisible();
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByText('2 results')).toBeVisible();
  await getResult(page, 'Café menu').click();
  await expect
    .poll(() => page.evaluate(() => window.tarn.navigationRef.getCurrentRoute()))
    .toMatchObject({ name: 'Preview', params: { fileId: file.id } });
});
