import { MIB } from '../../src/utils/bytes';
import { AccountsPage } from '../browser/support/accounts-page';
import { expect, test } from './support/fixtures';

/** The sources do not exist, so each upload fails when it starts. */
function enqueueMissingFiles(page, fileCount) {
  return page.evaluate(async (length) => {
    const { transfers, ports } = window.tarn.engine;
    const sourceUri = ports.files.getAppUri('cache', 'missing');
    await transfers.enqueueUploads(
      Array.from({ length }, (_, index) => ({
        sourceUri,
        name: `IMG_${index + 1}.jpg`,
        folderId: 'root',
        sizeBytes: 3_000_000,
      })),
    );
  }, fileCount);
}

test('running', async ({ app, page, servers, captureScreen }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['google-1', 'dropbox-1'], settings: { copies: 2 } });
  await app.uploadFile({ name: 'Packing list.txt', text: 'Boots' });
  await servers.setLinkSpeed(1.5 * MIB);
  await app.startUpload({ name: 'Summer holiday, the long version.zip', sizeBytes: 100 * MIB });
  await enqueueMissingFiles(page, 1);
  await captureScreen('boost-offer');
  await ui.getButton('Turn on Boost').click();
  await ui.getButton(/^Transferring/).click();
  await captureScreen('overlay');
  await ui.getButton('Open Transfers').click();
  await captureScreen('running');
});

test('empty, waiting and settings', async ({ app, page, captureScreen }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.navigateTo('Settings');
  await captureScreen('settings');
  await app.navigateTo('Transfers');
  await captureScreen('empty');

  await app.device.updateSettings({ network: 'cellular' });
  await enqueueMissingFiles(page, 50_000);
  await captureScreen('mobile-data');
  await ui.getButton('Wait for Wi-Fi').click();
  await app.device.updateSettings({ network: 'offline' });
  await expect(ui.getHeading('Waiting (50,000)')).toBeVisible();
  await captureScreen('offline');
});
