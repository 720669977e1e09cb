import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const DISABLED_FEATURES = [
  // These preload address bar pages for each new profile, which doubles the cost of a short test.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,WebUIReloadButton,InitialWebUI',
  'PreloadTopChromeWebUI,SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so these repeat part of Playwright's own.
  'AimEnabled,DestroyProfileOnBrowserClose,HttpsUpgrades,LensOverlay,MediaRouter,PaintHolding',
  'NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch,Translate',
  'AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync',
];

const args = ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`];
const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: require.resolve('./test/browser/support/web-build.ts'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed its retry as flaky. Local runs never retry.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    colorScheme: 'light',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // On macOS and Windows, Chrome is not on PATH and Playwright knows where it is installed.
    launchOptions: executablePath ? { executablePath, args } : { channel: 'chrome', args },
  },
});
