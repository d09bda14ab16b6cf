import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  discardMoveConflict,
  fetchMoveConflicts,
  markMoveConflictRead,
} from '../api/boardApi';
import {CONFLICTS_KEY} from '../api/queryKeys';
import {invalidateBoard} from '../offline/boardCache';
import {indexMovedCards} from '../offline/boardProjection';
import {hasLoss} from '../utils/conflicts';
import {usePendingMoves} from './useBoard';
import {useRole} from './useSession';

const POLL_INTERVAL_MS = 30_000;

function useConflictsQuery(options) {
  const {canEdit} = useRole();
  return useQuery({
    queryKey: CONFLICTS_KEY,
    queryFn: ({signal}) => fetchMoveConflicts(signal),
    enabled: canEdit,
    meta: {persist: true},
    ...options,
  });
}

function selectUnread(conflicts) {
  return conflicts.filter(conflict => !conflict.is_read);
}

/** Polls for the conflicts that the user has not been told of. */
export function useUnreadConflicts() {
  return useConflictsQuery({
    select: selectUnread,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

/** Returns what the user lost to later changes, unless a pending move applies it again. */
export function useMoveConflicts() {
  const {data: conflicts} = useConflictsQuery();
  const moves = usePendingMoves();
  return useMemo(() => {
    const movedCards = indexMovedCards(moves);
    return (conflicts ?? [])
      .map(conflict => ({
        ...conflict,
        opportunity:
          movedCards.get(conflict.opportunity_id) ?? conflict.opportunity,
      }))
      .filter(conflict => hasLoss(conflict, conflict.opportunity));
  }, [conflicts, moves]);
}

export function useMarkConflictsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: conflicts =>
      Promise.all(conflicts.map(({id}) => markMoveConflictRead(id))),
    onSuccess: () => invalidateBoard(queryClient),
  });
}

export function useDiscardConflict() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: discardMoveConflict,
    onSuccess: (_result, conflictId) =>
      queryClient.setQueryData(CONFLICTS_KEY, conflicts =>
        conflicts?.filter(({id}) => id !== conflictId),
      ),
  });
}
