import type { Page } from '@playwright/test';
import type { ServerControl } from '../../dev/control/server-control';
import { expect, test } from './support/fixtures';
import {
  fillPasswordForm,
  openSetupSheet,
  PASSWORD,
  setUpEncryption,
} from './support/security-page';

const ACCOUNT_ID = 'webdav-1';
const SECRET_FILE = { name: 'Diary.txt', text: 'The spare key is under the blue flowerpot.' };
const SECRET_PATTERN = /Diary|flowerpot/;
const NEW_PASSWORD = 'copper heron mattress';

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const getPreviewText = (page: Page) =>
  page.frameLocator(`iframe[title="${SECRET_FILE.name}"]`).locator('pre');

/** Every path and byte that the provider's own view would show. */
async function readAccountText(servers: ServerControl): Promise<string> {
  let text = '';
  for (const { path } of await servers.listObjects(ACCOUNT_ID)) {
    text += path + Buffer.from(await servers.readObject(ACCOUNT_ID, path)).toString('latin1');
  }
  return text;
}

async function submitPassword(page: Page, password: string) {
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill(password);
  await field.press('Enter');
}

test('acceptance 9: the provider cannot read an encrypted file, and the preview shows it', async ({
  app,
  page,
  servers,
}) => {
  await app.open({ accounts: [ACCOUNT_ID] });
  await setUpEncryption(app);
  await app.navigateTo('Home');
  await app.pickFiles(page.getByRole('button', { name: 'Upload', exact: true }), [SECRET_FILE]);
  await page.getByRole('button', { name: /^Diary/ }).click();

  await expect(getPreviewText(page)).toHaveText(SECRET_FILE.text);
  await app.syncIndex();
  const accountText = await readAccountText(servers);
  expect(accountText).toContain('/data/');
  expect(accountText).not.toMatch(SECRET_PATTERN);
});

test('set-up refuses a weak, mismatched or unacknowledged password', async ({ app, page }) => {
  await app.open({});
  await openSetupSheet(app);
  await page.getByLabel('Password', { exact: true }).fill('password123');
  await page.getByLabel('Repeat password').fill('password124');

  await clickButton(page, 'Turn on encryption');

  await expect(page.getByText('Weak password')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([
    /too easy to guess/,
    /do not match/,
    /Tick the box/,
  ]);
});

test('the screen responds while the key is derived', async ({ app, page }) => {
  await app.open({});
  await openSetupSheet(app);
  await fillPasswordForm(page, PASSWORD);

  // Runs in the page, so that no round trip can outlast the derivation.
  const eventOrder = page.evaluate(() => {
    const { crypto } = window.tarn.engine.ports;
    const { deriveKey } = crypto;
    return new Promise((resolve) => {
      crypto.deriveKey = (...args) => {
        const events = [];
        const observer = new MutationObserver(() => events.push('password revealed'));
        observer.observe(document.querySelector('[type=password]'), { attributeFilter: ['type'] });
        setTimeout(() => document.querySelector('[type=password] ~ button').click(), 30);
        return deriveKey(...args).finally(() => resolve([...new Set(events), 'key derived']));
      };
    });
  });
  await clickButton(page, 'Turn on encryption');

  expect(await eventOrder).toEqual(['password revealed', 'key derived']);
});

test('set-up offers to encrypt existing files, which continues after a restart', async ({
  app,
  page,
  servers,
}) => {
  await app.open({ accounts: [ACCOUNT_ID] });
  await app.uploadFile(SECRET_FILE);
  await app.device.updateSettings({ network: 'cellular' });
  await setUpEncryption(app);
  await clickButton(page, 'Encrypt now');
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  // A kill during an index write leaves a partial file, which defers deletions by two minutes.
  await page.evaluate(() => window.tarn.engine.poolIndex.runMaintenance());

  await app.restart();
  await app.navigateTo('Encryption');
  await expect(page.getByText('1 file is not encrypted')).toBeVisible();
  await clickButton(page, 'Use mobile data');

  await expect(page.getByText('Everything is encrypted')).toBeVisible();
  await expect(async () => {
    await app.syncIndex();
    expect(await readAccountText(servers)).not.toMatch(SECRET_PATTERN);
  }).toPass();
});

test('a new device accepts only the changed password', async ({ app, page, secondApp }) => {
  await app.open({ accounts: [ACCOUNT_ID] });
  await setUpEncryption(app);
  await app.uploadFile(SECRET_FILE);
  await clickButton(page, 'Change password');
  await fillPasswordForm(page, NEW_PASSWORD, 'New password');
  await page.getByLabel('Current password').fill('a wrong guess');
  await clickButton(page, 'Save new password');
  await expect(page.getByRole('alert')).toHaveText('That password is not correct.');
  await page.getByLabel('Current password').fill(PASSWORD);
  await clickButton(page, 'Save new password');
  await expect(page.getByText('Password changed')).toBeVisible();
  await app.syncIndex();

  await secondApp.open({ accounts: [ACCOUNT_ID] });
  await submitPassword(secondApp.page, PASSWORD);
  await expect(secondApp.page.getByText('That password is not correct.')).toBeVisible();
  await submitPassword(secondApp.page, NEW_PASSWORD);
  await expect(secondApp.page.getByRole('button', { name: /^Diary/ })).toBeVisible();
});

test('an encrypted file stays readable while encryption is turned off and on', async ({
  app,
  page,
}) => {
  await app.open({ accounts: [ACCOUNT_ID] });
  await setUpEncryption(app);
  const { id: fileId } = await app.uploadFile(SECRET_FILE);

  for (const heading of ['Encryption is off', 'Encryption is on']) {
    await page.getByRole('switch', { name: 'Encrypt new files' }).click();
    await submitPassword(page, PASSWORD);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await app.navigateTo('Preview', { fileId });
    await expect(getPreviewText(page)).toHaveText(SECRET_FILE.text);
    await clickButton(page, 'Back');
  }
});
