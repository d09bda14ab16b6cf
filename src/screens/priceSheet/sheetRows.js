import {groupByLot} from '../../utils/pricing/sheetCalculation';
import {foldText} from '../../utils/text';

// A shorter list has no search field.
export const MIN_SEARCHABLE_COUNT = 6;
export const MAX_QUERY_LENGTH = 100;

// A line keeps its identity until it is edited, so its text is folded once.
const searchTexts = new WeakMap();

function getSearchText(line) {
  if (!searchTexts.has(line)) {
    searchTexts.set(line, foldText(`${line.description} ${line.brand ?? ''}`));
  }
  return searchTexts.get(line);
}

/** A number finds its item, if the sheet has it. Words find descriptions and brands. */
export function searchLines(lines, text) {
  const query = foldText(text);
  if (query === '') {
    return lines;
  }
  const numberedLines = lines.filter(line => `${line.item_number}` === query);
  const words = query.split(' ');
  return numberedLines.length > 0
    ? numberedLines
    : lines.filter(line =>
        words.every(word => getSearchText(line).includes(word)),
      );
}

export function buildLineRow(line) {
  return {id: `item-${line.item_number}`, line};
}

/** Returns `{id, line}` for each line. Those of a lot come last, after its `{id, lot, lines}`. */
export function buildRows(sheet, lines) {
  const linesByLot = groupByLot(lines);
  const lotRows = sheet.lots
    .filter(lot => linesByLot.has(lot.name))
    .flatMap(lot => [
      {id: `lot-${lot.name}`, lot, lines: linesByLot.get(lot.name)},
      ...linesByLot.get(lot.name).map(buildLineRow),
    ]);
  // A lot whose items were all cancelled is not among `sheet.lots`.
  const lotNames = new Set(sheet.lots.map(lot => lot.name));
  const otherLines = lines.filter(line => !lotNames.has(line.lot));
  return [...otherLines.map(buildLineRow), ...lotRows];
}

export function getRowType(row) {
  return row.lot ? 'lot' : 'line';
}
