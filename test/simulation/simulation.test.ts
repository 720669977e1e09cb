import { expect, test } from 'vitest';
import { runSimulation } from './simulation';

const SEED_COUNT = 25;

test('two devices converge and lose nothing through random actions and faults', async () => {
  let verifiedFileCount = 0;
  for (let seed = 0; seed < SEED_COUNT; seed++) verifiedFileCount += await runSimulation(seed);
  expect(verifiedFileCount).toBeGreaterThan(SEED_COUNT);
});
