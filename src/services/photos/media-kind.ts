import { getFileKind } from '../catalog/file-kind';
import type { FileItem } from '../catalog/model';

export const SVG_MIME = 'image/svg+xml';

/** SVG is left out: a native decoder would load the resources that it links to. */
export function getMediaKind({ mime }: Pick<FileItem, 'mime'>): 'image' | 'video' | null {
  const kind = getFileKind(mime);
  return (kind === 'image' && mime !== SVG_MIME) || kind === 'video' ? kind : null;
}
