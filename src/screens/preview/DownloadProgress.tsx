import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDownloadStatus } from '../../hooks/useDownloadStatus';
import type { FileItem } from '../../services/catalog/model';
import type { Transfer } from '../../services/transfers/transfer';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Entrance } from '../../ui/Entrance';
import { IconButton } from '../../ui/IconButton';
import { RowText } from '../../ui/RowText';
import { layoutStyles } from '../../ui/layout-styles';
import { ProgressBar } from '../../ui/ProgressBar';
import { spacing } from '../../ui/tokens';

/** A file that is already on the device opens sooner, and shows no progress. */
const APPEARANCE_DELAY_MS = 300;

interface DownloadProgressProps {
  file: FileItem;
  transfer?: Transfer;
  onCancel: () => void;
}

export function DownloadProgress({ file, transfer, onCancel }: DownloadProgressProps) {
  const { t } = useTranslation();
  const { progress, statusText, isWaiting, mobileDataAction } = useDownloadStatus(file, transfer);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) return null;
  const title = isWaiting ? t('preview.waitingTitle') : t('files.download.title');
  return (
    <Entrance style={[layoutStyles.column, styles.position]}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <RowText title={title} hint={statusText} />
          <IconButton
            icon={X}
            variant="wash"
            tone="neutral"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
        {!isWaiting && <ProgressBar label={title} progress={progress} />}
        {mobileDataAction && <Button variant="secondary" {...mobileDataAction} />}
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  position: { paddingBottom: spacing.lg, paddingHorizontal: spacing.list },
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
