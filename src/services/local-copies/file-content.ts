import type { Ports } from '../../ports';
import type { FileItem } from '../catalog/model';
import { hashFile } from '../common/hash-file';

/** One version of a file, under the file's current name. A FileItem describes its current version. */
export type FileContent = Pick<FileItem, 'id' | 'name' | 'sha256' | 'sizeBytes'>;

export function getContentKey({ id, sha256 }: Pick<FileContent, 'id' | 'sha256'>): string {
  return `${id}-${sha256}`;
}

/** Resolves to false, leaving no target, if `sourceUri` cannot be copied or is not `content`. */
export async function copyVerifiedContent(
  ports: Ports,
  content: FileContent,
  sourceUri: string,
  targetUri: string,
): Promise<boolean> {
  const sha256 = await ports.files
    .copyFile(sourceUri, targetUri)
    .then(() => ports.files.statFile(targetUri))
    .then((stat) => stat && hashFile(ports, { uri: targetUri, sizeBytes: stat.sizeBytes }))
    .catch(() => null);
  if (sha256 !== content.sha256) await ports.files.deleteEntry(targetUri);
  return sha256 === content.sha256;
}
