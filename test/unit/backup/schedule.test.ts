import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { MIB } from '../../../src/utils/bytes';
import { BackupHarness, createBackupPool } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { beforeDataPiece, countDataRequests, startTestDevice } from '../../support/test-pool';

async function startSecondDevice(harness, providers) {
  await harness.engine.poolIndex.sync();
  const second = new BackupHarness(await startTestDevice(providers));
  await second.device.connectAccount(providers[0]);
  return second;
}

test.each([
  {
    rule: { wifiOnly: true },
    unmet: { network: 'cellular' },
    met: { network: 'wifi' },
    state: 'wifi',
  },
  {
    rule: { chargingOnly: true },
    unmet: { isCharging: false },
    met: { isCharging: true },
    state: 'charging',
  },
])('a rule waits for $state and then runs by itself', async ({ rule, unmet, met, state }) => {
  const { harness } = await createBackupPool();
  harness.ports.device.setState(unmet);
  harness.takePhoto('a.jpg');

  await harness.runNewRule(rule);
  await harness.fireSchedule();
  expect(harness.getStatus()).toMatchObject({ state, counts: { waiting: 1 }, lastRunAt: null });

  harness.ports.device.setState(met);
  await harness.engine.backup.waitUntilIdle();
  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test('leaving Wi-Fi stops an upload at once, and it resumes without resending', async () => {
  const { harness, providers } = await createBackupPool();
  harness.takePhoto('a.jpg', {}, createBytes(4 * MIB));
  beforeDataPiece(providers[0], 2, () => harness.ports.device.setState({ network: 'cellular' }));

  await harness.runNewRule();
  await sleep(millisecondsInHour);
  expect(countDataRequests(providers[0], 'putChunk')).toBe(2);

  harness.ports.device.setState({ network: 'wifi' });
  await harness.engine.backup.waitUntilIdle();
  expect(countDataRequests(providers[0], 'putChunk')).toBe(5);
  expect(harness.getStatus().state).toBe('upToDate');
});

test('an edit of the conditions applies to the uploads that are already queued', async () => {
  const { harness, providers } = await createBackupPool();
  harness.takePhoto('a.jpg', {}, createBytes(2 * MIB));
  beforeDataPiece(providers[0], 2, () => harness.ports.device.setState({ network: 'cellular' }));
  const rule = await harness.runNewRule();

  await harness.runNewRule({ ...rule, wifiOnly: false });

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test('a rule runs again only after its interval', async () => {
  const { harness } = await createBackupPool();
  await harness.runNewRule({ intervalHours: 3 });
  harness.takePhoto('a.jpg');

  await sleep(2.9 * millisecondsInHour);
  expect(harness.listPoolNames()).toEqual([]);

  await sleep(0.2 * millisecondsInHour);
  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test.each([
  { cause: 'its interval has passed', offsetMs: millisecondsInHour },
  { cause: 'the clock was set back', offsetMs: -365 * millisecondsInDay },
])('a rule runs when the app opens after $cause', async ({ offsetMs }) => {
  const { harness, device } = await createBackupPool();
  await harness.runNewRule();
  harness.takePhoto('a.jpg');
  harness.ports.clockSkew.offsetMs = offsetMs;

  await device.restart();
  await harness.engine.backup.waitUntilIdle();

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test('a background run stops when its time is up, and the next one finishes the file', async () => {
  const { harness, device, providers } = await createBackupPool();
  await harness.runNewRule();
  harness.ports.device.setState({ isForeground: false });
  await device.restart();
  harness.takePhoto('a.jpg', {}, createBytes(4 * MIB));
  const expiry = new AbortController();
  beforeDataPiece(providers[0], 2, () => expiry.abort());

  await harness.fireSchedule(millisecondsInHour, expiry.signal);
  await sleep(millisecondsInHour);
  expect(harness.getStatus()).toMatchObject({ phase: 'idle', counts: { waiting: 1 } });
  expect(harness.listPoolNames()).toEqual([]);

  await harness.fireSchedule(0);
  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});

test('cancelling the queued uploads does not refill the queue', async () => {
  const { harness, providers } = await createBackupPool();
  const { transfers, backup } = harness.engine;
  harness.takePhotos(200);
  beforeDataPiece(providers[0], 1, () =>
    transfers.cancelTransfers(transfers.list.listTransfers().map(({ id }) => id)),
  );

  await harness.saveRule();
  await backup.waitUntilIdle();

  expect(harness.getStatus().counts.waiting).toBe(200);
});

test('removing a rule cancels its uploads and ends the schedule', async () => {
  const { harness, providers } = await createBackupPool();
  const setScheduleEnabled = vi.spyOn(harness.ports.background, 'setScheduleEnabled');
  harness.takePhoto('a.jpg');
  beforeDataPiece(providers[0], 1, () => harness.ports.device.setState({ network: 'cellular' }));
  const rule = await harness.runNewRule();

  await harness.engine.backup.removeRule(rule.id);

  expect(harness.engine.transfers.list.listTransfers()).toMatchObject([{ state: 'cancelled' }]);
  expect(setScheduleEnabled.mock.calls).toEqual([[true], [false]]);
});

test('the user is told once when a rule has not succeeded for three days', async () => {
  const { harness } = await createBackupPool();
  const alerts = harness.recordAlerts();
  await harness.runNewRule();
  harness.ports.device.setState({ network: 'cellular' });
  harness.takePhoto('a.jpg');

  await harness.fireSchedule(2 * millisecondsInDay);
  expect(alerts).toEqual([]);

  await harness.fireSchedule(millisecondsInDay);
  await harness.fireSchedule(millisecondsInDay);
  expect(alerts).toEqual([{ kind: 'backupStale' }]);
});

test('a rule with nothing new is not behind after days without Wi-Fi', async () => {
  const { harness } = await createBackupPool();
  harness.takePhoto('a.jpg');
  await harness.runNewRule();
  harness.ports.device.setState({ network: 'cellular' });

  await harness.fireSchedule(4 * millisecondsInDay);

  expect(harness.getStatus().isStale).toBe(false);
});

test('a new device is offered the rules, without their deletion, and does not run them unasked', async () => {
  const { harness, providers } = await createBackupPool();
  await harness.runNewRule({ intervalHours: 6, deleteLocalAfter: true });
  const second = await startSecondDevice(harness, providers);
  second.takePhoto('a.jpg');

  await second.fireSchedule(millisecondsInDay);

  expect(second.listPoolNames()).toEqual([]);
  expect(second.engine.backup.rules.listOfferedRules()).toMatchObject([
    { kind: 'camera', intervalHours: 6, deleteLocalAfter: false },
  ]);
});

test('removing a resumed rule does not stop it on the first device', async () => {
  const { harness, providers } = await createBackupPool();
  await harness.runNewRule();
  const second = await startSecondDevice(harness, providers);
  const rule = await second.runNewRule(second.engine.backup.rules.listOfferedRules()[0]);

  await second.engine.backup.removeRule(rule.id);
  await second.engine.poolIndex.sync();
  harness.takePhoto('a.jpg');
  await harness.fireSchedule();

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});
