import Upload from 'lucide-react-native/icons/upload';
import { memo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileName } from '../../components/files/FileName';
import { useEngine } from '../../hooks/useEngine';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';

/** Subscribes to its own transfer, so that a progress tick re-renders nothing else in the list. */
export const UploadRow = memo(function UploadRow({ transferId }: { transferId: string }) {
  const { t } = useTranslation();
  const { list } = useEngine().transfers;
  const upload = useSyncExternalStore(list.changes.subscribe, () => list.getTransfer(transferId));
  if (!upload) return null;
  return (
    <View role="group" aria-label={upload.name} style={styles.row}>
      <IconTile icon={Upload} radius={radii.row} />
      <View style={styles.text}>
        <FileName name={upload.name} />
        <ProgressBar
          label={upload.name}
          height={4}
          progress={upload.bytesDone / upload.bytesTotal}
        />
        <Text variant="detail" color="secondary">
          {t('common.usedOfTotal', { usedBytes: upload.bytesDone, totalBytes: upload.bytesTotal })}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingVertical: spacing.sm,
    paddingStart: spacing.list,
    paddingEnd: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs, marginStart: 14, marginEnd: spacing.xs },
});
