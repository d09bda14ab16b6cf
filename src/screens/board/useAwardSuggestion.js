import {useTranslation} from 'react-i18next';
import {useOutcome} from '../../hooks/useOutcome';
import {usePriceSheet} from '../../hooks/usePriceSheet';
import {formatMoney} from '../../utils/money';
import {isPositive} from '../../utils/pricing/formulas';
import {getResult} from '../../utils/pricing/lineCalculation';

/**
 * The `value` with which a move to Awarded starts, and the `hint` that says where it comes
 * from. `canRecordByItem` is true if the bid has several items.
 *
 * A typed result can contradict the portal. `value` is then the one on the caller's screen,
 * the sheet's if `prefersSheet`, and `hint` names the other.
 */
export function useAwardSuggestion(card, {prefersSheet}) {
  const {t} = useTranslation('outcome');
  const portalValue = useOutcome(card).data?.awarded_value;
  const sheet = usePriceSheet(card.id).data;
  const lines = sheet?.lines ?? [];
  const total = sheet?.totals.awarded_total;
  const canRecordByItem = sheet?.totals.priced_line_count > 1;
  const hasTwoValues =
    portalValue &&
    lines.some(line => line.result) &&
    Number(total) !== Number(portalValue);
  // Only the sheet has the results that are still in the offline queue.
  const isSheetNewer = lines.some(line => line.isPending);
  if (isPositive(total) && (!portalValue || prefersSheet || isSheetNewer)) {
    const hint = hasTwoValues
      ? t('sumDiffersHint', {value: formatMoney(portalValue)})
      : t('priceSheet:results.sumHint');
    return {value: total, hint, canRecordByItem};
  }
  if (portalValue) {
    const hint = hasTwoValues
      ? t('portalDiffersHint', {value: formatMoney(total)})
      : t('portalValueHint');
    return {value: portalValue, hint, canRecordByItem};
  }
  // Once an item is lost, the whole bid cannot be the award.
  const wholeBid = lines.some(line => line.total && getResult(line))
    ? null
    : card.bid_value;
  return {value: card.awarded_value ?? wholeBid, canRecordByItem};
}
