import { expect, onTestFinished, vi } from 'vitest';
import type { Settings } from '../../src/services/settings/pool-settings';
import type { FakePorts } from '../fakes/fake-ports';
import { MemoryProvider, type MemoryProviderOptions } from '../fakes/memory-provider';
import { TestDevice } from './test-device';

/** Fake timers that jump ahead whenever the test is waiting, so that backoff costs no real time. */
function enableVirtualTime() {
  if (vi.isFakeTimers()) return;
  vi.useFakeTimers().setTimerTickMode('nextTimerAsync');
  onTestFinished(() => void vi.useRealTimers());
}

/** Starts a device with no account. The test fails if the engine reports a programming error. */
export async function startTestDevice(
  providers: MemoryProvider[],
  preparePorts?: (ports: FakePorts) => void,
) {
  enableVirtualTime();
  const device = new TestDevice(providers);
  preparePorts?.(device.ports);
  onTestFinished(() => {
    device.process.kill();
    expect(device.ports.reportedErrors).toEqual([]);
  });
  await device.restart();
  return device;
}

/** Starts a device that is connected to one new account for each element of `accountOptions`. */
export async function createTestPool(
  accountOptions: MemoryProviderOptions[] = [{}],
  settings: Partial<Settings> = {},
) {
  const providers = accountOptions.map((options) => new MemoryProvider(options));
  const device = await startTestDevice(providers);
  const accountIds: string[] = [];
  for (const provider of providers) accountIds.push(await device.connectAccount(provider));
  device.engine.settings.update(settings);
  await device.engine.catalog.flush();
  return { device, providers, accountIds };
}

/** Calls `action` just before the provider receives its `pieceNumber`th piece of replica data. */
export function beforeDataPiece(
  provider: MemoryProvider,
  pieceNumber: number,
  action: () => unknown,
) {
  let pieceCount = 0;
  provider.beforeRequest = ({ operation, path }) => {
    if (operation === 'putChunk' && path.includes('/data/') && ++pieceCount === pieceNumber)
      action();
  };
}

export function countDataRequests(provider: MemoryProvider, operation: string) {
  return provider.requests.filter(
    (request) => request.operation === operation && request.path.includes('/data/'),
  ).length;
}
