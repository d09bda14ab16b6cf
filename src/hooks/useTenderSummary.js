import {useMutation, useQueryClient} from '@tanstack/react-query';
import {fetchTenderSummary, requestTenderSummary} from '../api/summaryApi';
import {useScreenQuery} from './useScreenQuery';

const POLL_INTERVAL_MS = 2000;

function buildSummaryKey(noticeId) {
  return ['tenderSummary', noticeId];
}

export function useTenderSummary(noticeId) {
  return useScreenQuery({
    queryKey: buildSummaryKey(noticeId),
    queryFn: ({signal}) => fetchTenderSummary(noticeId, signal),
    refetchInterval: query =>
      query.state.data?.status === 'pending' && POLL_INTERVAL_MS,
    meta: {persist: true},
  });
}

export function useRequestTenderSummary(noticeId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestTenderSummary(noticeId),
    onSuccess: summary =>
      queryClient.setQueryData(buildSummaryKey(noticeId), summary),
  });
}
