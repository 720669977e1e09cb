import { createStore } from 'zustand/vanilla';
import type { Ports } from '../../src/ports';
import type { CryptoPrimitives } from '../../src/ports/crypto';
import type { DeviceState, PermissionKind, PermissionStatus } from '../../src/ports/device';
import type { ProviderDescriptor } from '../../src/ports/providers';
import { FixedBilling } from './fixed-billing';
import { MemoryFileSystem } from './memory-file-system';
import { MemoryMediaLibrary } from './memory-media-library';
import { MemoryKeyValueStore, MemorySecretStore } from './memory-stores';

export type FakePorts = ReturnType<typeof createFakePorts>;

const doNothing = async () => {};

/** A whole device in memory. A test replaces or spies on the members that it cares about. */
export function createFakePorts(crypto: CryptoPrimitives, providers: ProviderDescriptor[]) {
  const files = new MemoryFileSystem();
  const state = {
    files,
    keyValue: new MemoryKeyValueStore(),
    secrets: new MemorySecretStore(),
    mediaLibrary: new MemoryMediaLibrary(files),
    billing: new FixedBilling(),
    device: createStore<DeviceState>(() => ({
      network: 'wifi',
      isCharging: true,
      isForeground: true,
    })),
    permissionStatuses: {} as Partial<Record<PermissionKind, PermissionStatus>>,
    /** How far this device's clock is from the providers'. */
    clockSkew: { offsetMs: 0 },
    reportedErrors: [] as unknown[],
  };
  const getStatus = async (kind: PermissionKind) => state.permissionStatuses[kind] ?? 'granted';
  const ports: Ports = {
    ...state,
    providers,
    crypto,
    clock: {
      getTime: () => Date.now() + state.clockSkew.offsetMs,
      getMonotonicTime: () => Date.now(),
    },
    system: { platform: 'android', appVersion: '1.0.0', downloadsDirectoryUri: null },
    permissions: { getStatus, requestPermission: getStatus, openSettings: doNothing },
    notifications: { showNotification: doNothing },
    background: {
      setScheduleEnabled: doNothing,
      setKeepAwake: doNothing,
      showProgress: doNothing,
      hideProgress: doNothing,
    },
    authentication: {
      isAvailable: async () => true,
      authenticateUser: async () => true,
      setScreenPrivacy: doNothing,
    },
    pickers: { pickFiles: async () => [], pickDirectory: async () => null },
    sharing: {
      shareFile: doNothing,
      openFileWith: doNothing,
      shareText: doNothing,
      copyText: doNothing,
    },
    incomingShares: {
      takeSharedFiles: async () => ({ files: [], failedNames: [] }),
      subscribe: () => doNothing,
    },
    thumbnailer: { createThumbnail: () => Promise.reject(new Error('Not a decodable image')) },
    textRecognizer: { recognizeImageText: async () => '' },
    pdfReader: { status: createStore(() => ({ isReady: true })), readFirstPages: async () => [] },
    fileManager: null,
    reportCrash: (error) => state.reportedErrors.push(error),
  };
  return { ...ports, ...state };
}
