import {
  getMonthPositions,
  getPriceTicks,
} from '../../src/screens/prices/chartScales';
import {
  describeEstimateGap,
  formatPartyName,
  formatRoundedPrice,
} from '../../src/screens/prices/priceText';
import {buildPoint} from './factories';

test.each([
  ['3835.5700', 'R$ 3.836'],
  ['12.3456', 'R$ 12,35'],
  ['0.2850', 'R$ 0,285'],
  ['0.03456', 'R$ 0,0346'],
  ['0.5000', 'R$ 0,50'],
])('the statistic %s is shown as %s', (price, expected) => {
  expect(formatRoundedPrice(price)).toBe(expected);
});

test.each([
  ['11.00', '10.00', '10% acima do estimado'],
  ['9.99', '10.00', 'Igual ao estimado'],
  ['9.00', null, null],
  ['0.59', '0.01', null],
])(
  'the price %s against the estimate %s reads %s',
  (price, estimate, expected) => {
    expect(describeEstimateGap(price, estimate)).toBe(expected);
  },
);

test('a supplier without a name is shown by its CNPJ', () => {
  expect(formatPartyName({name: null, cnpj: '11444777000161'})).toBe(
    'CNPJ 11.444.777/0001-61',
  );
});

test.each([
  ['a usual band', ['12', '10.5', '14.2'], [10, 12, 14, 16]],
  ['equal prices', ['5', '5', '5'], [4, 6]],
  ['fractions of a cent', ['0.03', '0.021', '0.044'], [0.02, 0.03, 0.04, 0.05]],
  ['an extreme price', ['12', '10', '9000'], [10, 20, 30, 40]],
])('the price axis has round ticks for %s', (_, prices, expected) => {
  expect(getPriceTicks([buildPoint('2026-01-01', ...prices)])).toEqual(
    expected,
  );
});

test('one extreme month does not stretch the price axis', () => {
  const series = ['0.15', '10', '0.16'].map(price =>
    buildPoint('2026-01-01', price),
  );

  expect(getPriceTicks(series)).toEqual([0, 0.2, 0.4, 0.6]);
});

test('a month without awards keeps its room on the time axis', () => {
  const series = ['2025-11-01', '2025-12-01', '2026-03-01'].map(month =>
    buildPoint(month, '1'),
  );

  expect(getMonthPositions(series)).toEqual([0, 0.25, 1]);
});
