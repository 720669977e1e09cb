import { GIB, MIB } from '../../utils/bytes';

export const MAX_NAME_LENGTH = 255;
export const MAX_FOLDER_DEPTH = 64;
export const MAX_FILE_BYTES = 1024 * GIB;
export const MAX_FILE_COUNT = 250_000;
export const MAX_INDEX_PAGE_BYTES = 32 * MIB;
export const MAX_CHUNK_COUNT = 4096;
