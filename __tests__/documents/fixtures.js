import {screen, userEvent} from '@testing-library/react-native';

export const CARD_PATH = '/opportunities/card-1';
export const PARAMS = {opportunityId: 'card-1'};

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export function buildVersion(overrides) {
  return {
    prices: 'initial',
    item_count: 3,
    total: '2100.00',
    unpriced_item_count: 0,
    lost_item_count: 0,
    incomplete_lots: [],
    own_brand_item_count: 0,
    file_stem: 'proposta-10-2027',
    anonymous_file_stem: 'proposta-sem-identificacao-10-2027',
    ...overrides,
  };
}

export function buildOverview(overrides) {
  return {
    versions: [buildVersion()],
    terms: {
      validity_days: 90,
      delivery_term: 'Conforme o edital',
      payment_term: 'Conforme o edital',
      remarks: '',
      tender: {validity_days: 90, delivery_term: null, payment_term: null},
    },
    identifying_terms: [],
    missing_profile_sections: [],
    ...overrides,
  };
}
