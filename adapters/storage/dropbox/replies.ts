import type { files, sharing, users } from 'dropbox';
import { z } from 'zod';
import type { RemoteObject } from '../../../src/ports/storage';
import { parseTimestamp } from '../common/replies';
import type { VendorShape } from '../common/vendor-shape';

export const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.number(),
  server_modified: z.string(),
  content_hash: z.string().optional(),
} satisfies VendorShape<files.FileMetadata>);

export const entrySchema = z.discriminatedUnion('.tag', [
  fileSchema.extend({
    '.tag': z.literal('file'),
  } satisfies VendorShape<files.FileMetadataReference>),
  z.object({
    '.tag': z.literal('folder'),
    name: z.string(),
  } satisfies VendorShape<files.FolderMetadataReference>),
  z.object({ '.tag': z.literal('deleted') } satisfies VendorShape<files.DeletedMetadataReference>),
]);

export const entryPageSchema = z.object({
  entries: z.array(entrySchema),
  cursor: z.string(),
  has_more: z.boolean(),
} satisfies VendorShape<files.ListFolderResult>);

export const deleteResultSchema = z.object({
  metadata: entrySchema,
} satisfies VendorShape<files.DeleteResult>);

export const newSessionSchema = z.object({
  session_id: z.string(),
} satisfies VendorShape<files.UploadSessionStartResult>);

const offsetErrorSchema = z
  .object({ correct_offset: z.number() } satisfies VendorShape<files.UploadSessionOffsetError>)
  .transform((error) => error.correct_offset);

/** `append_v2` reports the offset in the error itself, and `finish` one level deeper. */
export const correctOffsetSchema = z.union([
  z.object({ error: offsetErrorSchema }).transform(({ error }) => error),
  z
    .object({ error: z.object({ lookup_failed: offsetErrorSchema }) })
    .transform(({ error }) => error.lookup_failed),
]);

export const accountSchema = z.object({
  account_id: z.string(),
  email: z.string(),
} satisfies VendorShape<users.FullAccount>);

export const spaceUsageSchema = z.object({
  used: z.number(),
  allocation: z
    .object({
      allocated: z.number(),
      used: z.number(),
      user_within_team_space_allocated: z.number(),
    } satisfies VendorShape<users.TeamSpaceAllocation>)
    .partial(),
} satisfies VendorShape<users.SpaceUsage>);

export const linkSchema = z.object({
  url: z.string(),
  expires: z.string().optional(),
} satisfies VendorShape<sharing.SharedLinkMetadata>);

export const linkListSchema = z.object({
  links: z.array(linkSchema),
} satisfies VendorShape<sharing.ListSharedLinksResult>);

export function toRemoteObject(file: z.infer<typeof fileSchema>): RemoteObject {
  return {
    remoteId: file.id,
    name: file.name,
    sizeBytes: file.size,
    hash: file.content_hash ? `dropbox:${file.content_hash}` : null,
    modifiedAt: parseTimestamp(file.server_modified),
  };
}
