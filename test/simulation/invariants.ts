import assert from 'node:assert/strict';
import { sleep } from '../../src/utils/async';
import { computeSha256 } from '../support/bytes';
import type { TestDevice } from '../support/test-device';
import type { World } from './world';

const MAX_SETTLE_ROUNDS = 12;
const SETTLE_ROUND_MS = 30_000;

const compareIds = (a, b) => (a.id < b.id ? -1 : 1);

function describePool({ engine: { catalog } }: TestDevice) {
  const files = catalog
    .listAllFiles()
    .map((file) => ({ ...file, versions: catalog.getVersions(file.id) }));
  return {
    folders: [...catalog.tree.listFolders()].sort(compareIds),
    files: files.sort(compareIds),
  };
}

function listVersionIds({ files }) {
  return files.flatMap((file) => file.versions.map(({ id }) => id));
}

/** Ends every fault and lets the devices run until their catalogs stop changing. */
async function settleDevices(world: World) {
  world.clearFaults();
  for (const device of world.devices) await world.restartDevice(device);
  const getSequences = () =>
    world.devices.map(({ engine }) => engine.catalog.records.sequence).join();
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round++) {
    const sequences = getSequences();
    await sleep(SETTLE_ROUND_MS);
    for (const device of world.devices) {
      await device.engine.poolIndex.runMaintenance();
      await world.unlockDevice(device);
      await device.engine.transfers.waitUntilIdle();
    }
    if (round > 0 && sequences === getSequences()) return;
  }
  assert.fail(`The catalogs still change after ${MAX_SETTLE_ROUNDS} rounds`);
}

/** A photo that left its device counts as reported stored. */
function listRequiredHashes(world: World) {
  const deletedPhotos = world.photos.filter(
    ({ device, assetId }) => !device.ports.mediaLibrary.assets.has(assetId),
  );
  const hashes = new Set([...world.storedHashes, ...deletedPhotos.map(({ sha256 }) => sha256)]);
  return [...hashes].filter((sha256) => !world.expendableHashes.has(sha256));
}

/** Returns the number of files that were downloaded and compared. */
export async function checkInvariants(world: World) {
  await settleDevices(world);
  const [firstDevice, secondDevice] = world.devices;
  const pool = describePool(firstDevice);
  assert.deepEqual(describePool(secondDevice), pool);

  // Both devices are lost. Any one account with an intact index must rebuild the tree.
  const identities = firstDevice.engine.accounts.listAccounts().map(({ identity }) => identity);
  const providers = world.providers.filter((_, index) => identities.includes(`user-${index}`));
  for (const device of world.devices) device.process.kill();
  const firstProvider = world.random.pickOne(providers);
  const newDevice = await world.startDevice([firstProvider]);
  if (!world.providersWithDamagedIndex.has(firstProvider))
    assert.deepEqual(describePool(newDevice), pool);

  for (const provider of providers.filter((other) => other !== firstProvider)) {
    await newDevice.connectAccount(provider);
    await world.unlockDevice(newDevice);
  }
  assert.deepEqual(listVersionIds(describePool(newDevice)), listVersionIds(pool));

  const versions = pool.files.flatMap((file) =>
    file.versions.map((version) => ({ ...version, fileId: file.id })),
  );
  const requiredHashes = listRequiredHashes(world);
  for (const sha256 of requiredHashes) {
    const version = versions.find((candidate) => candidate.sha256 === sha256);
    assert.ok(version, `The pool lost the content with hash ${sha256}`);
    assert.equal(computeSha256(await newDevice.downloadFile(version.fileId, version.id)), sha256);
  }
  assert.deepEqual(world.unexpectedErrors, []);
  return requiredHashes.length;
}
