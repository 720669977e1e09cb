import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './app-driver';

export const PASSWORD = 'gravel otter lantern';

export async function fillPasswordForm(page: Page, password: string, label = 'Password') {
  await page.getByLabel(label, { exact: true }).fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await page.getByRole('checkbox', { name: 'nobody can recover it' }).click();
}

export async function openSetupSheet(app: AppDriver) {
  await app.navigateTo('Settings');
  await app.page.getByRole('button', { name: /^Encryption/ }).click();
  await app.page.getByRole('button', { name: 'Set up encryption' }).click();
}

export async function setUpEncryption(app: AppDriver) {
  await openSetupSheet(app);
  await fillPasswordForm(app.page, PASSWORD);
  await app.page.getByRole('button', { name: 'Turn on encryption' }).click();
  await app.page.getByRole('dialog', { name: 'Set up encryption' }).waitFor({ state: 'detached' });
}

/** Enables the lock, stays away for 60 s and cancels the prompt that follows. */
export async function lockApp(app: AppDriver) {
  await app.updatePreferences({ lockEnabled: true });
  await app.device.leaveApp(60_000);
  await app.answerSystemDialog('Cancel');
  await expect(app.page.getByRole('heading', { name: 'Tarn is locked' })).toBeVisible();
}

export async function unlockApp(app: AppDriver) {
  await app.page.getByRole('button', { name: 'Unlock' }).click();
  await app.answerSystemDialog('Use fingerprint');
}
