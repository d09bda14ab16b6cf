import i18n from '../locales';
import {formatCount, formatDecimal, formatShortDecimal} from './numbers';

const MAX_INTEGER_DIGITS = 12;
const MAX_UNIT_PRICE_FRACTION_DIGITS = 4;
const BRAZILIAN_AMOUNT = /^([1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,(\d*))?$/;
// Some keypads offer only a point. Before one or two digits, or after a lone zero,
// it cannot be a thousands separator.
const POINT_DECIMAL_AMOUNT = /^(\d+)\.(\d{1,2})$/;
const POINT_DECIMAL_FRACTION = /^(0)\.(\d+)$/;

function formatAmount(amount, formatNumber) {
  if (amount === null || amount === undefined) {
    return i18n.t('notInformed');
  }
  return `R$ ${formatNumber(Number(amount))}`;
}

function abbreviateNumber(value) {
  // Each threshold is the lowest value that the next smaller unit rounds to 1,000.
  if (value >= 999.95e6) {
    return i18n.t('money.billions', {value: formatShortDecimal(value / 1e9)});
  }
  if (value >= 999.5e3) {
    return i18n.t('money.millions', {value: formatShortDecimal(value / 1e6)});
  }
  if (value >= 1e4) {
    return i18n.t('money.thousands', {value: formatCount(value / 1e3)});
  }
  return formatCount(value);
}

export function formatMoney(amount) {
  return formatAmount(amount, value => formatDecimal(value, 2));
}

export function formatWholeMoney(amount) {
  return formatAmount(amount, value =>
    formatDecimal(value, value > 0 && value < 1 ? 2 : 0),
  );
}

export function formatCompactMoney(amount) {
  return formatAmount(amount, abbreviateNumber);
}

export function formatMoneyInput(amount) {
  return (amount ?? '') === '' ? '' : formatDecimal(amount, 2);
}

/** A unit price has from two to four fraction digits, as in 0,035. */
export function formatUnitPriceInput(amount) {
  return (amount ?? '') === ''
    ? ''
    : formatDecimal(amount, MAX_UNIT_PRICE_FRACTION_DIGITS).replace(
        /0{1,2}$/,
        '',
      );
}

export function formatUnitPrice(amount) {
  return formatAmount(amount, formatUnitPriceInput);
}

/**
 * Reads an amount as Brazilians type it.
 *
 * @returns {{value?: string | null, error?: string}} A decimal string (null for
 *   blank text), or a message for the user.
 */
export function parseMoney(text, {isUnitPrice} = {}) {
  const amountText = (text ?? '').replace(/^\s*R\$/i, '').trim();
  if (amountText === '') {
    return {value: null};
  }
  const match =
    BRAZILIAN_AMOUNT.exec(amountText) ??
    POINT_DECIMAL_AMOUNT.exec(amountText) ??
    POINT_DECIMAL_FRACTION.exec(amountText);
  const maxFractionDigits = isUnitPrice ? MAX_UNIT_PRICE_FRACTION_DIGITS : 2;
  if (!match || match[2]?.length > maxFractionDigits) {
    const isAmbiguous = /^\d[\d.,]*$/.test(amountText);
    return {error: i18n.t(isAmbiguous ? 'money.ambiguous' : 'money.invalid')};
  }
  const integer = match[1].replace(/\./g, '').replace(/^0+(?=\d)/, '');
  if (integer.length > MAX_INTEGER_DIGITS) {
    return {error: i18n.t('money.tooLarge')};
  }
  return {value: `${integer}.${(match[2] ?? '').padEnd(2, '0')}`};
}
