import { nobleCrypto } from '../../adapters/crypto/noble-crypto';
import { authPrompt } from '../../adapters/phone/auth-prompt';
import { createDropboxDescriptor } from '../../adapters/storage/dropbox/descriptor';
import { createGoogleDriveDescriptor } from '../../adapters/storage/google-drive/descriptor';
import { createOneDriveDescriptor } from '../../adapters/storage/onedrive/descriptor';
import { createS3Descriptor } from '../../adapters/storage/s3/descriptor';
import { createWebDavDescriptor } from '../../adapters/storage/webdav/descriptor';
import type { ProviderDescriptor } from '../../src/ports/providers';
import { deviceFetch } from '../device/fetch';
import {
  getDropboxClient,
  getGoogleDriveClient,
  getOneDriveClient,
} from '../servers/oauth/clients';
import { createLocalTelegramDescriptor } from '../telegram/descriptor';
import { servers } from './servers';

export const OAUTH_CALLBACK_PATH = '/oauth-callback';

/** Keeps chunks strictly below the file limit. */
const TELEGRAM_CHUNK_SHARE = 0.96;

let telegramFileLimitBytes: number | null = null;

/** Applies to the server at once, and to an account when it is next connected. */
export async function setTelegramFileLimit(sizeBytes: number): Promise<void> {
  await servers.setTelegramFileLimit(sizeBytes);
  telegramFileLimitBytes = sizeBytes;
}

function applyTelegramFileLimit(descriptor: ProviderDescriptor): ProviderDescriptor {
  return {
    ...descriptor,
    openConnection(...args) {
      const connection = descriptor.openConnection(...args);
      if (telegramFileLimitBytes === null) return connection;
      const maxChunkBytes = Math.floor(telegramFileLimitBytes * TELEGRAM_CHUNK_SHARE);
      return { ...connection, maxChunkBytes };
    },
  };
}

/** The release's adapters, pointed at the local servers. */
export async function createLocalDescriptors(): Promise<ProviderDescriptor[]> {
  const { origins, ...status } = await servers.getStatus();
  telegramFileLimitBytes = status.telegramFileLimitBytes;
  const options = { fetch: deviceFetch, crypto: nobleCrypto };
  const redirectUri = location.origin + OAUTH_CALLBACK_PATH;
  const oauthOptions = { ...options, authPrompt, redirectUri };
  return [
    createGoogleDriveDescriptor({ ...oauthOptions, ...getGoogleDriveClient(origins.googleDrive) }),
    createOneDriveDescriptor({ ...oauthOptions, ...getOneDriveClient(origins.oneDrive) }),
    createDropboxDescriptor({ ...oauthOptions, ...getDropboxClient(origins.dropbox) }),
    applyTelegramFileLimit(createLocalTelegramDescriptor({ ...options, origin: origins.telegram })),
    createS3Descriptor(options),
    createWebDavDescriptor(options),
  ];
}
