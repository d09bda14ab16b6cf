import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {acknowledgeMoveConflict, fetchMoveConflicts} from '../api/boardApi';
import {BOARD_KEY, invalidateBoard} from '../offline/boardCache';
import {useRole} from './useSession';

const POLL_INTERVAL_MS = 30_000;

/** Queries the user's moves that lost to a later move of the same card. */
export function useMoveConflicts() {
  const {canEdit} = useRole();
  return useQuery({
    queryKey: [...BOARD_KEY, 'conflicts'],
    queryFn: ({signal}) => fetchMoveConflicts(signal),
    enabled: canEdit,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useAcknowledgeMoveConflicts() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: conflicts =>
      Promise.all(conflicts.map(({id}) => acknowledgeMoveConflict(id))),
    onSuccess: () => invalidateBoard(queryClient),
  });
}
