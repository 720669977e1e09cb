import type { drive_v3 } from '@googleapis/drive';
import { z } from 'zod';
import type { RemoteObject, StorageErrorKind } from '../../../src/ports/storage';
import type { HttpResponse } from '../common/http';
import { createResponseReaders } from '../common/json-api';
import { parseTimestamp, tryParseJson } from '../common/replies';
import type { VendorShape } from '../common/vendor-shape';

export const DIRECTORY_MIME_TYPE = 'application/vnd.google-apps.folder';

/** Drive reports most of these with status 403, so only the reason tells them apart. */
const ERROR_KINDS: Record<string, StorageErrorKind> = {
  authError: 'auth',
  insufficientPermissions: 'auth',
  storageQuotaExceeded: 'full',
  quotaExceeded: 'full',
  userRateLimitExceeded: 'throttled',
  rateLimitExceeded: 'throttled',
  dailyLimitExceeded: 'throttled',
  downloadQuotaExceeded: 'throttled',
  notFound: 'missing',
  fileIdNotUsable: 'missing',
};

const errorSchema = z.object({
  error: z.object({
    message: z.string(),
    errors: z.array(z.object({ reason: z.string() })).optional(),
  }),
});

function parseError(response: HttpResponse) {
  const error = tryParseJson(response, errorSchema)?.error;
  return error && { message: error.message, reason: error.errors?.[0]?.reason ?? '' };
}

export const { createError, readJson, readRange, assertStatus } = createResponseReaders(
  (response) => {
    const error = parseError(response);
    return error ? { providerMessage: error.message, kind: ERROR_KINDS[error.reason] } : null;
  },
);

/** True if Drive refused a download because it classifies the file as malware or spam. */
export function isFlaggedAsAbusive(response: HttpResponse): boolean {
  return response.status === 403 && parseError(response)?.reason === 'cannotDownloadAbusiveFile';
}

const integerStringSchema = z.string().regex(/^\d+$/);

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  mimeType: z.string(),
  parents: z.array(z.string()).optional(),
  trashed: z.boolean(),
  modifiedTime: z.string(),
  size: integerStringSchema.optional(),
  md5Checksum: z.string().optional(),
} satisfies VendorShape<drive_v3.Schema$File>);

export type DriveFile = z.infer<typeof fileSchema>;

export const FILE_FIELDS = Object.keys(fileSchema.shape).join(',');

export const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
} satisfies VendorShape<drive_v3.Schema$FileList>);

export const generatedIdsSchema = z.object({
  ids: z.array(z.string()).min(1),
} satisfies VendorShape<drive_v3.Schema$GeneratedIds>);

export const aboutSchema = z.object({
  user: z.object({
    permissionId: z.string(),
    emailAddress: z.string(),
  } satisfies VendorShape<drive_v3.Schema$User>),
  storageQuota: z.object({
    limit: integerStringSchema.optional(),
    usage: integerStringSchema,
  } satisfies VendorShape<drive_v3.Schema$About['storageQuota']>),
} satisfies VendorShape<drive_v3.Schema$About>);

export const linkTargetSchema = z.object({
  webViewLink: z.string(),
  trashed: z.boolean(),
} satisfies VendorShape<drive_v3.Schema$File>);

export const permissionSchema = z.object({
  id: z.string(),
} satisfies VendorShape<drive_v3.Schema$Permission>);

export function toRemoteObject(file: DriveFile): RemoteObject {
  return {
    remoteId: file.id,
    name: file.name,
    sizeBytes: Number(file.size ?? 0),
    hash: file.md5Checksum ? `md5:${file.md5Checksum}` : null,
    modifiedAt: parseTimestamp(file.modifiedTime),
  };
}
