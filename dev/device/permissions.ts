import type { PermissionKind, Permissions, PermissionStatus } from '../../src/ports/device';
import { deviceStore } from './device-store';
import { showSystemDialog } from './system-dialog';

const PROMPT_TITLES: Record<PermissionKind, string> = {
  media: 'Allow Tarn to access photos and videos?',
  mediaWrite: 'Allow Tarn to add to your photos?',
  mediaLocation: 'Allow Tarn to read where photos were taken?',
  notifications: 'Allow Tarn to send notifications?',
  backgroundActivity: 'Allow Tarn to run in the background?',
  allFiles: 'Allow Tarn to access all files?',
};

export function getPermission(kind: PermissionKind): PermissionStatus {
  return deviceStore.getState().permissions[kind];
}

export function setPermission(kind: PermissionKind, status: PermissionStatus): void {
  deviceStore.setState((state) => ({ permissions: { ...state.permissions, [kind]: status } }));
}

async function promptForPermission(kind: PermissionKind, message?: string): Promise<void> {
  const status = await showSystemDialog<PermissionStatus>({
    title: PROMPT_TITLES[kind],
    message,
    choices: {
      Allow: 'granted',
      ...(kind === 'media' && { 'Limit access': 'limited' }),
      Deny: 'denied',
    },
  });
  if (status) setPermission(kind, status);
}

export const permissions: Permissions = {
  getStatus: async (kind) => getPermission(kind),

  async requestPermission(kind) {
    if (getPermission(kind) === 'undetermined') await promptForPermission(kind);
    return getPermission(kind);
  },

  // As on a device, this resolves at once and the app is in the background until settings close.
  async openSettings(kind) {
    deviceStore.setState({ isForeground: false });
    void promptForPermission(kind, 'System settings').then(() =>
      deviceStore.setState({ isForeground: true }),
    );
  },
};
