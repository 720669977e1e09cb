import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';
import type { Clock, SystemInfo } from '../../src/ports/device';

export const IS_ANDROID = Platform.OS === 'android';
export const IS_ALL_FILES_BUILD = IS_ANDROID && process.env.EXPO_PUBLIC_ALL_FILES_ACCESS === 'true';

export const ANDROID_10 = 29;
export const ANDROID_11 = 30;
export const ANDROID_13 = 33;

export function hasAndroidApiLevel(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}

export const systemInfo: SystemInfo = {
  platform: IS_ANDROID ? 'android' : 'ios',
  appVersion: nativeApplicationVersion ?? '',
  // `/sdcard` links to the current user's shared storage.
  downloadsDirectoryUri: IS_ALL_FILES_BUILD ? 'file:///sdcard/Download' : null,
};

export const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
