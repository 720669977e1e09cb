import { TELEGRAM_TEST_LOGIN } from '../../dev/telegram/test-logins';
import { AccountsPage } from '../browser/support/accounts-page';
import { FilesPage } from '../browser/support/files-page';
import { fillPasswordForm, openSetupSheet, PASSWORD } from '../browser/support/security-page';
import { test as screenTest, expect } from './support/fixtures';

const test = screenTest.extend<{ captureField: (name: string, label: string) => Promise<void> }>({
  /** Captures the screen above a keyboard, with the focus in a field that shows an error. */
  captureField: ({ page, captureScreen }, provide) =>
    provide(async (name, label) => {
      const field = new AccountsPage(page).getField(label);
      await expect(field).toHaveAttribute('aria-invalid', 'true');
      await field.focus();
      // Unlike a phone, Chromium scrolls a sheet's frame to follow the focused field.
      await page.addStyleTag({ content: '* { overflow-anchor: none }' });
      await captureScreen(name, { hasKeyboard: true });
    }),
});

test('sign-in forms', async ({ app, page, captureField, captureScreen }) => {
  const ui = new AccountsPage(page);
  await app.open({});
  await ui.chooseProvider('WebDAV');
  await ui.fillFields({ 'User name': 'home' });
  await ui.getButton('Connect').click();
  await captureField('webdav', 'Server address');
  await ui.getButton('Back').click();
  await captureScreen('discard');
  await ui.getButton('Discard').click();

  await ui.getButton(/^S3/).click();
  await ui.getButton('Connect').click();
  await captureField('s3', 'Bucket');
  await ui.getButton('Back').click();

  await ui.getButton(/^Telegram/).click();
  await ui.fillFields({ 'Phone number': '12' });
  await ui.getButton('Send code').click();
  await captureField('telegram-phone', 'Phone number');
  await ui.requestTelegramCode();
  await ui.fillFields({ 'Sign-in code': '00000' });
  await captureField('telegram-code', 'Sign-in code');
  await ui.fillFields({ 'Sign-in code': TELEGRAM_TEST_LOGIN.code, 'Telegram password': 'wrong' });
  await ui.getButton('Connect').click();
  await captureField('telegram-password', 'Telegram password');
});

test('passwords', async ({ app, page, captureField }) => {
  const ui = new AccountsPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await openSetupSheet(app);
  await ui.fillFields({ Password: PASSWORD });
  await ui.getButton('Turn on encryption').click();
  await captureField('encryption-setup', 'Repeat password');
  await fillPasswordForm(page, PASSWORD);
  await ui.getButton('Turn on encryption').click();

  await ui.getButton('Change password').click();
  await ui.getButton(/^Save/).click();
  await captureField('change-password', 'New password');
  await ui.getButton('Close').click();

  await page.getByRole('switch', { name: 'Encrypt new files' }).click();
  await ui.getButton('Turn off encryption').click();
  await captureField('password-prompt', 'Password');
});

test('names and search', async ({ app, page, captureField, captureScreen }) => {
  const files = new FilesPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile({ name: 'Notes.txt', text: 'Pack the tent.' });
  await files.openTab();
  await files.chooseAction('Notes.txt', 'Rename');
  await page.getByRole('textbox').fill('');
  await files.getDialogButton('Save').click();
  await captureField('rename', 'Name');
  await files.getDialogButton('Cancel').click();

  await app.navigateTo('Search');
  await page.getByRole('searchbox').fill('notes');
  await expect(page.getByTestId('highlight').first()).toBeVisible();
  await captureScreen('search', { hasKeyboard: true });
});
