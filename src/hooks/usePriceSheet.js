import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {fetchPriceSheet, updatePricingDefaults} from '../api/priceSheetApi';
import {PRICE_SHEETS_KEY} from '../api/queryKeys';
import {
  enqueueMutation,
  usePendingMutations,
  useQueueStore,
} from '../offline/mutationQueue';
import {
  applySheetValues,
  getCardValues,
  projectSheet,
} from '../offline/sheetProjection';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

function buildSheetQuery(opportunityId) {
  return {
    queryKey: [...PRICE_SHEETS_KEY, opportunityId],
    queryFn: ({signal}) => fetchPriceSheet(opportunityId, signal),
    meta: {persist: true},
  };
}

/** `data` includes the edits in the offline queue, which `pendingCount` counts. */
export function usePriceSheet(opportunityId) {
  const query = useScreenQuery(buildSheetQuery(opportunityId));
  const entries = usePendingMutations('priceSheet');
  const changes = useMemo(
    () =>
      entries
        .map(entry => entry.payload)
        .filter(payload => payload.opportunityId === opportunityId),
    [entries, opportunityId],
  );
  const data = useMemo(
    () => query.data && projectSheet(query.data, changes),
    [changes, query.data],
  );
  return {...query, data, pendingCount: changes.length};
}

/** Fetches the sheet of `card` for offline use, unless the cached one agrees with the card. */
export function usePriceSheetPrefetch(card) {
  const queryClient = useQueryClient();
  const {id} = card;
  const total = card.is_bid_from_sheet ? card.bid_value : null;
  useEffect(() => {
    const query = buildSheetQuery(id);
    const sheet = queryClient.getQueryData(query.queryKey);
    if (!sheet || (total && sheet.totals.total !== total)) {
      queryClient.prefetchQuery(query);
    }
  }, [id, queryClient, total]);
}

/**
 * `mutate(change)` succeeds once the `SheetChange` is stored in the offline queue.
 * `sheet` is the data of `usePriceSheet`.
 */
export function useEditPriceSheet(card, sheet) {
  return useSubmit({
    mutationFn({edit, previews}) {
      const {totals} = projectSheet(sheet, [{edit, previews}]);
      // A toast's undo calls this with the card as it was before the undone edit.
      const currentCard = applySheetValues(
        card,
        useQueueStore
          .getState()
          .entries.filter(entry => entry.kind === 'priceSheet' && !entry.error),
      );
      return enqueueMutation({
        kind: 'priceSheet',
        payload: {
          opportunityId: card.id,
          noticeTitle: card.notice.title,
          edit,
          previews,
          cardValues: getCardValues(currentCard, edit, sheet.totals, totals),
        },
      });
    },
  });
}

export function useUpdatePricingDefaults() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updatePricingDefaults,
    onSuccess() {
      queryClient.invalidateQueries({queryKey: PRICE_SHEETS_KEY});
    },
  });
}
