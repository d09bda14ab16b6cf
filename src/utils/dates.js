import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import i18n from '../locales';

const TIME_ZONE = 'America/Sao_Paulo';
const MAX_RELATIVE_DAYS = 6;

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Accepts an instant or a `YYYY-MM-DD` date, and defaults to now. */
export function toBrasiliaTime(value = Date.now()) {
  return moment.tz(value, TIME_ZONE);
}

export function getToday() {
  return toBrasiliaTime().format(ISO_DATE_FORMAT);
}

/** Returns the `YYYY-MM-DD` date of `instant` in Brasília, or null. */
export function toDay(instant) {
  return instant ? toBrasiliaTime(instant).format(ISO_DATE_FORMAT) : null;
}

/** Joins a date and an `HH:mm` time in Brasília. Returns null without `day`. */
export function toInstant(day, time) {
  return day ? toBrasiliaTime(`${day} ${time}`).toISOString() : null;
}

/** Counts calendar days: 0 for today, negative for the past. */
export function getDaysUntil(value) {
  const today = toBrasiliaTime().startOf('day');
  return toBrasiliaTime(value).startOf('day').diff(today, 'days');
}

export function formatMonth(value) {
  return i18n.t(`dates.months.${toBrasiliaTime(value).month()}`);
}

function formatDayAndMonth(value) {
  return `${toBrasiliaTime(value).date()} ${formatMonth(value)}`;
}

export function formatDate(value) {
  return `${formatDayAndMonth(value)} ${toBrasiliaTime(value).year()}`;
}

/** Omits the year when it is the current one. */
export function formatDay(value) {
  return toBrasiliaTime(value).year() === toBrasiliaTime().year()
    ? formatDayAndMonth(value)
    : formatDate(value);
}

export function formatTime(value) {
  return toBrasiliaTime(value).format('HH:mm');
}

export function formatDateTime(value) {
  return `${formatDay(value)}, ${formatTime(value)}`;
}

export function formatRelativeTime(value) {
  const elapsed = moment.duration(toBrasiliaTime().diff(toBrasiliaTime(value)));
  if (Math.floor(elapsed.asDays()) > MAX_RELATIVE_DAYS) {
    return i18n.t('dates.onDate', {date: formatDate(value)});
  }
  const unit = ['days', 'hours', 'minutes'].find(name => elapsed.as(name) >= 1);
  if (!unit) {
    return i18n.t('dates.justNow');
  }
  return i18n.t(`dates.ago.${unit}`, {count: Math.floor(elapsed.as(unit))});
}
