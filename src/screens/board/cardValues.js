import {formatMoney} from '../../utils/money';

const NO_BREAK_SPACE = '\u00a0';

/** Formats a bid, an awarded value or a reason for use inside a sentence. */
export function formatCardValue(name, value) {
  return name === 'reason'
    ? `“${value}”`
    : formatMoney(value).replace(' ', NO_BREAK_SPACE);
}
