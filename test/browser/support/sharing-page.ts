import { expect } from '@playwright/test';
import type { AppDriver } from './app-driver';
import { FilesPage } from './files-page';

/** Steps of the link sheet. */
export class SharingPage extends FilesPage {
  constructor(private readonly app: AppDriver) {
    super(app.page);
  }

  async openLinkSheet(fileName: string) {
    await this.app.navigateTo('Files');
    await this.chooseAction(fileName, 'Share link');
  }

  /** Returns the URL that reached the clipboard. */
  async copyLink(): Promise<string> {
    const readClipboard = async () => (await this.app.device.getState()).clipboardText;
    const previousText = await readClipboard();
    await this.getDialogButton('Copy link').click();
    await expect.poll(readClipboard).not.toBe(previousText);
    return readClipboard();
  }

  async closeSheet() {
    const sheet = this.app.page.getByRole('dialog');
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toBeHidden();
  }

  async createLink(fileName: string): Promise<string> {
    await this.openLinkSheet(fileName);
    await this.getDialogButton('Create link').click();
    const url = await this.copyLink();
    await this.closeSheet();
    return url;
  }
}

/** Requests `url` with no credentials. Returns null if it is refused. */
export async function fetchPublicText(url: string): Promise<string | null> {
  const response = await fetch(url);
  return response.ok ? response.text() : null;
}
