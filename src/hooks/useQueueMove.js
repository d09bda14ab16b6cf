import {useMutation} from '@tanstack/react-query';
import {getMovedCard} from '../offline/boardProjection';
import {
  discardMutation,
  enqueueMutation,
  useQueuedMutations,
} from '../offline/mutationQueue';
import {useCurrentUser} from './useSession';

/** Stores a move in the offline queue, and resolves to the moved card. */
export function useQueueMove() {
  const userName = useCurrentUser()?.name;
  const moves = useQueuedMutations('move');
  return useMutation({
    async mutationFn({card, toStage, values = {}}) {
      const move = await enqueueMutation({
        kind: 'move',
        payload: {opportunity: card, toStage, values, userName},
      });
      const replacedMoves = moves.filter(
        ({error, payload}) => error && payload.opportunity.id === card.id,
      );
      await Promise.all(replacedMoves.map(({id}) => discardMutation(id)));
      return getMovedCard(move);
    },
  });
}
