import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import File from 'lucide-react-native/icons/file';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';
import { getFileKind, type FileKind } from '../../services/catalog/file-kind';
import type { Theme, Tint } from '../../ui/theme';

const ICONS: Record<FileKind, LucideIcon> = {
  image: Image,
  video: Film,
  audio: Music,
  pdf: FileText,
  document: FileText,
  text: FileText,
  archive: Archive,
  other: File,
};

function getDocumentGlyph({ tones }: Theme, mime: string) {
  if (/sheet|excel|numbers/.test(mime)) return { icon: FileSpreadsheet, tint: tones.success };
  if (/presentation|powerpoint|keynote/.test(mime))
    return { icon: Presentation, tint: tones.warning };
  return { icon: ICONS.document, tint: tones.accent };
}

/** The placeholder icon and tint of a file that has no thumbnail. */
export function getFileGlyph(theme: Theme, mime: string): { icon: LucideIcon; tint: Tint } {
  const kind = getFileKind(mime);
  if (kind === 'document') return getDocumentGlyph(theme, mime);
  return { icon: ICONS[kind], tint: theme.typeTints[kind === 'text' ? 'other' : kind] };
}
