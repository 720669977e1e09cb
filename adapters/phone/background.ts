import * as BackgroundTask from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defineTask } from 'expo-task-manager';
import PQueue from 'p-queue';
import type { BackgroundExecution } from '../../src/ports/device';
import { refreshDeviceState } from './device-state';
import { hideProgress, showProgress } from './foreground-service';
import { IS_ANDROID } from './system';
import { createWindowFlagSetter } from './window-flag';

const TASK_NAME = 'tarn-background-work';
const KEEP_AWAKE_TAG = 'tarn-transfers';
/** The systems' minimum. The engine decides which backup rules are due. */
const TASK_INTERVAL_MINUTES = 15;
/**
 * Android ends a task after 10 minutes and iOS after a few. Neither notifies JavaScript:
 * expo-background-task discards its own expiration event.
 */
const TASK_TIMEOUT_MS = (IS_ANDROID ? 8 : 4) * 60_000;

/** Must be called while the entry point loads: a headless start mounts no component. */
export function defineBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  reportCrash: (error: unknown) => void,
): void {
  const runQueue = new PQueue({ concurrency: 1 });
  let latestController: AbortController | undefined;

  defineTask(TASK_NAME, async () => {
    // A run that the system suspended resumes when the process wakes for the next one.
    latestController?.abort();
    const controller = new AbortController();
    latestController = controller;
    const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
    try {
      await runQueue.add(async () => {
        await refreshDeviceState();
        await runTask(controller.signal);
      });
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportCrash(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      // On iOS, the result of an earlier run would also complete the system's present task.
      await runQueue.onIdle();
    }
  });
}

export const background: BackgroundExecution = {
  setScheduleEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
  setKeepAwake: createWindowFlagSetter({
    enable: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
    disable: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  }),
  showProgress,
  hideProgress,
};
