import { millisecondsInMinute } from 'date-fns/constants';
import { vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { MemoryProvider } from '../../fakes/memory-provider';
import { createBytes } from '../../support/bytes';
import { createTestPool, startTestDevice } from '../../support/test-pool';

export const CONTENT = createBytes(2000);

/** One file, whose replicas are on the first `copies` accounts that have room. */
export async function createPoolWithFile(accountOptions, copies, content = CONTENT) {
  const pool = await createTestPool(accountOptions, { uploadRule: 'customOrder', copies });
  const file = await pool.device.uploadFile('a.bin', content);
  await pool.device.engine.poolIndex.sync();
  return { ...pool, engine: pool.device.engine, file };
}

/** A second device that is signed in to `signedInProviders` only. */
export async function startSecondDevice(providers, signedInProviders = providers) {
  const device = await startTestDevice(providers);
  for (const provider of signedInProviders) await device.connectAccount(provider);
  return device;
}

export async function addAccount(device, options = {}) {
  const provider = new MemoryProvider(options);
  device.providers.push(provider);
  return { provider, accountId: await device.connectAccount(provider) };
}

export function deleteReplicas(provider) {
  provider.listDataPaths().forEach((path) => provider.objects.delete(path));
}

export function corruptReplicas(provider) {
  provider.listDataPaths().forEach((path) => provider.flipBit(path));
}

export function listReplicaStates(device, file) {
  const [version] = device.engine.catalog.getVersions(file.id);
  return version.chunks.flatMap(({ replicas }) => replicas.map(({ state }) => state)).sort();
}

export function countReplicaObjects(providers) {
  return providers.map((provider) => provider.listDataPaths().length);
}

/** Long enough for unattended work to start, publish and delete what it replaced. */
export function waitForUnattendedWork() {
  return sleep(millisecondsInMinute);
}

/** Moves every clock without running the timers in between. */
export function advanceClocks(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
}
