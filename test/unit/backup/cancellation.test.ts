import { expect, test } from 'vitest';
import { sleep } from '../../../src/utils/async';
import { createBackupPool } from '../../support/backup-harness';
import { beforeDataPiece } from '../../support/test-pool';

const HALF_INTERVAL_MS = 30 * 60_000;

test("a cancelled upload is not queued again before the rule's next interval", async () => {
  const { harness, providers } = await createBackupPool();
  const { transfers } = harness.engine;
  harness.takePhoto('a.jpg');
  beforeDataPiece(providers[0], 1, () => {
    providers[0].latencyMs = 1000;
    void transfers.cancelTransfers(transfers.list.listIds('running'));
  });
  providers[0].pieceBytes = 100;

  await harness.runNewRule();
  await sleep(HALF_INTERVAL_MS);

  expect(harness.listPoolNames()).toEqual([]);
});
