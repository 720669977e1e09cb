import { test } from './support/fixtures';

test('empty, filled and with a notice', async ({ app, page, servers, captureScreen }) => {
  const refreshAccounts = () =>
    page.evaluate(() => window.tarn.engine.accountMonitor.refreshAccounts());
  await app.open({});
  await captureScreen('empty');

  await app.loadSample(['history', 'documents']);
  await page.getByRole('button', { name: 'Hide progress' }).waitFor({ state: 'hidden' });
  await captureScreen('pool');

  await servers.setFault('dropbox-1', 'auth');
  await refreshAccounts();
  await captureScreen('reconnect-notice');
  await page
    .getByRole('heading', { name: 'Folders' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('folders-and-recent-files');
});

test('after corrupt local state', async ({ app, page, captureScreen }) => {
  await app.open({ accounts: ['webdav-1'] });
  await page.evaluate(() => window.tarn.engine.ports.keyValue.setMany([['backup-rules', '{']]));
  await app.restart();
  await page.getByText('Please check: Backup.').waitFor();
  await captureScreen('corrupt-state');
});
