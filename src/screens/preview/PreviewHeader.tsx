import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileName } from '../../components/files/FileName';
import { showItemActions } from '../../components/files/ItemActionsSheet';
import { useFileActions } from '../../components/files/useFileActions';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FileItem } from '../../services/catalog/model';
import { BackButton } from '../../ui/BackButton';
import { Hint } from '../../ui/Hint';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

interface PreviewHeaderProps {
  file: FileItem;
  index: number;
  fileCount: number;
}

export function PreviewHeader({ file, index, fileCount }: PreviewHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { toggleStar } = useFileActions();
  return (
    <View style={styles.header}>
      <BackButton onPress={navigation.goBack} />
      <View style={styles.title}>
        <View accessible role="heading" aria-label={file.name}>
          <FileName name={file.name} />
        </View>
        {fileCount > 1 && (
          <Hint text={t('preview.position', { number: index + 1, total: fileCount })} />
        )}
      </View>
      <IconButton
        icon={Star}
        tone={file.starred ? 'warning' : undefined}
        iconFill={file.starred ? colors.star : undefined}
        label={file.starred ? t('files.actions.unstar') : t('files.actions.star')}
        onPress={() => toggleStar([file])}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => showItemActions(file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: 6,
    paddingHorizontal: 10,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
