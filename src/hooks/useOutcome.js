import {fetchOutcome} from '../api/outcomesApi';
import {OUTCOME_KEY} from '../api/queryKeys';
import {useScreenQuery} from './useScreenQuery';

/** What the portal's results say about `card`. A manual card has none. */
export function useOutcome(card, {isEnabled = true} = {}) {
  return useScreenQuery({
    queryKey: [...OUTCOME_KEY, card.id],
    queryFn: ({signal}) => fetchOutcome(card.id, signal),
    enabled: isEnabled && !card.is_manual,
    staleTime: 0,
    meta: {persist: true},
  });
}
