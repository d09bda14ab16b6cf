import {toBrasiliaTime} from '../../utils/dates';

const ROUND_STEP_FACTORS = [1, 2, 5, 10];
const MAX_STEP_COUNT = 3;
// One extreme price must not flatten the other months.
const MAX_RATIO_TO_TYPICAL_PRICE = 3;

function findRoundStep(minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return (
    magnitude * ROUND_STEP_FACTORS.find(factor => magnitude * factor >= minStep)
  );
}

/** Returns ascending round prices for the axis. An extreme price can exceed the last. */
export function getPriceTicks(series) {
  const medians = series
    .map(point => Number(point.median_price))
    .sort((a, b) => a - b);
  const typicalPrice = medians[Math.floor(medians.length / 2)];
  const min = Math.min(...series.map(point => point.lower_price));
  const max = Math.min(
    Math.max(...series.map(point => point.upper_price)),
    typicalPrice * MAX_RATIO_TO_TYPICAL_PRICE,
  );
  const step = findRoundStep((max - min || max) / MAX_STEP_COUNT);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from({length: lastIndex - firstIndex + 1}, (_, offset) =>
    Number(((firstIndex + offset) * step).toPrecision(12)),
  );
}

/** Returns each point's position from 0 to 1, leaving gaps for the months without awards. */
export function getMonthPositions(series) {
  const firstMonth = toBrasiliaTime(series[0].month);
  const offsets = series.map(({month}) =>
    Math.round(toBrasiliaTime(month).diff(firstMonth, 'months', true)),
  );
  return offsets.map(offset => offset / offsets[offsets.length - 1]);
}

export function findNearestIndex(values, target) {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
