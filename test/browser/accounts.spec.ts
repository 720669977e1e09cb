import { TELEGRAM_TEST_LOGIN } from '../../dev/telegram/test-logins';
import { AccountsPage, getCredentials } from './support/accounts-page';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows onboarding, then an empty Home with 0 bytes', async ({
  app,
  page,
}) => {
  const ui = new AccountsPage(page);
  await app.open();
  await expect(ui.getHeading('All your clouds, one pool')).toBeVisible();
  await ui.getButton('Not now').click();

  await expect(ui.getHeading('Connect your first account')).toBeVisible();
  await expect(ui.getPoolCard()).toContainText('0 bytes');
});

test('acceptance 2: drives of 15 GB and 5 GB make a pool of 20 GB', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open();
  for (const [buttonName, email] of [
    ['Connect an account', 'personal@example.com'],
    ['Add another account', 'work@example.com'],
  ]) {
    await ui.getButton(buttonName).click();
    await ui.getButton(/^Google Drive/).click();
    await ui.answerOAuthPopup(email);
  }
  await ui.getButton('Continue').click();
  await ui.getButton(/^Skip/).click();
  await ui.getButton('Open my pool').click();

  await expect(ui.getPoolCard().getByText('20 GB', { exact: true })).toBeVisible();
  await expect(ui.getButton(/^personal@example.com.*of 15 GB/)).toBeVisible();
  await expect(ui.getButton(/^work@example.com.*of 5 GB/)).toBeVisible();
});

test('adding an account twice is refused with the reason', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['dropbox-1'] });
  await ui.chooseProvider('Dropbox');
  await ui.answerOAuthPopup('studio@example.com');
  await expect(page.getByRole('alert')).toContainText('already in your pool');
});

test('OneDrive offers the wider scope after it refuses the narrow one', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await servers.requireOneDriveScope('onedrive-1', 'Files.ReadWrite');
  await app.open({});
  await ui.chooseProvider('OneDrive');
  await ui.answerOAuthPopup('home@example.com');
  await ui.answerOAuthPopup('home@example.com', 'Sign in with wider access');
  await expect(ui.getButton(/^home@example.com OneDrive Connected/)).toBeVisible();
});

test('a wrong S3 secret shows the provider’s message and can be corrected in place', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  const { endpoint, bucket, accessKeyId, secretAccessKey } = await getCredentials(servers, 's3-1');
  await app.open({});
  await ui.chooseProvider('S3');
  await ui.fillFields({
    Endpoint: ` ${endpoint}/ `,
    Bucket: bucket,
    'Access key': accessKeyId,
    'Secret key': 'wrong',
    'Space limit (optional)': '1,5',
  });
  await ui.submitHttpForm();
  await expect(page.getByRole('alert')).toContainText(/signature/i);

  await ui.getField('Secret key').fill(secretAccessKey);
  await ui.getButton('Connect').click();
  await expect(ui.getButton(/S3 storage Connected/)).toContainText('of 1.5 GB');
});

test('a plain HTTP server receives no request without consent', async ({ app, page, servers }) => {
  const ui = new AccountsPage(page);
  const { url, username, password } = await getCredentials(servers, 'webdav-1');
  await app.open({});
  await ui.chooseProvider('WebDAV');
  await ui.fillFields({ 'Server address': url, 'User name': username, 'App password': password });
  await ui.getButton('Connect').click();
  await ui.getButton('Cancel').click();

  await expect(ui.getButton('Connect')).toBeEnabled();
  expect((await servers.getTraffic('webdav')).requests).toEqual([]);
});

test('a wrong Telegram code can be entered again', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({});
  await ui.chooseProvider('Telegram');
  await ui.requestTelegramCode();
  await ui.getField('Sign-in code').fill('11111');
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await ui.getField('Sign-in code').fill(TELEGRAM_TEST_LOGIN.code);
  await expect(ui.getHeading('Two-step verification')).toBeVisible();
});

test('reconnecting after a revoked grant finishes the queued upload', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['google-1'] });
  await servers.setFault('google-1', 'auth');
  await app.startUpload({ name: 'queued.txt', text: 'queued' });
  await ui.getButton('Reconnect').click();
  await ui.answerOAuthPopup('personal@example.com');
  await expect(ui.getButton(/^queued\.txt/)).toContainText('1/1');
});

test('an account known only from the index reconnects with just its password', async ({
  app,
  page,
  servers,
}) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1', 'webdav-2'] });
  await app.uploadFile({ name: 'note.txt', text: 'note' });
  await app.syncIndex();
  await app.reset('app');
  await app.open({ accounts: ['webdav-1'] });
  await ui.getButton('Not now').click();

  await ui.getButton('Reconnect').click();
  await ui.getField('App password').fill((await getCredentials(servers, 'webdav-2')).password);
  await ui.submitHttpForm();
  await expect(ui.getPoolCard().getByText('4 GB', { exact: true })).toBeVisible();
});

test('dragging an account changes the order', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1', 'webdav-2'] });
  await app.navigateTo('Accounts');
  const handle = page.getByTestId('drag-handle').first();
  // The list ignores touches until it has measured its rows and positioned them absolutely.
  const getRowPosition = () =>
    handle.evaluate((element) => element.closest('[style*="position"]').style.position);
  await expect.poll(getRowPosition).toBe('absolute');

  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await expect(page.locator('[style*="scale(1.03)"]')).toBeVisible();
  await page.mouse.move(x + 24, y + 200, { steps: 12 });
  await page.mouse.up();

  await app.navigateTo('Home');
  await expect(ui.getButton(/ of \d GB$/)).toContainText(['Nextcloud', 'Home NAS']);
});

test('an account’s settings survive a restart', async ({ app, page }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await ui.getButton(/^Home NAS/).click();
  for (const [rowName, label, text] of [
    [/^Rename/, 'Name', ' Attic '],
    [/^Space limit/, 'Size', '٢'],
    [/^Space to leave free/, 'Size', '512'],
  ] as const) {
    await ui.getButton(rowName).click();
    await ui.getField(label).fill(text);
    await ui.getButton('Save').click();
  }
  await page.getByRole('switch', { name: 'Include in new uploads' }).click();
  await app.syncIndex();
  await app.restart();

  await app.navigateTo('Accounts');
  await expect(ui.getButton(/^Attic WebDAV Uploads off .* of 2 GB 1.5 GB free/)).toBeVisible();
});
