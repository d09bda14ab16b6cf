import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {RECENT_SEARCHES_KEY} from '../api/queryKeys';

const MAX_RECENT_SEARCH_COUNT = 8;

/**
 * The texts are stored only in the persisted query cache, which is per user and
 * organization and is cleared on sign-out.
 */
export function useRecentSearches() {
  const queryClient = useQueryClient();
  const {data: recentSearches = []} = useQuery({
    queryKey: RECENT_SEARCHES_KEY,
    queryFn: skipToken,
    meta: {persist: true},
  });

  const addRecentSearch = useCallback(
    text =>
      queryClient.setQueryData(RECENT_SEARCHES_KEY, (texts = []) =>
        [
          text,
          ...texts.filter(other => other.toLowerCase() !== text.toLowerCase()),
        ].slice(0, MAX_RECENT_SEARCH_COUNT),
      ),
    [queryClient],
  );
  const clearRecentSearches = () =>
    queryClient.setQueryData(RECENT_SEARCHES_KEY, []);

  return {recentSearches, addRecentSearch, clearRecentSearches};
}
