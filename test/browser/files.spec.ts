import { MIB } from '../../src/utils/bytes';
import { FilesPage } from './support/files-page';
import { expect, test } from './support/fixtures';
import { hashDownload } from './support/test-files';

/** Each path, such as `Docs/a.txt`, becomes a stored file whose content is the path. */
async function openFilesTab(app, paths = [], options = {}) {
  await app.open({ accounts: ['webdav-1'], ...options });
  for (const path of paths) {
    const segments = path.split('/');
    await app.uploadFile({ name: segments.pop(), text: path }, segments.join('/'));
  }
  const files = new FilesPage(app.page);
  await files.openTab();
  return files;
}

async function uploadWithPlusButton(app, specs) {
  const files = new FilesPage(app.page);
  await files.getButton('Add to your pool').click();
  return app.pickFiles(files.getDialogButton('Upload files'), specs);
}

test('acceptance 4: with two copies and three accounts, a file is on two of them', async ({
  app,
  page,
  servers,
}) => {
  const accounts = ['webdav-1', 'webdav-2', 'webdav-3'];
  const files = await openFilesTab(app, [], { accounts, settings: { copies: 2 } });
  await uploadWithPlusButton(app, [{ name: 'plan.bin', sizeBytes: MIB }]);
  await expect(files.getItem('plan.bin')).toContainText('2/2');

  await files.chooseAction('plan.bin', 'File info');
  const holders = page.getByRole('group').filter({ hasText: 'Whole file' });
  await expect(holders).toContainText(['Home NAS', 'Office server']);
  const objectLists = await Promise.all(accounts.map((id) => servers.listObjects(id)));
  const replicaCounts = objectLists.map(
    (objects) => objects.filter(({ sizeBytes }) => sizeBytes === MIB).length,
  );
  expect(replicaCounts).toEqual([1, 0, 1]);
});

test('acceptance 5: with three copies and two accounts, a file is flagged', async ({
  app,
  page,
}) => {
  const options = { accounts: ['webdav-1', 'webdav-2'], settings: { copies: 3 } };
  const files = await openFilesTab(app, [], options);
  await uploadWithPlusButton(app, [{ name: 'plan.bin', sizeBytes: MIB }]);
  await expect(files.getItem('plan.bin')).toContainText('2/3');
  await expect(files.getButton('Uploaded with fewer copies')).toBeVisible();

  await files.chooseAction('plan.bin', 'File info');
  await expect(page.getByText('Each copy needs its own account')).toBeVisible();
});

test('a short name is shown whole', async ({ app }) => {
  const files = await openFilesTab(app, ['2026.txt']);

  const hiddenWidth = await files
    .getList()
    .getByText('2026.txt')
    .evaluate((text) => text.scrollWidth - text.clientWidth);

  expect(hiddenWidth).toBe(0);
});

test('an upload appears in the open folder before it is stored', async ({ app, page }) => {
  const files = await openFilesTab(app, ['Docs/a.txt']);
  await files.getItem('Docs').click();
  await app.device.updateSettings({ network: 'offline' });
  await uploadWithPlusButton(app, [
    { name: 'b.txt', text: 'b' },
    { name: 'c.txt', text: 'c' },
  ]);
  await expect(files.getList().getByTestId('upload-row')).toHaveCount(2);

  await app.device.updateSettings({ network: 'wifi' });
  await files.expectItems(['a.txt', 'b.txt', 'c.txt']);
  await expect(page.getByRole('heading', { name: 'Uploading', exact: true })).toBeHidden();
});

test('a whole folder uploads with its subfolders, and breadcrumbs lead back', async ({
  app,
  page,
}) => {
  const files = await openFilesTab(app);
  await app.device.writeFile('Documents/Tax', { name: 'return.txt', text: 'return' });
  await files.getButton('Add to your pool').click();
  await files.getDialogButton('Upload a folder').click();
  await app.answerSystemDialog('Documents');
  await files.getItem('Documents').click();
  await files.getItem('Tax').click();
  await files.expectItems(['return.txt']);

  await page.getByRole('link', { name: 'Files' }).click();
  await expect(files.getItem('Documents')).toContainText('1 file · 6 bytes');
});

test('replacing a file adds a version, and the old one can be restored', async ({ app, page }) => {
  const files = await openFilesTab(app, ['a.txt']);
  await uploadWithPlusButton(app, [{ name: 'a.txt', text: 'newer text' }]);
  await files.getDialogButton('Replace').click();
  await expect(files.getItem('a.txt')).toContainText('10 bytes');

  await files.chooseAction('a.txt', 'File info');
  await page.getByRole('button', { name: 'Restore the version from' }).click();
  await files.getButton('Save to phone').click();
  await app.answerSystemDialog('Download');
  await expect(page.getByText('Saved a.txt to your phone')).toBeVisible();
  expect(await app.device.readTextFile('Download/a.txt')).toBe('a.txt');
});

