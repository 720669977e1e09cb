import { nobleCrypto } from '../../adapters/crypto/noble-crypto';
import { version } from '../../package.json';
import type { Ports } from '../../src/ports';
import type { ProviderDescriptor } from '../../src/ports/providers';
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
import { pdfReader } from '../media/pdf-reader';
import { textRecognizer } from '../media/text-recognizer';
import { thumbnailer } from '../media/thumbnailer';
import { getStorageUri } from '../device/uris';

export function createBrowserPorts(providers: ProviderDescriptor[]): Ports {
  const { platform } = deviceStore.getState();
  const isAndroid = platform === 'android';
  return {
    providers,
    crypto: nobleCrypto,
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
    billing: null,
    reportCrash: console.error,
  };
}
