import FolderPlus from 'lucide-react-native/icons/folder-plus';
import FolderUp from 'lucide-react-native/icons/folder-up';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { formatFolderPath } from '../../components/files/folder-text';
import { showNewFolderDialog } from '../../components/files/item-dialogs';
import { useHasAccounts } from '../../hooks/useAccounts';
import { useEngine } from '../../hooks/useEngine';
import { useUpload } from '../../hooks/useUpload';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCurrentRoute } from '../../navigation/useCurrentRoute';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { SheetCreateAction } from '../../ui/SheetRows';
import { resolveOpenFolderId } from './open-folder';

/** Adds to the folder that the Files tab shows or, from another tab, to the root. */
export function CreateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const hasAccounts = useHasAccounts();
  const { pickAndUploadFiles, pickAndUploadDirectory } = useUpload();
  const requestedId = route?.name === 'Files' ? route.params?.folderId : undefined;
  const folderId = resolveOpenFolderId(catalog, requestedId);

  async function createFolder() {
    if (await showNewFolderDialog(catalog, folderId))
      navigation.navigate('Tabs', { screen: 'Files', params: { folderId } });
  }

  return (
    <Sheet
      title={t('routes.create')}
      subtitle={t('files.upload.destination', { name: formatFolderPath(catalog, folderId) })}
      onClose={onClose}
    >
      {!hasAccounts && <Notice message={t('files.upload.noAccount')} />}
      <SheetCreateAction
        icon={Upload}
        label={t('files.upload.files')}
        hint={t('files.upload.filesHint')}
        onPress={() => pickAndUploadFiles(folderId)}
      />
      <SheetCreateAction
        icon={FolderUp}
        tone="success"
        label={t('files.upload.directory')}
        hint={t('files.upload.directoryHint')}
        onPress={() => pickAndUploadDirectory(folderId)}
      />
      <SheetCreateAction
        icon={FolderPlus}
        tone="warning"
        label={t('common.newFolder')}
        hint={t('files.upload.newFolderHint')}
        onPress={createFolder}
      />
    </Sheet>
  );
}
