import { z } from 'zod';
import { PROVIDER_TYPES } from '../../ports/providers';

/** The part of an account that every device shares through the index. Holds no secret. */
export const accountProfileSchema = z.object({
  type: z.enum(PROVIDER_TYPES),
  label: z.string(),
  identity: z.string(),
  displayName: z.string(),
  orderIndex: z.number(),
  acceptsUploads: z.boolean(),
  /** A cap on what Tarn stores there, set by the user. */
  manualQuotaBytes: z.number().nullable(),
  keepFreeBytes: z.number(),
  isRemoved: z.boolean(),
  storedBytesAtRemoval: z.number().optional(),
});

export type AccountProfile = z.infer<typeof accountProfileSchema>;

/** What this device knows of an account that it is signed in to. */
export const accountSessionSchema = z.object({
  credentialRef: z.string(),
  status: z.enum(['ok', 'needsReauth', 'unreachable', 'full']),
  /** The profile at sign-in, used while the catalog has none. */
  profile: accountProfileSchema,
  isRegistered: z.boolean(),
  quota: z.object({ totalBytes: z.number().nullable(), usedBytes: z.number().nullable() }),
  /** The catalog's stored bytes when `quota` was read, to extrapolate usage between reads. */
  storedBytesAtQuota: z.number(),
  maxChunkBytes: z.number().nullable(),
  maxConcurrentRequests: z.number(),
  lastSyncAt: z.number().nullable(),
});

export type AccountSession = z.infer<typeof accountSessionSchema>;

type AccountStatus = AccountSession['status'] | 'removed';

export interface Account extends Omit<AccountProfile, 'isRemoved' | 'storedBytesAtRemoval'> {
  id: string;
  status: AccountStatus;
  /** False for an account that this device knows only from the index. */
  isSignedIn: boolean;
  /** True while the provider has imposed a long backoff. */
  isThrottled: boolean;
  /** Null means unlimited. */
  quotaBytes: number | null;
  usedBytes: number;
  /** The part of `usedBytes` that Tarn's replicas occupy. */
  storedBytes: number;
  /** Uploads in flight, room for index snapshots and `keepFreeBytes`. */
  reservedBytes: number;
  inFlightBytes: number;
  /** Null means unlimited. */
  freeBytes: number | null;
  maxChunkBytes: number | null;
  maxConcurrentRequests: number;
  lastSyncAt: number | null;
}

/** True if requests to the account are expected to succeed now. A full account is still readable. */
export function isAccountUsable(account: Account | undefined): boolean {
  return (account?.status === 'ok' || account?.status === 'full') && !account.isThrottled;
}

export function isAccountWritable(account: Account | undefined): boolean {
  return account?.status === 'ok' && account.acceptsUploads && !account.isThrottled;
}
