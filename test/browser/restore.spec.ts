import { MIB } from '../../src/utils/bytes';
import { getCredentials } from './support/accounts-page';
import { expect, test } from './support/fixtures';
import { POOL_PASSWORD, RecoveryPage } from './support/recovery-page';

const NOTES = { name: 'notes.txt', text: 'Pack the tent.' };

test('acceptance 12: a new device signs in to one account and restores the tree', async ({
  app,
  secondApp,
  servers,
}) => {
  await app.open({ accounts: ['webdav-1', 'webdav-2'], settings: { uploadRule: 'roundRobin' } });
  const notes = await app.uploadFile(NOTES, 'Trips/Alps');
  const archive = await app.uploadFile({ name: 'maps: north.bin', sizeBytes: MIB }, 'Trips');
  await app.syncIndex();

  const { page, device } = secondApp;
  const ui = new RecoveryPage(secondApp);
  await secondApp.open();
  await ui.signInDuringOnboarding(servers, 'webdav-1');
  await expect(ui.getDialog('Pool found')).toContainText(/Nextcloud.*1 file waits on it/);
  await ui.answerDialog('Pool found', 'Restore');
  await expect(page.getByRole('checkbox', { name: /^Trips 2 files/ })).toBeChecked();
  await ui.getButton(/^Restore 2 files/).click();
  await secondApp.answerSystemDialog('Download');
  await expect(page.getByTestId('saved')).toHaveText('1Saved');
  expect(await device.hashFile('Download/Trips/Alps/notes.txt')).toBe(notes.sha256);

  await ui.getButton('Sign in to Nextcloud').click();
  await ui.getField('App password').fill((await getCredentials(servers, 'webdav-2')).password);
  await ui.submitHttpForm();
  await expect(page.getByText('Everything is on this phone.')).toBeVisible();
  expect(await device.hashFile('Download/Trips/maps_ north.bin')).toBe(archive.sha256);
  await page.getByTestId('renamed').click();
  await expect(ui.getVisibleText('Saved as maps_ north.bin')).toBeVisible();
});

test('a restore of one folder keeps its report across a restart', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile(NOTES, 'Trips');
  await app.uploadFile({ name: 'bill.txt', text: 'Paid.' }, 'Bills');
  await app.navigateTo('Restore');
  await page.getByRole('checkbox', { name: /^Bills/ }).click();
  await page.getByRole('button', { name: /^Restore 1 file/ }).click();
  await app.answerSystemDialog('Download');
  await expect(page.getByText('Everything is on this phone.')).toBeVisible();

  await app.restart();
  await app.navigateTo('Restore');
  await page.getByTestId('saved').click();
  await expect(page.getByText('Files › Trips')).toBeVisible();
});

test('a new device asks for the password of an encrypted pool during onboarding', async ({
  app,
  secondApp,
  servers,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await new RecoveryPage(app).encryptPool();
  await app.uploadFile(NOTES);
  await app.syncIndex();

  const ui = new RecoveryPage(secondApp);
  await secondApp.open();
  await ui.signInDuringOnboarding(servers, 'webdav-1');
  await ui.submitPassword(POOL_PASSWORD, 'Unlock');
  await expect(ui.getDialog('Pool found')).toContainText('1 file (14 bytes)');
});

test('a pool that was kept separate can be merged later from Settings', async ({
  app,
  secondApp,
}) => {
  await secondApp.open({ accounts: ['webdav-2'] });
  await secondApp.uploadFile({ name: 'bill.txt', text: 'Paid.' });
  await secondApp.syncIndex();
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile(NOTES);

  await app.connectTestAccounts(['webdav-2']);
  await ui.answerDialog('Another pool found', 'Keep separate');
  await app.navigateTo('Settings');
  await ui.getButton(/^Merge another pool/).click();
  await ui.answerDialog('Another pool found', 'Merge pools');
  await app.navigateTo('Files');
  await expect(ui.getButton(/^(bill|notes)\.txt/)).toHaveCount(2);
});

test('an exported index is imported on an empty device', async ({ app, secondApp }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile(NOTES);
  const exportPath = await new RecoveryPage(app).exportIndex();

  const ui = new RecoveryPage(secondApp);
  await secondApp.open({});
  await ui.importIndex(exportPath);
  await expect(ui.getVisibleText('Imported a list of 1 file')).toBeVisible();
});

test('importing a foreign file names the cause', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Settings');
  await app.pickFiles(page.getByRole('button', { name: /^Import file list/ }), [NOTES]);
  await expect(page.getByText('This file is not a Tarn export.')).toBeVisible();
});
