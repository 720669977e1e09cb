import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import type { CryptoPrimitives } from '../../src/ports/crypto';
import type { ProviderDescriptor } from '../../src/ports/providers';
import { createDropboxDescriptor } from '../storage/dropbox/descriptor';
import { createGoogleDriveDescriptor } from '../storage/google-drive/descriptor';
import { createOneDriveDescriptor } from '../storage/onedrive/descriptor';
import { createS3Descriptor } from '../storage/s3/descriptor';
import { createMtprotoDescriptor } from '../storage/telegram/mtproto/descriptor';
import { createWebDavDescriptor } from '../storage/webdav/descriptor';
import { authPrompt } from './auth-prompt';
import { quickCrypto } from './quick-crypto';
import { IS_ANDROID, systemInfo } from './system';

const OAUTH_PROVIDERS = [
  {
    createDescriptor: createGoogleDriveDescriptor,
    clientId: IS_ANDROID
      ? process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    redirectUri: `${applicationId}:/oauth2redirect`,
  },
  {
    createDescriptor: createOneDriveDescriptor,
    clientId: process.env.EXPO_PUBLIC_ONEDRIVE_CLIENT_ID,
    redirectUri: 'tarn://oauth/onedrive',
  },
  {
    createDescriptor: createDropboxDescriptor,
    clientId: process.env.EXPO_PUBLIC_DROPBOX_CLIENT_ID,
    redirectUri: 'tarn://oauth/dropbox',
  },
];

function createTelegramProviders(crypto: CryptoPrimitives): ProviderDescriptor[] {
  const apiId = Number(process.env.EXPO_PUBLIC_TELEGRAM_API_ID);
  const apiHash = process.env.EXPO_PUBLIC_TELEGRAM_API_HASH;
  if (!apiId || !apiHash) return [];
  const device = {
    deviceModel: IS_ANDROID ? 'Android' : 'iOS',
    systemVersion: String(Platform.Version),
    appVersion: systemInfo.appVersion,
  };
  const registration = { apiId, apiHash };
  return [
    createMtprotoDescriptor({ registration, crypto, nativeCrypto: quickCrypto, WebSocket, device }),
  ];
}

/** A provider whose registration is missing from the build's environment is not offered. */
export function createProviders(crypto: CryptoPrimitives): ProviderDescriptor[] {
  const dependencies = { fetch, crypto };
  return [
    ...OAUTH_PROVIDERS.flatMap(({ createDescriptor, clientId, redirectUri }) =>
      clientId ? [createDescriptor({ ...dependencies, authPrompt, clientId, redirectUri })] : [],
    ),
    ...createTelegramProviders(crypto),
    createS3Descriptor(dependencies),
    createWebDavDescriptor(dependencies),
  ];
}
