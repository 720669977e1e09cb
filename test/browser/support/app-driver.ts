import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import type { DeviceControls } from '../../../dev/app/device-controls';
import type { DevHandle } from '../../../dev/app/handle';
import type { ResetScope } from '../../../dev/app/reset';
import { createRemoteObject } from '../../../dev/control/remote-object';
import type { FileSpec } from '../../../dev/sample/generated-file';
import type { SampleStepName } from '../../../dev/sample/load-sample';
import type { Settings } from '../../../src/services/settings/pool-settings';
import type { Preferences } from '../../../src/services/settings/preferences';
import { createTestFile, type TestFile } from './test-files';

type AsyncMethods<T> = {
  [Name in keyof T]: T[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

interface OpenOptions {
  /** Test account ids, such as `webdav-1`. */
  accounts?: string[];
  /** The whole sample, or only the named steps, which is faster. */
  sample?: true | SampleStepName[];
  settings?: Partial<Settings>;
  preferences?: Partial<Preferences>;
}

/** Text recognition takes seconds of CPU for each photo, so a test turns it on if it needs it. */
const TEST_PREFERENCES = { textRecognitionEnabled: false };

/** Drives the app in one page through `window.tarn`. */
export class AppDriver {
  readonly device = createRemoteObject<AsyncMethods<DeviceControls>>((name, args) =>
    this.page.evaluate((call) => Reflect.apply(window.tarn.device[call.name], null, call.args), {
      name,
      args,
    }),
  );

  private readonly handle = createRemoteObject<AsyncMethods<DevHandle>>((name, args) =>
    this.page.evaluate(
      (call) => Reflect.apply(Reflect.get(window.tarn, String(call.name)), null, call.args),
      {
        name,
        args,
      },
    ),
  );

  readonly connectTestAccounts = this.handle.connectTestAccounts;
  readonly setTelegramFileLimit = this.handle.setTelegramFileLimit;
  readonly uploadFile = this.handle.uploadFile;
  readonly startUpload = this.handle.startUpload;
  readonly waitForTransfers = this.handle.waitForTransfers;
  readonly loadSample = this.handle.loadSample;
  readonly fillCatalog = this.handle.fillCatalog;

  constructor(readonly page: Page) {}

  /** Without `options` this is a fresh install. With any, onboarding is already completed. */
  async open(options?: OpenOptions): Promise<void> {
    await this.launch();
    await this.waitForNavigator();
    if (!options) return;
    await this.updatePreferences({ ...TEST_PREFERENCES, ...options.preferences });
    await this.handle.skipOnboarding();
    if (options.accounts) await this.connectTestAccounts(options.accounts);
    if (options.sample) await this.loadSample(options.sample === true ? undefined : options.sample);
    if (options.settings) await this.updateSettings(options.settings);
  }

  /** Kills the app without warning and launches it again. */
  async restart(): Promise<void> {
    // Navigation aborts IndexedDB writes that were already issued, and a read waits for them.
    await this.page.evaluate(() => window.tarn.engine.ports.keyValue.getMany(['preferences']));
    await this.launch();
  }

  async reset(scope: ResetScope): Promise<void> {
    await this.handle.scheduleReset(scope);
    await this.restart();
  }

  async navigateTo(...route: Parameters<DevHandle['navigateTo']>): Promise<void> {
    await this.waitForNavigator();
    await this.handle.navigateTo(...route);
  }

  async updatePreferences(patch: Partial<Preferences>): Promise<void> {
    await this.page.evaluate((values) => window.tarn.engine.preferences.update(values), patch);
  }

  async updateSettings(patch: Partial<Settings>): Promise<void> {
    await this.page.evaluate((values) => {
      window.tarn.engine.settings.update(values);
      return window.tarn.engine.catalog.flush();
    }, patch);
  }

  /** Merges and publishes the index now, so that another device can find every change. */
  async syncIndex(): Promise<void> {
    await this.page.evaluate(() => window.tarn.engine.poolIndex.sync());
  }

  /** Clicks `button` and answers the file chooser that it opens with generated files. */
  async pickFiles(button: Locator, specs: FileSpec[]): Promise<TestFile[]> {
    const files = await Promise.all(specs.map(createTestFile));
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(files.map((file) => file.path));
    return files;
  }

  /** Answers a permission, authentication, deletion or directory prompt of the fake device. */
  async answerSystemDialog(buttonLabel: string): Promise<void> {
    const dialog = this.page.locator('.system-dialog');
    await dialog.getByRole('button', { name: buttonLabel, exact: true }).click();
  }

  /** Describes each serious or critical violation that axe finds on the screen. */
  async listAxeViolations(): Promise<string[]> {
    // Legacy mode runs in the page itself instead of opening a second page for the results.
    const { violations } = await new AxeBuilder({ page: this.page })
      .options({ iframes: false, resultTypes: ['violations'] })
      .setLegacyMode()
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
  }

  private async waitForNavigator(): Promise<void> {
    await this.page.waitForFunction(() => window.tarn.navigationRef.isReady());
  }

  /** Rejects at the first uncaught error, instead of timing out on an app that cannot start. */
  private launch(): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.page.once('pageerror', reject);
      this.page
        .goto('/')
        .then(() => this.page.waitForFunction(() => 'tarn' in window))
        .then(resolve, reject);
    });
  }
}
