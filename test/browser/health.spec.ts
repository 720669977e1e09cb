import { MIB } from '../../src/utils/bytes';
import { expect, test } from './support/fixtures';
import { listReplicaPaths, RecoveryPage } from './support/recovery-page';

const ACCOUNTS = ['webdav-1', 'webdav-2'];
const NOTES = { name: 'notes.txt', text: 'Pack the tent.' };

test('acceptance 11: a replica deleted at its provider is found and repaired', async ({
  app,
  page,
  servers,
}) => {
  await app.open({ accounts: [...ACCOUNTS, 's3-1'], settings: { copies: 2 } });
  await app.uploadFile(NOTES);
  const [deletedPath] = await listReplicaPaths(servers, 'webdav-1', 'notes');
  await servers.deleteObject('webdav-1', deletedPath);

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Health/ }).click();
  await page.getByRole('button', { name: 'Run check' }).click();

  await expect(page.getByTestId('missingCount')).toHaveText('1Missing');
  await expect(page.getByTestId('repairedCount')).toHaveText('1Repaired');
  await expect(page.getByText('Every file has all its copies.')).toBeVisible();
  const [newPath] = await listReplicaPaths(servers, 's3-1', 'notes');
  expect(Buffer.from(await servers.readObject('s3-1', newPath)).toString()).toBe(NOTES.text);
});

test('a light check finds a deleted replica on each kind of provider', async ({
  app,
  page,
  servers,
}) => {
  const accounts = ['google-1', 'onedrive-1', 'dropbox-1', 'telegram-1', 's3-1', 'webdav-1'];
  await app.open({ accounts, settings: { uploadRule: 'roundRobin' } });
  for (const stem of ['kept', 'deleted']) {
    for (const account of accounts)
      await app.uploadFile({ name: `${stem}-${account}.bin`, sizeBytes: 100 });
  }
  for (const account of accounts) {
    await servers.deleteObject(account, (await listReplicaPaths(servers, account, 'deleted'))[0]);
  }
  await app.navigateTo('Health');
  await page.getByRole('button', { name: 'Run check' }).click();

  await expect(page.getByTestId('checkedCount')).toHaveText('12Copies checked');
  await expect(page.getByTestId('missingCount')).toHaveText('6Missing');
});

test('a file that a deep check finds unrepairable is uploaded again from the device', async ({
  app,
  page,
  servers,
}) => {
  await app.open({ accounts: ['webdav-1'] });
  const file = await app.uploadFile(NOTES);
  await page.evaluate((fileId) => window.tarn.engine.localCopies.fetchLocalUri(fileId), file.id);
  await servers.corruptObject(
    'webdav-1',
    (await listReplicaPaths(servers, 'webdav-1', 'notes'))[0],
  );
  await app.navigateTo('Health');

  await page.getByRole('button', { name: /^Deep check/ }).click();
  await expect(page.getByRole('alert')).toHaveText('1 file has no good copy left.');
  await page.getByRole('button', { name: 'Upload again' }).click();
  await expect(page.getByText('Every file has all its copies.')).toBeVisible();
});

test("an account's detail adds a second replica of the files that depend on it", async ({
  app,
  page,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ACCOUNTS });
  await app.uploadFile(NOTES);
  await ui.getButton(/^Home NAS/).click();

  await expect(page.getByText('1 file (14 bytes) exists only there')).toBeVisible();
  await ui.getButton(/^Add a second copy/).click();
  await expect(page.getByText('No file depends on it alone')).toBeVisible();
});

test('raising the copies setting offers to replicate existing files', async ({ app, servers }) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ACCOUNTS });
  await app.uploadFile(NOTES);
  await app.navigateTo('Settings');

  await ui.getButton('Increase: Copies').click();
  await ui.answerDialog('Keep 2 copies of your existing files too?', 'Add the copies');
  await expect.poll(() => listReplicaPaths(servers, 'webdav-2', 'notes')).toHaveLength(1);
});

test('a migration continues after a kill and then disconnects the account', async ({
  app,
  servers,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ACCOUNTS });
  await app.uploadFile({ name: 'maps.bin', sizeBytes: MIB });
  await servers.setLinkSpeed(50_000);
  await ui.openDisconnectScreen('Home NAS');
  await ui.getButton('Move files and disconnect').click();
  await expect(ui.getHeading('Moving files')).toBeVisible();

  await app.restart();
  await app.navigateTo('Health');
  await ui.getButton('Show progress').click();
  await servers.setLinkSpeed(null);

  await expect(ui.getHeading('Home NAS is disconnected')).toBeVisible();
  expect(await listReplicaPaths(servers, 'webdav-1')).toEqual([]);
  expect(await listReplicaPaths(servers, 'webdav-2', 'maps')).toHaveLength(1);
});

test('an account whose files fit nowhere is disconnected only with those files named', async ({
  app,
  page,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile(NOTES);
  await ui.openDisconnectScreen('Home NAS');
  await expect(page.getByRole('alert')).toContainText('need 15 bytes more space');
  await expect(ui.getButton('Move files and disconnect')).toBeDisabled();

  await page.getByRole('radio', { name: /^Disconnect without moving/ }).click();
  await expect(ui.getButton(/^notes\.txt/)).toBeVisible();
  await ui.getButton('Disconnect').click();
  await ui.answerDialog('Disconnect Home NAS?', 'Disconnect');
  await ui.getButton('Done').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