test('saving a folder to the device keeps its tree', async ({ app }) => {
  const files = await openFilesTab(app, ['Trip/Day 1/a.txt']);
  await files.chooseAction('Trip', 'Save to phone');
  await app.answerSystemDialog('Download');
  await expect.poll(() => app.device.listFiles('Download')).toHaveLength(1);
  expect(await app.device.readTextFile('Download/Trip/Day 1/a.txt')).toBe('Trip/Day 1/a.txt');
});

test('the sort order keeps folders first and survives a restart with the view mode', async ({
  app,
  page,
}) => {
  const files = await openFilesTab(app, ['n10.txt', 'N2.txt', 'A/a.txt']);
  await files.expectItems(['A', 'N2.txt', 'n10.txt']);
  await files.getButton('Show as grid').click();
  await page.getByRole('button', { name: 'Sort by' }).click();
  await page.getByRole('radio', { name: 'Name, Z to A' }).click();
  await files.expectItems(['A', 'n10.txt', 'N2.txt']);

  await app.restart();
  await files.openTab();
  await files.expectItems(['A', 'n10.txt', 'N2.txt']);
  await expect(files.getButton('Show as list')).toBeVisible();
});

test('select all covers only the chosen type, and Undo restores it', async ({ app, page }) => {
  const files = await openFilesTab(app, ['a.zip', 'b.zip', 'c.txt']);
  await page.getByRole('radio', { name: 'Archives' }).click();
  await files.getItem('a.zip').click({ delay: 700 });
  await files.getDialogButton('Select').click();
  await files.getButton('Select all').click();
  await files.getButton('Move to trash').click();
  await files.getButton('Show everything').click();
  await files.expectItems(['c.txt']);

  await files.getButton('Undo').click();
  await files.expectItems(['a.zip', 'b.zip', 'c.txt']);
});

test('a file is renamed and moved to a new folder with no network', async ({ app, page }) => {
  const files = await openFilesTab(app, ['a.txt', 'b.txt']);
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await app.device.updateSettings({ network: 'offline' });
  await files.chooseAction('a.txt', 'Rename');
  await nameField.fill('b.txt');
  await nameField.press('Enter');
  await expect(page.getByText('already has something called b.txt')).toBeVisible();
  await nameField.fill('Lease');
  await nameField.press('Enter');

  await files.chooseAction('Lease.txt', 'Move');
  await files.getDialogButton('New folder').click();
  await nameField.fill('Flat');
  await nameField.press('Enter');
  await files.getDialogButton('Move here').click();
  await files.expectItems(['Flat', 'b.txt']);
  await expect(files.getItem('Flat')).toContainText('1 file');
});

test('a folder is not offered as its own destination', async ({ app }) => {
  const files = await openFilesTab(app, ['First/a.txt', 'Second/b.txt']);
  await files.chooseAction('First', 'Move');
  await expect(files.getDialogButton('Second')).toBeVisible();
  await expect(files.getDialogButton('First')).toBeHidden();
});

test('the trash restores a file whose folder was deleted forever', async ({ app, page }) => {
  const files = await openFilesTab(app, ['Old/kept.txt', 'Old/lost.txt']);
  await files.getItem('Old').click();
  await files.chooseAction('kept.txt', 'Move to trash');
  await files.openTab();
  await files.chooseAction('Old', 'Move to trash');

  await app.navigateTo('Trash');
  await expect(files.getItem('Old')).toContainText('30 days left');
  await files.chooseAction('Old', 'Delete forever');
  await files.getDialogButton('Delete forever').click();
  await files.chooseAction('kept.txt', 'Restore');
  await expect(page.getByText('The trash is empty')).toBeVisible();
  await app.navigateTo('Files');
  await files.expectItems(['kept.txt']);
});

test('emptying the trash deletes its files from the account', async ({ app, page, servers }) => {
  const files = await openFilesTab(app, ['a.txt']);
  await files.chooseAction('a.txt', 'Move to trash');
  await app.navigateTo('Trash');
  await files.getButton('Empty trash').click();
  await files.getDialogButton('Delete forever').click();
  await expect(page.getByText('The trash is empty')).toBeVisible();

  await page.evaluate(() => window.tarn.engine.poolIndex.runMaintenance());
  const objects = await servers.listObjects('webdav-1');
  expect(objects.filter(({ path }) => path.includes('/data/'))).toEqual([]);
});

