import {formatMoneyInput, parseMoney} from '../../utils/money';
import {
  convertToKeywordField,
  convertToKeywords,
  listExclusions,
} from './keywordValues';

export const EMPTY_OFFER = {text: '', trade_ids: [], cnae_codes: []};

const EMPTY_CRITERIA = {
  cnae_codes: [],
  keywords: [],
  ufs: [],
  municipalities: [],
  radius_km: null,
  min_value: null,
  max_value: null,
  modality_codes: [],
  portals: [],
  is_small_business_only: false,
  is_price_registration_only: false,
};

/** Returns the value of a DistanceInput. */
export function getRuleDistance({origin_details: origin, radius_km: radiusKm}) {
  return origin ? {origin, radiusKm} : null;
}

/** Converts a rule of the API, whole or partial, to the values of the form. */
export function convertToFormValues(partialRule) {
  const rule = {...EMPTY_CRITERIA, ...partialRule};
  return {
    name: rule.has_automatic_name ? '' : (rule.name ?? ''),
    // The trades of an incomplete rule are only inferred from its terms.
    offer: {
      ...EMPTY_OFFER,
      trade_ids: rule.is_incomplete ? [] : (rule.trade_ids ?? []),
    },
    cnaes: rule.cnae_details ?? [],
    included: convertToKeywordField(rule.keywords),
    excluded: {keywords: rule.excluded_keywords ?? [], draft: ''},
    ufs: rule.ufs,
    municipalities: rule.municipality_details ?? [],
    distance: getRuleDistance(rule),
    is_region_required: rule.is_region_required ?? false,
    min_value: rule.min_value ? formatMoneyInput(rule.min_value) : '',
    max_value: rule.max_value ? formatMoneyInput(rule.max_value) : '',
    modality_codes: rule.modality_codes,
    portals: rule.portals,
    is_small_business_only: rule.is_small_business_only,
    is_price_registration_only: rule.is_price_registration_only,
    active: rule.active ?? true,
  };
}

export function convertToRequest({
  offer,
  cnaes,
  included,
  excluded,
  distance,
  ...values
}) {
  return {
    ...values,
    name: values.name.trim() || null,
    cnae_codes: cnaes.map(cnae => cnae.code),
    keywords: convertToKeywords(included),
    excluded_keywords: listExclusions({included, excluded}),
    municipalities: values.municipalities.map(({code}) => code),
    origin_municipality: distance?.origin.code ?? null,
    radius_km: distance?.radiusKm ?? null,
    min_value: parseMoney(values.min_value).value ?? null,
    max_value: parseMoney(values.max_value).value ?? null,
  };
}

/** A rule without criteria would match every notice in the country. */
export function hasCriteria(request) {
  return Object.keys(EMPTY_CRITERIA).some(name =>
    Array.isArray(request[name]) ? request[name].length > 0 : request[name],
  );
}

export function formatMunicipality({name, uf}) {
  return `${name}/${uf}`;
}
