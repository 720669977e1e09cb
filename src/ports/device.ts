export type Unsubscribe = () => void;

/** A value that the system changes. A zustand store satisfies it. */
export interface Observable<T> {
  getState(): T;
  subscribe(listener: (state: T, previousState: T) => void): Unsubscribe;
}

export interface DeviceState {
  /** `wifi` is any unmetered link and `cellular` any metered one. */
  network: 'wifi' | 'cellular' | 'offline';
  isCharging: boolean;
  isForeground: boolean;
}

export interface Clock {
  /** Epoch milliseconds. The user can set this clock to any value. */
  getTime(): number;
  /** Milliseconds that never decrease. May stand still while the device sleeps. */
  getMonotonicTime(): number;
}

/** `media` allows reading the photo library, and `mediaWrite` adding to it. */
export type PermissionKind =
  'media' | 'mediaWrite' | 'mediaLocation' | 'notifications' | 'backgroundActivity' | 'allFiles';

/**
 * `unavailable` means that this system or build has no such permission. `limited` is access to
 * selected photos for `media`, and Android's default battery optimisation for `backgroundActivity`,
 * under which scheduled runs still happen but may be late.
 */
export type PermissionStatus = 'granted' | 'limited' | 'denied' | 'undetermined' | 'unavailable';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(kind: PermissionKind): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifications {
  /** Replaces an earlier notification with the same `id`. Does nothing without the permission. */
  showNotification(id: string, text: NotificationText): Promise<void>;
}

export interface BackgroundExecution {
  /** Registers or unregisters the periodic task, which calls `Engine.runBackgroundTask`. */
  setScheduleEnabled(isEnabled: boolean): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Starts or updates Android's foreground service. `progress` is between 0 and 1. */
  showProgress(text: NotificationText, progress: number): Promise<void>;
  hideProgress(): Promise<void>;
}

export interface DeviceAuthentication {
  /** True when a fingerprint, a face or a passcode is enrolled. */
  isAvailable(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setScreenPrivacy(isEnabled: boolean): Promise<void>;
}

export interface SystemInfo {
  platform: 'android' | 'ios';
  appVersion: string;
  /** Android's Download directory, readable with `allFiles`. Null where it is never readable. */
  downloadsDirectoryUri: string | null;
}
