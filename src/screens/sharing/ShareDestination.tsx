import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFolderPath } from '../../components/files/folder-text';
import { FolderPicker } from '../../components/files/FolderPicker';
import { showNewFolderDialog } from '../../components/files/item-dialogs';
import { useEngine } from '../../hooks/useEngine';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { showSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';

interface ShareDestinationProps {
  folderId: string;
  onChangeFolder: (folderId: string) => void;
  onUpload: () => void;
}

export function ShareDestination({ folderId, onChangeFolder, onUpload }: ShareDestinationProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const styles = useStyles();

  function showFolderPicker() {
    showSheet((onClose) => (
      <FolderPicker
        title={t('shareIn.pickerTitle')}
        confirmLabel={t('shareIn.pickerConfirm')}
        initialFolderId={folderId}
        onPick={onChangeFolder}
        onClose={onClose}
      />
    ));
  }

  async function createSubfolder() {
    const folder = await showNewFolderDialog(catalog, folderId);
    if (folder) onChangeFolder(folder.id);
  }

  return (
    <>
      <Touchable onPress={showFolderPicker} style={styles.folder}>
        <IconTile icon={Folder} size={40} isFilled />
        <View style={layoutStyles.fill}>
          <Hint text={t('shareIn.destination')} />
          <Text weight={600} numberOfLines={1} ellipsizeMode="head">
            {formatFolderPath(catalog, folderId)}
          </Text>
        </View>
        <Text variant="small" weight={600} color="accent">
          {t('shareIn.changeFolder')}
        </Text>
      </Touchable>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={FolderPlus}
          label={t('common.newFolder')}
          onPress={createSubfolder}
        />
        <Button icon={Upload} label={t('common.upload')} onPress={onUpload} />
      </ButtonRow>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  folder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.md,
    paddingEnd: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
}));
