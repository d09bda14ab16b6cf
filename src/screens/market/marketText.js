import i18n from '../../locales';
import {formatCount, formatPercent} from '../../utils/numbers';

/** Translates a plural `key` whose text shows the formatted count as `total`. */
export function formatCountOf(key, count) {
  return i18n.t(`market:counts.${key}`, {count, total: formatCount(count)});
}

export function describeDiscount({usual_discount: discount}) {
  return discount === null
    ? null
    : i18n.t('market:discount', {percent: formatPercent(discount)});
}
