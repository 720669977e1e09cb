import type { ProviderType } from '../../src/ports/providers';
import type { AccountFault, LocalServer, TestAccount } from '../servers/local-server';

export interface LoggedRequest {
  provider: ProviderType;
  method: string;
  /** The path and query. */
  url: string;
  /** Null until the server responds. */
  status: number | null;
  bytesReceived: number;
  bytesSent: number;
}

/** Body bytes, counted from the servers' side. CORS preflight requests are not logged. */
export interface Traffic {
  bytesReceived: number;
  bytesSent: number;
  requests: LoggedRequest[];
}

export interface ServerStatus {
  origins: Record<ProviderType, string>;
  accounts: TestAccount[];
  faults: Record<string, AccountFault | null>;
  /** The last speed that was set for all providers at once. Null is unlimited. */
  linkBytesPerSecond: number | null;
  /** Null until it is overridden. */
  telegramFileLimitBytes: number | null;
}

/** What the panel and tests can do to the local servers. An omitted `provider` means all. */
export interface ServerControl extends Omit<
  Required<LocalServer>,
  'origin' | 'accounts' | 'getFault' | 'close'
> {
  getStatus(): Promise<ServerStatus>;
  /** Each provider has one link in each direction, which its accounts share. */
  setLinkSpeed(bytesPerSecond: number | null, provider?: ProviderType): Promise<void>;
  getTraffic(provider?: ProviderType): Promise<Traffic>;
  clearTraffic(): Promise<void>;
  setTelegramFileLimit(sizeBytes: number): Promise<void>;
  /** Makes the account refuse every token that lacks `scope`. */
  requireOneDriveScope(accountId: string, scope: string): Promise<void>;
}
