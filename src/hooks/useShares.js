import {SHARES_KEY} from '../api/queryKeys';
import {fetchReceivedShares, shareNotice} from '../api/sharesApi';
import {usePagedQuery} from './usePagedQuery';
import {useSubmit} from './useSubmit';

export function useReceivedShares() {
  return usePagedQuery({
    queryKey: SHARES_KEY,
    fetchPage: ({cursor, signal}) => fetchReceivedShares(cursor, signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

export function useShareNotice(noticeId) {
  return useSubmit({
    mutationFn: (request, idempotencyKey) =>
      shareNotice(noticeId, request, idempotencyKey),
  });
}
