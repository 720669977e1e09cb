import { deviceStore } from '../device/device-store';
import { deleteTree } from '../device/file-store';
import { clearKeyValueStores } from '../device/key-value';
import { APP_URI, ROOT_URI } from '../device/uris';
import { servers } from './servers';

/** `app` is a reinstall, `device` a new device, and `everything` also empties the accounts. */
export type ResetScope = 'app' | 'device' | 'everything';

const PENDING_RESET_KEY = 'tarn-pending-reset';

/** The reset runs at the next page load, before an engine exists that could write during it. */
export function scheduleReset(scope: ResetScope): void {
  sessionStorage.setItem(PENDING_RESET_KEY, scope);
}

export async function runScheduledReset(): Promise<void> {
  const scope = sessionStorage.getItem(PENDING_RESET_KEY);
  if (scope === null) return;
  await clearKeyValueStores();
  await deleteTree(scope === 'app' ? APP_URI : ROOT_URI);
  if (scope !== 'app') {
    const ownsUpgrade = scope === 'device' && deviceStore.getState().ownsUpgrade;
    deviceStore.setState({ ...deviceStore.getInitialState(), ownsUpgrade });
  }
  if (scope === 'everything') await servers.reset();
  sessionStorage.removeItem(PENDING_RESET_KEY);
}
