import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileRow } from '../../components/files/FileRow';
import { formatFolderPath } from '../../components/files/folder-text';
import { useEngine } from '../../hooks/useEngine';
import type { FileItem } from '../../services/catalog/model';
import { Section } from '../../ui/Section';
import type { SectionTitleProps } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';

const SAMPLE_LENGTH = 4;

interface FileSampleProps extends Omit<SectionTitleProps, 'action'> {
  files: FileItem[];
  onSeeAll: () => void;
}

/** The first few of `files`, with a link to the whole list if there are more. */
export function FileSample({ files, onSeeAll, ...titleProps }: FileSampleProps) {
  const { t } = useTranslation();
  const { catalog } = useEngine();
  const seeAllAction = { label: t('common.seeAll'), onPress: onSeeAll };
  return (
    <Section {...titleProps} action={files.length > SAMPLE_LENGTH ? seeAllAction : undefined}>
      <View style={styles.rows}>
        {files.slice(0, SAMPLE_LENGTH).map((file) => (
          <FileRow key={file.id} file={file} details={formatFolderPath(catalog, file.folderId)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -spacing.sm, marginHorizontal: -spacing.list },
});
