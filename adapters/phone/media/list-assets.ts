import { Album, AssetField, MediaType, Query, type AssetMetadata } from 'expo-media-library';
import { getAssetsAsync } from 'expo-media-library/legacy';
import type { MediaAsset, MediaCollection, MediaLibrary } from '../../../src/ports/media-library';
import { IS_ANDROID } from '../system';

const PAGE_SIZE = 1000;

/** An Android album is a directory, whose name is the same in every language. */
const ANDROID_ALBUM_PATTERNS: [MediaCollection, RegExp][] = [
  ['screenshots', /^screenshots?$/i],
  [
    'messagingMedia',
    /^(whatsapp|telegram|signal|messenger|viber|line|kakaotalk|weixin|wechat|zalo)\b/i,
  ],
];

/** The collection of each asset that is neither in `camera` nor in `videos`, by asset id. */
type CollectionIndex = Map<string, MediaCollection>;

let collectionIndex: CollectionIndex | null = null;

function createPageQuery(offset: number, limit: number): Query {
  return new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: false })
    .offset(offset)
    .limit(limit);
}

async function buildAndroidIndex(): Promise<CollectionIndex> {
  const index: CollectionIndex = new Map();
  for (const album of await Album.getAll()) {
    // The album of the storage root has no title.
    const title = await album.getTitle().catch(() => '');
    const [collection] = ANDROID_ALBUM_PATTERNS.find(([, pattern]) => pattern.test(title)) ?? [];
    if (!collection) continue;
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const page = await createPageQuery(offset, PAGE_SIZE).album(album).exeForMetadata();
      for (const { id } of page) index.set(id, collection);
      if (page.length < PAGE_SIZE) break;
    }
  }
  return index;
}

/** Only the legacy API filters by subtype. Its ids lack the `ph://` prefix. */
async function buildIosIndex(): Promise<CollectionIndex> {
  const index: CollectionIndex = new Map();
  let after: string | undefined;
  do {
    const page = await getAssetsAsync({ mediaSubtypes: 'screenshot', first: PAGE_SIZE, after });
    for (const { id } of page.assets) index.set(`ph://${id}`, 'screenshots');
    after = page.hasNextPage ? page.endCursor : undefined;
  } while (after);
  return index;
}

function toMediaAsset(metadata: AssetMetadata): MediaAsset {
  return {
    id: metadata.id,
    name: metadata.filename ?? metadata.id.replace(/\W+/g, '-'),
    mediaType: metadata.mediaType === MediaType.VIDEO ? 'video' : 'photo',
    capturedAt: metadata.creationTime ?? metadata.modificationTime ?? 0,
    modifiedAt: metadata.modificationTime ?? 0,
    durationMs: metadata.duration,
    isFavorite: metadata.isFavorite,
  };
}

function getCollection({ id, mediaType }: MediaAsset): MediaCollection {
  return collectionIndex?.get(id) ?? (mediaType === 'video' ? 'videos' : 'camera');
}

/** A query cannot exclude an album, so each collection is a filter on pages of the whole library. */
export const listAssets: MediaLibrary['listAssets'] = async (collection, { offset, limit }) => {
  const assets = (await createPageQuery(offset, limit).exeForMetadata()).map(toMediaAsset);
  const nextOffset = assets.length < limit ? null : offset + limit;
  if (collection === 'all') return { assets, nextOffset };

  if (offset === 0 || !collectionIndex) {
    collectionIndex = await (IS_ANDROID ? buildAndroidIndex() : buildIosIndex());
  }
  return { assets: assets.filter((asset) => getCollection(asset) === collection), nextOffset };
};
