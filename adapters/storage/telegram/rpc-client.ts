import type { mtp, RpcCallOptions, tl } from '@mtcute/core';
import type { CredentialStore } from './credential-store';

export type RpcResult<Request extends tl.RpcMethod> = tl.RpcCallReturn[Request['_']];

export type RpcOptions = Pick<RpcCallOptions, 'kind' | 'dcId' | 'abortSignal'>;

/** A connected client of Telegram's API. It neither retries nor waits out a flood wait. */
export interface RpcClient {
  call<Request extends tl.RpcMethod>(
    request: Request,
    options: RpcOptions,
  ): Promise<RpcResult<Request> | mtp.RawMt_rpc_error>;
  computePasswordProof(
    challenge: tl.account.RawPassword,
    password: string,
  ): Promise<tl.RawInputCheckPasswordSRP>;
  close(): Promise<void>;
}

/** The client reads its session keys from `credentials` and saves new ones there. */
export type ConnectRpcClient = (credentials: CredentialStore) => Promise<RpcClient>;

/** The app's registration at my.telegram.org. */
export interface ApiRegistration {
  apiId: number;
  apiHash: string;
}
