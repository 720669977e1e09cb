import type { Locator } from '@playwright/test';
import { FilesPage } from './support/files-page';
import { expect, test } from './support/fixtures';
import { dragPointer } from './support/pointer';

const getPageColor = (page) =>
  page.locator('div[lang]').evaluate((root) => getComputedStyle(root).backgroundColor);

/** The visible characters of `locator` as they are drawn, from left to right. */
function readVisualOrder(locator: Locator): Promise<string> {
  return locator.filter({ visible: true }).evaluate((element) => {
    const glyphs: { character: string; x: number }[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (let index = 0; index < walker.currentNode.textContent.length; index++) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 1);
        const { x, width } = range.getBoundingClientRect();
        if (width > 1) glyphs.push({ character: range.toString(), x });
      }
    }
    return glyphs
      .sort((left, right) => left.x - right.x)
      .map(({ character }) => character)
      .join('');
  });
}

test.describe('theme', () => {
  test('follows the device until a theme is chosen', async ({ app, page }) => {
    await app.open({});
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => getPageColor(page)).toBe('rgb(13, 15, 26)');

    await app.navigateTo('Appearance');
    await page.getByRole('radio', { name: 'Light' }).click();
    await expect.poll(() => getPageColor(page)).toBe('rgb(247, 248, 252)');
  });

  test('keeps the chosen mode, accent and true black after a restart', async ({ app, page }) => {
    await app.open({});
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Appearance' }).click();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: 'Teal' }).click();
    await page.getByRole('switch', { name: 'True black' }).click();
    await expect.poll(() => getPageColor(page)).toBe('rgb(0, 0, 0)');

    await app.restart();
    await expect(page.getByRole('tab').getByText('Home')).toHaveCSS('color', 'rgb(45, 212, 191)');
    expect(await getPageColor(page)).toBe('rgb(0, 0, 0)');
  });
});

test('choosing Arabic mirrors the open screen at once', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Language');
  const backButton = await page.getByRole('button', { name: 'Back', exact: true }).elementHandle();

  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect.poll(async () => (await backButton.boundingBox()).x).toBeGreaterThan(300);
});

test.describe('on a Hebrew device', () => {
  test.use({ locale: 'he-IL' });

  test('a sentence that starts with a Latin word still reads from the right', async ({
    app,
    page,
  }) => {
    await app.open({});
    await app.navigateTo('AddAccount');
    await expect(page.getByText(/^Amazon/)).toHaveCSS('direction', 'rtl');
  });

  test('"Wi-Fi" keeps its order at the end of a right-to-left label', async ({ app, page }) => {
    await app.open({ accounts: ['webdav-1'] });
    await app.navigateTo('Backup');
    await page.getByRole('button', { name: 'הוספת כלל גיבוי' }).click();

    expect(await readVisualOrder(page.getByText('Wi-Fi'))).toMatch(/^Wi-Fi-\p{Script=Hebrew}/u);
  });

  test('a file name and a copies badge keep their order', async ({ app, page }) => {
    await app.open({ accounts: ['webdav-1'], settings: { copies: 2 } });
    await app.uploadFile({ name: 'IMG_1.jpg', text: 'photo' });
    await app.navigateTo('Files');
    const list = new FilesPage(page).getList();

    expect(await readVisualOrder(list.getByText('IMG_1.jpg'))).toBe('IMG_1.jpg');
    expect(await readVisualOrder(list.getByText('1/2'))).toBe('1/2');
  });

  test('the app loads only the Hebrew fonts', async ({ app, page }) => {
    await app.open({});
    await expect(page.locator('div[lang=he]')).toHaveAttribute('dir', 'rtl');
    const families = await page.evaluate(() => [...document.fonts].map((font) => font.family));
    expect(families.sort()).toEqual([400, 500, 600, 700].map((weight) => `tarn-hebrew-${weight}`));
  });
});

test('a guide topic leads to the next one', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Guide');
  await page.getByRole('button', { name: 'How Trash works' }).click();
  await expect(page.getByRole('heading', { name: 'Kept for 30 days' })).toBeVisible();

  await page.getByRole('button', { name: 'How recovery works' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in to any one account' })).toBeVisible();
});

test('About shows the licence of a bundled font', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('About');
  await page.getByRole('button', { name: 'Licenses' }).click();
  await page.getByRole('button', { name: '@expo-google-fonts/inter' }).click();
  await expect(page.getByRole('dialog')).toContainText('SIL Open Font License');
});

test('a failed start can be retried', async ({ app, page, guard }) => {
  guard.allowProblem(/isStorageReadable/);
  await app.open({});
  await app.device.updateSettings({ isStorageReadable: false });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Tarn could not start' })).toBeVisible();

  await app.device.updateSettings({ isStorageReadable: true });
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('pulling a folder down shows a file from another device', async ({ app, page, secondApp }) => {
  const files = new FilesPage(page);
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile({ name: 'First.txt', text: 'One' });
  await app.syncIndex();
  await files.openTab();
  await secondApp.open({ accounts: ['webdav-1'] });
  await secondApp.uploadFile({ name: 'Second.txt', text: 'Two' });
  await secondApp.syncIndex();

  await dragPointer(page, [10, 450], [10, 650]);
  await page.mouse.up();

  await files.expectItems(['First.txt', 'Second.txt']);
});

test.describe('a sheet', () => {
  test('closes when the scrim is tapped', async ({ app, page }) => {
    await app.open({});
    await page.getByRole('button', { name: 'Add to your pool' }).click();
    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeInViewport();

    await page.mouse.click(195, 10);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('stays in view when the window becomes shorter than its content', async ({ app, page }) => {
    await app.open({});
    await page.getByRole('button', { name: 'Add to your pool' }).click();
    const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
    await expect(closeButton).toBeInViewport();

    await page.setViewportSize({ width: 390, height: 240 });

    await expect(closeButton).toBeInViewport();
  });

  test('closes when dismissed before it has started to open', async ({ app, page }) => {
    await app.open({});
    const createButton = page.getByRole('button', { name: 'Add to your pool' });
    await createButton.evaluate(
      (button) =>
        new Promise((resolve) => {
          new MutationObserver((_records, observer) => {
            const closeButton = document.querySelector('[role=dialog] [aria-label=Close]');
            if (!closeButton) return;
            observer.disconnect();
            resolve(closeButton.click());
          }).observe(document.body, { childList: true, subtree: true });
          button.click();
        }),
    );
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
