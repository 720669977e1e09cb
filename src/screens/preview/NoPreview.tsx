import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useFileActions } from '../../components/files/useFileActions';
import { getFileGlyph } from '../../components/media/file-glyphs';
import type { FileItem } from '../../services/catalog/model';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/useTheme';
import { PageMessage } from './PageMessage';

export function NoPreview({ file, isUnreadable }: { file: FileItem; isUnreadable?: boolean }) {
  const { t } = useTranslation();
  const { openFileWith } = useFileActions();
  const { icon, tint } = getFileGlyph(useTheme(), file.mime);
  const action = {
    label: t('files.actions.openWith'),
    icon: ExternalLink,
    onPress: () => openFileWith(file),
  };

  function getStateProps() {
    if (file.sizeBytes === 0)
      return {
        icon,
        tone: tint,
        title: t('preview.emptyTitle'),
        message: t('preview.emptyMessage'),
      };
    if (!isUnreadable)
      return {
        icon,
        tone: tint,
        action,
        title: t('preview.unsupportedTitle'),
        message: t('preview.unsupportedMessage'),
      };
    return {
      icon: FileX,
      tone: 'warning' as const,
      action,
      title: t('preview.unreadableTitle'),
      message: t('preview.unreadableMessage'),
    };
  }

  return (
    <PageMessage>
      <EmptyState {...getStateProps()} />
    </PageMessage>
  );
}
