import { isStored, type FileView } from './file-view';
import type { Replica, Version } from './model';

/** Marks the few file records that a query needs, so that it visits none of the rest. */
export type RecordTag =
  | 'garbage'
  | 'purged'
  | 'moved'
  | 'degraded'
  | 'plainHistory'
  | 'oldVersions'
  | 'starred'
  | 'trashed';

/** What whole-pool queries need to know of a file's record without parsing it. */
export interface FileSummary {
  tags: RecordTag[];
  /** The accounts that have a replica, in any state, of any version. */
  accountIds: string[];
  /** The distinct sets of accounts that have a stored replica of one chunk of the current version. */
  holderGroups: string[][];
  /** Of the current version. */
  requiredCopies: number;
}

export const EMPTY_SUMMARY: FileSummary = {
  tags: [],
  accountIds: [],
  holderGroups: [],
  requiredCopies: 0,
};

function addAccountIds(accountIds: string[], replicas: Replica[]): string[] {
  for (const { accountId } of replicas) {
    if (!accountIds.includes(accountId)) accountIds.push(accountId);
  }
  return accountIds;
}

/** True if a chunk has a missing or damaged replica, or is on fewer accounts than required. */
function isDegraded({ chunks, requiredCopies }: Version): boolean {
  return chunks.some(
    ({ replicas }) =>
      !replicas.every(isStored) || addAccountIds([], replicas).length < requiredCopies,
  );
}

function listTags(view: FileView): RecordTag[] {
  const { file, versions } = view;
  const tags: RecordTag[] = [];
  if (view.garbage.length > 0) tags.push('garbage');
  if (view.purgedHashes.length > 0) tags.push('purged');
  if (view.ownerIds.size > 0) tags.push('moved');
  if (versions.some(({ version }) => isDegraded(version))) tags.push('degraded');
  if (file?.encrypted && versions.some(({ version }) => version.keyId === null)) {
    tags.push('plainHistory');
  }
  if (versions.length > 1) tags.push('oldVersions');
  if (file?.starred) tags.push('starred');
  if (file && file.trashedAt !== null) tags.push('trashed');
  return tags;
}

function listHolderGroups(version: Version): string[][] {
  const groups: string[][] = [];
  const groupKeys = new Set<string>();
  for (const { replicas } of version.chunks) {
    const holderIds = addAccountIds([], replicas.filter(isStored)).sort();
    const groupKey = holderIds.join('/');
    if (!groupKeys.has(groupKey)) groups.push(holderIds);
    groupKeys.add(groupKey);
  }
  return groups;
}

export function summarizeFile(view: FileView): FileSummary {
  const accountIds: string[] = [];
  for (const { version } of view.versions) {
    for (const { replicas } of version.chunks) addAccountIds(accountIds, replicas);
  }
  const current = view.versions[0]?.version;
  return {
    tags: listTags(view),
    accountIds,
    holderGroups: current ? listHolderGroups(current) : [],
    requiredCopies: current?.requiredCopies ?? 0,
  };
}

/** False if every chunk of every version has its required replicas, all stored and none removed. */
export function mayLackReplicas(
  { tags, accountIds }: FileSummary,
  removedAccountIds: readonly string[],
): boolean {
  return tags.includes('degraded') || removedAccountIds.some((id) => accountIds.includes(id));
}
