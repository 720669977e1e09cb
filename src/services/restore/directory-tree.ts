import type { DirectoryEntry } from '../../ports/file-system';
import { forEachInSlices, yieldIfDue } from '../../utils/time-slicer';
import { isFile, type Item } from '../catalog/items';
import type { FileItem, Folder } from '../catalog/model';
import { assertDeviceSpace } from '../common/device-space';
import type { Core } from '../core';
import { throwDestinationError } from '../transfers/download/downloader';
import { getLocalNameKey, toSafeLocalName } from '../transfers/download/local-names';
import type { DownloadDestination } from '../transfers/transfer';

export interface PlannedDownload {
  file: FileItem;
  destination: DownloadDestination;
}

export interface DirectoryTree {
  downloads: PlannedDownload[];
  /** The folders whose names were unsafe for the device, or taken. */
  renamedFolders: { folder: Folder; directoryName: string }[];
}

/** The contents of one directory, before anything is created. */
interface DirectoryPlan {
  files: FileItem[];
  subdirectories: { folder: Folder; name: string; existingUri?: string; plan: DirectoryPlan }[];
  /** Recursive, and without the files for which one of the same name and size is already there. */
  requiredBytes: number;
}

/** A name that needs no change keeps it. Ties go by id, so that a later restore chooses alike. */
function compareNamingPriority(left: Folder, right: Folder): number {
  const needsRename = ({ name }: Folder) => Number(toSafeLocalName(name) !== name);
  return needsRename(left) - needsRename(right) || (left.id < right.id ? -1 : 1);
}

function chooseDirectoryName(folder: Folder, isTaken: (nameKey: string) => boolean): string {
  let copyNumber = 1;
  while (isTaken(getLocalNameKey(toSafeLocalName(folder.name, copyNumber)))) copyNumber++;
  return toSafeLocalName(folder.name, copyNumber);
}

/** Mirrors pool folders as directories on the device. */
class DirectoryTreeBuilder {
  readonly tree: DirectoryTree = { downloads: [], renamedFolders: [] };

  constructor(private readonly core: Core) {}

  /** Only reads. `existingUri` is undefined for a directory that does not exist yet. */
  async planDirectory(items: Item[], existingUri: string | undefined): Promise<DirectoryPlan> {
    const { catalog, ports } = this.core;
    await yieldIfDue(this.core.ports.clock);
    const entries = await this.listEntriesByNameKey(existingUri);
    const plan: DirectoryPlan = {
      files: items.filter(isFile),
      subdirectories: [],
      requiredBytes: 0,
    };
    await forEachInSlices(ports.clock, plan.files, ({ name, sizeBytes }) => {
      const entry = entries.get(getLocalNameKey(toSafeLocalName(name)));
      if (entry?.sizeBytes !== sizeBytes) plan.requiredBytes += sizeBytes;
    });

    const claimedKeys = new Set<string>();
    const isTaken = (key: string) =>
      claimedKeys.has(key) || entries.get(key)?.isDirectory === false;
    const folders = items.filter((item): item is Folder => !isFile(item));
    for (const folder of folders.sort(compareNamingPriority)) {
      const name = chooseDirectoryName(folder, isTaken);
      const uri = entries.get(getLocalNameKey(name))?.uri;
      claimedKeys.add(getLocalNameKey(name));
      const children = [...catalog.tree.listSubfolders(folder.id), ...catalog.listFiles(folder.id)];
      const childPlan = await this.planDirectory(children, uri);
      plan.subdirectories.push({ folder, name, existingUri: uri, plan: childPlan });
      plan.requiredBytes += childPlan.requiredBytes;
    }
    return plan;
  }

  async createDirectories(plan: DirectoryPlan, directoryUri: string): Promise<void> {
    const { files } = this.core.ports;
    await yieldIfDue(this.core.ports.clock);
    const destination = { kind: 'directory', directoryUri } as const;
    plan.files.forEach((file) => this.tree.downloads.push({ file, destination }));
    for (const { folder, name, existingUri, plan: childPlan } of plan.subdirectories) {
      if (name !== folder.name) this.tree.renamedFolders.push({ folder, directoryName: name });
      const uri = existingUri ?? (await files.ensureDirectory(directoryUri, name));
      await this.createDirectories(childPlan, uri);
    }
  }

  private async listEntriesByNameKey(uri: string | undefined) {
    const { clock, files } = this.core.ports;
    const entries = new Map<string, DirectoryEntry>();
    await forEachInSlices(clock, uri ? await files.listDirectory(uri) : [], (entry) =>
      entries.set(getLocalNameKey(entry.name), entry),
    );
    return entries;
  }
}

/**
 * Creates a directory with a safe, distinct name for each folder among and below `items`. Rejects
 * with `deviceFull`, before it creates any, if the files would not fit.
 */
export async function prepareDirectoryTree(
  core: Core,
  items: Item[],
  directoryUri: string,
): Promise<DirectoryTree> {
  const builder = new DirectoryTreeBuilder(core);
  const plan = await builder.planDirectory(items, directoryUri).catch(throwDestinationError);
  await assertDeviceSpace(core.ports.files, plan.requiredBytes);
  await builder.createDirectories(plan, directoryUri).catch(throwDestinationError);
  return builder.tree;
}

/** Queues downloads that save `items`, with all below them, into a directory. Returns their number. */
export async function enqueueTreeDownloads(core: Core, items: Item[], directoryUri: string) {
  const { downloads } = await prepareDirectoryTree(core, items, directoryUri);
  const requests = downloads.map(({ file, destination }) => ({ fileId: file.id, destination }));
  return (await core.transfers.enqueueDownloads(requests)).length;
}
