import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from './support/fixtures';

test('with the sample', async ({ app, page, captureScreen }) => {
  await app.open({ sample: ['deviceFiles'] });
  await app.navigateTo('Backup');
  await captureScreen('empty');

  await app.loadSample(['backupRules']);
  await app.restart();
  await app.navigateTo('Backup');
  await expect(page.getByRole('button', { name: 'Free up space' })).toBeVisible();
  await captureScreen('overview');
  await page.getByRole('group', { name: 'Documents' }).scrollIntoViewIfNeeded();
  await captureScreen('rules');

  await page.getByRole('button', { name: 'Waiting 2' }).click();
  await captureScreen('waiting-files');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Documents/ }).click();
  await captureScreen('rule-editor');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await app.device.setPermission('media', 'denied');
  await app.device.leaveApp(4 * millisecondsInDay);
  await page.getByText('No access to photos').scrollIntoViewIfNeeded();
  await captureScreen('permission-needed');

  await app.syncIndex();
  await app.reset('app');
  await app.open({ accounts: ['webdav-1'] });
  await page.getByRole('button', { name: 'Not now' }).click();
  await app.navigateTo('Backup');
  await expect(page.getByRole('button', { name: 'Resume on this phone' })).toBeVisible();
  await captureScreen('resume');
});

test('onboarding', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.connectTestAccounts(['webdav-1']);
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('setup');
});
