import type { Ports } from '../../../ports';
import { getOrCreate } from '../../../utils/maps';
import type { FileItem } from '../../catalog/model';
import { hashFile } from '../../common/hash-file';
import { deleteTemporaryResources } from '../../device-files/open-file';
import { getLocalNameKey, toSafeLocalName } from './local-names';

const PAGE_SIZE = 500;

type AssetContent = Pick<FileItem, 'name' | 'sizeBytes' | 'sha256'>;

/** The photo library's assets by name, to recognise the pool files that it already has. */
export class LibraryContents {
  private readonly assetIdsByNameKey = new Map<string, string[]>();

  private constructor(private readonly ports: Ports) {}

  /** Without the media permission, the library reads as empty. */
  static async load(ports: Ports): Promise<LibraryContents> {
    const contents = new LibraryContents(ports);
    const status = await ports.permissions.getStatus('media');
    let offset = status === 'granted' || status === 'limited' ? 0 : null;
    while (offset !== null) {
      const page = await ports.mediaLibrary.listAssets('all', { offset, limit: PAGE_SIZE });
      for (const { id, name } of page.assets) {
        getOrCreate(contents.assetIdsByNameKey, getLocalNameKey(name), () => []).push(id);
      }
      offset = page.nextOffset;
    }
    return contents;
  }

  hasAssetNamed(file: AssetContent): boolean {
    return this.listAssetIds(file).length > 0;
  }

  async hasIdenticalAsset(file: AssetContent): Promise<boolean> {
    for (const assetId of this.listAssetIds(file)) {
      // An asset that cannot be read proves nothing, so the file is saved.
      if (await this.isAssetIdentical(assetId, file).catch(() => false)) return true;
    }
    return false;
  }

  private listAssetIds({ name }: AssetContent): string[] {
    return this.assetIdsByNameKey.get(getLocalNameKey(toSafeLocalName(name))) ?? [];
  }

  private async isAssetIdentical(assetId: string, { sizeBytes, sha256 }: AssetContent) {
    const { files, mediaLibrary } = this.ports;
    const asset = await mediaLibrary.openAsset(assetId, { allowNetwork: false });
    if (asset.status !== 'opened') return false;
    try {
      const uri = asset.resources.find(({ role }) => role === 'primary')?.uri;
      if (!uri || (await files.statFile(uri))?.sizeBytes !== sizeBytes) return false;
      return (await hashFile(this.ports, { uri, sizeBytes })) === sha256;
    } finally {
      await deleteTemporaryResources(this.ports, asset.resources);
    }
  }
}
