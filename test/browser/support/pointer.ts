import type { Page } from '@playwright/test';

/** Leaves the pointer down. */
export async function dragPointer(page: Page, from: [number, number], to: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
}
