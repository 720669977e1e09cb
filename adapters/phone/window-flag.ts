import { deviceState } from './device-state';
import { createMutex } from './mutex';

interface WindowFlag {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

/**
 * Returns the setter of a flag that belongs to the app's window. Android has no window in a headless
 * run and may recreate it at any time, so the flag is applied again on each return to the foreground.
 */
export function createWindowFlagSetter(flag: WindowFlag): (isEnabled: boolean) => Promise<void> {
  const runExclusive = createMutex();
  let isRequested = false;
  let isApplied = false;

  async function applyFlag(): Promise<void> {
    if (!deviceState.getState().isForeground) return;
    // The Expo modules ignore a second `enable`, even for a new window.
    if (isApplied) await flag.disable();
    if (isRequested) await flag.enable();
    isApplied = isRequested;
  }

  deviceState.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) void runExclusive(applyFlag);
  });

  return (isEnabled) =>
    runExclusive(async () => {
      isRequested = isEnabled;
      if (isApplied !== isEnabled) await applyFlag();
    });
}
