import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { formatFolderPath, formatFolderStats } from '../../components/files/folder-text';
import { ItemIcon } from '../../components/files/ItemIcon';
import { ItemRow } from '../../components/files/ItemRow';
import { useEngine } from '../../hooks/useEngine';
import type { Selection } from '../../hooks/useSelection';
import { isolateText } from '../../i18n/bidi';
import { formatBytes } from '../../i18n/format';
import { getParentId } from '../../services/catalog/folders';
import { isFile, toItemRef, type Item } from '../../services/catalog/items';
import { Badge } from '../../ui/Badge';
import { Sheet } from '../../ui/Sheet';
import { SheetAction } from '../../ui/SheetRows';
import { showSheet } from '../../ui/sheets';
import { useTrashActions } from './useTrashActions';

const WARNING_DAY_COUNT = 7;

export function TrashRow({ item, selection }: { item: Item; selection: Selection }) {
  const { t } = useTranslation();
  const { catalog, trash } = useEngine();
  const daysLeft = trash.getDaysLeft(toItemRef(item));
  const showActions = () => showSheet((onClose) => <TrashSheet item={item} onClose={onClose} />);
  return (
    <ItemRow
      item={item}
      details={
        isFile(item)
          ? formatBytes(item.sizeBytes)
          : formatFolderStats(catalog.getFolderStats(item.id))
      }
      indicators={
        <Badge
          tone={daysLeft <= WARNING_DAY_COUNT ? 'warning' : 'neutral'}
          label={t('files.trash.daysLeft', { count: daysLeft })}
        />
      }
      selection={selection}
      onOpen={showActions}
      onOpenMenu={showActions}
    />
  );
}

function TrashSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const actions = useTrashActions();
  return (
    <Sheet
      title={isolateText(item.name)}
      subtitle={formatFolderPath(catalog, getParentId(item))}
      leading={<ItemIcon item={item} />}
      onClose={onClose}
    >
      <SheetAction
        icon={RotateCcw}
        label={t('common.restore')}
        onPress={() => actions.restoreItems([item])}
      />
      <SheetAction
        isDestructive
        icon={Trash}
        label={t('files.trash.purge')}
        onPress={() => actions.purgeItems([item])}
      />
    </Sheet>
  );
}
