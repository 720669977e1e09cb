import type { ServerControl } from '../../../dev/control/server-control';
import { AccountsPage, getCredentials } from './accounts-page';
import type { AppDriver } from './app-driver';

export const POOL_PASSWORD = 'heron lantern gravel';

/** The paths of the account's readable replicas whose names start with `namePrefix`. */
export async function listReplicaPaths(
  servers: ServerControl,
  testAccountId: string,
  namePrefix = '',
) {
  const pattern = new RegExp(`/data/\\d+/${namePrefix}`);
  const objects = await servers.listObjects(testAccountId);
  return objects.map(({ path }) => path).filter((path) => pattern.test(path));
}

/** Health, Restore, Disconnect and the pool prompts on one device. */
export class RecoveryPage extends AccountsPage {
  constructor(private readonly app: AppDriver) {
    super(app.page);
  }

  getDialog(name: string | RegExp) {
    return this.app.page.getByRole('dialog', { name });
  }

  async answerDialog(dialogName: string | RegExp, buttonName: string | RegExp) {
    await this.getDialog(dialogName).getByRole('button', { name: buttonName, exact: true }).click();
  }

  async openDisconnectScreen(accountLabel: string) {
    await this.app.navigateTo('Home');
    await this.getButton(new RegExp(`^${accountLabel}`)).click();
    await this.getButton(/^Disconnect/).click();
  }

  async signInDuringOnboarding(servers: ServerControl, webDavAccountId: string) {
    await this.getButton(/^Connect/).click();
    await this.signInToWebDav(servers, webDavAccountId);
  }

  async signInToWebDav(servers: ServerControl, webDavAccountId: string) {
    const { url, username, password } = await getCredentials(servers, webDavAccountId);
    await this.getButton(/^WebDAV/).click();
    await this.fillFields({
      'Server address': url,
      'User name': username,
      'App password': password,
    });
    await this.submitHttpForm();
  }

  async submitPassword(password: string, buttonName: string) {
    await this.getField('Password').fill(password);
    await this.answerDialog('Enter your password', buttonName);
  }

  /** Returns the path of the exported file. */
  async exportIndex() {
    await this.app.navigateTo('Settings');
    const [download] = await Promise.all([
      this.app.page.waitForEvent('download'),
      this.getButton(/^Export file list/).click(),
    ]);
    return download.path();
  }

  async importIndex(filePath: string) {
    await this.app.navigateTo('Settings');
    const [chooser] = await Promise.all([
      this.app.page.waitForEvent('filechooser'),
      this.getButton(/^Import file list/).click(),
    ]);
    await chooser.setFiles(filePath);
  }

  async encryptPool() {
    await this.app.page.evaluate(
      (password) => window.tarn.engine.keyring.setUp(password),
      POOL_PASSWORD,
    );
  }
}
