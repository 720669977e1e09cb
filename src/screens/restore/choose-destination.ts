import { t } from 'i18next';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { requestMediaWritePermission } from '../../components/permissions/media-write-permission';
import type { Item } from '../../services/catalog/items';
import type { Engine } from '../../services/engine';
import { listLibraryFiles, type RestoreDestination } from '../../services/restore/plan-restore';
import { showChoiceDialog } from '../../ui/dialogs';

function promptForDestinationKind(mediaCount: number) {
  return showChoiceDialog({
    icon: CloudDownload,
    title: t('restore.destination.title'),
    message: t('restore.destination.message'),
    choices: [
      { value: 'directory', label: t('restore.destination.directory') },
      { value: 'mediaLibrary', label: t('restore.destination.library', { count: mediaCount }) },
    ],
  });
}

/** Resolves to null if the user cancels. */
export async function chooseDestination(
  { catalog, ports }: Engine,
  items: Item[],
): Promise<RestoreDestination | null> {
  const mediaCount = listLibraryFiles(catalog, items).length;
  const kind = mediaCount > 0 ? await promptForDestinationKind(mediaCount) : 'directory';
  if (kind === null) return null;
  if (kind === 'directory') {
    const directory = await ports.pickers.pickDirectory();
    return directory && { kind, ...directory };
  }
  // Saving works without this permission. It lets the restore skip what the library already has.
  if ((await ports.permissions.getStatus('media')) === 'undetermined') {
    await ports.permissions.requestPermission('media');
  }
  return (await requestMediaWritePermission(ports.permissions)) ? { kind } : null;
}
