import {useMutation, useQueryClient} from '@tanstack/react-query';
import {
  createManualCard,
  fetchManualCard,
  updateManualCard,
} from '../api/manualCardsApi';
import {BOARD_KEY, MANUAL_CARD_KEY} from '../api/queryKeys';
import {useScreenQuery} from './useScreenQuery';
import {useSubmit} from './useSubmit';

function useBoardInvalidation() {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({queryKey: BOARD_KEY});
  };
}

export function useManualCard(cardId) {
  return useScreenQuery({
    queryKey: [...MANUAL_CARD_KEY, cardId],
    queryFn: ({signal}) => fetchManualCard(cardId, signal),
    // The form starts from fresh data.
    gcTime: 0,
  });
}

export function useCreateManualCard() {
  return useSubmit({
    mutationFn: createManualCard,
    amend: ({id}, fields) => updateManualCard(id, fields),
    onSuccess: useBoardInvalidation(),
  });
}

export function useUpdateManualCard(cardId) {
  return useMutation({
    mutationFn: edit => updateManualCard(cardId, edit),
    onSuccess: useBoardInvalidation(),
  });
}
