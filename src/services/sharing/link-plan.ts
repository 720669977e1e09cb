import type { ProviderType } from '../../ports/providers';
import { isAccountUsable, isAccountWritable, type Account } from '../accounts/account';
import type { Catalog } from '../catalog/catalog';
import type { FileItem, Replica } from '../catalog/model';
import { chooseAccount } from '../placement/choose-account';

const LINK_PROVIDER_TYPES: readonly ProviderType[] = ['googleDrive', 'oneDrive', 'dropbox', 's3'];

/** Why no replica of a file can be linked to. */
type LinkObstacle = 'empty' | 'encrypted' | 'split' | 'providerWithoutLinks' | 'accountUnavailable';

export interface BlockedLinkPlan {
  kind: 'blocked';
  obstacle: LinkObstacle;
  /** The account that can take a plain copy now, if any. */
  copyAccount: Account | undefined;
}

type LinkPlan = { kind: 'direct'; replica: Replica; account: Account } | BlockedLinkPlan;

function chooseCopyAccount(linkAccounts: Account[], storedBytes: number): Account | undefined {
  const candidates = linkAccounts.filter(isAccountWritable);
  const chosen = chooseAccount({
    candidates,
    storedBytes,
    rule: 'mostFree',
    roundRobinCursor: 0,
    excludedIds: [],
  });
  return candidates.find((account) => account === chosen);
}

/** Decides how the current version of `file` can be shared by link. Makes no request. */
export function planLink(catalog: Catalog, accounts: readonly Account[], file: FileItem): LinkPlan {
  const linkAccounts = accounts.filter(({ type }) => LINK_PROVIDER_TYPES.includes(type));
  const createBlockedPlan = (obstacle: LinkObstacle): LinkPlan => ({
    kind: 'blocked',
    obstacle,
    copyAccount: chooseCopyAccount(linkAccounts, file.sizeBytes),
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
