import { millisecondsInDay } from 'date-fns/constants';
import path from 'node:path/posix';
import { computeSha256 } from '../support/bytes';
import { getCredentials } from './support/accounts-page';
import { expect, test } from './support/fixtures';
import { listReplicaPaths, POOL_PASSWORD, RecoveryPage } from './support/recovery-page';

const ACCOUNT_ID = 'webdav-1';
const NOTES = { name: 'notes.txt', text: 'Pack the tent.' };
const BILL = { name: 'bill.txt', text: 'Paid.' };
const UNUSED_ID = 'abcdefghijklmnop';

async function listPaths(servers, pattern = /./): Promise<string[]> {
  const objects = await servers.listObjects(ACCOUNT_ID);
  return objects.map((object) => object.path).filter((objectPath) => pattern.test(objectPath));
}

/** Stores an object in the directory of `siblingPath`, as another client of the account would. */
async function putSiblingObject(servers, siblingPath: string, name: string, body: string) {
  const { url, username, password } = await getCredentials(servers, ACCOUNT_ID);
  const response = await fetch(`${url}/Tarn/${path.dirname(siblingPath)}/${name}`, {
    method: 'PUT',
    headers: { Authorization: `Basic ${btoa(`${username}:${password}`)}` },
    body,
  });
  expect(response.status).toBe(201);
}

async function putNewerFormatIndexFile(servers) {
  const [indexPath] = await listPaths(servers, /\/index\//);
  const content = '{"version":2}\n';
  const body = `tarn-index ${computeSha256(Buffer.from(content))}\n${content}`;
  await putSiblingObject(servers, indexPath, `changes-${UNUSED_ID}.txt`, body);
}

async function deleteKeyFiles(servers) {
  for (const keyPath of await listPaths(servers, /\/index\/keys-/))
    await servers.deleteObject(ACCOUNT_ID, keyPath);
}

/** Closes the app afterwards, so that it makes no further change to the account. */
async function createEncryptedPool(app, accounts = [ACCOUNT_ID]) {
  await app.open({ accounts });
  await new RecoveryPage(app).encryptPool();
  await app.uploadFile(BILL);
  await app.page.evaluate(() => window.tarn.engine.poolIndex.runMaintenance());
  await app.page.close();
}

test('unencrypted changes to an encrypted pool are merged once the user agrees', async ({
  app,
  secondApp,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: [ACCOUNT_ID] });
  await app.uploadFile(NOTES);
  await app.syncIndex();
  await app.device.updateSettings({ network: 'offline' });
  await ui.encryptPool();
  await secondApp.open({ accounts: [ACCOUNT_ID] });
  await secondApp.uploadFile(BILL);
  await secondApp.syncIndex();

  await app.device.updateSettings({ network: 'wifi' });

  await expect(ui.getDialog('Unencrypted changes found')).toContainText('on Home NAS');
  await ui.answerDialog('Unencrypted changes found', 'Not now');
  await expect(ui.getButton(/^(bill|notes)\.txt/)).toHaveCount(1);
  await ui.getButton('What you can do').click();
  await ui.answerDialog('Unencrypted changes found', 'Add the changes');
  await expect(ui.getButton(/^bill\.txt/)).toBeVisible();
});

test('a pool whose keys are missing is left untouched by a new pool', async ({
  app,
  secondApp,
  servers,
}) => {
  await createEncryptedPool(secondApp);
  await deleteKeyFiles(servers);
  const oldPaths = await listPaths(servers);
  const ui = new RecoveryPage(app);
  await app.open({ accounts: [ACCOUNT_ID] });

  await expect(ui.getDialog('This pool cannot be opened')).toContainText('keys are missing');
  await ui.answerDialog('This pool cannot be opened', 'Start a new pool');
  await app.uploadFile(NOTES);

  await expect(ui.getButton(/^(bill|notes)\.txt/)).toHaveCount(1);
  expect(await listPaths(servers)).toEqual(expect.arrayContaining(oldPaths));
});

test('missing keys are found by adding another account of the pool', async ({
  app,
  secondApp,
  servers,
}) => {
  await createEncryptedPool(secondApp, [ACCOUNT_ID, 'webdav-2']);
  await deleteKeyFiles(servers);
  const ui = new RecoveryPage(app);
  await app.open({ accounts: [ACCOUNT_ID] });

  await ui.answerDialog('This pool cannot be opened', 'Add account');
  await ui.signInToWebDav(servers, 'webdav-2');
  await ui.submitPassword(POOL_PASSWORD, 'Unlock');

  await expect(ui.getDialog('Pool found')).toContainText('1 file');
});

test('an index in a newer format asks for an update, and Home keeps saying so', async ({
  app,
  servers,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: [ACCOUNT_ID] });
  await app.uploadFile(NOTES);
  await putNewerFormatIndexFile(servers);
  await app.syncIndex();

  await ui.answerDialog('Update Tarn', 'Close');

  await expect(ui.getDialog('Update Tarn')).toBeHidden();
  await expect(ui.getVisibleText('A newer version of Tarn has changed this pool')).toBeVisible();
});

test('a week-old orphan is removed on confirmation, and the replica beside it is kept', async ({
  app,
  servers,
}) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: [ACCOUNT_ID] });
  await app.uploadFile(NOTES);
  const [replicaPath] = await listReplicaPaths(servers, ACCOUNT_ID);
  await putSiblingObject(servers, replicaPath, UNUSED_ID, 'orphan');
  for (const objectPath of await listReplicaPaths(servers, ACCOUNT_ID))
    await servers.backdateObject(ACCOUNT_ID, objectPath, 8 * millisecondsInDay);

  await app.navigateTo('Health');
  await ui.getButton(/^Find leftovers/).click();
  await ui.answerDialog('Remove 1 leftover?', 'Remove');

  await expect(ui.getVisibleText(/Freed 6\sbytes/)).toBeVisible();
  expect(await listReplicaPaths(servers, ACCOUNT_ID)).toEqual([replicaPath]);
});

test('an encrypted export is imported with its password, after a wrong one', async ({
  app,
  secondApp,
}) => {
  const source = new RecoveryPage(secondApp);
  await secondApp.open({ accounts: [ACCOUNT_ID] });
  await source.encryptPool();
  await secondApp.uploadFile(NOTES);
  const exportPath = await source.exportIndex();
  const ui = new RecoveryPage(app);
  await app.open({});

  await ui.importIndex(exportPath);
  await ui.submitPassword('wrong password', 'Import');
  await expect(ui.getDialog('Enter your password')).toContainText('That password is not correct.');
  await ui.submitPassword(POOL_PASSWORD, 'Import');

  await expect(ui.getVisibleText('Imported a list of 1 file')).toBeVisible();
});

test('a file of an encrypted pool opens after a merge with its password', async ({
  app,
  page,
  secondApp,
}) => {
  await createEncryptedPool(secondApp);
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-2'] });
  await app.uploadFile(NOTES);

  await app.connectTestAccounts([ACCOUNT_ID]);
  await ui.answerDialog('Another pool found', 'Merge pools');
  await ui.submitPassword(POOL_PASSWORD, 'Merge pools');

  await expect(ui.getVisibleText('The pools are merged')).toBeVisible();
  await ui.getButton(/^bill\.txt/).click();
  await expect(page.frameLocator('iframe:visible').getByText(BILL.text)).toBeVisible();
});
