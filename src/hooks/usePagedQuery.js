import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useRefetchOnFocus} from './useRefetchOnFocus';

/** Queries a list of `{items, next_cursor}` pages and adds the joined `items`. */
export function usePagedQuery({fetchPage, ...queryOptions}) {
  const query = useInfiniteQuery({
    queryFn: ({pageParam, signal}) => fetchPage({cursor: pageParam, signal}),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
    ...queryOptions,
  });
  useRefetchOnFocus(query);
  const pages = query.data?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  return {...query, items};
}

/** Loads up to `maxPageCount` pages before the user scrolls, so that they can be read offline. */
export function usePagePrefetch(query, maxPageCount) {
  const {data, hasNextPage, fetchStatus, isError, fetchNextPage} = query;
  const pageCount = data?.pages.length;
  const canFetch = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canFetch && pageCount < maxPageCount) {
      fetchNextPage({cancelRefetch: false});
    }
  }, [canFetch, fetchNextPage, maxPageCount, pageCount]);
}

/** Shows a saved `item` in the lists under `queryKey` before they are refetched. */
export function replacePagedItem(queryClient, queryKey, item) {
  const replaceInPage = page => ({
    ...page,
    items: page.items.map(other => (other.id === item.id ? item : other)),
  });
  queryClient.setQueriesData(
    {queryKey},
    data => data?.pages && {...data, pages: data.pages.map(replaceInPage)},
  );
}
