import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { purgeItems, trashItems } from '../../../src/services/catalog/trash-bin';
import { planCompaction } from '../../../src/services/packs/compaction-plan';
import { decodePack, encodePack } from '../../../src/services/packs/pack-format';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import type { TestDevice } from '../../support/test-device';
import { countDataRequests, createTestPool, startTestDevice } from '../../support/test-pool';

const encodeText = (text: string) => new TextEncoder().encode(text);
const toRef = ({ id }) => ({ type: 'file', id }) as const;

/** Uploads a file and gives it the value "value of <name>". */
async function addValue(device: TestDevice, name: string) {
  const file = await device.uploadFile(name, encodeText(name));
  await device.engine.thumbnailPacks.putValue(file.sha256, encodeText(`value of ${name}`));
  return file;
}

async function readValue(device: TestDevice, { sha256 }) {
  const value = await device.engine.thumbnailPacks.readValue(sha256);
  return value && new TextDecoder().decode(value);
}

async function publishPacks({ engine }: TestDevice) {
  await engine.thumbnailPacks.flush();
  await engine.poolIndex.sync();
}

async function startNewDevice(providers, provider = providers[0]) {
  const device = await startTestDevice(providers);
  await device.connectAccount(provider);
  return device;
}

function isStoredInPlain(provider, text: string) {
  return [...provider.objects.values()].some(({ bytes }) => Buffer.from(bytes).includes(text));
}

test('a pack has the documented layout', () => {
  const values = new Map([
    ['aa'.repeat(32), Uint8Array.of(1, 2, 3)],
    ['bb'.repeat(32), new Uint8Array()],
  ]);
  const expectedHex = `54504b3100000002${'aa'.repeat(32)}00000003${'bb'.repeat(32)}00000000010203`;
  expect(Buffer.from(encodePack(values)).toString('hex')).toBe(expectedHex);
  expect(decodePack(Uint8Array.from(Buffer.from(expectedHex, 'hex')))).toEqual(values);
});

test('a new device reads the values from any one of four accounts', async () => {
  const { device, providers } = await createTestPool([{}, {}, {}, {}]);
  const file = await addValue(device, 'a');
  await sleep(millisecondsInMinute);

  for (const provider of providers) {
    expect(await readValue(await startNewDevice(providers, provider), file)).toBe('value of a');
  }
});

test('values that are read together share one download, also on mobile data', async () => {
  const { device, providers } = await createTestPool();
  const files = [await addValue(device, 'a'), await addValue(device, 'b')];
  await publishPacks(device);
  const newDevice = await startNewDevice(providers);
  newDevice.ports.device.setState({ network: 'cellular' });

  const values = await Promise.all(files.map((file) => readValue(newDevice, file)));
  expect(values).toEqual(['value of a', 'value of b']);
  expect(countDataRequests(providers[0], 'getChunk')).toBe(1);
});

test('a pack waits for Wi-Fi', async () => {
  const { device, providers } = await createTestPool();
  device.ports.device.setState({ network: 'cellular' });
  await addValue(device, 'a');
  await sleep(millisecondsInHour);
  expect(isStoredInPlain(providers[0], 'value of a')).toBe(false);

  device.ports.device.setState({ network: 'wifi' });
  await sleep(millisecondsInMinute);
  expect(isStoredInPlain(providers[0], 'value of a')).toBe(true);
});

test('a background run stores the pending values before it ends', async () => {
  const { device, providers } = await createTestPool();
  const file = await addValue(device, 'a');
  await device.engine.runBackgroundTask(new AbortController().signal);
  device.process.kill();
  expect(await readValue(await startNewDevice(providers), file)).toBe('value of a');
});

test('values beyond the size limit start another pack', async () => {
  const { device } = await createTestPool();
  const { thumbnailPacks } = device.engine;
  for (const name of ['a', 'b', 'c']) {
    const { sha256 } = await device.uploadFile(name, encodeText(name));
    await thumbnailPacks.putValue(sha256, new Uint8Array(0.75 * MIB));
  }
  await thumbnailPacks.flush();
  expect(thumbnailPacks.listPackIds()).toHaveLength(2);
});

