import { lookup as lookUpMime } from 'mime-types';
import type { Ports } from '../../ports';
import { isSameStat, type FileStat } from '../../ports/file-system';
import type { AssetResource, IncompleteReason } from '../../ports/media-library';
import { MIB } from '../../utils/bytes';
import { getFileKind, type FileKind } from '../catalog/file-kind';
import { EngineError } from '../common/errors';
import { hashFile } from '../common/hash-file';
import { throwIfAborted } from '../../utils/async';
import type { DeviceFile } from './device-file';

/** Below this much free space, a failed export of an asset is attributed to the lack of space. */
export const LOW_SPACE_BYTES = 512 * MIB;

export interface Content {
  sha256: string;
  sizeBytes: number;
}

export type OpenResource = AssetResource & FileStat;

export interface OpenFile {
  /** The primary resource first. */
  resources: OpenResource[];
  incompleteReason: IncompleteReason | null;
}

export function getDeviceFileKind(file: Pick<DeviceFile, 'name'>): FileKind {
  return getFileKind(lookUpMime(file.name) || '');
}

async function listResources(
  { mediaLibrary, permissions, files }: Ports,
  file: DeviceFile,
  allowNetwork: boolean,
) {
  if (file.type === 'file') {
    const { uri, name } = file;
    // Android also blanks the location of media that is read through a granted directory.
    const isRedacted =
      ['image', 'video'].includes(getDeviceFileKind(file)) &&
      (await permissions.getStatus('mediaLocation')) === 'denied';
    const resources: AssetResource[] = [{ role: 'primary', uri, name, isTemporary: false }];
    return { resources, incompleteReason: isRedacted ? ('locationRedacted' as const) : null };
  }

  const result = await mediaLibrary.openAsset(file.asset.id, { allowNetwork }).catch(async () => {
    const missingBytes = LOW_SPACE_BYTES - (await files.getFreeBytes());
    throw missingBytes > 0
      ? new EngineError('deviceFull', { missingBytes })
      : new EngineError('sourceUnreadable');
  });
  if (result.status === 'missing') throw new EngineError('sourceMissing');
  if (result.status === 'inCloud') throw new EngineError('sourceInCloud');
  return result;
}

export async function deleteTemporaryResources(
  { files }: Ports,
  resources: readonly AssetResource[],
): Promise<void> {
  for (const { uri, isTemporary } of resources) {
    if (isTemporary) await files.deleteEntry(uri);
  }
}

/** Makes the bytes of `file` readable. The caller passes the resources to `deleteTemporaryResources`. */
export async function openDeviceFile(
  ports: Ports,
  file: DeviceFile,
  { allowNetwork }: { allowNetwork: boolean },
): Promise<OpenFile> {
  const { resources, incompleteReason } = await listResources(ports, file, allowNetwork);
  const openResources: OpenResource[] = [];
  for (const resource of resources) {
    const stat = await ports.files.statFile(resource.uri).catch(() => undefined);
    if (!stat) {
      await deleteTemporaryResources(ports, resources);
      const isMissing = stat === null && file.type === 'file';
      throw new EngineError(isMissing ? 'sourceMissing' : 'sourceUnreadable');
    }
    openResources.push({ ...resource, ...stat });
  }
  return { resources: openResources, incompleteReason };
}

/** Opens `file` without using the network, for the duration of `action`. */
export async function withOpenFile<T>(
  ports: Ports,
  file: DeviceFile,
  action: (openFile: OpenFile) => Promise<T>,
): Promise<T> {
  const openFile = await openDeviceFile(ports, file, { allowNetwork: false });
  try {
    return await action(openFile);
  } finally {
    await deleteTemporaryResources(ports, openFile.resources);
  }
}

/** True if the resource still has the size and time that it had when it was opened. */
export async function isResourceUnchanged(
  { files }: Ports,
  resource: OpenResource,
): Promise<boolean> {
  const stat = await files.statFile(resource.uri).catch(() => null);
  return stat !== null && isSameStat(stat, resource);
}

/** One content for each resource. Rejects with `sourceChanged` if one is written to meanwhile. */
export async function hashResources(
  ports: Ports,
  resources: readonly OpenResource[],
  signal: AbortSignal | undefined,
): Promise<Content[]> {
  const contents: Content[] = [];
  for (const resource of resources) {
    const sha256 = await hashFile(ports, resource, signal).catch(() => {
      throwIfAborted(signal);
      throw new EngineError('sourceUnreadable');
    });
    if (!(await isResourceUnchanged(ports, resource))) throw new EngineError('sourceChanged');
    contents.push({ sha256, sizeBytes: resource.sizeBytes });
  }
  return contents;
}
