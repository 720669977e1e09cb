import type { Account, AccountSession } from './account';

export interface PoolSpace {
  totalBytes: number;
  usedBytes: number;
  freeBytes: number;
  /** True if an account without a quota adds to the figures above. */
  hasUnlimited: boolean;
  unlimitedUsedBytes: number;
}

/** Sums the accounts whose status is `ok`. */
export function computePoolSpace(accounts: readonly Account[]): PoolSpace {
  const space = {
    totalBytes: 0,
    usedBytes: 0,
    freeBytes: 0,
    hasUnlimited: false,
    unlimitedUsedBytes: 0,
  };
  for (const account of accounts) {
    if (account.status !== 'ok') continue;
    if (account.quotaBytes === null) {
      space.hasUnlimited = true;
      space.unlimitedUsedBytes += account.usedBytes;
    } else {
      space.totalBytes += account.quotaBytes;
      space.usedBytes += account.usedBytes;
      space.freeBytes += account.freeBytes ?? 0;
    }
  }
  return space;
}

/** Unlike `freeBytes`, this ignores the reservations of uploads in flight. */
export function getUnusedBytes({ quotaBytes, usedBytes, keepFreeBytes }: Account): number | null {
  return quotaBytes === null ? null : quotaBytes - usedBytes - keepFreeBytes;
}

/** True if `getSpaceBytes`, for which null means unlimited, has increased for any account. */
export function hasGainedSpace(
  accounts: readonly Account[],
  previousAccounts: readonly Account[],
  getSpaceBytes: (account: Account) => number | null,
): boolean {
  return accounts.some((account) => {
    const previous = previousAccounts.find(({ id }) => id === account.id);
    return previous && (getSpaceBytes(account) ?? Infinity) > (getSpaceBytes(previous) ?? Infinity);
  });
}

export function computeAccountUsage(
  session: AccountSession | undefined,
  manualQuotaBytes: number | null,
  storedBytes: number,
): Pick<Account, 'quotaBytes' | 'usedBytes'> {
  if (!session || session.quota.totalBytes === null) {
    return { quotaBytes: manualQuotaBytes, usedBytes: storedBytes };
  }
  const { totalBytes, usedBytes: reportedBytes } = session.quota;
  const otherBytes = reportedBytes === null ? 0 : reportedBytes - session.storedBytesAtQuota;
  const usedBytes = Math.max(0, otherBytes + storedBytes);
  if (manualQuotaBytes === null) return { quotaBytes: totalBytes, usedBytes };

  // A manual quota counts only Tarn's bytes, and cannot exceed what the provider has left.
  const providerLimitBytes = storedBytes + Math.max(0, totalBytes - usedBytes);
  return { quotaBytes: Math.min(manualQuotaBytes, providerLimitBytes), usedBytes: storedBytes };
}
