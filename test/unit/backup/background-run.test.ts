import { describe, expect, test } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { createBackupPool } from '../../support/backup-harness';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Starts a run that expires after a minute, with a new photo and an account that never answers. */
async function startRunWithDeadAccount() {
  const { harness, providers, accountIds } = await createBackupPool([{}, {}]);
  await harness.runNewRule();
  harness.ports.device.setState({ isForeground: false });
  providers[1].beforeRequest = () => sleep(HOUR_MS);
  harness.takePhoto('a.jpg');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), MINUTE_MS);
  return { harness, accountIds, run: harness.fireSchedule(HOUR_MS, controller.signal) };
}

describe('a background run with a dead account', () => {
  test('stores and publishes on the other account', async () => {
    const { harness, accountIds } = await startRunWithDeadAccount();

    await sleep(MINUTE_MS);

    expect(harness.listPoolNames()).toEqual(['a.jpg']);
    const [file] = harness.listPoolFiles();
    expect(harness.engine.poolIndex.isFilePublished(file.id, [accountIds[0]])).toBe(true);
  });

  test('ends after it expires', async () => {
    const { run } = await startRunWithDeadAccount();

    const outcome = await Promise.race([run.then(() => 'ended'), sleep(2 * MINUTE_MS)]);

    expect(outcome).toBe('ended');
  });
});
