import i18n from '../../locales';
import {formatMoney} from '../../utils/money';
import {formatQuantityAndUnit} from '../../utils/numbers';
import {formatRate} from '../../utils/pricing/valueText';
import {joinParts} from '../../utils/text';

const ERROR_WARNINGS = ['below_cost', 'item_cancelled'];

export function isDiscountSheet(sheet) {
  return sheet.settings.criterion === 'highest_discount';
}

export function getWarningTone(warning) {
  return ERROR_WARNINGS.includes(warning) ? 'error' : 'warning';
}

/** Takes a line, or totals, which have no `warnings`. */
export function getProfitColor({profit, warnings}) {
  if (profit?.startsWith('-')) {
    return 'error';
  }
  return warnings?.includes('below_minimum') ? 'warning' : 'success';
}

/** Takes a line or totals. Returns null without a cost. */
export function describeMargin({profit_percent: percent}) {
  return percent
    ? i18n.t('priceSheet:marginOf', {percent: formatRate(percent)})
    : null;
}

export function describeLineName(line) {
  return joinParts(
    i18n.t('priceSheet:item', {number: line.item_number}),
    formatQuantityAndUnit(line),
  );
}

export function describePortalResult({portal_result: {result, awarded_total}}) {
  return i18n.t('priceSheet:results.portalDiffers', {
    result: joinParts(
      i18n.t(`priceSheet:choices.result.${result}`),
      awarded_total && formatMoney(awarded_total),
    ),
  });
}
