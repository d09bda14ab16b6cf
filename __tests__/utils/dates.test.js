import {
  formatDate,
  formatDateTime,
  formatDay,
  formatRelativeTime,
  getDaysUntil,
  getToday,
} from '../../src/utils/dates';

// 22:30 on 14 January in Brasília.
beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-15T01:30:00Z')}));
afterEach(() => jest.useRealTimers());

test('today is the day in Brasília', () => {
  expect(getToday()).toBe('2027-01-14');
});

test('an instant is shown in Brasília time', () => {
  expect(formatDateTime('2027-01-18T12:00:00Z')).toBe('18 jan, 09:00');
});

test('a distant instant includes its year', () => {
  expect(formatDateTime('2028-01-18T12:00:00Z')).toBe('18 jan 2028, 09:00');
});

test.each([
  ['2026-12-30', '30 dez 2026'],
  ['2027-01-01T01:00:00Z', '31 dez 2026'],
  ['2027-12-31', '31 dez'],
])(
  'formatDay(%j) is %j, with the year only outside the current one',
  (value, expected) => {
    expect(formatDay(value)).toBe(expected);
  },
);

test('a date without a time keeps its day', () => {
  expect(formatDate('2027-03-01')).toBe('1 mar 2027');
});

test.each([
  ['2027-01-15T02:59:00Z', 0],
  ['2027-01-15T03:00:00Z', 1],
  ['2027-01-13', -1],
])('getDaysUntil(%j) is %i', (value, expected) => {
  expect(getDaysUntil(value)).toBe(expected);
});

test.each([
  ['2027-01-15T01:35:00Z', 'agora'],
  ['2027-01-15T01:26:00Z', 'há 4 min'],
  ['2027-01-14T22:00:00Z', 'há 3 h'],
  ['2027-01-14T01:00:00Z', 'há 1 dia'],
  ['2027-01-05T12:00:00Z', 'em 5 jan 2027'],
])('formatRelativeTime(%j) is %j', (value, expected) => {
  expect(formatRelativeTime(value)).toBe(expected);
});
