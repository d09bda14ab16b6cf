import {
  formatCompactMoney,
  formatMoney,
  formatWholeMoney,
  parseMoney,
} from '../../src/utils/money';

test.each([
  ['1.234,56', '1234.56'],
  ['1234,56', '1234.56'],
  ['R$ 1.234', '1234.00'],
  ['r$\u00a01.284.600,5 ', '1284600.50'],
  ['1234.56', '1234.56'],
  ['0,5', '0.50'],
  ['007', '7.00'],
  ['999.999.999.999,99', '999999999999.99'],
  ['  ', null],
])('parseMoney reads %j as %j', (text, expected) => {
  expect(parseMoney(text)).toEqual({value: expected});
});

test.each(['1,234', '1,234.56', '12.34.56', '1234.567', '0.500'])(
  'parseMoney explains the separators for the ambiguous %j',
  text => {
    expect(parseMoney(text)).toEqual({
      error:
        'Use ponto para milhares e vírgula para centavos, como em 1.234,56.',
    });
  },
);

test.each([
  ['0.1275', '0.1275'],
  ['0.125', '0.125'],
  ['1.275', '1275.00'],
  ['1.2000', undefined],
])('the unit price %j, typed with a point, is read as %j', (text, expected) => {
  expect(parseMoney(text, {isUnitPrice: true}).value).toBe(expected);
});

test.each(['-10', '10 mil', '1e5'])('parseMoney rejects %j', text => {
  expect(parseMoney(text)).toEqual({
    error: 'Digite apenas o valor, como 1.234,56.',
  });
});

test('parseMoney states the limit for a trillion', () => {
  expect(parseMoney('1.000.000.000.000')).toEqual({
    error: 'O valor deve ser menor que R$ 1 trilhão.',
  });
});

test('formatMoney uses Brazilian separators', () => {
  expect(formatMoney('1284600.5')).toBe('R$ 1.284.600,50');
});

test('an unknown amount is not shown as zero', () => {
  expect(formatMoney(null)).toBe('Não informado');
});

test.each([
  ['486300.49', 'R$ 486.300'],
  ['0.01', 'R$ 0,01'],
  ['0', 'R$ 0'],
])('formatWholeMoney shows %j as %j', (amount, expected) => {
  expect(formatWholeMoney(amount)).toBe(expected);
});

test.each([
  ['9999', 'R$ 9.999'],
  ['773400', 'R$ 773 mil'],
  ['999500', 'R$ 1 mi'],
  ['2400000', 'R$ 2,4 mi'],
  ['999960000', 'R$ 1 bi'],
])('formatCompactMoney shows %j as %j', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});
