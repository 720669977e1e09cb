import type { ProviderType } from '../../ports/providers';
import { isAccountUsable, isAccountWritable, type Account } from '../accounts/account';
import type { FileItem, Replica } from '../catalog/model';
import type { Core } from '../core';
import { chooseAccount } from '../placement/choose-account';

const LINK_PROVIDER_TYPES: readonly ProviderType[] = ['googleDrive', 'oneDrive', 'dropbox', 's3'];

/** Why no replica of a file can be linked to. */
export type LinkObstacle =
  'empty' | 'encrypted' | 'split' | 'providerWithoutLinks' | 'accountUnavailable';

export interface BlockedLinkPlan {
  kind: 'blocked';
  obstacle: LinkObstacle;
  /** The account that can take a plain copy now, if any. */
  copyAccount: Account | undefined;
}

export type LinkPlan = { kind: 'direct'; replica: Replica; account: Account } | BlockedLinkPlan;

export function hasLinkSupport(account: Account): boolean {
  return LINK_PROVIDER_TYPES.includes(account.type);
}

/** Decides how the current version of `file` can be shared by link. Makes no request. */
export function planLink({ catalog, accounts }: Core, file: FileItem): LinkPlan {
  const linkAccounts = accounts.listAccounts().filter(hasLinkSupport);
  const createBlockedPlan = (obstacle: LinkObstacle): LinkPlan => ({
    kind: 'blocked',
    obstacle,
    copyAccount: chooseAccount({
      candidates: linkAccounts.filter(isAccountWritable),
      rule: 'mostFree',
      roundRobinCursor: 0,
      storedBytes: file.sizeBytes,
      excludedIds: [],
    }),
  });

  const [chunk, ...otherChunks] = catalog.getVersion(file.id, file.currentVersionId)?.chunks ?? [];
  if (!chunk) return { kind: 'blocked', obstacle: 'empty', copyAccount: undefined };
  if (file.encrypted) return createBlockedPlan('encrypted');
  if (otherChunks.length > 0) return createBlockedPlan('split');

  const holders = linkAccounts.flatMap((account) =>
    chunk.replicas
      .filter(({ accountId, state }) => accountId === account.id && state === 'stored')
      .map((replica) => ({ account, replica })),
  );
  const usableHolder = holders.find(({ account }) => isAccountUsable(account));
  if (usableHolder) return { kind: 'direct', ...usableHolder };
  return createBlockedPlan(holders.length > 0 ? 'accountUnavailable' : 'providerWithoutLinks');
}
