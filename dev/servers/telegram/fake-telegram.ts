import { join } from 'node:path';
import type { mtp, tl } from '@mtcute/core';
import type { RpcEnvelope } from '../../telegram/wire-format';
import type { AccountFault } from '../local-server';
import { AccountState } from './account-state';
import { createAuthHandlers, TEST_USER } from './auth-handlers';
import { createChannelHandlers } from './channel-handlers';
import { createDialogHandlers } from './dialog-handlers';
import { createFileHandlers, FileAccess } from './file-access';
import { FileStore } from './file-store';
import { createMessageHandlers } from './message-handlers';
import { RpcError, type Handlers } from './rpc';
import { Sessions } from './sessions';

const FLOOD_WAIT_SECONDS = 2;

/** Telegram's API for one user, at the level of requests and replies. */
export class FakeTelegram {
  readonly files: FileStore;
  readonly state: AccountState;
  readonly fileAccess: FileAccess;
  private readonly sessions: Sessions;
  private readonly authHandlers: Handlers;
  private readonly handlers: Handlers;
  private fault: AccountFault | null = null;

  constructor(dataDirectory: string) {
    this.files = new FileStore(dataDirectory);
    this.state = new AccountState(join(dataDirectory, 'journal.jsonl'));
    this.fileAccess = new FileAccess(this.state);
    this.sessions = new Sessions(this.state);
    this.authHandlers = createAuthHandlers(this.state);
    this.handlers = {
      ...this.authHandlers,
      ...createChannelHandlers(this.state),
      ...createDialogHandlers(this.state),
      ...createFileHandlers(this.files, this.fileAccess),
      ...createMessageHandlers(this.state, this.files, this.fileAccess),
      'users.getUsers': ({ id }) => id.flatMap(({ _ }) => (_ === 'inputUserSelf' ? TEST_USER : [])),
    };
  }

  getFault(): AccountFault | null {
    return this.fault;
  }

  setFault(fault: AccountFault | null): void {
    if (fault === 'full') throw new Error("Telegram has no quota, so fault cannot be 'full'.");
    this.fault = fault;
    if (fault === 'auth') this.sessions.revokeSessions();
    else this.sessions.restoreSessions();
  }

  /** Returns the method's result or an `mt_rpc_error`. */
  handleRequest(envelope: RpcEnvelope): unknown {
    try {
      return this.dispatchRequest(envelope);
    } catch (error) {
      if (!(error instanceof RpcError)) throw error;
      const { code: errorCode, message: errorMessage } = error;
      return { _: 'mt_rpc_error', errorCode, errorMessage } satisfies mtp.RawMt_rpc_error;
    }
  }

  private dispatchRequest(envelope: RpcEnvelope): unknown {
    const method = envelope.request._;
    if (this.fault === 'unreachable') throw new RpcError(500, 'RPC_CALL_FAIL');
    if (!(method in this.authHandlers)) this.sessions.assertAuthorized(envelope);
    if (this.fault === 'throttled') {
      const name = method.startsWith('upload.') ? 'FLOOD_PREMIUM_WAIT' : 'FLOOD_WAIT';
      throw new RpcError(420, `${name}_${FLOOD_WAIT_SECONDS}`);
    }
    // TypeScript cannot tell that `method` selects the handler for this very request type.
    const handler = this.handlers[method] as
      ((request: tl.RpcMethod, envelope: RpcEnvelope) => unknown) | undefined;
    if (!handler) throw new RpcError(400, 'INPUT_METHOD_INVALID');
    return handler(envelope.request, envelope);
  }
}
