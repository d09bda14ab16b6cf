import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  addRequirements,
  fetchChecklist,
  fetchExpiryImpact,
  replaceRequirements,
} from '../api/checklistsApi';
import {BOARD_KEY} from './useOpportunities';

export const CHECKLISTS_KEY = ['checklists'];

export function useChecklist(opportunityId) {
  return useQuery({
    queryKey: [...CHECKLISTS_KEY, opportunityId],
    queryFn: ({signal}) => fetchChecklist(opportunityId, signal),
    enabled: Boolean(opportunityId),
    meta: {persist: true},
  });
}

/** `data` maps a document id to the number of open cards that its expiry affects. */
export function useExpiryImpact() {
  return useQuery({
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
  });
}

/** Takes `{opportunityId, requirements}`. */
export function useAddRequirements() {
  return useChecklistMutation(addRequirements);
}

/** Takes `{opportunityId, requirements}`. */
export function useReplaceRequirements() {
  return useChecklistMutation(replaceRequirements);
}
