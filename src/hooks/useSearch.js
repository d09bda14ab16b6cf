import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {SEARCH_KEY} from '../api/queryKeys';
import {
  countNotices,
  downloadSearchExport,
  fetchCompletions,
  fetchFilterOptions,
  searchNotices,
} from '../api/searchApi';
import {useServices} from '../services/ServicesContext';
import {foldText} from '../utils/text';
import {useDebouncedValue} from './useDebouncedValue';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

// Each pause in typing makes a query, so unused ones leave the cache soon.
const SEARCH_GC_TIME_MS = 60_000;
const COMPLETION_DEBOUNCE_MS = 150;
const PARTIAL_WORD_PATTERN = /[a-zà-ÿ]{3}$/i;

export function useNoticeCount(params) {
  return useScreenQuery({
    queryKey: [...SEARCH_KEY, 'count', params],
    queryFn: ({signal}) => countNotices(params, signal),
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useNoticeSearch(params, order) {
  const query = usePagedQuery({
    queryKey: [...SEARCH_KEY, 'results', params, order],
    fetchPage: ({cursor, signal}) =>
      searchNotices({...params, order, cursor}, signal),
    gcTime: SEARCH_GC_TIME_MS,
  });
  const countQuery = useNoticeCount(params);

  // The list has the only retry button, so results that arrive retry a count that failed earlier.
  const {refetch, isError, errorUpdatedAt} = countQuery;
  const shouldRetryCount = isError && query.dataUpdatedAt >= errorUpdatedAt;
  useEffect(() => {
    if (shouldRetryCount) {
      refetch();
    }
  }, [shouldRetryCount, refetch]);

  return {query, countQuery, explanation: query.data?.pages[0].explanation};
}

/** Returns `text` with its last word completed in each usual way. */
export function useCompletions(text) {
  const debouncedText = useDebouncedValue(text, COMPLETION_DEBOUNCE_MS);
  const {data = []} = useQuery({
    queryKey: [...SEARCH_KEY, 'completions', debouncedText],
    queryFn: ({signal}) => fetchCompletions(debouncedText, signal),
    enabled: PARTIAL_WORD_PATTERN.test(debouncedText),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
    retry: false,
  });
  // Those of an earlier text stay only while they still complete this one.
  return PARTIAL_WORD_PATTERN.test(text)
    ? data.filter(completion => foldText(completion).startsWith(foldText(text)))
    : [];
}

export function useSearchFilterOptions() {
  return useQuery({
    queryKey: [...SEARCH_KEY, 'filterOptions'],
    queryFn: ({signal}) => fetchFilterOptions(signal),
    staleTime: Infinity,
    meta: {persist: true},
  });
}

/** Downloads the results as a spreadsheet and opens the share sheet with it. */
export function useExportSearch() {
  const {files, share} = useServices();
  return useMutation({
    mutationFn: async request =>
      share.shareFile(await downloadSearchExport(files, request)),
  });
}
