import i18n from '../../locales';
import {formatDate, formatTime} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';

export function formatModality({modality, number}) {
  return number ? `${modality} ${number}` : modality;
}

export function formatFullDateTime(instant) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** The text that is shared outside the app. */
export function buildShareMessage(notice) {
  const deadline = notice.proposal_deadline;
  return [
    notice.title,
    joinParts(notice.agency, notice.uf),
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
