import type { Page } from '@playwright/test';
import { KIB } from '../../src/utils/bytes';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test('a local copy is found by content and removed after warnings about the single copy and mobile data', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  const text = 'x'.repeat(2 * KIB);
  await app.uploadFile({ name: 'in-pool.txt', text });
  await app.device.writeFile('Documents', { name: 'same.txt', text });
  await app.device.writeFile('Documents', { name: 'other.txt', text: 'y'.repeat(2 * KIB) });
  await app.device.updateSettings({ network: 'cellular' });
  await app.navigateTo('Cleanup');
  await getButton(page, /^Check another folder/).click();
  await app.answerSystemDialog('Documents');

  await getButton(page, /^Safely uploaded.* 1 file/).click();
  await getButton(page, /^Free up 2\sKB/).click();
  await expect(page.getByRole('dialog')).toContainText('will be the only one left');
  await expect(page.getByRole('dialog')).toContainText('of mobile data');
  await getButton(page, 'Remove from phone').click();

  await expect(page.getByRole('heading', { name: /^2\sKB freed/ })).toBeVisible();
  expect(await app.device.listFiles('Documents')).toMatchObject([{ path: 'Documents/other.txt' }]);
});

test('the duplicate that the user does not keep goes to Trash, and emptying it frees its space', async ({
  app,
  page,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  const text = 'x'.repeat(KIB);
  await app.uploadFile({ name: 'first.txt', text });
  await app.uploadFile({ name: 'second.txt', text });
  await app.navigateTo('Cleanup');
  await getButton(page, /^Duplicates.* 1 item/).click();
  await expect(page.getByRole('radio', { name: /first/ })).toBeChecked();

  await page.getByRole('radio', { name: /second/ }).click();
  await getButton(page, /^Move 1\sKB to Trash/).click();
  await getButton(page, 'Move to Trash').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Trash.* 1 item/).click();
  await expect(page.getByRole('checkbox', { name: /first/ })).toBeChecked();
  await getButton(page, /^Free up/).click();
  await getButton(page, 'Delete forever').click();

  await expect(page.getByRole('heading', { name: /^1\sKB freed/ })).toBeVisible();
});
