import {
  formatDay,
  formatMonth,
  ISO_DATE_FORMAT,
  toBrasiliaTime,
} from '../../utils/dates';
import {countDays} from './periods';

const SEGMENT_COUNT = 12;
// Four dates with their years do not fit a small phone.
const LABEL_COUNT = 3;
const MAX_DAYS_WITH_DAY_LABELS = 90;

/** Returns `count` evenly spaced days, from the first of the period to the last. */
function sampleDays(dashboard, count) {
  const lastIndex = countDays(dashboard) - 1;
  return Array.from({length: count}, (_, index) =>
    toBrasiliaTime(dashboard.first_day)
      .add(Math.round((lastIndex * index) / (count - 1)), 'days')
      .format(ISO_DATE_FORMAT),
  );
}

/** Returns the value won so far at evenly spaced points, starting from zero. */
export function getCumulativeValues(dashboard) {
  const [, ...days] = sampleDays(dashboard, SEGMENT_COUNT + 1);
  const sumUntil = lastDay =>
    dashboard.daily_awarded_values
      .filter(({day}) => day <= lastDay)
      .reduce((sum, {value}) => sum + Number(value), 0);
  return [0, ...days.map(sumUntil)];
}

export function getAxisLabels(dashboard) {
  const dayCount = countDays(dashboard);
  // A range of one or two days has fewer labels.
  return [...new Set(sampleDays(dashboard, LABEL_COUNT))].map(day =>
    dayCount <= MAX_DAYS_WITH_DAY_LABELS
      ? formatDay(day)
      : `${formatMonth(day)} ${toBrasiliaTime(day).year()}`,
  );
}
