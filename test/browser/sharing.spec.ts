import { expect, test } from './support/fixtures';
import { fetchPublicText, SharingPage } from './support/sharing-page';
import { hashDownload } from './support/test-files';

const NOTE = { name: 'note.txt', text: 'Meet at the boathouse' };
const TICKET = { name: 'ticket.txt', text: 'Seat 14' };

const getShareInSheet = (page) => page.getByRole('dialog', { name: 'Save to Tarn' });

test.describe('links', () => {
  test('a link opens without credentials until a new device revokes it', async ({
    app,
    secondApp,
  }) => {
    await app.open({ accounts: ['s3-1'] });
    await app.uploadFile(NOTE);
    const url = await new SharingPage(app).createLink(NOTE.name);
    expect(await fetchPublicText(url)).toBe(NOTE.text);
    await app.syncIndex();

    const second = new SharingPage(secondApp);
    await secondApp.open({ accounts: ['s3-1'] });
    await secondApp.page.getByRole('button', { name: 'Not now' }).click();
    await secondApp.navigateTo('SharedLinks');
    await expect(secondApp.page.getByText('Expires on')).toBeVisible();
    await second.getButton('Revoke link to note.txt').click();
    await second.getButton('Revoke').click();
    await expect(secondApp.page.getByText('No shared links')).toBeVisible();
    expect(await fetchPublicText(url)).toBeNull();
  });

  test('trashing a file offline revokes its link on reconnecting', async ({ app, page }) => {
    const sharing = new SharingPage(app);
    await app.open({ accounts: ['google-1'] });
    await app.uploadFile(NOTE);
    const url = await sharing.createLink(NOTE.name);
    await app.device.updateSettings({ network: 'offline' });
    await sharing.chooseAction(NOTE.name, 'Move to trash');
    await app.navigateTo('SharedLinks');
    await expect(page.getByText('Waiting to be revoked')).toBeVisible();
    expect(await fetchPublicText(url)).toBe(NOTE.text);

    await app.device.updateSettings({ network: 'wifi' });
    await expect(page.getByText('No shared links')).toBeVisible();
    expect(await fetchPublicText(url)).toBeNull();
  });

  test('an encrypted file has a plain copy only from consent until revocation', async ({
    app,
    page,
    servers,
  }) => {
    const sharing = new SharingPage(app);
    const listPlainCopies = async () =>
      (await servers.listObjects('dropbox-1')).filter(({ path }) => path.includes('note'));
    await app.open({ accounts: ['dropbox-1'] });
    await page.evaluate(() => window.tarn.engine.keyring.setUp('correct horse'));
    await app.uploadFile(NOTE);
    await sharing.openLinkSheet(NOTE.name);
    await expect(page.getByText('This file is encrypted')).toBeVisible();
    await sharing.getButton('Link to a readable copy').click();
    expect(await listPlainCopies()).toEqual([]);

    await sharing.getButton('Upload copy').click();
    expect(await fetchPublicText(await sharing.copyLink())).toBe(NOTE.text);
    expect(await listPlainCopies()).toHaveLength(1);

    await sharing.getButton('Revoke').click();
    await page.getByLabel('Revoke this link?').getByRole('button', { name: 'Revoke' }).click();
    await expect(page.getByText('Link revoked')).toBeVisible();
    expect(await listPlainCopies()).toEqual([]);
  });

  test('a provider without links offers the file itself', async ({ app, page }) => {
    const sharing = new SharingPage(app);
    await app.open({ accounts: ['webdav-1'] });
    const file = await app.uploadFile(NOTE);
    await sharing.openLinkSheet(NOTE.name);
    await expect(page.getByText('Its account cannot make links')).toBeVisible();
    const download = page.waitForEvent('download');
    await sharing.getButton('Share the file instead').click();
    expect((await download).suggestedFilename()).toBe(NOTE.name);
    expect(await hashDownload(await download)).toBe(file.sha256);
  });
});

