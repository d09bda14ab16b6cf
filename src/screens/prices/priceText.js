import i18n from '../../locales';
import {formatCnpj} from '../../utils/cnpj';
import {formatMonth, toBrasiliaTime} from '../../utils/dates';
import {
  formatMoney,
  formatUnitPrice,
  formatWholeMoney,
} from '../../utils/money';
import {formatPercent} from '../../utils/numbers';

const SIGNIFICANT_DIGIT_COUNT = 3;
const MIN_WHOLE_PRICE = 1000;
const MIN_SHOWN_ADJUSTMENT = 0.02;
// Further apart, the estimate is a placeholder or belongs to another pack size.
const MAX_ESTIMATE_RATIO = 10;

/** A statistic has no cents from R$ 1.000, and three significant digits under R$ 1. */
export function formatRoundedPrice(price) {
  if (price >= MIN_WHOLE_PRICE) {
    return formatWholeMoney(price);
  }
  return price >= 1
    ? formatMoney(price)
    : formatUnitPrice(Number(price).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function formatPriceRange({lower_price: lower, upper_price: upper}) {
  return i18n.t('prices:range', {
    lower: formatRoundedPrice(lower),
    upper: formatRoundedPrice(upper),
  });
}

/** Returns null unless `award` is a comparable whose price was noticeably adjusted. */
export function formatAdjustedPrice({price, adjusted_price: adjusted = price}) {
  return Math.abs(adjusted / price - 1) >= MIN_SHOWN_ADJUSTMENT
    ? formatRoundedPrice(adjusted)
    : null;
}

export function formatMonthAndYear(date) {
  return `${formatMonth(date)} ${toBrasiliaTime(date).year()}`;
}

/** Falls back to the CNPJ, since the name of a sole trader is not stored. */
export function formatPartyName({name, cnpj}) {
  return name ?? (cnpj ? `CNPJ ${formatCnpj(cnpj)}` : null);
}

/** Returns null without a plausible estimate. */
export function describeEstimateGap(price, estimate) {
  const ratio = price / estimate;
  if (!estimate || Math.max(ratio, 1 / ratio) > MAX_ESTIMATE_RATIO) {
    return null;
  }
  const gap = ratio - 1;
  if (Math.round(Math.abs(gap) * 100) === 0) {
    return i18n.t('prices:gap.none');
  }
  return i18n.t(gap < 0 ? 'prices:gap.below' : 'prices:gap.above', {
    percent: formatPercent(Math.abs(gap)),
  });
}

/** Portals' descriptions have line breaks, which would waste the lines of a preview. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function getSupplier(award) {
  return {name: award.supplier_name, cnpj: award.supplier_cnpj};
}

export function getBuyer(award) {
  return {name: award.buyer_name, cnpj: award.buyer_cnpj};
}
