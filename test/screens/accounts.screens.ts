import { TELEGRAM_TEST_LOGIN } from '../../dev/telegram/test-logins';
import { AccountsPage, getCredentials } from '../browser/support/accounts-page';
import { expect, test } from './support/fixtures';

test('OAuth and code sign-in', async ({ app, page, servers, captureScreen }) => {
  const ui = new AccountsPage(page);
  await servers.requireOneDriveScope('onedrive-1', 'Files.ReadWrite');
  await app.open({});
  await ui.getButton('Add account').click();
  await captureScreen('providers');
  await ui.getButton(/^OneDrive/).click();
  await captureScreen('oauth');
  await ui.answerOAuthPopup('home@example.com');
  await expect(ui.getButton('Sign in with wider access')).toBeVisible();
  await captureScreen('oauth-wider-scope');

  await ui.getButton('Back').click();
  await ui.getButton(/^Telegram/).click();
  await captureScreen('telegram-phone');
  await ui.requestTelegramCode();
  await ui.getField('Sign-in code').fill('246');
  await captureScreen('telegram-code');
  await ui.fillFields({ 'Sign-in code': TELEGRAM_TEST_LOGIN.code, 'Telegram password': 'secret' });
  await captureScreen('telegram-password');
});

test('forms', async ({ app, page, servers, captureScreen }) => {
  const ui = new AccountsPage(page);
  const { url, username } = await getCredentials(servers, 'webdav-1');
  await app.open({});
  await ui.chooseProvider('S3');
  await ui.getButton('Connect').click();
  await captureScreen('s3-invalid');

  await ui.getButton('Back').click();
  await ui.getButton(/^WebDAV/).click();
  await ui.fillFields({ 'Server address': url, 'User name': username, 'App password': 'wrong' });
  await ui.getButton('Connect').click();
  await captureScreen('http-consent');
  const heldRequest = new Promise((resolve) => page.route(`${url}/**`, resolve, { times: 1 }));
  await ui.getButton('Allow for this account').click();
  await captureScreen('test-write');
  await (await heldRequest).continue();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('webdav-refused');
});

test('list and detail', async ({ app, page, captureScreen }) => {
  const ui = new AccountsPage(page);
  await app.open({ sample: ['archive'] });
  await app.navigateTo('Accounts');
  await captureScreen('list');
  await ui.getButton(/^Personal Drive/).click();
  await captureScreen('detail');
  await ui.getButton(/^Disconnect/).scrollIntoViewIfNeeded();
  await captureScreen('detail-end');
});
