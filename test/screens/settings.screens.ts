import { test } from './support/fixtures';

test('More and the settings', async ({ app, captureScreen }) => {
  await app.open({});
  for (const route of ['More', 'Settings', 'Appearance', 'Language', 'About', 'Licenses']) {
    await app.navigateTo(route);
    await captureScreen(route.toLowerCase());
  }
});

test('the guide', async ({ app, captureScreen }) => {
  await app.open({});
  await app.navigateTo('Guide');
  await captureScreen('guide');
  for (const topic of ['pooling', 'copies', 'trash', 'recovery', 'sharing', 'versions']) {
    await app.navigateTo('GuideTopic', { topic });
    await captureScreen(`guide-${topic}`);
  }
});
