const DURATION_PATTERN = /^P(\d+)([DWMY])$/;
const DURATION_UNITS = {D: 'day', W: 'week', M: 'month', Y: 'year'};
const WEEKS_AND_DAYS_PATTERN = /^P(\d+)W(\d+)D$/;

function parseDuration(duration) {
  // Google Play writes a ten-day trial as P1W3D.
  const [, weekCount, dayCount] = duration.match(WEEKS_AND_DAYS_PATTERN) ?? [];
  if (weekCount) {
    return {count: Number(weekCount) * 7 + Number(dayCount), unit: 'day'};
  }
  const [, count, designator] = duration.match(DURATION_PATTERN);
  return {count: Number(count), unit: DURATION_UNITS[designator]};
}

/** "por mês" for P1M. */
export function formatBillingPeriod(t, duration) {
  const {count, unit} = parseDuration(duration);
  return t(`billingPeriod.${unit}`, {count});
}

/** "14 dias" for P14D. */
export function formatDuration(t, duration) {
  const {count, unit} = parseDuration(duration);
  return t(`duration.${unit}`, {count});
}

/** The sentence that the stores require beside the purchase button. */
export function formatPlanTerms(t, {price, period, trialPeriod}) {
  const values = {price, period: formatBillingPeriod(t, period)};
  return trialPeriod
    ? t('terms.trial', {...values, trial: formatDuration(t, trialPeriod)})
    : t('terms.paid', values);
}
