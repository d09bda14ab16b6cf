// The formulas of one line, as in the server's price_sheets/pricing.py. They take decimal
// strings or `Big` values.
import Big from 'big.js';

export const MIN_DECIMALS = 2;
const MAX_DECIMALS = 4;
const ZERO = new Big(0);
const HUNDRED = new Big(100);
// A constructor of its own, because a division takes its precision from the constructor.
const Dividend = Big();

export function divide(dividend, divisor, decimals, rounding = Big.roundDown) {
  Dividend.DP = decimals;
  Dividend.RM = rounding;
  return new Dividend(dividend).div(divisor);
}

export function truncate(value, decimals) {
  return new Big(value).round(decimals, Big.roundDown);
}

export function sum(values) {
  return values.reduce(
    (total, value) => (value ? total.plus(value) : total),
    ZERO,
  );
}

export function findMinimum(values) {
  return values
    .filter(Boolean)
    .map(value => new Big(value))
    .reduce((lowest, value) => (value.lt(lowest) ? value : lowest));
}

export function isPositive(value) {
  return Boolean(value) && ZERO.lt(value);
}

export function countDecimals(value) {
  return new Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/** Returns the API's format of an amount: from two to four decimals. */
export function toAmount(value) {
  const amount = truncate(value, MAX_DECIMALS);
  return amount.toFixed(Math.max(MIN_DECIMALS, countDecimals(amount)));
}

/** Returns the decimals of a computed price: the tender's `limit`, or what `prices` need. */
export function chooseDecimals(limit, prices) {
  const hasExtraDecimals = price =>
    price && countDecimals(price) > MIN_DECIMALS;
  return limit ?? (prices.some(hasExtraDecimals) ? MAX_DECIMALS : MIN_DECIMALS);
}

/** Returns 100 less each of `percents`, which can be null. */
export function getRemainingPercent(...percents) {
  return HUNDRED.minus(sum(percents));
}

export function deductPercent(amount, percent) {
  return getRemainingPercent(percent).times(amount).times('0.01');
}

/** Fractions of a centavo are discarded. Null if a factor is. */
export function computeTotal(quantity, unitPrice) {
  return quantity && unitPrice
    ? new Big(quantity).times(unitPrice).toFixed(MIN_DECIMALS, Big.roundDown)
    : null;
}

/** Returns the lowest price that leaves `cost` after `percents` of it are taken. */
export function computeMinimumPrice(cost, percents, decimals) {
  const divisor = getRemainingPercent(...percents);
  return divisor.gt(0)
    ? toAmount(divide(HUNDRED.times(cost), divisor, decimals, Big.roundUp))
    : null;
}

export function applyDiscount(referencePrice, percent, decimals) {
  const price = deductPercent(referencePrice, percent);
  return toAmount(truncate(price, decimals ?? MAX_DECIMALS));
}

/** Returns 0 if `minimumPrice` is above `referencePrice`, and null without either. */
export function computeMaximumDiscount(referencePrice, minimumPrice) {
  if (!isPositive(referencePrice) || !minimumPrice) {
    return null;
  }
  const difference = new Big(referencePrice).minus(minimumPrice);
  return toAmount(
    difference.gt(0)
      ? divide(difference.times(100), referencePrice, MIN_DECIMALS)
      : ZERO,
  );
}

export function computePercent(part, whole) {
  return part && isPositive(whole)
    ? toAmount(
        divide(HUNDRED.times(part), whole, MIN_DECIMALS, Big.roundHalfUp),
      )
    : null;
}
