import { expect, test } from 'vitest';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, createTestPool } from '../../support/test-pool';

/** Returns false if the queue went idle before the process reached that step. */
async function killAfterSteps(device, stepCount) {
  device.process.killAtStep = device.process.stepCount + stepCount;
  await Promise.race([device.process.killed, device.engine.transfers.waitUntilIdle()]);
  return device.process.isKilled;
}

test('a kill at every step of an upload loses nothing and leaves no duplicate', async () => {
  const bytes = createBytes(3 * KIB);
  const settings = { copies: 2, chunkMB: (2 * KIB) / MIB, parallelParts: 2 };
  let stepCount = 1;
  for (; ; stepCount++) {
    const accountOptions = [{ pieceBytes: KIB }, { pieceBytes: KIB, hasHash: false }];
    const { device, providers } = await createTestPool(accountOptions, settings);
    const { fileId } = await device.enqueueUpload('a.bin', bytes, { ownsSource: true });
    if (!(await killAfterSteps(device, stepCount))) break;

    await device.restart();
    await device.engine.transfers.waitUntilIdle();

    expect(device.engine.catalog.getVersions(fileId)).toHaveLength(1);
    expect(providers.flatMap((provider) => provider.listDataPaths())).toHaveLength(4);
    expect(computeSha256(await device.downloadFile(fileId))).toBe(computeSha256(bytes));
    device.process.kill();
  }
  expect(stepCount).toBeGreaterThan(30);
});

test('a kill at every step of a download saves the file exactly once', async () => {
  const { device } = await createTestPool([{}], { chunkMB: (2 * KIB) / MIB });
  const bytes = createBytes(3 * KIB);
  const file = await device.uploadFile('a.bin', bytes);
  let stepCount = 1;
  for (; ; stepCount++) {
    const destination = { kind: 'directory', directoryUri: `file:///saved/${stepCount}` };
    await device.engine.transfers.enqueueDownloads([{ fileId: file.id, destination }]);
    if (!(await killAfterSteps(device, stepCount))) break;

    await device.restart();
    await device.engine.transfers.waitUntilIdle();

    const uris = device.ports.files.listUris(destination.directoryUri);
    expect(uris.map((uri) => computeSha256(device.ports.files.getBytes(uri)))).toEqual([
      computeSha256(bytes),
    ]);
  }
  expect(stepCount).toBeGreaterThan(15);
});

test('a killed upload resumes inside its chunk', async () => {
  const { device, providers } = await createTestPool();
  beforeDataPiece(providers[0], 7, () => device.process.kill());
  const { id } = await device.enqueueUpload('a.bin', createBytes(10 * MIB));
  await device.process.killed;

  await device.restart();
  await device.engine.transfers.waitForTransfer(id);

  expect(countDataRequests(providers[0], 'putChunk')).toBe(11);
});

test('a chunk that was deleted while the app was closed is sent again', async () => {
  const { device, providers } = await createTestPool([{}], { chunkMB: 5, parallelParts: 1 });
  beforeDataPiece(providers[0], 7, () => device.process.kill());
  const bytes = createBytes(10 * MIB);
  const { id, fileId } = await device.enqueueUpload('a.bin', bytes);
  await device.process.killed;
  providers[0].objects.delete(providers[0].listDataPaths()[0]);

  await device.restart();
  await device.engine.transfers.waitForTransfer(id);

  expect(computeSha256(await device.downloadFile(fileId))).toBe(computeSha256(bytes));
});

test('a file that crashes the app each time is set aside, and the rest finish', async () => {
  const { device, providers } = await createTestPool([{ latencyMs: 50 }]);
  providers[0].beforeRequest = ({ operation, path }) => {
    if (operation === 'putChunk' && path.includes('/item3-')) device.process.kill();
  };
  await Promise.all(
    [3, 1, 2, 4, 5].map((n) => device.enqueueUpload(`item${n}.bin`, createBytes(n))),
  );

  for (let launchCount = 0; launchCount < 5; launchCount++) {
    await Promise.race([device.process.killed, device.engine.transfers.waitUntilIdle()]);
    await device.restart();
  }

  expect(device.engine.catalog.getTotals().fileCount).toBe(4);
  expect(device.engine.transfers.list.listTransfers()).toMatchObject([
    { name: 'item3.bin', state: 'failed', error: { code: 'transferCrashed' } },
  ]);
});

test('a system upload that crashes the app each time has its source deleted', async () => {
  const { device, providers } = await createTestPool([{ latencyMs: 50 }]);
  providers[0].beforeRequest = ({ operation, path }) => {
    if (operation === 'putChunk' && path.includes('/data/')) device.process.kill();
  };
  const options = { origin: 'system', ownsSource: true };
  const { sourceUri } = await device.enqueueUpload('a.bin', createBytes(KIB), options);

  for (let launchCount = 0; launchCount < 5; launchCount++) {
    await Promise.race([device.process.killed, device.engine.transfers.waitUntilIdle()]);
    await device.restart();
  }

  expect(await device.ports.files.statFile(sourceUri)).toBeNull();
});

test('a restart deletes the picked copies that no queued upload reads', async () => {
  const { device } = await createTestPool();
  const { files } = device.ports;
  const [queuedUri, orphanedUri] = ['1', '2'].map((id) =>
    files.getAppUri('data', 'imports', id, 'a.bin'),
  );
  files.setFile(queuedUri, createBytes(KIB));
  files.setFile(orphanedUri, createBytes(KIB));
  await device.engine.transfers.setPausedAll(true);
  await device.enqueueUpload('a.bin', createBytes(KIB), { sourceUri: queuedUri });

  await device.restart();

  expect(files.listUris(files.getAppUri('data', 'imports'))).toEqual([queuedUri]);
});

async function restartWithTruncatedValues(keyPattern) {
  const { device, providers } = await createTestPool([{ pieceBytes: KIB }]);
  beforeDataPiece(providers[0], 2, () => device.process.kill());
  const upload = await device.enqueueUpload('a.bin', createBytes(3 * KIB));
  await device.process.killed;
  const { values } = device.ports.keyValue;
  const keys = [...values.keys()].filter((key) => keyPattern.test(key));
  expect(keys).not.toEqual([]);
  keys.forEach((key) => values.set(key, values.get(key).slice(0, -5)));
  await device.restart();
  return { device, upload };
}

test.each([
  ['plan', /^transfer-progress\/.*plan$/],
  ['chunk', /^transfer-progress\/.*-0$/],
])('an upload with a corrupt %s entry starts again', async (_, keyPattern) => {
  const { device, upload } = await restartWithTruncatedValues(keyPattern);

  await device.engine.transfers.waitUntilIdle();

  expect(await device.downloadFile(upload.fileId)).toEqual(createBytes(3 * KIB));
});
