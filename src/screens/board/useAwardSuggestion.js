import {useOutcome} from '../../hooks/useOutcome';
import {usePriceSheet} from '../../hooks/usePriceSheet';
import {isPositive} from '../../utils/pricing/formulas';
import {getResult} from '../../utils/pricing/lineCalculation';

/**
 * The `value` with which a move to Awarded starts, and the key of the text that says where
 * it comes from. `canRecordByItem` is true if the bid has several items.
 */
export function useAwardSuggestion(card) {
  const portalValue = useOutcome(card).data?.awarded_value;
  const sheet = usePriceSheet(card.id).data;
  const lines = sheet?.lines ?? [];
  const total = sheet?.totals.awarded_total;
  const canRecordByItem = sheet?.totals.priced_line_count > 1;
  // The sheet has the results that are still in the offline queue.
  if (portalValue && !lines.some(line => line.result)) {
    const hintKey = 'outcome:portalValueHint';
    return {value: portalValue, hintKey, canRecordByItem};
  }
  if (isPositive(total)) {
    const hintKey = 'priceSheet:results.sumHint';
    return {value: total, hintKey, canRecordByItem};
  }
  // Once an item is lost, the whole bid cannot be the award.
  const wholeBid = lines.some(line => line.total && getResult(line))
    ? null
    : card.bid_value;
  return {value: card.awarded_value ?? wholeBid, canRecordByItem};
}
