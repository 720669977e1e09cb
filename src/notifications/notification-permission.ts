import type { Core } from '../services/core';

/** Shows the system's permission prompt, at most once for each install and only in the foreground. */
export async function requestNotificationPermission({ ports, preferences }: Core): Promise<void> {
  if (preferences.getState().notificationPromptShown || !ports.device.getState().isForeground)
    return;
  await preferences.update({ notificationPromptShown: true });
  if ((await ports.permissions.getStatus('notifications')) === 'undetermined') {
    await ports.permissions.requestPermission('notifications');
  }
}
