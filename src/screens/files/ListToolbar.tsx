import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences, useUpdatePreferences } from '../../hooks/usePreferences';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { OptionSheet } from '../../ui/OptionSheet';
import { spacing } from '../../ui/tokens';
import { useSortOrder } from './useSortOrder';

const SORT_CHOICES = [
  { sortField: 'name', sortDescending: false, labelKey: 'files.sort.nameAscending' },
  { sortField: 'name', sortDescending: true, labelKey: 'files.sort.nameDescending' },
  { sortField: 'date', sortDescending: true, labelKey: 'files.sort.dateDescending' },
  { sortField: 'date', sortDescending: false, labelKey: 'files.sort.dateAscending' },
  { sortField: 'size', sortDescending: true, labelKey: 'files.sort.sizeDescending' },
  { sortField: 'size', sortDescending: false, labelKey: 'files.sort.sizeAscending' },
  { sortField: 'type', sortDescending: false, labelKey: 'files.sort.typeAscending' },
  { sortField: 'type', sortDescending: true, labelKey: 'files.sort.typeDescending' },
] as const;

/** The sort order and the view mode, both of which are remembered. */
export function ListToolbar() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  const order = useSortOrder();
  const isGrid = usePreferences(({ viewMode }) => viewMode === 'grid');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const currentChoice =
    SORT_CHOICES.find(
      ({ sortField, sortDescending }) =>
        sortField === order.sortField && sortDescending === order.sortDescending,
    ) ?? SORT_CHOICES[0];
  return (
    <View style={styles.toolbar}>
      <Chip
        icon={order.sortDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
        label={t(currentChoice.labelKey)}
        accessibilityLabel={t('files.sort.current', { order: t(currentChoice.labelKey) })}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <IconButton
        icon={isGrid ? Rows3 : LayoutGrid}
        iconSize={20}
        tone="neutral"
        label={isGrid ? t('files.showList') : t('files.showGrid')}
        onPress={() => updatePreferences({ viewMode: isGrid ? 'list' : 'grid' })}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('files.sort.title')}
          options={SORT_CHOICES.map((choice) => ({ value: choice, label: t(choice.labelKey) }))}
          value={currentChoice}
          onChange={({ labelKey, ...chosenOrder }) => updatePreferences(chosenOrder)}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.list,
    paddingEnd: spacing.sm,
  },
});
