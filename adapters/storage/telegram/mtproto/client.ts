import type { WebSocketConstructor } from '@fuman/net';
import {
  MemoryAuthKeysRepository,
  MemoryKeyValueRepository,
  MemoryStorageDriver,
  MtClient,
  type ICorePlatform,
  type IMtStorageProvider,
} from '@mtcute/core';
import { computeSrpParams, defaultProductionDc, LogManager } from '@mtcute/core/utils.js';
import { base64 } from '@scure/base';
import type { CredentialStore } from '../credential-store';
import type { ApiRegistration, RpcClient } from '../rpc-client';
import { MtprotoCryptoProvider, type MtprotoCryptoModule } from './crypto-provider';
import { createPacer } from './pacer';
import { createWebSocketTransport } from './transport';

/**
 * mtcute resets a busy socket that receives nothing for 7 seconds, so each must finish a part in that
 * time. Its default of up to 8 upload sockets would never finish one on a slow link.
 */
const TRANSFER_SOCKET_COUNT = 2;

export interface MtprotoOptions {
  registration: ApiRegistration;
  nativeCrypto: MtprotoCryptoModule;
  WebSocket: WebSocketConstructor;
  /** What the user sees in Telegram's list of signed-in devices. */
  device: { deviceModel: string; systemVersion: string; appVersion: string };
}

/** Keeps the permanent key of each data centre in the credentials, and nowhere else. */
class CredentialAuthKeys extends MemoryAuthKeysRepository {
  constructor(
    driver: MemoryStorageDriver,
    private readonly credentials: CredentialStore,
  ) {
    super(driver);
  }

  override get(dcId: number): Uint8Array | null {
    const encodedKey = this.credentials.values[`authKey${dcId}`];
    return encodedKey ? base64.decode(encodedKey) : null;
  }

  override set(dcId: number, key: Uint8Array | null): Promise<void> {
    return this.credentials.setValue(`authKey${dcId}`, key && base64.encode(key));
  }
}

function createStorage(credentials: CredentialStore): IMtStorageProvider {
  const driver = new MemoryStorageDriver();
  const authKeys = new CredentialAuthKeys(driver, credentials);
  return { driver, authKeys, kv: new MemoryKeyValueRepository(driver) };
}

function createPlatform(deviceModel: string): ICorePlatform {
  return {
    getDeviceModel: () => deviceModel,
    // A mobile app gets no exit event.
    beforeExit: () => () => undefined,
    // The log would contain phone numbers and file names.
    getDefaultLogLevel: () => LogManager.OFF,
    log: () => undefined,
  };
}

export async function connectMtprotoClient(
  { registration, nativeCrypto, WebSocket, device }: MtprotoOptions,
  credentials: CredentialStore,
): Promise<RpcClient> {
  const crypto = new MtprotoCryptoProvider(nativeCrypto);
  // The transport addresses a data centre by `id` alone.
  const defaultDc = defaultProductionDc.main;
  const homeDc = { ...defaultDc, id: Number(credentials.values.homeDcId ?? defaultDc.id) };
  const client = new MtClient({
    ...registration,
    crypto,
    platform: createPlatform(device.deviceModel),
    storage: createStorage(credentials),
    transport: createWebSocketTransport(WebSocket),
    defaultDcs: { main: homeDc, media: homeDc },
    initConnectionOptions: device,
    disableUpdates: true,
    network: {
      // The default middlewares retry and sleep through flood waits, which is the engine's job.
      middlewares: [],
      // 0 lets mtcute choose.
      connectionCount: (kind) => (kind === 'main' ? 0 : TRANSFER_SOCKET_COUNT),
    },
    // mtcute reconnects after a socket error. If it cannot, the pending requests time out.
    onError: () => undefined,
  });
  await client.connect();
  const waitForUploadTurn = createPacer();

  return {
    async call(request, options) {
      if (options.kind === 'upload') await waitForUploadTurn();
      const reply = await client.network.call(request, options);
      // mtcute follows PHONE_MIGRATE and USER_MIGRATE to the user's home data centre.
      const homeDcId = String(client.network.getPrimaryDcId());
      if (homeDcId !== credentials.values.homeDcId)
        await credentials.setValue('homeDcId', homeDcId);
      return reply;
    },
    computePasswordProof: (challenge, password) => computeSrpParams(crypto, challenge, password),
    async close() {
      await client.disconnect();
      await client.destroy();
    },
  };
}
