import {fetchReceivedShares, shareNotice} from '../api/sharesApi';
import {usePagedQuery} from './usePagedQuery';
import {useSubmit} from './useSubmit';

export function useReceivedShares() {
  return usePagedQuery({
    queryKey: ['shares'],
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
