import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useEngine } from '../../hooks/useEngine';
import { useShowError } from '../../hooks/useShowError';
import type { SearchQuery } from '../../services/search/match-files';
import type { SearchResults } from '../../services/search/search';

/** Scans the texts that do not fit the index in memory. Most pools have none. */
function useOverflowScan(terms: readonly string[], areTextsLoaded: boolean) {
  const { textIndex } = useEngine().search;
  const showError = useShowError();
  const [scan, setScan] = useState<{ terms: readonly string[]; words?: Map<string, string> }>();
  const isNeeded = areTextsLoaded && terms.length > 0 && textIndex.isFull();
  useEffect(() => {
    if (!isNeeded) return;
    const controller = new AbortController();
    void textIndex
      .scanOverflow(terms, controller.signal)
      .catch((error: unknown) => void showError(error))
      .then((words) => !controller.signal.aborted && setScan({ terms, words }));
    return () => controller.abort();
  }, [textIndex, terms, isNeeded, showError]);
  const isCurrent = scan?.terms === terms;
  return { overflowWords: isCurrent ? scan.words : undefined, isScanning: isNeeded && !isCurrent };
}

/** The previous results stay until the next ones arrive. `query` is null if there is none to run. */
function useResults(query: SearchQuery | null, overflowWords: Map<string, string> | undefined) {
  const { ports, search } = useEngine();
  const { revision } = useStore(search.store);
  const [results, setResults] = useState<SearchResults | null>(null);
  if (!query && results) setResults(null);
  useEffect(() => {
    if (!query || revision === 0) return;
    let isCurrent = true;
    search
      .findItems(query, overflowWords)
      .then((nextResults) => isCurrent && setResults(nextResults), ports.reportCrash);
    return () => {
      isCurrent = false;
    };
  }, [ports, search, query, overflowWords, revision]);
  return results;
}

/** `results` is null for an empty query, and until names are indexed. */
export function useSearch(query: SearchQuery) {
  const { search } = useEngine();
  useFocusEffect(
    useCallback(() => {
      search.startUpdates();
      return () => search.stopUpdates();
    }, [search]),
  );
  const { status } = useStore(search.textIndex.store);
  const { overflowWords, isScanning } = useOverflowScan(query.terms, status !== 'loading');
  const hasTerms = query.terms.length > 0;
  const hasFilters = query.kinds !== undefined || query.timeRange !== undefined;
  const results = useResults(hasTerms || hasFilters ? query : null, overflowWords);
  return {
    results,
    hasTerms,
    hasFilters,
    isSearching: hasTerms && (status === 'loading' || isScanning),
    areTextsMissing: hasTerms && status === 'incomplete',
  };
}
