import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FileList } from '../../components/files/FileList';
import type { Selection } from '../../hooks/useSelection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isFile, type Item } from '../../services/catalog/items';
import type { FileItem } from '../../services/catalog/model';
import type { SearchQuery } from '../../services/search/match-files';
import type { SearchResults } from '../../services/search/search';
import { SectionTitle } from '../../ui/SectionTitle';
import { spacing } from '../../ui/tokens';
import { FileResultRow, FolderResultRow } from './ResultRows';

/** The list grows by pages, so that a keystroke never lays out 100,000 rows. */
const PAGE_LENGTH = 100;
const SECTION_TITLE_KEYS = {
  folders: 'search.sections.folders',
  nameMatches: 'search.sections.names',
  textMatches: 'search.sections.texts',
} as const;

interface ResultRow {
  section: keyof SearchResults;
  /** Absent for the section's heading. */
  item?: Item;
}

const getRowKey = ({ section, item }: ResultRow) => item?.id ?? section;
const getRowType = ({ item }: ResultRow) => (item ? 'item' : 'heading');

function createRows(results: SearchResults, maxCount: number, hasHeadings: boolean): ResultRow[] {
  const rows: ResultRow[] = [];
  for (const section of ['folders', 'nameMatches', 'textMatches'] as const) {
    const items = results[section].slice(0, Math.max(0, maxCount - rows.length));
    if (hasHeadings && items.length > 0) rows.push({ section });
    items.forEach((item) => rows.push({ section, item }));
  }
  return rows;
}

interface ResultListProps {
  query: SearchQuery;
  results: SearchResults;
  selection: Selection;
}

export function ResultList({ query, results, selection }: ResultListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [paging, setPaging] = useState({ query, maxRowCount: PAGE_LENGTH });
  const maxRowCount = paging.query === query ? paging.maxRowCount : PAGE_LENGTH;
  const { terms } = query;
  const rows = useMemo(
    () => createRows(results, maxRowCount, terms.length > 0),
    [results, maxRowCount, terms],
  );
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const openPreview = useCallback(
    (file: FileItem) => {
      const siblings = results.nameMatches.concat(results.textMatches).map(({ id }) => id);
      Keyboard.dismiss();
      navigation.navigate('Preview', { fileId: file.id, siblings });
    },
    [navigation, results],
  );

  function showNextPage() {
    if (rows.length >= maxRowCount) setPaging({ query, maxRowCount: maxRowCount + PAGE_LENGTH });
  }

  function renderRow({ item: { section, item } }: { item: ResultRow }) {
    if (!item) {
      return (
        <View style={styles.heading}>
          <SectionTitle title={t(SECTION_TITLE_KEYS[section])} />
        </View>
      );
    }
    if (!isFile(item)) return <FolderResultRow folder={item} terms={terms} selection={selection} />;
    return (
      <FileResultRow
        file={item}
        terms={terms}
        hasSnippet={section === 'textMatches'}
        selection={selection}
        onPress={openPreview}
      />
    );
  }

  return (
    <FileList
      ref={listRef}
      testID="search-results"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      onEndReached={showNextPage}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
