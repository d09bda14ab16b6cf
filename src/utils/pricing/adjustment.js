// Spreads a lot's final bid over its unit prices, as the server's price_sheets/adjustment.py.
import Big from 'big.js';
import {
  computeTotal,
  divide,
  findMinimum,
  sum,
  toAmount,
  truncate,
} from './formulas';

function sumTotals(items, getPrice) {
  return sum(items.map(item => item.quantity.times(getPrice(item))));
}

/** Scales the caps down to `bid`, and returns what truncation left to the largest quantities. */
function reducePrices(items, bid, decimals) {
  const cappedTotal = sumTotals(items, item => item.cap);
  const divisor = cappedTotal.gt(bid) ? cappedTotal : bid;
  const prices = new Map(
    items.map(item => [item, divide(item.cap.times(bid), divisor, decimals)]),
  );
  let remainder = bid.minus(sumTotals(items, item => prices.get(item)));
  const sortedItems = [...items].sort(
    (first, second) =>
      second.quantity.cmp(first.quantity) || first.number - second.number,
  );
  for (const item of sortedItems) {
    const increase = findMinimum([
      item.cap.minus(prices.get(item)),
      divide(remainder, item.quantity, decimals),
    ]);
    prices.set(item, prices.get(item).plus(increase));
    remainder = remainder.minus(increase.times(item.quantity));
  }
  return prices;
}

/** Keeps `fixedPrices` unless they take the whole bid, and reduces the other items. */
function reduceUnfixedPrices(items, fixedPrices, bid, decimals) {
  const available = bid.minus(
    sumTotals([...fixedPrices.keys()], item => fixedPrices.get(item)),
  );
  if (available.lte(0)) {
    return reducePrices(items, bid, decimals);
  }
  const freeItems = items.filter(item => !fixedPrices.has(item));
  const prices = reducePrices(freeItems, available, decimals);
  // An agency rejects a price of zero, and with it the lot.
  const lowestPrices = freeItems
    .filter(item => prices.get(item).eq(0) && item.cap.gt(0))
    .map(item => [item, new Big(`1e-${decimals}`)]);
  return lowestPrices.length > 0
    ? reduceUnfixedPrices(
        items,
        new Map([...fixedPrices, ...lowestPrices]),
        bid,
        decimals,
      )
    : new Map([...fixedPrices, ...prices]);
}

/**
 * Maps each item's number to its unit price. None exceeds its cap, and their totals
 * never exceed `bid`. A pinned item is reduced only if the others cannot be.
 *
 * @param {{number: number, quantity: string, cap: string, isPinned: boolean}[]} lotItems
 */
export function spreadBid(lotItems, bid, decimals) {
  const items = lotItems.map(item => ({
    ...item,
    quantity: new Big(item.quantity),
    cap: truncate(item.cap, decimals),
  }));
  const indexCaps = someItems =>
    new Map(someItems.map(item => [item, item.cap]));
  const cappedTotal = sum(
    items.map(item => computeTotal(item.quantity, item.cap)),
  );
  const pinnedPrices = indexCaps(items.filter(item => item.isPinned));
  const prices = cappedTotal.lte(bid)
    ? indexCaps(items)
    : reduceUnfixedPrices(items, pinnedPrices, new Big(bid), decimals);
  return new Map(items.map(item => [item.number, toAmount(prices.get(item))]));
}
