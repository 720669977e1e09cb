import { expect, test } from './support/fixtures';

test('with the sample', async ({ app, page, captureScreen }) => {
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();
  await app.open({ sample: ['history', 'backupRules'] });
  await app.restart();
  await app.navigateTo('Cleanup');
  await expect(page.getByRole('button', { name: /^Safely uploaded.* 8 files/ })).toBeVisible();
  await captureScreen('overview');

  const groups = { duplicates: /^Duplicates/, 'old-versions': /^Old versions/, trash: /^Trash/ };
  for (const [name, label] of Object.entries(groups)) {
    await pressButton(label);
    await expect(page.getByRole('checkbox', { name: 'Select all' })).toBeVisible();
    await captureScreen(name);
    await pressButton('Back');
  }

  await pressButton(/^Safely uploaded/);
  await captureScreen('local-copies');
  await pressButton(/^Free up/);
  await captureScreen('confirmation');
  await pressButton('Remove from phone');
  await app.answerSystemDialog('Allow');
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await captureScreen('result');
  await pressButton('Done');
  await captureScreen('local-copies-empty');
});
