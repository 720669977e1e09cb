import { MIB } from '../../src/utils/bytes';
import { FilesPage } from '../browser/support/files-page';
import { expect, test } from './support/fixtures';

async function closeSheet(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('browsing', async ({ app, page, captureScreen }) => {
  const files = new FilesPage(page);
  await app.open({ sample: ['history', 'archive', 'documents', 'audioVideo', 'offline'] });
  await files.openTab();
  await captureScreen('root');
  await files.getItem('Documents').click();
  await captureScreen('list');
  await files.getButton('More actions for Hiking itinerary.pdf').click();
  await captureScreen('actions');
  await files.getDialogButton('Select').click();
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await captureScreen('selection');
  await files.getButton('Move').click();
  await page.getByRole('dialog').getByRole('link', { name: 'Files' }).click();
  await captureScreen('move');
  await closeSheet(page);
  await files.getButton('Cancel selection').click();
  await files.getButton('Show as grid').click();
  await captureScreen('grid');
  await page.getByRole('button', { name: 'Sort by' }).click();
  await captureScreen('sort');
  await closeSheet(page);
  await files.getButton('Add to your pool').click();
  await captureScreen('create');
});

test('file info and collections', async ({ app, page, captureScreen }) => {
  const files = new FilesPage(page);
  await app.open({ sample: ['history', 'archive', 'documents', 'offline'] });
  await app.navigateTo('LargestFiles');
  await captureScreen('largest');
  await files.chooseAction('Offline maps.zip', 'File info');
  await captureScreen('info');
  await page.getByRole('group').last().scrollIntoViewIfNeeded();
  await captureScreen('info-parts');
  await app.navigateTo('Files');
  await files.chooseAction('Packing list.txt', 'File info');
  await page.getByText('When you replace a file').scrollIntoViewIfNeeded();
  await captureScreen('info-versions');
  await app.navigateTo('Starred');
  await captureScreen('starred');
  await app.navigateTo('OfflineFiles');
  await captureScreen('offline');
  await app.navigateTo('Trash');
  await captureScreen('trash');
  await files.getItem('Train times.csv').click();
  await captureScreen('trash-actions');
});

test('uploads', async ({ app, page, servers, captureScreen }) => {
  const files = new FilesPage(page);
  await app.open({ accounts: ['webdav-1', 'google-1'], settings: { copies: 3, chunkMB: 1 } });
  const lease = { name: 'Lease agreement, signed by both parties.txt', text: 'Lease' };
  const { id, folderId } = await app.uploadFile(
    lease,
    'Documents/Housing/Harbour Street/Contracts',
  );
  await app.navigateTo('FileInfo', { fileId: id });
  await captureScreen('under-replicated');

  await app.navigateTo('Files', { folderId });
  await files.getButton('Add to your pool').click();
  await app.pickFiles(files.getDialogButton('Upload files'), [
    lease,
    { name: 'Floor plans.zip', sizeBytes: 24 * MIB },
  ]);
  await expect(files.getDialogButton('Keep both')).toBeVisible();
  await captureScreen('name-conflict');
  await servers.setLinkSpeed(2 * MIB);
  await files.getDialogButton('Keep both').click();
  const progressBar = files.getList().getByRole('progressbar', { name: 'Floor plans.zip' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /[1-9]/);
  await servers.setLinkSpeed(50_000);
  await captureScreen('uploading');

  await app.device.updateSettings({ network: 'offline' });
  await files.chooseAction(lease.name, 'Share file');
  await expect(page.getByRole('dialog', { name: 'Getting the file' })).toBeVisible();
  await captureScreen('share-offline');
});

test('more uploads than a folder lists', async ({ app, captureScreen }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.device.updateSettings({ network: 'offline' });
  for (let number = 1; number <= 8; number++)
    await app.startUpload({ name: `Receipt ${number}.txt`, text: `Total: ${number}` });
  await app.navigateTo('Files');
  await captureScreen('many-uploads');
});

test('empty states', async ({ app, captureScreen }) => {
  await app.open({});
  await app.navigateTo('Files');
  await captureScreen('no-account');
  await app.connectTestAccounts(['webdav-1']);
  await captureScreen('root-empty');
  await app.navigateTo('Trash');
  await captureScreen('trash-empty');
  await app.navigateTo('Starred');
  await captureScreen('starred-empty');
  await app.navigateTo('OfflineFiles');
  await captureScreen('offline-empty');
  await app.navigateTo('LargestFiles');
  await captureScreen('largest-empty');
  await app.device.updateSettings({ network: 'offline' });
  await app.restart();
  await app.navigateTo('Files');
  await captureScreen('pool-unread');
});
