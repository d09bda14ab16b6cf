export const FACT_FIELDS = [
  'delivery_days',
  'payment_days',
  'proposal_validity_days',
  'challenge_business_days',
  'requires_sample',
  'requires_site_visit',
  'requires_attestation',
  'requires_balance_sheet',
  'requires_bankruptcy_certificate',
  'requires_contract_guarantee',
];

/**
 * Returns the fact with the `previous` one that an amendment replaced. When the
 * new value could not be read, `value` is null and the source is the amendment.
 *
 * @param {import('../../api/schema').TenderSummaryResponse} summary
 */
export function findFact(summary, field) {
  const fact = summary.facts.find(other => other.field === field);
  const amendment = summary.amendments?.find(other => other.field === field);
  if (!amendment) {
    return fact;
  }
  const {passage, page, previous} = amendment;
  return {field, value: null, passage, pages: [page], ...fact, previous};
}

/** @param {import('../../api/schema').TenderFact} fact */
export function formatFactValue(t, fact) {
  if (fact.value === null) {
    return t('amended.unknown');
  }
  if (typeof fact.value === 'boolean') {
    // The context selects the grammatical gender of the field's name.
    return t(fact.value ? 'required' : 'notRequired', {context: fact.field});
  }
  const period = t(fact.is_business_days ? 'businessDays' : 'days', {
    count: fact.value,
  });
  return fact.field === 'challenge_business_days'
    ? t('beforeOpening', {period})
    : period;
}
