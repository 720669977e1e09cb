import path from 'node:path';
import type { AppDriver } from '../../browser/support/app-driver';
import { test as browserTest, expect } from '../../browser/support/fixtures';
import { OUTPUT_DIRECTORY } from './contact-sheets';
import { recordMessages, restoreOverlays, translateOverlays } from './overlay-messages';
import { listSmallTargets } from './touch-targets';
import { BASE_VARIANT, getSelectedVariants, subtractKeyboard, type Variant } from './variants';

export { expect };

/**
 * Runs in the page. A browser has no system font scale, so this multiplies the size of every text,
 * up to its `maxFontSizeMultiplier`.
 */
function scaleText(textScale: number): void {
  document.getElementById('text-scale')?.remove();
  if (textScale === 1) return;
  const getScale = (element: Element) => {
    // The prop reaches no DOM attribute, so it is read from the nearest React components.
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let depth = 0; fiber && depth < 5; depth++, fiber = fiber.return) {
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return Math.min(textScale, maxScale);
    }
    return textScale;
  };
  const elements = [...document.querySelectorAll<HTMLElement>('body *')];
  const rules = elements.map((element, index) => {
    element.dataset.textIndex = String(index);
    const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if (!hasText && !element.matches('input, textarea')) return '';
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${getScale(element)}) !important;
      line-height: calc(${lineHeight} * ${getScale(element)}) !important;
    }`;
  });
  const style = document.createElement('style');
  document.head.append(Object.assign(style, { id: 'text-scale', textContent: rules.join('') }));
}

/** Runs in the page. Gives up on a screen that never stops changing, such as a running transfer. */
async function waitUntilSettled(): Promise<void> {
  const [quietMs, maxRoundCount] = [120, 10];
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let round = 0; hasChanged && round < maxRoundCount; round++) {
    hasChanged = [...document.images].some((image) => !image.complete && image.checkVisibility());
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietMs));
    await document.fonts.ready;
  }
  observer.disconnect();
}

async function applyVariant(app: AppDriver, variant: Variant): Promise<void> {
  await app.page.evaluate(scaleText, 1);
  await app.page.evaluate(restoreOverlays);
  await app.page.setViewportSize(variant.viewport);
  await app.page.evaluate((scale) => window.tarn.setFontScale(scale), variant.textScale);
  await app.updatePreferences({ themeMode: variant.themeMode, language: variant.language });
  await app.page.evaluate(waitUntilSettled);
  if (variant.language !== BASE_VARIANT.language) await app.page.evaluate(translateOverlays);
  // The document viewer reloads when the theme changes.
  for (const frame of await app.page.locator('iframe[title]:not([aria-hidden="true"] *)').all()) {
    await frame.contentFrame().locator('pre, canvas').first().waitFor();
  }
  if (variant.textScale === 1) return;
  await app.page.evaluate(scaleText, variant.textScale);
  await app.page.evaluate(waitUntilSettled);
}

interface ScreenFixtures {
  /**
   * Saves the current screen in every selected variant, then checks its accessibility.
   * `hasKeyboard` cuts the window to the height that a keyboard leaves.
   */
  captureScreen: (name: string, options?: { hasKeyboard: boolean }) => Promise<void>;
}

export const test = browserTest.extend<ScreenFixtures>({
  captureScreen: async ({ app, page }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.screens.ts');
    const variants = getSelectedVariants();
    await page.addInitScript(recordMessages);
    await provide(async (name, options) => {
      for (const variant of variants) {
        await applyVariant(app, options?.hasKeyboard ? subtractKeyboard(variant) : variant);
        const file = path.join(OUTPUT_DIRECTORY, area, `${name}.${variant.name}.png`);
        await page.screenshot({ path: file });
      }
      await applyVariant(app, BASE_VARIANT);
      expect.soft(await app.listAxeViolations(), `axe violations on ${name}`).toEqual([]);
      expect.soft(await page.evaluate(listSmallTargets), `small targets on ${name}`).toEqual([]);
    });
  },
});
