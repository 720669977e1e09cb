import { test } from './support/fixtures';

test('more, settings and the guide', async ({ app, captureScreen }) => {
  await app.open({});
  for (const name of ['More', 'Settings', 'Appearance', 'Language', 'About', 'Guide'] as const) {
    await app.navigateTo(name);
    await captureScreen(name.toLowerCase());
  }
});
