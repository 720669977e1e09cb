import { SharingPage } from '../browser/support/sharing-page';
import { expect, test } from './support/fixtures';

const SHARED_FILES = [
  { name: 'Boarding pass for the night ferry to Bergen.pdf', sizeBytes: 182_000 },
  { name: 'IMG_4410.jpg', sizeBytes: 2_400_000 },
  { name: 'Voice note.m4a', sizeBytes: 640_000 },
];

test('links', async ({ app, page, servers, captureScreen }) => {
  const sharing = new SharingPage(app);
  await app.open({ sample: ['archive', 'links'] });
  await app.uploadFile({ name: 'Menu.txt', text: 'Soup' });
  await sharing.openLinkSheet('Menu.txt');
  await captureScreen('link-new');
  await sharing.getButton('Create link').click();
  await expect(page.getByText('The link is active')).toBeVisible();
  await captureScreen('link-active');
  await sharing.closeSheet();

  await sharing.openLinkSheet('Offline maps.zip');
  await captureScreen('link-blocked');
  await sharing.getButton('Link to a readable copy').click();
  await captureScreen('link-consent');
  await servers.setLinkSpeed(50_000);
  await sharing.getButton('Upload copy').click();
  await captureScreen('link-copying');
  await servers.setLinkSpeed(null);
  await expect(page.getByText('The link is active')).toBeVisible();
  await sharing.closeSheet();

  await app.navigateTo('SharedLinks');
  await captureScreen('links');
  await app.device.updateSettings({ network: 'offline' });
  await sharing.getButton('Revoke link to Menu.txt').click();
  await sharing.getButton('Revoke').click();
  await captureScreen('links-revoking');
});

test('incoming shares and settings', async ({ app, page, captureScreen }) => {
  await app.open({});
  await app.navigateTo('SharedLinks');
  await captureScreen('links-empty');
  await app.navigateTo('Settings');
  await page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded();
  await captureScreen('settings');
  await app.navigateTo('Home');
  await app.device.shareFiles(SHARED_FILES);
  await expect(page.getByText('Connect an account first')).toBeVisible();
  await captureScreen('share-in-no-account');
  await app.connectTestAccounts(['webdav-1']);
  await captureScreen('share-in');
});
