import { expect, test } from 'vitest';
import { yieldToEventLoop } from '../../../src/utils/async';
import { yieldIfDue } from '../../../src/utils/time-slicer';

/** Time passes only through `runSteps` and `advanceTime`. */
function createHarness() {
  let time = 0;
  const clock = { getTime: () => time, getMonotonicTime: () => time };
  return {
    advanceTime: (durationMs) => (time += durationMs),
    async runSteps(stepCount, stepMs) {
      for (let step = 0; step < stepCount; step++) {
        await yieldIfDue(clock);
        time += stepMs;
      }
    },
  };
}

async function hasYieldedDuring(task) {
  let hasYielded = false;
  setTimeout(() => (hasYielded = true));
  await task();
  return hasYielded;
}

test('a loop within one time slice does not yield', async () => {
  const { runSteps } = createHarness();
  expect(await hasYieldedDuring(() => runSteps(10, 1))).toBe(false);
});

test('a loop longer than a time slice yields', async () => {
  const { runSteps } = createHarness();
  expect(await hasYieldedDuring(() => runSteps(20, 1))).toBe(true);
});

test('consecutive loops in one task share its time slice', async () => {
  const { runSteps } = createHarness();
  expect(await hasYieldedDuring(() => runSteps(10, 1).then(() => runSteps(10, 1)))).toBe(true);
});

test('idle time between tasks does not count against a time slice', async () => {
  const { runSteps, advanceTime } = createHarness();
  await runSteps(10, 1);
  await yieldToEventLoop();
  advanceTime(1000);
  expect(await hasYieldedDuring(() => runSteps(10, 1))).toBe(false);
});
