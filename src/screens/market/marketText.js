import i18n from '../../locales';
import {formatCount, formatPercent} from '../../utils/numbers';

/** Translates a plural `key` whose text shows the formatted count as `total`. */
export function formatCountOf(key, count) {
  return i18n.t(`market:counts.${key}`, {count, total: formatCount(count)});
}

export function describeDiscount({usual_discount: discount}) {
  if (discount === null) {
    return null;
  }
  return Math.round(discount * 100) > 0
    ? i18n.t('market:discount', {percent: formatPercent(discount)})
    : i18n.t('market:noDiscount');
}
