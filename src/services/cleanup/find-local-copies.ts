import { throwIfAborted } from '../../utils/async';
import { yieldIfDue } from '../../utils/time-slicer';
import { collectFileSizes } from '../catalog/queries';
import { ignoreExpectedError } from '../common/errors';
import type { DeviceFilesContext } from '../device-files/context';
import type { DeviceFile, DeviceSource } from '../device-files/device-file';
import { hashResources, withOpenFile } from '../device-files/open-file';
import { scanSource } from '../device-files/scan-source';
import { matchLocalCopy, type LocalCopy } from './local-copy';

interface SearchOptions {
  signal: AbortSignal;
  /** `copies` are those found so far, and `progress` is from 0 to 1. */
  onProgress(copies: readonly LocalCopy[], progress: number): void;
}

/** Hashes the file into the ledger, unless it is there already or no pool file has its size. */
async function hashIfPossibleMatch(
  { ports, ledger }: DeviceFilesContext,
  file: DeviceFile,
  poolSizes: ReadonlySet<number>,
  signal: AbortSignal,
): Promise<void> {
  const entry = ledger.getCurrentEntry(file);
  const knownSize = file.type === 'file' ? file.sizeBytes : (entry?.sizeBytes ?? null);
  if (entry?.contents.length || (knownSize !== null && !poolSizes.has(knownSize))) return;

  await withOpenFile(ports, file, async ({ resources, incompleteReason }) => {
    const sizeBytes = resources[0]?.sizeBytes ?? 0;
    const contents = poolSizes.has(sizeBytes) ? await hashResources(ports, resources, signal) : [];
    ledger.recordFile(file, {
      sizeBytes,
      contents,
      incompleteReason: incompleteReason ?? undefined,
    });
  });
}

async function listFiles(
  { ports, ledger }: DeviceFilesContext,
  sources: readonly DeviceSource[],
  signal: AbortSignal,
): Promise<DeviceFile[]> {
  const files: DeviceFile[] = [];
  for (const source of sources) {
    const keys = await scanSource(ports, source, {
      signal,
      onFile: (file) => files.push(file),
    }).catch(ignoreExpectedError(ports));
    const isWholeLibrary =
      source.type === 'media' && (await ports.permissions.getStatus('media')) === 'granted';
    if (keys && isWholeLibrary) ledger.removeAbsentEntries(source, keys);
  }
  return files;
}

/** Finds, by content, the accessible files of the media library and `directoryUris` that the pool holds. */
export async function findLocalCopies(
  context: DeviceFilesContext,
  directoryUris: readonly string[],
  { signal, onProgress }: SearchOptions,
): Promise<LocalCopy[]> {
  const { ports, ledger, catalog } = context;
  if (catalog.getTotals().fileCount === 0) return [];
  await ledger.ensureLoaded();
  await catalog.prepareLookups();
  const poolSizes = await collectFileSizes(catalog);
  const sources: DeviceSource[] = [
    { type: 'media', collection: 'all' },
    ...directoryUris.map((uri) => ({ type: 'directory' as const, uri })),
  ];
  const files = await listFiles(context, sources, signal);

  const copies: LocalCopy[] = [];
  // Sources overlap. The library comes first, because only it knows which files are favourites.
  const listedIdentities = new Set<string>();
  for (const [index, file] of files.entries()) {
    await yieldIfDue(ports.clock);
    throwIfAborted(signal);
    await hashIfPossibleMatch(context, file, poolSizes, signal).catch(ignoreExpectedError(ports));
    const copy = matchLocalCopy(context, file);
    if (copy) {
      const identity = `${copy.poolFiles[0]?.sha256}/${file.name}`;
      if (file.type === 'asset' || !listedIdentities.has(identity)) copies.push(copy);
      listedIdentities.add(identity);
    }
    onProgress(copies, (index + 1) / files.length);
  }
  throwIfAborted(signal);
  return copies;
}