test('a kill at any step of writing a pack loses no value and leaves one pack', async () => {
  for (let stepOffset = 1, wasKilled = true; wasKilled; stepOffset++) {
    const { device, providers } = await createTestPool();
    const file = await addValue(device, 'a');
    device.process.killAtStep = device.process.stepCount + stepOffset;
    await Promise.race([device.engine.thumbnailPacks.flush(), device.process.killed]);
    wasKilled = device.process.isKilled;

    await device.restart();
    await publishPacks(device);
    const newDevice = await startNewDevice(providers);
    expect(await readValue(newDevice, file), `step ${stepOffset}`).toBe('value of a');
    expect(newDevice.engine.catalog.listFiles('system'), `step ${stepOffset}`).toHaveLength(1);
    [device, newDevice].forEach(({ process }) => process.kill());
  }
}, 60_000);

test('a later value supersedes a packed one', async () => {
  const { device, providers } = await createTestPool();
  const file = await addValue(device, 'a');
  await publishPacks(device);
  await device.engine.thumbnailPacks.putValue(file.sha256, encodeText('revised'));
  await publishPacks(device);
  expect(await readValue(await startNewDevice(providers), file)).toBe('revised');
});

test('two devices that write at once read each other’s values', async () => {
  const { device, providers } = await createTestPool();
  const otherDevice = await startNewDevice(providers);
  const [fileA, fileB] = await Promise.all([addValue(device, 'a'), addValue(otherDevice, 'b')]);
  await Promise.all([device, otherDevice].map(publishPacks));
  await Promise.all([device, otherDevice].map(publishPacks));

  expect(await readValue(device, fileB)).toBe('value of b');
  expect(await readValue(otherDevice, fileA)).toBe('value of a');
});

test('two devices that compact at once end with one pack and lose nothing', async () => {
  const { device, providers } = await createTestPool();
  const [keptFile, purgedFile] = [await addValue(device, 'a'), await addValue(device, 'b')];
  await publishPacks(device);
  await purgeItems(device.engine.catalog, [toRef(purgedFile)]);
  await publishPacks(device);
  const devices = [device, await startNewDevice(providers)];

  for (let round = 0; round < 3; round++) {
    await Promise.all(devices.map(({ engine }) => engine.thumbnailPacks.compact()));
    await Promise.all(devices.map(publishPacks));
  }
  const newDevice = await startNewDevice(providers);
  expect(newDevice.engine.thumbnailPacks.listPackIds()).toHaveLength(1);
  expect(await readValue(newDevice, keptFile)).toBe('value of a');
});

test('the value of a purged file leaves the account, and that of a trashed file stays', async () => {
  const { device, providers } = await createTestPool();
  const [trashedFile, purgedFile] = [await addValue(device, 'a'), await addValue(device, 'b')];
  await publishPacks(device);
  await trashItems(device.engine.catalog, [toRef(trashedFile)]);
  await purgeItems(device.engine.catalog, [toRef(purgedFile)]);
  await sleep(millisecondsInHour);

  expect(isStoredInPlain(providers[0], 'value of a')).toBe(true);
  expect(isStoredInPlain(providers[0], 'value of b')).toBe(false);
});

test('setting a password encrypts the existing packs', async () => {
  const { device, providers } = await createTestPool();
  const file = await addValue(device, 'a');
  await publishPacks(device);
  await device.engine.keyring.setUp('correct horse');
  await sleep(millisecondsInHour);

  expect(isStoredInPlain(providers[0], 'value of a')).toBe(false);
  expect(await readValue(device, file)).toBe('value of a');
});

test('packs stay encrypted after encryption is turned off', async () => {
  const { device } = await createTestPool();
  await device.engine.keyring.setUp('correct horse');
  await addValue(device, 'a');
  await device.engine.keyring.setEnabled(false, 'correct horse');
  await publishPacks(device);
  expect(device.engine.catalog.listFiles('system')).toMatchObject([{ encrypted: true }]);
});

test('small packs are merged only once there are eight', () => {
  const createPacks = (length: number) =>
    Array.from({ length }, (_, id) => ({
      id: `${id}`,
      sizeBytes: 1000,
      liveCount: 30,
      isStale: false,
    }));
  expect(planCompaction(createPacks(7))).toEqual([]);
  expect(planCompaction(createPacks(8)).map((group) => group.length)).toEqual([4, 4]);
});
