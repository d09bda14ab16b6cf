// Converts the values of a price sheet to and from the text that users read and type.
import i18n from '../../locales';
import {formatUnitPrice, formatUnitPriceInput, parseMoney} from '../money';
import {formatQuantity} from '../numbers';
import {joinParts} from '../text';

const PERCENT_PATTERN = /^(\d{1,2})(?:[.,](\d{0,4}))?\s*%?$/;

function parsePercent(text) {
  const match = PERCENT_PATTERN.exec(text);
  return match
    ? {value: `${Number(match[1])}.${(match[2] ?? '').padEnd(2, '0')}`}
    : {error: i18n.t('priceSheet:validation.percent')};
}

function parseQuantity(text) {
  const {value, error} = parseMoney(text, {isUnitPrice: true});
  return error ? {error: i18n.t('priceSheet:validation.quantity')} : {value};
}

/** Formats "12.50" as 12,5%. */
export function formatRate(percent) {
  return `${formatQuantity(percent)}%`;
}

const MONEY = {
  parse: text => parseMoney(text, {isUnitPrice: true}),
  toInput: formatUnitPriceInput,
  format: formatUnitPrice,
};
const TOTAL = {...MONEY, parse: parseMoney};
const PERCENT = {
  parse: parsePercent,
  toInput: formatQuantity,
  format: formatRate,
};
const QUANTITY = {
  parse: parseQuantity,
  toInput: formatQuantity,
  format: formatQuantity,
};
const TEXT = {parse: value => ({value}), toInput: String, format: String};

const TYPES_BY_FIELD = {
  description: TEXT,
  unit: TEXT,
  lot: TEXT,
  brand: TEXT,
  model: TEXT,
  quantity: QUANTITY,
  estimated_unit_price: MONEY,
  unit_cost: MONEY,
  unit_freight: MONEY,
  tax_percent: PERCENT,
  margin_percent: PERCENT,
  unit_price: MONEY,
  discount_percent: PERCENT,
  final_unit_price: MONEY,
  final_discount_percent: PERCENT,
  final_total: TOTAL,
  awarded_quantity: QUANTITY,
  awarded_unit_price: MONEY,
};
// Fields that are chosen, and whose choices have a text each.
const CHOICE_FIELDS = [
  'is_removed',
  'result',
  'criterion',
  'price_decimals',
  'is_engineering',
  'accepts_portal_change',
  'dismisses_merged_values',
];

export function isMoneyField(name) {
  return [MONEY, TOTAL].includes(TYPES_BY_FIELD[name]);
}

export function isPercentField(name) {
  return TYPES_BY_FIELD[name] === PERCENT;
}

/** @returns {{value?: string | null, error?: string}} Null for blank text. */
export function parseValue(name, text) {
  const trimmedText = text.trim();
  return trimmedText ? TYPES_BY_FIELD[name].parse(trimmedText) : {value: null};
}

export function formatValueInput(name, value) {
  return value ? TYPES_BY_FIELD[name].toInput(value) : '';
}

export function formatValue(name, value) {
  return TYPES_BY_FIELD[name].format(value);
}

/** Returns the form values of the fields `names` of `record`. */
export function toTexts(record, names) {
  return Object.fromEntries(
    names.map(name => [name, formatValueInput(name, record[name])]),
  );
}

/** Returns the API values of the fields `names`. Invalid text gives null. */
export function parseTexts(texts, names) {
  return Object.fromEntries(
    names.map(name => [name, parseValue(name, texts[name]).value ?? null]),
  );
}

function describeValue(name, value) {
  const t = i18n.getFixedT(null, 'priceSheet');
  if (CHOICE_FIELDS.includes(name)) {
    return t(`choices.${name}.${value}`);
  }
  if (name === 'catalog_item_id') {
    return t(`choices.${name}.${Boolean(value)}`);
  }
  if (!(name in TYPES_BY_FIELD)) {
    return null;
  }
  const text = value ? formatValue(name, value) : t('blank');
  return `${t(`fields.${name}`)} ${text}`;
}

/** Lists the values of an edit, without the blank fields of a line that it adds. */
export function describeValues(values) {
  const isNewLine = values.is_removed === false;
  return joinParts(
    ...Object.entries(values)
      .filter(([name, value]) => !isNewLine || value || name === 'is_removed')
      .map(([name, value]) => describeValue(name, value)),
  );
}

/** Names a line by its `item_number`, a lot by its `name`, or else the settings. */
export function describeTarget({item_number: number, name}) {
  if (Number.isInteger(number)) {
    return i18n.t('priceSheet:item', {number});
  }
  return i18n.t(name ? 'priceSheet:lot' : 'priceSheet:rules.title', {name});
}
