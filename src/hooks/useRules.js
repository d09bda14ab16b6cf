import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createRule,
  deleteRule,
  fetchRulePreview,
  fetchRules,
  fetchRuleSuggestions,
  updateRule,
} from '../api/rulesApi';
import {MATCHES_KEY} from './matchesKey';
import {usePagedQuery} from './usePagedQuery';
import {usePushPermission} from './usePushPermission';

const RULES_KEY = ['rules'];

export function useRules() {
  return usePagedQuery({
    queryKey: RULES_KEY,
    fetchPage: ({signal}) => fetchRules(signal),
    meta: {persist: true},
  });
}

function useRuleMutation(mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    ...mutationOptions,
    // A request whose response was lost may still have changed the rules.
    onSettled() {
      queryClient.invalidateQueries({queryKey: RULES_KEY});
      queryClient.invalidateQueries({queryKey: MATCHES_KEY});
    },
  });
}

/** Also asks for the push permission, since a rule is what makes alerts useful. */
export function useCreateRule() {
  const {requestPermission} = usePushPermission();
  return useRuleMutation({
    mutationFn: createRule,
    onSuccess() {
      requestPermission();
    },
  });
}

export function useUpdateRule(ruleId) {
  return useRuleMutation({mutationFn: rule => updateRule(ruleId, rule)});
}

export function useDeleteRule(ruleId) {
  return useRuleMutation({mutationFn: () => deleteRule(ruleId)});
}

export function useRulePreview(rule, {enabled}) {
  return useQuery({
    queryKey: ['rulePreview', rule],
    queryFn: ({signal}) => fetchRulePreview(rule, signal),
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
  });
}

export function useRuleSuggestions({cnae_codes, keywords}) {
  const enabled = cnae_codes.length + keywords.length > 0;
  return useQuery({
    queryKey: ['ruleSuggestions', cnae_codes, keywords],
    queryFn: ({signal}) => fetchRuleSuggestions({cnae_codes, keywords}, signal),
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
  });
}
