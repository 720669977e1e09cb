import { test as base, expect } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createControlClient } from '../../../dev/control/client';
import type { ServerControl } from '../../../dev/control/server-control';
import { AppDriver } from './app-driver';
import { PageGuard } from './page-guard';
import { startServers } from './start-servers';

export { expect };

interface TestFixtures {
  /** The app in `page`. Call `app.open()` first. */
  app: AppDriver;
  /** The app on another device, in a fresh browser profile. Call `secondApp.open()` first. */
  secondApp: AppDriver;
  /** This worker's local servers, reset before each test. */
  servers: ServerControl;
  guard: PageGuard;
}

export const test = base.extend<TestFixtures, { appOrigin: string }>({
  appOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tarn-browser-test-'));
      const { origin, stopServers } = await startServers(dataDirectory);
      await provide(origin);
      await stopServers();
      await rm(dataDirectory, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ appOrigin }, provide) => provide(appOrigin),

  servers: async ({ appOrigin }, provide) => {
    const servers = createControlClient(appOrigin);
    await servers.reset();
    await provide(servers);
  },

  guard: [
    async ({ appOrigin, servers, context }, provide) => {
      const guard = new PageGuard(appOrigin, Object.values((await servers.getStatus()).origins));
      guard.watchContext(context);
      await provide(guard);
      expect(guard.listProblems()).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page }, provide) => provide(new AppDriver(page)),

  secondApp: async ({ browser, guard }, provide) => {
    const context = await browser.newContext();
    guard.watchContext(context);
    await provide(new AppDriver(await context.newPage()));
    await context.close();
  },
});
