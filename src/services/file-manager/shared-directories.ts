import type { Core } from '../core';

/** Returns null unless the app shows its inbox and offline files in the iOS Files app. */
export function getSharedDirectoryNames({
  ports,
  preferences,
}: Pick<Core, 'ports' | 'preferences'>) {
  const { fileManagerEnabled, sharedDirectoryNames } = preferences.getState();
  return ports.system.platform === 'ios' && fileManagerEnabled ? sharedDirectoryNames : null;
}
