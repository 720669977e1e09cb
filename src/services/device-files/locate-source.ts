import type { Ports } from '../../ports';
import type { Ledger, LocalSeen } from './ledger';
import { deleteTemporaryResources } from './open-file';

async function findEntryUri(ports: Ports, entry: LocalSeen): Promise<string | null> {
  const { location, modifiedAt, sizeBytes } = entry;
  if ('uri' in location) {
    const stat = await ports.files.statFile(location.uri);
    return stat?.sizeBytes === sizeBytes && stat.modifiedAt === modifiedAt ? location.uri : null;
  }

  // iOS hands out only copies of its assets, which no caller would delete.
  if (ports.system.platform === 'ios') return null;
  const result = await ports.mediaLibrary.openAsset(location.assetId, { allowNetwork: false });
  if (result.status !== 'opened') return null;
  await deleteTemporaryResources(ports, result.resources);
  const uri = result.resources[0]?.uri;
  return uri && (await ports.files.statFile(uri))?.sizeBytes === sizeBytes ? uri : null;
}

/** The URI of a device file that had this content when it was last read and looks unchanged. */
export async function locateSource(
  ports: Ports,
  ledger: Ledger,
  sha256: string,
): Promise<string | null> {
  await ledger.ensureLoaded();
  for (const entry of await ledger.findEntriesByHash(sha256)) {
    const uri = entry.contents[0]?.sha256 === sha256 && (await findEntryUri(ports, entry));
    if (uri) return uri;
  }
  return null;
}
