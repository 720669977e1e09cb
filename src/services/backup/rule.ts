import { z } from 'zod';
import type { Ports } from '../../ports';
import type { Catalog } from '../catalog/catalog';
import { ensureFolderPath } from '../catalog/folders';
import { ROOT_FOLDER_ID } from '../catalog/model';
import type { DeviceSource } from '../device-files/device-file';

export const RULE_KINDS = [
  'camera',
  'videos',
  'screenshots',
  'messagingMedia',
  'downloads',
  'documents',
  'custom',
] as const;
export const MAX_INTERVAL_HOURS = 24;

/** The part of a rule that means the same on every device, and travels with the pool's index. */
export const sharedRuleSchema = z.object({
  kind: z.enum(RULE_KINDS),
  /** Null for a collection of the media library. */
  directoryName: z.string().nullable(),
  /** Null until the first upload, unless the user chose a folder. */
  targetFolderId: z.string().nullable(),
  /** Folder names from the root, created while there is no live `targetFolderId`. */
  targetPath: z.array(z.string()),
  intervalHours: z.int().min(1).max(MAX_INTERVAL_HOURS),
  wifiOnly: z.boolean(),
  chargingOnly: z.boolean(),
});

export const ruleSchema = sharedRuleSchema.extend({
  id: z.string(),
  directoryUri: z.string().nullable(),
  /** Never shared: only the user of a device may allow deletions on it. */
  deleteLocalAfter: z.boolean(),
});

export type BackupRule = z.infer<typeof ruleSchema>;
export type RuleKind = BackupRule['kind'];

/** `limited` is access to selected photos only. */
export type SourceAccess = 'full' | 'limited' | 'none';

/** Null if the rule needs a directory that has not been granted on this device. */
export function getRuleSource(
  { mediaLibrary }: Ports,
  { kind, directoryUri }: BackupRule,
): DeviceSource | null {
  if (directoryUri) return { type: 'directory', uri: directoryUri };
  const collection = mediaLibrary.collections.find((name) => name === kind);
  return collection ? { type: 'media', collection } : null;
}

/** Without all-files access, Android lists only the media of its Download directory. */
export function needsAllFilesAccess(
  { system }: Ports,
  { kind, directoryUri }: BackupRule,
): boolean {
  return (
    kind === 'downloads' && directoryUri !== null && directoryUri === system.downloadsDirectoryUri
  );
}

/** A withdrawn directory grant shows only when the directory is listed. */
export async function getSourceAccess(ports: Ports, rule: BackupRule): Promise<SourceAccess> {
  if (rule.directoryUri && !needsAllFilesAccess(ports, rule)) return 'full';
  const status = await ports.permissions.getStatus(rule.directoryUri ? 'allFiles' : 'media');
  if (status === 'granted') return 'full';
  return status === 'limited' ? 'limited' : 'none';
}

/** Returns the id of the rule's folder. */
export function ensureTargetFolder(
  catalog: Catalog,
  { targetFolderId, targetPath }: BackupRule,
): string {
  return targetFolderId !== null && catalog.isFolderWritable(targetFolderId)
    ? targetFolderId
    : ensureFolderPath(catalog, ROOT_FOLDER_ID, targetPath).id;
}
