import { getDocument, openPreview } from '../browser/support/media';
import { dragPointer } from '../browser/support/pointer';
import { expect, test } from './support/fixtures';

test('Photos', async ({ app, page, captureScreen }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.navigateTo('Photos');
  await captureScreen('photos-empty');

  await app.loadSample(['photos', 'audioVideo']);
  await expect(
    page.getByRole('button', { name: 'IMG_2046.jpg', exact: true }).locator('img'),
  ).toBeVisible();
  await captureScreen('photos');

  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: 'IMG_2045.jpg' }).click();
  await page.getByRole('checkbox', { name: 'IMG_2043.jpg' }).click();
  await captureScreen('photos-selection');
  await page.getByRole('button', { name: 'Cancel selection' }).click();

  await dragPointer(page, [378, 92], [378, 330]);
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen('photos-scrubber');
});

test('Preview', async ({ app, page, servers, captureScreen }) => {
  await app.open({ sample: ['archive', 'documents', 'audioVideo', 'history'] });
  await app.uploadFile({ name: 'Server log.txt', text: 'GET /index.html 200\n'.repeat(20_000) });
  await app.uploadFile({ name: 'Damaged photo.jpg', text: 'Not a photo' });

  await openPreview(app, 'Wallpaper.jpg');
  await expect(page.getByRole('img', { name: 'Wallpaper.jpg' })).toBeVisible();
  await captureScreen('preview-image');

  for (const [name, screenName] of [
    ['Evening at the lake.mp4', 'preview-video'],
    ['Morning walk.wav', 'preview-music'],
  ]) {
    await openPreview(app, name);
    await page.getByRole('button', { name: 'Pause', exact: true }).click();
    await page.getByRole('slider').click();
    await captureScreen(screenName);
  }

  await openPreview(app, 'Hiking itinerary.pdf');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await captureScreen('preview-pdf');

  await openPreview(app, 'Server log.txt');
  await expect(getDocument(page, 'Server log.txt').locator('pre')).toBeVisible();
  await captureScreen('preview-long-text');

  await openPreview(app, 'Damaged photo.jpg');
  await expect(page.getByText('Can’t show this file')).toBeVisible();
  await captureScreen('preview-damaged');

  await app.device.updateSettings({ network: 'offline' });
  await openPreview(app, 'Warranty scan.pdf');
  await expect(page.getByText('Not on this phone yet')).toBeVisible();
  await captureScreen('preview-offline');

  await servers.setLinkSpeed(1000);
  await openPreview(app, 'IMG_1986.jpg');
  await app.device.updateSettings({ network: 'wifi' });
  await expect(page.getByText('Getting the file')).toBeVisible();
  await captureScreen('preview-downloading');

  await openPreview(app, 'Offline maps.zip');
  await captureScreen('preview-unknown');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await captureScreen('preview-share');
});
