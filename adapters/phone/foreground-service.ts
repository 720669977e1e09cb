/** Android's `dataSync` foreground service. On iOS it delays suspension by about 30 seconds. */
import BackgroundService from 'react-native-background-actions';
import type { NotificationText } from '../../src/ports/device';
import { sleep } from '../../src/utils/async';
import { deviceState } from './device-state';
import { createMutex } from './mutex';
import { clock } from './system';

/** Android 15 stops the service after 6 hours in the background and does not tell JavaScript. */
const MAX_BACKGROUND_DURATION_MS = 5.9 * 60 * 60_000;
const START_TIMEOUT_MS = 5000;

const runExclusive = createMutex();
let backgroundSince = 0;
let shownContent = '';

function createNotificationOptions({ title, body }: NotificationText, progress: number) {
  return {
    taskTitle: title,
    taskDesc: body,
    progressBar: { max: 100, value: Math.floor(progress * 100) },
  };
}

type NotificationOptions = ReturnType<typeof createNotificationOptions>;

/** Resolves once the task runs: Android kills an app that stops the service before that. */
function startService(options: NotificationOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const runTask = () => {
      resolve();
      // The service runs until `BackgroundService.stop`.
      return new Promise<void>(() => {});
    };
    BackgroundService.start(runTask, {
      ...options,
      taskName: 'TarnTransfers',
      // The expo-notifications config plugin generates this drawable.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['dataSync'],
    })
      // When the system refuses the service, the task never runs and no error is reported.
      .then(() => sleep(START_TIMEOUT_MS))
      .then(resolve, reject);
  });
}

async function stopService(): Promise<void> {
  if (BackgroundService.isRunning()) await BackgroundService.stop();
}

async function updateService(options: NotificationOptions): Promise<void> {
  const { isForeground } = deviceState.getState();
  const content = JSON.stringify(options);
  if (!BackgroundService.isRunning()) {
    // Android 12 and later refuse to start the service from the background.
    if (isForeground) await startService(options);
  } else if (
    !isForeground &&
    clock.getMonotonicTime() - backgroundSince > MAX_BACKGROUND_DURATION_MS
  ) {
    await stopService();
  } else if (content !== shownContent) {
    await BackgroundService.updateNotification(options);
  }
  shownContent = content;
}

export function showProgress(text: NotificationText, progress: number): Promise<void> {
  return runExclusive(() => updateService(createNotificationOptions(text, progress)));
}

export function hideProgress(): Promise<void> {
  return runExclusive(stopService);
}

deviceState.subscribe((_state, previousState) => {
  if (previousState.isForeground) backgroundSince = clock.getMonotonicTime();
});
BackgroundService.on('expiration', () => void hideProgress());
