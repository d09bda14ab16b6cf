import Big from 'big.js';
import examples from '../../server/tests/price_sheets/examples.json';
import {projectSheet} from '../../src/offline/sheetProjection';
import {spreadBid} from '../../src/utils/pricing/adjustment';
import {computeTotal, sum} from '../../src/utils/pricing/formulas';
import {parseValue} from '../../src/utils/pricing/valueText';
import {buildSheet} from './fixtures';

test.each(examples)('$name, as on the server', ({expected, ...values}) => {
  expect(buildSheet(values)).toMatchObject(expected);
});

/** Returns a seeded generator of integers from 1 to `max`. */
function createRandom(seed) {
  let state = seed;
  return max => {
    state = (state * 48271) % 2147483647;
    return (state % max) + 1;
  };
}

test('an adjusted lot never exceeds its bid or a cap', () => {
  const getInteger = createRandom(1);
  const getAmount = (max, decimals) => `${getInteger(max)}e-${decimals}`;
  const violations = [];

  for (let run = 0; run < 500; run += 1) {
    const items = Array.from({length: getInteger(8)}, (_, number) => ({
      number,
      quantity: getAmount(5000, getInteger(3) - 1),
      cap: getAmount(100_000, getInteger(3) + 1),
      isPinned: getInteger(5) === 1,
    }));
    const bid = getAmount(10 ** getInteger(9), 2);
    const prices = spreadBid(items, bid, getInteger(3) + 1);
    const total = sum(
      items.map(item => computeTotal(item.quantity, prices.get(item.number))),
    );
    const isAboveCap = item => new Big(prices.get(item.number)).gt(item.cap);
    if (total.gt(bid) || items.some(isAboveCap)) {
      violations.push({items, bid});
    }
  }

  expect(violations).toEqual([]);
});

test('a total is exact where a float is not', () => {
  expect(computeTotal('100', '1.15')).toBe('115.00');
});

test('an edit keeps the identity of the lines that it does not affect', () => {
  const sheet = buildSheet({lines: [{item_number: 1}, {item_number: 2}]});
  const edit = {lines: [{item_number: 1, unit_price: '5.00'}]};

  expect(projectSheet(sheet, [{edit}]).lines[1]).toBe(sheet.lines[1]);
});

test('removing a line from a lot spreads its bid over the other lines', () => {
  const sheet = buildSheet({
    lines: [
      {item_number: 1, lot: '1', quantity: '10', unit_price: '10.00'},
      {item_number: 2, lot: '1', quantity: '10', unit_price: '10.00'},
    ],
    lots: [{name: '1', final_total: '90.00'}],
  });
  const edit = {lines: [{item_number: 2, is_removed: true}]};

  expect(projectSheet(sheet, [{edit}]).lines).toMatchObject([{price: '9.00'}]);
});

test.each([
  ['tax_percent', '8,5', '8.50'],
  ['tax_percent', '8.125 %', '8.125'],
  ['tax_percent', '100', undefined],
  ['quantity', '1.200', '1200.00'],
  ['quantity', 'dez', undefined],
  ['unit_price', 'R$ 0,1275', '0.1275'],
  ['final_total', '10,123', undefined],
  ['unit_cost', ' ', null],
])('%s typed as "%s" is read as %s', (name, text, expectedValue) => {
  expect(parseValue(name, text).value).toBe(expectedValue);
});
