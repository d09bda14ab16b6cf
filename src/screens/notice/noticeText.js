import i18n from '../../locales';
import {formatDate, formatTime} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

export function formatModality({modality, number}) {
  return number ? `${modality} ${number}` : modality;
}

/** The agency and, where it adds to that, the buying unit. */
export function formatBuyer({agency, unit_name: unitName}) {
  return joinParts(agency, unitName);
}

/** Returns the start of proposals while it is in the future and still applies. */
export function getUpcomingStart({proposal_start: start, status}) {
  const isRunning = status === 'open' || status === 'challenged';
  return isRunning && Date.parse(start) > Date.now() ? start : null;
}

/** Whether the tender has no winner yet. */
export function isUndecided({status}) {
  return status !== 'awarded' && status !== 'revoked';
}

export function formatFullDateTime(instant) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** The text that is shared outside the app. */
export function buildShareMessage(notice) {
  const deadline = notice.proposal_deadline;
  return [
    notice.title,
    joinParts(formatBuyer(notice), notice.uf),
    formatModality(notice),
    notice.estimated_value &&
      i18n.t('notice:share.valueLine', {
        value: formatMoney(notice.estimated_value),
      }),
    deadline &&
      i18n.t('notice:share.deadlineLine', {
        deadline: formatFullDateTime(deadline),
      }),
    notice.source_url ?? notice.id,
  ]
    .filter(Boolean)
    .join('\n');
}
