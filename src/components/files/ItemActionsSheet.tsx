import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../hooks/useEngine';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { isolateText } from '../../i18n/bidi';
import { formatBytes, formatDate, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isFile, toItemRef, type Item } from '../../services/catalog/items';
import type { FileItem } from '../../services/catalog/model';
import { Sheet } from '../../ui/Sheet';
import { SheetAction } from '../../ui/SheetRows';
import { showSheet } from '../../ui/sheets';
import { SheetShortcut, SheetShortcuts } from '../../ui/SheetShortcuts';
import { showShareLinkSheet } from '../sharing/ShareLinkSheet';
import { formatFolderStats } from './folder-text';
import { ItemIcon } from './ItemIcon';
import { useFileActions } from './useFileActions';

interface ItemActionsOptions {
  /** Adds the Select action. */
  onSelect?: () => void;
}

export function showItemActions(item: Item, options: ItemActionsOptions = {}): void {
  showSheet((onClose) => <ItemActionsSheet listedItem={item} {...options} onClose={onClose} />);
}

interface ItemActionsSheetProps extends ItemActionsOptions {
  /** May be older than the catalog's item, since lists are throttled. */
  listedItem: Item;
  onClose: () => void;
}

function ItemActionsSheet({ listedItem, onSelect, onClose }: ItemActionsSheetProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const actions = useFileActions();
  const item = catalog.getItem(toItemRef(listedItem)) ?? listedItem;
  const subtitle = isFile(item)
    ? joinDetails(formatBytes(item.sizeBytes), formatDate(item.modifiedAt))
    : formatFolderStats(catalog.getFolderStats(item.id));
  return (
    <Sheet
      title={isolateText(item.name)}
      subtitle={subtitle}
      leading={<ItemIcon item={item} />}
      onClose={onClose}
    >
      {isFile(item) && <FileActions file={item} />}
      <SheetAction
        icon={Download}
        label={t('common.saveToPhone')}
        onPress={() => actions.saveToDevice([item])}
      />
      <SheetAction
        icon={Pencil}
        label={t('common.rename')}
        onPress={() => actions.renameItem(item)}
      />
      <SheetAction
        icon={FolderInput}
        label={t('common.move')}
        onPress={() => actions.moveItems([item])}
      />
      {onSelect && <SheetAction icon={SquareCheck} label={t('common.select')} onPress={onSelect} />}
      <SheetAction
        isDestructive
        icon={Trash}
        label={t('files.actions.trash')}
        onPress={() => actions.trashItems([item])}
      />
    </Sheet>
  );
}

function FileActions({ file }: { file: FileItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useFileActions();
  const isOffline = useOfflineStatus(file.id) !== null;
  return (
    <>
      <SheetShortcuts>
        <SheetShortcut
          icon={Share2}
          label={t('files.actions.shareFile')}
          onPress={() => actions.shareFile(file)}
        />
        <SheetShortcut
          icon={Link}
          label={t('files.actions.shareLink')}
          onPress={() => showShareLinkSheet(file.id)}
        />
        <SheetShortcut
          icon={file.starred ? StarOff : Star}
          label={file.starred ? t('files.actions.unstar') : t('files.actions.star')}
          onPress={() => actions.toggleStar([file])}
        />
        <SheetShortcut
          icon={Info}
          label={t('files.info.title')}
          onPress={() => navigation.navigate('FileInfo', { fileId: file.id })}
        />
      </SheetShortcuts>
      <SheetAction
        icon={ExternalLink}
        label={t('files.actions.openWith')}
        onPress={() => actions.openFileWith(file)}
      />
      <SheetAction
        icon={isOffline ? CircleOff : CircleArrowDown}
        label={isOffline ? t('files.actions.removeOffline') : t('files.actions.makeOffline')}
        onPress={() => actions.toggleOffline([file])}
      />
    </>
  );
}
