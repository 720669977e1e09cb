import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { DevHandle } from '../app/handle';
import type { FakeDeviceState } from '../device/device-store';

export const HandleContext = createContext<DevHandle | null>(null);

/** The handle of the app in the iframe. The panel's own window has no engine or device. */
export function useHandle(): DevHandle {
  const handle = use(HandleContext);
  if (!handle) throw new Error('useHandle requires a HandleContext provider');
  return handle;
}

export function useDeviceState(): FakeDeviceState {
  return useStore(useHandle().deviceStore);
}
