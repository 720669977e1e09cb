import { t } from 'i18next';
import type { Account } from '../../services/accounts/account';

/** From 0 to 1. It is 0 for an account without a quota. */
export function getUsedFraction({ usedBytes, quotaBytes }: Account): number {
  return quotaBytes ? Math.min(1, usedBytes / quotaBytes) : 0;
}

export function formatAccountUsage({ usedBytes, quotaBytes }: Account): string {
  return quotaBytes === null
    ? t('home.used', { sizeBytes: usedBytes })
    : t('common.usedOfTotal', { usedBytes, totalBytes: quotaBytes });
}

/** Returns null before the sign-in on this device, when the quota is unknown. */
export function formatFreeSpace({ isSignedIn, freeBytes }: Account): string | null {
  if (!isSignedIn) return null;
  return freeBytes === null ? t('common.unlimited') : t('home.free', { sizeBytes: freeBytes });
}
