import { expect, test } from 'vitest';
import { createBackupPool, DOCUMENTS_RULE } from '../../support/backup-harness';
import { computeSha256 } from '../../support/bytes';

test('a kill at any step of a deleting backup neither loses nor duplicates a file', async () => {
  for (let stepOffset = 1, wasKilled = true; wasKilled; stepOffset++) {
    const { harness, device } = await createBackupPool();
    await harness.runNewRule({ deleteLocalAfter: true });
    await harness.runNewRule({ ...DOCUMENTS_RULE, deleteLocalAfter: true });
    harness.takePhoto('a.jpg');
    harness.writeFile('b.bin', 'b');

    device.process.killAtStep = device.process.stepCount + stepOffset;
    await Promise.race([harness.engine.backup.backUpNow(), device.process.killed]);
    wasKilled = device.process.isKilled;
    await device.restart();
    await harness.engine.backup.backUpNow();
    await harness.engine.transfers.waitUntilIdle();

    expect(harness.listPoolNames(), `step ${stepOffset}`).toEqual(['a.jpg', 'b.bin']);
    for (const { id, sha256 } of harness.listPoolFiles()) {
      expect(computeSha256(await device.downloadFile(id))).toBe(sha256);
    }
    device.process.kill();
  }
}, 60_000);

test('a file that crashes the app when it is opened is set aside, and the rest finish', async () => {
  const { harness, device } = await createBackupPool();
  const { mediaLibrary } = harness.ports;
  await harness.runNewRule();
  const crashingAsset = harness.takePhotos(5)[2];
  const openAsset = mediaLibrary.openAsset.bind(mediaLibrary);
  mediaLibrary.openAsset = async (assetId, options) => {
    if (assetId === crashingAsset.id) device.process.kill();
    return openAsset(assetId, options);
  };

  for (let launchCount = 0; launchCount < 6; launchCount++) {
    await device.restart();
    await Promise.race([harness.fireSchedule(), device.process.killed]);
  }

  expect(device.process.isKilled).toBe(false);
  expect(harness.listPoolFiles()).toHaveLength(4);
  expect(harness.listReportItems('failed')).toMatchObject([
    { name: crashingAsset.name, outcome: { error: { code: 'transferCrashed' } } },
  ]);
});
