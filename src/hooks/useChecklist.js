import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  addNamedLine,
  addRequirements,
  chooseLineDocument,
  editRequirements,
  fetchChecklist,
  fetchExpiryImpact,
  removeLine,
} from '../api/checklistsApi';
import {BOARD_KEY, CHECKLISTS_KEY} from '../api/queryKeys';
import {useScreenQuery} from './useScreenQuery';

function buildChecklistQuery(opportunityId) {
  return {
    queryKey: [...CHECKLISTS_KEY, opportunityId],
    queryFn: ({signal}) => fetchChecklist(opportunityId, signal),
    staleTime: 0,
    meta: {persist: true},
  };
}

export function useChecklist(opportunityId) {
  return useScreenQuery({
    ...buildChecklistQuery(opportunityId),
    enabled: Boolean(opportunityId),
  });
}

/** Fetches the checklist of `card` for offline use, unless the cached one agrees with the card. */
export function useChecklistPrefetch(card) {
  const queryClient = useQueryClient();
  const {id, pending_document_count: pendingCount} = card;
  useEffect(() => {
    const query = buildChecklistQuery(id);
    if (
      queryClient.getQueryData(query.queryKey)?.pending_count !== pendingCount
    ) {
      queryClient.prefetchQuery(query);
    }
  }, [id, pendingCount, queryClient]);
}

/** `data` maps a document id to the number of open cards that its expiry affects. */
export function useExpiryImpact() {
  return useScreenQuery({
    queryKey: [...CHECKLISTS_KEY, 'expiryImpact'],
    queryFn: fetchExpiryImpact,
    select: impact => impact.opportunity_counts,
    meta: {persist: true},
  });
}

function useChecklistMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (checklist, {opportunityId}) => {
      queryClient.setQueryData([...CHECKLISTS_KEY, opportunityId], checklist);
      queryClient.invalidateQueries({queryKey: BOARD_KEY});
    },
    // A teammate may have changed the lines.
    onError: () => {
      queryClient.invalidateQueries({queryKey: CHECKLISTS_KEY});
    },
  });
}

/** Takes `{opportunityId, requirements}`. */
export function useAddRequirements() {
  return useChecklistMutation(addRequirements);
}

/** Takes `{opportunityId, name}`. */
export function useAddNamedLine() {
  return useChecklistMutation(addNamedLine);
}

/** Takes `{opportunityId, lineId, documentId}`. */
export function useChooseLineDocument() {
  return useChecklistMutation(chooseLineDocument);
}

/** Takes `{opportunityId, lineId}`. */
export function useRemoveLine() {
  return useChecklistMutation(removeLine);
}

/** Takes `{opportunityId, edit}`. */
export function useEditRequirements() {
  return useChecklistMutation(editRequirements);
}
