import { GIB } from '../../src/utils/bytes';
import { test } from './support/fixtures';

test('empty, filled and with a notice', async ({ app, page, servers, captureScreen }) => {
  const refreshAccounts = () =>
    page.evaluate(() => window.tarn.engine.accountMonitor.refreshAccounts());
  await app.open({});
  await captureScreen('empty');

  await servers.setExternalUsage('google-1', 6.25 * GIB);
  await servers.setExternalUsage('onedrive-1', 1.5 * GIB);
  await app.loadSample(['history', 'documents']);
  await captureScreen('pool');

  await servers.setFault('dropbox-1', 'auth');
  await refreshAccounts();
  await captureScreen('reconnect-notice');
  await page
    .getByRole('heading', { name: 'Folders' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('folders-and-recent-files');
});
