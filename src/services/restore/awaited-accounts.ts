import type { Accounts } from '../accounts/accounts';
import { FileScan, mentionsAnyAccount } from '../catalog/file-scan';
import { isStored } from '../catalog/file-view';
import type { Version } from '../catalog/model';
import type { Core } from '../core';

/** The accounts, removed ones too, that this device has no session for. */
export function listSignedOutAccountIds(accounts: Accounts): string[] {
  return accounts
    .listAccounts({ includeRemoved: true })
    .filter(({ isSignedIn }) => !isSignedIn)
    .map(({ id }) => id);
}

/** The accounts that hold the chunks of `version` which no signed-in account holds. */
export function listAwaitedAccountIds(version: Version, signedOutIds: string[]): string[] {
  const accountIds = version.chunks.flatMap(({ replicas }) => {
    const holderIds = replicas.filter(isStored).map(({ accountId }) => accountId);
    return holderIds.every((accountId) => signedOutIds.includes(accountId)) ? holderIds : [];
  });
  return [...new Set(accountIds)];
}

/** Has a value, the awaited accounts' ids, for each file that this device cannot download yet. */
export function createAwaitedAccountScan({ accounts, catalog }: Core): FileScan<string[]> {
  return new FileScan(catalog, {
    listAccountIds: () => listSignedOutAccountIds(accounts),
    isCandidate: mentionsAnyAccount,
    deriveValue: (_fileId, [current], signedOutIds) => {
      const accountIds = listAwaitedAccountIds(current, signedOutIds);
      return accountIds.length > 0 ? accountIds : null;
    },
  });
}
