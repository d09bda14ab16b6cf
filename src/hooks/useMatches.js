import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchMatches, fetchNoticeMatch, setMatchState} from '../api/matchesApi';
import {MATCHES_KEY} from './matchesKey';
import {useCreateOpportunity} from './useOpportunities';
import {usePagedQuery} from './usePagedQuery';

const FEED_KEY = [...MATCHES_KEY, 'feed'];
const STATE_CHANGE_KEY = ['setMatchState'];

/** Queries the Feed, without the matches whose change of state is being sent. */
export function useMatches(filter) {
  const query = usePagedQuery({
    queryKey: [...FEED_KEY, filter],
    fetchPage: ({cursor, signal}) => fetchMatches({filter, cursor}, signal),
    meta: {persist: true},
  });
  const pendingIds = useMutationState({
    filters: {mutationKey: STATE_CHANGE_KEY, status: 'pending'},
    select: mutation => mutation.state.variables.match.id,
  });
  const items = useMemo(
    () => query.items.filter(match => !pendingIds.includes(match.id)),
    [query.items, pendingIds],
  );
  const hiddenCount = query.items.length - items.length;
  const totalCount = (query.data?.pages[0].total_count ?? 0) - hiddenCount;
  return {...query, items, totalCount};
}

/** `data` is the notice's match with its score parts, or null. */
export function useNoticeMatch(noticeId) {
  return useQuery({
    queryKey: [...MATCHES_KEY, 'notice', noticeId],
    queryFn: ({signal}) => fetchNoticeMatch(noticeId, signal),
    meta: {persist: true},
  });
}

function removeMatch(feed, matchId) {
  const hasMatch = page => page.items.some(match => match.id === matchId);
  if (!feed?.pages.some(hasMatch)) {
    return undefined;
  }
  const pages = feed.pages.map(page => ({
    ...page,
    items: page.items.filter(match => match.id !== matchId),
    total_count: page.total_count - 1,
  }));
  return {...feed, pages};
}

/** Takes `{match, state}`. For the state `pursued`, the result is the board's card. */
export function useSetMatchState() {
  const queryClient = useQueryClient();
  const createOpportunity = useCreateOpportunity();
  return useMutation({
    mutationKey: STATE_CHANGE_KEY,
    mutationFn: ({match, state}) =>
      state === 'pursued'
        ? createOpportunity.mutateAsync(match.notice_id)
        : setMatchState(match.id, state),
    onSuccess(_result, {match}) {
      queryClient.setQueriesData({queryKey: FEED_KEY}, feed =>
        removeMatch(feed, match.id),
      );
    },
    onSettled() {
      queryClient.invalidateQueries({queryKey: MATCHES_KEY});
    },
  });
}
