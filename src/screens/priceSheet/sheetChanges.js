// Builds the `SheetChange`s that the screens queue.
import {getClearedValues} from '../../offline/sheetProjection';
import {pickValues} from '../../utils/edits';
import {isPositive} from '../../utils/pricing/formulas';

// What a user can type on a line. A reused number must not bring back a removed line's values.
const BLANK_VALUES = Object.fromEntries(
  [
    'lot',
    'quantity',
    'estimated_unit_price',
    'catalog_item_id',
    'brand',
    'model',
    'unit_cost',
    'unit_freight',
    'unit_price',
    'discount_percent',
    'final_unit_price',
    'final_discount_percent',
    'result',
  ].map(name => [name, null]),
);

/** `previous` lets the server refuse to replace a value that the user has not seen. */
function buildLineEdit(line, values) {
  const changes = {...getClearedValues(line, values), ...values};
  const previous = Object.fromEntries(
    Object.keys(changes).map(name => [name, line[name] ?? null]),
  );
  return {item_number: line.item_number, ...changes, previous};
}

/** Gives each of `lines` the values of `getValues(line)`. */
export function buildLinesChange(lines, getValues) {
  const edits = lines.map(line => buildLineEdit(line, getValues(line)));
  return {edit: {lines: edits}};
}

export function buildUndo({edit}) {
  const lines = edit.lines.map(({item_number, previous, ...values}) => ({
    item_number,
    ...previous,
    previous: pickValues(values, Object.keys(previous)),
  }));
  return {edit: {lines}};
}

function buildPresenceEdit(lines, isRemoved) {
  return {
    lines: lines.map(({item_number}) => ({item_number, is_removed: isRemoved})),
  };
}

export function buildRemoval(lines) {
  return {edit: buildPresenceEdit(lines, true)};
}

/** Adds the tender's items or restores removed lines. `lines` show until the server answers. */
export function buildAddition(lines) {
  return {
    edit: buildPresenceEdit(lines, false),
    previews: Object.fromEntries(lines.map(line => [line.item_number, line])),
  };
}

/** Portals write zero for a value that they hide. */
function readNumber(value) {
  return isPositive(value) ? value : null;
}

/** @param {import('../../api/schema').NoticeItemResponse} item */
export function previewItemLine(item, sheet) {
  return {
    ...sheet.defaults,
    item_number: item.number,
    description: item.description,
    unit: item.unit,
    quantity: readNumber(item.quantity),
    estimated_unit_price: readNumber(item.unit_value),
  };
}

export function buildTypedLine(number, values, sheet) {
  const isReused = number < sheet.next_item_number;
  const lineEdit = {
    item_number: number,
    is_removed: false,
    // A teammate can have typed another line under the same new number.
    ...(isReused ? BLANK_VALUES : {previous: {description: null}}),
    ...values,
  };
  const preview = {...sheet.defaults, item_number: number, is_typed: true};
  return {edit: {lines: [lineEdit]}, previews: {[number]: preview}};
}
