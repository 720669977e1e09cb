import { getCredentials } from '../browser/support/accounts-page';
import { FilesPage } from '../browser/support/files-page';
import { expect, test } from './support/fixtures';

const LONG_NAME = 'Scans of letters, contracts and receipts from the house on Harbour Street';
const ACCOUNT_IDS = [
  'google-1',
  'google-2',
  'onedrive-1',
  'dropbox-1',
  's3-1',
  's3-2',
  'webdav-1',
  'webdav-2',
  'webdav-3',
];

test('loading', async ({ app, page, servers, captureScreen }) => {
  const { url } = await getCredentials(servers, 'webdav-1');
  await app.open({ accounts: ['webdav-1'] });
  // The requests stay pending.
  await page.route(`${url}/**`, () => undefined);
  await app.restart();
  await app.navigateTo('Files');
  await captureScreen('files-loading');
  await app.navigateTo('Restore');
  await captureScreen('restore-loading');
});

test('crowded', async ({ app, page, captureScreen }) => {
  const files = new FilesPage(page);
  await app.open({ accounts: ACCOUNT_IDS });
  await page.evaluate((label) => {
    const { accounts } = window.tarn.engine;
    accounts.updateAccount(accounts.listAccounts()[0].id, { label });
  }, LONG_NAME);
  const folderId = await app.fillCatalog({ fileCount: 12_345, folderName: LONG_NAME });
  const { id } = await app.uploadFile({ name: `${LONG_NAME} (2).txt`, text: 'Index' });
  await captureScreen('home-crowded');
  await app.navigateTo('Files', { folderId });
  await expect(files.getItem('File 1.txt')).toBeVisible();
  await captureScreen('files-crowded');
  await files.chooseAction('File 1.txt', 'Select');
  await files.getButton('Select all').click();
  await captureScreen('selection-crowded');
  await app.navigateTo('FileInfo', { fileId: id });
  await captureScreen('info-crowded');
  await app.navigateTo('Accounts');
  await captureScreen('accounts-crowded');
  await app.navigateTo('Restore');
  await captureScreen('restore-crowded');
});
