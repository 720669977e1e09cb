import { AccountsPage } from '../browser/support/accounts-page';
import { test } from './support/fixtures';

test('first run', async ({ app, page, captureScreen }) => {
  const ui = new AccountsPage(page);
  await app.open();
  await captureScreen('welcome');
  await app.connectTestAccounts(['google-1', 'webdav-1']);
  await captureScreen('connected');
  await ui.getButton('Continue').click();
  await ui.getButton(/^Skip/).click();
  await captureScreen('done');
});
