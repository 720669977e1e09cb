import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import express, { type Request, type Router } from 'express';
import type { ProviderType } from '../../../src/ports/providers';
import { allowLoopbackOrigins } from '../common/cors';
import { listenOnLoopback } from '../common/listen';
import type { AccountFault, LocalServer, LocalServerOptions } from '../local-server';
import { createOAuthRouter, type OAuthPolicy } from '../oauth/router';
import { getSeededRefreshToken, TokenStore, type TokenRejection } from '../oauth/token-store';
import { DriveAccount, type AccountProfile } from './drive-account';
import { ROOT_ID, type FileTree, type TreeNode } from './file-tree';
import { ApiError, handleApiError, sendContent } from './http';
import type { HashContent } from './upload-store';

export interface DriveServer extends LocalServer {
  setExternalUsage(accountId: string, usedBytes: number): Promise<void>;
  expireAccessTokens(accountId: string): Promise<void>;
  expireUploadSessions(accountId: string): Promise<void>;
  /** Invalidates every token, as removing the app in the provider's settings does. */
  revokeGrant(accountId: string): Promise<void>;
  /** Denies access tokens that lack `scope`, as OneDrive has done to app-folder grants. */
  requireScope(accountId: string, scope: string): Promise<void>;
  /** Moves a file or directory to the provider's bin. */
  trashObject(accountId: string, path: string): Promise<void>;
}

export type AccessFailure =
  TokenRejection | 'missingScope' | Exclude<AccountFault, 'auth' | 'full'>;

/** The methods that return an account throw the provider's error for an injected fault. */
export interface ApiContext {
  getPublicOrigin(): string;
  /** Returns the account of the request's bearer token. */
  authenticateRequest(request: Request): DriveAccount;
  /** For URLs that need no token: upload sessions and download URLs. */
  getAvailableAccount(accountId: string): DriveAccount;
}

export interface DriveDefinition {
  type: ProviderType;
  profiles: AccountProfile[];
  oauth: OAuthPolicy;
  /** The path of the `Tarn` directory, with a trailing slash. Empty if it is the API's root. */
  appPathPrefix: string;
  hashContent: HashContent;
  createAccessError(failure: AccessFailure): ApiError;
  createRouter(context: ApiContext): Router;
}

function* walkTree(
  tree: FileTree,
  parentId = ROOT_ID,
  prefix = '',
): Generator<{ path: string; node: TreeNode }> {
  for (const node of tree.listUntrashedChildren(parentId)) {
    yield { path: prefix + node.name, node };
    yield* walkTree(tree, node.id, `${prefix}${node.name}/`);
  }
}

/** Serves one provider's API, with OAuth under `/oauth` and public links under `/shared`. */
export async function startDriveServer(
  definition: DriveDefinition,
  options: LocalServerOptions,
): Promise<DriveServer> {
  const { type, profiles, oauth, appPathPrefix, hashContent, createAccessError } = definition;
  const directory = resolve(options.dataDirectory, type);
  const loadAccounts = () =>
    profiles.map((profile) => new DriveAccount(profile, join(directory, profile.id), hashContent));
  let accounts = loadAccounts();
  const seededGrants = profiles.map(({ id }) => ({ accountId: id, scopes: oauth.seededScopes }));
  const tokens = new TokenStore(join(directory, 'refresh-tokens.json'), seededGrants);

  function getAccount(accountId: string): DriveAccount {
    const account = accounts.find(({ profile }) => profile.id === accountId);
    if (!account) throw new ApiError(404, `Unknown accountId ${accountId}`);
    return account;
  }

  function getAvailableAccount(accountId: string): DriveAccount {
    const account = getAccount(accountId);
    const { fault } = account;
    if (fault === 'unreachable' || fault === 'throttled') throw createAccessError(fault);
    return account;
  }

  function authenticateRequest(request: Request): DriveAccount {
    const grant = tokens.verifyAuthorization(request.get('Authorization'));
    if (typeof grant === 'string') throw createAccessError(grant);
    const account = getAvailableAccount(grant.accountId);
    if (account.fault === 'auth') throw createAccessError('invalidToken');
    const { requiredScope } = account;
    const acceptedScopes = requiredScope ? [requiredScope] : oauth.getAcceptedScopes(request.path);
    if (!acceptedScopes.some((scope) => grant.scopes.includes(scope))) {
      throw createAccessError('missingScope');
    }
    return account;
  }

  function findNode(accountId: string, path: string) {
    const { tree, uploads } = getAccount(accountId);
    for (const entry of walkTree(tree)) {
      if (entry.path === appPathPrefix + path) return { tree, uploads, node: entry.node };
    }
    throw new Error(`Account ${accountId} has no object at path ${path}`);
  }

  const getPublicOrigin = (): string => options.publicOrigin ?? listener.origin;
  const app = express().disable('etag').use(allowLoopbackOrigins);
  app.use('/oauth', createOAuthRouter({ policy: oauth, profiles, tokens, getAccount }));
  app.use(definition.createRouter({ getPublicOrigin, authenticateRequest, getAvailableAccount }));
  app.get('/shared/:accountId/:linkId', ({ params }, response) => {
    const account = getAccount(params.accountId);
    const node = account.tree.findSharedNode(params.linkId);
    if (!node) throw new ApiError(404, 'This link no longer works.');
    sendContent(response, account, node);
  });
  app.use(handleApiError);
  const listener = await listenOnLoopback(app);

  return {
    ...listener,
    accounts: profiles.map(({ email, ...profile }) => ({
      ...profile,
      type,
      displayName: email,
      credentials: { refreshToken: getSeededRefreshToken(profile.id) },
    })),
    getFault: (accountId) => getAccount(accountId).fault,
    async setFault(accountId, fault) {
      getAccount(accountId).fault = fault;
    },
    async setQuota(accountId, quotaBytes) {
      getAccount(accountId).quotaBytes = quotaBytes;
    },
    setExternalUsage: async (accountId, usedBytes) =>
      getAccount(accountId).externalUsage.setBytes(usedBytes),
    async requireScope(accountId, scope) {
      getAccount(accountId).requiredScope = scope;
    },
    async listObjects(accountId) {
      return [...walkTree(getAccount(accountId).tree)]
        .filter(({ path, node }) => !node.isDirectory && path.startsWith(appPathPrefix))
        .map(({ path, node }) => ({
          path: path.slice(appPathPrefix.length),
          sizeBytes: node.sizeBytes,
        }));
    },
    async readObject(accountId, path) {
      const { tree, node } = findNode(accountId, path);
      return new Uint8Array(await readFile(tree.getContentPath(node.id)));
    },
    async deleteObject(accountId, path) {
      const { tree, node } = findNode(accountId, path);
      tree.removeNode(node.id);
    },
    async trashObject(accountId, path) {
      const { tree, node } = findNode(accountId, path);
      tree.saveNode({ ...node, isExplicitlyTrashed: true });
    },
    async corruptObject(accountId, path) {
      const { tree, uploads, node } = findNode(accountId, path);
      const bytes = await readFile(tree.getContentPath(node.id));
      bytes.writeUInt8(bytes.readUInt8(0) ^ 1, 0);
      tree.commitFile(node, await uploads.stageBytes(bytes));
    },
    expireAccessTokens: async (accountId) => tokens.expireAccessTokens(accountId),
    expireUploadSessions: async (accountId) => getAccount(accountId).uploads.removeAllSessions(),
    revokeGrant: async (accountId) => tokens.revokeGrants(accountId),
    async reset() {
      for (const account of accounts) account.deleteData();
      accounts = loadAccounts();
      tokens.seedGrants();
    },
  };
}
