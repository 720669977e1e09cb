import { expect, type Page } from '@playwright/test';

/** Locators and steps of the Files tab and of the other screens that list files. */
export class FilesPage {
  constructor(private readonly page: Page) {}

  getList() {
    return this.page.getByTestId('file-list').filter({ visible: true });
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row or a tile, as opposed to its menu button. */
  getItem(name: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(name, { exact: true }) });
  }

  /** A button of the topmost sheet or dialog. */
  getDialogButton(name: string) {
    const label = this.page.getByText(name, { exact: true });
    return this.page.getByRole('dialog').last().getByRole('button').filter({ has: label });
  }

  async openTab() {
    await this.page.getByRole('tab', { name: 'Files' }).click();
  }

  async chooseAction(itemName: string, actionLabel: string) {
    await this.getButton(`More actions for ${itemName}`).click();
    await this.getDialogButton(actionLabel).click();
    await expect(this.page.getByRole('dialog', { name: itemName, exact: true })).toBeHidden();
  }

  /** In screen order, which a recycling list does not keep in the DOM. */
  listItemNames(): Promise<string[]> {
    return this.page.getByRole('button', { name: 'More actions for' }).evaluateAll((buttons) =>
      buttons
        .map((button) => ({ label: button.ariaLabel ?? '', box: button.getBoundingClientRect() }))
        .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
        .map(({ label }) => label.replace('More actions for ', '')),
    );
  }

  async expectItems(names: string[]) {
    await expect.poll(() => this.listItemNames()).toEqual(names);
  }
}
