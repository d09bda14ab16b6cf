import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  fetchOverviewCounts,
  fetchOverviewMatches,
  markOverviewSeen,
} from '../api/overviewApi';
import {OVERVIEW_COUNTS_KEY, OVERVIEW_KEY} from '../api/queryKeys';
import {filterByMembership} from '../offline/userLists';
import {usePendingMatchIds} from './useMatches';
import {useScreenQuery} from './useScreenQuery';
import {useOrganizations} from './useSession';
import {useUserList} from './useUserList';

export function sumCounts(counts = [], field = 'match_count') {
  return counts.reduce((total, count) => total + count[field], 0);
}

/**
 * Queries the unseen matches of one organization, or of all of them if
 * `organizationId` is null. The first response of a visit fixes its `as_of`.
 */
export function useOverviewMatches({organizationId, visit}) {
  const organizations = useOrganizations();
  const name = organizationId ? `overview/${organizationId}` : 'overview';
  const query = useUserList(name, {
    queryKey: [...OVERVIEW_KEY, organizationId],
    async fetchPage({cursor, signal}) {
      const params = visit.getParams();
      const page = await fetchOverviewMatches(
        {...params, org_id: organizationId, cursor},
        signal,
      );
      params.as_of ??= page.as_of;
      return page;
    },
  });
  const pendingIds = usePendingMatchIds();
  const items = useMemo(
    () => query.items.filter(match => !pendingIds.includes(match.id)),
    [query.items, pendingIds],
  );
  const firstPage = query.data?.pages[0];
  return {
    ...query,
    items,
    asOf: firstPage?.as_of,
    counts: firstPage && filterByMembership(firstPage.counts, organizations),
  };
}

/** `data` has the number of unseen matches of each organization. */
export function useOverviewCounts(feedVisit) {
  return useScreenQuery({
    queryKey: OVERVIEW_COUNTS_KEY,
    queryFn: ({signal}) =>
      fetchOverviewCounts({visit_id: feedVisit.getId()}, signal),
  });
}

export function useMarkOverviewSeen() {
  return useMutation({mutationFn: markOverviewSeen});
}
