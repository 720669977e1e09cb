import { getOrCreate } from '../../utils/maps';

export type FileKind =
  'image' | 'video' | 'audio' | 'pdf' | 'document' | 'text' | 'archive' | 'other';

/** The first match wins. */
const MIME_PATTERNS: [FileKind, RegExp][] = [
  ['image', /^image\//],
  ['video', /^video\/|^application\/mp4/],
  ['audio', /^audio\//],
  ['pdf', /^application\/pdf/],
  ['document', /msword|ms-word|ms-excel|ms-powerpoint|officedocument|opendocument|\/rtf|\/epub/],
  ['document', /vnd\.apple\.(pages|numbers|keynote)|x-iwork/],
  ['text', /^text\/|[/+](json|xml|yaml|toml|javascript|x-sh|x-subrip|sql|x-sql)\b/],
  ['archive', /[/.-](zip|gzip|tar|7z|rar|bzip2?|xz|zstd)\b/],
];

const kindsByMime = new Map<string, FileKind>();

export function getFileKind(mime: string): FileKind {
  return getOrCreate(
    kindsByMime,
    mime,
    () => MIME_PATTERNS.find(([, pattern]) => pattern.test(mime.toLowerCase()))?.[0] ?? 'other',
  );
}
