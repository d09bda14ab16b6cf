const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;
const MAX_BADGE_COUNT = 99;
// Portals send quantities with up to four decimal places.
const MAX_QUANTITY_FRACTION_DIGITS = 4;

/** Formats with Brazilian separators, without depending on Hermes's `Intl`. */
export function formatDecimal(value, fractionDigits) {
  const [integer, fraction] = Number(value).toFixed(fractionDigits).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, '.');
  return fraction ? `${groupedInteger},${fraction}` : groupedInteger;
}

/** Formats with one fraction digit, omitted when it is zero. */
export function formatShortDecimal(value) {
  return formatDecimal(value, 1).replace(/,0$/, '');
}

export function formatCount(count) {
  return formatDecimal(count, 0);
}

/** Omits trailing zeros, as in 1.200 and 0,5. */
export function formatQuantity(quantity) {
  return formatDecimal(quantity, MAX_QUANTITY_FRACTION_DIGITS).replace(
    /,?0{1,4}$/,
    '',
  );
}

export function formatQuantityAndUnit({quantity, unit}) {
  return [quantity && formatQuantity(quantity), unit].filter(Boolean).join(' ');
}

/** Formats 0.254 as 25%. */
export function formatPercent(fraction) {
  return `${formatCount(Math.round(fraction * 100))}%`;
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function formatFileSize(sizeBytes) {
  if (sizeBytes >= BYTES_PER_MB) {
    return `${formatShortDecimal(sizeBytes / BYTES_PER_MB)} MB`;
  }
  return `${formatCount(Math.ceil(sizeBytes / BYTES_PER_KB))} KB`;
}
