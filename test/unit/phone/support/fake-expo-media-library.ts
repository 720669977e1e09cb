import { vi } from 'vitest';

/** Asset metadata, plus `uri` and optionally `albumTitle`, `isInCloud` and `pairedVideoUri`. */
export const library = { assets: [] };

class Query {
  assets = library.assets;
  within = () => this;
  orderBy = () => this;
  offset = (startIndex) => Object.assign(this, { startIndex });
  limit = (maxCount) => Object.assign(this, { maxCount });
  album = ({ title }) =>
    Object.assign(this, { assets: this.assets.filter((asset) => asset.albumTitle === title) });
  exeForMetadata = async () => this.assets.slice(this.startIndex, this.startIndex + this.maxCount);
}

class Asset {
  static delete = vi.fn();

  constructor(id) {
    this.id = id;
  }

  getRecord() {
    const record = library.assets.find(({ id }) => id === this.id);
    if (!record) throw Object.assign(new Error(), { code: 'ERR_ASSET_NOT_FOUND' });
    return record;
  }

  getUri = async () => this.getRecord().uri;
  getFilename = async () => this.getRecord().filename;
  getIsInCloud = async () => this.getRecord().isInCloud ?? false;
  getMediaSubtypes = async () => ('pairedVideoUri' in this.getRecord() ? ['livePhoto'] : []);
  getLivePhotoVideoUri = async () => this.getRecord().pairedVideoUri;
}

async function listAlbums() {
  const titles = new Set(library.assets.map((asset) => asset.albumTitle));
  return [...titles].map((title) => ({ title, getTitle: async () => title }));
}

export const mediaLibraryModule = {
  Query,
  Asset,
  Album: { getAll: listAlbums },
  AssetField: {},
  MediaType: { IMAGE: 'image', VIDEO: 'video' },
  MediaSubtype: { LIVE_PHOTO: 'livePhoto' },
};
