import i18n from '../../locales';
import {
  formatDay,
  formatMonth,
  getToday,
  toBrasiliaTime,
} from '../../utils/dates';

/**
 * A period is the API's query parameters.
 *
 * @typedef {{period: string} | {month: string} | {first_day: string, last_day: string}} Period
 */

const MONTH_FORMAT = 'YYYY-MM';

export const ROLLING_PERIODS = ['30d', '90d', '12m'];
// The server's limit of five years.
export const MAX_DAY_COUNT = 1827;

/** Returns `count` months as `YYYY-MM`, from the current one backwards. */
export function listRecentMonths(count) {
  return Array.from({length: count}, (_, index) =>
    toBrasiliaTime().subtract(index, 'months').format(MONTH_FORMAT),
  );
}

export function countDays({first_day, last_day}) {
  return toBrasiliaTime(last_day).diff(toBrasiliaTime(first_day), 'days') + 1;
}

/** @param {Period} period */
export function isPastPeriod({month, last_day}) {
  return month
    ? month < toBrasiliaTime().format(MONTH_FORMAT)
    : Boolean(last_day) && last_day < getToday();
}

/** @param {Period} period */
export function formatPeriod({period, month, first_day, last_day}) {
  if (period) {
    const length = i18n.t(`dashboard:periods.${period}`);
    return i18n.t('dashboard:lastPeriod', {period: length});
  }
  if (month) {
    return `${formatMonth(month)} ${toBrasiliaTime(month).year()}`;
  }
  return [...new Set([first_day, last_day])].map(formatDay).join(' – ');
}

/** Returns the part of a file's name that identifies `period`. */
export function formatFilePeriod({period, month, first_day, last_day}) {
  return period
    ? `${period}-${getToday()}`
    : (month ?? `${first_day}-${last_day}`);
}
