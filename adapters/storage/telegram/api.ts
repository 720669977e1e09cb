import type { mtp, tl } from '@mtcute/core';
import { StorageError } from '../../../src/ports/storage';
import { AbortError, onAbort, throwIfAborted } from '../../../src/utils/async';
import type { CredentialStore } from './credential-store';
import { isTelegramError, TelegramError } from './errors';
import type { ConnectRpcClient, RpcClient, RpcOptions, RpcResult } from './rpc-client';

/** Includes the key exchange that precedes the first request to a data centre. */
const REQUEST_TIMEOUT_MS = 60_000;
/** File parts share the link: 4 MiB in flight take about nine minutes at 8 KiB/s. */
const TRANSFER_TIMEOUT_MS = 600_000;
const IDLE_TIMEOUT_MS = 120_000;

/**
 * Sends the requests of one login, and reports every failure as a `StorageError`. It connects on
 * demand and never has two clients open, because Telegram then revokes the login.
 */
export class TelegramApi {
  private client: Promise<RpcClient> | null = null;
  private disconnection: Promise<unknown> = Promise.resolve();
  private activeRequestCount = 0;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly connectClient: ConnectRpcClient,
    readonly credentials: CredentialStore,
  ) {}

  async call<Request extends tl.RpcMethod>(
    request: Request,
    options: RpcOptions = {},
  ): Promise<RpcResult<Request>> {
    try {
      return await this.sendRequest(request, options);
    } catch (error) {
      if (!isTelegramError(error, 'FILE_MIGRATE_X')) throw error;
      return this.sendRequest(request, { ...options, dcId: error.value });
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
    this.client ??= this.disconnection.then(() => this.connectClient(this.credentials));
    return this.client;
  }

  private async sendRequest<Request extends tl.RpcMethod>(
    request: Request,
    { abortSignal, kind = 'main', dcId }: RpcOptions,
  ): Promise<RpcResult<Request>> {
    throwIfAborted(abortSignal);
    const controller = new AbortController();
    const unsubscribe = onAbort(abortSignal, () => controller.abort());
    const timeoutMs = kind === 'main' ? REQUEST_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    this.updateActiveRequestCount(1);

    try {
      const options = { kind, dcId, abortSignal: controller.signal };
      const reply = await Promise.race([
        this.getClient().then((client) => client.call(request, options)),
        rejectOnAbort(controller.signal),
      ]);
      if (isRpcError(reply)) throw new TelegramError(reply);
      return reply;
    } catch (error) {
      throwIfAborted(abortSignal);
      if (error instanceof StorageError) throw error;
      const cause = controller.signal.aborted ? 'timed out' : 'connection failed';
      throw new StorageError('unreachable', `No response from Telegram (${cause}).`);
    } finally {
      clearTimeout(timer);
      unsubscribe();
      this.updateActiveRequestCount(-1);
    }
  }

  /** An idle client is closed, because its pings and reconnections would drain the battery. */
  private updateActiveRequestCount(delta: number): void {
    this.activeRequestCount += delta;
    clearTimeout(this.idleTimer);
    if (this.activeRequestCount === 0 && this.client) {
      this.idleTimer = setTimeout(() => void this.disconnect(), IDLE_TIMEOUT_MS);
    }
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => onAbort(signal, () => reject(new AbortError())));
}

function isRpcError(reply: unknown): reply is mtp.RawMt_rpc_error {
  return typeof reply === 'object' && reply !== null && '_' in reply && reply._ === 'mt_rpc_error';
}
