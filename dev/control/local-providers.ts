import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PROVIDER_TYPES, type ProviderType } from '../../src/ports/providers';
import { listenOnLoopback } from '../servers/common/listen';
import { startDropboxServer } from '../servers/dropbox/server';
import { startGoogleDriveServer } from '../servers/google-drive/server';
import type { LocalServer, LocalServerOptions } from '../servers/local-server';
import { startOneDriveServer } from '../servers/onedrive/server';
import { startS3Server } from '../servers/s3/server';
import { startTelegramServer } from '../servers/telegram/server';
import { startWebDavServer } from '../servers/webdav/server';
import { LinkProxy } from './link-proxy';
import type { ServerControl, ServerStatus } from './server-control';

interface LocalProvidersOptions {
  dataDirectory: string;
  /** The providers take consecutive ports from this one. Without it, their ports are ephemeral. */
  firstPort?: number;
}

type Overrides = Omit<ServerStatus, 'origins' | 'accounts' | 'faults'>;

function createOverrides(): Overrides {
  return { linkBytesPerSecond: null, telegramFileLimitBytes: null };
}

async function startBehindProxy<Server extends LocalServer>(
  type: ProviderType,
  startServer: (options: LocalServerOptions) => Promise<Server>,
  options: LocalProvidersOptions,
) {
  const proxy = new LinkProxy(type);
  const port = options.firstPort && options.firstPort + PROVIDER_TYPES.indexOf(type);
  const { origin } = await listenOnLoopback(proxy.handleRequest, port);
  const dataDirectory = path.join(options.dataDirectory, type);
  await mkdir(dataDirectory, { recursive: true });
  const server = await startServer({ dataDirectory, publicOrigin: origin });
  proxy.targetOrigin = server.origin;
  return { type, origin, proxy, server };
}

/** Starts the local server of every provider. They run until the process exits. */
export async function startLocalProviders(options: LocalProvidersOptions): Promise<ServerControl> {
  const providers = await Promise.all([
    startBehindProxy('googleDrive', startGoogleDriveServer, options),
    startBehindProxy('oneDrive', startOneDriveServer, options),
    startBehindProxy('dropbox', startDropboxServer, options),
    startBehindProxy('telegram', startTelegramServer, options),
    startBehindProxy('s3', startS3Server, options),
    startBehindProxy('webdav', startWebDavServer, options),
  ]);
  const [, oneDrive, , telegram] = providers;
  let overrides = createOverrides();

  function selectProxies(type?: ProviderType): LinkProxy[] {
    return providers.filter((entry) => !type || entry.type === type).map(({ proxy }) => proxy);
  }

  function findServer(accountId: string): LocalServer {
    const provider = providers.find(({ server }) =>
      server.accounts.some(({ id }) => id === accountId),
    );
    if (!provider) throw new Error(`Unknown test account id: ${accountId}`);
    return provider.server;
  }

  return {
    async getStatus() {
      const origins = Object.fromEntries(providers.map(({ type, origin }) => [type, origin]));
      const accounts = providers.flatMap(({ server }) => server.accounts);
      const faults = Object.fromEntries(
        accounts.map(({ id }) => [id, findServer(id).getFault(id)]),
      );
      return { origins: origins as ServerStatus['origins'], accounts, faults, ...overrides };
    },

    async setLinkSpeed(bytesPerSecond, type) {
      for (const proxy of selectProxies(type)) proxy.bytesPerSecond = bytesPerSecond;
      if (!type) overrides.linkBytesPerSecond = bytesPerSecond;
    },

    async getTraffic(type) {
      return selectProxies(type)
        .map((proxy) => proxy.traffic)
        .reduce((total, traffic) => ({
          bytesReceived: total.bytesReceived + traffic.bytesReceived,
          bytesSent: total.bytesSent + traffic.bytesSent,
          requests: [...total.requests, ...traffic.requests],
        }));
    },

    async clearTraffic() {
      for (const proxy of selectProxies()) proxy.clearTraffic();
    },

    async setTelegramFileLimit(sizeBytes) {
      await telegram.server.setFileLimit(sizeBytes);
      overrides.telegramFileLimitBytes = sizeBytes;
    },

    async setExternalUsage(accountId, usedBytes) {
      const server = findServer(accountId);
      if (!server.setExternalUsage) throw new Error(`Account ${accountId} reports no usage`);
      await server.setExternalUsage(accountId, usedBytes);
    },

    async backdateObject(accountId, objectPath, ageMs) {
      const server = findServer(accountId);
      if (!server.backdateObject) throw new Error(`Account ${accountId} cannot backdate objects`);
      await server.backdateObject(accountId, objectPath, ageMs);
    },

    requireOneDriveScope: (accountId, scope) => oneDrive.server.requireScope(accountId, scope),
    setFault: (accountId, fault) => findServer(accountId).setFault(accountId, fault),
    setQuota: (accountId, quotaBytes) => findServer(accountId).setQuota(accountId, quotaBytes),
    listObjects: (accountId) => findServer(accountId).listObjects(accountId),
    readObject: (accountId, objectPath) => findServer(accountId).readObject(accountId, objectPath),
    deleteObject: (accountId, objectPath) =>
      findServer(accountId).deleteObject(accountId, objectPath),
    corruptObject: (accountId, objectPath) =>
      findServer(accountId).corruptObject(accountId, objectPath),

    async reset() {
      for (const proxy of selectProxies()) {
        proxy.dropActiveRequests();
        proxy.clearTraffic();
        proxy.bytesPerSecond = null;
      }
      await Promise.all(providers.map(({ server }) => server.reset()));
      overrides = createOverrides();
    },
  };
}
