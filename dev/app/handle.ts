import i18next from 'i18next';
import { navigationRef } from '../../src/navigation/navigation-ref';
import type { Engine } from '../../src/services/engine';
import { deviceStore } from '../device/device-store';
import { generateFile, type FileSpec } from '../sample/generated-file';
import type { SampleStepName } from '../sample/load-sample';
import { createDeviceControls } from './device-controls';
import { fillCatalog } from './fill-catalog';
import { setFontScale } from './font-scale';
import { navigateTo, skipOnboarding } from './navigation';
import { setTelegramFileLimit } from './providers';
import { scheduleReset } from './reset';
import { connectTestAccounts, reconnectTestAccounts } from './test-accounts';
import { enqueueUpload, uploadFile } from './uploads';

export type DevHandle = ReturnType<typeof createDevHandle>;

declare global {
  interface Window {
    /** Set once the engine has started. The panel and tests control the app through it. */
    tarn: DevHandle;
  }
}

/** Dispatched at the top window when `window.tarn` is set. */
export const HANDLE_READY_EVENT = 'tarn-ready';

export function createDevHandle(engine: Engine) {
  return {
    engine,
    navigationRef,
    i18next,
    deviceStore,
    device: createDeviceControls(engine),
    scheduleReset,
    navigateTo,
    setFontScale,
    skipOnboarding: () => skipOnboarding(engine),
    connectTestAccounts: (testAccountIds: string[]) => connectTestAccounts(engine, testAccountIds),
    waitForTransfers: () => engine.transfers.waitUntilIdle(),
    fillCatalog: (options: Parameters<typeof fillCatalog>[1]) => fillCatalog(engine, options),

    async setTelegramFileLimit(sizeBytes: number) {
      await setTelegramFileLimit(sizeBytes);
      await reconnectTestAccounts(engine, 'telegram');
    },

    /** Resolves when the upload is queued. */
    startUpload: async (spec: FileSpec, folderPath = '') =>
      enqueueUpload(engine, await generateFile(spec), folderPath),

    /** Resolves to the file once it is stored. An existing name gets a new version. */
    uploadFile: async (spec: FileSpec, folderPath = '') =>
      uploadFile(engine, await generateFile(spec), folderPath),

    async loadSample(stepNames?: SampleStepName[]) {
      await skipOnboarding(engine);
      // Imported on demand, because its PDF and video libraries would slow every page load.
      const { loadSample } = await import('../sample/load-sample');
      await navigator.locks.request('tarn-sample', () => loadSample(engine, stepNames));
    },
  };
}
