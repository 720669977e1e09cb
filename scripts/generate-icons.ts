// Renders the logo into the PNG files of assets/. It needs Chromium, like the browser tests.
import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import { LOGO_CORNER_RATIO, LOGO_PATHS, LOGO_STROKE_WIDTH } from '../src/ui/logo-paths';
import { getAccentGradient } from '../src/ui/theme';

interface IconSpec {
  path: string;
  size: number;
  markScale: number;
  /** Null leaves the background transparent. */
  cornerRatio: number | null;
}

const ICONS: IconSpec[] = [
  { path: 'assets/icon.png', size: 1024, markScale: 1, cornerRatio: 0 },
  // Android masks an adaptive icon and a splash icon to their central two thirds.
  { path: 'assets/adaptive-icon.png', size: 1024, markScale: 0.66, cornerRatio: 0 },
  { path: 'assets/splash-icon.png', size: 512, markScale: 0.95, cornerRatio: 0.5 },
  { path: 'assets/notification-icon.png', size: 96, markScale: 1.4, cornerRatio: null },
  { path: 'dev/public/favicon.png', size: 64, markScale: 1.1, cornerRatio: LOGO_CORNER_RATIO },
];

function createSvg({ size, markScale, cornerRatio }: IconSpec): string {
  const stops = getAccentGradient('blue').map(
    (color, index, colors) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const paths = LOGO_PATHS.map(({ path, opacity }) => `<path d="${path}" opacity="${opacity}"/>`);
  const tile =
    cornerRatio === null
      ? ''
      : `<rect width="64" height="64" rx="${64 * cornerRatio}" fill="url(#tile)"/>`;
  return `<svg width="${size}" height="${size}" viewBox="0 0 64 64">
    <linearGradient id="tile" x2="1" y2="1">${stops.join('')}</linearGradient>
    ${tile}
    <g transform="translate(32 32) scale(${markScale}) translate(-32 -32)" fill="white" stroke="white"
      stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </svg>`;
}

async function generateIcons() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(createSvg(icon));
    await page.locator('svg').screenshot({ path: icon.path, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
