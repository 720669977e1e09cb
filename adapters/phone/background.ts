import * as BackgroundTask from 'expo-background-task';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { defineTask } from 'expo-task-manager';
import type { BackgroundExecution } from '../../src/ports/device';
import { refreshDeviceState } from './device-state';
import { hideProgress, showProgress } from './foreground-service';
import { createWindowFlagSetter } from './window-flag';

const TASK_NAME = 'tarn-background-work';
const KEEP_AWAKE_TAG = 'tarn-transfers';
/** The systems' minimum. The engine decides which backup rules are due. */
const TASK_INTERVAL_MINUTES = 15;
/** Android ends the worker after 10 minutes without notifying JavaScript. */
const TASK_TIMEOUT_MS = 8 * 60_000;

/** Must be called while the entry point loads: a headless start mounts no component. */
export function defineBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<void>,
  reportCrash: (error: unknown) => void,
): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
    const expiration = BackgroundTask.addExpirationListener(() => controller.abort());
    try {
      await refreshDeviceState();
      await runTask(controller.signal);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportCrash(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      expiration.remove();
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
