import type { Page } from '@playwright/test';
import type { ServerControl } from '../../../dev/control/server-control';
import { TELEGRAM_TEST_LOGIN } from '../../../dev/telegram/test-logins';

export async function getCredentials(servers: ServerControl, testAccountId: string) {
  const { accounts } = await servers.getStatus();
  return accounts.find(({ id }) => id === testAccountId).credentials;
}

/** The sign-in flows and the controls around them. */
export class AccountsPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).and(this.page.locator('input'));
  }

  getVisibleText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getPoolCard() {
    return this.page.getByRole('group', { name: 'Your pool' });
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async chooseProvider(name: string) {
    await this.getButton('Add account').click();
    await this.getButton(new RegExp(`^${name}`)).click();
  }

  /** Submits a form whose server uses plain HTTP, as the local ones do. */
  async submitHttpForm() {
    await this.getButton('Connect').click();
    await this.getButton('Allow for this account').click();
  }

  /** `choice` is an email address on the provider's page, or `Cancel`. */
  async answerOAuthPopup(choice: string, buttonName = 'Continue to sign-in') {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.getButton(buttonName).click(),
    ]);
    await popup.getByRole('button', { name: choice }).click();
  }

  async requestTelegramCode() {
    await this.getField('Phone number').fill(TELEGRAM_TEST_LOGIN.phoneNumber);
    await this.getButton('Send code').click();
  }

  async signInToTelegram() {
    await this.requestTelegramCode();
    await this.fillFields({
      'Sign-in code': TELEGRAM_TEST_LOGIN.code,
      'Telegram password': TELEGRAM_TEST_LOGIN.password,
    });
    await this.getButton('Connect').click();
  }
}
