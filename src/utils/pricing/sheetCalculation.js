// Derives a sheet's lots and totals, as the server's price_sheets/calculation.py.
import {spreadBid} from './adjustment';
import {
  applyDiscount,
  chooseDecimals,
  computePercent,
  computeTotal,
  findMinimum,
  isPositive,
  sum,
  toAmount,
} from './formulas';
import {calculateLine, computeOwnPrices, hasFinalBid} from './lineCalculation';

/** Maps each lot's name to its lines, in the order of the lots' first lines. */
export function groupByLot(lines) {
  const linesByLot = new Map();
  for (const line of lines.filter(({lot}) => lot)) {
    if (!linesByLot.has(line.lot)) {
      linesByLot.set(line.lot, []);
    }
    linesByLot.get(line.lot).push(line);
  }
  return linesByLot;
}

export function listActiveLines(lines) {
  return lines.filter(line => !line.is_cancelled);
}

export function hasLotBid(lot) {
  return Boolean(lot?.final_total || lot?.final_discount_percent);
}

function sumField(lines, name) {
  return toAmount(sum(lines.map(line => line[name])));
}

/** Returns the total of `lines` at the price in `name`, or null if a line lacks it. */
function sumAtPrice(lines, name) {
  return lines.length > 0 && lines.every(line => line.quantity && line[name])
    ? toAmount(sum(lines.map(line => computeTotal(line.quantity, line[name]))))
    : null;
}

function sumLines(lines) {
  const pricedCount = lines.filter(line => line.total).length;
  const costedLines = lines.filter(line => line.profit);
  const profit =
    costedLines.length > 0 ? sumField(costedLines, 'profit') : null;
  return {
    line_count: lines.length,
    priced_line_count: pricedCount,
    estimated_total: sumAtPrice(lines, 'estimated_unit_price'),
    minimum_total: sumAtPrice(lines, 'minimum_price'),
    break_even_total: sumAtPrice(lines, 'break_even_price'),
    initial_total: sumField(lines, 'initial_total'),
    total: sumField(lines, 'total'),
    profit,
    profit_percent: computePercent(profit, sumField(costedLines, 'total')),
    uncosted_line_count: pricedCount - costedLines.length,
    warning_line_count: lines.filter(line => line.warnings.length > 0).length,
    awarded_total: sumField(lines, 'awarded_total'),
  };
}

function spreadFinalTotal(lines, finalTotal, settings) {
  const items = lines
    .map(line => ({...line, ...computeOwnPrices(line, settings)}))
    .filter(line => line.quantity && isPositive(line.price))
    .map(line => ({
      number: line.item_number,
      quantity: line.quantity,
      cap: findMinimum(
        [line.price, line.initial_price, line.estimated_unit_price].filter(
          isPositive,
        ),
      ),
      isPinned: hasFinalBid(line),
    }));
  const typedPrices = lines.flatMap(line => [
    line.estimated_unit_price,
    line.unit_price,
    line.final_unit_price,
  ]);
  const decimals = chooseDecimals(settings.price_decimals, typedPrices);
  return spreadBid(items, finalTotal, decimals);
}

/** Returns `[item number, price]` for each line whose price the lot's `bid` sets. */
function listLotPrices(lines, bid, settings) {
  if (bid?.final_discount_percent) {
    return lines
      .filter(line => line.estimated_unit_price)
      .map(line => [
        line.item_number,
        applyDiscount(
          line.estimated_unit_price,
          bid.final_discount_percent,
          settings.price_decimals,
        ),
      ]);
  }
  return bid?.final_total
    ? [...spreadFinalTotal(lines, bid.final_total, settings)]
    : [];
}

function summarizeLot(name, lines, bid) {
  const {final_total = null, final_discount_percent = null} = bid ?? {};
  const totals = sumLines(lines);
  return {
    name,
    final_total,
    final_discount_percent,
    totals,
    remainder: final_total && toAmount(sum([final_total]).minus(totals.total)),
  };
}

/**
 * Returns `sheet` with its derived fields. A line for which `isStale` is false keeps its
 * identity, so that its row does not render again. If one line of a lot with a final bid
 * is stale, all of them must be.
 *
 * @param {import('../../api/schema').SheetResponse} sheet
 */
export function calculateSheet(sheet, isStale = () => true) {
  const {settings} = sheet;
  const bids = new Map(sheet.lots.map(lot => [lot.name, lot]));
  const staleLots = groupByLot(listActiveLines(sheet.lines.filter(isStale)));
  const lotPrices = new Map(
    [...staleLots].flatMap(([name, lotLines]) =>
      listLotPrices(lotLines, bids.get(name), settings),
    ),
  );
  const lines = sheet.lines.map(line =>
    isStale(line)
      ? calculateLine(line, settings, lotPrices.get(line.item_number))
      : line,
  );
  const activeLines = listActiveLines(lines);
  const lots = [...groupByLot(activeLines)].map(([name, lotLines]) =>
    summarizeLot(name, lotLines, bids.get(name)),
  );
  return {
    ...sheet,
    lines,
    lots,
    totals: sumLines(activeLines),
    has_final_bid:
      lots.some(hasLotBid) ||
      lines.some(line => line.price && hasFinalBid(line)),
  };
}
