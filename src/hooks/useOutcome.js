import {fetchOutcome} from '../api/outcomesApi';
import {BOARD_KEY} from '../offline/boardCache';
import {useScreenQuery} from './useScreenQuery';

/** What the portal's results say about `card`. A manual card has none. */
export function useOutcome(card, {isEnabled = true} = {}) {
  return useScreenQuery({
    queryKey: [...BOARD_KEY, 'outcome', card.id],
    queryFn: ({signal}) => fetchOutcome(card.id, signal),
    enabled: isEnabled && !card.is_manual,
    staleTime: 0,
    meta: {persist: true},
  });
}
