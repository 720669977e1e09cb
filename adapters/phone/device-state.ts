import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { DeviceState } from '../../src/ports/device';

/** `NOT_CHARGING` is a device that is plugged in and held at its charge limit. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];
const BATTERY_POLL_INTERVAL_MS = 10_000;

/** Starts offline and unplugged, so that no condition holds before the system reports it. */
export const deviceState = createStore<DeviceState>(() => ({
  network: 'offline',
  isCharging: false,
  isForeground: AppState.currentState === 'active',
}));

function updateField<Key extends keyof DeviceState>(key: Key, value: DeviceState[Key]): void {
  if (deviceState.getState()[key] !== value) deviceState.setState({ [key]: value });
}

function updateNetwork({ type, isConnected, details }: NetInfoState): void {
  if (!isConnected) return updateField('network', 'offline');
  const isMetered = type === 'cellular' || details?.isConnectionExpensive !== false;
  updateField('network', isMetered ? 'cellular' : 'wifi');
}

function updateCharging(batteryState: BatteryState): void {
  updateField('isCharging', PLUGGED_IN_STATES.includes(batteryState));
}

async function refreshCharging(): Promise<void> {
  updateCharging(await getBatteryStateAsync());
}

/** A suspended process receives no events, so its state is stale when it resumes. */
export async function refreshDeviceState(): Promise<void> {
  await Promise.all([NetInfo.refresh().then(updateNetwork), refreshCharging()]);
}

export function watchDeviceState(): void {
  // By default netinfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(updateNetwork);
  addBatteryStateListener(({ batteryState }) => updateCharging(batteryState));
  // On Android, expo-battery sends no events once the activity has left the foreground.
  setInterval(() => {
    if (!deviceState.getState().isForeground) void refreshCharging();
  }, BATTERY_POLL_INTERVAL_MS);
  AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` under a system prompt, Face ID's among them, and between the two states.
    if (status === 'inactive') return;
    updateField('isForeground', status === 'active');
    if (status === 'active') void refreshDeviceState();
  });
  void refreshDeviceState();
}
