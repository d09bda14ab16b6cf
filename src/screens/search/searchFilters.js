export const MAX_QUERY_LENGTH = 200;

/** The keys are the API's query parameters. */
export const EMPTY_FILTERS = {
  uf: [],
  status: [],
  modality: [],
  portal: [],
  min_value: null,
  max_value: null,
  deadline_from: null,
  deadline_to: null,
  is_small_business_only: false,
  is_price_registration: false,
};

export const DEFAULT_FILTERS = {...EMPTY_FILTERS, status: ['open']};

export const SWITCH_FILTER_NAMES = [
  'is_small_business_only',
  'is_price_registration',
];

export function buildSearchParams(text, filters) {
  // A challenged notice still takes proposals.
  const statuses = filters.status.flatMap(status =>
    status === 'open' ? ['open', 'challenged'] : status,
  );
  return {
    ...filters,
    q: text,
    status: [...new Set(statuses)],
    is_price_registration: filters.is_price_registration || null,
  };
}

/** Drops the filters that a rule cannot have: it always follows open notices. */
export function getLastingFilters(filters) {
  return {...filters, status: [], deadline_from: null, deadline_to: null};
}

/** @returns {import('../../api/schema').RuleRequest} */
export function buildRuleRequest(text, filters) {
  return {
    keywords: text ? [text] : [],
    ufs: filters.uf,
    is_region_required: true,
    modality_codes: filters.modality,
    portals: filters.portal,
    min_value: filters.min_value,
    max_value: filters.max_value,
    is_small_business_only: filters.is_small_business_only,
    is_price_registration_only: filters.is_price_registration,
  };
}
