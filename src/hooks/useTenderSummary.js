import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {NOTICES_KEY, TENDER_SUMMARY_KEY} from '../api/queryKeys';
import {
  fetchTenderSummary,
  requestTenderSummary,
  searchTenderPages,
} from '../api/summaryApi';
import {useScreenQuery} from './useScreenQuery';

const READING_POLL_INTERVAL_MS = 2000;
const WAITING_POLL_INTERVAL_MS = 15_000;

/** The server reads again by itself when the files arrive or the portal is back. */
function getPollInterval(summary) {
  if (!summary || summary.status === 'not_requested') {
    return false;
  }
  if (!summary.files) {
    return READING_POLL_INTERVAL_MS;
  }
  const isWaiting =
    summary.files.length === 0 ||
    summary.files.some(file => file.reason === 'portal_unavailable');
  return isWaiting && WAITING_POLL_INTERVAL_MS;
}

function buildSummaryKey(noticeId) {
  return [...TENDER_SUMMARY_KEY, noticeId];
}

export function useTenderSummary(noticeId) {
  const queryClient = useQueryClient();

  async function fetchSummary({queryKey, signal}) {
    const previous = queryClient.getQueryData(queryKey);
    const summary = await fetchTenderSummary(noticeId, signal);
    // A reading that has just ended can have changed the notice's challenge deadline.
    if (previous && !previous.files && summary.files) {
      queryClient.invalidateQueries({queryKey: NOTICES_KEY});
    }
    return summary;
  }

  return useScreenQuery({
    queryKey: buildSummaryKey(noticeId),
    queryFn: fetchSummary,
    refetchInterval: query => getPollInterval(query.state.data),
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

export function usePageSearch(noticeId, text) {
  return useQuery({
    queryKey: [...buildSummaryKey(noticeId), 'search', text],
    queryFn: ({signal}) => searchTenderPages(noticeId, text, signal),
  });
}
