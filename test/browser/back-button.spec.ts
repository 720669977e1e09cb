import { FilesPage } from './support/files-page';
import { expect, test } from './support/fixtures';
import { lockApp } from './support/security-page';

test.beforeEach(async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  const { folderId } = await app.uploadFile({ name: 'Notes.txt', text: 'Hello' }, 'Trips');
  await app.navigateTo('Files', { folderId });
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
});

test('closes a sheet, then the selection, then the folder', async ({ app, page }) => {
  const files = new FilesPage(page);
  await files.chooseAction('Notes.txt', 'Select');
  await files.getButton('Move').click();
  await expect(files.getButton('Close')).toBeInViewport();

  await app.device.pressBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(files.getButton('Cancel selection')).toBeVisible();

  await app.device.pressBack();
  await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();

  await app.device.pressBack();
  await files.expectItems(['Trips']);
});

test('asks before it discards a typed name', async ({ app, page }) => {
  const files = new FilesPage(page);
  await files.chooseAction('Notes.txt', 'Rename');
  await page.getByRole('textbox').fill('Packing list');

  await app.device.pressBack();
  await files.getButton('Keep editing').click();

  await expect(page.getByRole('textbox')).toHaveValue('Packing list');
});

test('leaves a locked app, although a sheet is open behind the lock', async ({ app, page }) => {
  await page.getByRole('button', { name: 'Add to your pool' }).click();
  await lockApp(app);

  await app.device.pressBack();

  await expect(page.getByRole('dialog', { name: 'You left Tarn' })).toBeVisible();
});
