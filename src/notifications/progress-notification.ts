import { t } from 'i18next';
import { formatDuration, joinDetails } from '../i18n/format';
import type { NotificationText } from '../ports/device';
import type { Engine } from '../services/engine';
import { getProgress } from '../services/transfers/transfer';
import { createThrottle } from '../utils/throttle';
import { requestNotificationPermission } from './notification-permission';

const UPDATE_INTERVAL_MS = 1000;
/** A shorter transfer does not justify the permission prompt. */
const PERMISSION_DELAY_MS = 3000;
// Android cannot restart the foreground service from the background, so the service outlasts the
// gap between two batches and a short loss of the network.
const IDLE_TIMEOUT_MS = 3000;
const WAITING_TIMEOUT_MS = 5 * 60_000;

/** Names no file, because the lock screen shows it. */
function getProgressText({ transfers, transferRates }: Engine): NotificationText {
  const { running, queued } = transfers.list.summaryStore.getState().counts;
  const timeLeftMs = transferRates.getTimeLeftMs();
  if (running + queued === 0) return { title: t('transfers.notification.finishing'), body: '' };
  return {
    title: running > 0 ? t('transfers.notification.running') : t('transfers.notification.waiting'),
    body: joinDetails(
      t('transfers.filesLeft', { count: running + queued }),
      timeLeftMs !== null && t('transfers.timeLeft', { duration: formatDuration(timeLeftMs) }),
    ),
  };
}

/** Runs Android's foreground service, which lets transfers continue with the screen off. */
export function startProgressNotification(engine: Engine): void {
  const { ports, transfers, poolIndex } = engine;
  const { summaryStore } = transfers.list;
  let run: { startedAt: number; lastActiveAt: number } | null = null;

  function getTimeoutMs(): number {
    const isWaiting =
      summaryStore.getState().counts.queued > 0 && !transfers.controls.getState().isPausedAll;
    return isWaiting ? WAITING_TIMEOUT_MS : IDLE_TIMEOUT_MS;
  }

  async function hideNotification() {
    run = null;
    try {
      // In the background, timers stop with the service, so the index cannot be published later.
      if (!ports.device.getState().isForeground) await poolIndex.sync();
    } finally {
      if (!run) await ports.background.hideProgress();
    }
  }

  function updateNotification() {
    if (!run) return;
    const summary = summaryStore.getState();
    const now = ports.clock.getMonotonicTime();
    if (summary.counts.running > 0) run.lastActiveAt = now;
    if (now - run.lastActiveAt >= getTimeoutMs()) {
      hideNotification().catch(ports.reportCrash);
      return;
    }
    // If the system refuses the service, transfers still run while the app is open.
    ports.background.showProgress(getProgressText(engine), getProgress(summary)).catch(() => {});
    if (run.lastActiveAt - run.startedAt >= PERMISSION_DELAY_MS) {
      requestNotificationPermission(engine).catch(ports.reportCrash);
    }
    notificationUpdate.schedule();
  }

  const notificationUpdate = createThrottle(updateNotification, UPDATE_INTERVAL_MS);
  summaryStore.subscribe(({ counts }) => {
    if (run || counts.running === 0) return;
    const now = ports.clock.getMonotonicTime();
    run = { startedAt: now, lastActiveAt: now };
    notificationUpdate.flush();
  });
}
