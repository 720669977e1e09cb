import { beforeEach, vi } from 'vitest';
import {
  createFileSystemModule,
  entries,
  legacyFileSystemModule,
  pipeUris,
} from './fake-expo-file-system';

export const IOS_CONTAINER_URI =
  'file:///var/Data/Application/11111111-1111-1111-1111-111111111111';

const APP_DIRECTORIES = {
  android: { cacheUri: 'file:///app/cache/', documentUri: 'file:///app/files/' },
  ios: {
    cacheUri: `${IOS_CONTAINER_URI}/Library/Caches/`,
    documentUri: `${IOS_CONTAINER_URI}/Documents/`,
  },
};

export const nativeModule = {
  completeRequest: vi.fn(),
  listDocuments: vi.fn(),
  renameDocument: vi.fn(),
  saveBookmark: vi.fn(),
  openBookmark: vi.fn(),
  inspectAsset: vi.fn(),
  encodeJpeg: vi.fn(),
};

export const reactNative = {
  AppState: { currentState: 'active', addEventListener: vi.fn() },
  AppRegistry: { registerHeadlessTask: vi.fn() },
};

export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Mocks the modules that most adapters import. Import the adapter under test after this call. */
export function mockPlatform(os) {
  vi.doMock('react-native', () => ({ ...reactNative, Platform: { OS: os, Version: 35 } }));
  vi.doMock('expo', () => ({ requireNativeModule: () => nativeModule }));
  vi.doMock('expo-application', () => ({
    nativeApplicationVersion: '1.0.0',
    applicationId: 'com.example.tarn',
  }));
  vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
  vi.doMock('expo-file-system', () => createFileSystemModule(APP_DIRECTORIES[os]));
  vi.doMock('expo-file-system/legacy', () => legacyFileSystemModule);

  beforeEach(() => {
    vi.useRealTimers();
    vi.resetAllMocks();
    entries.clear();
    pipeUris.clear();
  });
}
