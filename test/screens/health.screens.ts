import { MIB } from '../../src/utils/bytes';
import { listReplicaPaths, RecoveryPage } from '../browser/support/recovery-page';
import { expect, test } from './support/fixtures';

test('with the sample', async ({ app, page, servers, captureScreen }) => {
  const ui = new RecoveryPage(app);
  await app.open({});
  await app.navigateTo('Health');
  await captureScreen('empty');

  await app.loadSample(['documents', 'archive']);
  await servers.deleteObject('webdav-1', (await listReplicaPaths(servers, 'webdav-1'))[0]);
  await ui.getButton('Run check').click();
  await expect(page.getByTestId('repairedCount')).toHaveText('1Repaired');
  await captureScreen('repaired');

  await ui.getButton(/^Find leftovers/).click();
  await expect(ui.getDialog('No leftovers to remove')).toBeVisible();
  await captureScreen('no-orphans');
  await ui.getButton('Close').click();
  await captureScreen('accounts-and-tools');

  await servers.setLinkSpeed(30_000);
  await ui.getButton(/^Deep check/).click();
  await page.getByText('Reading back').scrollIntoViewIfNeeded();
  await captureScreen('deep-check');
  await ui.getButton('Stop check').click();
  await expect(page.getByText(/^Check stopped/)).toBeVisible();
});

test('with files at risk', async ({ app, page, servers, captureScreen }) => {
  const ui = new RecoveryPage(app);
  await app.open({ accounts: ['webdav-1', 'webdav-2'] });
  await app.uploadFile({ name: 'Lease agreement.txt', text: 'Signed.' }, 'Documents');
  await app.uploadFile({ name: 'Offline maps.zip', sizeBytes: 3 * MIB }, 'Trips');
  await app.uploadFile({ name: 'Packing list.txt', text: 'Tent, stove.' }, 'Trips');
  await servers.deleteObject('webdav-1', (await listReplicaPaths(servers, 'webdav-1', 'Lease'))[0]);
  await app.navigateTo('Health');
  await ui.getButton('Run check').click();
  await expect(ui.getButton('Upload again')).toBeVisible();
  await captureScreen('unrepairable');
  await ui.getButton(/^Deep check/).scrollIntoViewIfNeeded();
  await captureScreen('exposure');
  await ui.getButton('Show files').click();
  await captureScreen('exposed-files');

  await app.navigateTo('Settings');
  await ui.getButton('Increase: Copies').click();
  await captureScreen('copies-offer');
  await ui.getButton('Only new files').click();

  await ui.openDisconnectScreen('Home NAS');
  await page.getByRole('radio', { name: /^Disconnect without/ }).click();
  await captureScreen('disconnect-without-moving');
  await page.getByRole('radio', { name: /^Move files first/ }).click();
  await captureScreen('disconnect');
  await servers.setLinkSpeed(50_000);
  await ui.getButton('Move files and disconnect').click();
  await expect(ui.getHeading('Moving files')).toBeVisible();
  await captureScreen('migrating');
  await servers.setLinkSpeed(null);
  await ui.getButton('Disconnect anyway').waitFor();
  await captureScreen('migration-incomplete');
  await ui.getButton('Disconnect anyway').click();
  await expect(ui.getHeading('Home NAS is disconnected')).toBeVisible();
  await captureScreen('disconnected');
});
