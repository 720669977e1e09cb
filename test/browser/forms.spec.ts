import { AccountsPage } from './support/accounts-page';
import { expect, test } from './support/fixtures';
import { openSetupSheet, PASSWORD } from './support/security-page';

test.describe('typed text', () => {
  test('stays in a password sheet until the user agrees to discard it', async ({ app, page }) => {
    const ui = new AccountsPage(page);
    await app.open({ accounts: ['webdav-1'] });
    await openSetupSheet(app);
    await ui.fillFields({ Password: PASSWORD });

    await ui.getButton('Close').click();
    await ui.getButton('Keep editing').click();
    await expect(ui.getField('Password')).toHaveValue(PASSWORD);

    await ui.getButton('Close').click();
    await ui.getButton('Discard').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('stays in the phone number field after a cancelled Back', async ({ app, page }) => {
    const ui = new AccountsPage(page);
    await app.open({});
    await ui.chooseProvider('Telegram');
    await ui.fillFields({ 'Phone number': '+44 20' });

    await ui.getButton('Back').click();
    await ui.getButton('Keep editing').click();

    await expect(ui.getField('Phone number')).toHaveValue('+44 20');
  });
});

test('the focused field, its error and the submit button stay above a keyboard', async ({
  app,
  page,
}) => {
  const ui = new AccountsPage(page);
  await app.open({});
  await ui.chooseProvider('Telegram');
  await ui.fillFields({ 'Phone number': '12' });
  await ui.getButton('Send code').click();
  await expect(ui.getField('Phone number')).toHaveAttribute('aria-invalid', 'true');
  await ui.getField('Phone number').focus();

  await page.setViewportSize({ width: 320, height: 310 });

  await expect(ui.getField('Phone number')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 0.99 });
  await expect(ui.getButton('Send code')).toBeInViewport({ ratio: 0.99 });
});
