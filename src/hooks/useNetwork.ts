import { useSyncExternalStore } from 'react';
import type { DeviceState } from '../ports/device';
import { useEngine } from './useEngine';

export function useNetwork(): DeviceState['network'] {
  const { device } = useEngine().ports;
  return useSyncExternalStore(device.subscribe, () => device.getState().network);
}