test.describe('incoming shares', () => {
  test('several files are uploaded to a new folder', async ({ app, page }) => {
    const sharing = new SharingPage(app);
    await app.open({ accounts: ['webdav-1'] });
    await app.uploadFile(NOTE, 'Trips');
    await app.device.shareFiles([NOTE, TICKET]);
    await expect(getShareInSheet(page).getByText(TICKET.name)).toBeVisible();
    await sharing.getDialogButton('Change').click();
    await sharing.getDialogButton('Trips').click();
    await sharing.getButton('Choose').click();
    await expect(page.getByText('Files › Trips')).toBeVisible();
    await sharing.getButton('New folder').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Oslo');
    await sharing.getButton('Create').click();
    await expect(page.getByText('Files › Trips › Oslo')).toBeVisible();
    await sharing.getDialogButton('Upload').click();

    await sharing.openTab();
    await sharing.getItem('Trips').click();
    await sharing.getItem('Oslo').click();
    await sharing.expectItems([NOTE.name, TICKET.name]);
  });

  test('a share waits through a kill, the lock and the first account', async ({ app, page }) => {
    const sharing = new SharingPage(app);
    await app.open({ preferences: { lockEnabled: true } });
    await app.device.shareFiles([TICKET]);
    await expect(page.getByText('Connect an account first')).toBeVisible();

    await app.restart();
    await expect(page.locator('.system-dialog')).toBeVisible();
    await expect(page.getByText(TICKET.name)).toBeHidden();
    await app.answerSystemDialog('Use fingerprint');
    await sharing.getDialogButton('Add account').click();
    await expect(getShareInSheet(page)).toBeHidden();

    await app.connectTestAccounts(['webdav-1']);
    await app.navigateTo('Files');
    await sharing.getDialogButton('Upload').click();
    await sharing.expectItems([TICKET.name]);
  });

  test('closing the sheet discards nothing without a confirmation', async ({ app, page }) => {
    const sharing = new SharingPage(app);
    await app.open({ accounts: ['webdav-1'] });
    await app.device.shareFiles([TICKET]);
    await sharing.getButton('Close').click();
    await sharing.getButton('Go back').click();
    await expect(getShareInSheet(page).getByText(TICKET.name)).toBeVisible();
    await sharing.getButton('Close').click();
    await sharing.getButton('Discard').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('with the lock on, the file manager opens files only after consent', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'], preferences: { lockEnabled: true } });
  const file = await app.uploadFile(NOTE);
  await app.navigateTo('Settings');
  await expect(page.getByText('This is outside the app lock')).toBeVisible();
  await page.getByRole('switch', { name: 'Show in file manager' }).click();
  await expect(app.device.listInFileManager('root')).rejects.toThrow('exposes no root');

  await page.getByRole('button', { name: 'Show files' }).click();
  await expect(page.getByRole('switch', { name: 'Show in file manager' })).toBeChecked();
  expect(await app.device.listInFileManager('root')).toMatchObject([{ name: NOTE.name }]);
  const download = page.waitForEvent('download');
  await app.device.openInFileManager(file.id);
  expect(await hashDownload(await download)).toBe(file.sha256);
});

test.describe('ads', () => {
  test('the banner is mounted on Home and Files only, and never under the lock', async ({
    app,
    page,
  }) => {
    const banner = page.getByText('Advertisement');
    await app.open({ accounts: ['webdav-1'], preferences: { lockEnabled: true } });
    const file = await app.uploadFile(NOTE);
    await expect(banner).toBeVisible();
    await app.navigateTo('Preview', { fileId: file.id });
    await expect(banner).toHaveCount(0);
    await app.navigateTo('Files');
    await expect(banner).toBeVisible();
    await app.device.leaveApp(61_000);
    await expect(banner).toHaveCount(0);
  });

  test('each unsuccessful result has its message', async ({ app, page }) => {
    await app.open({});
    await app.navigateTo('Settings');
    for (const [purchaseResult, message] of [
      ['cancelled', 'Purchase cancelled'],
      ['pending', 'Your payment is pending'],
      ['failed', 'The purchase did not go through'],
    ] as const) {
      await app.device.updateSettings({ purchaseResult });
      await page.getByRole('button', { name: 'Remove ads' }).click();
      await expect(page.getByText(message)).toBeVisible();
    }
    await page.getByRole('button', { name: 'Restore purchase' }).click();
    await expect(page.getByText('no purchase to restore')).toBeVisible();
  });

  test('a purchase removes the banner at once and offline', async ({ app, page }) => {
    await app.open({ accounts: ['webdav-1'] });
    await expect(page.getByText('Advertisement')).toBeVisible();
    await app.navigateTo('Settings');
    await page.getByRole('button', { name: 'Remove ads' }).click();
    await expect(page.getByText('Tarn is ad-free')).toBeVisible();
    await app.navigateTo('Home');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(page.getByText('Advertisement')).toHaveCount(0);

    await app.device.updateSettings({ network: 'offline' });
    await app.restart();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(page.getByText('Advertisement')).toHaveCount(0);
  });
});