test('an offline file opens in another app after a restart with no network', async ({
  app,
  page,
}) => {
  const files = await openFilesTab(app);
  const file = await app.uploadFile({ name: 'map.bin', sizeBytes: MIB });
  await files.chooseAction('map.bin', 'Make available offline');
  await expect(page.getByRole('img', { name: 'Available offline' })).toBeVisible();
  await app.device.updateSettings({ network: 'offline' });
  await app.restart();

  await app.navigateTo('OfflineFiles');
  const download = page.waitForEvent('download');
  await files.chooseAction('map.bin', 'Open with');
  expect(await hashDownload(await download)).toBe(file.sha256);
});

test('sharing waits for the network, then hands over the file under its name', async ({
  app,
  page,
}) => {
  const files = await openFilesTab(app, ['Sunday buns.txt']);
  await app.device.updateSettings({ network: 'offline' });
  await files.chooseAction('Sunday buns.txt', 'Share file');
  await expect(page.getByText('The download starts when you reconnect')).toBeVisible();

  const download = page.waitForEvent('download');
  await app.device.updateSettings({ network: 'wifi' });
  expect((await download).suggestedFilename()).toBe('Sunday buns.txt');
});

test('a file that is starred in Largest files appears in Starred', async ({ app }) => {
  const files = await openFilesTab(app, ['a.txt', 'Archive/large.txt']);
  await app.navigateTo('LargestFiles');
  await files.expectItems(['large.txt', 'a.txt']);
  await files.chooseAction('large.txt', 'Star');
  await app.navigateTo('Starred');
  await files.expectItems(['large.txt']);
});

test('a folder of 100,000 files shows rows after every jump', async ({ app, page }) => {
  test.slow();
  await app.open({});
  const folderId = await app.fillCatalog({ fileCount: 100_000 });
  await app.navigateTo('Files', { folderId });
  const files = new FilesPage(page);
  const jumpTo = (fraction) =>
    files.getList().evaluate((list, value) => {
      list.scrollTop = (list.scrollHeight - list.clientHeight) * value;
    }, fraction);

  const waitForAllRows = () =>
    expect
      .poll(() => files.getList().evaluate((list) => list.scrollHeight))
      .toBeGreaterThan(7_000_000);

  for (const viewMode of ['list', 'grid']) {
    await app.updatePreferences({ viewMode });
    await waitForAllRows();
    await jumpTo(0.5);
    await expect(files.getItem('File 50001.txt')).toBeInViewport();
    await jumpTo(1);
    await expect(files.getItem('File 100000.txt')).toBeInViewport();
    await jumpTo(0);
    await expect(files.getItem('File 1.txt')).toBeInViewport();
  }

  // Folder tiles now fill the first screen, so no file row is measured when the list loads.
  for (let number = 1; number <= 20; number++)
    await app.fillCatalog({ fileCount: 0, folderName: `Many files/Folder ${number}` });
  await expect(files.getItem('Folder 6')).toBeInViewport();
  await app.updatePreferences({ viewMode: 'list' });
  await expect(files.getItem('Folder 6')).toBeInViewport();
  await jumpTo(1);
  await waitForAllRows();
  await jumpTo(1);
  await expect(files.getItem('File 100000.txt')).toBeInViewport();
});

test('a long folder keeps its scroll position under another screen', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Files', { folderId: await app.fillCatalog({ fileCount: 500 }) });
  const files = new FilesPage(page);
  await expect(async () => {
    await files.getList().evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(files.getItem('File 500.txt')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await files.getButton('Search').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await files.getButton('Back').click();

  await expect(files.getItem('File 500.txt')).toBeInViewport();
});

test('a progress tick re-renders only its own row', async ({ app, servers }) => {
  const files = await openFilesTab(app, ['a.txt', 'Docs/b.txt'], { settings: { chunkMB: 0.25 } });
  await servers.setLinkSpeed(MIB);
  await app.startUpload({ name: 'large.bin', sizeBytes: 16 * MIB });
  const progressBar = files.getList().getByRole('progressbar');
  await expect(progressBar).toHaveAttribute('aria-valuenow', /[1-9]/);

  // React stores an element's props on its DOM node, and replaces them whenever it renders again.
  const listRenderedElements = await files.getList().evaluateHandle((list) => {
    const propsKey = Object.keys(list).find((key) => key.startsWith('__reactProps'));
    const elements = [...list.querySelectorAll('div')];
    const initialProps = elements.map((element) => element[propsKey]);
    return () => elements.filter((element, index) => element[propsKey] !== initialProps[index]);
  });
  const percent = await progressBar.getAttribute('aria-valuenow');
  await expect(progressBar).not.toHaveAttribute('aria-valuenow', percent);

  const containerTestIds = await listRenderedElements.evaluate((listElements) =>
    listElements().map((element) => element.closest('[data-testid]').dataset.testid),
  );
  expect(new Set(containerTestIds)).toEqual(new Set(['upload-row']));
});
