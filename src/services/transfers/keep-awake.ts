import type { Unsubscribe } from '../../ports/device';
import type { Core, Service } from '../core';

/** Keeps the screen on while boost is enabled and a transfer is running. */
export function createKeepAwake({ ports, settings, transfers }: Core): Service {
  const { summaryStore } = transfers.list;
  let subscriptions: Unsubscribe[] = [];
  let isEnabled = false;

  function setEnabled(shouldEnable: boolean) {
    if (shouldEnable === isEnabled) return;
    isEnabled = shouldEnable;
    ports.background.setKeepAwake(isEnabled).catch(ports.reportCrash);
  }

  function updateKeepAwake() {
    setEnabled(settings.store.getState().boost && summaryStore.getState().counts.running > 0);
  }

  return {
    start() {
      subscriptions = [
        settings.store.subscribe(updateKeepAwake),
        summaryStore.subscribe(updateKeepAwake),
      ];
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      setEnabled(false);
    },
  };
}
