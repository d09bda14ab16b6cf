import {BOARD_KEY, CHECKLISTS_KEY, DOCUMENTS_KEY} from '../api/queryKeys';

/** Marks every query as stale, except those whose data never changes, such as a download. */
export function invalidateChangingQueries(queryClient, filters) {
  return queryClient.invalidateQueries({
    ...filters,
    predicate: query => query.options.staleTime !== Infinity,
  });
}

/** Refetches everything that depends on documents. */
export function invalidateVault(queryClient) {
  [DOCUMENTS_KEY, CHECKLISTS_KEY, BOARD_KEY].forEach(queryKey =>
    queryClient.invalidateQueries({queryKey}),
  );
}
