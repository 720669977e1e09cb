import { afterEach, beforeEach, expect, vi } from 'vitest';
import { Accounts } from '../../../src/services/accounts/accounts';
import { Catalog } from '../../../src/services/catalog/catalog';
import { Keyring } from '../../../src/services/encryption/keyring';
import { PoolIndex } from '../../../src/services/pool-index/pool-index';
import { Trash } from '../../../src/services/trash/trash';
import { sleep } from '../../../src/utils/async';
import { Emitter } from '../../../src/utils/emitter';
import { createFakePorts } from '../../fakes/fake-ports';
import { MemoryProvider } from '../../fakes/memory-provider';
import { testCrypto } from '../../support/test-device';
import { addFile, createVersion } from '../catalog/catalog-harness';

/** An account's credentials are its provider's index in this array. */
const providers = [];
const devices = [];

const descriptor = {
  type: 'webdav' as const,
  signIn: { kind: 'form' as const },
  openConnection: ({ providerIndex }) => providers[providerIndex].openConnection(),
};

/** Makes timers fire as soon as nothing else can run, and fails a test that reports a crash. */
export function setUpPoolTests() {
  beforeEach(() => void vi.useFakeTimers().setTimerTickMode('nextTimerAsync'));
  afterEach(async () => {
    const finished = devices.splice(0);
    await Promise.all(finished.map(stopDevice));
    vi.useRealTimers();
    expect(finished.flatMap(({ ports }) => ports.reportedErrors)).toEqual([]);
  });
}

export function createProviders(count) {
  const created = Array.from({ length: count }, () => new MemoryProvider());
  providers.push(...created);
  return created;
}

/** The index services without the transfer engine. Nothing syncs until the test asks or starts them. */
async function loadDevice(ports) {
  const alerts = new Emitter();
  const emittedAlerts = [];
  alerts.subscribe((alert) => emittedAlerts.push(alert));
  const catalog = new Catalog(ports);
  const accounts = new Accounts({ ports, catalog, alerts, getSnapshotBytes: () => 0 });
  const keyring = new Keyring({ ports, catalog, alerts });
  const poolIndex = new PoolIndex({ ports, catalog, accounts, keyring });
  const trash = new Trash({ ports, catalog, accounts, poolIndex });
  for (const service of [catalog, accounts, keyring, poolIndex]) await service.load();
  const device = { ports, catalog, accounts, keyring, poolIndex, trash, emittedAlerts };
  devices.push(device);
  return device;
}

async function stopDevice({ trash, poolIndex, accounts, catalog }) {
  trash.stop();
  await poolIndex.stop();
  await accounts.stop();
  await catalog.flush();
}

export async function restartDevice(device, whileStopped = () => {}) {
  await stopDevice(device);
  whileStopped();
  return loadDevice(device.ports);
}

export function connectProvider(device, provider) {
  const providerIndex = String(providers.indexOf(provider));
  return device.accounts.connectAccount({
    type: 'webdav',
    credentials: { providerIndex },
    identity: providerIndex,
    displayName: `Account ${providerIndex}`,
  });
}

/** A new device that signs in to each provider in turn, as Add account does. */
export async function createDevice(...signInProviders) {
  const device = await loadDevice(createFakePorts(testCrypto, [descriptor]));
  for (const provider of signInProviders) {
    await connectProvider(device, provider);
    await device.poolIndex.sync();
  }
  return device;
}

export function getAccountId(provider) {
  return [...provider.objects.keys()].find((path) => path.startsWith('accounts/')).split('/')[1];
}

/** Ends an outage, and does what the account monitor would then do. */
export function recoverProvider(device, provider) {
  provider.fault = null;
  provider.beforeRequest = undefined;
  device.accounts.recordQuota(getAccountId(provider), { totalBytes: null, usedBytes: null });
}

/** Stores one replica on each provider and returns the version, which is not yet recorded. */
export function storeVersion(replicaProviders) {
  const version = createVersion(undefined, replicaProviders.map(getAccountId));
  for (const { accountId, remoteId } of version.chunks[0].replicas) {
    const provider = replicaProviders.find((candidate) => getAccountId(candidate) === accountId);
    provider.objects.set(remoteId, { bytes: new Uint8Array(10_000), modifiedAt: Date.now() });
  }
  return version;
}

export async function publishFile(device, name, replicaProviders = []) {
  const file = addFile(device.catalog, name, { version: storeVersion(replicaProviders) });
  await device.poolIndex.runMaintenance();
  // Gives the next index file a later modification time.
  await sleep(1);
  return file;
}

export const getStatus = (device) => device.poolIndex.store.getState().status;

/** Oldest first. */
export function listIndexPaths(provider, namePrefix = '') {
  return [...provider.objects.keys()].filter((path) => path.includes(`/index/${namePrefix}`));
}

export function readStoredText(provider, paths = [...provider.objects.keys()]) {
  return paths.map((path) => Buffer.from(provider.objects.get(path).bytes).toString()).join('');
}
