import {apiClient} from './client';

/** @returns {Promise<{items: import('./schema').RuleResponse[], next_cursor: null}>} */
export async function fetchRules(signal) {
  const {data} = await apiClient.get('/rules', {signal});
  return data;
}

/**
 * @param {import('./schema').RuleRequest} rule
 * @returns {Promise<import('./schema').RuleResponse>}
 */
export async function createRule(rule) {
  const {data} = await apiClient.post('/rules', rule);
  return data;
}

/**
 * @param {import('./schema').RuleRequest} rule
 * @returns {Promise<import('./schema').RuleResponse>}
 */
export async function updateRule(ruleId, rule) {
  const {data} = await apiClient.put(`/rules/${ruleId}`, rule);
  return data;
}

export async function deleteRule(ruleId) {
  await apiClient.delete(`/rules/${ruleId}`);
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
