import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useFileActions } from '../../components/files/useFileActions';
import { FileThumbnail } from '../../components/media/FileThumbnail';
import { showShareLinkSheet } from '../../components/sharing/ShareLinkSheet';
import { isolateText } from '../../i18n/bidi';
import type { FileItem } from '../../services/catalog/model';
import { Sheet } from '../../ui/Sheet';
import { SheetCreateAction } from '../../ui/SheetRows';
import { showSheet } from '../../ui/sheets';

export function showShareOptions(file: FileItem): void {
  showSheet((onClose) => <ShareOptionsSheet file={file} onClose={onClose} />);
}

function ShareOptionsSheet({ file, onClose }: { file: FileItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { shareFile } = useFileActions();
  return (
    <Sheet title={isolateText(file.name)} leading={<FileThumbnail file={file} />} onClose={onClose}>
      <SheetCreateAction
        icon={Share2}
        label={t('files.actions.shareFile')}
        hint={t('preview.shareFileHint')}
        onPress={() => shareFile(file)}
      />
      <SheetCreateAction
        icon={Link}
        tone="success"
        label={t('files.actions.shareLink')}
        hint={t('preview.shareLinkHint')}
        onPress={() => showShareLinkSheet(file.id)}
      />
    </Sheet>
  );
}
