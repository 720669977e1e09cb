import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../../src/ports/device';
import { IS_ANDROID } from './system';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification posted in the foreground is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function ensureNotificationChannel(): Promise<void> {
  if (!IS_ANDROID) return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tarn',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

export const notifications: Notifications = {
  async showNotification(id, { title, body }) {
    if (!(await ExpoNotifications.getPermissionsAsync()).granted) return;
    await ensureNotificationChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: IS_ANDROID ? { channelId: CHANNEL_ID } : null,
    });
  },
};
