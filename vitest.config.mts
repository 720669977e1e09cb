import { defineConfig } from 'vitest/config';

/** These mock modules or change the language or time zone, so each file needs its own module graph. */
const ISOLATED_TESTS = ['test/unit/{phone,media,i18n,notifications}/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 60_000,
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { name: 'isolated', include: ISOLATED_TESTS } },
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['test/{unit,contract,simulation}/**/*.test.ts'],
          exclude: ISOLATED_TESTS,
          // Importing the engine again for each file would take almost half of the run.
          isolate: false,
        },
      },
    ],
  },
});
