import { randomBytes } from 'node:crypto';
import type { tl } from '@mtcute/core';
import Long from 'long';
import type { RpcEnvelope } from '../../telegram/wire-format';

type Handler<Request extends tl.RpcMethod> = (
  request: Request,
  envelope: RpcEnvelope,
) => tl.RpcCallReturn[Request['_']];

/** Implementations of Telegram's methods, typed by its schema. */
export type Handlers = { [Request in tl.RpcMethod as Request['_']]?: Handler<Request> };

/** Thrown by a handler, and sent to the client as an `rpc_error`. */
export class RpcError extends Error {
  constructor(
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

/** Smaller than Telegram's 100, so that small tests page too. */
export const PAGE_SIZE = 20;

export function getUnixTime(): number {
  return Math.floor(Date.now() / 1000);
}

export function createRandomLong(): Long {
  return Long.fromBytes([...randomBytes(8)]);
}
