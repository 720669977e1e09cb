import { t } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import { isFile, type Item } from '../../services/catalog/items';
import type { Engine } from '../../services/engine';
import { getMediaKind } from '../../services/photos/media-kind';
import { enqueueTreeDownloads } from '../../services/restore/directory-tree';
import type { DownloadDestination } from '../../services/transfers/transfer';
import { showChoiceDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { requestMediaWritePermission } from '../permissions/media-write-permission';

function isMediaFile(item: Item): boolean {
  return isFile(item) && getMediaKind(item) !== null;
}

async function chooseDestination({ ports }: Engine, items: Item[]) {
  const kind = items.every(isMediaFile)
    ? await showChoiceDialog({
        icon: Download,
        title: t('common.saveToPhone'),
        choices: [
          { value: 'mediaLibrary', label: t('files.save.toLibrary') },
          { value: 'directory', label: t('files.save.toDirectory') },
        ],
      })
    : 'directory';
  if (kind === null) return null;
  if (kind === 'mediaLibrary')
    return (await requestMediaWritePermission(ports.permissions)) ? { kind } : null;
  const directory = await ports.pickers.pickDirectory();
  return directory && { kind, directoryUri: directory.uri };
}

async function saveFile({ transfers }: Engine, fileId: string, destination: DownloadDestination) {
  const [transferId = ''] = await transfers.enqueueDownloads([{ fileId, destination }]);
  const transfer = await transfers.waitForTransfer(transferId);
  if (transfer.direction !== 'down' || !transfer.result) return;
  const { savedName: name, wasAlreadyPresent } = transfer.result;
  showToast(
    wasAlreadyPresent ? t('files.save.alreadyPresent', { name }) : t('files.save.done', { name }),
  );
}

/** Resolves to the number of queued files. */
async function enqueueItems(engine: Engine, items: Item[], destination: DownloadDestination) {
  if (destination.kind === 'directory')
    return enqueueTreeDownloads(engine, items, destination.directoryUri);
  await engine.transfers.enqueueDownloads(items.map(({ id }) => ({ fileId: id, destination })));
  return items.length;
}

/** Asks where on the device `items` should go, calls `onChosen`, and queues their downloads. */
export async function saveToDevice(engine: Engine, items: Item[], onChosen?: () => void) {
  const destination = await chooseDestination(engine, items);
  if (!destination) return;
  onChosen?.();
  const [firstItem] = items;
  if (items.length === 1 && firstItem && isFile(firstItem))
    return saveFile(engine, firstItem.id, destination);
  const count = await enqueueItems(engine, items, destination);
  showToast(t('files.save.started', { count }));
}
