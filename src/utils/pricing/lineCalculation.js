// Derives a line's prices, totals and warnings, as the server's price_sheets/calculation.py.
import Big from 'big.js';
import {
  applyDiscount,
  chooseDecimals,
  computeMaximumDiscount,
  computeMinimumPrice,
  computePercent,
  computeTotal,
  countDecimals,
  deductPercent,
  getRemainingPercent,
  isPositive,
  MIN_DECIMALS,
  sum,
  toAmount,
} from './formulas';

// Shares of the estimate: IN SEGES 73/2022 art. 34, and Lei 14.133/2021 art. 59 §§4-5.
const UNENFORCEABLE_SHARE = '0.5';
const ENGINEERING_UNENFORCEABLE_SHARE = '0.75';
const ENGINEERING_GUARANTEE_SHARE = '0.85';

const CANCELLED_VALUES = {
  minimum_price: null,
  break_even_price: null,
  maximum_discount_percent: null,
  initial_price: null,
  initial_total: null,
  price: null,
  total: null,
  profit: null,
  profit_percent: null,
  awarded_total: null,
  warnings: ['item_cancelled'],
};

function getCost(line) {
  return line.unit_cost ? sum([line.unit_cost, line.unit_freight]) : null;
}

function getPrice(line, unitPrice, discount, limit) {
  return !unitPrice && discount && line.estimated_unit_price
    ? applyDiscount(line.estimated_unit_price, discount, limit)
    : (unitPrice ?? null);
}

export function hasFinalBid(line) {
  return Boolean(line.final_unit_price || line.final_discount_percent);
}

/** The prices before the bid for the line's lot is applied. */
export function computeOwnPrices(line, {price_decimals: limit}) {
  const initialPrice = getPrice(
    line,
    line.unit_price,
    line.discount_percent,
    limit,
  );
  const finalPrice = getPrice(
    line,
    line.final_unit_price,
    line.final_discount_percent,
    limit,
  );
  return {initial_price: initialPrice, price: finalPrice ?? initialPrice};
}

function computeFloors(line, {price_decimals: limit}) {
  const {estimated_unit_price: estimate, tax_percent: tax} = line;
  const cost = getCost(line);
  const decimals = chooseDecimals(limit, [estimate, line.unit_price]);
  const minimumPrice =
    cost && computeMinimumPrice(cost, [tax, line.margin_percent], decimals);
  return {
    break_even_price: cost && computeMinimumPrice(cost, [tax], decimals),
    minimum_price: minimumPrice,
    maximum_discount_percent: computeMaximumDiscount(estimate, minimumPrice),
  };
}

function computeProfit(line, total) {
  const cost = getCost(line);
  if (!total || !cost) {
    return null;
  }
  const profit = deductPercent(total, line.tax_percent).minus(
    cost.times(line.quantity),
  );
  return toAmount(profit.round(MIN_DECIMALS, Big.roundHalfUp));
}

/** The result that a member recorded or, without one, the portal's. */
export function getResult(line) {
  return line.result ?? line.portal_result?.result ?? null;
}

/** True if a member recorded another result or awarded total than the portal published. */
export function contradictsPortal({
  result,
  awarded_total,
  portal_result: portal,
}) {
  return Boolean(
    result &&
    portal &&
    (result !== portal.result ||
      Number(awarded_total ?? 0) !== Number(portal.awarded_total ?? 0)),
  );
}

/** The quantity and price that count for a won line until a member types others. */
export function getDefaultAward({portal_result: portal, quantity, price}) {
  return portal?.result === 'won'
    ? {quantity: portal.awarded_quantity, price: portal.awarded_unit_price}
    : {quantity, price};
}

function computeAwardedTotal(line) {
  if (getResult(line) !== 'won') {
    return null;
  }
  const hasTypedAward =
    line.result && (line.awarded_quantity || line.awarded_unit_price);
  if (line.portal_result?.result === 'won' && !hasTypedAward) {
    return line.portal_result.awarded_total;
  }
  const {quantity, price} = getDefaultAward(line);
  return computeTotal(
    line.awarded_quantity ?? quantity,
    line.awarded_unit_price ?? price,
  );
}

function findItemWarnings(line) {
  const hasDiscount = line.discount_percent || line.final_discount_percent;
  return [
    line.portal_change && 'item_changed',
    line.merged_values && 'merged_values',
    !line.quantity && 'missing_quantity',
    hasDiscount && !line.estimated_unit_price && 'missing_estimate',
  ];
}

function findCostWarning(price, line) {
  const cost = getCost(line);
  const isBelowCostAfter = (...percents) =>
    price.times(getRemainingPercent(...percents)).lt(cost.times(100));
  if (cost && isBelowCostAfter(line.tax_percent)) {
    return 'below_cost';
  }
  return (
    cost &&
    isBelowCostAfter(line.tax_percent, line.margin_percent) &&
    'below_minimum'
  );
}

function findLowPriceWarning(price, estimate, {is_engineering: isEngineering}) {
  const isBelow = share => estimate && price.lt(new Big(estimate).times(share));
  const share = isEngineering
    ? ENGINEERING_UNENFORCEABLE_SHARE
    : UNENFORCEABLE_SHARE;
  if (price.eq(0) || isBelow(share)) {
    return 'possibly_unenforceable';
  }
  return (
    isEngineering && isBelow(ENGINEERING_GUARANTEE_SHARE) && 'extra_guarantee'
  );
}

function findPriceWarnings(line, settings) {
  if (!line.price) {
    return [];
  }
  const {estimated_unit_price: estimate, initial_price: initialPrice} = line;
  const price = new Big(line.price);
  const limit = settings.price_decimals;
  return [
    estimate && price.gt(estimate) && 'above_estimate',
    isPositive(initialPrice) && price.gt(initialPrice) && 'above_initial_price',
    findCostWarning(price, line),
    findLowPriceWarning(price, estimate, settings),
    limit && countDecimals(price) > limit && 'too_many_decimals',
  ];
}

/** Returns `values` with their derived fields. `lotPrice` comes from the bid for their lot. */
export function calculateLine(values, settings, lotPrice) {
  if (values.is_cancelled) {
    return {...values, ...CANCELLED_VALUES};
  }
  const line = {...values, ...computeOwnPrices(values, settings)};
  line.price = lotPrice ?? line.price;
  const total = computeTotal(line.quantity, line.price);
  const profit = computeProfit(line, total);
  return {
    ...line,
    ...computeFloors(line, settings),
    initial_total: computeTotal(line.quantity, line.initial_price),
    total,
    profit,
    profit_percent: computePercent(profit, total),
    awarded_total: computeAwardedTotal(line),
    warnings: [
      ...findItemWarnings(line),
      ...findPriceWarnings(line, settings),
    ].filter(Boolean),
  };
}
