import { chromium, type FullConfig } from '@playwright/test';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/expo-cli';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screens-out');

const SCREENSHOTS_PER_SHEET = 12;
const SHEET_PREFIX = '_sheet-';
const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(6, auto); margin: 0; background: #8a90a0 }
  figure { margin: 8px; font: bold 20px/1.6 sans-serif }
  figcaption { contain: inline-size; overflow: hidden; white-space: nowrap }`;

/** The screenshots that this run wrote, oldest first, with the variants of a screen together. */
function listNewScreenshots(directory: string): string[] {
  const getScreenName = (file: string) => path.basename(file).split('.')[0];
  const files = readdirSync(directory)
    .map((name) => path.join(directory, name))
    .filter((file) => statSync(file).mtimeMs >= performance.timeOrigin)
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);
  const screenNames = [...new Set(files.map(getScreenName))];
  return screenNames.flatMap((name) => files.filter((file) => getScreenName(file) === name));
}

function renderSheet(files: string[]): string {
  const figures = files.map(
    (file) => `<figure>
      <figcaption>${path.basename(file, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(file, 'base64')}">
    </figure>`,
  );
  return `<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`;
}

/** Playwright's global teardown. Tiles each area's new screenshots into numbered sheets. */
export default async function writeContactSheets(config: FullConfig): Promise<void> {
  const browser = await chromium.launch(config.projects[0].use.launchOptions);
  const page = await browser.newPage();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const area of readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true })) {
    const directory = path.join(OUTPUT_DIRECTORY, area.name);
    const files = area.isDirectory() ? listNewScreenshots(directory) : [];
    if (files.length === 0) continue;
    for (const name of readdirSync(directory)) {
      if (name.startsWith(SHEET_PREFIX)) rmSync(path.join(directory, name));
    }
    for (let sheetNumber = 1; files.length > 0; sheetNumber++) {
      const sheetFile = path.join(directory, `${SHEET_PREFIX}${sheetNumber}.png`);
      await page.setContent(renderSheet(files.splice(0, SCREENSHOTS_PER_SHEET)));
      await page.locator('body').screenshot({ path: sheetFile });
      console.log(`Contact sheet: ${path.relative(PROJECT_DIRECTORY, sheetFile)}`);
    }
  }
  await browser.close();
}
