import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FileList } from '../../components/files/FileList';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../../ui/Button';
import { CheckIndicator } from '../../ui/Checkbox';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { layoutStyles } from '../../ui/layout-styles';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SkeletonList } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useExclusions } from './useExclusions';

export interface CheckProps {
  isChecked: boolean;
  onPress(): void;
}

interface ReviewScreenProps<T> {
  title: string;
  /** Explains, above the list, what confirming does. */
  explanation: string;
  emptyState: { title: string; message: string };
  filter?: ReactNode;
  /** Undefined while loading. */
  items: readonly T[] | undefined;
  getKey(item: T): string;
  renderItem(item: T, checkProps: CheckProps): ReactElement;
  getConfirmLabel(selectedItems: T[]): string;
  onConfirm(selectedItems: T[]): Promise<void>;
}

/** A list of things to remove, all selected at first, above the button that removes them. */
export function ReviewScreen<T>({ title, items, getKey, ...props }: ReviewScreenProps<T>) {
  const { t } = useTranslation();
  const { isSelected, toggleKey, setAllSelected } = useExclusions();
  const [confirmItems, isPending] = useAsyncAction(props.onConfirm);

  if (!items?.length) {
    return (
      <Screen header={<Header title={title} />} contentStyle={styles.fullWidth}>
        {props.filter}
        {items ? (
          <EmptyState icon={CircleCheck} tone="success" {...props.emptyState} />
        ) : (
          <SkeletonList style={styles.inset} />
        )}
      </Screen>
    );
  }

  const selectedItems = items.filter((item) => isSelected(getKey(item)));
  const isAllSelected = selectedItems.length === items.length;
  const listHeader = (
    <View style={[styles.inset, styles.listHeader]}>
      <Notice message={props.explanation} />
      <Touchable
        role="checkbox"
        aria-checked={isAllSelected}
        onPress={() => setAllSelected(!isAllSelected)}
        style={styles.selectAll}
      >
        <Text variant="section" color="secondary" style={layoutStyles.fill}>
          {t('common.selectAll')}
        </Text>
        <CheckIndicator isChecked={isAllSelected} />
      </Touchable>
    </View>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={title}
          subtitle={t('cleanup.selected', { selected: selectedItems.length, total: items.length })}
        />
      }
      footer={
        <Button
          label={props.getConfirmLabel(selectedItems)}
          disabled={selectedItems.length === 0}
          isPending={isPending}
          onPress={() => confirmItems(selectedItems)}
        />
      }
    >
      {props.filter}
      <FileList
        data={items}
        keyExtractor={getKey}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) =>
          props.renderItem(item, {
            isChecked: isSelected(getKey(item)),
            onPress: () => toggleKey(getKey(item)),
          })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fullWidth: { paddingTop: 0, paddingHorizontal: 0 },
  inset: { paddingHorizontal: spacing.list },
  listHeader: { gap: spacing.sm, paddingTop: spacing.sm },
  selectAll: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
