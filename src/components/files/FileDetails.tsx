import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { formatBytes, formatDate } from '../../i18n/format';
import type { FileItem } from '../../services/catalog/model';
import { layoutStyles } from '../../ui/layout-styles';
import { SettingsGroup } from '../../ui/SettingsGroup';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FileVersions } from './FileVersions';
import { formatFolderPath } from './folder-text';
import { ReplicaLocations } from './ReplicaLocations';
import { ReplicationNotice } from './ReplicationNotice';

/** Shows the wall-clock time at the place of capture, where its offset is known. */
function formatCaptureTime(capturedAt: number, offsetMinutes: number | null): string {
  return offsetMinutes === null
    ? formatDate(capturedAt, 'dateTime')
    : formatDate(capturedAt + offsetMinutes * millisecondsInMinute, 'dateTime', 'UTC');
}

export function FileDetails({ file }: { file: FileItem }) {
  const { t } = useTranslation();
  const { versions, folderPath } = useCatalogQuery(
    (catalog) => ({
      versions: catalog.getVersions(file.id),
      folderPath: formatFolderPath(catalog, file.folderId),
    }),
    [file, t],
  );
  return (
    <>
      <ReplicationNotice fileId={file.id} />
      <SettingsGroup title={t('files.info.details')}>
        <DetailRow label={t('files.info.size')} value={formatBytes(file.sizeBytes)} />
        <DetailRow label={t('files.info.folder')} value={folderPath} />
        {file.capturedAt !== null && (
          <DetailRow
            label={t('files.info.captured')}
            value={formatCaptureTime(file.capturedAt, file.captureOffsetMinutes)}
          />
        )}
        <DetailRow
          label={t('files.info.modified')}
          value={formatDate(file.modifiedAt, 'dateTime')}
        />
        <DetailRow label={t('files.info.added')} value={formatDate(file.createdAt, 'dateTime')} />
        <DetailRow
          label={t('files.info.encryption')}
          value={file.encrypted ? t('common.on') : t('common.off')}
        />
      </SettingsGroup>
      {versions[0] && <ReplicaLocations fileId={file.id} version={versions[0]} />}
      <FileVersions file={file} versions={versions} />
    </>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text variant="small" weight={500} style={layoutStyles.shrink}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
