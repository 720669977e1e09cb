import type { ProviderType } from '../../ports/providers';
import type { Account } from '../../services/accounts/account';

/** Indexes into the theme's `categoryTints`. */
export const PROVIDER_TINT_INDEXES: Record<ProviderType, number> = {
  googleDrive: 2,
  oneDrive: 0,
  dropbox: 4,
  telegram: 7,
  s3: 6,
  webdav: 1,
};

/** Starts with the tints that no provider has by default. */
const FALLBACK_TINT_INDEXES = [3, 5, 6, 1, 4, 7, 0, 2];

/** Gives each account a distinct tint while any is unused. The result ignores the accounts' order. */
export function assignTintIndexes(
  accounts: readonly Pick<Account, 'id' | 'type'>[],
): Map<string, number> {
  const indexByAccountId = new Map<string, number>();
  const usedIndexes = new Set<number>();
  for (const { id, type } of [...accounts].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const defaultIndex = PROVIDER_TINT_INDEXES[type];
    const candidates = [defaultIndex, ...FALLBACK_TINT_INDEXES];
    const index = candidates.find((candidate) => !usedIndexes.has(candidate)) ?? defaultIndex;
    usedIndexes.add(index);
    indexByAccountId.set(id, index);
  }
  return indexByAccountId;
}
