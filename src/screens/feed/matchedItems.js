import {formatCompactMoney} from '../../utils/money';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';

/** Returns "7 itens seus · R$ 297 mil", without the value when it is unknown. */
export function describeMatchedItems(
  {item_count: count, item_value: value},
  t,
) {
  return joinParts(
    t('feed:matchedItems', {count, total: formatCount(count)}),
    value && formatCompactMoney(value),
  );
}
