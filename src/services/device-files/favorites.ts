import type { Ports } from '../../ports';
import { isEngineError } from '../common/errors';
import { isFavorite, type DeviceFile, type DeviceSource } from './device-file';
import { scanSource } from './scan-source';

const WHOLE_LIBRARY: DeviceSource = { type: 'media', collection: 'all' };

/** The media library's favourites. Without the media permission, the result is empty. */
export async function listFavorites(ports: Ports, signal?: AbortSignal): Promise<DeviceFile[]> {
  const favorites: DeviceFile[] = [];
  try {
    await scanSource(ports, WHOLE_LIBRARY, {
      signal,
      onFile(file) {
        if (isFavorite(file)) favorites.push(file);
      },
    });
  } catch (error) {
    if (!isEngineError(error, 'sourceNotPermitted')) throw error;
  }
  return favorites;
}
