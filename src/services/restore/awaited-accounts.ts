import type { Accounts } from '../accounts/accounts';
import type { FileSummary } from '../catalog/file-summary';

/** The accounts, removed ones too, that this device has no session for. */
export function listSignedOutAccountIds(accounts: Accounts): string[] {
  return accounts
    .listAccounts({ includeRemoved: true })
    .filter(({ isSignedIn }) => !isSignedIn)
    .map(({ id }) => id);
}

/** The accounts that hold the chunks of the current version which no signed-in account holds. */
export function listAwaitedAccountIds(
  { holderGroups }: FileSummary,
  signedOutIds: string[],
): string[] {
  const awaitedGroups = holderGroups.filter((holderIds) =>
    holderIds.every((accountId) => signedOutIds.includes(accountId)),
  );
  return [...new Set(awaitedGroups.flat())];
}
