import {apiClient} from './client';

// The server rescores the open notices before it answers a change of rule.
const RESCORE_CONFIG = {timeout: 60_000};

/** @returns {Promise<{items: import('./schema').RuleResponse[], next_cursor: null}>} */
export async function fetchRules(signal) {
  const {data} = await apiClient.get('/rules', {signal});
  return data;
}

/**
 * @param {import('./schema').RuleRequest} rule
 * @returns {Promise<import('./schema').RuleResponse>}
 */
export async function createRule(rule, idempotencyKey) {
  const {data} = await apiClient.post('/rules', rule, {
    ...RESCORE_CONFIG,
    idempotencyKey,
  });
  return data;
}

/**
 * @param {import('./schema').RuleEdit} edit
 * @returns {Promise<import('./schema').RuleResponse>}
 */
export async function updateRule(ruleId, edit) {
  const {data} = await apiClient.patch(
    `/rules/${ruleId}`,
    edit,
    RESCORE_CONFIG,
  );
  return data;
}

export async function deleteRule(ruleId) {
  await apiClient.delete(`/rules/${ruleId}`, RESCORE_CONFIG);
}

/** @returns {Promise<import('./schema').RulePreview>} */
export async function fetchRulePreview(rule, signal) {
  const {data} = await apiClient.post('/rules/preview', rule, {signal});
  return data;
}

/** @returns {Promise<import('./schema').RuleSuggestions>} */
export async function fetchRuleSuggestions(terms, signal) {
  const {data} = await apiClient.post('/rules/suggestions', terms, {signal});
  return data;
}

/**
 * @param {import('./schema').RuleDraftRequest} offer
 * @returns {Promise<import('./schema').RuleDraft>}
 */
export async function fetchRuleDraft(offer) {
  const {data} = await apiClient.post('/rules/draft', offer);
  return data;
}

/** @returns {Promise<import('./schema').Trade[]>} */
export async function fetchTrades(signal) {
  const {data} = await apiClient.get('/trades', {signal});
  return data.items;
}
