import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  globalTeardown: require.resolve('./support/contact-sheets.ts'),
  timeout: 900_000,
});
