import { lookup as lookUpMime } from 'mime-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileName } from '../../components/files/FileName';
import { getFileGlyph } from '../../components/media/file-glyphs';
import { formatBytes } from '../../i18n/format';
import type { PickedFile } from '../../ports/sharing';
import { Hint } from '../../ui/Hint';
import { IconTile } from '../../ui/IconTile';
import { layoutStyles } from '../../ui/layout-styles';
import { spacing } from '../../ui/tokens';
import { useTheme } from '../../ui/useTheme';

const MAX_ROW_COUNT = 50;

export function SharedFileList({ files }: { files: PickedFile[] }) {
  const { t } = useTranslation();
  return (
    <>
      {files.slice(0, MAX_ROW_COUNT).map((file) => (
        <SharedFileRow key={file.uri} file={file} />
      ))}
      {files.length > MAX_ROW_COUNT && (
        <Hint text={t('shareIn.moreFiles', { count: files.length - MAX_ROW_COUNT })} />
      )}
    </>
  );
}

function SharedFileRow({ file }: { file: PickedFile }) {
  const { icon, tint } = getFileGlyph(useTheme(), lookUpMime(file.name) || '');
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tint} />
      <View style={layoutStyles.rowText}>
        <FileName name={file.name} />
        <Hint text={formatBytes(file.sizeBytes)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
});
