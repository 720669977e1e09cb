import NetInfo from '@react-native-community/netinfo';
import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';
import { beforeEach, expect, it, vi } from 'vitest';
import { mockPlatform, reactNative } from './support/mock-platform';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), addEventListener: vi.fn(), refresh: () => new Promise(() => {}) },
}));
vi.mock('expo-battery', () => ({
  BatteryState: { UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  addBatteryStateListener: vi.fn(),
  getBatteryStateAsync: vi.fn(() => new Promise(() => {})),
}));
mockPlatform('ios');
const { deviceState, watchDeviceState } = await import('../../../adapters/phone/device-state');
const { createWindowFlagSetter } = await import('../../../adapters/phone/window-flag');

const emitEvent = (addListener, event) => addListener.mock.lastCall.at(-1)(event);
const setAppState = (status) => emitEvent(reactNative.AppState.addEventListener, status);

beforeEach(() => {
  vi.useFakeTimers();
  deviceState.setState(deviceState.getInitialState());
  watchDeviceState();
});

it('is offline until the system reports the network', () => {
  expect(deviceState.getState().network).toBe('offline');
});

it('disables the reachability probe before it subscribes', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure).toHaveBeenCalledBefore(NetInfo.addEventListener);
});

it.each([
  ['wifi', false, 'wifi'],
  ['ethernet', false, 'wifi'],
  ['wifi', true, 'cellular'],
  ['cellular', false, 'cellular'],
  ['vpn', undefined, 'cellular'],
])(
  'maps %s with isConnectionExpensive=%s to %s',
  (type, isConnectionExpensive, expectedNetwork) => {
    emitEvent(NetInfo.addEventListener, {
      type,
      isConnected: true,
      details: { isConnectionExpensive },
    });
    expect(deviceState.getState().network).toBe(expectedNetwork);
  },
);

it('counts a device held at its charge limit as charging', () => {
  emitEvent(addBatteryStateListener, { batteryState: BatteryState.NOT_CHARGING });
  expect(deviceState.getState().isCharging).toBe(true);
});

it('detects unplugging in the background without a battery event', async () => {
  emitEvent(addBatteryStateListener, { batteryState: BatteryState.CHARGING });
  setAppState('background');
  getBatteryStateAsync.mockResolvedValue(BatteryState.UNPLUGGED);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(deviceState.getState().isCharging).toBe(false);
});

it('stays in the foreground under a system prompt', () => {
  setAppState('inactive');
  expect(deviceState.getState().isForeground).toBe(true);
});

it('defers a window flag until the app has a window', async () => {
  const flag = { enable: vi.fn(), disable: vi.fn() };
  setAppState('background');
  await createWindowFlagSetter(flag)(true);
  expect(flag.enable).not.toHaveBeenCalled();
  setAppState('active');
  await vi.waitFor(() => expect(flag.enable).toHaveBeenCalledOnce());
});
