import { MIB } from '../../src/utils/bytes';
import { expect, test } from './support/fixtures';
import { lockApp, unlockApp } from './support/security-page';

const SECRET_FILE = { name: 'Diagnosis.txt', text: 'Confidential' };

test('turning the lock on and off needs authentication', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Settings');
  const lockSwitch = page.getByRole('switch', { name: /^App lock/ });

  for (const [answer, isEnabled] of [
    ['Cancel', false],
    ['Use fingerprint', true],
    ['Cancel', true],
    ['Use passcode', false],
  ] as const) {
    await lockSwitch.click();
    await app.answerSystemDialog(answer);
    await expect(lockSwitch).toBeChecked({ checked: isEnabled });
    expect((await app.device.getState()).isScreenPrivacyEnabled).toBe(isEnabled);
  }
});

test('unlocking returns to the open sheet and its typed text', async ({ app, page }) => {
  await app.open({});
  await app.navigateTo('Encryption');
  await page.getByRole('button', { name: 'Set up encryption' }).click();
  await page.getByLabel('Repeat password').fill('half typed');

  await lockApp(app);
  await unlockApp(app);

  await expect(page.getByRole('textbox', { name: 'Repeat password' })).toHaveValue('half typed');
});

test('neither a screen reader nor a keyboard reaches behind the lock', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  await app.uploadFile(SECRET_FILE);
  await app.navigateTo('Files');
  await page.getByRole('button', { name: `More actions for ${SECRET_FILE.name}` }).click();

  await lockApp(app);

  expect(await page.locator('body').ariaSnapshot()).not.toContain('Diagnosis');
  await expect(page.locator('button:enabled')).toHaveText(['Unlock']);
});

test('a share that arrives at a locked launch waits for the unlock', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'], preferences: { lockEnabled: true } });
  await app.restart();
  await app.answerSystemDialog('Cancel');

  await app.device.shareFiles([SECRET_FILE]);
  await expect(page.locator('body')).not.toContainText('Diagnosis');

  await unlockApp(app);
  await expect(page.getByRole('dialog')).toContainText('Diagnosis');
});

test('an upload finishes behind the lock', async ({ app, page, servers }) => {
  await app.open({ accounts: ['webdav-1'] });
  await servers.setLinkSpeed(50_000);
  await app.startUpload({ name: 'Holiday.bin', sizeBytes: MIB });
  await lockApp(app);

  await servers.setLinkSpeed(null);
  await app.waitForTransfers();

  expect(await servers.listObjects('webdav-1')).toContainEqual(
    expect.objectContaining({ sizeBytes: MIB }),
  );
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
});

test('locking stops playback', async ({ app, page, guard }) => {
  // The player may still be reading the cached file when the lock deletes it.
  guard.allowProblem(/404.*Morning%20walk/);
  const countPlayingMedia = () =>
    page
      .locator('video, audio')
      .evaluateAll((elements) => elements.filter(({ paused }) => !paused).length);
  await app.open({ sample: ['audioVideo'] });
  await page.getByRole('button', { name: /^Morning walk/ }).click();
  await expect.poll(countPlayingMedia).toBe(1);

  await lockApp(app);

  expect(await countPlayingMedia()).toBe(0);
});

test('a preview loads again after the lock has cleared the cache', async ({ app, page }) => {
  await app.open({ accounts: ['webdav-1'] });
  const { id: fileId } = await app.uploadFile(SECRET_FILE);
  const previewText = page.frameLocator(`iframe[title="${SECRET_FILE.name}"]`).locator('pre');
  await app.navigateTo('Preview', { fileId });
  await previewText.waitFor();

  await lockApp(app);
  expect(await page.evaluate(() => window.tarn.engine.localCopies.getCacheBytes())).toBe(0);

  await unlockApp(app);
  await expect(previewText).toHaveText(SECRET_FILE.text);
});

test('a device that lost its screen lock opens and offers to turn the lock off', async ({
  app,
  page,
}) => {
  await app.open({ preferences: { lockEnabled: true } });
  await app.device.updateSettings({ isAuthenticationEnrolled: false });
  await app.restart();

  await page.getByRole('button', { name: 'Turn off app lock' }).click();

  await app.navigateTo('Settings');
  await expect(page.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
});
