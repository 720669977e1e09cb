import { t } from 'i18next';
import type { NotificationText } from '../ports/device';
import type { Alert } from '../services/alerts';

/** A newer notification replaces an older one with the same id. */
export function getNotificationId(alert: Alert): string {
  return alert.kind === 'accountNeedsReauth' ? `${alert.kind}-${alert.accountId}` : alert.kind;
}

/** With `isLockEnabled`, the text names no account or file. */
export function translateAlert(alert: Alert, isLockEnabled: boolean): NotificationText {
  switch (alert.kind) {
    case 'accountNeedsReauth':
      return {
        title: t('alerts.reauthTitle'),
        body: isLockEnabled
          ? t('alerts.reauthBodyPrivate')
          : t('alerts.reauthBody', { label: alert.label }),
      };
    case 'backupStale':
      return { title: t('alerts.backupStaleTitle'), body: t('alerts.backupStaleBody') };
    case 'freeUpReady':
      return {
        title: t('alerts.freeUpTitle'),
        body: t('alerts.freeUpBody', { count: alert.count }),
      };
    case 'filesUnrepairable':
      return {
        title: t('alerts.unrepairableTitle'),
        body: t('alerts.unrepairableBody', { count: alert.count }),
      };
    case 'passwordNeeded':
      return { title: t('alerts.passwordTitle'), body: t('alerts.passwordBody') };
  }
}
