import { version } from '../../package.json';
import type { Ports } from '../../src/ports';
import { DeviceBilling } from '../device/billing';
import { browserCrypto } from '../device/crypto';
import { clock, deviceState, deviceStore } from '../device/device-store';
import { STANDARD_DIRECTORIES } from '../device/directories';
import { fileManagerBridge } from '../device/file-manager';
import { fileSystem } from '../device/file-system';
import { incomingShares } from '../device/incoming-shares';
import { keyValue, secrets } from '../device/key-value';
import { mediaLibrary } from '../device/media-library';
import { permissions } from '../device/permissions';
import { pickers } from '../device/pickers';
import { sharing } from '../device/sharing';
import { authentication, background, notifications } from '../device/system-services';
import { getStorageUri } from '../device/uris';
import { textRecognizer } from '../media/text-recognizer';
import { thumbnailer } from '../media/thumbnailer';

export function createBrowserPorts({
  providers,
  pdfReader,
}: Pick<Ports, 'providers' | 'pdfReader'>): Ports {
  const { platform } = deviceStore.getState();
  const isAndroid = platform === 'android';
  return {
    providers,
    crypto: browserCrypto,
    keyValue,
    secrets,
    files: fileSystem,
    mediaLibrary,
    device: deviceState,
    clock,
    system: {
      platform,
      appVersion: version,
      downloadsDirectoryUri: isAndroid ? getStorageUri(STANDARD_DIRECTORIES.downloads) : null,
    },
    permissions,
    notifications,
    background,
    authentication,
    pickers,
    sharing,
    incomingShares,
    thumbnailer,
    textRecognizer,
    pdfReader,
    fileManager: isAndroid ? fileManagerBridge : null,
    billing: new DeviceBilling(),
    reportCrash: console.error,
  };
}
