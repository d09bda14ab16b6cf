import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  MATCHES_KEY,
  RULES_KEY,
  RULE_DRAFT_KEY,
  RULE_PREVIEW_KEY,
  TRADES_KEY,
} from '../api/queryKeys';
import {
  createRule,
  deleteRule,
  fetchRuleDraft,
  fetchRulePreview,
  fetchRules,
  fetchTrades,
  updateRule,
} from '../api/rulesApi';
import i18n from '../locales';
import {replacePagedItem, usePagedQuery} from './usePagedQuery';
import {usePushPermission} from './usePushPermission';
import {useSubmit} from './useSubmit';

export function useRules() {
  return usePagedQuery({
    queryKey: RULES_KEY,
    fetchPage: ({signal}) => fetchRules(signal),
    meta: {persist: true},
  });
}

function useRuleMutation(mutationOptions) {
  const queryClient = useQueryClient();
  return useSubmit({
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
    amend: ({id}, rule) => updateRule(id, rule),
    onSuccess() {
      requestPermission();
    },
  });
}

export function useUpdateRule(ruleId) {
  const queryClient = useQueryClient();
  return useRuleMutation({
    mutationFn: edit => updateRule(ruleId, edit),
    onSuccess: rule => replacePagedItem(queryClient, RULES_KEY, rule),
  });
}

export function useDeleteRule(ruleId) {
  return useRuleMutation({mutationFn: () => deleteRule(ruleId)});
}

export function useRulePreview(rule, {enabled}) {
  return useQuery({
    queryKey: [...RULE_PREVIEW_KEY, rule],
    queryFn: ({signal}) => fetchRulePreview(rule, signal),
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
  });
}

function buildDraftOptions(offer) {
  return {
    queryKey: [...RULE_DRAFT_KEY, i18n.language, offer],
    queryFn: () => fetchRuleDraft(offer),
    // Offline, a save that waits for a draft fails at once instead of hanging.
    networkMode: 'always',
  };
}

export function useRuleDraft(offer) {
  return useQuery({
    ...buildDraftOptions(offer),
    placeholderData: keepPreviousData,
  });
}

export function useFetchRuleDraft() {
  const queryClient = useQueryClient();
  return offer => queryClient.fetchQuery(buildDraftOptions(offer));
}

export function useTrades(select) {
  return useQuery({
    queryKey: [...TRADES_KEY, i18n.language],
    queryFn: ({signal}) => fetchTrades(signal),
    select,
  });
}
