import { join } from 'node:path';
import { Adapter } from '@nephele/adapter-file-system';
import express, { type RequestHandler } from 'express';
import { createServer } from 'nephele';
import { GIB } from '../../../src/utils/bytes';
import { allowLoopbackOrigins } from '../common/cors';
import { createDiskControls, DiskAccount } from '../common/disk-account';
import { listenOnLoopback } from '../common/listen';
import type { AccountFault, LocalServer, LocalServerOptions } from '../local-server';

const PASSWORD = 'tarn-test-password';
const PROFILES = [
  { id: 'webdav-1', label: 'Home NAS', username: 'home', quotaBytes: 3 * GIB },
  { id: 'webdav-2', label: 'Nextcloud', username: 'family', quotaBytes: 1 * GIB },
  { id: 'webdav-3', label: 'Office server', username: 'office', quotaBytes: 2 * GIB },
];

const FAULT_RESPONSES: Record<AccountFault, { status: number; message: string; headers?: object }> =
  {
    unreachable: { status: 503, message: 'The server is in maintenance mode.' },
    auth: {
      status: 401,
      message: 'The user name or password is incorrect.',
      headers: { 'WWW-Authenticate': 'Basic realm="WebDAV"' },
    },
    full: { status: 507, message: 'Insufficient space.' },
    throttled: { status: 429, message: 'Too many requests.', headers: { 'Retry-After': '1' } },
  };

/** Reports the account's quota, where the stock adapter reports the disk's. */
class QuotaAdapter extends Adapter {
  constructor(
    root: string,
    private readonly account: DiskAccount,
  ) {
    super({ root });
  }

  override async getResource(url: URL, baseUrl: URL) {
    const { account } = this;
    const resource = await super.getResource(url, baseUrl);
    // Nephele serves this value as `quota-used-bytes`.
    resource.getTotalSpace = async () => account.getUsedBytes();
    resource.getFreeSpace = async () => getAvailableBytes(account);
    return resource;
  }
}

function getAvailableBytes(account: DiskAccount): number {
  const nextcloudUnlimitedCode = -3;
  if (account.fault === 'full') return 0;
  if (account.quotaBytes === null) return nextcloudUnlimitedCode;
  return Math.max(0, account.quotaBytes - account.getUsedBytes());
}

function createAccountGuard(account: DiskAccount, username: string): RequestHandler {
  const expectedAuthorization = `Basic ${btoa(`${username}:${PASSWORD}`)}`;
  return (request, response, next) => {
    const fault =
      request.get('authorization') === expectedAuthorization
        ? account.admitRequest(decodeURIComponent(request.path.slice(1)), request, response)
        : 'auth';
    if (fault === null) return next();
    const { status, message, headers = {} } = FAULT_RESPONSES[fault];
    const body = `<d:error xmlns:d="DAV:" xmlns:s="http://sabredav.org/ns"><s:message>${message}</s:message></d:error>`;
    response.status(status).set(headers).type('xml').send(body);
  };
}

export async function startWebDavServer(options: LocalServerOptions): Promise<LocalServer> {
  const app = express().use(allowLoopbackOrigins);
  const diskAccounts = PROFILES.map(({ id, username, quotaBytes }) => {
    const directory = join(options.dataDirectory, id);
    const account = new DiskAccount(id, quotaBytes, { directory });
    const webDavHandler = createServer({
      adapter: new QuotaAdapter(directory, account),
      // The guard has already checked the password.
      authenticator: {
        authenticate: async () => ({ username }),
        cleanAuthentication: async () => {},
      },
    });
    app.use(`/${id}`, createAccountGuard(account, username), webDavHandler);
    return account;
  });

  const listener = await listenOnLoopback(app);
  const origin = options.publicOrigin ?? listener.origin;
  return {
    ...listener,
    ...createDiskControls(diskAccounts),
    accounts: PROFILES.map(({ username, ...profile }) => {
      const url = `${origin}/${profile.id}`;
      return {
        ...profile,
        type: 'webdav',
        credentials: { url, username, password: PASSWORD },
        identity: `${username}@${url}`,
        displayName: username,
      };
    }),
  };
}
