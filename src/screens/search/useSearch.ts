import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useEngine } from '../../hooks/useEngine';
import { ignoreExpectedError } from '../../services/common/errors';
import type { SearchQuery } from '../../services/search/match-files';
import type { SearchResults } from '../../services/search/search';
import type { TextIndexStatus } from '../../services/search/text-index/text-index';
import { CoalescedTask } from '../../utils/coalesced-task';

/** A shorter query is not announced, so that the status does not flicker during typing. */
const SLOW_QUERY_MS = 300;

interface QueryState {
  results: SearchResults | null;
  /** `loading` while `results` may lack matches by text, or belong to the previous query. */
  status: TextIndexStatus;
}

const INITIAL_STATE: QueryState = { results: null, status: 'loading' };

/** The previous results stay until the next ones arrive. `query` is null if there is none to run. */
function useQueryState(query: SearchQuery | null): QueryState {
  const { ports, search } = useEngine();
  const [state, setState] = useState(INITIAL_STATE);
  if (!query && state.results) setState(INITIAL_STATE);
  useEffect(() => {
    if (!query) return;
    const controller = new AbortController();
    const slowQueryTimer = setTimeout(
      () => setState(({ results }) => ({ results, status: 'loading' })),
      SLOW_QUERY_MS,
    );
    // A new revision waits for the current run. Aborting it would starve a slow query during uploads.
    const task = new CoalescedTask(async () => {
      const { revision, textStatus } = search.store.getState();
      if (revision === 0) return;
      const results = await search.findItems(query, controller.signal);
      clearTimeout(slowQueryTimer);
      if (!controller.signal.aborted) setState({ results, status: textStatus });
    });
    const runQuery = () => void task.requestRun().catch(ignoreExpectedError(ports));
    const unsubscribe = search.store.subscribe(runQuery);
    runQuery();
    return () => {
      unsubscribe();
      clearTimeout(slowQueryTimer);
      controller.abort();
    };
  }, [ports, search, query]);
  return state;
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
  const hasTerms = query.terms.length > 0;
  const hasFilters = query.kinds !== undefined || query.timeRange !== undefined;
  const { results, status } = useQueryState(hasTerms || hasFilters ? query : null);
  return {
    results,
    hasTerms,
    hasFilters,
    isSearching: hasTerms && status === 'loading',
    areTextsMissing: hasTerms && status === 'incomplete',
  };
}
