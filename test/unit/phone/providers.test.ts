import { afterEach, expect, it, vi } from 'vitest';
import { nobleCrypto } from '../../../adapters/crypto/noble-crypto';
import { PROVIDER_TYPES } from '../../../src/ports/providers';
import { mockPlatform } from './support/mock-platform';

vi.mock('expo-auth-session', () => ({}));
vi.mock('react-native-quick-crypto', () => ({ default: {} }));
vi.stubGlobal('WebSocket', vi.fn());
mockPlatform('android');

async function listProviderTypes(settingNames) {
  for (const name of settingNames) vi.stubEnv(`EXPO_PUBLIC_${name}`, '123');
  vi.resetModules();
  const { createProviders } = await import('../../../adapters/phone/providers');
  return createProviders(nobleCrypto).map(({ type }) => type);
}

afterEach(() => vi.unstubAllEnvs());

it('offers no provider that lacks a registration for this platform', async () => {
  expect(await listProviderTypes(['GOOGLE_IOS_CLIENT_ID', 'TELEGRAM_API_ID'])).toEqual([
    's3',
    'webdav',
  ]);
});

it('offers all six providers in a fully configured build', async () => {
  const settingNames = [
    'GOOGLE_ANDROID_CLIENT_ID',
    'ONEDRIVE_CLIENT_ID',
    'DROPBOX_CLIENT_ID',
    'TELEGRAM_API_ID',
    'TELEGRAM_API_HASH',
  ];
  expect(await listProviderTypes(settingNames)).toEqual(PROVIDER_TYPES);
});
