import { MIB } from '../../src/utils/bytes';
import { AccountsPage } from './support/accounts-page';
import { expect, test } from './support/fixtures';

const LARGE_FILE = { name: 'film.bin', sizeBytes: 100 * MIB };
const SMALL_FILE = { name: 'note.txt', text: 'note' };

async function listReplicaSizes(servers, testAccountId) {
  const objects = await servers.listObjects(testAccountId);
  return objects.filter(({ path }) => path.includes('/data/')).map(({ sizeBytes }) => sizeBytes);
}

/** Saves a recent file from Home, and compares it with the uploaded one. */
async function expectIdenticalDownload(app, { name, sha256 }) {
  const ui = new AccountsPage(app.page);
  await app.navigateTo('Home');
  await ui.getButton(`More actions for ${name}`).click();
  await ui.getButton('Save to phone').click();
  await app.answerSystemDialog('Download');
  await expect(async () =>
    expect(await app.device.hashFile(`Download/${name}`)).toBe(sha256),
  ).toPass({ timeout: 60_000 });
}

test('acceptance 3: under "most free", 100 MB go to the account with 3 GB free', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await app.open({
    accounts: ['webdav-2', 'webdav-1'],
    settings: { uploadRule: 'mostFree', copies: 1 },
  });
  await app.pickFiles(ui.getButton('Upload'), [LARGE_FILE]);
  await expect(ui.getButton(/^Home NAS/)).toContainText('100 MB of 3 GB', { timeout: 120_000 });

  const storedBytes = (await listReplicaSizes(servers, 'webdav-1')).reduce(
    (sum, size) => sum + size,
  );
  expect(storedBytes).toBe(100 * MIB);
  expect(await listReplicaSizes(servers, 'webdav-2')).toEqual([]);
});

test('acceptance 6: a file above Telegram’s limit is chunked and downloads identically', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await app.open({});
  await app.setTelegramFileLimit(2 * MIB);
  await ui.chooseProvider('Telegram');
  await ui.signInToTelegram();
  await expect(ui.getButton(/Telegram Connected/)).toBeVisible();
  await ui.getButton('Back').click();
  const [file] = await app.pickFiles(ui.getButton('Upload'), [
    { name: 'archive.bin', sizeBytes: 5 * MIB },
  ]);

  await expectIdenticalDownload(app, file);
  const replicaSizes = await listReplicaSizes(servers, 'telegram-1');
  expect(replicaSizes.length).toBeGreaterThanOrEqual(3);
  expect(Math.max(...replicaSizes)).toBeLessThan(2 * MIB);
});

test('acceptance 10: an upload that is paused and killed resumes where it stopped', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['s3-1'] });
  await servers.setLinkSpeed(3 * MIB);
  const [file] = await app.pickFiles(ui.getButton('Upload'), [
    { name: 'trip.bin', sizeBytes: 30 * MIB },
  ]);
  await ui.getButton('Transfers, 1 active').click();
  await expect(ui.getVisibleText(/\d\sMB\sof\s30\sMB/).first()).toBeVisible();
  await ui.getButton('Pause trip.bin').click();
  await expect(ui.getHeading('Paused (1)')).toBeVisible();

  await app.restart();
  await servers.setLinkSpeed(null);
  await ui.getButton('Transfers, 1 active').click();
  const pausedText = await ui.getVisibleText(/^Paused · \d+\sMB\sof\s30\sMB/).textContent();
  const confirmedBytes = Number(/\d+/.exec(pausedText)[0]) * MIB;
  await servers.clearTraffic();
  await ui.getButton('Resume trip.bin').click();
  await expect(ui.getVisibleText('Uploaded · 30 MB')).toBeVisible();

  const { bytesReceived } = await servers.getTraffic('s3');
  expect(confirmedBytes).toBeGreaterThanOrEqual(5 * MIB);
  expect(bytesReceived / MIB).toBeCloseTo((file.sizeBytes - confirmedBytes) / MIB, 1);
  await expectIdenticalDownload(app, file);
});

test('transfers wait while offline and continue on reconnection', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.device.updateSettings({ network: 'offline' });
  await app.navigateTo('Transfers');
  await app.startUpload(SMALL_FILE);
  await expect(ui.getVisibleText('Offline – transfers waiting')).toBeVisible();

  await app.device.updateSettings({ network: 'wifi' });
  await expect(ui.getVisibleText('Uploaded · 4 bytes')).toBeVisible();
});

test('a large upload on mobile data starts only with consent', async ({ app, page, servers }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await servers.setLinkSpeed(MIB);
  await app.device.updateSettings({ network: 'cellular' });
  await app.navigateTo('Transfers');
  await app.startUpload(LARGE_FILE);
  await ui.getButton('Wait for Wi-Fi').click();
  await expect(ui.getVisibleText('Waiting for Wi-Fi · 100 MB')).toBeVisible();

  await ui.getButton('Use mobile data').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Use mobile data' }).click();
  await expect(ui.getHeading('In progress (1)')).toBeVisible();
});

test('accepting the boost offer keeps the screen awake until transfers are paused', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  const getKeepAwake = async () => (await app.device.getState()).isKeepAwakeEnabled;
  await app.open({ accounts: ['webdav-1'] });
  await servers.setLinkSpeed(MIB);
  await app.startUpload(LARGE_FILE);
  await ui.getButton('Turn on Boost').click();
  await expect.poll(getKeepAwake).toBe(true);

  await ui.getButton('Pause all').click();
  await expect.poll(getKeepAwake).toBe(false);
});

test('"Cancel all" empties the queue', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.device.updateSettings({ network: 'offline' });
  await app.startUpload(SMALL_FILE);
  await ui.getButton('Offline – transfers waiting').click();
  await ui.getButton('Open Transfers').click();
  await ui.getButton('Cancel all').click();
  await ui.getButton('Yes, cancel').click();
  await expect(ui.getHeading('No transfers')).toBeVisible();
});

test('the upload settings reach the engine', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.navigateTo('Settings');
  await ui.getButton('Increase: Copies').click();
  await ui.getButton('Decrease: Part size').click();
  await ui.getButton('Decrease: Parallel parts').click();
  await ui.getButton(/^Upload rule/).click();
  await page.getByRole('radio', { name: 'Take turns' }).click();

  await expect
    .poll(() => page.evaluate(() => window.tarn.engine.settings.store.getState()))
    .toMatchObject({ uploadRule: 'roundRobin', copies: 2, chunkMB: 256, parallelParts: 3 });
});
