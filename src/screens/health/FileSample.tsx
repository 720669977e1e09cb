import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileRow } from '../../components/files/FileRow';
import { formatFolderPath } from '../../components/files/folder-text';
import { useEngine } from '../../hooks/useEngine';
import type { FileItem } from '../../services/catalog/model';
import { SectionTitle } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';

const SAMPLE_LENGTH = 4;

interface FileSampleProps {
  title: string;
  files: FileItem[];
  onSeeAll: () => void;
}

/** The first few of `files`, with a link to the whole list if there are more. */
export function FileSample({ title, files, onSeeAll }: FileSampleProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const seeAll = { label: t('common.seeAll'), onPress: onSeeAll };
  return (
    <View style={styles.section}>
      <SectionTitle title={title} action={files.length > SAMPLE_LENGTH ? seeAll : undefined} />
      <View style={styles.rows}>
        {files.slice(0, SAMPLE_LENGTH).map((file) => (
          <FileRow key={file.id} file={file} details={formatFolderPath(catalog, file.folderId)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.sm },
  rows: { marginHorizontal: -spacing.list },
});
