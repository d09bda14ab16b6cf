import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {createOpportunity} from '../api/boardApi';
import {
  fetchMatches,
  fetchNoticeMatch,
  markAllMatchesSeen,
  markMatchesSeen,
  searchNoticeItems,
  setMatchState,
} from '../api/matchesApi';
import {
  AGENDA_KEY,
  FEED_KEY,
  MATCHES_KEY,
  OVERVIEW_COUNTS_KEY,
  OVERVIEW_KEY,
  SET_MATCH_STATE_KEY,
} from '../api/queryKeys';
import {getInactiveOrganizationId} from '../stores/sessionStore';
import {useIsOnline} from './useIsOnline';
import {useCreateOpportunity} from './useOpportunities';
import {usePagedQuery} from './usePagedQuery';
import {useScreenQuery} from './useScreenQuery';

// Each pause in typing makes a query, so unused ones leave the cache soon.
const ITEM_SEARCH_GC_TIME_MS = 60_000;

function countUnseen(matches) {
  return matches.filter(match => match.is_unseen).length;
}

/** The ids of the matches whose change of state is being sent. */
export function usePendingMatchIds() {
  return useMutationState({
    filters: {mutationKey: SET_MATCH_STATE_KEY, status: 'pending'},
    select: mutation => mutation.state.variables.match.id,
  });
}

/** Queries the Feed, without the matches whose change of state is being sent. */
export function useMatches({filter, order, visit}) {
  const query = usePagedQuery({
    queryKey: [...FEED_KEY, filter, order],
    fetchPage: ({cursor, signal}) =>
      fetchMatches({filter, order, cursor, visit_id: visit?.getId()}, signal),
    // Another filter or order of the same visit may have changed the marks.
    staleTime: 0,
    meta: {persist: true},
  });
  const pendingIds = usePendingMatchIds();
  const items = useMemo(
    () => query.items.filter(match => !pendingIds.includes(match.id)),
    [query.items, pendingIds],
  );
  const firstPage = query.data?.pages[0];
  const hiddenItems = query.items.filter(match =>
    pendingIds.includes(match.id),
  );
  return {
    ...query,
    items,
    totalCount: (firstPage?.total_count ?? 0) - hiddenItems.length,
    unseenCount: (firstPage?.unseen_count ?? 0) - countUnseen(hiddenItems),
  };
}

/** `data` is the notice's match with its score parts, or null. */
export function useNoticeMatch(noticeId) {
  return useScreenQuery({
    queryKey: [...MATCHES_KEY, 'notice', noticeId],
    queryFn: ({signal}) => fetchNoticeMatch(noticeId, signal),
    meta: {persist: true},
  });
}

/** Enabled only when `q` or `isMatchedOnly` filters the notice's items. */
export function useFilteredNoticeItems(noticeId, {q, isMatchedOnly}) {
  return usePagedQuery({
    queryKey: [...MATCHES_KEY, 'items', noticeId, q, isMatchedOnly],
    fetchPage: ({cursor, signal}) =>
      searchNoticeItems(noticeId, {q, isMatchedOnly, cursor}, signal),
    enabled: q !== '' || isMatchedOnly,
    gcTime: ITEM_SEARCH_GC_TIME_MS,
  });
}

export function useMarkMatchesSeen() {
  return useMutation({mutationFn: markMatchesSeen});
}

/** Reports an opened notice as seen, wherever it was opened from. */
export function useMarkNoticeSeen(noticeId) {
  const isOnline = useIsOnline();
  const matchId = useNoticeMatch(noticeId).data?.id;
  const {mutate: markSeen} = useMarkMatchesSeen();
  useEffect(() => {
    if (matchId && isOnline) {
      markSeen({match_ids: [matchId]});
    }
  }, [isOnline, markSeen, matchId]);
}

/** Returns a function that refetches the Feed and the overview's counts above it. */
export function useInvalidateFeed() {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({queryKey: OVERVIEW_COUNTS_KEY});
    return queryClient.invalidateQueries({queryKey: FEED_KEY});
  };
}

export function useMarkAllMatchesSeen() {
  const invalidateFeed = useInvalidateFeed();
  return useMutation({
    mutationFn: markAllMatchesSeen,
    onSuccess: invalidateFeed,
  });
}

function removeFromFeed(feed, matchId) {
  const removedItems = feed?.pages
    .flatMap(page => page.items)
    .filter(match => match.id === matchId);
  if (!removedItems?.length) {
    return undefined;
  }
  const pages = feed.pages.map(page => ({
    ...page,
    items: page.items.filter(match => match.id !== matchId),
    total_count: page.total_count - 1,
    unseen_count: page.unseen_count - countUnseen(removedItems),
  }));
  return {...feed, pages};
}

function removeFromOverview(overview, matchId) {
  if (!overview) {
    return undefined;
  }
  const pages = overview.pages.map(page => ({
    ...page,
    items: page.items.filter(match => match.id !== matchId),
  }));
  return {...overview, pages};
}

/**
 * Takes `{match, state}`, for a match of any of the user's organizations. For the
 * state `pursued`, the result is the board's card.
 */
export function useSetMatchState() {
  const queryClient = useQueryClient();
  const {mutateAsync: addToActiveBoard} = useCreateOpportunity();

  async function sendState({match, state}) {
    const organizationId = getInactiveOrganizationId(match);
    if (state !== 'pursued') {
      return setMatchState(match.id, state, organizationId);
    }
    if (!organizationId) {
      return addToActiveBoard(match.notice_id);
    }
    // Another organization's card must stay out of this one's cache.
    const card = await createOpportunity(match.notice_id, organizationId);
    queryClient.invalidateQueries({queryKey: AGENDA_KEY});
    return card;
  }

  return useMutation({
    mutationKey: SET_MATCH_STATE_KEY,
    mutationFn: sendState,
    onSuccess(_result, {match}) {
      queryClient.setQueriesData({queryKey: FEED_KEY}, feed =>
        removeFromFeed(feed, match.id),
      );
      queryClient.setQueriesData({queryKey: OVERVIEW_KEY}, overview =>
        removeFromOverview(overview, match.id),
      );
    },
    onSettled() {
      queryClient.invalidateQueries({queryKey: MATCHES_KEY});
    },
  });
}
