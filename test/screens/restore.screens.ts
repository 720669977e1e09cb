import { RecoveryPage } from '../browser/support/recovery-page';
import { expect, test } from './support/fixtures';

test('on a new device', async ({ app, page, secondApp, captureScreen }) => {
  await secondApp.open({ sample: ['documents', 'archive', 'history'] });
  await secondApp.uploadFile({ name: 'Notes: May.txt', text: 'Renew the pass.' }, 'Work: 2026');
  await secondApp.syncIndex();
  await secondApp.page.close();

  const ui = new RecoveryPage(app);
  await app.open({});
  await app.navigateTo('Restore');
  await captureScreen('empty');
  await app.connectTestAccounts(['webdav-1']);
  await expect(ui.getDialog('Pool found')).toBeVisible();
  await captureScreen('pool-found');
  await ui.answerDialog('Pool found', 'Restore');
  await captureScreen('selection-with-accounts');

  await ui.getButton(/^Restore \d+ files/).click();
  await captureScreen('destination');
  await ui.getButton('Choose a folder').click();
  await app.answerSystemDialog('Download');
  await expect(page.getByText(/waiting for you to sign in/)).toBeVisible();
  await captureScreen('waiting');

  await app.connectTestAccounts(['google-1', 'onedrive-1', 'dropbox-1', 'telegram-1']);
  await expect(page.getByText('Everything is on this phone.')).toBeVisible();
  await captureScreen('finished');
  await page.getByTestId('renamed').click();
  await captureScreen('renamed');
  await ui.getButton('Back').click();
  await ui.getButton('Done').click();
  await app.navigateTo('Restore');
  await page.getByRole('checkbox', { name: /^Photos/ }).click();
  await captureScreen('selection');
});

test('with an encrypted pool', async ({ app, secondApp, captureScreen }) => {
  await secondApp.open({ accounts: ['webdav-1'] });
  await new RecoveryPage(secondApp).encryptPool();
  await secondApp.uploadFile({ name: 'notes.txt', text: 'Pack the tent.' });
  await secondApp.syncIndex();

  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-1'] });
  await expect(ui.getDialog('Enter your password')).toBeVisible();
  await captureScreen('password');
  await ui.getButton('Cancel').click();
  await captureScreen('no-password');
  await ui.getButton('Not now').click();
  await app.navigateTo('Restore');
  await captureScreen('locked');
});

test('with missing keys', async ({ app, secondApp, servers, captureScreen }) => {
  await secondApp.open({ accounts: ['webdav-1'] });
  await new RecoveryPage(secondApp).encryptPool();
  await secondApp.page.evaluate(() => window.tarn.engine.poolIndex.runMaintenance());
  await secondApp.page.close();
  for (const { path } of await servers.listObjects('webdav-1')) {
    if (path.includes('/index/keys-')) await servers.deleteObject('webdav-1', path);
  }

  await app.open({ accounts: ['webdav-1'] });
  await expect(new RecoveryPage(app).getDialog('This pool cannot be opened')).toBeVisible();
  await captureScreen('keys-missing');
});

test('with unencrypted changes', async ({ app, secondApp, captureScreen }) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-1'] });
  await app.syncIndex();
  await app.device.updateSettings({ network: 'offline' });
  await ui.encryptPool();
  await secondApp.open({ accounts: ['webdav-1'] });
  await secondApp.uploadFile({ name: 'notes.txt', text: 'Pack the tent.' });
  await secondApp.syncIndex();

  await app.device.updateSettings({ network: 'wifi' });
  await expect(ui.getDialog('Unencrypted changes found')).toBeVisible();
  await captureScreen('plain-changes');
  await ui.answerDialog('Unencrypted changes found', 'Not now');
  await captureScreen('plain-changes-notice');
});
