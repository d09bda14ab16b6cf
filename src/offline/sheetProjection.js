// Pure functions that compute a price sheet as it will be once the server has the queued edits.
import {isPositive} from '../utils/pricing/formulas';
import {calculateSheet, hasLotBid} from '../utils/pricing/sheetCalculation';
import {FINAL_STAGES} from '../utils/stages';

/**
 * @typedef {object} SheetChange
 * @property {import('../api/schema').SheetEdit} edit
 * @property {Record<number, object>} [previews] By item number, the values that the
 *   server is expected to fill in: a new line, or a product's name and cost.
 */

// Setting the first field of a pair clears the second.
const ALTERNATIVE_FIELDS = [
  ['unit_price', 'discount_percent'],
  ['final_unit_price', 'final_discount_percent'],
  ['final_total', 'final_discount_percent'],
].flatMap(([first, second]) => [
  [first, second],
  [second, first],
]);
const RESULT_FIELDS = ['result', 'awarded_quantity', 'awarded_unit_price'];
const STAGES_THAT_NEED_BID = ['submitted', ...FINAL_STAGES];

/** Returns the fields of `record` that the server clears when it stores `values`. */
export function getClearedValues(record, values) {
  const names = ALTERNATIVE_FIELDS.filter(([name]) => values[name]).map(
    ([, alternative]) => alternative,
  );
  if ('result' in values && values.result !== 'won') {
    names.push('awarded_quantity', 'awarded_unit_price');
  }
  return Object.fromEntries(
    names.filter(name => record?.[name]).map(name => [name, null]),
  );
}

/** Applies the edit of a line, a lot or the settings. */
export function applyEdit(record, edit) {
  const {
    previous,
    accepts_portal_change: acceptsPortalChange,
    dismisses_merged_values: dismissesMergedValues,
    ...values
  } = edit;
  return {
    ...record,
    ...(acceptsPortalChange && {...record.portal_change, portal_change: null}),
    ...(dismissesMergedValues && {merged_values: null}),
    ...getClearedValues(record, values),
    ...values,
  };
}

function indexLines(lines) {
  return new Map(lines.map(line => [line.item_number, line]));
}

function listLines(linesByNumber) {
  return [...linesByNumber.values()]
    .filter(line => !line.is_removed)
    .sort((first, second) => first.item_number - second.item_number);
}

/** @param {SheetChange[]} changes */
export function projectSheet(sheet, changes) {
  if (changes.length === 0) {
    return sheet;
  }
  let {settings, next_item_number: nextNumber} = sheet;
  const lines = indexLines(sheet.lines);
  const bids = new Map(sheet.lots.map(lot => [lot.name, lot]));
  const adjustedLots = new Set();

  for (const {edit, previews} of changes) {
    settings = edit.settings ? applyEdit(settings, edit.settings) : settings;
    for (const lineEdit of edit.lines ?? []) {
      const number = lineEdit.item_number;
      const oldLine = {...lines.get(number), ...previews?.[number]};
      // Without a number, a teammate removed the line, and the server will refuse the edit.
      if ('item_number' in oldLine) {
        const line = {...applyEdit(oldLine, lineEdit), isPending: true};
        lines.set(number, line);
        nextNumber = Math.max(nextNumber, number + 1);
        [oldLine.lot, line.lot]
          .filter(name => hasLotBid(bids.get(name)))
          .forEach(name => adjustedLots.add(name));
      }
    }
    for (const lotEdit of edit.lots ?? []) {
      bids.set(lotEdit.name, applyEdit(bids.get(lotEdit.name), lotEdit));
      adjustedLots.add(lotEdit.name);
    }
  }
  return calculateSheet(
    {
      ...sheet,
      settings,
      next_item_number: nextNumber,
      lines: listLines(lines),
      lots: [...bids.values()],
    },
    line =>
      settings !== sheet.settings ||
      line.isPending ||
      adjustedLots.has(line.lot),
  );
}

/** @param {import('../api/schema').SheetUpdate} update Has only the affected lines. */
export function mergeSheetUpdate(sheet, update) {
  const {bid_value, awarded_value, ...fields} = update;
  const lines = indexLines([...sheet.lines, ...update.lines]);
  return {...fields, lines: listLines(lines)};
}

/** Returns the values that `edit` gives `card`, as the server's card_values.py does. */
export function getCardValues(card, edit, oldTotals, {total, awarded_total}) {
  const bid = isPositive(total) ? total : null;
  const award = isPositive(awarded_total) ? awarded_total : null;
  const clearsBid =
    card.is_bid_from_sheet && !STAGES_THAT_NEED_BID.includes(card.stage);
  const isAwardFromSheet =
    card.awarded_value === oldTotals.awarded_total ||
    edit.lines?.some(line => RESULT_FIELDS.some(name => name in line));
  const setsAward = isAwardFromSheet && (award || card.stage !== 'awarded');
  return {
    is_bid_from_sheet: Boolean(bid),
    ...((bid || clearsBid) && {bid_value: bid}),
    ...(setsAward && {awarded_value: award}),
  };
}

/** Returns `card` with the values of its queued sheet edits. A later move has them already. */
export function applySheetValues(card, entries) {
  return entries
    .filter(
      ({payload, createdAt}) =>
        payload.opportunityId === card?.id &&
        !(card.isPending && createdAt <= card.stage_changed_at),
    )
    .reduce((values, {payload}) => ({...values, ...payload.cardValues}), card);
}
