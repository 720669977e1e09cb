import { applicationId } from 'expo-application';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as MediaLibrary from 'expo-media-library';
import * as Notifications from 'expo-notifications';
import { Linking, PermissionsAndroid } from 'react-native';
import { getAndroidModule } from '../../modules/tarn-files/android-module';
import { getIosModule } from '../../modules/tarn-files/ios-module';
import type { PermissionKind, Permissions, PermissionStatus } from '../../src/ports/device';
import { ensureNotificationChannel } from './notifications';
import {
  ANDROID_10,
  ANDROID_11,
  ANDROID_13,
  hasAndroidApiLevel,
  IS_ALL_FILES_BUILD,
  IS_ANDROID,
} from './system';

interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  showPrompt(): Promise<unknown>;
}

const MEDIA_TYPES: ('photo' | 'video')[] = ['photo', 'video'];

function toStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? 'granted' : 'denied';
}

function openAndroidSettings(kind: PermissionKind): Promise<unknown> {
  const data = `package:${applicationId}`;
  if (kind === 'notifications') {
    return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: { 'android.provider.extra.APP_PACKAGE': applicationId },
    });
  }
  if (kind === 'backgroundActivity') {
    return startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  }
  if (kind === 'allFiles' && hasAndroidApiLevel(ANDROID_11)) {
    return startActivityAsync(ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION, { data });
  }
  return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
}

async function openSettings(kind: PermissionKind): Promise<void> {
  await (IS_ANDROID ? openAndroidSettings(kind) : Linking.openSettings());
}

const media: PermissionHandler = {
  async getStatus() {
    const { status, accessPrivileges } = await MediaLibrary.getPermissionsAsync(false, MEDIA_TYPES);
    return accessPrivileges === 'limited' ? 'limited' : status;
  },
  showPrompt: async () =>
    (await media.getStatus()) === 'limited'
      ? MediaLibrary.presentPermissionsPicker(MEDIA_TYPES)
      : MediaLibrary.requestPermissionsAsync(false, MEDIA_TYPES),
};

const mediaWrite: PermissionHandler = {
  async getStatus() {
    if (hasAndroidApiLevel(ANDROID_11)) return 'unavailable';
    // Access to the library, even a limited one, includes adding to it.
    if (['granted', 'limited'].includes(await media.getStatus())) return 'granted';
    return (await MediaLibrary.getPermissionsAsync(true)).status;
  },
  showPrompt: () => MediaLibrary.requestPermissionsAsync(true),
};

const mediaLocation: PermissionHandler = {
  getStatus: async () =>
    hasAndroidApiLevel(ANDROID_10)
      ? toStatus(await PermissionsAndroid.check('android.permission.ACCESS_MEDIA_LOCATION'))
      : 'unavailable',
  showPrompt: () => PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION'),
};

const notifications: PermissionHandler = {
  async getStatus() {
    // Android reports `denied` before the first prompt, because notifications start disabled.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    const hasPrompt = !IS_ANDROID || hasAndroidApiLevel(ANDROID_13);
    return !granted && canAskAgain && hasPrompt ? 'undetermined' : toStatus(granted);
  },
  async showPrompt() {
    // Android shows no prompt until the app has a channel.
    await ensureNotificationChannel();
    await Notifications.requestPermissionsAsync();
  },
};

const backgroundActivity: PermissionHandler = {
  async getStatus() {
    if (IS_ANDROID) return (await isBatteryOptimizationEnabledAsync()) ? 'limited' : 'granted';
    // expo-background-task reports `Available` on every real device, whatever the setting.
    return toStatus(await getIosModule().isBackgroundRefreshEnabled());
  },
  showPrompt: () => openSettings('backgroundActivity'),
};

/** Before Android 11, the media permission covers all of shared storage. */
const allFiles: PermissionHandler = {
  async getStatus() {
    if (!IS_ALL_FILES_BUILD) return 'unavailable';
    if (!hasAndroidApiLevel(ANDROID_11)) return media.getStatus();
    return toStatus(getAndroidModule().hasAllFilesAccess());
  },
  showPrompt: () =>
    hasAndroidApiLevel(ANDROID_11) ? openSettings('allFiles') : media.showPrompt(),
};

const HANDLERS = { media, mediaWrite, mediaLocation, notifications, backgroundActivity, allFiles };

export const permissions: Permissions = {
  getStatus: (kind) => HANDLERS[kind].getStatus(),
  async requestPermission(kind) {
    const handler = HANDLERS[kind];
    const status = await handler.getStatus();
    if (status === 'granted' || status === 'unavailable') return status;
    await handler.showPrompt();
    return handler.getStatus();
  },
  openSettings,
};
