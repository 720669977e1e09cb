import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CopiesBadge } from '../../components/files/CopiesBadge';
import { useFileActions } from '../../components/files/useFileActions';
import { formatBytes, formatDate } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { FileItem } from '../../services/catalog/model';
import { getCaptureDate } from '../../services/photos/photo-timeline';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { showShareOptions } from './ShareOptionsSheet';

/** Keeps the facts on one line, which leaves the height to the file. */
const FACT_TEXT_SCALE = 1.3;

interface PreviewFooterProps {
  file: FileItem;
  index: number;
  fileCount: number;
  onIndexChange: (index: number) => void;
}

export function PreviewFooter({ file, index, fileCount, onIndexChange }: PreviewFooterProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { saveToDevice } = useFileActions();
  const isNarrow = useIsNarrow();
  const dateText = formatDate(getCaptureDate(file), 'date', 'UTC');
  return (
    <>
      <View style={[styles.factRow, isNarrow && styles.narrowFactRow]}>
        {fileCount > 1 && (
          <IconButton
            icon={ChevronLeft}
            label={t('preview.previousFile')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <View style={styles.facts}>
          <Fact label={t('files.info.size')}>
            <Text variant="detail" weight={600} maxFontSizeMultiplier={FACT_TEXT_SCALE}>
              {formatBytes(file.sizeBytes)}
            </Text>
          </Fact>
          <Fact
            label={file.capturedAt === null ? t('files.info.modified') : t('files.info.captured')}
          >
            <Text variant="detail" weight={600} maxFontSizeMultiplier={FACT_TEXT_SCALE}>
              {dateText}
            </Text>
          </Fact>
          <Fact label={t('preview.copies')}>
            <CopiesBadge fileId={file.id} />
          </Fact>
        </View>
        {fileCount > 1 && (
          <IconButton
            icon={ChevronRight}
            label={t('preview.nextFile')}
            disabled={index === fileCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={Info}
          variant="card"
          label={t('files.info.title')}
          onPress={() => navigation.navigate('FileInfo', { fileId: file.id })}
        />
        <Button
          icon={Download}
          label={t('common.saveToPhone')}
          onPress={() => saveToDevice([file])}
          style={styles.saveButton}
        />
        <IconButton
          icon={Share2}
          variant="card"
          label={t('common.share')}
          onPress={() => showShareOptions(file)}
        />
      </View>
    </>
  );
}

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="tab" color="secondary" maxFontSizeMultiplier={FACT_TEXT_SCALE}>
        {label}
      </Text>
      <View style={styles.factValue}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  factRow: { flexDirection: 'row', alignItems: 'center' },
  narrowFactRow: { marginHorizontal: -spacing.lg },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
  fact: { alignItems: 'center' },
  factValue: { flexDirection: 'row', alignItems: 'center', minHeight: 24 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1, paddingHorizontal: spacing.sm, borderRadius: radii.sheet },
});
