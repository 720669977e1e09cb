import type { Page } from '@playwright/test';
import { MIB } from '../../src/utils/bytes';
import { expect, test } from './support/fixtures';
import { getDocument, openPreview, uploadPhotos } from './support/media';
import { dragPointer } from './support/pointer';
import { hashDownload } from './support/test-files';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPlaybackTime = (page: Page) =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

async function swipePage(page: Page, fromX: number, toX: number) {
  await dragPointer(page, [fromX, 380], [toX, 380]);
  await page.mouse.up();
}

test.beforeEach(({ app }) => app.open({ accounts: ['webdav-1'] }));

test('a video and a song play', async ({ app, page }) => {
  await app.loadSample(['audioVideo']);
  for (const [name, duration] of [
    ['Evening at the lake.mp4', '4'],
    ['Morning walk.wav', '8'],
  ]) {
    await openPreview(app, name);
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', duration);
    await expect.poll(() => getPlaybackTime(page), { intervals: [100] }).toBeGreaterThan(0.3);
  }

  await test.step('the song pauses and seeks', async () => {
    await getButton(page, 'Pause').click();
    await page.getByRole('slider').click();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '0:04');
    expect(await getPlaybackTime(page)).toBeCloseTo(4, 0);
  });
});

test('a PDF can be paged through', async ({ app, page }) => {
  await app.loadSample(['documents']);
  await openPreview(app, 'Hiking itinerary.pdf');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();

  const lastPage = getDocument(page, 'Hiking itinerary.pdf').locator('section').last();
  await lastPage.scrollIntoViewIfNeeded();
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  await expect(lastPage.locator('canvas')).toBeInViewport();
});

test('HTML and SVG run no script and load nothing', async ({ app, page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  // The page guard fails the test on a console error.
  const script = '<script>console.error("The script ran")</script>';
  for (const [name, text] of [
    ['page.html', `${script}<img src="/linked.png">`],
    [
      'logo.svg',
      `<svg xmlns="http://www.w3.org/2000/svg">${script}<image href="/linked.png"/></svg>`,
    ],
  ]) {
    await app.uploadFile({ name, text });
    await openPreview(app, name);
    await expect(getDocument(page, name).locator('pre')).toHaveText(text);
  }
  expect(requestedUrls.filter((url) => url.includes('linked.png'))).toEqual([]);
});

test('swiping moves between files, in the direction of the language', async ({ app, page }) => {
  await uploadPhotos(app, ['a.jpg', 'b.jpg', 'c.jpg']);
  await app.updatePreferences({ sortField: 'name', sortDescending: false });
  await openPreview(app, 'a.jpg');
  await expect(page.getByRole('img', { name: 'a.jpg' })).toBeInViewport({ ratio: 1 });

  await swipePage(page, 330, 60);
  await expect(page.getByRole('img', { name: 'b.jpg' })).toBeInViewport({ ratio: 1 });

  await app.updatePreferences({ language: 'ar' });
  await expect(page.getByRole('heading', { name: 'b.jpg' })).toHaveCSS('direction', 'rtl');
  await swipePage(page, 60, 330);
  await expect(page.getByRole('img', { name: 'c.jpg' })).toBeInViewport({ ratio: 1 });
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('an image zooms by double tap and by pinch', async ({ app, page }) => {
    await uploadPhotos(app, ['a.jpg', 'b.jpg']);
    await app.updatePreferences({ sortField: 'name', sortDescending: false });
    await openPreview(app, 'a.jpg');
    const image = page.getByRole('img', { name: 'a.jpg' });
    const getScale = async () => (await image.boundingBox()).width / 390;
    await expect(image.locator('img')).toHaveJSProperty('complete', true);

    await image.dblclick();
    await expect.poll(getScale).toBeCloseTo(2.5);

    await test.step('a drag pans the zoomed image instead of changing the file', async () => {
      const { x } = await image.boundingBox();
      await swipePage(page, 330, 60);
      await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(x);
      await expect(page.getByText('1 of 2')).toBeVisible();
    });

    const session = await page.context().newCDPSession(page);
    for (let spread = 20; spread <= 160; spread += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: spread === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 380 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(getScale).toBeCloseTo(4);
  });
});

test('cancelling a download removes it from the queue', async ({ app, page, servers }) => {
  await app.uploadFile({ name: 'film.mp4', sizeBytes: 2 * MIB });
  await servers.setLinkSpeed(20_000);
  await openPreview(app, 'film.mp4');
  await expect(page.getByRole('progressbar', { name: 'Getting the file' })).toBeVisible();

  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Download')).toBeVisible();
  const getLastState = () =>
    page.evaluate(() => window.tarn.engine.transfers.list.listTransfers().at(-1).state);
  await expect.poll(getLastState).toBe('cancelled');
});

test('a file that is opened offline appears on reconnecting', async ({ app, page }) => {
  await app.uploadFile({ name: 'note.txt', text: 'Water the ferns' });
  await app.device.updateSettings({ network: 'offline' });
  await openPreview(app, 'note.txt');
  await expect(page.getByText('The download starts when you reconnect')).toBeVisible();

  await app.device.updateSettings({ network: 'cellular' });
  await expect(getDocument(page, 'note.txt').locator('pre')).toHaveText('Water the ferns');
});

test('a damaged or unknown file can be opened in another app', async ({ app, page, guard }) => {
  guard.allowProblem(/Indexing all PDF objects/);
  for (const [name, title] of [
    ['damaged.jpg', 'Can’t show this file'],
    ['damaged.mp4', 'Can’t show this file'],
    ['damaged.pdf', 'Can’t show this file'],
    ['model.blend', 'No preview for this type of file'],
  ]) {
    const file = await app.uploadFile({ name, text: `This is not ${name}` });
    await openPreview(app, name);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    const download = page.waitForEvent('download');
    await getButton(page, 'Open with').click();
    expect(await hashDownload(await download)).toBe(file.sha256);
  }
});

test('trashing the open file shows the next one', async ({ app, page }) => {
  await app.uploadFile({ name: 'a.txt', text: 'First' });
  await app.uploadFile({ name: 'b.txt', text: 'Second' });
  await openPreview(app, 'a.txt');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Move to trash').click();
  await expect(getDocument(page, 'b.txt').locator('pre')).toHaveText('Second');
});
