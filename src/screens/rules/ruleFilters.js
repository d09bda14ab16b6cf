/** Returns the filters that only a saved search sets, each with the value that removes it. */
export function listSearchFilters(rule, t) {
  const filters = [
    rule.modality_codes.length > 0 && {
      name: 'modality_codes',
      label: rule.modality_names?.join(', ') || t('filters.modalities'),
      emptyValue: [],
    },
    rule.portals.length > 0 && {
      name: 'portals',
      label: rule.portals.join(', '),
      emptyValue: [],
    },
    rule.is_price_registration_only && {
      name: 'is_price_registration_only',
      label: t('filters.priceRegistration'),
      emptyValue: false,
    },
  ];
  return filters.filter(Boolean);
}
