import {formatDate, formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/money';

const NO_BREAK_SPACE = '\u00a0';

/** Formats a bid, an awarded value, a deadline or a reason for use inside a sentence. */
export function formatCardValue(name, value) {
  if (name === 'challenge_deadline') {
    return formatDateTime(value);
  }
  if (name === 'contract_end_date') {
    return formatDate(value);
  }
  return name === 'reason'
    ? `“${value}”`
    : formatMoney(value).replace(' ', NO_BREAK_SPACE);
}
