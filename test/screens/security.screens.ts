import { MIB } from '../../src/utils/bytes';
import { fillPasswordForm, lockApp, PASSWORD } from '../browser/support/security-page';
import { expect, test } from './support/fixtures';

test('encryption', async ({ app, page, servers, captureScreen }) => {
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile({ name: 'Tax return.txt', text: 'Total due' });
  await app.uploadFile({ name: 'Offline maps.zip', sizeBytes: 9 * MIB });
  await app.navigateTo('Encryption');
  await captureScreen('not-set-up');

  await clickButton('Set up encryption');
  await page.getByLabel('Password', { exact: true }).fill('password123');
  await clickButton('Turn on encryption');
  await expect(page.getByText('too easy to guess')).toBeVisible();
  await captureScreen('setup-errors');
  await fillPasswordForm(page, PASSWORD);
  await captureScreen('setup');
  await clickButton('Turn on encryption');
  await page.getByRole('button', { name: 'Encrypt now' }).waitFor();
  await captureScreen('existing-offer');

  await app.device.updateSettings({ network: 'cellular' });
  await clickButton('Encrypt now');
  await captureScreen('existing-waiting');
  await app.device.updateSettings({ network: 'wifi', freeBytes: MIB });
  await page.getByText('could not be encrypted').waitFor();
  await captureScreen('existing-failed');
  await app.device.updateSettings({ freeBytes: 100 * MIB });
  await servers.setLinkSpeed(MIB / 4);
  await clickButton('Try again');
  await captureScreen('existing-running');
  await servers.setLinkSpeed(null);
  await page.getByText('Everything is encrypted').waitFor();
  await captureScreen('on');

  await clickButton('Change password');
  await captureScreen('change-password');
  await clickButton('Close');
  await page.getByRole('switch', { name: 'Encrypt new files' }).click();
  await captureScreen('turn-off');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await clickButton('Turn off encryption');
  await page.getByRole('heading', { name: 'Encryption is off' }).waitFor();
  await captureScreen('off');
});

test('app lock', async ({ app, page, captureScreen }) => {
  await app.open({});
  await app.navigateTo('Settings');
  await page.getByRole('switch', { name: /^App lock/ }).scrollIntoViewIfNeeded();
  await captureScreen('settings');
  await lockApp(app);
  await captureScreen('lock');
  await app.device.updateSettings({ isAuthenticationEnrolled: false });
  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen('lock-unavailable');
});
