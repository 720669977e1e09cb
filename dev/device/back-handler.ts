import { navigationRef } from '../../src/navigation/navigation-ref';
import type { Views } from '../../src/ports/views';
import { showSystemDialog } from './system-dialog';

type BackListener = Parameters<Views['backHandler']['addEventListener']>[1];

const listeners = new Set<BackListener>();

export const backHandler: Views['backHandler'] = {
  addEventListener(_eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  exitApp() {
    void showSystemDialog({ title: 'You left Tarn', choices: { 'Return to Tarn': true } });
  },
};

/** As on Android: the newest listener is asked first, then the navigator, and then the app exits. */
export function pressBack(): void {
  const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
  if ([...listeners].reverse().some((listener) => listener(event))) return;
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else backHandler.exitApp();
}
