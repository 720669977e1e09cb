import { useRecyclingState } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileIndicators } from '../../components/files/FileIndicators';
import { formatFolderPath } from '../../components/files/folder-text';
import { useEngine } from '../../hooks/useEngine';
import type { DuplicateChoice, DuplicateSet } from '../../services/cleanup/duplicates';
import { sumStoredBytes } from '../../services/cleanup/stored-bytes';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckIndicator } from '../../ui/Checkbox';
import { RowText } from '../../ui/RowText';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/useTheme';
import { ReviewRow } from './ReviewRow';
import type { CheckProps } from './ReviewScreen';

const ROWS_PER_PAGE = 10;

interface DuplicateSetCardProps extends CheckProps {
  set: DuplicateSet;
  choice: DuplicateChoice;
  onKeep(fileId: string): void;
}

export function DuplicateSetCard({
  set,
  choice,
  isChecked,
  onPress,
  onKeep,
}: DuplicateSetCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { catalog } = useEngine();
  const [rowCount, setRowCount] = useRecyclingState(ROWS_PER_PAGE, [set.sha256]);

  return (
    <Card style={styles.card}>
      <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.header}>
        <RowText
          title={t('cleanup.duplicates.identical', { count: set.duplicates.length })}
          hint={t('cleanup.duplicates.gain', { gainBytes: sumStoredBytes(choice.removed) })}
        />
        <CheckIndicator isChecked={isChecked} />
      </Touchable>
      <View role="radiogroup" aria-label={t('cleanup.duplicates.fileToKeep')}>
        {set.duplicates.slice(0, rowCount).map(({ file, canKeep }, index) => (
          <ReviewRow
            key={index}
            role="radio"
            item={file}
            name={file.name}
            details={formatFolderPath(catalog, file.folderId)}
            badges={
              <>
                <FileIndicators file={file} />
                <OutcomeBadge isKept={file === choice.kept || !isChecked} />
              </>
            }
            isChecked={file === choice.kept}
            disabled={!canKeep || !isChecked}
            onPress={() => onKeep(file.id)}
          />
        ))}
      </View>
      {set.duplicates.length > rowCount && (
        <Button
          variant="ghost"
          label={t('cleanup.duplicates.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

function OutcomeBadge({ isKept }: { isKept: boolean }) {
  const { t } = useTranslation();
  if (isKept) return <Badge tone="success" icon={Check} label={t('cleanup.duplicates.keep')} />;
  return <Badge tone="danger" icon={Trash} label={t('routes.trash')} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    marginBottom: spacing.lg,
    marginHorizontal: spacing.list,
    padding: 0,
    paddingBottom: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingHorizontal: spacing.list,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
