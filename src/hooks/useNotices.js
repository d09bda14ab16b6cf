import {fetchNotice, fetchNoticeItems} from '../api/noticesApi';
import {NOTICES_KEY} from '../api/queryKeys';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

// Opening a notice asks the server for its items and files if it lacks them.
const DETAILS_POLL_INTERVAL_MS = 10_000;

export function useNotice(noticeId) {
  return useScreenQuery({
    queryKey: [...NOTICES_KEY, noticeId],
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
    queryKey: [...NOTICES_KEY, id, 'items'],
    fetchPage: ({cursor, signal}) => fetchNoticeItems(id, cursor, signal),
    enabled: itemCount > 0,
    meta: {persist: true},
  });
}
