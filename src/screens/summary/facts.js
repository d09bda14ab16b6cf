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

/** @param {import('../../api/schema').TenderFact} fact */
export function formatFactValue(t, fact) {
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
