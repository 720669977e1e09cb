import { ignoreExpectedError } from '../../src/services/common/errors';
import { sleep } from '../../src/utils/async';
import { FAULTS } from './faults';
import { checkInvariants } from './invariants';
import { USER_ACTIONS } from './user-actions';
import { VirtualClock } from './virtual-clock';
import { World } from './world';

const STEP_COUNT = 30;
/** Short pauses leave work in flight when the next action begins. */
const PAUSES_MS = [0, 50, 800, 6000];
const ACTIONS = { ...USER_ACTIONS, ...FAULTS };
const FREQUENT_ACTIONS = [
  'uploadFile',
  'uploadFile',
  'editFile',
  'backUpPhoto',
  'scheduleKill',
  'clearFaults',
];
const WEIGHTED_ACTION_NAMES = [...Object.keys(ACTIONS), ...FREQUENT_ACTIONS, ...FREQUENT_ACTIONS];

async function runSteps(world: World, trace: string[]) {
  const { random, devices } = world;
  await world.setUp();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickOne(devices);
    while (device.process.isKilled) await world.restartDevice(device);
    const name = stepIndex === 0 ? 'uploadFile' : random.pickOne(WEIGHTED_ACTION_NAMES);
    trace.push(`${devices.indexOf(device)}:${name}`);
    // Not awaited: the action races with later ones, and never settles if its process is killed.
    void (async () => ACTIONS[name](world, device))().catch(ignoreExpectedError(device.ports));
    await sleep(random.pickOne(PAUSES_MS));
  }
  return checkInvariants(world);
}

/** Runs one deterministic history. Returns the number of files that came back identical. */
export async function runSimulation(seed: number): Promise<number> {
  const clock = new VirtualClock();
  const restoreTimers = clock.install();
  const trace: string[] = [];
  try {
    return await clock.runUntilSettled(runSteps(new World(seed), trace));
  } catch (cause) {
    throw new Error(`Seed ${seed} failed after ${trace.join(' ')}`, { cause });
  } finally {
    restoreTimers();
  }
}
