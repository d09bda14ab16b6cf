import {formatMoney} from '../../utils/money';

/** Formats a bid, an awarded value or a reason for reading. */
export function formatCardValue(name, value) {
  return name === 'reason' ? `“${value}”` : formatMoney(value);
}
