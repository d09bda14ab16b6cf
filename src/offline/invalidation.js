/** Marks every query as stale, except those whose data never changes, such as a download. */
export function invalidateChangingQueries(queryClient, filters) {
  return queryClient.invalidateQueries({
    ...filters,
    predicate: query => query.options.staleTime !== Infinity,
  });
}
