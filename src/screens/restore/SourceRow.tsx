import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatFolderStats } from '../../components/files/folder-text';
import type { FolderStats } from '../../services/catalog/folder-contents';
import { Card } from '../../ui/Card';
import { CheckIndicator } from '../../ui/Checkbox';
import { RowText } from '../../ui/RowText';
import { radii, spacing } from '../../ui/tokens';

interface SourceRowProps {
  icon: ReactNode;
  label: string;
  stats: FolderStats;
  isChecked: boolean;
  onPress: () => void;
}

export function SourceRow({ icon, label, stats, isChecked, onPress }: SourceRowProps) {
  return (
    <Card role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      {icon}
      <RowText title={label} hint={formatFolderStats(stats)} numberOfLines={2} />
      <CheckIndicator isChecked={isChecked} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: spacing.sm,
    marginHorizontal: spacing.list,
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
  },
});
