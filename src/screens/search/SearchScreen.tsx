import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionHeader } from '../../components/files/SelectionHeader';
import { useEngine } from '../../hooks/useEngine';
import { useSelection } from '../../hooks/useSelection';
import type { ScreenProps } from '../../navigation/routes';
import type { Item } from '../../services/catalog/items';
import { MAX_NAME_LENGTH } from '../../services/common/limits';
import { getTimeRange, type DateFilter } from '../../services/search/date-filter';
import { MAX_MATCH_COUNT } from '../../services/search/match-files';
import { parseTerms } from '../../services/search/search-terms';
import { BackButton } from '../../ui/BackButton';
import { layoutStyles } from '../../ui/layout-styles';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SkeletonList } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getFilterKinds, TypeFilterChips, type TypeFilter } from '../files/TypeFilter';
import { DateFilterChip } from './DateFilterChip';
import { EmptySearch } from './EmptySearch';
import { ResultList } from './ResultList';
import { useSearch } from './useSearch';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { ports, search } = useEngine();
  const selection = useSelection();
  const [text, setText] = useState('');
  const [typeFilter, setTypeFilter] = useState<TypeFilter>('all');
  const [dateFilter, setDateFilter] = useState<DateFilter>('any');
  // The field shows a keystroke before the results for it are computed.
  const deferredText = useDeferredValue(text);
  const query = useMemo(
    () => ({
      terms: parseTerms(deferredText),
      kinds: getFilterKinds(typeFilter),
      timeRange: getTimeRange(dateFilter, ports.clock.getTime()),
    }),
    [deferredText, typeFilter, dateFilter, ports],
  );
  const { results, hasTerms, hasFilters, isSearching, areTextsMissing } = useSearch(query);
  const sections: Item[][] = results ? Object.values(results) : [];
  const resultCount = sections.reduce((sum, items) => sum + items.length, 0);

  function clearFilters() {
    setTypeFilter('all');
    setDateFilter('any');
  }

  function formatResultCount() {
    if (!results) return null;
    const isTruncated = resultCount - results.folders.length === MAX_MATCH_COUNT;
    return isTruncated
      ? t('search.firstResults', { count: MAX_MATCH_COUNT })
      : t('search.resultCount', { count: resultCount });
  }

  function renderBody() {
    if (!hasTerms && !hasFilters) {
      return (
        <EmptySearch
          icon={Search}
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      );
    }
    if (results && resultCount > 0) {
      return <ResultList query={query} results={results} selection={selection} />;
    }
    if (!results || isSearching) return <SkeletonList style={styles.inset} />;
    return (
      <EmptySearch
        icon={SearchX}
        title={t('search.empty.title')}
        message={hasFilters ? t('search.empty.filteredMessage') : t('search.empty.message')}
        action={
          hasFilters ? { label: t('search.empty.clearFilters'), onPress: clearFilters } : undefined
        }
      />
    );
  }

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} items={sections.flat()} />
  ) : (
    <View style={styles.header}>
      <BackButton onPress={navigation.goBack} />
      <SearchField
        autoFocus={!hasTerms && !hasFilters}
        label={t('search.placeholder')}
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        style={layoutStyles.fill}
      />
    </View>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <TypeFilterChips value={typeFilter} onChange={setTypeFilter} />
      <View style={styles.toolbar}>
        <DateFilterChip value={dateFilter} onChange={setDateFilter} />
        <Text aria-live="polite" variant="detail" color="secondary" style={layoutStyles.shrink}>
          {isSearching ? t('search.searching') : formatResultCount()}
        </Text>
      </View>
      {areTextsMissing && (
        <Notice
          tone="warning"
          message={t('search.textsUnavailable')}
          action={{ label: t('common.tryAgain'), onPress: () => search.startUpdates() }}
          style={styles.inset}
        />
      )}
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 68,
    paddingStart: 10,
    paddingEnd: spacing.list,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.list,
  },
  inset: { marginTop: spacing.sm, marginHorizontal: spacing.list },
});
