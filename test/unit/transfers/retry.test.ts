import { millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { retryTransfers } from '../../../src/services/transfers/retry-transfers';
import { sleep } from '../../../src/utils/async';
import { KIB } from '../../../src/utils/bytes';
import { createBackupPool } from '../../support/backup-harness';
import { createBytes } from '../../support/bytes';
import { createTestPool } from '../../support/test-pool';

/** Long enough for the next scheduled probe to be minutes away. */
const OUTAGE_MS = 45 * millisecondsInMinute;

test('a retry after an outage does not wait for the next probe', async () => {
  const { device, providers } = await createTestPool();
  providers[0].fault = 'unreachable';
  const { id } = await device.enqueueUpload('a.bin', createBytes(KIB));
  await sleep(OUTAGE_MS);
  providers[0].fault = null;

  await retryTransfers(device.engine, [id]);
  await sleep(1000);

  expect(device.getTransfer(id).state).toBe('done');
});

test('"Back up now" after an outage does not wait for the next probe', async () => {
  const { harness, providers } = await createBackupPool();
  providers[0].fault = 'unreachable';
  harness.takePhoto('a.jpg');
  await harness.runNewRule();
  await sleep(OUTAGE_MS);
  providers[0].fault = null;

  await harness.engine.backup.backUpNow();
  await sleep(1000);

  expect(harness.listPoolNames()).toEqual(['a.jpg']);
});
