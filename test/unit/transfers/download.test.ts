import { expect, test } from 'vitest';
import { toSafeLocalName } from '../../../src/services/transfers/download/local-names';
import { KIB, MIB } from '../../../src/utils/bytes';
import { computeSha256, createBytes } from '../../support/bytes';
import { countDataRequests, createTestPool } from '../../support/test-pool';
import { addFile, addVersion, createVersion } from '../catalog/catalog-harness';

const DIRECTORY_URI = 'file:///saved';

async function saveToDirectory(device, files) {
  const { transfers } = device.engine;
  const destination = { kind: 'directory', directoryUri: DIRECTORY_URI };
  const ids = await transfers.enqueueDownloads(
    files.map(({ id }) => ({ fileId: id, destination })),
  );
  const downloads = await Promise.all(ids.map((id) => transfers.waitForTransfer(id)));
  return downloads.map((download) => download.result);
}

function getReplicaStates(device, fileId) {
  return device.engine.catalog.getVersions(fileId)[0].chunks[0].replicas.map(({ state }) => state);
}

test.each([
  ['damaged', (provider, path) => provider.flipBit(path)],
  ['missing', (provider, path) => provider.objects.delete(path)],
])('a %s replica is marked and the next one is used', async (expectedState, breakReplica) => {
  const { device, providers, accountIds } = await createTestPool([{}, {}], { copies: 2 });
  const bytes = createBytes(KIB);
  const file = await device.uploadFile('a.bin', bytes);
  const firstProvider = providers[accountIds.indexOf(device.getReplicaAccountIds(file.id)[0][0])];
  breakReplica(firstProvider, firstProvider.listDataPaths()[0]);

  expect(await device.downloadFile(file.id)).toEqual(bytes);
  expect(getReplicaStates(device, file.id)).toEqual([expectedState, 'stored']);
});

test('a file whose only replica is damaged never gets its final name', async () => {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  providers[0].flipBit(providers[0].listDataPaths()[0]);
  await expect(saveToDirectory(device, [file])).rejects.toMatchObject({ code: 'noGoodReplica' });
  expect(device.ports.files.listUris(DIRECTORY_URI)).toEqual([]);
});

test('an unreachable account gets no replica marked', async () => {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  providers[0].fault = 'unreachable';
  await device.downloadFile(file.id).catch(() => {});
  expect(getReplicaStates(device, file.id)).toEqual(['stored']);
});

test('a killed download resumes inside its chunk', async () => {
  const { device, providers } = await createTestPool();
  const bytes = createBytes(24 * MIB);
  const file = await device.uploadFile('a.bin', bytes);
  device.engine.transfers.list.changes.subscribe(
    ({ bytesDone }) => bytesDone === 16 * MIB && device.process.kill(),
  );
  await Promise.race([saveToDirectory(device, [file]), device.process.killed]);
  const requestCountAtKill = countDataRequests(providers[0], 'getChunk');

  await device.restart();
  await device.engine.transfers.waitUntilIdle();

  expect(countDataRequests(providers[0], 'getChunk') - requestCountAtKill).toBe(2);
  expect(computeSha256(device.ports.files.getBytes(`${DIRECTORY_URI}/a.bin`))).toBe(
    computeSha256(bytes),
  );
});

test('a partial file that was damaged while the app was closed is downloaded again', async () => {
  const { device } = await createTestPool();
  const { files } = device.ports;
  const bytes = createBytes(2 * KIB);
  const file = await device.uploadFile('a.bin', bytes);
  device.engine.transfers.list.changes.subscribe(
    ({ bytesDone }) => bytesDone > 0 && device.process.kill(),
  );
  await Promise.race([saveToDirectory(device, [file]), device.process.killed]);
  const [partialUri] = files.listUris(files.getAppUri('data', 'downloads'));
  files.getBytes(partialUri)[0] ^= 1;

  await device.restart();
  await device.engine.transfers.waitUntilIdle();

  expect(files.getBytes(`${DIRECTORY_URI}/a.bin`)).toEqual(bytes);
});

test('a full device reports the missing bytes', async () => {
  const { device } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(10 * KIB), { ownsSource: true });
  device.ports.files.capacityBytes = 4 * KIB;
  await expect(device.downloadFile(file.id)).rejects.toMatchObject({
    code: 'deviceFull',
    params: { missingBytes: 6 * KIB },
  });
});

test('an identical file at the destination is not downloaded again', async () => {
  const { device, providers } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB));
  device.ports.files.setFile(`${DIRECTORY_URI}/a.bin`, createBytes(KIB));
  expect(await saveToDirectory(device, [file])).toMatchObject([{ wasAlreadyPresent: true }]);
  expect(countDataRequests(providers[0], 'getChunk')).toBe(0);
});

test('a different file at the destination is not overwritten', async () => {
  const { device } = await createTestPool();
  const file = await device.uploadFile('a.bin', createBytes(KIB, 'pool'));
  device.ports.files.setFile(`${DIRECTORY_URI}/A.BIN`, createBytes(KIB, 'local'));
  expect(await saveToDirectory(device, [file])).toMatchObject([{ savedName: 'a (2).bin' }]);
});

test('two names that become one safe name are saved as two files', async () => {
  const { device } = await createTestPool();
  const files = [
    await device.uploadFile('a:b.bin', createBytes(1)),
    await device.uploadFile('a_b.bin', createBytes(2)),
  ];
  const results = await saveToDirectory(device, files);
  expect(results.map(({ savedName }) => savedName).sort()).toEqual(['a_b (2).bin', 'a_b.bin']);
});

test.each([
  ['../../x.txt', '.._.._x.txt'],
  ['..', '._'],
  ['a\\b\u0000.txt', 'a_b_.txt'],
  [`${'山'.repeat(200)}.jpg`, `${'山'.repeat(83)}.jpg`],
])('the local name of %j is safe', (name, expectedName) => {
  expect(toSafeLocalName(name)).toBe(expectedName);
});

test('a large old version of a small file waits for Wi-Fi', async () => {
  const { device } = await createTestPool();
  const { catalog, transfers } = device.engine;
  const oldVersion = { ...createVersion(), sizeBytes: 100 * MIB };
  const file = addFile(catalog, 'a.bin', { version: oldVersion });
  addVersion(catalog, file);
  device.ports.device.setState({ network: 'cellular' });

  const [id] = await transfers.enqueueDownloads([
    { fileId: file.id, versionId: oldVersion.id, destination: { kind: 'mediaLibrary' } },
  ]);

  expect(transfers.getWaitReason(device.getTransfer(id))).toBe('wifi');
});
