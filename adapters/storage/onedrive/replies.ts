import type * as graph from '@microsoft/microsoft-graph-types';
import { z } from 'zod';
import type { RemoteObject, StorageErrorKind } from '../../../src/ports/storage';
import { createResponseReaders } from '../common/json-api';
import { parseTimestamp, tryParseJson } from '../common/replies';
import type { VendorShape } from '../common/vendor-shape';

const ERROR_KINDS: Record<string, StorageErrorKind> = {
  quotaLimitReached: 'full',
  activityLimitReached: 'throttled',
  itemNotFound: 'missing',
};

const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().optional(),
  } satisfies VendorShape<graph.PublicError>),
});

export const { createError, readJson, readRange, assertStatus } = createResponseReaders(
  (response) => {
    const error = tryParseJson(response, errorSchema)?.error;
    if (!error) return null;
    // Graph also answers 401 during outages. A revoked grant fails earlier, at the token refresh.
    const kind = response.status === 401 ? 'unreachable' : ERROR_KINDS[error.code];
    return { providerMessage: error.message || error.code, kind };
  },
);

const hashesSchema = z.object({
  quickXorHash: z.string().nullish(),
} satisfies VendorShape<graph.Hashes>);

export const itemSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number(),
  lastModifiedDateTime: z.string().optional(),
  file: z.object({ hashes: hashesSchema.nullish() } satisfies VendorShape<graph.File>).nullish(),
  folder: z.object({}).nullish(),
  deleted: z.object({}).nullish(),
} satisfies VendorShape<graph.DriveItem>);

/** The URL is absent for an item that is blocked, for example as malware. */
export const downloadUrlSchema = z
  .object({ id: z.string(), '@microsoft.graph.downloadUrl': z.url().optional() })
  .transform((item) => item['@microsoft.graph.downloadUrl']);

export const itemPageSchema = z.object({
  value: z.array(itemSchema),
  '@odata.nextLink': z.url().optional(),
});

// Graph sends `email`, though its Identity type omits it.
const userSchema = z.object({
  displayName: z.string().nullish(),
  email: z.string().nullish(),
} satisfies VendorShape<graph.Identity & { email?: string | null }>);

const quotaSchema = z.object({
  total: z.number().nullish(),
  remaining: z.number().nullish(),
} satisfies VendorShape<graph.Quota>);

export const driveSchema = z.object({
  id: z.string(),
  owner: z
    .object({ user: userSchema.nullish() } satisfies VendorShape<graph.IdentitySet>)
    .nullish(),
  quota: quotaSchema.nullish(),
} satisfies VendorShape<graph.Drive>);

export const newSessionSchema = z.object({
  uploadUrl: z.url(),
} satisfies VendorShape<graph.UploadSession>);

export const sessionStatusSchema = z.object({
  nextExpectedRanges: z.array(z.string().regex(/^\d+-/)),
} satisfies VendorShape<graph.UploadSession>);

export const permissionSchema = z.object({
  id: z.string(),
  link: z.object({ webUrl: z.string() } satisfies VendorShape<graph.SharingLink>),
  expirationDateTime: z.string().nullish(),
} satisfies VendorShape<graph.Permission>);

export function toRemoteObject(item: z.infer<typeof itemSchema>): RemoteObject {
  const hash = item.file?.hashes?.quickXorHash;
  return {
    remoteId: item.id,
    name: item.name,
    sizeBytes: item.size,
    hash: hash ? `quickxor:${hash}` : null,
    modifiedAt: parseTimestamp(item.lastModifiedDateTime),
  };
}
