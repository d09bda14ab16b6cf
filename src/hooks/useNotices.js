import {useQuery} from '@tanstack/react-query';
import {
  countNotices,
  fetchFilterOptions,
  fetchNotice,
  fetchNoticeItems,
  searchNotices,
} from '../api/noticesApi';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

// Each pause in typing makes a query, so unused ones leave the cache soon.
const SEARCH_GC_TIME_MS = 60_000;
// Opening a notice asks the server for its items and files if it lacks them.
const DETAILS_POLL_INTERVAL_MS = 10_000;

export function useNoticeSearch(params, order) {
  return usePagedQuery({
    queryKey: ['search', 'results', params, order],
    fetchPage: ({cursor, signal}) =>
      searchNotices({...params, order, cursor}, signal),
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useNoticeCount(params) {
  return useQuery({
    queryKey: ['search', 'count', params],
    queryFn: ({signal}) => countNotices(params, signal),
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useSearchFilterOptions() {
  return useQuery({
    queryKey: ['search', 'filterOptions'],
    queryFn: ({signal}) => fetchFilterOptions(signal),
    staleTime: Infinity,
    meta: {persist: true},
  });
}

export function useNotice(noticeId) {
  return useScreenQuery({
    queryKey: ['notices', noticeId],
    queryFn: ({signal}) => fetchNotice(noticeId, signal),
    enabled: Boolean(noticeId),
    refetchInterval: ({state}) =>
      state.data?.item_count === null && DETAILS_POLL_INTERVAL_MS,
    meta: {persist: true},
  });
}

/** @param {import('../api/schema').NoticeDetail} notice */
export function useNoticeItems({id, item_count: itemCount}) {
  return usePagedQuery({
    queryKey: ['notices', id, 'items'],
    fetchPage: ({cursor, signal}) => fetchNoticeItems(id, cursor, signal),
    enabled: itemCount > 0,
    meta: {persist: true},
  });
}
