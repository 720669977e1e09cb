import { getLocales } from 'expo-localization';
import { applyLocale } from '../i18n/i18n';
import { resolveLocale } from '../i18n/languages';
import type { Engine } from '../services/engine';
import { getNotificationId, translateAlert } from './alert-notification';

/** Posts the engine's alerts in the user's language. It needs no mounted screen. */
export function startNotifications({ alerts, ports, preferences }: Engine): void {
  const updateLocale = () =>
    applyLocale(resolveLocale(preferences.getState().language, getLocales()));
  updateLocale();
  preferences.subscribe(updateLocale);

  alerts.subscribe((alert) => {
    const text = translateAlert(alert, preferences.getState().lockEnabled);
    ports.notifications.showNotification(getNotificationId(alert), text).catch(ports.reportCrash);
  });
}
