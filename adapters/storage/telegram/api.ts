import type { ConnectionKind, mtp, tl } from '@mtcute/core';
import { StorageError } from '../../../src/ports/storage';
import { raceWithAbort, throwIfAborted, withChildController } from '../../../src/utils/async';
import type { CredentialStore } from './credential-store';
import { isTelegramError, TelegramError } from './errors';
import type { ConnectRpcClient, RpcClient, RpcOptions, RpcResult } from './rpc-client';

/** Includes the key exchange that precedes the first request to a data centre. */
const BASE_TIMEOUT_MS = 60_000;
/** Added for each request in flight of the same kind, because they queue on a slow link. */
const TRANSFER_ALLOWANCE_MS: Record<ConnectionKind, number> = {
  main: 0,
  upload: 45_000,
  download: 8_000,
  downloadSmall: 8_000,
};
const IDLE_TIMEOUT_MS = 120_000;

/**
 * Sends the requests of one login, and reports every failure as a `StorageError`. It connects on
 * demand and never has two clients open, because Telegram then revokes the login.
 */
export class TelegramApi {
  private client: Promise<RpcClient> | null = null;
  private disconnection: Promise<unknown> = Promise.resolve();
  private readonly activeRequests = new Set<RpcOptions>();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly connectClient: ConnectRpcClient,
    readonly credentials: CredentialStore,
  ) {}

  async call<Request extends tl.RpcMethod>(
    request: Request,
    options: RpcOptions = {},
  ): Promise<RpcResult<Request>> {
    const sendToDataCenter = (dcId: RpcOptions['dcId']) =>
      withChildController(options.abortSignal, (controller) =>
        this.sendRequest(request, { ...options, dcId }, controller),
      );
    try {
      return await sendToDataCenter(options.dcId);
    } catch (error) {
      if (!isTelegramError(error, 'FILE_MIGRATE_X')) throw error;
      return sendToDataCenter(error.value);
    }
  }

  async computePasswordProof(challenge: tl.account.RawPassword, password: string) {
    return (await this.getClient()).computePasswordProof(challenge, password);
  }

  /** Closes the sockets. A later request connects again. */
  async disconnect(): Promise<void> {
    clearTimeout(this.idleTimer);
    if (this.client) {
      this.disconnection = Promise.allSettled([this.client.then((client) => client.close())]);
      this.client = null;
    }
    await this.disconnection;
  }

  private getClient(): Promise<RpcClient> {
    if (this.client) return this.client;
    const client = this.disconnection.then(() => this.connectClient(this.credentials));
    this.client = client;
    client.catch(() => {
      if (this.client === client) this.client = null;
    });
    return client;
  }

  private async sendRequest<Request extends tl.RpcMethod>(
    request: Request,
    { abortSignal, kind = 'main', dcId }: RpcOptions,
    controller: AbortController,
  ): Promise<RpcResult<Request>> {
    throwIfAborted(abortSignal);
    const options = { kind, dcId, abortSignal: controller.signal };
    this.activeRequests.add(options);
    this.resetIdleTimer();
    const timer = setTimeout(() => controller.abort(), this.getTimeoutMs(kind));

    try {
      const call = this.getClient().then((client) => client.call(request, options));
      const reply = await raceWithAbort(call, controller.signal);
      if (isRpcError(reply)) throw new TelegramError(reply);
      return reply;
    } catch (error) {
      throwIfAborted(abortSignal);
      if (error instanceof StorageError) throw error;
      const cause = controller.signal.aborted ? 'timed out' : 'connection failed';
      throw new StorageError('unreachable', `No response from Telegram (${cause}).`);
    } finally {
      clearTimeout(timer);
      this.activeRequests.delete(options);
      this.resetIdleTimer();
    }
  }

  private getTimeoutMs(kind: ConnectionKind): number {
    const requestCount = [...this.activeRequests].filter((active) => active.kind === kind).length;
    return BASE_TIMEOUT_MS + requestCount * TRANSFER_ALLOWANCE_MS[kind];
  }

  /** An idle client is closed, because its pings and reconnections would drain the battery. */
  private resetIdleTimer(): void {
    clearTimeout(this.idleTimer);
    if (this.activeRequests.size === 0 && this.client) {
      this.idleTimer = setTimeout(() => void this.disconnect(), IDLE_TIMEOUT_MS);
    }
  }
}

function isRpcError(reply: unknown): reply is mtp.RawMt_rpc_error {
  return typeof reply === 'object' && reply !== null && '_' in reply && reply._ === 'mt_rpc_error';
}
