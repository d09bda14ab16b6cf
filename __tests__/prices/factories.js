export function buildAward(overrides) {
  return {
    award_id: 1,
    description: 'Papel toalha interfolhado',
    unit: 'Pacote',
    quantity: '1200.0000',
    price: '11.9000',
    estimate: '14.0000',
    brand: 'Alva',
    supplier_name: 'Limpa Sul Ltda',
    supplier_cnpj: '11444777000161',
    buyer_name: 'Município de Jaú',
    buyer_cnpj: '46195079000154',
    uf: 'SP',
    awarded_on: '2026-03-09',
    source_url: 'https://pncp.example/editais/7',
    ...overrides,
  };
}

export function buildComparable(overrides) {
  const award = buildAward(overrides);
  return {adjusted_price: award.price, is_excluded: false, ...award};
}

export function buildPrediction(overrides) {
  return {
    price: '12.0000',
    lower_price: '10.5000',
    upper_price: '14.2000',
    usual_discount: 0.18,
    basis: 'comparables_and_estimate',
    ...overrides,
  };
}

export function buildItemPrice(overrides) {
  return {
    item_number: 1,
    estimate: '15.0000',
    comparable_count: 1,
    prediction: buildPrediction(),
    no_prediction_reason: null,
    ...overrides,
  };
}

export function buildPoint(month, median, lower = median, upper = median) {
  return {
    month,
    median_price: median,
    lower_price: lower,
    upper_price: upper,
    award_count: 4,
  };
}
