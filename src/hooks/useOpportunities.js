import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  createOpportunity,
  deleteOpportunity,
  fetchOpportunities,
  fetchOpportunity,
  reopenOpportunity,
  updateOpportunity,
} from '../api/boardApi';
import {
  BOARD_KEY,
  MATCHES_KEY,
  NOTICE_OPPORTUNITY_KEY,
  OPPORTUNITY_KEY,
} from '../api/queryKeys';
import {findCachedCard, storeCard} from '../offline/boardCache';
import {indexMovedCards} from '../offline/boardProjection';
import {usePendingMutations} from '../offline/mutationQueue';
import {applySheetValues} from '../offline/sheetProjection';
import {getInactiveOrganizationId} from '../stores/sessionStore';
import {usePendingMoves} from './useBoard';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

/** Queries one card, starting from its copy in a cached list, with its queued changes applied. */
function useCardQuery(isRequestedCard, queryOptions) {
  const queryClient = useQueryClient();
  const moves = usePendingMoves();
  const sheetEdits = usePendingMutations('priceSheet');
  const query = useScreenQuery({
    ...queryOptions,
    initialData: () => findCachedCard(queryClient, isRequestedCard)?.card,
    initialDataUpdatedAt: () =>
      findCachedCard(queryClient, isRequestedCard)?.updatedAt,
    staleTime: 0,
    // The columns are the persisted copy. A second copy could outlive them and be older.
    gcTime: 0,
  });
  const data = useMemo(
    () =>
      applySheetValues(
        indexMovedCards(moves).get(query.data?.id) ?? query.data,
        sheetEdits,
      ),
    [moves, query.data, sheetEdits],
  );
  return {...query, data};
}

export function useOpportunity(opportunityId) {
  return useCardQuery(card => card.id === opportunityId, {
    queryKey: [...OPPORTUNITY_KEY, opportunityId],
    queryFn: ({signal}) => fetchOpportunity(opportunityId, signal),
  });
}

/** `data` is the card of the notice's tender, or null if it is not on the board. */
export function useNoticeOpportunity(noticeId) {
  return useCardQuery(card => card.notice_id === noticeId, {
    queryKey: [...NOTICE_OPPORTUNITY_KEY, noticeId],
    queryFn: async ({signal}) => {
      const {items} = await fetchOpportunities({notice_id: noticeId}, signal);
      return items[0] ?? null;
    },
  });
}

export function useCreateOpportunity() {
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn: noticeId => createOpportunity(noticeId),
    onSuccess({wasOnBoard, ...card}, noticeId) {
      queryClient.setQueryData([...NOTICE_OPPORTUNITY_KEY, noticeId], data =>
        data === undefined ? data : card,
      );
      storeCard(queryClient, card);
      queryClient.invalidateQueries({queryKey: MATCHES_KEY});
    },
  });
}

export function useDeleteOpportunity() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: card =>
      deleteOpportunity(card.id, getInactiveOrganizationId(card)),
    onSuccess(_result, card) {
      queryClient.invalidateQueries({
        queryKey: BOARD_KEY,
        predicate: ({queryKey}) => !queryKey.includes(card.id),
      });
      queryClient.invalidateQueries({queryKey: MATCHES_KEY});
    },
  });
}

export function useUpdateOpportunity(opportunityId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changes => updateOpportunity(opportunityId, changes),
    onSuccess: card => storeCard(queryClient, card),
  });
}

export function useReopenOpportunity(opportunityId) {
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn: (_variables, idempotencyKey) =>
      reopenOpportunity(opportunityId, idempotencyKey),
    onSuccess: card => storeCard(queryClient, card),
  });
}
