import {getMovedCard} from '../offline/boardProjection';
import {
  discardMutation,
  enqueueMutation,
  useQueuedMutations,
} from '../offline/mutationQueue';
import {getLostValues} from '../utils/conflicts';
import {useCurrentUser} from './useSession';
import {useSubmit} from './useSubmit';

/** A refused move stays listed while it has a typed value that the card lacks. */
function isReplacedBy(movedCard, {error, payload}) {
  return (
    Boolean(error) &&
    payload.opportunity.id === movedCard.id &&
    Object.keys(getLostValues(payload.values, movedCard)).length === 0
  );
}

/** Stores a move in the offline queue, and resolves to the moved card. */
export function useQueueMove() {
  const userName = useCurrentUser()?.name;
  const moves = useQueuedMutations('move');
  return useSubmit({
    async mutationFn({card, toStage, values = {}, undoneMove}) {
      const move = await enqueueMutation({
        kind: 'move',
        payload: {opportunity: card, toStage, values, userName, undoneMove},
      });
      const movedCard = getMovedCard(move);
      const replacedMoves = moves.filter(entry =>
        isReplacedBy(movedCard, entry),
      );
      await Promise.all(replacedMoves.map(({id}) => discardMutation(id)));
      return movedCard;
    },
  });
}
