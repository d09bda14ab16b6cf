import {useMutation} from '@tanstack/react-query';
import {fetchReceivedShares, shareNotice} from '../api/sharesApi';
import {usePagedQuery} from './usePagedQuery';

export function useReceivedShares() {
  return usePagedQuery({
    queryKey: ['shares'],
    fetchPage: ({cursor, signal}) => fetchReceivedShares(cursor, signal),
    staleTime: 0,
    meta: {persist: true},
  });
}

export function useShareNotice(noticeId) {
  return useMutation({mutationFn: request => shareNotice(noticeId, request)});
}
