import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { PurchaseResult } from '../../src/ports/billing';
import type {
  Clock,
  DeviceState,
  NotificationText,
  Observable,
  PermissionKind,
  PermissionStatus,
  SystemInfo,
} from '../../src/ports/device';
import { GIB } from '../../src/utils/bytes';

/** What the user of a real device controls. The panel and tests set it. */
export interface DeviceSettings extends DeviceState {
  /** Takes effect at the next launch. */
  platform: SystemInfo['platform'];
  freeBytes: number;
  /** While false, reading the key-value store fails, and so does a launch. */
  isStorageReadable: boolean;
  /** The difference between the device's clock and the computer's. */
  clockOffsetMs: number;
  permissions: Record<PermissionKind, PermissionStatus>;
  isAuthenticationEnrolled: boolean;
  purchaseResult: PurchaseResult;
  /** True when the store account owns the ad-free upgrade. */
  ownsUpgrade: boolean;
}

/** What the app has asked of the system. The panel and tests read it. */
interface DeviceActivity {
  notifications: (NotificationText & { id: string })[];
  progressNotification: (NotificationText & { progress: number }) | null;
  isKeepAwakeEnabled: boolean;
  isScreenPrivacyEnabled: boolean;
  isFileManagerRootVisible: boolean;
  clipboardText: string | null;
}

export type FakeDeviceState = DeviceSettings & DeviceActivity;

const INITIAL_STATE: FakeDeviceState = {
  network: 'wifi',
  isCharging: false,
  isForeground: true,
  platform: 'android',
  freeBytes: 24 * GIB,
  isStorageReadable: true,
  clockOffsetMs: 0,
  permissions: {
    media: 'undetermined',
    mediaWrite: 'granted',
    mediaLocation: 'granted',
    notifications: 'granted',
    backgroundActivity: 'granted',
    allFiles: 'undetermined',
  },
  isAuthenticationEnrolled: true,
  purchaseResult: 'purchased',
  ownsUpgrade: false,
  notifications: [],
  progressNotification: null,
  isKeepAwakeEnabled: false,
  isScreenPrivacyEnabled: false,
  isFileManagerRootVisible: false,
  clipboardText: null,
};

/** Survives a reload, except for the values that end with the app's process. */
export const deviceStore = createStore<FakeDeviceState>()(
  persist(() => INITIAL_STATE, {
    name: 'tarn-device',
    partialize: ({ isForeground, progressNotification, isKeepAwakeEnabled, ...durable }) => durable,
  }),
);

/** Notifies the app only of the changes that a real device reports. */
export const deviceState: Observable<DeviceState> = {
  getState: deviceStore.getState,
  subscribe: (listener) =>
    deviceStore.subscribe((state, previousState) => {
      const keys = ['network', 'isCharging', 'isForeground'] as const;
      if (keys.some((key) => state[key] !== previousState[key])) listener(state, previousState);
    }),
};

let monotonicOffsetMs = 0;

export const clock: Clock = {
  getTime: () => Date.now() + deviceStore.getState().clockOffsetMs,
  getMonotonicTime: () => performance.now() + monotonicOffsetMs,
};

/** Moves both clocks forward as if `durationMs` had elapsed. Timers do not fire early. */
export function advanceClock(durationMs: number): void {
  monotonicOffsetMs += durationMs;
  deviceStore.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs }));
}
