import { bytesToHex } from '@noble/hashes/utils.js';
import { format } from 'date-fns/format';
import type { Engine } from '../../src/services/engine';
import { sleep } from '../../src/utils/async';
import { pressBack } from '../device/back-handler';
import { advanceClock, clock, deviceStore, type DeviceSettings } from '../device/device-store';
import { openFileChooser } from '../device/file-chooser';
import { fileManagerClient } from '../device/file-manager';
import {
  deleteTree,
  listDescendants,
  readBlob,
  readRange,
  type AssetMetadata,
} from '../device/file-store';
import { writeBlob } from '../device/file-system';
import { shareIntoApp } from '../device/incoming-shares';
import { addAsset } from '../device/media-library';
import { setPermission } from '../device/permissions';
import { downloadFile } from '../device/sharing';
import { getStoragePath, getStorageUri } from '../device/uris';
import { generateFile, type FileSpec } from '../sample/generated-file';
import { createPhotoFile, SAMPLE_PHOTOS } from '../sample/photo-list';

/** Long enough for the app to handle the move to the background before the clock advances. */
const BACKGROUND_DELAY_MS = 100;

/** Returns the new photo's path. Every photo has different content. */
function takePhoto(options: { name?: string } & Partial<AssetMetadata> = {}): Promise<string> {
  const seed = Date.now() % 1_000_000;
  const { capturedAt = clock.getTime(), name, ...metadata } = options;
  const { subject = 'lake', palette = 'dawn' } = SAMPLE_PHOTOS[seed % SAMPLE_PHOTOS.length] ?? {};
  const file = createPhotoFile({
    name: name ?? `IMG_${format(capturedAt, 'yyyyMMdd_HHmmss')}.jpg`,
    captureTime: format(capturedAt, "yyyy-MM-dd'T'HH:mm:ssxxx"),
    subject,
    palette,
    seed,
  });
  return addAsset(file, { ...metadata, capturedAt });
}

async function listFiles(directoryPath = '') {
  const entries = await listDescendants(getStorageUri(directoryPath));
  return entries
    .filter((entry) => !entry.isDirectory)
    .map(({ uri, sizeBytes }) => ({ path: getStoragePath(uri), sizeBytes }));
}

async function hashFile(path: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await readRange(getStorageUri(path)));
  return bytesToHex(new Uint8Array(digest));
}

export type DeviceControls = ReturnType<typeof createDeviceControls>;

/** What a user or the system does to the device. Paths are relative to the device's storage. */
export function createDeviceControls(engine: Engine) {
  return {
    getState: deviceStore.getState,
    updateSettings(settings: Partial<DeviceSettings>) {
      deviceStore.setState(settings);
    },
    setPermission,
    advanceClock,
    pressBack,

    /** Sends the app to the background and brings it back as if `durationMs` had elapsed. */
    async leaveApp(durationMs: number) {
      deviceStore.setState({ isForeground: false });
      await sleep(BACKGROUND_DELAY_MS);
      advanceClock(durationMs);
      deviceStore.setState({ isForeground: true });
    },

    /** Runs the background task. Use `advanceClock` first to make a backup rule due. */
    fireSchedule: () => engine.runBackgroundTask(new AbortController().signal),

    takePhoto,
    listFiles,
    hashFile,
    readTextFile: async (path: string) => (await readBlob(getStorageUri(path))).text(),
    downloadFile: (path: string) => downloadFile(getStorageUri(path)),
    deleteFile: (path: string) => deleteTree(getStorageUri(path)),

    /** Creates or replaces a file that is outside the photo library. */
    async writeFile(directoryPath: string, spec: FileSpec) {
      await writeBlob(getStorageUri(`${directoryPath}/${spec.name}`), await generateFile(spec));
    },

    /** Changes a file's content in place, so that a photo stays in the library. */
    async appendText(path: string, text: string) {
      const uri = getStorageUri(path);
      const stat = await engine.ports.files.statFile(uri);
      await engine.ports.files.writeBytes(
        uri,
        stat?.sizeBytes ?? 0,
        new TextEncoder().encode(text),
      );
    },

    shareFiles: async (specs: FileSpec[]) =>
      shareIntoApp(await Promise.all(specs.map(generateFile))),
    shareChosenFiles: async () => shareIntoApp(await openFileChooser(true)),
    listInFileManager: fileManagerClient.listChildren,
    openInFileManager: fileManagerClient.openFile,
  };
}
