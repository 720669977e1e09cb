import type {
  BackgroundExecution,
  DeviceAuthentication,
  Notifications,
} from '../../src/ports/device';
import { deviceStore } from './device-store';
import { getPermission } from './permissions';
import { showSystemDialog } from './system-dialog';

export const notifications: Notifications = {
  async showNotification(id, text) {
    if (getPermission('notifications') !== 'granted') return;
    deviceStore.setState((state) => ({
      notifications: [{ id, ...text }, ...state.notifications.filter((shown) => shown.id !== id)],
    }));
  },
};

export const background: BackgroundExecution = {
  // Only the panel and tests run the background task.
  setScheduleEnabled: async () => undefined,
  async setKeepAwake(isKeepAwakeEnabled) {
    deviceStore.setState({ isKeepAwakeEnabled });
  },
  async showProgress(text, progress) {
    deviceStore.setState({ progressNotification: { ...text, progress } });
  },
  async hideProgress() {
    deviceStore.setState({ progressNotification: null });
  },
};

export const authentication: DeviceAuthentication = {
  isAvailable: async () => deviceStore.getState().isAuthenticationEnrolled,

  async authenticateUser(promptMessage) {
    const isAuthenticated = await showSystemDialog({
      title: 'Verify your identity',
      message: promptMessage,
      choices: { 'Use fingerprint': true, 'Use passcode': true, Cancel: false },
    });
    return isAuthenticated ?? false;
  },

  async setScreenPrivacy(isScreenPrivacyEnabled) {
    deviceStore.setState({ isScreenPrivacyEnabled });
  },
};
