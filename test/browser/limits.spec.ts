import { GIB } from '../../src/utils/bytes';
import { fakePickedFiles } from './support/fake-picker';
import { FilesPage } from './support/files-page';
import { expect, test } from './support/fixtures';

async function chooseCreateAction(page, label) {
  const files = new FilesPage(page);
  await files.getButton('Add to your pool').click();
  await files.getDialogButton(label).click();
}

async function createFolder(page, name) {
  await chooseCreateAction(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.keyboard.press('Enter');
}

test.beforeEach(({ app }) => app.open({ accounts: ['webdav-1'] }));

test('a name of 256 characters is refused', async ({ page }) => {
  await createFolder(page, 'a'.repeat(256));
  await expect(page.getByText('A name can have up to 255 characters.')).toBeVisible();
});

test('a folder at depth 65 is refused', async ({ app, page }) => {
  const folderId = await app.fillCatalog({ fileCount: 0, folderName: 'a/'.repeat(64) });
  await app.navigateTo('Files', { folderId });
  await createFolder(page, 'b');
  await expect(page.getByText('Folders can go up to 64 levels deep.')).toBeVisible();
});

test('a file of more than 1 TB is refused without waiting for the network', async ({
  app,
  page,
}) => {
  await app.device.updateSettings({ network: 'offline' });
  await app.navigateTo('Files');
  await fakePickedFiles(page, { fileCount: 1, sizeBytes: 1024 * GIB + 1 });
  await chooseCreateAction(page, 'Upload files');
  await expect(page.getByText(/Files can be up to 1\sTB/).first()).toBeVisible();
});

test('an upload of 250,001 files is refused', async ({ page }) => {
  await fakePickedFiles(page, { fileCount: 250_001, sizeBytes: 1 });
  await chooseCreateAction(page, 'Upload files');
  await expect(page.getByText('A pool can hold up to 250,000 files.')).toBeVisible();
});
