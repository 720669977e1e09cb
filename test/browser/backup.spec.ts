import type { Page } from '@playwright/test';
import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getRuleCard = (page: Page, name = 'Camera') => page.getByRole('group', { name });

async function openRuleEditor(app) {
  await app.navigateTo('Backup');
  await getButton(app.page, 'Add backup rule').click();
}

async function addCameraRule(app, permissionAnswer = 'Allow') {
  await openRuleEditor(app);
  await getButton(app.page, 'Start backup').click();
  await app.answerSystemDialog(permissionAnswer);
}

async function fireNextSchedule(app) {
  await app.device.advanceClock(millisecondsInHour);
  await app.device.fireSchedule();
}

function countBackupUploads(page: Page) {
  return page.evaluate(
    () =>
      window.tarn.engine.transfers.list.listTransfers().filter(({ origin }) => origin === 'backup')
        .length,
  );
}

test('acceptance 7: a Wi-Fi-only rule waits on cellular, then uploads each photo once', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await addCameraRule(app);
  await expect(getRuleCard(page)).toContainText('All backed up');
  await app.device.updateSettings({ network: 'cellular' });
  await app.device.takePhoto({ name: 'a.jpg' });
  await app.device.takePhoto({ name: 'b.jpg' });

  await fireNextSchedule(app);
  await expect(getRuleCard(page)).toContainText('Waiting for Wi-Fi');
  expect(await countBackupUploads(page)).toBe(0);

  await app.device.updateSettings({ network: 'wifi' });
  await expect(getButton(page, 'Backed up 2')).toBeVisible();

  await fireNextSchedule(app);
  expect(await countBackupUploads(page)).toBe(2);
});

test('acceptance 8: delete after upload removes only the files that have all their copies', async ({
  app,
  page,
  servers,
}) => {
  await app.open({ accounts: ['webdav-1', 's3-1'], settings: { copies: 2 } });
  await app.device.takePhoto({ name: 'complete.jpg' });
  await openRuleEditor(app);
  await page.getByRole('switch', { name: 'Delete after upload' }).click();
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Start backup').click();
  await app.answerSystemDialog('Allow');
  await expect(getButton(page, 'Free up space')).toBeVisible();
  expect((await app.device.getState()).notifications).toMatchObject([{ title: 'Free up space' }]);

  await app.syncIndex();
  await servers.setFault('s3-1', 'full');
  await app.device.takePhoto({ name: 'one-copy.jpg' });
  await getButton(page, 'Back up now').click();
  await expect(getButton(page, 'Backed up 2')).toBeVisible();
  await getButton(page, 'Free up space').click();
  await getButton(page, /^Free up \d/).click();
  await getButton(page, 'Remove from phone').click();
  await app.answerSystemDialog('Allow');

  await expect(page.getByText('1 file was removed from this phone.')).toBeVisible();
  expect(await app.device.listFiles('DCIM/Camera')).toMatchObject([
    { path: 'DCIM/Camera/one-copy.jpg' },
  ]);
});

test('denied and limited photo access are explained, and granting more in settings takes effect', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.takePhoto();
  await addCameraRule(app, 'Deny');
  await expect(getRuleCard(page)).toContainText('Permission needed');

  await getButton(page, 'Open settings').click();
  await app.answerSystemDialog('Limit access');

  await expect(getButton(page, 'Backed up 1')).toBeVisible();
  await expect(page.getByText('Access to some photos only')).toBeVisible();
});

test('with access to 3 photos of 10, those are stored and a notice outlasts a restart', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  for (let index = 0; index < 10; index++) await app.device.takePhoto({ name: `${index}.jpg` });
  await addCameraRule(app, 'Limit access');
  await expect(getButton(page, 'Backed up 3')).toBeVisible();

  await app.restart();
  await app.navigateTo('Backup');

  await expect(page.getByText('Access to some photos only')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('with only photo access, a Downloads rule asks for all files and then stores a PDF too', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.setPermission('media', 'granted');
  for (const name of ['a.jpg', 'b.pdf'])
    await app.device.writeFile('Download', { name, text: name });
  await openRuleEditor(app);
  await getButton(page, /What to back up/).click();
  await page.getByRole('radio', { name: 'Downloads' }).click();
  await getButton(page, 'Start backup').click();
  await app.answerSystemDialog('Deny');
  await expect(getRuleCard(page, 'Downloads')).toContainText('Permission needed');

  await getButton(page, 'Open settings').click();
  await app.answerSystemDialog('Allow');

  await expect(getButton(page, 'Backed up 2')).toBeVisible();
});

test('a folder rule names a skipped file with its reason, and can be removed', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.writeFile('Documents', { name: '.pending-1-scan.pdf', text: 'partial' });
  await openRuleEditor(app);
  await getButton(page, /What to back up/).click();
  await page.getByRole('radio', { name: 'Another folder' }).click();
  await app.answerSystemDialog('Documents');
  await getButton(page, 'Start backup').click();

  await getButton(page, 'Skipped 1').click();
  await expect(page.getByText('A trashed, unfinished or system file')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, /^Documents Every hour/).click();
  await getButton(page, 'Remove rule').click();
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('heading', { name: 'Back up this phone' })).toBeVisible();
});

test('a new phone resumes the rules of the old one', async ({ app, page, secondApp }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.takePhoto();
  await addCameraRule(app);
  await expect(getButton(page, 'Backed up 1')).toBeVisible();
  await app.syncIndex();

  await secondApp.open({ accounts: ['webdav-1'] });
  await getButton(secondApp.page, 'Not now').click();
  await secondApp.navigateTo('Backup');
  await getButton(secondApp.page, 'Resume on this phone').click();
  await secondApp.answerSystemDialog('Allow');

  await expect(getRuleCard(secondApp.page)).toContainText('All backed up');
});

test('onboarding applies the second copy before the first backup', async ({ app, page }) => {
  await app.open();
  await app.updatePreferences({ textRecognitionEnabled: false });
  await app.connectTestAccounts(['webdav-1', 's3-1']);
  await app.device.takePhoto();
  await getButton(page, 'Continue').click();

  await page.getByRole('switch', { name: 'Keep a second copy' }).click();
  await getButton(page, 'Start backup').click();
  await app.answerSystemDialog('Allow');
  await getButton(page, 'Open my pool').click();

  await expect(getButton(page, /^All backed up/)).toBeVisible();
  await expect(page.getByText('2/2')).toBeVisible();
});

test('a denied media location permission is explained', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.setPermission('mediaLocation', 'denied');

  await addCameraRule(app);

  await expect(getRuleCard(page)).toBeVisible();
  await expect(
    page.getByText('Photos lose their location').filter({ visible: true }),
  ).toBeVisible();
});
