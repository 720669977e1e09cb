import { getLocales } from 'expo-localization';
import { applyLocale } from '../i18n/i18n';
import { resolveLocale } from '../i18n/languages';
import type { Engine } from '../services/engine';
import { getNotificationId, translateAlert } from './alert-notification';
import { requestNotificationPermission } from './notification-permission';
import { startProgressNotification } from './progress-notification';

/** Posts alerts and transfer progress in the user's language. It needs no mounted screen. */
export function startNotifications(engine: Engine): void {
  const { alerts, ports, preferences } = engine;
  const updateLocale = () =>
    applyLocale(resolveLocale(preferences.getState().language, getLocales()));
  updateLocale();
  preferences.subscribe(updateLocale);
  startProgressNotification(engine);

  alerts.subscribe((alert) => {
    const text = translateAlert(alert, preferences.getState().lockEnabled);
    requestNotificationPermission(engine)
      .then(() => ports.notifications.showNotification(getNotificationId(alert), text))
      .catch(ports.reportCrash);
  });
}
