export const MAX_QUERY_LENGTH = 200;

/** Apart from the last three, the keys are the API's query parameters. */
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
  // The API's municipalities.
  municipalities: [],
  // `{origin, radiusKm}`.
  distance: null,
  // `{agency_cnpj, agency, unit_name}`. Without a unit, the whole agency.
  buyer: null,
};

export const DEFAULT_FILTERS = {...EMPTY_FILTERS, status: ['open']};

export const SWITCH_FILTER_NAMES = [
  'is_small_business_only',
  'is_price_registration',
];

/** A text, and what the user declined of the way in which it was read. */
export function buildQuery(text) {
  return {q: text, is_spelling_exact: false, excluded_synonym: []};
}

export function buildBuyerFilters({agency_cnpj, agency, unit_name = null}) {
  return {...DEFAULT_FILTERS, buyer: {agency_cnpj, agency, unit_name}};
}

export function buildSearchParams(
  query,
  {municipalities, distance, buyer, ...filters},
) {
  // A challenged notice still accepts proposals.
  const statuses = filters.status.flatMap(status =>
    status === 'open' ? ['open', 'challenged'] : status,
  );
  return {
    ...query,
    ...filters,
    status: [...new Set(statuses)],
    is_price_registration: filters.is_price_registration || null,
    municipality: municipalities.map(({code}) => code),
    origin_municipality: distance?.origin.code ?? null,
    radius_km: distance?.radiusKm ?? null,
    agency_cnpj: buyer ? [buyer.agency_cnpj] : [],
    unit_name: buyer?.unit_name ? [buyer.unit_name] : [],
  };
}

/** Drops the filter that a rule cannot have: it always follows open notices. */
export function omitStatusFilter(filters) {
  return {...filters, status: []};
}

/** @returns {import('../../api/schema').SearchDefinition} */
export function buildSearchDefinition(query, filters) {
  const definition = buildSearchParams(query, filters);
  delete definition.status;
  return definition;
}

/** @param {import('../../api/schema').RuleResponse} rule */
export function readSavedSearch({search, ...rule}) {
  const {q, is_spelling_exact, excluded_synonym} = search;
  const parameters = Object.entries(search).filter(
    ([name]) => name in EMPTY_FILTERS,
  );
  const [agencyCnpj] = search.agency_cnpj;
  return {
    query: {q, is_spelling_exact, excluded_synonym},
    filters: {
      ...DEFAULT_FILTERS,
      ...Object.fromEntries(parameters),
      municipalities: rule.municipality_details,
      distance: rule.origin_details && {
        origin: rule.origin_details,
        radiusKm: search.radius_km,
      },
      buyer: agencyCnpj
        ? {
            agency_cnpj: agencyCnpj,
            agency: rule.agency_name ?? agencyCnpj,
            unit_name: search.unit_name[0] ?? null,
          }
        : null,
    },
  };
}

export function formatBuyer(buyer) {
  return buyer.unit_name ?? buyer.agency;
}
