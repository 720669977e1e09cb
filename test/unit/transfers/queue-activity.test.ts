import { describe, expect, test, vi } from 'vitest';
import '../../../src/i18n/i18n';
import { startProgressNotification } from '../../../src/notifications/progress-notification';
import { RateEstimator } from '../../../src/services/transfers/rate-estimator';
import { sleep } from '../../../src/utils/async';
import { KIB, MIB } from '../../../src/utils/bytes';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

/** Returns one second into an upload of 20 KB that advances by 1 KB a second. */
async function startSlowUpload(settings = {}) {
  const { device, providers } = await createTestPool(
    [{ latencyMs: 1000, pieceBytes: KIB }],
    settings,
  );
  const { engine, ports } = device;
  for (const name of Object.keys(ports.background)) vi.spyOn(ports.background, name);
  startProgressNotification(engine);
  const { id } = await device.enqueueUpload('private.bin', createBytes(20 * KIB));
  await sleep(1000);
  return { engine, ports, background: ports.background, provider: providers[0], id };
}

describe('keep-awake', () => {
  test('lasts as long as a boosted transfer', async () => {
    const { engine, background, id } = await startSlowUpload({ boost: true });
    expect(background.setKeepAwake.mock.calls).toEqual([[true]]);
    await engine.transfers.waitForTransfer(id);
    await sleep(1000);
    expect(background.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  test('follows the boost setting during a transfer', async () => {
    const { engine, background } = await startSlowUpload();
    expect(background.setKeepAwake).not.toHaveBeenCalled();
    engine.settings.update({ boost: true });
    expect(background.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('ends while the queue waits for the network', async () => {
    const { ports, background } = await startSlowUpload({ boost: true });
    ports.device.setState({ network: 'offline' });
    await sleep(2000);
    expect(background.setKeepAwake).toHaveBeenLastCalledWith(false);
  });
});

describe('the progress notification', () => {
  test('shows the file count and the time left', async () => {
    const { background } = await startSlowUpload();
    await sleep(10_000);
    const [text, progress] = background.showProgress.mock.lastCall;
    expect(text.body).toMatch(/^1\sfile\sleft · \d+\ssec\sleft$/);
    expect(progress).toBeCloseTo(0.5, 0.5);
  });

  test('is hidden in the background only after the index is published', async () => {
    const { engine, ports, background, id } = await startSlowUpload();
    ports.device.setState({ isForeground: false });
    const { fileId } = await engine.transfers.waitForTransfer(id);
    await new Promise((resolve) => background.hideProgress.mockImplementation(resolve));
    const accountIds = engine.accounts.listAccounts().map((account) => account.id);
    expect(engine.poolIndex.isFilePublished(fileId, accountIds)).toBe(true);
  });

  test.each([
    [1, 0],
    [10, 1],
  ])('after %d minutes offline has been hidden %d times', async (minuteCount, expectedCount) => {
    const { ports, background } = await startSlowUpload();
    ports.device.setState({ network: 'offline' });
    await sleep(minuteCount * 60_000);
    expect(background.hideProgress).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not stop the transfer when the system refuses it', async () => {
    const { engine, background, id } = await startSlowUpload();
    background.showProgress.mockRejectedValue(new Error('Foreground service not allowed'));
    await expect(engine.transfers.waitForTransfer(id)).resolves.toMatchObject({ state: 'done' });
  });

  test('requests the permission once', async () => {
    const { engine, ports, id } = await startSlowUpload();
    ports.permissionStatuses.notifications = 'undetermined';
    const requestPermission = vi.spyOn(ports.permissions, 'requestPermission');
    await engine.transfers.waitForTransfer(id);
    expect(requestPermission.mock.calls).toEqual([['notifications']]);
  });
});

test('quotas are read again when the queue drains', async () => {
  const { engine, provider, id } = await startSlowUpload();
  provider.quotaBytes = 50 * MIB;
  await engine.transfers.waitForTransfer(id);
  await sleep(10_000);
  expect(engine.accounts.listAccounts()[0].quotaBytes).toBe(50 * MIB);
});

test('the speed stays steady when pieces arrive 20 seconds apart', async () => {
  const { device, providers } = await createTestPool([{ pieceBytes: 20 * KIB }]);
  providers[0].latencyMs = 20_000;
  await device.enqueueUpload('slow.bin', createBytes(400 * KIB));
  await sleep(200_000);
  const { history } = device.engine.throughput.store.getState();
  expect(new Set(history.map(Math.round))).toEqual(new Set([KIB]));
});

test('a transfer is listed only under its current state', async () => {
  const { engine, id } = await startSlowUpload();
  await engine.transfers.pauseTransfers([id]);
  const idLists = ['queued', 'running', 'paused'].map((state) =>
    engine.transfers.list.listIds(state),
  );
  expect(idLists).toEqual([[], [], [id]]);
});

describe('a rate estimate', () => {
  function estimateRate(...samples) {
    const estimator = new RateEstimator();
    samples.forEach(([seconds, byteCount]) => estimator.addSample(seconds * 1000, byteCount));
    return estimator.getBytesPerSecond();
  }

  test('follows the recent speed, even when pieces are a minute apart', () => {
    expect(estimateRate([0, 0], [1, 9000], [61, 9600])).toBe(10);
  });

  test('starts again when the progress is reset', () => {
    expect(estimateRate([0, 0], [1, 9000], [2, 0])).toBeNull();
  });
});
